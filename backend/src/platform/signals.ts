import type { RealtimeEvent } from '@estate-pass/contract';
import type { Db } from '../database/database';
import type { Work } from './platform';
import { preparedInsert } from './prepared';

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

const insertChange = preparedInsert('gate_changes');

/** Sockets only say that there is news. This is what lets a phone fetch the news alone. */
export async function noteChanges(work: Work, signals: Signal[]): Promise<void> {
  const at = work.now;
  const changes = signals.flatMap(({ gateIds, otherGatesOf, passId, rowIds }) => {
    const audiences = gateIds ?? (otherGatesOf ? [otherGatesOf] : []);
    const rows = rowIds === 'all' ? [null] : (rowIds ?? [passId ?? null]);
    return audiences.flatMap((audience_id) => rows.map((row_id) => ({ audience_id, row_id, at })));
  });
  for (const change of changes) await work.send(insertChange(work, change));
}

export async function leaveForServer(db: Db, signals: Signal[]): Promise<void> {
  for (const signal of signals) {
    await db
      .insertInto('waiting_signals')
      .values({ signal: JSON.stringify(signal) })
      .execute();
  }
}
