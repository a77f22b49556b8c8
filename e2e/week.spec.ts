import { readFileSync } from 'node:fs';
import { DAY, HOUR, MINUTE, toWallTime, UTC } from '@estate-pass/contract';
import { parse } from 'csv-parse/sync';
import { addGate, addUnit } from '../backend/src/communities/actions';
import { addConsoleUser } from '../backend/test/console-client';
import {
  button,
  confirmation,
  expect,
  field,
  mainActions,
  openTab,
  result,
  rows,
  test,
  text,
  typePin,
} from './support/fixtures';

const row = (page, kind, words) => rows(page, kind).filter({ hasText: words });

async function admit(page, { pin, visitor_name }) {
  await typePin(page, pin);
  await button(page, 'Confirm').click();
  await expect(confirmation(page)).toContainText(`${visitor_name} checked in`);
}

async function fillWalkUp(page, details) {
  for (const [label, value] of Object.entries(details)) await field(page, label).fill(value);
}

test('a week at a three-gate estate ends with a true Inside and a whole log', async ({
  phone,
  server,
  estate,
}) => {
  server.setTime('2027-01-11T18:00Z');
  const east = (await estate.act(addGate, { name: 'East Gate' })).id;
  for (const label of ['A-10', 'D-444']) await estate.act(addUnit, { label });
  const eastGuard = await estate.addGuard({ name: 'Ivo Costa', gate: east });
  const southGuard = await estate.addGuard({ name: 'Lena Park', gate: estate.south });
  const [north, south] = [await phone({ as: estate.guard }), await phone({ as: southGuard })];
  const minutesAgo = (minutes) => toWallTime(server.now() - minutes * MINUTE, UTC);

  const lucia = await estate.newPass({ plate: 'KJA 482' });
  await test.step('a visitor enters at North and leaves by South', async () => {
    await admit(north, lucia);
    await openTab(south, 'Inside');
    await expect(text(south, '3 more people are inside on other gates’ passes.')).toBeVisible();
    await openTab(south, 'Expected');
    await typePin(south, lucia.pin);
    await expect(result(south)).toContainText('Pass is for another gate');
    await button(south, 'Record exit').click();
    await expect(confirmation(south)).toContainText('Exit recorded');
    await openTab(south, 'Log');
    await expect(rows(south, 'event')).toHaveText([/Checked out.*Pass of another gate/]);
    expect(await south.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Lucía|KJA/);
    await openTab(north, 'Log');
    await expect(rows(north, 'event').first()).toContainText(/Lucía Díaz.*South Gate.*Lena Park/);
  });

  server.advance(DAY);
  const greta = await estate.newPass({ visitor_name: 'Greta Lund' });
  await test.step('the wrong row is checked out, and the wrong car confirmed', async () => {
    await openTab(north, 'Expected');
    await admit(north, greta);
    await button(north, 'Undo: Checked in, Greta Lund').click();
    await expect(confirmation(north)).toContainText('Check-in undone');
    await admit(north, greta);
    await openTab(north, 'Inside');
    await button(north, 'Check out Greta Lund').click();
    await openTab(north, 'Log');
    await button(north, 'Undo: Checked out, Greta Lund').click();
    await expect(row(north, 'event', 'Greta')).toHaveText([
      /^.?Check-out undone/,
      /Checked out.*Undone/,
      /Checked in.*Undo$/,
      /Check-in undone/,
      /Checked in.*Undone/,
    ]);
    expect(await estate.statusOf(greta)).toBe('inside');
  });

  await test.step("a family's second car does not check the first one out", async () => {
    await openTab(north, 'Expected');
    await typePin(north, greta.pin);
    await expect(result(north)).toContainText(/Already inside.*18:0\d · Guard: Sam Okoro/);
    await expect(button(north, 'Next visitor')).toBeFocused();
    await north.keyboard.press('Enter');
    await expect(result(north)).toBeHidden();
    expect(await estate.statusOf(greta)).toBe('inside');

    server.advance(11 * MINUTE);
    await typePin(north, greta.pin);
    await expect(button(north, 'Check out')).toBeFocused();
    const exit = await southGuard.exit({ pin: greta.pin });
    await expect(result(north)).toContainText('Pass was already used');
    await southGuard.undo(exit.body);
    await expect(result(north)).toContainText('Already inside');
    await expect(mainActions(north)).toHaveText(['Next visitor']);
    await button(north, 'Next visitor').click();
  });

  server.advance(DAY);
  await test.step('a car from an outage is entered afterwards', async () => {
    const noor = await estate.newPass({ visitor_name: 'Noor Haddad' });
    await north.context().setOffline(true);
    await typePin(north, noor.pin);
    await expect(text(north, /Check the name and plate on Expected. Write down/)).toBeVisible();
    server.advance(40 * MINUTE);
    await north.context().setOffline(false);
    await button(north, 'Try again').click();
    await button(north, 'Came earlier').click();
    await field(north, 'Time').fill(minutesAgo(-5));
    await button(north, 'Confirm').click();
    await expect(text(north, 'This time has not come yet.')).toBeVisible();
    const [came, left] = [minutesAgo(40), minutesAgo(15)];
    await field(north, 'Time').fill(came);
    await button(north, 'Confirm').click();

    await openTab(north, 'Inside');
    await expect(row(north, 'inside', 'Noor')).toContainText(`In at ${came.slice(11)}`);
    await north.getByRole('link', { name: /Noor Haddad/ }).click();
    await field(north, 'Time').fill(minutesAgo(50));
    await button(north, 'Check out').click();
    await expect(text(north, 'An exit cannot come before its entry.')).toBeVisible();
    await field(north, 'Time').fill(left);
    await button(north, 'Check out').click();
    await openTab(north, 'Log');
    await expect(row(north, 'event', 'Noor')).toHaveText(
      [left, came].map((time) => new RegExp(`${time.slice(11)}.*Entered afterwards`)),
    );
  });

  server.advance(DAY);
  await test.step('a denied visitor is turned away, and tries again as a walk-up', async () => {
    const rex = await estate.newPass({ visitor_name: 'Rex Dunn', plate: 'RXD 100' });
    await server.anyone.arrive(rex);
    await estate.resident.answer(rex, 'deny');
    await openTab(north, 'Expected');
    await typePin(north, rex.pin);
    await button(north, 'Turn away').click();
    await field(north, 'Reason').fill('Would not leave');
    await button(north, 'Turn away').click();
    await expect(confirmation(north)).toContainText('Rex Dunn turned away');

    await button(north, 'Walk-up').click();
    const warning = text(north, 'Matches a pass that its host denied');
    await fillWalkUp(north, { 'Visitor name': 'dunn, rex' });
    await expect(warning).toBeVisible();
    await fillWalkUp(north, { 'Visitor name': 'Greta Lund' });
    await expect(text(north, 'Matches a party already inside')).toBeVisible();
    await fillWalkUp(north, { 'Visitor name': 'Omar Bello', 'Vehicle plate (optional)': 'rxd100' });
    await expect(warning).toBeVisible();
    await fillWalkUp(north, { 'Vehicle plate (optional)': 'VAN 7', Reason: 'Plumber' });
    await expect(warning).toBeHidden();
  });

  await test.step("a walk-up's unit is the one typed last, also during a PIN lock", async () => {
    for (const pin of await estate.unusedPins(5)) await estate.guard.lookUp(pin);
    await north.getByRole('radio', { name: 'A-10' }).click();
    await field(north, 'Search units').fill('D-4');
    await expect(north.getByRole('radio', { checked: true })).toHaveCount(0);
    await field(north, 'Search units').fill('d-444');
    await north.getByRole('checkbox', { name: 'Came earlier' }).click();
    await field(north, 'Time').fill(minutesAgo(20));
    await button(north, 'Save and admit').click();
    await typePin(north, '000000');
    await expect(text(north, 'Too many wrong PINs')).toBeVisible();
    await button(north, 'Walk-up').click();
    await fillWalkUp(north, { 'Visitor name': 'Paul Roy', 'Search units': 'a10', Reason: 'Post' });
    await button(north, 'Save and admit').click();
    await expect(confirmation(north)).toHaveText(/Paul Roy checked inUnit A-10Undo/);
  });

  await test.step('Inside is searched, and its forgotten rows are closed as unseen', async () => {
    for (let count = 0; count < 231; count += 1)
      await estate.guard.post('/v1/gate/walk-ups', estate.walkUpInput({ visitor_name: 'Courier' }));
    server.advance(2 * DAY);
    await eastGuard.post('/v1/gate/walk-ups', estate.walkUpInput({ visitor_name: 'Mei Tan' }));
    await eastGuard.checkIn(await estate.newPass({ visitor_name: 'Zoë Roy', gate_id: east }));
    await estate.guard.checkIn(await estate.newPass({ visitor_name: 'Kofi Mensah' }));
    server.advance(3 * HOUR);
    await north.reload();
    await openTab(north, 'Inside');
    await field(north, 'Search inside').fill('van7');
    await expect(rows(north, 'inside')).toHaveText([/Omar Bello.*Unit D-444.*Overdue/]);
    await field(north, 'Search inside').fill('');
    await north.getByRole('checkbox', { name: 'Overdue 235' }).click();
    north.once('dialog', (question) => question.accept());
    await button(north, 'Close 234 over a day overdue').click();
    await expect(rows(north, 'inside')).toHaveText([/Kofi Mensah/]);
    await north.getByRole('checkbox', { name: 'Overdue 1' }).click();
    await expect(rows(north, 'inside')).toHaveText([/Kofi Mensah/, /Mei Tan.*East Gate/]);
    await button(north, 'Check out Mei Tan').click();
    await expect(rows(north, 'inside')).toHaveCount(1);
  });

  await test.step('the unit sees the marks, and the console answers a drill and the police', async () => {
    const home = await phone({ as: estate.resident });
    await home.goto(`${server.url}/pass/${greta.id}`);
    await expect(home.getByTestId('timeline')).toContainText(
      /Checked in.*Undone.*Inside.*Checked out.*South Gate · Undone.*Departed.*Exit not seen/,
    );

    const admin = await phone({ viewport: { width: 1100, height: 800 } });
    const { cookies } = await addConsoleUser(server, estate);
    await admin
      .context()
      .addCookies([...cookies].map(([name, value]) => ({ name, value, url: server.url })));
    await admin.goto(`${server.url}/console/inside`);
    await expect(admin.getByRole('heading')).toHaveText([
      'Inside · 6 people',
      'East Gate · 3 people',
      'North Gate · 3 people',
    ]);
    await expect(button(admin, 'Print')).toBeVisible();
    await admin.emulateMedia({ media: 'print' });
    await expect(admin.getByRole('navigation')).toBeHidden();
    await admin.emulateMedia({ media: 'screen' });

    await admin.getByRole('link', { name: 'Gate log' }).click();
    await field(admin, 'Name or plate').fill('kja482');
    const [download] = await Promise.all([
      admin.waitForEvent('download'),
      button(admin, 'Download CSV').click(),
    ]);
    expect(parse(readFileSync(await download.path()), { columns: true, bom: true })).toMatchObject([
      { Event: 'Checked in', Gate: 'North Gate', Host: 'Ana Reis' },
      { Event: 'Checked out', Gate: 'South Gate', Guard: 'Lena Park' },
    ]);
  });
});
