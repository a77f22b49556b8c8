import {
  decidePass,
  MINUTE,
  timingOf,
  type GatePass,
  type Lookup,
  type ShownPass,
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
  'pin_unknown',
] as const;

// Within this time, a PIN typed again is more likely the party's second car than its exit.
const JUST_ENTERED = 10 * MINUTE;

export type ResultKind = Exclude<
  keyof Translation['result']['title'],
  'earlyTomorrow' | 'earlyLater'
>;

/** What a PIN came to. With no action, all that the guard can do is move on. */
export interface PinResult {
  kind: ResultKind;
  action?: Lookup['action'];
  /** The action is offered, but the main button and Enter move on instead. */
  isSecondary?: boolean;
  pass?: ShownPass;
  triesLeft?: number;
}

export const isLate = (pass: GatePass, now: number): boolean => now > Date.parse(pass.window_end);

export function resultOf({ pass, action }: Lookup, now: number): PinResult {
  const as = (kind: ResultKind): PinResult => ({ kind, action, pass });
  if (action === 'check_out') {
    const isSecondary = now < Date.parse(pass.checked_in_at ?? '') + JUST_ENTERED;
    return { ...as('already_inside'), isSecondary };
  }
  if (action === 'admit_early') return as('early');
  if (pass.status === 'arrived_pending') return as('unanswered');
  if (isLate(pass, now)) return as('late');
  return as(pass.status === 'approved' ? 'approved' : 'valid');
}

export function changedResult(pass: ShownPass, now: number): PinResult {
  const action = decidePass(timingOf(pass), 'check_in', now).ok ? 'check_in' : 'admit_early';
  return { kind: 'pass_changed', action, pass };
}

/** Null when the failure says nothing about the PIN, as with a lost connection. */
export function refusalResult({ code, details }: Failure, now: number): PinResult | null {
  const pass = details?.pass;
  if (pass && code === 'pass_changed') return changedResult(pass, now);
  if (pass && code === 'too_early') return resultOf({ pass, action: 'admit_early' }, now);
  if (code === 'wrong_gate') return { kind: code, action: 'check_out', isSecondary: true };
  const kind = REFUSALS.find((refusal) => refusal === code);
  return kind ? { kind, pass, triesLeft: details?.tries_left } : null;
}

/** The result to show when a fresh look-up comes in while `shown` is on the screen. */
export function updatedResult(shown: PinResult, fresh: PinResult, now: number): PinResult {
  // Confirm must never turn into Check out under the guard's finger.
  const next =
    fresh.action === 'check_out' && shown.action !== 'check_out'
      ? { ...fresh, action: undefined }
      : fresh;
  const mayEnter = next.action && next.action !== 'check_out';
  if (next.pass && mayEnter && next.pass.revision !== shown.pass?.revision)
    return changedResult(next.pass, now);
  const sameKind = next.kind === shown.kind || shown.kind === 'pass_changed';
  const samePass = JSON.stringify(next.pass) === JSON.stringify(shown.pass);
  return sameKind && samePass && next.action === shown.action ? shown : next;
}
