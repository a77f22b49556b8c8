import { object, type InferType } from 'yup';
import { LIMITS } from '../limits';
import {
  flag,
  optionalText,
  partySize,
  pin,
  recordId,
  requiredText,
  sent,
  wholeNumber,
} from './fields';
import { gatePass } from './passes';

export const EVENT_KINDS = ['check_in', 'check_out', 'walk_up', 'note', 'denied'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const lookupInput = object({ pin: pin() });
export const checkInInput = lookupInput.shape({
  revision: wholeNumber(0, Number.MAX_SAFE_INTEGER),
  admit_early: flag(),
});
export const checkOutInput = object({ visit_id: recordId() });
export const noteInput = object({ note: requiredText(LIMITS.longText) });

export const walkUpInput = object({
  visitor_name: requiredText(),
  unit_id: recordId(),
  party_size: partySize(),
  plate: optionalText(),
  reason: requiredText(LIMITS.longText),
});
export type WalkUpInput = InferType<typeof walkUpInput>;

export const lookup = object({
  pass: gatePass,
  action: sent.oneOf(['check_in', 'admit_early', 'check_out']),
});
export type Lookup = InferType<typeof lookup>;

/** A party's stay. Its id is that of the pass or the walk-up. */
export const visit = object({
  id: sent.text,
  kind: sent.oneOf(['pass', 'walk_up']),
  status: sent.oneOf(['inside', 'departed']),
  visitor_name: sent.maybeText,
  unit_label: sent.text,
  party_size: sent.count,
  plate: sent.maybeText,
  entered_at: sent.text,
  exited_at: sent.maybeText,
  due_at: sent.maybeText,
});
export type Visit = InferType<typeof visit>;

export const gateEvent = object({
  id: sent.text,
  kind: sent.oneOf(EVENT_KINDS),
  at: sent.text,
  pass_id: sent.maybeText,
  walkup_id: sent.maybeText,
  gate_name: sent.text,
  guard_name: sent.text,
  unit_label: sent.maybeText,
  visitor_name: sent.maybeText,
  party_size: sent.count.nullable(),
  plate: sent.maybeText,
  reason: sent.maybeText,
  note: sent.maybeText,
  early: sent.flag,
  former_resident: sent.flag,
});
export type GateEvent = InferType<typeof gateEvent>;
