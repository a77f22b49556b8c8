import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { addClaim } from '../backend/src/units/actions/records';
import { PASSWORD } from '../backend/test/client';
import { commandLine } from '../backend/test/command';
import { addConsoleUser } from '../backend/test/console-client';
import { COMMAND } from '../scripts/build-command';
import { agree, button, expect, field, openTab, test, text } from './support/fixtures';
import { inviteAndAdmit, joinByLink, setPassword } from './support/journeys';

const open = (page, name) => page.getByRole('link', { name, exact: true }).click();

async function downloadedRows(page, trigger) {
  const [download] = await Promise.all([page.waitForEvent('download'), trigger.click()]);
  return parse(readFileSync(await download.path()), { columns: true, bom: true });
}

async function openPerson(page, name) {
  await open(page, 'People');
  await field(page, 'Search').fill(name);
  await button(page, 'Search').click();
  await open(page, name);
}

test('an administrator takes an empty community to 800 households, and handles a lost phone and a departure', async ({
  phone,
  server,
}) => {
  const cli = commandLine(COMMAND, server.environment);
  const { id } = await cli.json(
    'community',
    'add',
    '--name',
    'Cedar Hills',
    '--time-zone',
    'Africa/Lagos',
  );
  const { link } = await cli.json(
    'administrator',
    'add',
    '--community',
    id,
    '--name',
    'Dana Cole',
    '--email',
    'dana@example.com',
  );
  const admin = await phone({ url: link, viewport: { width: 1100, height: 800 } });
  await setPassword(admin);
  await open(admin, 'Gates and units');
  await field(admin, 'New gate').fill('North Gate');
  await button(admin, 'Add gate').click();

  const households = Array.from(
    { length: 800 },
    (_, index) =>
      `${String(index).padStart(3, '0')};Résident ${index};home${index}@example.com;resident;`,
  );
  const roster = [
    'Cedar Hills',
    'Unit;Name;Email;Role;Gate',
    ...households,
    ';Sam Okoro;sam@example.com;guard;North Gate',
  ];
  await open(admin, 'Import roster');
  await field(admin, 'Roster file').setInputFiles({
    name: 'roster.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(roster.join('\r\n'), 'latin1'),
  });
  await button(admin, 'Preview').click();
  await expect(admin.locator('dd')).toHaveText(['801', '800', '0']);
  expect(await server.rows('units')).toEqual([]);
  await button(admin, 'Import').dblclick();
  const invitations = await downloadedRows(
    admin,
    admin.getByRole('link', { name: 'Download CSV' }),
  );
  expect([invitations.length, invitations[7]]).toMatchObject([
    801,
    { name: 'Résident 7', unit: '007' },
  ]);

  const [resident, guard] = [
    await joinByLink(phone, invitations[7].link),
    await joinByLink(phone, invitations[800].link),
  ];
  await open(admin, 'Tenant requests');
  for (const [label, value] of Object.entries({
    Unit: '007',
    Tenant: 'Ivo Costa',
    Subject: 'Parking',
    Message: 'May I?',
  })) {
    await field(admin, label).fill(value);
  }
  await button(admin, 'Add request').click();
  await openTab(resident, 'Unit');
  await resident.getByRole('button', { name: /Parking/ }).click();
  agree(resident);
  await button(resident, 'Accept').click();
  await expect(resident.getByTestId('request')).toContainText('Accepted');
  await admin.reload();
  await expect(text(admin, 'Unit 007 · Accepted')).toBeVisible();

  await admin.goto(`${server.url}/console/people?q=home7@`);
  await open(admin, 'Résident 7');
  await button(admin, 'Reissue access').click();
  await expect(text(resident, 'You have been signed out.')).toBeVisible();
  const rejoined = await joinByLink(phone, await admin.locator('#link').innerText());
  await admin.reload();
  await expect(text(admin, 'Already done')).toBeVisible();
  await inviteAndAdmit(rejoined, guard);

  await openPerson(admin, 'Sam Okoro');
  await admin.getByRole('checkbox').check();
  await button(admin, 'Close account').click();
  await expect(text(guard, 'You have been signed out.')).toBeVisible();
  await open(admin, 'Gate log');
  await expect(admin.getByRole('row', { name: /Kofi Mensah/ })).toContainText('Sam Okoro');
  expect(await downloadedRows(admin, button(admin, 'Download CSV'))).toMatchObject([
    { Unit: '007', Guard: 'Sam Okoro' },
  ]);
});

for (const ending of ['its twelve hours', 'the browser']) {
  test(`a reply outlives a session ended by ${ending}`, async ({ phone, server, estate }) => {
    const claim = await estate.act(addClaim, { unit: estate.unit, title: 'Leak' });
    const { email } = await addConsoleUser(server, estate);
    const page = await phone({ url: `${server.url}/console` });
    async function signInWith(password) {
      await field(page, 'Email').fill(email);
      await field(page, 'Password').fill(password);
      await page.keyboard.press('Enter');
    }
    await signInWith(PASSWORD);
    await open(page, 'Claims');
    await open(page, 'Leak');
    await field(page, 'Message').fill('On Friday,\n"early" <b>');
    if (ending === 'the browser') await page.context().clearCookies();
    else server.advance(13 * 3_600_000);
    await button(page, 'Send reply').click();
    await signInWith('not-the-password');
    await expect(text(page, 'Wrong email or password.')).toBeVisible();
    await signInWith(PASSWORD);
    await page.waitForURL(`**/claims/${claim}`);
    expect(await server.rows('thread_messages')).toMatchObject([
      { body: 'On Friday,\r\n"early" <b>' },
    ]);
  });
}
