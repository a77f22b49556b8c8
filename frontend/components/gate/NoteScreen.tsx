import { checkInput, noteInput } from '@estate-pass/contract';
import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { goBack } from '@/components/shell/Screen';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useT } from '@/hooks/useWording';
import { addNote } from '@/stores/gate';

export function NoteScreen(): ReactElement {
  const t = useT();
  const form = useCheckedForm({
    name: 'note',
    defaults: { note: '' },
    check: (values) => checkInput(noteInput, values),
    send: (body, { draft }) => addNote(body, draft),
    onSaved: goBack,
  });
  return (
    <FormScreen title={t('gate.addNote')} form={form} action={t('common.save')}>
      <TextField form={form} name="note" multiline autoFocus />
    </FormScreen>
  );
}
