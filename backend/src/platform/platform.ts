import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database, Db, LockMode } from '../database/database';
import type { Tables } from '../database/tables';
import { randomToken } from '../support/ids';
import { LogClock } from '../support/log-clock';
import { LONG_WAIT, Patience } from '../support/patience';
import { RecordedRefusal } from '../support/refusal';
import type { Settings } from '../support/settings';
import { leaveForServer, noteChanges, type Signal } from './signals';

export type Clock = () => number;

/** What an action works with: one transaction and one reading of the clock. */
export interface Work {
  db: Db;
  now: number;
  /** `now`, unless the clock has stepped back. Events take their ids from it. */
  logTime: number;
  publicUrl: string;
  dialect: Pick<Database, 'findEvents' | 'changeHorizon' | 'insertMany'>;
  lock(table: keyof Tables, mode?: LockMode): RawBuilder<unknown>;
  /** Runs a statement whose result is not needed. Its failure may come later, but before the commit. */
  send(statement: CompiledQuery): Promise<unknown>;
  announce(signal: Signal): void;
  /** Work that follows the commit. The caller waits for it while it has time, and no longer. */
  afterwards(job: (platform: Platform) => Promise<void>): void;
}

type Job<Result> = (work: Work) => Promise<Result>;

// More than any write at the gate needs.
const PROBE_BYTES = 64 * 1024;

const SEQUEL_WAIT = 2000;

function refuseInRead(): never {
  throw new Error('Only a write can do this');
}

const READ_TOOLS = { send: refuseInRead, announce: refuseInRead, afterwards: refuseInRead };

export class Platform {
  /** Set by a server. Without it, signals wait in the database for a server to pick up. */
  deliver?: (signal: Signal) => void;
  /** How long a read or a write may take, unless its caller says. */
  wait = LONG_WAIT;
  readonly logClock = new LogClock();
  private readonly noLock = (): RawBuilder<unknown> => sql``;
  private isOutOfRoom = false;

  constructor(
    readonly settings: Settings,
    readonly database: Database,
    readonly clock: Clock = Date.now,
  ) {}

  read<Result>(job: Job<Result>, patience = new Patience(this.wait)): Promise<Result> {
    return patience.bound(job(this.workOn(this.database.db, { ...READ_TOOLS, lock: this.noLock })));
  }

  /** Writes with the same `queue` would wait for each other's locks, and so wait here instead. */
  async write<Result>(
    job: Job<Result>,
    patience = new Patience(this.wait),
    queue?: string,
  ): Promise<Result> {
    // Otherwise a right PIN, which writes nothing, would be answered while wrong ones go uncounted.
    if (this.isOutOfRoom) await this.checkRoom(patience);
    const { outcome, sequel } = await patience.bound(this.commit(job, patience, queue));
    // What is left of it goes on alone, or is picked up by the server's chores.
    if (sequel)
      await new Patience(Math.min(patience.left, SEQUEL_WAIT)).bound(sequel).catch(() => undefined);
    if (outcome instanceof RecordedRefusal) throw outcome;
    return outcome;
  }

  /** Once a write has failed for want of room, this fails too until there is room again. */
  async checkRoom(patience = new Patience(this.wait)): Promise<void> {
    if (!this.isOutOfRoom) return;
    async function probe({ db }: Work): Promise<void> {
      await db.deleteFrom('write_probes').execute();
      await db
        .insertInto('write_probes')
        .values({ filler: randomToken(PROBE_BYTES) })
        .execute();
    }
    await patience.bound(this.commit(probe, patience));
    this.isOutOfRoom = false;
  }

  private workOn(db: Db, tools: Pick<Work, 'lock' | keyof typeof READ_TOOLS>): Work {
    const now = this.clock();
    const { publicUrl } = this.settings;
    return { db, now, logTime: this.logClock.at(now), publicUrl, dialect: this.database, ...tools };
  }

  private async commit<Result>(job: Job<Result>, patience: Patience, queue?: string) {
    const run = async (db: Db, send: Work['send']) => {
      patience.check();
      const signals: Signal[] = [];
      const sequels: Parameters<Work['afterwards']>[0][] = [];
      const work = this.workOn(db, {
        lock: this.database.rowLock,
        send,
        announce: ({ household, ...signal }) =>
          signals.push({
            ...signal,
            // Callers give whole records, whose names must not be left in `waiting_signals`.
            household: household && { unit_id: household.unit_id, tenancy: household.tenancy },
          }),
        afterwards: (sequel) => sequels.push(sequel),
      });
      const outcome = await job(work).catch((error: unknown) => {
        if (error instanceof RecordedRefusal) return error;
        throw error;
      });
      await noteChanges(work, signals);
      if (!this.deliver) await leaveForServer(db, signals);
      patience.check();
      return { outcome, signals, sequels };
    };
    try {
      const { outcome, signals, sequels } = await this.database.transact(run, patience, queue);
      for (const signal of signals) this.deliver?.(signal);
      const sequel = sequels.length > 0 && Promise.allSettled(sequels.map((next) => next(this)));
      return { outcome, sequel };
    } catch (error) {
      if (this.database.isOutOfRoom(error)) this.isOutOfRoom = true;
      throw error;
    }
  }
}

export const announceToAllGates = (
  work: Work,
  communityId: string,
  rowIds: Signal['rowIds'],
): void => work.announce({ event: 'lists:changed', otherGatesOf: communityId, rowIds });
