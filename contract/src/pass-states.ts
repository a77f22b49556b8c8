import { DAY, HOUR, MINUTE } from './limits';

export const PASS_STATUSES = [
  'arrived_pending',
  'approved',
  'expected',
  'inside',
  'departed',
  'denied',
  'cancelled',
  'expired',
] as const;
export type PassStatus = (typeof PASS_STATUSES)[number];

/** Not yet used, and so able to expire. */
const UNUSED = ['arrived_pending', 'approved', 'expected'] as const;
export const OPEN_STATUSES: readonly PassStatus[] = UNUSED;

/** Open or inside: the PIN still does something at a gate. */
export const CURRENT_STATUSES = [...UNUSED, 'inside'] as const;
export const isCurrent = (status: PassStatus): boolean =>
  CURRENT_STATUSES.some((one) => one === status);

export const EARLY_ALLOWANCE = 30 * MINUTE;
export const LATE_ALLOWANCE = 2 * HOUR;
export const HOST_ANSWER_TIME = 10 * MINUTE;
export const PIN_RETENTION = 7 * DAY;

export interface PassTiming {
  status: PassStatus;
  window_start: number;
  window_end: number;
  arrived_at: number | null;
}

export type PassAction =
  'edit' | 'cancel' | 'arrive' | 'approve' | 'deny' | 'check_in' | 'admit_early' | 'check_out';

const REFUSAL_FOR_STATUS = {
  arrived_pending: 'awaiting_host',
  denied: 'host_denied',
  inside: 'already_inside',
  departed: 'pass_used',
  cancelled: 'pass_cancelled',
  expired: 'pass_expired',
  approved: 'already_approved',
  expected: 'not_arrived',
} as const;

export type PassRefusal =
  | (typeof REFUSAL_FOR_STATUS)[PassStatus]
  | 'too_early'
  | 'too_late'
  | 'not_inside'
  | 'not_editable';

export type PassDecision = { ok: true; status: PassStatus } | { ok: false; refusal: PassRefusal };

export function statusAt(pass: Pick<PassTiming, 'status' | 'window_end'>, now: number): PassStatus {
  const lapsed = OPEN_STATUSES.includes(pass.status) && now >= pass.window_end + LATE_ALLOWANCE;
  return lapsed ? 'expired' : pass.status;
}

/** How much longer the guard must wait for the host; zero once the guard may decide. */
export function hostWaitLeft(pass: PassTiming, now: number): number {
  return pass.arrived_at === null ? 0 : Math.max(0, pass.arrived_at + HOST_ANSWER_TIME - now);
}

/** The one table of what may happen to a pass, shared by the server and the app. */
export function decidePass(pass: PassTiming, action: PassAction, now: number): PassDecision {
  const status = statusAt(pass, now);
  const early = now < pass.window_start - EARLY_ALLOWANCE;
  const moveTo = (next: PassStatus): PassDecision => ({ ok: true, status: next });
  const refuse = (refusal: PassRefusal = REFUSAL_FOR_STATUS[status]): PassDecision => ({
    ok: false,
    refusal,
  });

  switch (action) {
    case 'edit':
      return status === 'expected' ? moveTo(status) : refuse('not_editable');
    case 'cancel':
      return status === 'expected' || status === 'arrived_pending' ? moveTo('cancelled') : refuse();
    case 'arrive':
      if (!OPEN_STATUSES.includes(status)) return refuse();
      if (early) return refuse('too_early');
      if (now > pass.window_end) return refuse('too_late');
      return moveTo(status === 'expected' ? 'arrived_pending' : status);
    case 'approve':
      return status === 'arrived_pending' ? moveTo('approved') : refuse();
    case 'deny':
      return status === 'arrived_pending' ? moveTo('denied') : refuse();
    case 'check_in':
    case 'admit_early':
      if (!OPEN_STATUSES.includes(status)) return refuse();
      if (status === 'arrived_pending' && hostWaitLeft(pass, now) > 0) return refuse();
      return early && action === 'check_in' ? refuse('too_early') : moveTo('inside');
    case 'check_out':
      return status === 'inside' ? moveTo('departed') : refuse('not_inside');
  }
}

/** Reads a pass as the API sends it, with ISO times. */
export function timingOf(pass: {
  status: PassStatus;
  window_start: string;
  window_end: string;
  arrived_at: string | null;
}): PassTiming {
  return {
    status: pass.status,
    window_start: Date.parse(pass.window_start),
    window_end: Date.parse(pass.window_end),
    arrived_at: pass.arrived_at === null ? null : Date.parse(pass.arrived_at),
  };
}
