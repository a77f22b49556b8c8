import { statusAt, type GatePass, type GateStep, type Pass } from '@estate-pass/contract';
import type { Resident } from '../accounts/queries/actors';
import type { Work } from '../platform/platform';
import { iso, isoOrNull } from '../support/iso';
import { holdsPin, type GatePassRow, type PassRow } from './queries/passes';

export function gatePassView(row: GatePassRow, now: number): GatePass {
  return {
    id: row.id,
    status: statusAt(row, now),
    revision: row.revision,
    visitor_name: row.visitor_name,
    host_name: row.host_name || null,
    unit_label: row.unit_label,
    party_size: row.party_size,
    plate: row.plate,
    vehicle_desc: row.vehicle_desc,
    window_start: iso(row.window_start),
    window_end: iso(row.window_end),
    arrived_at: isoOrNull(row.arrived_at),
    checked_in_at: isoOrNull(row.checked_in_at),
    checked_out_at: row.exit_unseen ? null : isoOrNull(row.checked_out_at),
  };
}

export function passView(
  { now, publicUrl }: Work,
  reader: Resident,
  row: PassRow,
  events: GateStep[],
): Pass {
  return {
    host_id: row.host_id,
    gate_id: row.gate_id,
    gate_name: row.gate_name,
    visitor_phone: row.host_id === reader.id ? row.visitor_phone : null,
    pin: holdsPin(row, now) ? row.pin : null,
    link: row.link_token && `${publicUrl}/p/${row.link_token}`,
    created_at: iso(row.created_at),
    answered_at: isoOrNull(row.answered_at),
    cancelled_at: isoOrNull(row.cancelled_at),
    events,
    ...gatePassView(row, now),
  };
}
