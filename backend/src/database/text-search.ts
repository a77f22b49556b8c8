import { sql, type RawBuilder } from 'kysely';

/** `index` is a column made by `searchIndex`, and `word` comes from `searchWords`. */
export const holdsWord = (index: string, word: string): RawBuilder<boolean> =>
  sql`${sql.ref(index)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** The text indexes hold runs of this many characters, so they cannot find a shorter word. */
export const INDEXED_LENGTH = 3;

/** How a database's text index serves a query on `gate_events as event`. */
export interface EventIndex {
  /** Joins the index, if it needs that. The caller still checks the words. */
  narrow<Query>(events: Query, words: string[]): Query;
  /** What the narrowed events must be sorted by, for the index to stop after one page. */
  order: RawBuilder<unknown>;
  /** Where the event with this id comes in that order. */
  placeOf(id: RawBuilder<unknown> | string): RawBuilder<unknown>;
}
