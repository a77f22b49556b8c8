import type { RealtimeEvent } from '@estate-pass/contract';
import { sql, type RawBuilder } from 'kysely';
import { inBatches } from './batches';
import type { Database, Db, LockMode } from './database';
import { RecordedRefusal } from './refusal';
import type { Settings } from './settings';
import type { Tables } from './tables';

export type Clock = () => number;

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

/** What an action works with: one transaction and one reading of the clock. */
export interface Work {
  db: Db;
  now: number;
  publicUrl: string;
  dialect: Pick<Database, 'eventIndex' | 'changeHorizon'>;
  lock(table: keyof Tables, mode?: LockMode): RawBuilder<unknown>;
  announce(signal: Signal): void;
}

type Job<Result> = (work: Work) => Promise<Result>;

const NO_LOCK = sql``;

export class Platform {
  /** Set by a server. Without it, signals wait in the database for a server to pick up. */
  deliver?: (signal: Signal) => void;

  constructor(
    readonly settings: Settings,
    readonly database: Database,
    readonly clock: Clock = Date.now,
  ) {}

  read<Result>(job: Job<Result>): Promise<Result> {
    return job({
      db: this.database.db,
      now: this.clock(),
      publicUrl: this.settings.publicUrl,
      dialect: this.database,
      lock: () => NO_LOCK,
      announce() {
        throw new Error('A read has nothing to announce');
      },
    });
  }

  async write<Result>(job: Job<Result>): Promise<Result> {
    const { outcome, signals } = await this.database.transact(async (db) => {
      const signals: Signal[] = [];
      const now = this.clock();
      const outcome = await job({
        db,
        now,
        publicUrl: this.settings.publicUrl,
        dialect: this.database,
        lock: (table, mode = 'exclusive') => this.database.rowLock(table, mode),
        announce: ({ household, ...signal }) =>
          signals.push({
            ...signal,
            // Callers give whole records, whose names must not be left in `waiting_signals`.
            household: household && { unit_id: household.unit_id, tenancy: household.tenancy },
          }),
      }).catch((error: unknown) => {
        if (error instanceof RecordedRefusal) return error;
        throw error;
      });
      await noteChanges(db, signals, now);
      if (!this.deliver) await leaveForServer(db, signals);
      return { outcome, signals };
    });
    for (const signal of signals) this.deliver?.(signal);
    if (outcome instanceof RecordedRefusal) throw outcome;
    return outcome;
  }
}

/** Sockets only say that there is news. This is what lets a phone fetch the news alone. */
async function noteChanges(db: Db, signals: Signal[], at: number): Promise<void> {
  const changes = signals.flatMap(({ gateIds, otherGatesOf, passId, rowIds }) => {
    const audiences = gateIds ?? (otherGatesOf ? [otherGatesOf] : []);
    const rows = rowIds === 'all' ? [null] : (rowIds ?? [passId ?? null]);
    return audiences.flatMap((audience_id) => rows.map((row_id) => ({ audience_id, row_id, at })));
  });
  for (const batch of inBatches(changes, 1000))
    await db.insertInto('gate_changes').values(batch).execute();
}

export const announceToAllGates = (
  work: Work,
  communityId: string,
  rowIds: Signal['rowIds'],
): void => work.announce({ event: 'lists:changed', otherGatesOf: communityId, rowIds });

async function leaveForServer(db: Db, signals: Signal[]): Promise<void> {
  for (const signal of signals) {
    await db
      .insertInto('waiting_signals')
      .values({ signal: JSON.stringify(signal) })
      .execute();
  }
}
