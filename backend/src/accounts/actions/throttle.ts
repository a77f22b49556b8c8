import { MINUTE, type ErrorCode } from '@estate-pass/contract';
import type { Platform, Work } from '../../platform/platform';
import { digest } from '../../support/ids';
import { iso } from '../../support/iso';
import { RecordedRefusal, Refusal } from '../../support/refusal';

export const THROTTLE_WINDOW = 15 * MINUTE;

export interface Counter {
  keyHash: string;
  limit: number;
}

const counter =
  (kind: string, limit: number) =>
  (subject: string): Counter => ({
    keyHash: digest(`${kind}:${subject}`),
    limit,
  });

export const signInsForEmail = counter('email', 10);
export const signInsFromAddress = counter('address', 100);
export const signInsOnDevice = counter('device', 10);
export const codesFromAddress = counter('code', 100);

function refuseIfSpent(
  row: { failures: number; resets_at: number },
  limit: number,
  now: number,
): void {
  if (row.resets_at > now && row.failures >= limit) {
    throw new Refusal('too_many_tries', { retry_at: iso(row.resets_at), limit });
  }
}

/** A cheap look before the costly password hash. `throttled` has the last word. */
export function refuseWhenSpent(platform: Platform, counters: Counter[]): Promise<void> {
  return platform.read(async ({ db, now }) => {
    for (const { keyHash, limit } of counters) {
      const row = await db
        .selectFrom('throttles')
        .selectAll()
        .where('key_hash', '=', keyHash)
        .executeTakeFirst();
      if (row) refuseIfSpent(row, limit, now);
    }
  });
}

/**
 * Holds the counters while `attempt` runs, and counts a failure when it finds nothing. Parallel
 * tries take turns here, so past the limit a right guess gets the same answer as a wrong one.
 */
export async function throttled<Result>(
  { db, now }: Work,
  counters: Counter[],
  failure: ErrorCode,
  attempt: () => Promise<Result | undefined>,
): Promise<Result> {
  const held = [];
  for (const { keyHash, limit } of counters) {
    const row = await db
      .insertInto('throttles')
      .values({ key_hash: keyHash, failures: 0, resets_at: now })
      .onConflict((conflict) => conflict.column('key_hash').doUpdateSet({ key_hash: keyHash }))
      .returningAll()
      .executeTakeFirstOrThrow();
    refuseIfSpent(row, limit, now);
    held.push(row);
  }
  const result = await attempt();
  if (result !== undefined) return result;

  for (const { key_hash, failures, resets_at } of held) {
    const next =
      resets_at > now
        ? { failures: failures + 1 }
        : { failures: 1, resets_at: now + THROTTLE_WINDOW };
    await db.updateTable('throttles').set(next).where('key_hash', '=', key_hash).execute();
  }
  throw new RecordedRefusal(failure);
}

export async function forgetFailures({ db }: Work, { keyHash }: Counter): Promise<void> {
  await db.deleteFrom('throttles').where('key_hash', '=', keyHash).execute();
}
