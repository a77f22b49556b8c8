import {
  backdatingProblems,
  partyIndex,
  type EventKind,
  type RealtimeEvent,
  type Visit,
} from '@estate-pass/contract';
import type { Selectable } from 'kysely';
import type { Guard } from '../../accounts/queries/actors';
import type { Tables } from '../../database/tables';
import type { Work } from '../../platform/platform';
import { preparedInsert } from '../../platform/prepared';
import { newId } from '../../support/ids';
import { invalidFields } from '../../support/refusal';
import { visitView, type VisitRow } from '../queries/visits';
import { recordEvent, type Marks } from './events';

/** The time that a guard gave for an entry or an exit, or else now. */
export function timeOf({ now }: Work, given?: string | null, enteredAt?: number): number {
  if (!given) return Math.max(now, enteredAt ?? now);
  const problems = backdatingProblems(Date.parse(given), now, enteredAt);
  if (problems.length > 0) throw invalidFields(problems);
  return Date.parse(given);
}

/** Only the gate of entry and the household may hear which pass it was. */
export function announceVisit(work: Work, visit: VisitRow, passEvent?: RealtimeEvent): void {
  if (!visit.pass_id) {
    const everyGate = { otherGatesOf: visit.community_id, rowIds: [visit.id] };
    return work.announce({ event: 'lists:changed', household: visit, ...everyGate });
  }
  const wasRefused = visit.status === 'denied' || visit.status === 'turned_away';
  work.announce({
    event: passEvent ?? 'lists:changed',
    passId: visit.pass_id,
    household: visit,
    gateIds: [visit.gate_id],
    otherGatesOf: wasRefused ? undefined : visit.community_id,
  });
}

export type Arrival = Omit<
  Selectable<Tables['visits']>,
  'id' | 'community_id' | 'gate_id' | 'search_text' | 'exited_at'
> &
  Pick<VisitRow, 'unit_label' | 'host_name'>;

const insertVisit = preparedInsert('visits');

/** Records a party's coming to the guard's gate, whether or not it was let in. */
export async function openVisit(
  work: Work,
  guard: Guard,
  kind: EventKind,
  { unit_label, host_name, ...party }: Arrival,
  marks: Marks = {},
): Promise<Visit> {
  const names = { unit_label, host_name: party.visitor_name === null ? null : host_name };
  const stored = {
    id: newId(work.now),
    community_id: guard.community_id,
    gate_id: guard.gate_id,
    search_text: partyIndex({ visitor_name: party.visitor_name, plate: party.plate, ...names }),
    exited_at: null,
    ...party,
  };
  await work.send(insertVisit(work, stored));
  const visit = { gate_name: guard.gate_name, ...names, ...stored };
  const eventId = await recordEvent(work, guard, kind, visit, {
    happened_at: visit.entered_at,
    ...marks,
  });
  announceVisit(work, visit, kind === 'check_in' ? 'pass:checked_in' : undefined);
  return visitView(visit, eventId);
}

export async function updateVisit(
  { db }: Work,
  visit: VisitRow,
  change: Pick<VisitRow, 'status' | 'exited_at'>,
): Promise<VisitRow> {
  await db.updateTable('visits').set(change).where('id', '=', visit.id).execute();
  return { ...visit, ...change };
}
