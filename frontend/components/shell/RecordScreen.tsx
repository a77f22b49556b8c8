import type { ReactElement } from 'react';
import { refreshRecords, type RecordState } from '@/stores/records';
import { Retry, Waiting } from './ListParts';
import { Notices } from './Notices';
import { ScrollScreen } from './Screen';

interface Props<Value> {
  title: string;
  record: RecordState<Value>;
  children?(value: Value): ReactElement;
}

export function RecordScreen<Value>({
  title,
  record: { value, failure },
  children,
}: Props<Value>): ReactElement {
  // Underneath, so that nothing moves when one comes or goes.
  const notices = (
    <>
      <Notices failure={failure} />
      <Retry failure={failure} retry={refreshRecords} />
    </>
  );
  return (
    <ScrollScreen title={title} back footer={notices}>
      {value && children ? children(value) : <Waiting failure={failure} />}
    </ScrollScreen>
  );
}
