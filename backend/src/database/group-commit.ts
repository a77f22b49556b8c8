import { setTimeout } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import type { Patience } from '../support/patience';
import type { Database, Db, Transaction } from './database';

const LARGEST_GROUP = 64;
const BUSY_PAUSE = 5;
const SAVEPOINT = CompiledQuery.raw('savepoint job');
const RELEASE = CompiledQuery.raw('release job');
const UNDO = CompiledQuery.raw('rollback to job');

interface Waiting {
  job: Transaction<unknown>;
  patience: Patience;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Runs one job in a savepoint, and gives the function that tells its caller how it went. */
async function attempt(db: Db, { job, resolve, reject }: Waiting): Promise<() => void> {
  await db.executeQuery(SAVEPOINT);
  let tell: () => void;
  try {
    const result = await job(db, (statement) => db.executeQuery(statement));
    tell = () => resolve(result);
  } catch (error) {
    // After a full disk SQLite has already dropped the whole transaction, and the group fails.
    await db.executeQuery(UNDO).catch(() => Promise.reject(error));
    tell = () => reject(error);
  }
  await db.executeQuery(RELEASE);
  return tell;
}

/**
 * Writes that arrive together run one after another and share one commit, since the sync is most
 * of a write's cost. No caller hears anything, not even a refusal, until that commit is on disk.
 */
export function groupCommits(db: Db, isBusy: (error: unknown) => boolean): Database['transact'] {
  const queue: Waiting[] = [];
  let isScheduled = false;

  async function commitGroup(): Promise<void> {
    const group = queue.splice(0, LARGEST_GROUP);
    try {
      const results = await db.transaction().execute(async (transaction) => {
        const tells = [];
        for (const waiting of group) tells.push(await attempt(transaction, waiting));
        return tells;
      });
      for (const tell of results) tell();
    } catch (error) {
      // Another process is writing. The wait for it must leave this one free to read.
      const willRetry = ({ patience }: Waiting): boolean =>
        isBusy(error) && patience.left > BUSY_PAUSE;
      for (const waiting of group.reverse()) {
        if (willRetry(waiting)) queue.unshift(waiting);
        else waiting.reject(error);
      }
      if (isBusy(error)) await setTimeout(BUSY_PAUSE);
    }
    isScheduled = false;
    schedule();
  }

  function schedule(): void {
    if (isScheduled || queue.length === 0) return;
    isScheduled = true;
    // Two turns of the loop, so that a caller who hung up while the server stood still is noticed.
    setImmediate(() => setImmediate(commitGroup));
  }

  return (job, patience) =>
    new Promise((resolve, reject) => {
      queue.push({ job, patience, resolve, reject });
      schedule();
    });
}
