import { array, object, type InferType } from 'yup';
import { LIMITS } from '../limits';
import { gateEvent } from './events';
import {
  flag,
  instant,
  labelled,
  listOf,
  optionalText,
  partySize,
  pin,
  recordId,
  requiredText,
  sent,
  wholeNumber,
} from './fields';
import { gatePass } from './passes';

const backdated = { happened_at: instant().notRequired() };

export const lookupInput = object({ pin: pin() });
export const checkInInput = lookupInput.shape({
  revision: wholeNumber(0, Number.MAX_SAFE_INTEGER),
  admit_early: flag(),
  ...backdated,
});
export const checkOutInput = object({
  visit_id: recordId().optional(),
  pin: pin().optional(),
  unseen: flag(),
  ...backdated,
});
export type CheckOutInput = InferType<typeof checkOutInput>;

export const correctionInput = object({ event_id: recordId() });
export const refusalInput = lookupInput.shape({ reason: requiredText(LIMITS.longText) });
export const noteInput = object({ note: requiredText(LIMITS.longText) });

export const walkUpInput = object({
  visitor_name: requiredText(),
  unit_id: recordId(),
  party_size: partySize(),
  plate: optionalText(),
  reason: requiredText(LIMITS.longText),
  ...backdated,
});
export type WalkUpInput = InferType<typeof walkUpInput>;

/** The pass that a PIN led to. `admitted_by` names the guard while the party is inside. */
export const shownPass = gatePass.shape({ admitted_by: sent.maybeText });
export type ShownPass = InferType<typeof shownPass>;

export const lookup = object({
  pass: shownPass,
  action: sent.oneOf(['check_in', 'admit_early', 'check_out']),
});
export type Lookup = InferType<typeof lookup>;

const outcome = { status: sent.oneOf(['inside', 'departed']), event_id: sent.text };

/** A party's stay. Its id is that of the pass or the walk-up, and `event_id` its latest event. */
export const visit = object({
  id: sent.text,
  kind: sent.oneOf(['pass', 'walk_up']),
  visitor_name: sent.maybeText,
  host_name: sent.maybeText,
  unit_label: sent.text,
  party_size: sent.count,
  plate: sent.maybeText,
  gate_id: sent.text,
  gate_name: sent.text,
  entered_at: sent.text,
  exited_at: sent.maybeText,
  due_at: sent.text,
  ...outcome,
});
export type Visit = InferType<typeof visit>;

/** The visit, or for another gate's pass its outcome alone. */
export const departure = visit.partial().shape(outcome);
export type Departure = InferType<typeof departure>;

const headCount = object({ parties: sent.count, people: sent.count });
export type HeadCount = InferType<typeof headCount>;

/** `elsewhere` counts those inside on other gates' passes. */
export const insideList = listOf(visit).shape({ elsewhere: headCount });
export const closedVisits = object({ parties: sent.count });

/** `applyChanges` brings a copy of the gate's lists up to date with this. */
export const gateChanges = object({
  cursor: sent.text,
  /** Rows with these ids have left their lists, unless they are given here. */
  changed: array(sent.text).defined(),
  /** While lists are sent whole: so have those with ids in this range. More follows `last`. */
  range: object({ after: sent.text, last: sent.maybeText }).nullable(),
  /** Then `log` is the log's first page, and `log_cursor` leads to its second. */
  restarted: sent.flag,
  log_cursor: sent.maybeText,
  expected: array(gatePass).defined(),
  inside: array(visit).defined(),
  elsewhere: headCount,
  units: array(labelled).defined(),
  log: array(gateEvent).defined(),
  /** With `restarted`: who was turned away today, before that page. */
  turned_away: array(gateEvent).optional(),
});
export type GateChanges = InferType<typeof gateChanges>;
