import { execFileSync } from 'node:child_process';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { startPostgres } from '../../../scripts/postgres';
import { addEstate, startTestServer } from '../../test/estate';
import { test, times } from '../../test/fixtures';
import { authenticate } from '../accounts/queries/sessions';

test('a frozen database gives 503, and commits nothing that was given up on', async ({
  onTestFinished,
}) => {
  const postgres = await startPostgres();
  const server = await startTestServer({ env: { DATABASE_URL: postgres.url } });
  onTestFinished(async () => (await server.close(), await postgres.remove()));
  const estate = await addEstate(server);
  const { guard, resident } = estate;
  const pass = await estate.newPass();
  const { rows } = await sql`select pg_backend_pid() as pid`.execute(server.platform.database.db);
  const postmaster = Number(execFileSync('ps', ['-o', 'ppid=', '-p', String(rows[0].pid)]));
  function signal(name) {
    process.kill(postmaster, `SIG${name}`);
    execFileSync('pkill', [`-${name}`, '-P', String(postmaster)]);
  }

  // It freezes between this write's last statement and its COMMIT.
  let atTheCommit;
  await new Promise((resolve) => {
    atTheCommit = server.write(async ({ db }) => {
      await db.insertInto('write_probes').values({ filler: 'Late' }).execute();
      resolve(signal('STOP'));
    });
  });
  const [late, ...answers] = await Promise.all([
    atTheCommit.catch((error) => error),
    guard.checkIn(pass),
    resident.get('/v1/passes'),
    guard.get('/healthz'),
  ]).finally(() => signal('CONT'));
  expect([late, ...answers].map(({ code }) => code)).toEqual(Array(4).fill('unavailable'));

  await guard.post('/v1/gate/walk-ups', estate.walkUpInput());
  expect([await estate.logKinds(), await server.rows('write_probes')]).toEqual([['walk_up'], []]);
});

test("a server frozen inside a guard's write holds up nobody else, and that guard not for long", async ({
  server,
  estate,
  guard,
  southGuard,
  onTestFinished,
}) => {
  const twin = await startTestServer({ twinOf: server });
  onTestFinished(twin.stop);
  let thaw;
  let frozen;
  await new Promise((resolve) => {
    frozen = twin.write(async (work) => {
      await authenticate(work, guard.token, 'app');
      await new Promise((resume) => resolve((thaw = resume)));
    });
  });
  const note = (client) => client.post('/v1/gate/notes', { note: 'Quiet' }, { key: 'once' });
  let hasAnswer = false;
  const retries = times(40, () => note(guard).finally(() => (hasAnswer = true)));
  await guard.get('/v1/me');
  expect([(await note(southGuard)).status, hasAnswer]).toEqual([200, false]);
  await retries;
  expect((await note(guard)).status).toBe(200);
  thaw();
  await expect(frozen).rejects.toThrow();
  expect(await estate.logKinds()).toEqual(['note']);
});
