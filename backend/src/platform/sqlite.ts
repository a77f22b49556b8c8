import { rmSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SelectQueryBuilder,
  type SqliteDatabase,
} from 'kysely';
import type { Database } from './database';
import { groupCommits } from './group-commit';
import type { Tables } from './tables';
import { INDEXED_LENGTH, type EventIndex } from './text-search';

const CACHED_STATEMENTS = 500;
// Longer ones are bulk inserts, which hold megabytes and seldom come again.
const LONGEST_CACHED = 5000;
const NOTHING = sql``;

class ImmediateDriver extends SqliteDriver {
  // A deferred transaction fails with SQLITE_BUSY_SNAPSHOT when another process writes beside it.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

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

function trigramsOf(word: string): string[] {
  const letters = [...word];
  return letters
    .slice(INDEXED_LENGTH - 1)
    .map((_, start) => letters.slice(start, start + INDEXED_LENGTH).join(''));
}

const eventIndex: EventIndex = {
  narrow(events, words) {
    const terms = [...new Set(words.flatMap(trigramsOf))]
      .map((term) => `"${term.replaceAll('"', '""')}"`)
      .join(' ');
    return (events as SelectQueryBuilder<Record<string, object>, string, object>)
      .innerJoin('event_search', (join) => join.on(sql<boolean>`event_search.rowid = event.place`))
      .where(sql<boolean>`event_search match ${terms}`) as typeof events;
  },
  order: sql`event_search.rowid`,
  placeOf: (id) => sql`(select place from gate_events where id = ${id})`,
};

export function openSqlite(file: string): Database {
  // The file holds PINs and phone numbers. SQLite gives its side files the same mode.
  writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const handle = new Sqlite(file, { timeout: 10_000 });
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    'secure_delete = ON',
    // Savepoint journals need no file: a crash undoes the whole transaction anyway.
    'temp_store = MEMORY',
  ]) {
    handle.pragma(pragma);
  }
  const config = { database: withStatementCache(handle) };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new ImmediateDriver(config);
  const db = new Kysely<Tables>({ dialect });

  return {
    db,
    dialect: 'sqlite',
    eventIndex,
    changeHorizon: sql`1 + coalesce((select seq from sqlite_sequence where name = 'gate_changes'), 0)`,
    transact: groupCommits(db),
    // BEGIN IMMEDIATE has already shut every other writer out.
    rowLock: () => NOTHING,
    async changeSchema(job) {
      // The journal of a statement that drops a long table would not fit in memory.
      handle.pragma('temp_store = FILE');
      await db.transaction().execute(job);
      handle.pragma('temp_store = MEMORY');
      handle.pragma('wal_checkpoint(TRUNCATE)');
    },
    findTable: (name) => sql`select 1 from sqlite_schema where name = ${name}`,
    isUnavailable: (error) =>
      error instanceof Sqlite.SqliteError && /^SQLITE_(BUSY|FULL|IOERR)/.test(error.code),
    linkServers: async () => () => undefined,
    async backUp(target) {
      writeFileSync(target, '', { flag: 'wx', mode: 0o600 });
      // One read snapshot, so the copy is consistent and a busy server cannot make it start over.
      await sql`vacuum into ${target}`.execute(db).catch((error: unknown) => {
        // Half a backup must not pass for one.
        rmSync(target);
        throw error;
      });
    },
  };
}
