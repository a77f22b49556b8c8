import { DAY, HOUR, MINUTE } from '@estate-pass/contract';
import { newUnit } from '../backend/src/communities/actions';
import { closeAccount, moveGuard, reissue } from '../backend/src/people/actions/lifecycle';
import { NOON } from '../backend/test/estate';
import {
  button,
  expect,
  field,
  mainActions,
  openTab,
  pinField,
  result,
  rows,
  signIn,
  test,
  text,
  typePin,
} from './support/fixtures';

/** All but the phone's own secret, which names nobody. */
const cacheOf = (page) =>
  page.evaluate(() => JSON.stringify({ ...localStorage, device: undefined }));

test('each car costs six digits and one tap, or one Enter', async ({
  guardPhone: page,
  estate,
}) => {
  const [first, second] = [
    await estate.newPass(),
    await estate.newPass({ visitor_name: 'Noor Haddad' }),
  ];
  const writes = [];
  page.on(
    'request',
    (request) => request.method() === 'POST' && writes.push(new URL(request.url()).pathname),
  );
  await typePin(page, first.pin);
  await button(page, 'Confirm').click();
  await typePin(page, second.pin);
  await expect(button(page, 'Confirm')).toBeFocused();
  await page.keyboard.press('Enter');
  await typePin(page, first.pin);
  await expect(result(page)).toContainText('Already inside');
  await button(page, 'Check out').click();
  await expect(text(page, 'Lucía Díaz checked out')).toBeVisible();

  expect(await estate.logKinds()).toEqual(['check_out', 'check_in', 'check_in']);
  const steps = ['lookups', 'check-ins', 'lookups', 'check-ins', 'lookups', 'check-outs'];
  expect(writes).toEqual(steps.map((step) => `/v1/gate/${step}`));
});

test('a double tap never does two things, and rows keep their places', async ({
  phone,
  estate,
}) => {
  const passes = [];
  for (const visitor_name of ['First', 'Second', 'Third'])
    passes.push(await estate.newPass({ visitor_name }));
  for (const pass of passes.slice(0, 2)) await estate.guard.checkIn(pass);
  const page = await phone();
  await page.clock.install();
  await signIn(page, estate.guard);
  await typePin(page, passes[2].pin);
  await button(page, 'Confirm').dblclick();
  await openTab(page, 'Inside');
  await expect(rows(page, 'inside')).toHaveText([/Third/, /Second/, /First/]);

  // With the page's timers stopped, "a moment later" cannot depend on this machine's speed.
  const top = button(page, 'Check out Third');
  await top.click({ trial: true });
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 3000));
  const { x, y } = await top.boundingBox();
  await page.mouse.click(x + 10, y + 10);
  await expect(rows(page, 'inside').first()).toContainText('Checked out');
  await page.mouse.click(x + 10, y + 10);
  await page.clock.runFor(2100);
  await expect(rows(page, 'inside')).toHaveText([/Second/, /First/]);
  await page.mouse.click(x + 10, y + 10);
  await page.clock.resume();
  await openTab(page, 'Log');
  await expect(rows(page, 'event')).toHaveCount(4);
  expect(await estate.logKinds()).toEqual(['check_out', 'check_in', 'check_in', 'check_in']);
});

test("another guard's confirm never turns this one's button into Check out", async ({
  guardPhone: page,
  estate,
}) => {
  const pass = await estate.newPass();
  await typePin(page, pass.pin);
  await expect(button(page, 'Confirm')).toBeVisible();
  await (await estate.addGuard()).checkIn(pass);
  await expect(result(page)).toContainText('Already inside');
  await expect(mainActions(page)).toHaveText(['Next visitor']);
});

test('the lock counts down by the server, through a restart, and lifts itself', async ({
  phone,
  server,
  estate,
}) => {
  server.advance(3 * HOUR);
  const page = await phone({ as: estate.guard });
  const pins = await estate.unusedPins(5);
  for (const [index, left] of ['4 tries', '3 tries', '2 tries', '1 try'].entries()) {
    await typePin(page, pins[index]);
    await expect(result(page)).toContainText(`${left} left`);
    await button(page, 'Next visitor').click();
  }
  await typePin(page, pins[4]);
  await expect(page.getByRole('timer')).toHaveText(/^4:[0-5]\d$/);

  await server.restart();
  await page.reload();
  await expect(text(page, 'Too many wrong PINs')).toBeVisible();
  await expect(pinField(page)).toHaveCount(0);
  server.advance(5 * MINUTE - 3000);
  await typePin(page, (await estate.newPass()).pin);
  await expect(result(page)).toContainText('Pass is valid');
});

test('after ten minutes the row and the result say that the host has not answered', async ({
  phone,
  server,
  estate,
}) => {
  const pass = await estate.newPass();
  await server.anyone.arrive(pass);
  const page = await phone({ as: estate.guard });
  await page.clock.install();
  await page.reload();
  await typePin(page, pass.pin);
  await expect(result(page).getByRole('timer')).toContainText(/9:[0-5]\d/);
  server.advance(10 * MINUTE);
  await page.clock.fastForward(10 * MINUTE);
  await expect(result(page)).toContainText('Host has not answered');
  await button(page, 'Back').click();
  await expect(rows(page, 'expected')).toContainText('Host has not answered');
});

test('search ignores case, accents, spaces and hyphens', async ({ guardPhone: page, estate }) => {
  await estate.newPass({ plate: 'KJA 482' });
  await estate.newPass({ visitor_name: '<b>x</b>' });
  await expect(rows(page, 'expected')).toHaveText([/Díaz/, /<b>x<\/b>/]);
  for (const query of ['diaz', 'DÍAZ', 'kja482']) {
    await field(page, 'Name, unit or plate').fill('nobody');
    await expect(text(page, 'Nothing matches that search.')).toBeVisible();
    await field(page, 'Name, unit or plate').fill(query);
    await expect(rows(page, 'expected')).toHaveText([/Díaz/]);
  }
});

test('a walk-up finds its unit among 2,000; notes and overdue marks show', async ({
  phone,
  server,
  estate,
}) => {
  const units = Array.from({ length: 2000 }, (_, index) =>
    newUnit(server.now(), estate.id, `C-${index}`),
  );
  await server.write(({ db }) => db.insertInto('units').values(units).execute());
  await estate.guard.checkIn(await estate.newPass());
  server.advance(2 * HOUR + MINUTE);
  const page = await phone({ as: estate.guard });
  await button(page, 'Walk-up').dblclick();
  await field(page, 'Visitor name').fill('Omar Bello');
  await field(page, 'Search units').fill('c 1742');
  await page.getByRole('radio', { name: 'C-1742' }).click();
  await field(page, 'Reason').fill('Plumber');
  await button(page, 'Save and admit').dblclick();
  await expect(text(page, 'Omar Bello checked in')).toBeVisible();
  await openTab(page, 'Inside');
  await expect(rows(page, 'inside')).toHaveText([/Omar Bello.*C-1742/, /Lucía Díaz.*Overdue/]);

  await openTab(page, 'Log');
  await button(page, 'Add note').click();
  await field(page, 'Note').fill('Barrier arm is slow');
  await button(page, 'Save').click();
  await expect(rows(page, 'event')).toHaveText([/Barrier arm is slow/, /Omar Bello/, /Lucía Díaz/]);
});

for (const [name, action] of Object.entries({ closed: closeAccount, reissued: reissue })) {
  test(`a ${name} guard is signed out and the phone's cache is wiped`, async ({
    guardPhone: page,
    estate,
  }) => {
    await estate.newPass();
    await expect.poll(() => cacheOf(page)).toContain('Lucía');
    await estate.act(action, estate.guard.id);
    await expect(text(page, 'You have been signed out.')).toBeVisible();
    await expect.poll(() => cacheOf(page)).toBe('{}');
  });
}

test("a moved guard gets the new gate's lists and events", async ({ guardPhone: page, estate }) => {
  await estate.newPass();
  await expect(rows(page, 'expected')).toHaveCount(1);
  await estate.act(moveGuard, estate.guard.id, estate.south);
  await expect(page.getByRole('heading', { name: 'South Gate' })).toBeVisible();
  await estate.newPass({ gate_id: estate.south, visitor_name: 'Noor Haddad' });
  await expect(rows(page, 'expected')).toHaveText([/Noor Haddad/]);
  expect(await cacheOf(page)).not.toContain('Lucía');
});

test('signing out offline warns first, then wipes the phone', async ({
  guardPhone: page,
  estate,
}) => {
  await estate.newPass();
  await expect.poll(() => cacheOf(page)).toContain('Lucía');
  await openTab(page, 'Settings');
  await page.context().setOffline(true);
  for (const answer of ['dismiss', 'accept']) {
    const [question] = await Promise.all([
      page.waitForEvent('dialog').then(async (one) => (await one[answer](), one.message())),
      button(page, 'Sign out').click(),
    ]);
    expect(question).toContain('nobody can sign in on this phone until the signal returns');
  }
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => cacheOf(page)).toBe('{}');
});

test('each role reaches only its own screens', async ({
  guardPhone,
  residentPhone,
  phone,
  server,
}) => {
  for (const [page, path, home] of [
    [guardPhone, '/pass/new', '/expected'],
    [residentPhone, '/walk-up', '/passes'],
    [await phone(), '/inside', '/sign-in'],
  ]) {
    await page.goto(server.url + path);
    await expect(page).toHaveURL(server.url + home);
  }
});

test('the next shift is warned of someone turned away many cars ago', async ({
  server,
  estate,
  phone,
}) => {
  server.setTime(NOON);
  const { guard } = estate;
  await guard.turnAway(await estate.newPass({ visitor_name: 'Paul Roy' }));
  server.advance(DAY);
  await guard.turnAway(await estate.newPass({ visitor_name: 'Rex Dunn' }));
  for (let car = 0; car < 60; car += 1) await guard.post('/v1/gate/walk-ups', estate.walkUpInput());

  const next = await phone({ as: await estate.addGuard({ name: 'Lena Park' }) });
  await button(next, 'Walk-up').click();
  const warning = text(next, 'Matches someone turned away today');
  await field(next, 'Visitor name').fill('Rex Dunn');
  await expect(warning).toBeVisible();
  await field(next, 'Visitor name').fill('Paul Roy');
  await expect(warning).toBeHidden();
});
