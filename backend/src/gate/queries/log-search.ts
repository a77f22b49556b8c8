import { LONGEST_BACKDATING, searchWords, type GateEvent } from '@estate-pass/contract';
import { sql } from 'kysely';
import { lookUp } from '../../database/look-up';
import { holdsWord, INDEXED_LENGTH } from '../../database/text-search';
import type { Work } from '../../platform/platform';
import { firstIdAt } from '../../support/ids';
import { LARGEST_LEAD } from '../../support/log-clock';
import { invalidFields } from '../../support/refusal';
import { eventQuery, eventView } from './events';

export interface LogFilter {
  communityId: string;
  /** The gate and the unit must have been found in this community. */
  gateId?: string | null;
  unitId?: string | null;
  /** When the events happened, with `end` excluded. */
  start?: number | null;
  end?: number | null;
  words: string[];
}

export type LoggedEvent = GateEvent & { host_name: string | null };

const isIndexed = (word: string): boolean => [...word].length >= INDEXED_LENGTH;

/** One word must be long enough for the index, or a rare name would mean reading the whole log. */
export function logWords(query: string): string[] {
  const words = searchWords(query);
  if (query === '' || words.some(isIndexed)) return words;
  if (isIndexed(words.join(''))) return [words.join('')];
  throw invalidFields([{ field: 'q', cause: 'too_short', limit: INDEXED_LENGTH }]);
}

function matching({ db, dialect: { eventIndex } }: Work, filter: LogFilter) {
  const { communityId, gateId, unitId, start, end, words } = filter;
  let events = eventQuery(db).select(
    lookUp('accounts', 'display_name', 'visits.host_id').as('host_name'),
  );
  if (unitId) events = events.where('event.unit_id', '=', unitId);
  if (gateId) events = events.where('event.gate_id', '=', gateId);
  if (!unitId && !gateId) events = events.where('event.community_id', '=', communityId);
  if (start) events = events.where('event.happened_at', '>=', start);
  if (end) events = events.where('event.happened_at', '<', end);
  for (const word of words) events = events.where(holdsWord('visits.search_text', word));
  return words.length > 0 ? eventIndex.narrow(events, words) : events;
}

const BY_ID = { order: sql`event.id`, placeOf: (id: unknown) => sql`${id}` };

/** The next `count` events that match, going on from the event `cursor`. */
export async function searchLog(
  work: Work,
  filter: LogFilter,
  { direction, cursor, count }: { direction: 'asc' | 'desc'; cursor?: string; count: number },
): Promise<LoggedEvent[]> {
  const { order, placeOf } = filter.words.length > 0 ? work.dialect.eventIndex : BY_ID;
  // An event's id carries the time of its recording, so dates give a range to read in the index.
  const first =
    filter.start &&
    sql`(select id from gate_events where id >= ${firstIdAt(filter.start)} order by id limit 1)`;
  const last =
    filter.end &&
    sql`(select id from gate_events where id < ${firstIdAt(filter.end + LONGEST_BACKDATING + LARGEST_LEAD)}
      order by id desc limit 1)`;

  // One bound at each end: given two, SQLite may start from the looser on every batch.
  let events = matching(work, filter);
  if (cursor && direction === 'asc') events = events.where(order, '>', placeOf(cursor));
  else if (first) events = events.where(order, '>=', placeOf(first));
  if (cursor && direction === 'desc') events = events.where(order, '<', placeOf(cursor));
  else if (last) events = events.where(order, '<=', placeOf(last));

  const rows = await events.orderBy(order, direction).limit(count).execute();
  return rows.map((row) => ({ host_name: row.host_name, ...eventView(row) }));
}
