import type { FieldProblem } from './input';
import { DAY, MINUTE } from './limits';

const LONGEST_WINDOW = 7 * DAY;
const PAST_START_ALLOWANCE = 15 * MINUTE;

/** `saved` is the window before an edit: a time that stays as it was may lie in the past. */
export function windowProblems(
  start: number,
  end: number,
  now: number,
  saved?: { window_start: number; window_end: number },
): FieldProblem[] {
  const problems: FieldProblem[] = [];
  if (start !== saved?.window_start && start < now - PAST_START_ALLOWANCE) {
    problems.push({ field: 'window_start', cause: 'start_in_past' });
  }
  if (end <= start) problems.push({ field: 'window_end', cause: 'end_before_start' });
  else if (saved && end !== saved.window_end && end <= now)
    problems.push({ field: 'window_end', cause: 'end_in_past' });
  if (end - start > LONGEST_WINDOW)
    problems.push({ field: 'window_end', cause: 'window_too_long' });
  return problems;
}
