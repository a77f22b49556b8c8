import type { ComponentProps, ReactElement } from 'react';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useWrites } from '@/stores/writes';

/** A button that saves something, with that write's progress and failure. */
export function WriteButton({
  intentId,
  ...button
}: ComponentProps<typeof Button> & { intentId: string }): ReactElement {
  const write = useWrites((writes) => writes[intentId]);
  return (
    <>
      <Button {...button} busy={write?.stage === 'sending'} />
      <FailureBanner failure={write?.failure} />
    </>
  );
}
