import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@estate-pass/contract';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test as base, times } from '../../test/fixtures';
import { sqliteFile } from './database';

const test = base.extend({
  otherProcess: async ({ server }, provide) => {
    const handle = new Sqlite(sqliteFile(server.environment.DATA_DIR));
    await provide(handle);
    handle.close();
  },
});

function bytesOnDisk({ environment: { DATA_DIR } }) {
  return readdirSync(DATA_DIR)
    .map((name) => readFileSync(join(DATA_DIR, name), 'latin1'))
    .join();
}

test('while another process holds the lock, reads go on and a write waits for it', async ({
  estate,
  guard,
  otherProcess,
}) => {
  const pass = await estate.newPass();
  otherProcess.exec('begin immediate');
  const checkIn = guard.checkIn(pass);
  for (const path of ['/healthz', '/v1/gate/expected', new URL(pass.link).pathname])
    expect((await guard.get(path)).status).toBe(200);
  otherProcess.exec('commit');
  expect((await checkIn).status).toBe(200);
});

test('a write that was refused, or whose caller has gone, never commits later', async ({
  server,
  estate,
  guard,
  otherProcess,
}) => {
  const pass = await estate.newPass();
  otherProcess.exec('begin immediate');
  expect((await guard.checkIn(pass)).code).toBe('unavailable');
  const abandoned = fetch(`${server.url}/v1/gate/notes`, {
    method: 'POST',
    headers: { authorization: `Bearer ${guard.token}`, 'content-type': 'application/json' },
    body: '{"note":"Abandoned"}',
    signal: AbortSignal.timeout(300),
  });
  await expect(abandoned).rejects.toThrow();
  await guard.get('/healthz');
  otherProcess.exec('commit');
  await guard.post('/v1/gate/walk-ups', estate.walkUpInput());
  expect(await estate.logKinds()).toEqual(['walk_up']);
});

test('with the disk full, reads work, health fails, and no PIN is answered until there is room', async ({
  server,
  estate,
  guard,
}) => {
  const { db } = server.platform.database;
  const pass = await estate.newPass({ start: server.now() + 2 * DAY });
  server.advance(2 * DAY);
  await sql`pragma max_page_count = 1`.execute(db);
  await times(60, () => guard.post('/v1/gate/notes', { note: 'x'.repeat(2000) }));
  const [wrong] = await estate.unusedPins(1);
  const statuses = async () => {
    const answers = [
      await guard.get('/healthz'),
      await guard.get('/v1/me'),
      await guard.lookUp(wrong),
      await guard.lookUp(pass.pin),
    ];
    return answers.map(({ status }) => status);
  };
  expect(await statuses()).toEqual([503, 200, 503, 503]);
  await sql`pragma max_page_count = 100000`.execute(db);
  expect(await statuses()).toEqual([200, 200, 404, 200]);
});

test("a deleted person is in none of the database's files, also when a reader was in the way", async ({
  server,
  estate,
  guard,
  otherProcess,
}) => {
  const host = await estate.addResident({ name: 'MARKER Host', email: 'marker@example.com' });
  for (let count = 0; count < 150; count += 1) {
    const theirs = { host, visitor_name: `MARKER ${count}`, visitor_phone: 'MARKER' };
    await guard.checkIn(await estate.newPass(count % 3 ? { visitor_name: randomUUID() } : theirs));
  }
  const early = await estate.addResident({ name: 'EARLYBIRD' });
  await early.delete('/v1/me');
  expect(bytesOnDisk(server)).not.toMatch(/earlybird/i);

  otherProcess.exec('begin; select * from accounts');
  await host.delete('/v1/me');
  otherProcess.exec('commit');
  await server.chores.erase();
  expect(bytesOnDisk(server).match(/.{20}marker.{20}/gis)).toBeNull();
});

test('an erasure that waits for a backup has guards fetch their lists once', async ({
  server,
  estate,
  guard,
  resident,
  otherProcess,
}) => {
  await estate.newPass();
  otherProcess.exec('begin; select * from passes');
  await resident.delete('/v1/me');
  const { cursor } = (await guard.get('/v1/gate/changes')).body;
  await server.chores.erase();
  expect((await guard.get(`/v1/gate/changes?cursor=${cursor}`)).body.restarted).toBe(false);
});
