import type { RealtimeEvent } from '@estate-pass/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Db, LockMode } from './database';
import { RecordedRefusal } from './refusal';
import type { Settings } from './settings';
import type { Tables } from './tables';
import type { EventIndex } from './text-search';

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
}

/** What an action works with: one transaction and one reading of the clock. */
export interface Work {
  db: Db;
  now: number;
  publicUrl: string;
  eventIndex: EventIndex;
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
      eventIndex: this.database.eventIndex,
      lock: () => NO_LOCK,
      announce() {
        throw new Error('A read has nothing to announce');
      },
    });
  }

  async write<Result>(job: Job<Result>): Promise<Result> {
    const { outcome, signals } = await this.database.transact(async (db) => {
      const signals: Signal[] = [];
      const outcome = await job({
        db,
        now: this.clock(),
        publicUrl: this.settings.publicUrl,
        eventIndex: this.database.eventIndex,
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
      if (!this.deliver) await leaveForServer(db, signals);
      return { outcome, signals };
    });
    for (const signal of signals) this.deliver?.(signal);
    if (outcome instanceof RecordedRefusal) throw outcome;
    return outcome;
  }
}

async function leaveForServer(db: Db, signals: Signal[]): Promise<void> {
  for (const signal of signals) {
    await db
      .insertInto('waiting_signals')
      .values({ signal: JSON.stringify(signal) })
      .execute();
  }
}
