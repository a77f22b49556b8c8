import {
  decidePass,
  timingOf,
  type GatePass,
  type Lookup,
  type Translation,
} from '@estate-pass/contract';
import type { Failure } from '@/services/api';

const REFUSALS = [
  'awaiting_host',
  'host_denied',
  'pass_cancelled',
  'pass_expired',
  'pass_used',
  'already_inside',
  'wrong_gate',
  'pin_unknown',
] as const;

export type VerdictKind = Exclude<
  keyof Translation['result']['title'],
  'earlyTomorrow' | 'earlyLater'
>;

/** What a PIN came to. With no action, all that the guard can do is move on. */
export interface Verdict {
  kind: VerdictKind;
  action?: Lookup['action'];
  pass?: GatePass;
  triesLeft?: number;
}

export const isLate = (pass: GatePass, now: number): boolean => now > Date.parse(pass.window_end);

export function verdictOf({ pass, action }: Lookup, now: number): Verdict {
  const as = (kind: VerdictKind): Verdict => ({ kind, action, pass });
  if (action === 'check_out') return as('already_inside');
  if (action === 'admit_early') return as('early');
  if (pass.status === 'arrived_pending') return as('unanswered');
  if (isLate(pass, now)) return as('late');
  return as(pass.status === 'approved' ? 'approved' : 'valid');
}

export function changedVerdict(pass: GatePass, now: number): Verdict {
  const action = decidePass(timingOf(pass), 'check_in', now).ok ? 'check_in' : 'admit_early';
  return { kind: 'pass_changed', action, pass };
}

/** Null when the failure says nothing about the PIN, as with a lost connection. */
export function refusalVerdict({ code, details }: Failure, now: number): Verdict | null {
  const pass = details?.pass;
  if (pass && code === 'pass_changed') return changedVerdict(pass, now);
  if (pass && code === 'too_early') return verdictOf({ pass, action: 'admit_early' }, now);
  const kind = REFUSALS.find((refusal) => refusal === code);
  return kind ? { kind, pass, triesLeft: details?.tries_left } : null;
}

/** The verdict to show when a fresh look-up comes in while `shown` is on the screen. */
export function updatedVerdict(shown: Verdict, fresh: Verdict, now: number): Verdict {
  // Confirm must never turn into Check out under the guard's finger.
  const next =
    fresh.action === 'check_out' && shown.action !== 'check_out'
      ? { ...fresh, action: undefined }
      : fresh;
  if (next.pass && next.action && next.pass.revision !== shown.pass?.revision)
    return changedVerdict(next.pass, now);
  const sameKind = next.kind === shown.kind || shown.kind === 'pass_changed';
  return sameKind && next.action === shown.action && next.pass?.status === shown.pass?.status
    ? shown
    : next;
}
