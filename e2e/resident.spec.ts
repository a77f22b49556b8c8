import { DAY, HOUR, MINUTE } from '@estate-pass/contract';
import { addClaim, addRequest } from '../backend/src/units/actions/records';
import { PASSWORD } from '../backend/test/client';
import { addEstate } from '../backend/test/estate';
import {
  agree,
  button,
  card,
  expect,
  field,
  openTab,
  result,
  rows,
  test,
  text,
  typePin,
} from './support/fixtures';

async function startPass(page, start, end) {
  await button(page, 'New pass').click();
  await field(page, 'Visitor name').fill('<b>x</b>');
  await page.getByRole('radio', { name: 'North Gate' }).click();
  await field(page, 'Window start').fill(start);
  await field(page, 'Window end').fill(end);
  await button(page, 'Save').click();
}

test('a New York pass made on a Lisbon phone reads 09:00 everywhere', async ({ phone, server }) => {
  server.setTime('2027-11-05T12:00Z');
  const estate = await addEstate(server, { time_zone: 'America/New_York' });
  const lisbon = {
    timezoneId: 'Europe/Lisbon',
    permissions: ['clipboard-read', 'clipboard-write'],
  };
  const page = await phone({ as: estate.resident, ...lisbon });
  await startPass(page, '2027-11-08T09:00', '2027-11-08T11:00');
  const window = 'Mon 8 Nov 09:00–11:00';
  await button(page, 'Share').click();
  await expect(text(page, 'Link copied')).toBeVisible();
  await expect(text(page, window)).toBeVisible();

  const [pass] = await estate.resident.items('/v1/passes');
  expect(pass.window_start).toBe('2027-11-08T14:00:00.000Z');
  const visitor = await phone({
    url: await page.evaluate(() => navigator.clipboard.readText()),
    ...lisbon,
  });
  await expect(text(visitor, window)).toBeVisible();
  const guard = await phone({ as: estate.guard, ...lisbon });
  await typePin(guard, pass.pin);
  await expect(result(guard)).toContainText(`<b>x</b>`);
  await expect(result(guard)).toContainText(window);
});

test('a time that the clocks skip is refused with the reason', async ({ phone, server }) => {
  server.setTime('2027-03-12T12:00Z');
  const page = await phone({
    as: (await addEstate(server, { time_zone: 'America/New_York' })).resident,
  });
  await startPass(page, '2027-03-14T02:30', '2027-03-14T05:00');
  await expect(
    text(page, 'The clocks go forward then, so this time does not exist.'),
  ).toBeVisible();
});

test('a pass is edited after its start, then cancelled', async ({ phone, server, estate }) => {
  const pass = await estate.newPass();
  server.advance(HOUR);
  const page = await phone({ as: estate.resident });
  await card(page, /Lucía Díaz/).click();
  await button(page, 'Edit').click();
  await field(page, 'Vehicle plate (optional)').fill('x'.repeat(121));
  await button(page, 'Save').click();
  await expect(text(page, 'Use at most 120 characters.')).toBeVisible();
  await field(page, 'Vehicle plate (optional)').fill('KJA 482');
  await button(page, 'Save').click();
  await expect(text(page, 'KJA 482')).toBeVisible();
  await expect(page.getByTestId('pin')).toHaveText(pass.pin);

  page.once('dialog', (question) => question.accept());
  await button(page, 'Cancel pass').click();
  await expect(page.getByTestId('timeline')).toContainText(/Expected.*Cancelled/);
  await expect(button(page, 'Edit')).toHaveCount(0);
});

test("a denial reaches the guard's row and the visitor's page", async ({
  phone,
  residentPhone,
  guardPhone,
  estate,
}) => {
  const pass = await estate.newPass();
  const visitor = await phone({ url: pass.link });
  await card(residentPhone, /Lucía Díaz/).click();
  await button(visitor, 'Arrived').click();
  agree(residentPhone);
  await button(residentPhone, 'Deny').click();
  await expect(rows(guardPhone, 'expected')).toContainText('Denied');
  await expect(text(visitor, 'Your host declined this visit.')).toBeVisible();
  await expect(visitor.locator('body')).not.toContainText(pass.pin);
});

test("today's passes come before later days', and Show more adds only below", async ({
  phone,
  server,
  estate,
}) => {
  const made = [];
  for (let index = 0; index < 55; index += 1) {
    const start = server.now() + (index > 11 ? 2 * DAY : 0);
    made.push(await estate.newPass({ visitor_name: `Guest ${index}`, start }));
  }
  await server.anyone.arrive(made[1]);
  for (const pass of made.slice(3, 12)) await estate.resident.answer(pass, 'cancel');
  await estate.guard.checkIn(made[2]);
  await estate.guard.checkOut(made[2]);
  const page = await phone({ as: estate.resident, viewport: { width: 360, height: 6000 } });
  await expect(card(page, /^Guest/)).toHaveCount(50);
  const firstPage = await card(page, /^Guest/).allInnerTexts();
  expect(firstPage.slice(0, 3).map((row) => Number(/\d+/.exec(row)))).toEqual([1, 0, 54]);
  await button(page, 'Show more').click();
  await expect(card(page, /^Guest/)).toHaveCount(55);
  expect((await card(page, /^Guest/).allInnerTexts()).slice(0, 50)).toEqual(firstPage);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Waiting for you',
    'Expected',
    'Expected after today',
    'Cancelled',
    'Older',
  ]);
});

test('a household member is added, edited and deleted, and a failed save keeps the text', async ({
  residentPhone: page,
}) => {
  await openTab(page, 'Household');
  await expect(text(page, 'Nobody is listed yet.')).toBeVisible();
  await button(page, 'Add member').click();
  await field(page, 'Name').fill('Rui Reis');
  await field(page, 'Relation').fill('Son');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(text(page, 'No connection — action not saved')).toBeVisible();
  const [question] = await Promise.all([
    page.waitForEvent('dialog').then(async (dialog) => (await dialog.dismiss(), dialog.message())),
    button(page, 'Back').click(),
  ]);
  expect(question).toBe('Discard what you typed?');
  await page.context().setOffline(false);
  await button(page, 'Save').click();

  await card(page, /Rui Reis/).click();
  await field(page, 'Vehicle plate (optional)').fill('MBX 215');
  await button(page, 'Save').click();
  await card(page, /Son · MBX 215/).click();
  page.once('dialog', (dialog) => dialog.accept());
  await button(page, 'Delete').click();
  await expect(text(page, 'Nobody is listed yet.')).toBeVisible();
});

test('a claim takes replies, and a tenant request can be declined', async ({
  residentPhone: page,
  estate,
}) => {
  await openTab(page, 'Unit');
  await expect(text(page, 'No claims on this unit.')).toBeVisible();
  await estate.act(addClaim, { unit: estate.unit, title: 'Leak' });
  await estate.act(addRequest, {
    unit: estate.unit,
    tenant_name: 'Ivo',
    subject: 'Parking',
    body: 'May I?',
  });
  await card(page, /Leak/).click();
  for (const reply of ['Any news?', 'Still wet']) {
    await field(page, 'Message').fill(reply);
    await button(page, 'Send reply').click();
    await expect(field(page, 'Message')).toHaveValue('');
  }
  await expect(text(page, 'Any news?')).toBeVisible();
  await button(page, 'Back').click();
  await card(page, /Parking/).click();
  await field(page, 'Message').fill('It is taken.');
  agree(page);
  await button(page, 'Decline').click();
  await expect(page.getByTestId('request')).toContainText(/Declined.*AnswerIt is taken./);
  await expect(field(page, 'Message')).toHaveValue('');
  await button(page, 'Back').click();
  await expect(card(page, /Parking/)).toContainText('Declined');
});

test('a list shows that it is loading, why it failed, and that it is offline', async ({
  phone,
  estate,
}) => {
  const page = await phone({ as: estate.resident });

  await page.route('**/v1/household', () => undefined);
  await page.evaluate(() =>
    addEventListener('pagehide', () => localStorage.removeItem('account:listHousehold')),
  );
  await page.reload();
  await openTab(page, 'Household');
  await expect(page.getByRole('progressbar', { name: 'Loading…' })).toBeVisible();

  const fault = {
    status: 500,
    headers: { 'server-time': String(Date.now()) },
    json: { error: { code: 'internal' } },
  };
  await page.route('**/v1/household', (route) => route.fulfill(fault));
  await expect(text(page, 'The server ran into a fault.')).toBeVisible();
  await page.route('**/v1/household', (route) => route.abort());
  await expect(text(page, 'Nothing to show without a connection.')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(text(page, 'Nobody is listed yet.')).toBeVisible();
});

test('Arrived comes on by itself at its time, and goes off at the end', async ({
  phone,
  server,
  estate,
}) => {
  const page = await phone({ url: (await estate.newPass({ start: server.now() + DAY })).link });
  await expect(button(page, 'Arrived')).toBeDisabled();
  server.advance(DAY - 29 * MINUTE);
  await expect(button(page, 'Arrived')).toBeEnabled();
  server.advance(3 * HOUR);
  await expect(button(page, 'Arrived')).toBeDisabled();
});

test("the visitor's page and the deletion page work with JavaScript off", async ({
  phone,
  server,
  estate,
}) => {
  const pass = await estate.newPass();
  const page = await phone({ url: pass.link, javaScriptEnabled: false });
  await button(page, 'Arrived').click();
  await expect(text(page, 'Waiting for host.')).toBeVisible();
  await estate.resident.answer(pass, 'approve');
  await expect(text(page, 'Your host approved.')).toBeVisible({ timeout: 40_000 });

  await page.goto(`${server.url}/delete-account`);
  await field(page, 'Email').fill(estate.resident.email);
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  await page.goto(pass.link);
  await expect(text(page, 'This pass link does not work')).toBeVisible();
});
