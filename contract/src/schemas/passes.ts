import { array, object, type InferType } from 'yup';
import { LIMITS } from '../limits';
import { PASS_STATUSES } from '../pass-states';
import { gateStep } from './events';
import { instant, optionalText, partySize, recordId, requiredText, sent } from './fields';

export const passInput = object({
  visitor_name: requiredText(),
  visitor_phone: optionalText(),
  party_size: partySize(),
  gate_id: recordId(),
  window_start: instant(),
  window_end: instant(),
  plate: optionalText(),
  vehicle_desc: optionalText(LIMITS.longText),
});
export type PassInput = InferType<typeof passInput>;

export const passChanges = passInput.partial();

/** All that a guard may know of a pass. A null name belongs to a deleted resident. */
export const gatePass = object({
  id: sent.text,
  status: sent.oneOf(PASS_STATUSES),
  revision: sent.count,
  visitor_name: sent.maybeText,
  host_name: sent.maybeText,
  unit_label: sent.text,
  party_size: sent.count,
  plate: sent.maybeText,
  vehicle_desc: sent.maybeText,
  window_start: sent.text,
  window_end: sent.text,
  arrived_at: sent.maybeText,
  checked_in_at: sent.maybeText,
  checked_out_at: sent.maybeText,
});
export type GatePass = InferType<typeof gatePass>;

export const pass = gatePass.shape({
  host_id: sent.text,
  gate_id: sent.text,
  gate_name: sent.text,
  visitor_phone: sent.maybeText,
  pin: sent.maybeText,
  link: sent.maybeText,
  created_at: sent.text,
  answered_at: sent.maybeText,
  cancelled_at: sent.maybeText,
  events: array(gateStep).defined(),
});
export type Pass = InferType<typeof pass>;
