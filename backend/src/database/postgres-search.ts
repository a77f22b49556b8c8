import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database';
import { allOf, holdsWord, type EventSearch, type FoundEvents } from './text-search';

/** Words that none of this many events hold are rare enough for the index. */
const SAMPLE = 2000;
const LONGEST_WALK = 20_000;

/**
 * A GIN index gives every match of all time, in no order, so it suits rare words alone. Common ones
 * are found by reading along the log. The planner's guess at which a name is was too often wrong.
 */
export async function findEvents(
  db: Db,
  { words, scopes, bounds, direction, count }: EventSearch,
): Promise<FoundEvents> {
  const isWithin = allOf([
    ...scopes.map(([column, id]) => sql`${sql.ref(column)} = ${id}`),
    ...bounds.map(([comparison, id]) => sql`id ${sql.raw(comparison)} ${id}`),
  ]);
  const isMatch = allOf(words.map((word) => holdsWord('words', word)));
  const next = (limit: number): RawBuilder<unknown> =>
    sql`order by id ${sql.raw(direction)} limit ${limit}`;
  const amongNext = (limit: number): RawBuilder<unknown> => sql`
    select id from (select * from event_search where ${isWithin} ${next(limit)}) as near
    where ${isMatch}`;
  async function firstOf(matches: RawBuilder<unknown>): Promise<FoundEvents> {
    const { rows } = await sql<{ id: string }>`${matches} ${next(count)}`.execute(db);
    return { ids: rows.map(({ id }) => id), cursor: rows[count - 1]?.id };
  }

  const near = await firstOf(sql`${amongNext(LONGEST_WALK)} and exists (${amongNext(SAMPLE)})`);
  if (near.cursor) return near;
  return firstOf(sql`
    with found as materialized (select id from event_search where ${isWithin} and ${isMatch})
    select id from found`);
}
