import type { FieldProblem } from './input';
import type { Receipt } from './schemas/accounts';
import type { ShownPass } from './schemas/gate';

export const ERROR_STATUS = {
  invalid_input: 400,
  invalid_request: 400,
  invitation_invalid: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  forbidden: 403,
  form_expired: 403,
  not_host: 403,
  not_found: 404,
  pin_unknown: 404,
  wrong_gate: 409,
  awaiting_host: 409,
  host_denied: 409,
  pass_cancelled: 409,
  pass_expired: 409,
  pass_used: 409,
  already_inside: 409,
  too_early: 409,
  too_late: 409,
  pass_changed: 409,
  not_inside: 409,
  too_late_to_undo: 409,
  not_undoable: 409,
  not_editable: 409,
  not_arrived: 409,
  already_approved: 409,
  already_answered: 409,
  too_many_passes: 409,
  no_free_pin: 409,
  gate_in_use: 409,
  gate_has_guards: 409,
  gate_inactive: 409,
  former_household: 409,
  household_changed: 409,
  roster_changed: 409,
  not_erasable: 409,
  body_too_large: 413,
  key_reused: 422,
  pin_locked: 429,
  too_many_tries: 429,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorDetails {
  fields?: FieldProblem[];
  /** Only for a pass of the guard's own gate. */
  pass?: ShownPass;
  tries_left?: number;
  retry_at?: string;
  limit?: number;
  /** With `key_reused`: what the key's first use saved. */
  receipt?: Receipt;
  /** With `unauthenticated`: the account was deleted. */
  deleted?: boolean;
  /** With `unauthenticated`: the session would be good, but for the time. */
  expired?: boolean;
}

export interface ApiError {
  code: ErrorCode;
  message: string;
  details?: ErrorDetails;
}
