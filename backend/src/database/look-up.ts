import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Tables } from './tables';

/**
 * One column of the row whose `key` equals the outer query's `reference`. As joins, a few of these
 * take PostgreSQL ten times as long to plan as to run.
 */
export function lookUp<Table extends keyof Tables, Column extends keyof Selectable<Tables[Table]>>(
  table: Table,
  column: Column & string,
  reference: string,
  key = 'id',
): RawBuilder<Selectable<Tables[Table]>[Column] | null> {
  return sql`(select found.${sql.ref(column)} from ${sql.table(table)} as found
    where found.${sql.ref(key)} = ${sql.ref(reference)})`;
}
