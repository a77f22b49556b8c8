import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../test/fixtures';

const insert = (db, key) =>
  db.insertInto('throttles').values({ key_hash: key, failures: 0, resets_at: 0 }).execute();
const outcomes = async (writes) => (await Promise.allSettled(writes)).map(({ status }) => status);
const stored = async (server) => (await server.rows('throttles')).map((row) => row.key_hash);

test('a write that fails is undone alone, and its neighbours commit', async ({ server }) => {
  const failing = async ({ db }) => {
    await insert(db, 'second');
    throw new Error('Refused');
  };
  const jobs = [({ db }) => insert(db, 'first'), failing, ({ db }) => insert(db, 'third')];
  expect(await outcomes(jobs.map(server.write))).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await stored(server)).toEqual(['first', 'third']);
});

test('when the shared commit fails, no write is acknowledged, and later ones work', async ({
  server,
}) => {
  async function spoilCommit({ db }) {
    await sql`pragma defer_foreign_keys = on`.execute(db);
    await db.insertInto('pin_attempts').values({ guard_id: 'nobody', at: 0 }).execute();
  }
  expect(await outcomes([({ db }) => insert(db, 'lost'), spoilCommit].map(server.write))).toEqual([
    'rejected',
    'rejected',
  ]);
  await server.write(({ db }) => insert(db, 'later'));
  expect(await stored(server)).toEqual(['later']);
});

test('a full disk gives 503 and loses nothing that was acknowledged', async ({ server, guard }) => {
  const { db } = server.platform.database;
  await sql`pragma max_page_count = 1`.execute(db);
  const note = () => guard.post('/v1/gate/notes', { note: 'x'.repeat(2000) });
  const answers = await Promise.all(Array.from({ length: 40 }, note));
  const saved = answers.filter(({ status }) => status === 200);
  expect(answers.filter(({ status }) => status === 503)).toHaveLength(40 - saved.length);
  expect(saved.length).toBeLessThan(40);
  expect(await server.rows('gate_events')).toHaveLength(saved.length);

  await sql`pragma max_page_count = 100000`.execute(db);
  expect((await note()).status).toBe(200);
});
