import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { request } from 'node:http';
import { DAY } from '@estate-pass/contract';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { COMMAND } from '../../../scripts/build-command';
import { clientFor, PASSWORD } from '../../test/client';
import { commandLine } from '../../test/command';
import { freshEnvironment, startTestServer } from '../../test/estate';
import { everyStoredValue, test, times } from '../../test/fixtures';
import { READINGS_KEPT } from './sweep';

test('several processes can migrate one empty database at once', async ({ onTestFinished }) => {
  const environment = await freshEnvironment();
  onTestFinished(() => rmSync(environment.DATA_DIR, { recursive: true }));
  const cli = commandLine(COMMAND, environment);
  const servers = await times(3, () => cli.start('serve'));
  for (const server of servers)
    expect((await clientFor(server.url).get('/healthz')).status).toBe(200);
  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0, 0]);
});

test('a database from a newer release is refused untouched', async ({ server, estate }) => {
  await estate.newPass();
  await sql`insert into schema_version values (99)`.execute(server.platform.database.db);
  const before = await everyStoredValue(server);
  const { exitCode, stderr } = await commandLine(COMMAND, { ...server.environment, PORT: '0' }).run(
    'serve',
  );
  expect([exitCode, stderr]).toEqual([
    1,
    expect.stringContaining('schema version 99, from a newer release'),
  ]);
  expect(await everyStoredValue(server)).toBe(before);
});

test('SIGTERM lets a request under way finish', async ({ server, guard }) => {
  const other = await commandLine(COMMAND, { ...server.environment, PORT: '0' }).start('serve');
  const headers = {
    authorization: `Bearer ${guard.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  server.setTime(Date.now() + 2 * DAY);
  await server.write(({ db, now }) =>
    db.updateTable('sessions').set({ expires_at: now }).execute(),
  );
  const slow = request(`${other.url}/v1/gate/notes`, { method: 'POST', headers });
  await once(slow, 'continue');

  const exitCode = other.stop();
  await expect
    .poll(() =>
      fetch(`${other.url}/healthz`).then(
        () => 'open',
        () => 'closed',
      ),
    )
    .toBe('closed');
  const [response] = await once(slow.end('{"note":"Last word"}'), 'response');
  expect([response.resume().statusCode, await exitCode]).toEqual([200, 0]);
  expect(await server.rows('gate_events')).toMatchObject([{ note: 'Last word' }]);
});

test('the sweep removes what has lapsed, and nothing sooner', async ({ server, guard }) => {
  await guard.lookUp('000000');
  await server.anyone.post('/v1/sessions', { email: guard.email, password: 'wrong-password' });
  const counts = () =>
    Promise.all(
      ['idempotency_keys', 'pin_attempts', 'sessions'].map(
        async (table) => (await server.rows(table)).length,
      ),
    );
  await server.chores.sweep();
  expect(await counts()).toEqual([1, 1, 2]);
  server.advance(90 * DAY);
  for (let count = 0; count <= READINGS_KEPT; count += 1) await server.chores.sweep();
  expect([await counts(), await server.rows('throttles')]).toEqual([[0, 0, 2], []]);
});

test('logs are JSON lines that hold no code, password or token', async ({
  server,
  estate,
  admin,
}) => {
  const { code } = await estate.invite({ role: 'guard', name: 'Lena', gate: estate.south });
  await server.anyone.get(`/join?code=${code}`);
  await admin.get(`join?code=${code}`);
  const { token } = (await server.anyone.post('/v1/join', { code, password: PASSWORD })).body;
  await fetch(`${server.url}/v1/join`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password":"${PASSWORD}`,
  });
  expect(server.logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ route: '/v1/join', status: 200 }),
  );
  for (const secret of [code, PASSWORD, token, admin.cookies.get('console_session')])
    expect(server.logs.join()).not.toContain(secret);
});

test('behind a trusted proxy, each client is throttled by the address that the proxy saw', async ({
  onTestFinished,
}) => {
  const server = await startTestServer({ env: { TRUST_PROXY: 'on' } });
  onTestFinished(server.close);
  const guess = (forwarded) =>
    server.anyone.post(
      '/v1/invitation-previews',
      { code: 'XXXXXXXX' },
      { headers: { 'x-forwarded-for': forwarded } },
    );
  await times(100, (index) => guess(`198.51.100.${index}, 192.0.2.1`));
  expect([(await guess('192.0.2.1')).status, (await guess('192.0.2.2')).status]).toEqual([
    429, 400,
  ]);
});

test('the server vouches for the phone app when its ids are set', async ({ onTestFinished }) => {
  const certificate = Array(32).fill('AB').join(':');
  const server = await startTestServer({
    env: {
      IOS_APP_ID: 'ABCDE12345.org.example.app',
      ANDROID_PACKAGE: 'org.example.app',
      ANDROID_CERT_SHA256: certificate,
    },
  });
  onTestFinished(server.close);
  const read = async (name) => (await server.anyone.get(`/.well-known/${name}`)).body;
  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: ['ABCDE12345.org.example.app'], components: [{ '/': '/join' }] },
  ]);
  expect((await read('assetlinks.json'))[0].target).toMatchObject({
    package_name: 'org.example.app',
    sha256_cert_fingerprints: [certificate],
  });
});
