import { sql, type RawBuilder } from 'kysely';

/** `index` is a column made by `searchIndex`, and `word` comes from `searchWords`. */
export const holdsWord = (index: string, word: string): RawBuilder<boolean> =>
  sql`${sql.ref(index)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

export const allOf = (conditions: RawBuilder<unknown>[]): RawBuilder<unknown> =>
  sql.join(conditions, sql` and `);

/** The text indexes hold runs of this many characters, so they cannot find a shorter word. */
export const INDEXED_LENGTH = 3;

export type Scope = [column: 'community_id' | 'gate_id' | 'unit_id', id: string];

/** One end of the part of the log to read. */
export type Bound = [comparison: '>' | '>=' | '<' | '<=', eventId: string];

/** What a database's index of the log is asked for. */
export interface EventSearch {
  words: string[];
  scopes: Scope[];
  bounds: Bound[];
  direction: 'asc' | 'desc';
  count: number;
}

export interface FoundEvents {
  /** The next events that hold the words, in order. A few may be of another scope. */
  ids: string[];
  /** The last event looked at, if there may be more after it. */
  cursor?: string;
}
