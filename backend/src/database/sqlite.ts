import { renameSync, rmSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect, SqliteDriver, type SqliteDatabase } from 'kysely';
import type { Database } from './database';
import { groupCommits } from './group-commit';
import { findEvents } from './sqlite-search';
import type { Tables } from './tables';

const CACHED_STATEMENTS = 500;
// Longer ones are bulk inserts, which hold megabytes and seldom come again.
const LONGEST_CACHED = 5000;
const PAGES_MERGED = 8;
const NOTHING = sql``;

// SQLite waits for a lock with the whole process standing still, so only start-up does that.
const START_WAIT = 600_000;
const READ_WAIT = 250;

const hasCode =
  (pattern: RegExp) =>
  (error: unknown): boolean =>
    error instanceof Sqlite.SqliteError && pattern.test(error.code);

function withStatementCache(handle: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    get inTransaction() {
      return handle.inTransaction;
    },
    close: () => handle.close(),
    prepare(text) {
      if (text.length > LONGEST_CACHED) return handle.prepare(text);
      if (statements.size > CACHED_STATEMENTS) statements.clear();
      const statement = statements.get(text) ?? handle.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };
}

export function openSqlite(file: string): Database {
  // The file holds PINs and phone numbers. SQLite gives its side files the same mode.
  writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const handle = new Sqlite(file, { timeout: START_WAIT });
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    // Most writes touch the same pages, which a longer WAL copies back less often.
    'wal_autocheckpoint = 5000',
    'foreign_keys = ON',
    'secure_delete = ON',
    // Savepoint journals need no file: a crash undoes the whole transaction anyway.
    'temp_store = MEMORY',
  ]) {
    handle.pragma(pragma);
  }
  let beginWait = 0;
  function waitingAtMost<Result>(wait: number, step: () => Result): Result {
    handle.exec(`pragma busy_timeout = ${wait}`);
    try {
      return step();
    } finally {
      handle.exec(`pragma busy_timeout = ${READ_WAIT}`);
    }
  }
  const config = { database: withStatementCache(handle) };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () =>
    Object.assign(new SqliteDriver(config), {
      // A deferred transaction fails with SQLITE_BUSY_SNAPSHOT when another process writes beside it.
      beginTransaction: async () =>
        void waitingAtMost(beginWait, () => handle.exec('begin immediate')),
    });
  const db = new Kysely<Tables>({ dialect });

  return {
    db,
    dialect: 'sqlite',
    findEvents,
    changeHorizon: sql`1 + coalesce((select seq from sqlite_sequence where name = 'gate_changes'), 0)`,
    transact: groupCommits(db, hasCode(/^SQLITE_BUSY/)),
    insertMany(table, rows) {
      const columns = Object.keys(rows[0] ?? {});
      const text = `insert into ${table} (${columns.join()}) values (${columns.map(() => '?').join()})
        on conflict do nothing`;
      const values = rows.map(Object.values);
      // Straight on the handle, which the caller's transaction holds: Kysely would take longer than SQLite.
      return async () => {
        const insert = handle.prepare(text);
        return values.reduce((count, row) => count + insert.run(row).changes, 0);
      };
    },
    // BEGIN IMMEDIATE has already shut every other writer out.
    rowLock: () => NOTHING,
    async changeSchema(job) {
      // The journal of a statement that drops a long table would not fit in memory.
      handle.pragma('temp_store = FILE');
      beginWait = START_WAIT;
      await db.transaction().execute(job);
      beginWait = 0;
      handle.pragma('temp_store = MEMORY');
      handle.pragma('wal_checkpoint(TRUNCATE)');
    },
    findTable: (name) => sql`select 1 from sqlite_schema where name = ${name}`,
    isUnavailable: hasCode(/^SQLITE_(BUSY|FULL|IOERR|READONLY|CANTOPEN)/),
    isOutOfRoom: hasCode(/^SQLITE_(FULL|IOERR|READONLY|CANTOPEN)/),
    // FTS5's own secure-delete walks each term's whole list, which takes minutes in a long log.
    async compactIndex(transaction, step) {
      const changes = handle.prepare('select total_changes()').pluck();
      const before = Number(changes.get());
      const pages = sql.lit(step === 'first' ? -PAGES_MERGED : PAGES_MERGED);
      await sql`insert into event_search (event_search, rank) values ('merge', ${pages})`.execute(
        transaction,
      );
      return Number(changes.get()) - before > 1;
    },
    wipeTraces: () =>
      db
        .connection()
        .execute(async () =>
          waitingAtMost(0, () => handle.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0),
        ),
    close: () => db.destroy(),
    linkServers: async () => () => undefined,
    async backUp(target) {
      // Half a backup must not pass for one, so it gets its name only once it is whole and on disk.
      const partial = `${target}.partial`;
      for (const leftover of [partial, `${partial}-journal`]) rmSync(leftover, { force: true });
      try {
        writeFileSync(partial, '', { flag: 'wx', mode: 0o600 });
        // One read snapshot, so the copy is consistent and a busy server cannot make it start over.
        await sql`vacuum into ${partial}`.execute(db);
        renameSync(partial, target);
      } finally {
        rmSync(partial, { force: true });
      }
    },
  };
}
