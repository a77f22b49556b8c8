import { CompiledQuery } from 'kysely';
import type { Database, Db } from './database';

const LARGEST_GROUP = 64;
const SAVEPOINT = CompiledQuery.raw('savepoint job');
const RELEASE = CompiledQuery.raw('release job');
const UNDO = CompiledQuery.raw('rollback to job');

interface Waiting {
  job(db: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Runs one job in a savepoint, and gives the function that tells its caller how it went. */
async function attempt(db: Db, { job, resolve, reject }: Waiting): Promise<() => void> {
  await db.executeQuery(SAVEPOINT);
  let tell: () => void;
  try {
    const result = await job(db);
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
export function groupCommits(db: Db): Database['transact'] {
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
      for (const { reject } of group) reject(error);
    }
    isScheduled = false;
    schedule();
  }

  function schedule(): void {
    if (isScheduled || queue.length === 0) return;
    isScheduled = true;
    setImmediate(commitGroup);
  }

  return (job) =>
    new Promise((resolve, reject) => {
      queue.push({ job, resolve, reject });
      schedule();
    });
}
