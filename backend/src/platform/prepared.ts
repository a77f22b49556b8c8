import type { Compilable, CompiledQuery, Insertable } from 'kysely';
import type { Tables } from '../database/tables';
import type { Work } from './platform';

// No stored text can hold this character.
const MARK = '\0';

type Query<Values, Row> = (work: Work, values: Values) => CompiledQuery<Row>;

/**
 * Building a query takes longer than running it, so those that each car needs are built once. `build`
 * gets stand-ins for the values: it may pass them on to the query, but not look at them.
 */
export function prepared<Values extends object, Row>(
  build: (work: Work, values: Values) => Compilable<Row>,
): Query<Values, Row> {
  // By the lock, which differs between reads and writes and between the databases.
  const plans = new WeakMap<Work['lock'], Map<string, CompiledQuery<Row>>>();
  return (work, values) => {
    const given = values as Record<string, unknown>;
    const names = Object.keys(given).filter((name) => given[name] !== undefined);
    const shape = names.join();
    const shapes = plans.get(work.lock) ?? new Map<string, CompiledQuery<Row>>();
    let plan = shapes.get(shape);
    if (!plan) {
      plan = build(
        work,
        Object.fromEntries(names.map((name) => [name, MARK + name])) as Values,
      ).compile();
      plans.set(work.lock, shapes.set(shape, plan));
    }
    const parameters = plan.parameters.map((value) =>
      typeof value === 'string' && value[0] === MARK ? given[value.slice(1)] : value,
    );
    return { sql: plan.sql, query: plan.query, queryId: plan.queryId, parameters };
  };
}

export const preparedInsert = <Table extends keyof Tables>(
  table: Table,
): Query<Insertable<Tables[Table]>, unknown> =>
  prepared(({ db }, row: Insertable<Tables[Table]>) => db.insertInto(table).values(row));

export async function firstRow<Row>(
  { db }: Work,
  query: CompiledQuery<Row>,
): Promise<Row | undefined> {
  return (await db.executeQuery(query)).rows[0];
}
