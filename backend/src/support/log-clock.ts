import { HOUR } from '@estate-pass/contract';

/** A clock that steps back further than this was wrong before, and is not followed. */
export const LARGEST_LEAD = 3 * HOUR;

/**
 * The time that orders the log. After the clock has stepped back it carries on, at half speed until
 * the clock has caught up, so that an exit never sorts before its entry.
 */
export class LogClock {
  private time = 0;
  private lastReading = Infinity;

  /** After a restart, from the newest event. */
  resumeFrom(time: number): void {
    this.time = time + 1;
  }

  at(now: number): number {
    const carried = this.time + Math.max(0, now - this.lastReading) / 2;
    this.time = carried > now && carried < now + LARGEST_LEAD ? carried : now;
    this.lastReading = now;
    return Math.ceil(this.time);
  }
}
