import { createAdapter } from '@socket.io/postgres-adapter';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Database, Db } from './database';
import { SetupError } from './settings';
import type { Tables } from './tables';

const MIGRATION_LOCK = 7_301_942;
const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;
const MOST_NAMED_STATEMENTS = 500;
const MOST_NAMED_VALUES = 24;
// Lost connections, exhausted resources and shutdowns, as SQLSTATE classes or socket errors.
const OUTAGE_CODE = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN|ENOENT)/;
const OUTAGE_TEXT = /connection (terminated|error)|timeout exceeded|read timeout/i;

const codeOf = (error: unknown): string => String((error as { code?: unknown } | null)?.code);

function openPool(connectionString: string, max: number): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, max, connectionTimeoutMillis: 4000 });
  // A broken connection also fails its next query. Unheard, these events would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/** The adapter never returns a listening connection that broke, which would fill its pool. */
function openAdapterPool(connectionString: string): pg.Pool {
  const pool = openPool(connectionString, 4);
  const lent = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) => client.on('end', () => lent.has(client) && client.release(true)));
  return pool;
}

/** Planning a query cost more than running it. A named statement is planned once per connection. */
function withNamedStatements(pool: pg.Pool): pg.Pool {
  const names = new Map<string, string>();
  function nameOf(text: string, values: unknown[]): string | undefined {
    // Long lists of values make a new statement each time, which would only fill the server's memory.
    const hasFewValues = values.length > 0 && values.length <= MOST_NAMED_VALUES;
    // A common word and a rare one need different plans.
    const isWorthNaming = hasFewValues && !text.includes(' like ');
    if (isWorthNaming && !names.has(text) && names.size < MOST_NAMED_STATEMENTS)
      names.set(text, `q${names.size}`);
    return names.get(text);
  }
  return pool.on('connect', (client) => {
    const query = client.query.bind(client);
    client.query = ((text: string, values: unknown[] = []) =>
      query({ name: nameOf(text, values), text, values })) as typeof query;
  });
}

export function openPostgres(connectionString: string): Database {
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withNamedStatements(openPool(connectionString, 16)) }),
  });

  async function transact<Result>(job: (db: Db) => Promise<Result>): Promise<Result> {
    for (let retries = 0; ; retries += 1) {
      try {
        return await db.transaction().execute(job);
      } catch (error) {
        if (codeOf(error) !== DEADLOCK || retries === DEADLOCK_RETRIES) throw error;
      }
    }
  }

  const changeSchema: Database['changeSchema'] = (job) =>
    db.transaction().execute(async (transaction) => {
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(transaction);
      await job(transaction);
    });

  return {
    db,
    dialect: 'postgres',
    // The planner turns to the trigram index by itself.
    eventIndex: { narrow: (events) => events, order: sql`event.id`, placeOf: (id) => sql`${id}` },
    // Transactions commit in any order, so this is the oldest one still running.
    changeHorizon: sql`pg_snapshot_xmin(pg_current_snapshot())::text::bigint`,
    transact,
    // NO KEY leaves other transactions free to insert rows that refer to the locked one.
    rowLock: (table, mode) =>
      sql.raw(`for ${mode === 'shared' ? 'share' : 'no key update'} of ${table}`),
    changeSchema,
    findTable: (name) =>
      sql`select 1 from pg_tables where schemaname = current_schema() and tablename = ${name}`,
    isUnavailable: (error) =>
      error instanceof Error &&
      (OUTAGE_CODE.test(codeOf(error)) || OUTAGE_TEXT.test(error.message)),
    async linkServers(io, errorHandler) {
      await changeSchema(async (transaction) => {
        // The adapter's own table, for messages too large for NOTIFY.
        await sql`create table if not exists socket_io_attachments (
          id bigserial unique, created_at timestamptz default now(), payload bytea
        )`.execute(transaction);
      });
      const pool = openAdapterPool(connectionString);
      io.adapter(createAdapter(pool, { errorHandler }));
      // Not awaited: a listening connection that is still opening is never given back.
      return () => void pool.end();
    },
    async backUp() {
      throw new SetupError(
        'backup copies SQLite only. For PostgreSQL use pg_dump --format=custom.',
      );
    },
  };
}
