import type { GateEvent, List } from '@estate-pass/contract';
import type { Guard, Resident } from '../accounts/queries';
import { mapList, newestFirst, pageFrom } from '../platform/paging';
import type { Work } from '../platform/platform';
import { eventQuery, guardsView, readEvent, recordEvent, residentsView } from './events';

/** What was recorded at this gate, and what other gates recorded of its parties. */
export async function gateLog(
  { db, now }: Work,
  { gate_id }: Guard,
  cursor?: string | null,
): Promise<List<GateEvent>> {
  const pageBy = (column: 'event.gate_id' | 'event.entry_gate_id') =>
    newestFirst(eventQuery(db).where(column, '=', gate_id), 'event.id', cursor);
  const [here, elsewhere] = [await pageBy('event.gate_id'), await pageBy('event.entry_gate_id')];
  const rows = [...here.items, ...elsewhere.items].sort((a, b) => (a.id < b.id ? 1 : -1));
  const page = pageFrom(rows, (last) => last.id);
  const next_cursor = page.next_cursor ?? here.next_cursor ?? elsewhere.next_cursor;
  return mapList({ ...page, next_cursor }, (row) => guardsView(row, gate_id, now));
}

export async function unitHistory(
  { db }: Work,
  { unit_id, tenancy }: Resident,
  cursor?: string | null,
): Promise<List<GateEvent>> {
  const events = eventQuery(db)
    .where('event.unit_id', '=', unit_id)
    .where('event.tenancy', '=', tenancy);
  return mapList(await newestFirst(events, 'event.id', cursor), residentsView);
}

export async function addNote(work: Work, guard: Guard, note: string): Promise<GateEvent> {
  work.announce({ event: 'lists:changed', gateIds: [guard.gate_id] });
  return readEvent(work, guard, await recordEvent(work, guard, 'note', null, { note }));
}
