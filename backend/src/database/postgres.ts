import { createAdapter } from '@socket.io/postgres-adapter';
import { Kysely, PostgresDialect, sql } from 'kysely';
import type pg from 'pg';
import type { Patience } from '../support/patience';
import { SetupError } from '../support/settings';
import { inTurn } from '../support/turns';
import type { Database, Db, Transaction } from './database';
import { BOUNDED, openAdapterPool, openPool, withNamedStatements } from './postgres-pools';
import { findEvents } from './postgres-search';
import { pipelinedTransaction } from './postgres-transaction';
import type { Tables } from './tables';

const MIGRATION_LOCK = 7_301_942;
const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;
// A full or failing disk, or a database that has become read-only.
const NO_ROOM_CODE = /^(53100|58030|25006)/;
// Lost connections, exhausted resources, timeouts and shutdowns, as SQLSTATEs or socket errors.
const OUTAGE_CODE =
  /^(08|53|57|55P03|25P03|58030|25006|ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN|ENOENT)/;
const OUTAGE_TEXT = /connection (terminated|error)|timeout exceeded|read timeout/i;

const codeOf = (error: unknown): string => String((error as { code?: unknown } | null)?.code);

const kyselyOn = (pool: pg.Pool): Db =>
  new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

export function openPostgres(connectionString: string): Database {
  // Apart, so that neither a crowd of reads nor writes that wait for a lock can starve the other.
  const poolOf = (max: number): pg.Pool =>
    withNamedStatements(openPool({ connectionString, max, ...BOUNDED }));
  const [db, writers] = [kyselyOn(poolOf(6)), poolOf(10)];

  async function transact<Result>(job: Transaction<Result>, patience: Patience): Promise<Result> {
    for (let retries = 0; ; retries += 1) {
      patience.check();
      try {
        return await pipelinedTransaction(writers, job, patience);
      } catch (error) {
        if (codeOf(error) !== DEADLOCK || retries === DEADLOCK_RETRIES) throw error;
      }
    }
  }

  async function changeSchema(job: (db: Db) => Promise<void>): Promise<void> {
    const unbounded = kyselyOn(openPool({ connectionString, max: 1 }));
    try {
      await unbounded.transaction().execute(async (transaction) => {
        await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(transaction);
        await job(transaction);
      });
    } finally {
      await unbounded.destroy();
    }
  }

  return {
    db,
    dialect: 'postgres',
    findEvents,
    // Transactions commit in any order, so this is the oldest one still running.
    changeHorizon: sql`pg_snapshot_xmin(pg_current_snapshot())::text::bigint`,
    transact: (job, patience, queue) =>
      queue ? inTurn(queue, () => transact(job, patience)) : transact(job, patience),
    insertMany(table, rows) {
      const [name, columns] = [sql.table(table), sql.raw(Object.keys(rows[0] ?? {}).join())];
      const insert = sql`insert into ${name} (${columns}) select ${columns}
        from json_populate_recordset(null::${name}, ${JSON.stringify(rows)}) on conflict do nothing`;
      return async (transaction) => Number((await insert.execute(transaction)).numAffectedRows);
    },
    close: async () => void (await Promise.all([db.destroy(), writers.end()])),
    // NO KEY leaves other transactions free to insert rows that refer to the locked one.
    rowLock: (table, mode) =>
      sql.raw(`for ${mode === 'shared' ? 'share' : 'no key update'} of ${table}`),
    changeSchema,
    findTable: (name) =>
      sql`select 1 from pg_tables where schemaname = current_schema() and tablename = ${name}`,
    isUnavailable: (error) =>
      error instanceof Error &&
      (OUTAGE_CODE.test(codeOf(error)) || OUTAGE_TEXT.test(error.message)),
    isOutOfRoom: (error) => NO_ROOM_CODE.test(codeOf(error)),
    // Its own vacuum and the recycling of its WAL see to these.
    compactIndex: async () => false,
    wipeTraces: async () => true,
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
