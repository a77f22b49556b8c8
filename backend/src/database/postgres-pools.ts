import { SECOND } from '@estate-pass/contract';
import pg from 'pg';

const MOST_NAMED_STATEMENTS = 500;
const MOST_NAMED_VALUES = 24;

/** No wait is endless: for a connection, a lock, a server that has frozen, or a database that has. */
export const BOUNDED: pg.PoolConfig = {
  lock_timeout: 3.5 * SECOND,
  // This also ends a transaction whose COMMIT reached a frozen database.
  idle_in_transaction_session_timeout: 2.5 * SECOND,
  query_timeout: 15 * SECOND,
  // It lets statements travel together, and closes a connection whose query timed out.
  ...{ pipeline: true },
};

export function openPool(config: pg.PoolConfig): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ types, connectionTimeoutMillis: 4 * SECOND, ...config });
  // A broken connection also fails its next query. Unheard, these events would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/** The adapter never returns a listening connection that broke, which would fill its pool. */
export function openAdapterPool(connectionString: string): pg.Pool {
  const pool = openPool({ connectionString, max: 4 });
  const lent = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) => client.on('end', () => lent.has(client) && client.release(true)));
  return pool;
}

/** Planning a query cost more than running it. A named statement is planned once per connection. */
export function withNamedStatements(pool: pg.Pool): pg.Pool {
  const names = new Map<string, string>();
  function nameOf(text: string, values: unknown[]): string | undefined {
    // Long lists of values make a new statement each time, which would only fill the server's memory.
    const hasFewValues = values.length > 0 && values.length <= MOST_NAMED_VALUES;
    // A common word and a rare one need different plans.
    if (
      hasFewValues &&
      !names.has(text) &&
      !text.includes(' like ') &&
      names.size < MOST_NAMED_STATEMENTS
    )
      names.set(text, `q${names.size}`);
    return names.get(text);
  }
  return pool.on('connect', (client) => {
    const query = client.query.bind(client);
    const { stream } = client.connection;
    client.query = ((text: string, values: unknown[] = []) => {
      // Statements that are sent together leave in one packet.
      stream.cork();
      process.nextTick(() => stream.uncork());
      return query({ name: nameOf(text, values), text, values });
    }) as typeof query;
  });
}
