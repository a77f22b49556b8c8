import type { Tone } from '@estate-pass/contract';
import type { ReactElement, ReactNode } from 'react';
import { ScrollScreen } from '@/components/shell/Screen';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { CheckedForm, FormValues } from '@/hooks/useCheckedForm';
import { useLeaveQuestion } from '@/hooks/useLeaveQuestion';

interface SubmitProps {
  form: Pick<CheckedForm<FormValues>, 'submit' | 'busy' | 'failure' | 'hasUnsavedText'>;
  action: string;
  tone?: Tone;
}

export function Submit({ form, action, tone }: SubmitProps): ReactElement {
  return (
    <>
      <FailureBanner failure={form.failure} />
      <Button label={action} tone={tone} busy={form.busy} onPress={form.submit} />
    </>
  );
}

/** A form whose button and failure stay in view, above the keyboard. */
export function FormScreen({
  title,
  children,
  ...submit
}: SubmitProps & { title: string; children: ReactNode }): ReactElement {
  useLeaveQuestion(submit.form.hasUnsavedText);
  return (
    <ScrollScreen title={title} back footer={<Submit {...submit} />}>
      {children}
    </ScrollScreen>
  );
}
