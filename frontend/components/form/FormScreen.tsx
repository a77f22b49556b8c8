import type { Tone } from '@estate-pass/contract';
import type { ReactElement, ReactNode } from 'react';
import { ScrollScreen } from '@/components/shell/Screen';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { CheckedForm, FormValues } from '@/hooks/useCheckedForm';
import { useLeaveQuestion } from '@/hooks/useLeaveQuestion';
import { useT } from '@/hooks/useWording';

interface SubmitProps {
  form: Pick<CheckedForm<FormValues>, 'submit' | 'busy' | 'failure' | 'earlier' | 'hasUnsavedText'>;
  action: string;
  tone?: Tone;
  offlineStep?: string;
  /** Shown right above the button, where it cannot be scrolled past. */
  warning?: ReactNode;
}

export function Submit({ form, action, tone, offlineStep, warning }: SubmitProps): ReactElement {
  const t = useT();
  return (
    <>
      {form.earlier && (
        <Banner
          tone="wait"
          text={t('gate.savedAfterAll', { what: form.earlier.summary })}
          detail={form.earlier.values && t('common.changesUnsaved')}
          live
        />
      )}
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
