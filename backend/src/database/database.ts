import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { CompiledQuery, Insertable, Kysely, RawBuilder } from 'kysely';
import type { Server } from 'socket.io';
import type { Patience } from '../support/patience';
import type { Settings } from '../support/settings';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Tables } from './tables';
import type { EventSearch, FoundEvents } from './text-search';

export type Db = Kysely<Tables>;
export type LockMode = 'exclusive' | 'shared';

export type Transaction<Result> = (
  db: Db,
  send: (statement: CompiledQuery) => Promise<unknown>,
) => Promise<Result>;

/** Everything in which SQLite and PostgreSQL differ. */
export interface Database {
  db: Db;
  dialect: 'sqlite' | 'postgres';
  findEvents(db: Db, search: EventSearch): Promise<FoundEvents>;
  /** Every row of `gate_changes` that has yet to commit will have this stamp or a higher one. */
  changeHorizon: RawBuilder<number>;
  /** Runs `job` atomically, and resolves once its writes are durable. */
  transact<Result>(job: Transaction<Result>, patience: Patience, queue?: string): Promise<Result>;
  /** Turns rows into one statement beforehand. It gives how many of them met no conflict. */
  insertMany<Table extends keyof Tables>(
    table: Table,
    rows: Insertable<Tables[Table]>[],
  ): (db: Db) => Promise<number>;
  /** Ends a SELECT so that it holds its rows of `table` until the transaction ends. */
  rowLock(table: keyof Tables, mode?: LockMode): RawBuilder<unknown>;
  /** A transaction that may be very large, and that one process at a time runs. */
  changeSchema(job: (db: Db) => Promise<void>): Promise<void>;
  findTable(name: string): RawBuilder<unknown>;
  isUnavailable(error: unknown): boolean;
  isOutOfRoom(error: unknown): boolean;
  /** Rewrites a little of the search index without what was erased, and says whether any is left to do. */
  compactIndex(db: Db, step: 'first' | 'next'): Promise<boolean>;
  /** Removes deleted text from the database's side files. False if a reader is in the way. */
  wipeTraces(): Promise<boolean>;
  /** Lets socket events reach the other servers of this database. Gives a function to unlink. */
  linkServers(io: Server, onError: (error: Error) => void): Promise<() => void>;
  backUp(file: string): Promise<void>;
  close(): Promise<void>;
}

export const sqliteFile = (dataDir: string): string => join(dataDir, 'estate-pass.sqlite');

export async function openDatabase(
  settings: Pick<Settings, 'databaseUrl' | 'dataDir'>,
): Promise<Database> {
  if (!settings.databaseUrl) mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  const database = settings.databaseUrl
    ? openPostgres(settings.databaseUrl)
    : openSqlite(sqliteFile(settings.dataDir));
  try {
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
