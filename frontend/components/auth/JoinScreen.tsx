import { checkInput, codeInput, joinInput, type InvitationPreview } from '@estate-pass/contract';
import { openURL } from 'expo-linking';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Submit } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { ScrollScreen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCheckedForm, withProblems } from '@/hooks/useCheckedForm';
import { useT } from '@/hooks/useWording';
import type { Failure } from '@/services/api';
import { join, previewInvitation, signOut, useSession } from '@/stores/session';

type Invitation = InvitationPreview & { code: string };

const NEW_PASSWORD = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'new-password',
} as const;
const isPhoneBrowser = Platform.OS === 'web' && /Android|iPhone|iPad/.test(navigator.userAgent);

function SignInInstead({ failure }: { failure: Failure | null }): ReactElement | null {
  const t = useT();
  return failure?.code === 'invitation_invalid' || failure?.code === 'joined_already' ? (
    <Button
      kind="outline"
      label={t('join.alreadyJoined')}
      onPress={() => router.replace('/sign-in')}
    />
  ) : null;
}

function CodeStep({
  linked,
  onFound,
}: {
  linked: string;
  onFound(invitation?: Invitation): void;
}): ReactElement {
  const t = useT();
  const form = useCheckedForm({
    defaults: { code: linked },
    check: (values) => checkInput(codeInput, values),
    async send({ code }) {
      const outcome = await previewInvitation(code);
      return outcome.ok ? { ok: true, value: { ...outcome.value, code } } : outcome;
    },
    onSaved: onFound,
  });
  const followLink = useEffectEvent(() => linked && form.submit());
  useEffect(() => void followLink(), []);

  return (
    <>
      <Text muted centred>
        {t('join.intro')}
      </Text>
      <TextField
        form={form}
        name="code"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <Submit form={form} action={t('join.continue')} />
      <SignInInstead failure={form.failure} />
    </>
  );
}

function PasswordStep({ invitation }: { invitation: Invitation }): ReactElement {
  const t = useT();
  const { code, community_name, role, email } = invitation;
  const form = useCheckedForm({
    defaults: { code, password: '', repeat: '' },
    check: (values) =>
      withProblems(
        checkInput(joinInput, values),
        values.repeat === values.password ? [] : [{ field: 'repeat', cause: 'passwords_differ' }],
      ),
    send: (body) => join(body, email),
  });

  return (
    <>
      <Card>
        <Text variant="heading">{community_name}</Text>
        <Text muted>{t('join.as', { role: t(`role.${role}`), email })}</Text>
      </Card>
      <TextField form={form} name="code" readOnly />
      <TextField form={form} name="password" hint={t('join.passwordHint')} {...NEW_PASSWORD} />
      <TextField form={form} name="repeat" onSubmitEditing={form.submit} {...NEW_PASSWORD} />
      <Submit form={form} action={t('join.title')} />
      <SignInInstead failure={form.failure} />
      {isPhoneBrowser && (
        <Button
          kind="plain"
          label={t('join.openApp')}
          onPress={() => openURL(`estatepass://join?code=${encodeURIComponent(code)}`)}
        />
      )}
    </>
  );
}

export function JoinScreen(): ReactElement {
  const t = useT();
  const linked = String(useLocalSearchParams().code ?? '');
  const account = useSession((session) => session.account);
  const [invitation, setInvitation] = useState<Invitation>();
  if (account && invitation) return <Redirect href="/" />;

  return (
    <ScrollScreen title={t('join.title')} back>
      {account && (
        <>
          <Text centred>{t('join.signedIn', { name: account.display_name })}</Text>
          <Button label={t('settings.signOut')} onPress={signOut} />
        </>
      )}
      {invitation && <PasswordStep invitation={invitation} />}
      {!account && !invitation && <CodeStep key={linked} linked={linked} onFound={setInvitation} />}
    </ScrollScreen>
  );
}
