import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database';
import { allOf, holdsWord, type EventSearch, type FoundEvents } from './text-search';

/** Words that no more than `RARE` of the next `SAMPLE` events hold are left to the index. */
const SAMPLE = 2000;
const RARE = 5;
const LONGEST_WALK = 20_000;

/**
 * A GIN index gives all its matches, in no order. So common words are found by reading along the
 * log, rarer ones in the index's next two periods, and only the rarest in all of it. The planner's
 * guess at which a name is was too often wrong.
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
  const inIndex = (...conditions: RawBuilder<unknown>[]): RawBuilder<unknown> => sql`
    with found as materialized
      (select id from event_search where ${allOf([isWithin, isMatch, ...conditions])})
    select id from found`;
  async function firstOf(matches: RawBuilder<unknown>): Promise<FoundEvents> {
    const { rows } = await sql<{ id: string }>`${matches} ${next(count)}`.execute(db);
    return { ids: rows.map(({ id }) => id), cursor: rows[count - 1]?.id };
  }

  const isCommon = sql`exists (${amongNext(SAMPLE)} offset ${RARE})`;
  const isInNextPeriods = sql`array[period] && (
    select array[period, period + ${direction === 'asc' ? 1 : -1}]
    from event_search where ${isWithin} ${next(1)})`;

  let found = await firstOf(sql`${amongNext(LONGEST_WALK)} and ${isCommon}`);
  if (!found.cursor) found = await firstOf(inIndex(isInNextPeriods));
  return found.cursor ? found : firstOf(inIndex());
}
