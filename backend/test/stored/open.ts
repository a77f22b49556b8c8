import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { sqliteFile } from '../../src/database/database';
import { migrate } from '../../src/database/migrate';
import { openPostgres } from '../../src/database/postgres';
import { clientFor, PASSWORD } from '../client';
import { freshEnvironment, startTestServer } from '../estate';

/** Settings for a database of that schema version, holding its stored estate and then `more` SQL. */
export async function storeVersion(version, more = '') {
  const dump = readFileSync(join(import.meta.dirname, `version-${version}.sql`), 'utf8');
  const environment = await freshEnvironment();
  if (!environment.DATABASE_URL) {
    new Sqlite(sqliteFile(environment.DATA_DIR)).exec(dump + more).close();
    return environment;
  }
  const database = openPostgres(environment.DATABASE_URL);
  await migrate(database, version).finally(database.close);
  const client = new pg.Client(environment.DATABASE_URL);
  await client.connect();
  const rows = dump.match(/^INSERT INTO (?!"?schema_version).*$/gm).join('\n');
  await client.query((rows + more).replaceAll('char(10)', 'chr(10)'));
  await client.end();
  return environment;
}

export async function openVersion(version, onTestFinished, more = '') {
  const server = await startTestServer({ env: await storeVersion(version, more) });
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
