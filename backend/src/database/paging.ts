import { fields, LIMITS, type List } from '@estate-pass/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { invalidField } from '../support/refusal';

export const wholeList = <Item>(items: Item[]): List<Item> => ({ items, next_cursor: null });

/** `rows` holds one row more than a page when there is a next page. */
export function pageFrom<Row>(rows: Row[], cursorOf: (last: Row) => string): List<Row> {
  const items = rows.slice(0, LIMITS.pageSize);
  const last = items.at(-1);
  return { items, next_cursor: last && rows.length > items.length ? cursorOf(last) : null };
}

export async function newestFirst<Schema, From extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, From, Row>,
  idColumn: string,
  cursor: string | null | undefined,
): Promise<List<Row>> {
  if (cursor && !fields.UUID.test(cursor)) throw invalidField('cursor', 'not_an_id');
  const id = sql.ref(idColumn);
  const older = cursor ? query.where(id, '<', cursor) : query;
  const rows = await older
    .orderBy(id, 'desc')
    .limit(LIMITS.pageSize + 1)
    .execute();
  return pageFrom(rows as Row[], (last) => last.id);
}

export const mapList = <From, To>(list: List<From>, view: (item: From) => To): List<To> => ({
  ...list,
  items: list.items.map(view),
});
