import {
  backdatingProblems,
  MINUTE,
  type Checked,
  type WallTime,
  type Zone,
} from '@estate-pass/contract';
import { readTime } from '@/components/form/TimeField';
import { serverNow } from '@/services/clock';

/** Checks the time that a guard wrote down for an entry or, with `enteredAt`, for an exit. */
export function checkEarlierTime(
  wall: WallTime,
  zone: Zone,
  enteredAt?: string | null,
): Checked<string> {
  const typed = readTime('happened_at', wall, zone);
  if (typeof typed !== 'number') return { ok: false, problems: [typed] };
  const entry = enteredAt ? Date.parse(enteredAt) : -Infinity;
  // The field has no seconds, so an exit in the minute of the entry would come before it.
  const time = entry - typed < MINUTE ? Math.max(typed, entry) : typed;
  const problems = backdatingProblems(time, serverNow(), entry);
  return problems.length > 0
    ? { ok: false, problems }
    : { ok: true, value: new Date(time).toISOString() };
}
