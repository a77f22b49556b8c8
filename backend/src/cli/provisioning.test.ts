import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { COMMAND } from '../../../scripts/build-command';
import { clientFor } from '../../test/client';
import { commandLine } from '../../test/command';
import { joinConsole } from '../../test/console-client';
import { freshEnvironment } from '../../test/estate';

let environment;
let cli;
beforeEach(async () => {
  environment = await freshEnvironment();
  cli = commandLine(COMMAND, environment);
});
afterEach(() => rmSync(environment.DATA_DIR, { recursive: true }));

test('a community set up beside a running server works, and survives a restart', async () => {
  const first = await cli.start('serve');
  await expect.poll(() => first.lines.join()).toContain('Next step: estate-pass community add');
  const estate = await cli.joinEstate(first.url);
  const pass = await estate.newPass();
  await estate.guard.checkIn(pass);
  expect(await first.stop()).toBe(0);

  const second = await cli.start('serve');
  expect((await clientFor(second.url, estate.guard.token).checkOut(pass)).body.status).toBe(
    'departed',
  );
  await second.stop();
});

test("closing a resident from the command line reaches the server's sockets", async () => {
  const server = await cli.start('serve');
  const estate = await cli.joinEstate(server.url);
  const pass = await estate.newPass();
  const [atHome, atGate] = [await estate.resident.listen(), await estate.guard.listen()];
  await cli.json('close', '--email', `Resident.${estate.id}@example.com`);

  expect((await estate.resident.get('/v1/me')).status).toBe(401);
  await expect.poll(() => atHome.socket.connected).toBe(false);
  await expect.poll(() => atGate.heard).toContainEqual(['lists:changed', { pass_id: pass.id }]);
  expect(
    (await cli.json('reissue', '--email', `guard.${estate.id}@example.com`)).code,
  ).toHaveLength(8);
  await expect.poll(() => atGate.socket.connected).toBe(false);
  await server.stop();
});

test('bad input names the option and the cause', async () => {
  const { id, gate } = await cli.setUpEstate();
  const invite = `invite --community ${id} --name Mei`;
  for (const [line, message] of [
    ['community add --name A --time-zone Mars/Base', '--time-zone: Use an IANA time zone'],
    [
      'community add --name A --time-zone UTC --locale de',
      '--locale: This is not one of the choices.',
    ],
    ['gate add --community nope --name A', '--community: This is not a valid id.'],
    [`gate add --community ${gate} --name A`, '--community: This was not found.'],
    [`unit add --community ${id} --label b-12`, '--label: This is already in use.'],
    [`unit add --community ${id}`, "required option '--label <label>' not specified"],
    [`${invite} --role resident --email mei --unit ${gate}`, '--email: Enter an email address'],
    [
      `${invite} --role resident --email mei@example.com --gate ${gate}`,
      '--unit: This is required.',
    ],
    [
      `${invite} --role resident --email mei@example.com --unit ${gate}`,
      '--unit: This was not found.',
    ],
    ['close --email mei@example.com', '--email: This was not found.'],
  ]) {
    expect(await cli.run(...line.split(' '))).toMatchObject({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  }
  const { stdout, stderr } = await cli.run('close', '--email', 'mei@example.com', '--json');
  expect([JSON.parse(stdout).error.code, stderr]).toEqual(['invalid_input', '']);
});

test('lost ids can be listed, and an administrator added again takes the new name', async () => {
  const { id, gate, unit } = await cli.setUpEstate();
  expect((await cli.run('community', 'list')).stdout).toBe(`${id}\tCedar Hills\tEurope/Lisbon\n`);
  const listed = async (noun) => (await cli.json(noun, 'list', '--community', id)).items;
  expect([await listed('gate'), await listed('unit')]).toEqual([
    [{ id: gate, name: 'North Gate', status: 'active' }],
    [{ id: unit, label: 'B-12' }],
  ]);

  const server = await cli.start('serve');
  const add = (name) =>
    cli.json(
      'administrator',
      'add',
      '--community',
      id,
      '--name',
      name,
      '--email',
      'dana@example.com',
    );
  await add('Dana Kole');
  const admin = await joinConsole(server.url, (await add('Dana Cole')).link);
  expect((await admin.get('people')).text).toContain('signed in as Dana Cole');
  await server.stop();
});

test('a mistyped DATA_DIR is named, and nothing is created there', async () => {
  const DATA_DIR = join(environment.DATA_DIR, 'mistyped');
  const mistyped = commandLine(COMMAND, { DATA_DIR, DATABASE_URL: '' });
  for (const line of ['community list', 'close --email mei@example.com'])
    expect((await mistyped.run(...line.split(' '))).stderr).toContain(`no database in ${DATA_DIR}`);
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('bad settings stop the start with their names', async () => {
  const { exitCode, stderr } = await commandLine(COMMAND, {
    ...environment,
    PORT: 'http',
    PUBLIC_URL: 'gate.example.com',
  }).run('serve');
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/PORT must be a whole number[^]*PUBLIC_URL must be/);
});

test('the demo has its own database and fresh passwords', async () => {
  const demos = [await cli.start('demo', '--json'), await cli.start('demo', '--json')];
  const [first, second] = demos.map((demo) => JSON.parse(demo.lines[0]).people[0]);
  expect(first.password).not.toBe(second.password);
  expect((await clientFor(demos[0].url).post('/v1/sessions', first)).status).toBe(200);

  const real = await cli.start('serve');
  await expect.poll(() => real.lines.join()).toContain('The database is empty');
  await Promise.all([...demos, real].map((server) => server.stop()));
});
