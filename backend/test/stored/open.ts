import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { sqliteFile } from '../../src/platform/database';
import { firstRelease } from '../../src/platform/migrations/0001-first-release';
import { clientFor, PASSWORD } from '../client';
import { freshEnvironment, startTestServer } from '../estate';

const DUMP = readFileSync(join(import.meta.dirname, 'version-1.sql'), 'utf8');

/** Settings for a database of schema version 1, holding the stored estate and then `more` SQL. */
export async function storeVersion1(more = '') {
  const environment = await freshEnvironment();
  if (!environment.DATABASE_URL) {
    new Sqlite(sqliteFile(environment.DATA_DIR)).exec(DUMP + more).close();
    return environment;
  }
  const client = new pg.Client(environment.DATABASE_URL);
  await client.connect();
  await client.query('create table schema_version (version integer primary key)');
  await firstRelease({ run: (text) => client.query(text.replaceAll(/\bID\b/g, 'uuid')) });
  const rows = DUMP.match(/^INSERT .*$/gm).join('\n');
  await client.query((rows + more).replaceAll('char(10)', 'chr(10)'));
  await client.end();
  return environment;
}

export async function openVersion1(onTestFinished, more = '') {
  const server = await startTestServer({ env: await storeVersion1(more) });
  onTestFinished(server.close);
  async function signIn(name) {
    const credentials = { email: `${name}@example.com`, password: PASSWORD };
    return clientFor(
      server.url,
      (await server.anyone.post('/v1/sessions', credentials)).body.token,
    );
  }
  return { server, signIn };
}

/** A SQL expression for the id of a row of the stored estate. */
export const storedId = (table, column, value) =>
  `(select id from ${table} where ${column} = '${value}')`;
