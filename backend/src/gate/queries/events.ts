import {
  eventTitle,
  MOVEMENTS,
  translator,
  UNDO_TIME,
  type GateEvent,
  type Movement,
} from '@estate-pass/contract';
import type { InferResult } from 'kysely';
import type { Guard } from '../../accounts/queries/actors';
import type { Db } from '../../database/database';
import { lookUp } from '../../database/look-up';
import { stepQuery, stepView } from '../../passes/queries/timeline';
import type { Work } from '../../platform/platform';
import { isoOrNull } from '../../support/iso';

export function eventQuery(db: Db) {
  return stepQuery(db).select([
    'event.gate_id',
    'event.entry_gate_id',
    'event.visit_id',
    'event.note',
    lookUp('accounts', 'display_name', 'event.guard_id').$notNull().as('guard_name'),
    lookUp('gate_events', 'kind', 'event.undoes_id').$castTo<Movement | null>().as('undoes'),
    lookUp('units', 'label', 'event.unit_id').as('unit_label'),
    'visits.visitor_name',
    'visits.party_size',
    'visits.plate',
    'visits.reason',
  ]);
}
export type EventRow = InferResult<ReturnType<typeof eventQuery>>[number];

/** Until when a guard of this gate may undo the event. Only a party's latest movement can be. */
export function undoDeadline(event: EventRow, gateId: string): number | null {
  const isMovement = MOVEMENTS.some((kind) => kind === event.kind);
  const isLatest = event.visit_status === (event.kind === 'check_out' ? 'departed' : 'inside');
  return isMovement && isLatest && !event.undoing_id && event.gate_id === gateId
    ? event.at + UNDO_TIME
    : null;
}

/** All that the event holds, which is what the administrator sees. */
export function eventView(row: EventRow): GateEvent {
  const step = stepView(row);
  return {
    gate_id: row.gate_id,
    guard_name: row.guard_name,
    pass_id: row.pass_id,
    walkup_id: row.pass_id ? null : row.visit_id,
    unit_label: row.unit_label,
    visitor_name: row.visitor_name,
    party_size: row.party_size,
    plate: row.plate,
    reason: row.reason,
    note: row.undoes
      ? `${eventTitle(translator('en'), { ...step, undoes: row.undoes })} by ${row.guard_name}`
      : row.note,
    former_resident: row.pass_id !== null && row.visitor_name === null,
    withheld: false,
    undoes: row.undoes,
    undo_until: null,
    // Last, since Node 20 takes twenty times as long over fields that follow a spread.
    ...step,
  };
}

/** Why a guard turned a visitor away is for guards and the administrator, like a note. */
export function residentsView(row: EventRow): GateEvent {
  return eventView(row.pass_id ? { ...row, reason: null } : row);
}

const WITHHELD = {
  pass_id: null,
  unit_label: null,
  visitor_name: null,
  party_size: null,
  plate: null,
  former_resident: false,
  withheld: true,
};

export function guardsView(row: EventRow, gateId: string): GateEvent {
  const isForeignPass = row.pass_id !== null && (row.entry_gate_id ?? gateId) !== gateId;
  return {
    ...eventView(row),
    ...(isForeignPass && WITHHELD),
    undo_until: isoOrNull(undoDeadline(row, gateId)),
  };
}

export async function readEvent({ db }: Work, guard: Guard, id: string): Promise<GateEvent> {
  const row = await eventQuery(db).where('event.id', '=', id).executeTakeFirstOrThrow();
  return guardsView(row, guard.gate_id);
}
