import { HOUR, MINUTE, searchIndex } from '@estate-pass/contract';
import { searchLog } from '../src/gate/queries/log-search';
import { inBatches } from '../src/support/batches';
import { newId } from '../src/support/ids';

/**
 * Stores past walk-ups, `gap` apart, far quicker than a guard could log them. `partyAt` gives each
 * one's name and may give its gate, unit and stay. Gives their events, oldest first.
 */
export async function addLongLog(server, estate, count, partyAt, gap = MINUTE) {
  const [visits, events] = [[], []];
  for (let index = 0; index < count; index += 1) {
    const { name, gate = estate.north, unit = estate.unit, stay = HOUR } = partyAt(index);
    const entry = server.now() - (count - index) * gap;
    const exit = Math.min(entry + stay, server.now());
    const scope = { community_id: estate.id, gate_id: gate, unit_id: unit, tenancy: 1 };
    const visit_id = newId(entry);
    visits.push({
      ...{ id: visit_id, ...scope, status: 'departed', visitor_name: name, party_size: 1 },
      ...{ search_text: searchIndex([name]), entered_at: entry, due_at: exit, exited_at: exit },
    });
    for (const [kind, at] of Object.entries({ walk_up: entry, check_out: exit })) {
      const event = { id: newId(at), ...scope, kind, visit_id, at, happened_at: at };
      events.push({ name, ...event, guard_id: estate.guard.id });
    }
  }
  events.sort((a, b) => (a.id < b.id ? -1 : 1));
  const stored = events.map(({ name: _, ...event }) => event);
  // In one write, a slow machine would run past the server's time limit.
  for (const [table, rows] of Object.entries({ visits, gate_events: stored })) {
    for (const batch of inBatches(rows, 2000))
      await server.write(({ db, dialect }) => dialect.insertMany(table, batch)(db));
  }
  return events;
}

/** The newest page of a search, without the console around it. */
export const firstPage = (work, estate, words) =>
  searchLog(work, { communityId: estate.id, words }, { direction: 'desc', count: 50 });
