import { DAY, HOUR, MINUTE, PIN_LOCK } from '@estate-pass/contract';
import { THROTTLE_WINDOW } from '../accounts/actions/throttle';
import { announceLapses, pullBackArrivals } from '../passes/actions/passes';
import { KEY_LIFETIME } from '../platform/idempotency';
import type { Platform, Work } from '../platform/platform';
import { LONG_WAIT, Patience } from '../support/patience';

/** Half an hour of sweeps. */
export const READINGS_KEPT = 60;

async function purge({ db }: Work, now: number): Promise<void> {
  await db
    .deleteFrom('idempotency_keys')
    .where('at', '<=', now - KEY_LIFETIME)
    .execute();
  await db
    .deleteFrom('pin_attempts')
    .where('at', '<=', now - PIN_LOCK.window)
    .execute();
  // A phone starts afresh each day, so it never asks for older ones.
  await db
    .deleteFrom('gate_changes')
    .where('at', '<=', now - 2 * DAY)
    .execute();
  await db.deleteFrom('throttles').where('resets_at', '<=', now).execute();
}

/** What began at a time that has not come yet begins now, and so lasts no longer than it should. */
async function pullBack(work: Work): Promise<void> {
  const { db, now } = work;
  const [lockEnd, throttleEnd] = [now + PIN_LOCK.duration, now + THROTTLE_WINDOW];
  await db
    .updateTable('accounts')
    .set({ pin_locked_until: lockEnd })
    .where('pin_locked_until', '>', lockEnd)
    .execute();
  await db.updateTable('pin_attempts').set({ at: now }).where('at', '>', now).execute();
  await db
    .updateTable('throttles')
    .set({ resets_at: throttleEnd })
    .where('resets_at', '>', throttleEnd)
    .execute();
  await pullBackArrivals(work);
}

/**
 * Every read checks times for itself, so a sweep never changes an answer. It stores no expiry and
 * ends no session, and purges only by the lowest of its recent readings: the clock may be wrong.
 */
export function sweeper(platform: Platform): {
  sweep(): Promise<void>;
  watchClock(): Promise<void>;
} {
  const readings = [platform.clock()];
  // The clock may also have stepped back while no server ran.
  let latest = Infinity;
  return {
    async sweep() {
      const [last = 0, now] = [readings.at(-1), platform.clock()];
      readings.push(now);
      // After a longer leap, phones catch up by themselves within a minute.
      if (now < last + 12 * HOUR) await platform.write((work) => announceLapses(work, last));
      if (readings.length <= READINGS_KEPT) return;
      readings.shift();
      await platform.write((work) => purge(work, Math.min(...readings)), new Patience(LONG_WAIT));
    },
    async watchClock() {
      const now = platform.clock();
      platform.logClock.at(now);
      if (now < latest - MINUTE) await platform.write(pullBack);
      latest = now;
    },
  };
}
