import { rmSync } from 'node:fs';
import { commandLine } from '../backend/test/command';
import { freshEnvironment } from '../backend/test/estate';
import { COMMAND } from '../scripts/build-command';
import { freePort } from '../scripts/postgres';
import { expect, test } from './support/fixtures';
import { inviteAndAdmit, joinByLink, seeOut } from './support/journeys';

// The package test points this at an installed copy.
const command = process.env.INSTALLED_COMMAND ?? COMMAND;

test('the demo runs the main job', async ({ phone }) => {
  const demo = await commandLine(command, { PORT: '0' }).start('demo', '--json');
  const { url, people } = JSON.parse(demo.lines[0]);
  const as = (role) => phone({ url, as: people.find((person) => person.role === role) });
  const [resident, guard] = [await as('resident B-12'), await as('guard North Gate')];
  await inviteAndAdmit(resident, guard);
  await seeOut(resident, guard);
  expect(await demo.stop()).toBe(0);
});

test('a community set up by command runs the main job across a restart', async ({ phone }) => {
  const environment = { ...(await freshEnvironment()), PORT: String(await freePort()) };
  const cli = commandLine(command, environment);
  const { invitations } = await cli.setUpEstate();
  const first = await cli.start('serve');
  const [resident, guard] = [
    await joinByLink(phone, invitations.resident.link),
    await joinByLink(phone, invitations.guard.link),
  ];
  await inviteAndAdmit(resident, guard);
  expect(await first.stop()).toBe(0);

  const second = await cli.start('serve');
  await guard.reload();
  await seeOut(resident, guard);
  expect(
    await guard.evaluate(
      () => [...document.fonts].filter((font) => font.status === 'loaded').length,
    ),
  ).toBe(4);

  const page = await fetch(second.url);
  const script = await fetch(second.url + /src="([^"]+)"/.exec(await page.text())[1], {
    headers: { 'accept-encoding': 'br' },
  });
  expect(page.headers.get('cache-control')).toBe('no-cache');
  expect(Object.fromEntries(script.headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  await script.arrayBuffer();
  await second.stop();
  rmSync(environment.DATA_DIR, { recursive: true });
});
