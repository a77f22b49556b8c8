import type { FieldProblem } from './input';
import { DAY, HOUR, MINUTE } from './limits';

export const UNDO_TIME = 10 * MINUTE;
export const WALK_UP_STAY = 12 * HOUR;
/** How far back an entry or an exit can be entered afterwards. */
export const LONGEST_BACKDATING = 12 * HOUR;
/** A party overdue for longer than this has surely left unseen. */
export const LONG_OVERDUE = DAY;

/** Checks the time given for an entry or, with `enteredAt`, for an exit. */
export function backdatingProblems(
  happenedAt: number,
  now: number,
  enteredAt = -Infinity,
): FieldProblem[] {
  const field = 'happened_at';
  if (happenedAt > now) return [{ field, cause: 'in_future' }];
  if (happenedAt < now - LONGEST_BACKDATING) {
    return [{ field, cause: 'too_long_ago', limit: LONGEST_BACKDATING / HOUR }];
  }
  return happenedAt < enteredAt ? [{ field, cause: 'before_entry' }] : [];
}
