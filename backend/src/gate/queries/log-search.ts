import { LONGEST_BACKDATING, searchWords, type GateEvent } from '@estate-pass/contract';
import type { InferResult } from 'kysely';
import { lookUp } from '../../database/look-up';
import {
  INDEXED_LENGTH,
  type Bound,
  type EventSearch,
  type Scope,
} from '../../database/text-search';
import type { Work } from '../../platform/platform';
import { firstIdAt } from '../../support/ids';
import { LARGEST_LEAD } from '../../support/log-clock';
import { invalidFields } from '../../support/refusal';
import { standInLine } from '../../support/turns';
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

type LogPage = Pick<EventSearch, 'direction' | 'count'> & { cursor?: string };

const LARGEST_ROUND = 500;

const isIndexed = (word: string): boolean => [...word].length >= INDEXED_LENGTH;

/** One word must be long enough for the index, or a rare name would mean reading the whole log. */
export function logWords(query: string): string[] {
  const words = searchWords(query);
  if (query === '' || words.some(isIndexed)) return words;
  if (isIndexed(words.join(''))) return [words.join('')];
  throw invalidFields([{ field: 'q', cause: 'too_short', limit: INDEXED_LENGTH }]);
}

function scopesOf({ communityId, gateId, unitId }: LogFilter): Scope[] {
  const scopes: Scope[] = [];
  if (unitId) scopes.push(['unit_id', unitId]);
  if (gateId) scopes.push(['gate_id', gateId]);
  return scopes.length > 0 ? scopes : [['community_id', communityId]];
}

/** All of the filter but its words. */
function matching({ db }: Work, filter: LogFilter) {
  let events = eventQuery(db).select(
    lookUp('accounts', 'display_name', 'visits.host_id').as('host_name'),
  );
  for (const [column, id] of scopesOf(filter)) events = events.where(`event.${column}`, '=', id);
  if (filter.start) events = events.where('event.happened_at', '>=', filter.start);
  if (filter.end) events = events.where('event.happened_at', '<', filter.end);
  return events;
}
type Matches = InferResult<ReturnType<typeof matching>>;

/** One at each end: given two, SQLite may start from the looser on every batch. */
function boundsOf({ start, end }: LogFilter, { direction, cursor }: LogPage): Bound[] {
  const bounds: Bound[] = [];
  // An event's id carries the time of its recording, so dates give a range of ids.
  if (cursor && direction === 'asc') bounds.push(['>', cursor]);
  else if (start) bounds.push(['>=', firstIdAt(start)]);
  if (cursor && direction === 'desc') bounds.push(['<', cursor]);
  else if (end) bounds.push(['<=', firstIdAt(end + LONGEST_BACKDATING + LARGEST_LEAD)]);
  return bounds;
}

function readInOrder(work: Work, filter: LogFilter, page: LogPage): Promise<Matches> {
  let events = matching(work, filter);
  for (const bound of boundsOf(filter, page)) events = events.where('event.id', ...bound);
  return events.orderBy('event.id', page.direction).limit(page.count).execute();
}

/** If a page takes many rounds to fill, check-ins go between them. */
async function readThroughIndex(work: Work, filter: LogFilter, page: LogPage): Promise<Matches> {
  const matches: Matches = [];
  for (let round = page; ; await standInLine()) {
    const { ids, cursor } = await work.dialect.findEvents(work.db, {
      words: filter.words,
      scopes: scopesOf(filter),
      bounds: boundsOf(filter, round),
      ...round,
    });
    if (ids.length > 0) {
      const rows = await matching(work, filter).where('event.id', 'in', ids).execute();
      matches.push(...rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)));
    }
    if (!cursor || matches.length >= page.count) return matches.slice(0, page.count);
    round = { ...page, cursor, count: Math.min(2 * round.count, LARGEST_ROUND) };
  }
}

/** The next `count` events that match, going on from the event `cursor`. */
export async function searchLog(
  work: Work,
  filter: LogFilter,
  page: LogPage,
): Promise<LoggedEvent[]> {
  const read = filter.words.length > 0 ? readThroughIndex : readInOrder;
  const rows = await read(work, filter, page);
  return rows.map((row) => ({ host_name: row.host_name, ...eventView(row) }));
}
