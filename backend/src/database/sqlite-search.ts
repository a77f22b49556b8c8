import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database';
import {
  allOf,
  holdsWord,
  INDEXED_LENGTH,
  type Bound,
  type EventSearch,
  type FoundEvents,
  type Scope,
} from './text-search';

/** Every other one, and the last. Those between would rule out little, and take as long again. */
function trigramsOf(word: string): string[] {
  const letters = [...word];
  return letters
    .slice(INDEXED_LENGTH - 1)
    .map((_, start) => letters.slice(start, start + INDEXED_LENGTH).join(''))
    .filter((_, start, all) => start % 2 === 0 || start === all.length - 1);
}

/** The id's last six digits as one trigram, as the view `event_words` writes it. */
const markOf = ([, id]: Scope): string => Buffer.from(id.slice(-6)).toString('utf16le');

/** The index goes by `place`, so a bound becomes that of the nearest event within it. */
function byPlace([comparison, id]: Bound): RawBuilder<unknown> {
  const nearest = comparison.startsWith('>')
    ? sql`id >= ${id} order by id`
    : sql`id <= ${id} order by id desc`;
  return sql`event_search.rowid ${sql.raw(comparison)}
    (select place from gate_events where ${nearest} limit 1)`;
}

type Hit = Record<'id' | Scope[0], string> & { holds: number };

/**
 * FTS5 reads its lists in the log's order. This stops after `count` hits, whether or not they hold
 * the words, since the whole process waits meanwhile.
 */
async function hitsOf(db: Db, search: EventSearch): Promise<Hit[]> {
  const { words, scopes, bounds, direction, count } = search;
  const terms = [...new Set([...words.flatMap(trigramsOf), ...scopes.map(markOf)])]
    .map((term) => `"${term.replaceAll('"', '""')}"`)
    .join(' ');
  const { rows } = await sql<Hit>`
    select event.id, event.community_id, event.gate_id, event.unit_id,
      ${allOf(words.map((word) => holdsWord('search_text', word)))} as holds
    from event_search join gate_events as event on place = event_search.rowid
      join visits on visits.id = visit_id
    where ${allOf([sql`event_search match ${terms}`, ...bounds.map(byPlace)])}
    order by event_search.rowid ${sql.raw(direction)} limit ${count}`.execute(db);
  return rows;
}

export async function findEvents(db: Db, search: EventSearch): Promise<FoundEvents> {
  const unit = search.scopes.filter(([column]) => column === 'unit_id');
  let hits = await hitsOf(db, { ...search, scopes: unit });
  // A wider scope's list is slow to read, so it is used only when hits from outside are in the way.
  const wider = search.scopes.filter(([column, id]) => hits.some((hit) => hit[column] !== id));
  if (wider.length > 0 && hits.length === search.count)
    hits = await hitsOf(db, { ...search, scopes: [...unit, ...wider] });
  return {
    ids: hits.flatMap(({ id, holds }) => (holds ? id : [])),
    cursor: hits[search.count - 1]?.id,
  };
}
