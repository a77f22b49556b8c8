import { sql } from 'kysely';
import { firstIdAt } from '../support/ids';
import { SetupError } from '../support/settings';
import type { Database, Db } from './database';
import { firstRelease } from './migrations/0001-first-release';
import { households } from './migrations/0002-households';
import { visits } from './migrations/0003-visits';
import { gateChanges } from './migrations/0004-gate-changes';
import { faults } from './migrations/0005-faults';
import { eventSearch } from './migrations/0006-event-search';
import type { MigrationTools } from './migrations/migration';

/** Append only. A database's version is the number of these that it has had. */
const MIGRATIONS = [firstRelease, households, visits, gateChanges, faults, eventSearch];
const RANGE = 2000;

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

function toolsFor(db: Db, { dialect }: Database): MigrationTools {
  const idType = dialect === 'sqlite' ? 'text' : 'uuid';
  return {
    db,
    dialect,
    idType,
    async run(statements) {
      for (const statement of statements.replaceAll(/\bID\b/g, idType).split(/;$/m)) {
        await sql.raw(statement).execute(db);
      }
    },
    async inRanges(name, step) {
      const table = sql.table(name);
      const counted = await sql<{ total: number }>`select count(*) as total from ${table}`.execute(
        db,
      );
      const total = counted.rows[0]?.total ?? 0;
      let [after, tenthsShown] = [firstIdAt(0), -1];
      for (let done = 0; done < total; done += RANGE) {
        const tenths = Math.floor((10 * done) / total);
        if (total > RANGE && tenths > tenthsShown) {
          console.error(`Upgrading the database: ${name}, ${done} of ${total}`);
          tenthsShown = tenths;
        }
        const { rows } = await sql<{ id: string }>`select id from ${table} where id > ${after}
          order by id limit 1 offset ${Math.min(RANGE, total - done) - 1}`.execute(db);
        const last = rows[0]?.id ?? after;
        await step(after, last);
        after = last;
      }
    },
  };
}

/**
 * Kysely's Migrator takes no lock and no transaction on SQLite, so a command run beside a starting
 * server could migrate twice. This runs as one transaction, one process at a time.
 */
export async function migrate(database: Database, upTo = MIGRATIONS.length): Promise<void> {
  if ((await storedVersion(database.db, database)) === upTo) return;
  await database.changeSchema(async (db) => {
    const version = await storedVersion(db, database);
    await sql`create table if not exists schema_version (version integer primary key)`.execute(db);
    for (const [index, migration] of MIGRATIONS.slice(0, upTo).entries()) {
      if (index < version) continue;
      await migration(toolsFor(db, database));
      await sql`insert into schema_version values (${index + 1})`.execute(db);
    }
  });
}
