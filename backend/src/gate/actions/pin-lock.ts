import { PIN_LOCK } from '@estate-pass/contract';
import type { Guard } from '../../accounts/queries/actors';
import { audit } from '../../audit/actions';
import type { Work } from '../../platform/platform';
import { iso } from '../../support/iso';
import { RecordedRefusal, Refusal } from '../../support/refusal';

/** Comes before the PIN is looked at, so right and wrong ones get the same answer. */
export function refuseWhileLocked(guard: Guard, now: number): void {
  if (guard.pin_locked_until !== null && now < guard.pin_locked_until) {
    throw new Refusal('pin_locked', { retry_at: iso(guard.pin_locked_until) });
  }
}

/** Authentication holds the guard's row, so parallel tries are counted one after another. */
export async function countWrongPin(work: Work, guard: Guard): Promise<RecordedRefusal> {
  const { db, now } = work;
  const earlier = await db
    .selectFrom('pin_attempts')
    .select('at')
    .where('guard_id', '=', guard.id)
    .where('at', '>', now - PIN_LOCK.window)
    .execute();
  const triesLeft = PIN_LOCK.tries - earlier.length - 1;
  if (triesLeft > 0) {
    await db.insertInto('pin_attempts').values({ guard_id: guard.id, at: now }).execute();
    return new RecordedRefusal('pin_unknown', { tries_left: triesLeft });
  }

  const until = now + PIN_LOCK.duration;
  await db.deleteFrom('pin_attempts').where('guard_id', '=', guard.id).execute();
  await db
    .updateTable('accounts')
    .set({ pin_locked_until: until })
    .where('id', '=', guard.id)
    .execute();
  await audit(
    work,
    { communityId: guard.community_id, actorId: guard.id },
    'pin_locked',
    guard.gate_id,
  );
  return new RecordedRefusal('pin_locked', { retry_at: iso(until) });
}
