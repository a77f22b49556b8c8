import { checkInput, deletionInput } from '@estate-pass/contract';
import type { ReactElement } from 'react';
import { Submit } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { ScrollScreen } from '@/components/shell/Screen';
import { Text } from '@/components/ui/Text';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useT } from '@/hooks/useWording';
import { deleteAccount } from '@/stores/session';

export function DeleteAccountScreen(): ReactElement {
  const t = useT();
  const form = useCheckedForm({
    defaults: { confirmation: '' },
    check: (values) => checkInput(deletionInput, values),
    send: deleteAccount,
  });
  return (
    <ScrollScreen title={t('deletion.title')} back>
      <Text>{t('deletion.warning')}</Text>
      <TextField form={form} name="confirmation" autoCapitalize="characters" autoCorrect={false} />
      <Submit form={form} action={t('deletion.title')} tone="stop" />
    </ScrollScreen>
  );
}
