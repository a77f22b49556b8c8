import { rmSync } from 'node:fs';
import { expect, test as base } from 'vitest';
import { COMMAND } from '../../../scripts/build-command';
import { startPostgres } from '../../../scripts/postgres';
import { clientFor, PASSWORD } from '../../test/client';
import { commandLine } from '../../test/command';
import { freshEnvironment } from '../../test/estate';
import { tally, times } from '../../test/fixtures';

async function startPair(overrides = {}) {
  const environment = { ...(await freshEnvironment()), ...overrides };
  const cli = commandLine(COMMAND, environment);
  const servers = await times(2, () => cli.start('serve'));
  const estate = await cli.joinEstate(servers[0].url);
  return {
    servers,
    estate,
    guards: servers.map(({ url }) => clientFor(url, estate.guard.token)),
    async close() {
      rmSync(environment.DATA_DIR, { recursive: true });
      return Promise.all(servers.map((server) => server.stop()));
    },
  };
}

const test = base.extend({
  pair: async ({ task: _ }, provide) => {
    const pair = await startPair();
    await provide(pair);
    await pair.close();
  },
});

test('an arrival on one server reaches a guard on the other', async ({
  pair: { estate, guards },
}) => {
  const { heard } = await guards[1].listen();
  const pass = await estate.newPass();
  await estate.resident.arrive(pass);
  await expect.poll(() => heard).toContainEqual(['pass:arrived', { pass_id: pass.id }]);
});

test('idempotency, the PIN lock and the sign-in throttle are shared', async ({
  pair: { estate, guards },
}) => {
  const pass = await estate.newPass();
  expect(
    tally(await times(10, (index) => guards[index % 2].checkIn(pass, {}, { key: 'once' }))),
  ).toEqual({ ok: 10 });
  expect(await guards[0].items('/v1/gate/log')).toHaveLength(1);

  const wrongPin = (index) => String((Number(pass.pin) + 1 + index) % 1e6).padStart(6, '0');
  expect(tally(await times(50, (index) => guards[index % 2].lookUp(wrongPin(index))))).toEqual({
    pin_unknown: 4,
    pin_locked: 46,
  });

  const signIn = (index) =>
    guards[index % 2].post('/v1/sessions', { email: 'nobody@example.com', password: PASSWORD });
  expect(tally(await times(24, signIn))).toEqual({ wrong_credentials: 10, too_many_tries: 14 });
});

test('killing one server loses nothing, and the other finishes its work', async ({
  pair: { servers, estate, guards },
}) => {
  const passes = await times(60, estate.newPass);
  const waiting = [...passes];
  let failedOver = 0;
  await times(6, async () => {
    for (let pass = waiting.pop(); pass; pass = waiting.pop()) {
      if (waiting.length === 30) void servers[0].stop('SIGKILL');
      const confirm = (guard) => guard.checkIn(pass, {}, { key: pass.id });
      const answer = await confirm(guards[0]).catch(() => ((failedOver += 1), confirm(guards[1])));
      expect(answer.status).toBe(200);
    }
  });
  expect(failedOver).toBeGreaterThan(0);
  expect(await guards[1].items('/v1/gate/inside')).toHaveLength(60);
  const first = (await guards[1].get('/v1/gate/log')).body;
  const rest = await guards[1].items(`/v1/gate/log?cursor=${first.next_cursor}`);
  expect([...first.items, ...rest].map((event) => event.pass_id).sort()).toEqual(
    passes.map((pass) => pass.id).sort(),
  );
});

test('each database restart gives 503 and then recovery, events included', async ({
  onTestFinished,
}) => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const { estate, guards, close } = await startPair({ DATABASE_URL: postgres.url });
  const { socket, heard } = await guards[1].listen();

  for (let restarts = 0; restarts < 5; restarts += 1) {
    const pass = await estate.newPass();
    const traffic = times(8, async () => {
      for (let count = 0; count < 2000; count += 1) {
        const { status } = await guards[0].post('/v1/gate/notes', { note: 'Busy' });
        if (status !== 200) return status;
      }
    });
    await postgres.stop();
    expect(new Set(await traffic)).toEqual(new Set([503]));
    expect(await guards[1].checkIn(pass)).toMatchObject({ status: 503, code: 'unavailable' });
    expect((await guards[1].get('/healthz')).status).toBe(503);

    await postgres.start();
    expect((await guards[1].checkIn(pass)).status).toBe(200);
    heard.length = 0;
    await expect
      .poll(
        async () => (await estate.newPass(), heard.some(([event]) => event === 'lists:changed')),
        { interval: 300 },
      )
      .toBe(true);
  }
  expect(socket.connected).toBe(true);
  expect(await close()).toEqual([0, 0]);
});
