import { MINUTE } from '@estate-pass/contract';
import { iso } from '../support/iso';
import { Refusal } from '../support/refusal';

/** Counts requests by the server's one clock. A minute that has not begun yet is over too. */
export function rateLimit(limit: number): (key: string, now: number) => void {
  const minutes = new Map<string, { start: number; count: number }>();
  return (key, now) => {
    let minute = minutes.get(key);
    if (!minute || Math.abs(now - minute.start) >= MINUTE)
      minutes.set(key, (minute = { start: now, count: 0 }));
    minute.count += 1;
    if (minute.count > limit)
      throw new Refusal('rate_limited', { limit, retry_at: iso(minute.start + MINUTE) });
  };
}
