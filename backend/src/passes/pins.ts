import { randomInt } from 'node:crypto';
import { LIMITS, PIN_RETENTION, type PassStatus } from '@estate-pass/contract';
import type { Insertable } from 'kysely';
import type { Work } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import type { Tables } from '../platform/tables';

const MOST_DRAWS = 200;

/** A pass keeps its PIN for a week after it is over, so that an old PIN gets its true reason. */
export function holdsPin(
  pass: { status: PassStatus; window_end: number; checked_out_at: number | null },
  now: number,
): boolean {
  const over = Math.max(pass.window_end, pass.checked_out_at ?? 0);
  return pass.status === 'inside' || now < over + PIN_RETENTION;
}

const randomPin = (): string =>
  String(randomInt(10 ** LIMITS.pinLength)).padStart(LIMITS.pinLength, '0');

/** Inserts the pass under a PIN that no other pass of the community holds. */
export async function insertWithFreePin(
  { db, now }: Work,
  pass: Omit<Insertable<Tables['passes']>, 'pin'>,
  drawPin = randomPin,
): Promise<void> {
  for (let draws = 0; draws < MOST_DRAWS; draws += 1) {
    const pin = drawPin();
    const holder = await db
      .selectFrom('passes')
      .select(['id', 'status', 'window_end', 'checked_out_at'])
      .where('community_id', '=', pass.community_id)
      .where('pin', '=', pin)
      .executeTakeFirst();
    if (holder && holdsPin(holder, now)) continue;
    if (holder)
      await db.updateTable('passes').set({ pin: null }).where('id', '=', holder.id).execute();

    const inserted = await db
      .insertInto('passes')
      .values({ ...pass, pin })
      .onConflict((conflict) => conflict.columns(['community_id', 'pin']).doNothing())
      .returning('id')
      .executeTakeFirst();
    if (inserted) return;
  }
  throw new Refusal('no_free_pin');
}
