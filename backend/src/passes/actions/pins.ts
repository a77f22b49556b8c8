import { randomInt } from 'node:crypto';
import { LIMITS } from '@estate-pass/contract';
import type { Insertable } from 'kysely';
import type { Tables } from '../../database/tables';
import type { Work } from '../../platform/platform';
import { Refusal } from '../../support/refusal';
import { holdsPin } from '../queries/passes';

const MOST_DRAWS = 200;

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
