import type { FieldProblem } from './input';
import { DAY, MINUTE } from './limits';

const LONGEST_WINDOW = 7 * DAY;
const PAST_START_ALLOWANCE = 15 * MINUTE;

/** `savedStart` is the start before an edit: a start that stays as it was may lie in the past. */
export function windowProblems(
  start: number,
  end: number,
  now: number,
  savedStart?: number,
): FieldProblem[] {
  const problems: FieldProblem[] = [];
  if (start !== savedStart && start < now - PAST_START_ALLOWANCE) {
    problems.push({ field: 'window_start', cause: 'start_in_past' });
  }
  if (end <= start) problems.push({ field: 'window_end', cause: 'end_before_start' });
  if (end - start > LONGEST_WINDOW)
    problems.push({ field: 'window_end', cause: 'window_too_long' });
  return problems;
}
