import { sql } from 'kysely';
import type { Database, Db } from './database';
import { firstRelease } from './migrations/0001-first-release';
import { households } from './migrations/0002-households';
import { SetupError } from './settings';

/** Append only. A database's version is the number of these that it has had. */
const MIGRATIONS = [firstRelease, households];

async function storedVersion(db: Db, database: Database): Promise<number> {
  const found = await database.findTable('schema_version').execute(db);
  if (found.rows.length === 0) return 0;
  const { rows } = await sql<{ version: number }>`
    select max(version) as version from schema_version`.execute(db);
  const version = rows[0]?.version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new SetupError(
      `This database has schema version ${version}, from a newer release. This release reads up to ` +
        `version ${MIGRATIONS.length}. Nothing was changed: upgrade estate-pass.`,
    );
  }
  return version;
}

/**
 * Kysely's Migrator takes no lock and no transaction on SQLite, so a command run beside a starting
 * server could migrate twice. This runs as one transaction, one process at a time.
 */
export async function migrate(database: Database): Promise<void> {
  if ((await storedVersion(database.db, database)) === MIGRATIONS.length) return;
  await database.db.transaction().execute(async (db) => {
    await database.lockSchema(db);
    const version = await storedVersion(db, database);
    await sql`create table if not exists schema_version (version integer primary key)`.execute(db);
    async function run(statements: string): Promise<void> {
      for (const statement of statements.replaceAll(/\bID\b/g, database.idType).split(';')) {
        await sql.raw(statement).execute(db);
      }
    }
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index < version) continue;
      await migration({ db, run });
      await sql`insert into schema_version values (${index + 1})`.execute(db);
    }
  });
}
