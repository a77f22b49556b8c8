import { LANGUAGE_CHOICES, LANGUAGE_NAMES, THEME_CHOICES } from '@estate-pass/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FieldFrame } from '@/components/form/FieldFrame';
import { ScrollScreen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { Fact } from '@/components/ui/Fact';
import { Card, layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/useWording';
import { choosePreferences, usePreferences } from '@/stores/preferences';
import { signOut, useSession } from '@/stores/session';

export function SettingsScreen(): ReactElement {
  const t = useT();
  const account = useSession((session) => session.account);
  const { theme, locale } = usePreferences();
  const [isLeaving, setIsLeaving] = useState(false);
  function leave(): void {
    setIsLeaving(true);
    void signOut().finally(() => setIsLeaving(false));
  }
  return (
    <ScrollScreen title={t('tab.settings')}>
      <Card style={layout.column}>
        <Fact label={t('settings.community')} value={account?.community.name} />
        <Fact label={t('settings.account')} value={account?.display_name} />
        <Text variant="small" muted>
          {account?.email}
        </Text>
      </Card>
      <FieldFrame label={t('settings.theme')}>
        <Choices
          label={t('settings.theme')}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={theme}
          onChange={(chosen) => choosePreferences({ theme: chosen })}
        />
      </FieldFrame>
      <FieldFrame label={t('settings.language')}>
        <Choices
          label={t('settings.language')}
          options={LANGUAGE_CHOICES.map((value) => ({
            value,
            label: value === 'system' ? t('settings.system') : LANGUAGE_NAMES[value],
          }))}
          value={locale}
          onChange={(chosen) => choosePreferences({ locale: chosen })}
        />
      </FieldFrame>
      <Text variant="small" muted>
        {t('settings.support')}
      </Text>
      <Button kind="outline" label={t('settings.signOut')} busy={isLeaving} onPress={leave} />
      {account?.role === 'resident' && (
        <Button
          kind="plain"
          tone="stop"
          label={t('deletion.title')}
          onPress={() => router.navigate('/account/delete')}
        />
      )}
    </ScrollScreen>
  );
}
