import { checkInput, signInInput } from '@estate-pass/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import appIcon from '@/assets/icon.png';
import { Submit } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { ScrollScreen } from '@/components/shell/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useT } from '@/hooks/useWording';
import { signIn, useSession } from '@/stores/session';
import { radius } from '@/theme/tokens';

const styles = StyleSheet.create({
  icon: { width: 72, height: 72, alignSelf: 'center', borderRadius: radius.card },
});

export function SignInScreen(): ReactElement {
  const t = useT();
  const signedOutBecause = useSession((session) => session.signedOutBecause);
  const [showsHelp, setShowsHelp] = useState(false);
  const form = useCheckedForm({
    defaults: { email: '', password: '' },
    check: (values) => checkInput(signInInput, values),
    send: signIn,
  });

  return (
    <ScrollScreen title={t('signIn.title')}>
      <Image source={appIcon} aria-hidden style={styles.icon} />
      <Text muted centred>
        {t('signIn.tagline')}
      </Text>
      {signedOutBecause && (
        <Banner
          tone="info"
          icon="information-circle"
          text={t(signedOutBecause === 'deleted' ? 'deletion.done' : 'error.unauthenticated')}
          live
        />
      )}
      <TextField
        form={form}
        name="email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <Submit form={form} action={t('signIn.title')} />
      <Button
        kind="outline"
        label={t('signIn.haveInvitation')}
        onPress={() => router.navigate('/join')}
      />
      <Button kind="plain" label={t('signIn.lostAccess')} onPress={() => setShowsHelp(true)} />
      {showsHelp && (
        <Banner tone="info" icon="information-circle" text={t('signIn.lostAccessNote')} live />
      )}
    </ScrollScreen>
  );
}
