import { UNDO_TIME, type Movement } from '@estate-pass/contract';
import { create } from 'zustand';
import { serverNow } from '@/services/clock';
import { device } from '@/services/device';
import { holdsAccountData } from './account-data';

/** The last thing that the server confirmed, shown until the next car. */
export interface Confirmation {
  summary: string;
  unit?: string | null;
  undo?: Undoable & { until: number };
}

export interface Undoable {
  eventId: string;
  kind: Movement;
  name: string;
}

export const useConfirmation = create<{ last: Confirmation | null }>(() => ({ last: null }));

export function clearConfirmation(): void {
  if (useConfirmation.getState().last) useConfirmation.setState({ last: null });
}
holdsAccountData({ reset: clearConfirmation });

export function acknowledge({
  undo,
  ...said
}: Omit<Confirmation, 'undo'> & { undo?: Undoable }): void {
  useConfirmation.setState({
    last: { ...said, undo: undo && { ...undo, until: serverNow() + UNDO_TIME } },
  });
  device.vibrate([40]);
  device.announce(said.summary);
}
