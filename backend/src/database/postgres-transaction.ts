import { Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type pg from 'pg';
import type { Patience } from '../support/patience';
import type { Db, Transaction } from './database';
import type { Tables } from './tables';

const handles = new WeakMap<pg.PoolClient, Db>();

/** Kysely's own transaction would wait for each answer before it sent the next statement. */
function handleOn(client: pg.PoolClient): Db {
  const connection = { query: client.query, release: () => undefined };
  const pool = { connect: async () => connection, end: async () => undefined } as PostgresPool;
  const db = handles.get(client) ?? new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  handles.set(client, db);
  return db;
}

/** BEGIN travels with the first statement, and those that are only sent with the next one. */
export async function pipelinedTransaction<Result>(
  pool: pg.Pool,
  job: Transaction<Result>,
  patience: Patience,
): Promise<Result> {
  const client = await pool.connect();
  const db = handleOn(client);
  const sent: Promise<unknown>[] = [];
  async function follow(statement: Promise<unknown>): Promise<void> {
    sent.push(statement);
    statement.catch(() => undefined);
  }
  try {
    void follow(client.query('begin'));
    // The first failure is the cause, and those after it only say that the transaction has failed.
    const result = await job(db, (statement) => follow(db.executeQuery(statement))).finally(() =>
      Promise.all(sent),
    );
    patience.check();
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    client.release(
      await client.query('rollback').then(
        () => false,
        () => true,
      ),
    );
    throw error;
  }
}
