import type { RealtimeEvent } from '@estate-pass/contract';
import { inBatches } from './batches';
import type { Db } from './database';

export interface Household {
  unit_id: string | null;
  tenancy: number | null;
}

/** News for the phones of a household and of gates, sent once the transaction has committed. */
export interface Signal {
  event: RealtimeEvent;
  household?: Household;
  gateIds?: string[];
  passId?: string;
  /** This community's other gates are told too, but only that their lists have changed. */
  otherGatesOf?: string;
  /** The rows that guards must fetch again: at `gateIds`, or else at all gates. Default: the pass. */
  rowIds?: string[] | 'all';
}

/** Sockets only say that there is news. This is what lets a phone fetch the news alone. */
export async function noteChanges(db: Db, signals: Signal[], at: number): Promise<void> {
  const changes = signals.flatMap(({ gateIds, otherGatesOf, passId, rowIds }) => {
    const audiences = gateIds ?? (otherGatesOf ? [otherGatesOf] : []);
    const rows = rowIds === 'all' ? [null] : (rowIds ?? [passId ?? null]);
    return audiences.flatMap((audience_id) => rows.map((row_id) => ({ audience_id, row_id, at })));
  });
  for (const batch of inBatches(changes, 1000))
    await db.insertInto('gate_changes').values(batch).execute();
}

export async function leaveForServer(db: Db, signals: Signal[]): Promise<void> {
  for (const signal of signals) {
    await db
      .insertInto('waiting_signals')
      .values({ signal: JSON.stringify(signal) })
      .execute();
  }
}
