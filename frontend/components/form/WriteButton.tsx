import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useT } from '@/hooks/useWording';
import { leavesDoubt } from '@/services/api';
import { device } from '@/services/device';
import { clearFailure, useWrites } from '@/stores/writes';

interface Props extends ComponentProps<typeof Button> {
  intentId: string;
  /** Asked first, for what cannot be taken back. */
  question?: string;
  /** Without the button, a refusal still shows: it says why the button has gone. */
  isOffered?: boolean;
}

/** A button that saves something, with that write's progress and failure. */
export function WriteButton({
  intentId,
  question,
  isOffered = true,
  onPress,
  ...button
}: Props): ReactElement {
  const t = useT();
  const { stage, failure } = useWrites((writes) => writes[intentId]) ?? {};
  const isAsking = useRef(false);
  useEffect(() => () => clearFailure(intentId), [intentId]);

  async function askFirst(text: string): Promise<void> {
    if (isAsking.current) return;
    isAsking.current = true;
    const agreed = await device.ask({ text, yes: button.label, no: t('common.back') });
    isAsking.current = false;
    if (agreed) onPress();
  }

  return (
    <>
      {isOffered && (
        <Button
          {...button}
          busy={stage === 'sending'}
          onPress={question ? () => askFirst(question) : onPress}
        />
      )}
      {failure && (isOffered || !leavesDoubt(failure)) && <FailureBanner failure={failure} />}
    </>
  );
}
