import { logOrder, type GateEvent, type List } from '@estate-pass/contract';
import type { Guard, Resident } from '../../accounts/queries/actors';
import { todayIn } from '../../communities/zones';
import { mapList, newestFirst, pageFrom } from '../../database/paging';
import type { Work } from '../../platform/platform';
import { firstIdAt } from '../../support/ids';
import { eventQuery, guardsView, residentsView } from './events';

/** What was recorded at this gate, and what other gates recorded of its parties. */
export async function gateLog(
  { db }: Work,
  { gate_id }: Guard,
  cursor?: string | null,
): Promise<List<GateEvent>> {
  const pageBy = (column: 'event.gate_id' | 'event.entry_gate_id') =>
    newestFirst(eventQuery(db).where(column, '=', gate_id), 'event.id', cursor);
  const [here, elsewhere] = [await pageBy('event.gate_id'), await pageBy('event.entry_gate_id')];
  const rows = [...here.items, ...elsewhere.items].sort(logOrder);
  const page = pageFrom(rows, (last) => last.id);
  const next_cursor = page.next_cursor ?? here.next_cursor ?? elsewhere.next_cursor;
  return mapList({ ...page, next_cursor }, (row) => guardsView(row, gate_id));
}

/** Who was turned away at this gate today, a page of them at most, before the event `cursor`. */
export async function turnedAwayBefore(
  { db, now }: Work,
  { gate_id, time_zone }: Guard,
  cursor: string | null,
): Promise<GateEvent[]> {
  if (!cursor) return [];
  const events = eventQuery(db)
    .where('event.gate_id', '=', gate_id)
    .where('event.id', '>=', firstIdAt(todayIn(time_zone, now).start))
    .where('event.kind', '=', 'denied')
    .where('visits.status', '=', 'turned_away');
  const { items } = await newestFirst(events, 'event.id', cursor);
  return items.map((row) => guardsView(row, gate_id));
}

/** The gate's events that have one of these ids, or concern a pass or a walk-up that has. */
export async function eventsOf(
  { db }: Work,
  { gate_id }: Guard,
  ids: string[],
): Promise<GateEvent[]> {
  const visits = db
    .selectFrom('visits')
    .select('id')
    .where((visit) => visit.or([visit('id', 'in', ids), visit('pass_id', 'in', ids)]));
  const wanted = db
    .selectFrom('gate_events')
    .select('id')
    .where('id', 'in', ids)
    .unionAll(db.selectFrom('gate_events').select('id').where('visit_id', 'in', visits));
  const rows = await eventQuery(db).where('event.id', 'in', wanted).execute();
  return rows
    .filter((row) => row.gate_id === gate_id || row.entry_gate_id === gate_id)
    .map((row) => guardsView(row, gate_id));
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
