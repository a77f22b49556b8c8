import { object, type InferType } from 'yup';
import { sent } from './fields';

export const MOVEMENTS = ['check_in', 'check_out', 'walk_up'] as const;
export const EVENT_KINDS = [...MOVEMENTS, 'note', 'denied'] as const;
export type Movement = (typeof MOVEMENTS)[number];
export type EventKind = (typeof EVENT_KINDS)[number];

/** An event as a pass's timeline shows it: what, where and when, and nothing of who. */
export const gateStep = object({
  id: sent.text,
  kind: sent.oneOf(EVENT_KINDS),
  /** When it was recorded. */
  at: sent.text,
  /** Earlier than `at` when entered afterwards, and null for an exit that nobody saw. */
  happened_at: sent.maybeText,
  gate_name: sent.text,
  early: sent.flag,
  unanswered: sent.flag,
  unseen: sent.flag,
  turned_away: sent.flag,
  undone: sent.flag,
});
export type GateStep = InferType<typeof gateStep>;

export const gateEvent = gateStep.shape({
  gate_id: sent.text,
  guard_name: sent.text,
  pass_id: sent.maybeText,
  walkup_id: sent.maybeText,
  unit_label: sent.maybeText,
  visitor_name: sent.maybeText,
  party_size: sent.count.nullable(),
  plate: sent.maybeText,
  reason: sent.maybeText,
  note: sent.maybeText,
  former_resident: sent.flag,
  /** It concerns another gate's pass, of which this gate learns nothing. */
  withheld: sent.flag,
  /** On the note that records an undo: what was undone. */
  undoes: sent.oneOf(MOVEMENTS).nullable(),
  /** On a party's latest movement, if the reader's gate recorded it. */
  undo_until: sent.maybeText,
});
export type GateEvent = InferType<typeof gateEvent>;
