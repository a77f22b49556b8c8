import {
  checkInput,
  HOUR,
  passInput,
  timingOf,
  toWallTime,
  windowProblems,
  type Checked,
  type FieldProblem,
  type Pass,
  type PassInput,
  type Zone,
} from '@estate-pass/contract';
import { readTime } from '@/components/form/TimeField';
import { typedNumber, withProblems } from '@/hooks/useCheckedForm';

export type PassValues = Record<keyof PassInput, string>;

export function passDefaults(zone: Zone, now: number, pass?: Pass): PassValues {
  return {
    visitor_name: pass?.visitor_name ?? '',
    visitor_phone: pass?.visitor_phone ?? '',
    party_size: String(pass?.party_size ?? 1),
    gate_id: pass?.gate_id ?? '',
    window_start: toWallTime(pass ? Date.parse(pass.window_start) : now, zone),
    window_end: toWallTime(pass ? Date.parse(pass.window_end) : now + 2 * HOUR, zone),
    plate: pass?.plate ?? '',
    vehicle_desc: pass?.vehicle_desc ?? '',
  };
}

export function checkPass(
  values: PassValues,
  zone: Zone,
  now: number,
  pass?: Pass,
): Checked<PassInput> {
  const problems: FieldProblem[] = [];
  function instantOf(field: 'window_start' | 'window_end'): number | null {
    const wall = values[field];
    // An untouched time keeps its exact instant, seconds and repeated hour included.
    const saved = pass && Date.parse(pass[field]);
    if (saved && wall === toWallTime(saved, zone)) return saved;
    const time = readTime(field, wall, zone);
    if (typeof time === 'number') return time;
    problems.push(time);
    return null;
  }

  const start = instantOf('window_start');
  const end = instantOf('window_end');
  if (start !== null && end !== null) {
    problems.push(...windowProblems(start, end, now, pass && timingOf(pass)));
  }
  const body = {
    ...values,
    party_size: typedNumber(values.party_size),
    window_start: new Date(start ?? now).toISOString(),
    window_end: new Date(end ?? now).toISOString(),
  };
  return withProblems(checkInput(passInput, body), problems);
}
