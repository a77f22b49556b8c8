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
  offlineStep?: string;
  /** Shown right above the button, where it cannot be scrolled past. */
  warning?: ReactNode;
}

export function Submit({ form, action, tone, offlineStep, warning }: SubmitProps): ReactElement {
  return (
    <>
      {warning}
      <FailureBanner failure={form.failure} offlineStep={offlineStep} />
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
