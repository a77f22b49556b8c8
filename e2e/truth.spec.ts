import { addRequest } from '../backend/src/units/actions/records';
import { PASSWORD } from '../backend/test/client';
import { FAULTS } from './support/faulty-proxy';
import {
  agree,
  button,
  card,
  expect,
  field,
  openTab,
  signIn,
  test,
  text,
} from './support/fixtures';
import { setPassword } from './support/journeys';

const NOT_SAVED = 'No connection — action not saved';
const LOST_REPLY = FAULTS['a reply dropped after the commit'];
const banner = (page) => page.getByRole('alert').filter({ hasText: 'is at the gate' });

test('a second tap reaches nothing on the next screen, and final answers ask first', async ({
  residentPhone: page,
  server,
  estate,
}) => {
  await estate.act(addRequest, {
    unit: estate.unit,
    tenant_name: 'Ivo',
    subject: 'Parking',
    body: 'May I?',
  });
  await server.anyone.arrive(await estate.newPass());
  const questions = [];
  page.on('dialog', (question) => (questions.push(question.message()), question.dismiss()));
  await openTab(page, 'Unit');
  await page.clock.install();
  await card(page, /Parking/).click({ trial: true });
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await card(page, /Parking/).click();
  const { x, y } = await button(page, 'Decline').boundingBox();
  await page.mouse.click(x + 20, y + 20);
  await page.clock.resume();
  expect(questions).toEqual([]);

  for (const name of ['Accept', 'Decline', 'Back']) await button(page, name).click();
  await openTab(page, 'Passes');
  await card(page, /Lucía Díaz.*Arrived/).click();
  await button(page, 'Deny').click();
  await expect
    .poll(() => questions.map((question) => question.split(' ')[0]))
    .toEqual(['Accept', 'Decline', 'Deny']);
  expect([await server.rows('tenant_requests'), await server.rows('passes')]).toMatchObject([
    [{ status: 'pending' }],
    [{ status: 'arrived_pending' }],
  ]);
});

test('arrivals move nothing, are counted until answered, and go with the account', async ({
  residentPhone: page,
  server,
  estate,
}) => {
  const passes = [await estate.newPass(), await estate.newPass({ visitor_name: 'Noor' })];
  await expect(card(page, /Noor/)).toBeVisible();
  const place = await button(page, 'New pass').boundingBox();
  for (const pass of passes) await server.anyone.arrive(pass);
  await expect(page.getByRole('tab', { name: 'Passes · 2 waiting' })).toBeVisible();
  await expect(banner(page)).toBeVisible();
  expect(await button(page, 'New pass').boundingBox()).toEqual(place);
  await page.screenshot({ path: 'test-results/screens/light/arrivals.png' });

  await estate.resident.answer(passes[0], 'approve');
  await expect(page.getByRole('tab', { name: 'Passes · 1 waiting' })).toBeVisible();
  await server.anyone.arrive(await estate.newPass({ visitor_name: 'Kofi' }));
  await expect(banner(page)).toContainText('Kofi');
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await page.locator('body').innerText()).not.toContain('Kofi');
});

test('an answer that lost the race keeps its reason, and Offline moves nothing', async ({
  phone,
  network,
  server,
  estate,
}) => {
  const pass = await estate.newPass();
  await server.anyone.arrive(pass);
  const page = await phone({ as: estate.resident, url: network.url });
  await card(page, /Lucía/).click();
  await button(page, 'Approve').click({ trial: true });
  const place = await button(page, 'Approve').boundingBox();
  network.faultFor = (_path, method) => method === 'GET' && FAULTS['a dropped request'];
  await estate.resident.answer(pass, 'deny');
  await expect(text(page, /^Offline/)).toBeVisible();
  expect(await button(page, 'Approve').boundingBox()).toEqual(place);
  await button(page, 'Approve').click();
  network.faultFor = () => undefined;
  await expect(button(page, 'Approve')).toBeHidden();
  await expect(text(page, 'This visit was denied.')).toBeVisible();
});

test('Join and Delete my account end true when their replies are lost', async ({
  phone,
  network,
  estate,
}) => {
  const { code } = await estate.invite({ role: 'resident', name: 'Mei', unit: estate.otherUnit });
  const page = await phone({ url: `${network.url}/join?code=${code}.` });
  network.faultFor = (path) => path === '/v1/join' && LOST_REPLY;
  await setPassword(page);
  await expect(text(page, NOT_SAVED)).toBeVisible();
  network.faultFor = () => undefined;
  await button(page, 'Join').click();

  await openTab(page, 'Settings');
  await button(page, 'Delete my account').click();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  network.faultFor = (_path, method) => method === 'DELETE' && LOST_REPLY;
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
});

test('the deletion page says the same when it is sent again', async ({ phone, server, estate }) => {
  const page = await phone({ url: `${server.url}/delete-account` });
  await field(page, 'Email').fill(estate.resident.email);
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').dblclick();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
});

test("theme and language are each guard's own, also when chosen offline", async ({
  guardPhone: page,
  estate,
}) => {
  const scheme = () => page.evaluate(() => document.documentElement.style.colorScheme);
  await openTab(page, 'Settings');
  await page.context().setOffline(true);
  for (const name of ['Dark', 'Português']) await page.getByRole('radio', { name }).click();
  agree(page);
  await button(page, 'Sair').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.context().setOffline(false);

  await signIn(page, await estate.addGuard());
  await openTab(page, 'Settings');
  expect(await scheme()).toBe('light dark');
  await button(page, 'Sign out').click();
  await signIn(page, estate.guard);
  await expect(page.getByRole('heading', { name: 'North Gate' })).toBeVisible();
  await expect.poll(scheme).toBe('dark');
  await expect
    .poll(async () => (await estate.guard.get('/v1/me')).body)
    .toMatchObject({ theme: 'dark', locale: 'pt' });
});

test("a gate outlasts a server clock a year ahead, and others' wrong passwords", async ({
  guardPhone: page,
  server,
  estate,
}) => {
  const { pin } = await estate.newPass();
  server.advance(365 * 86_400_000);
  await expect(text(page, /^Offline/)).toBeVisible();
  server.advance(-365 * 86_400_000);
  await expect(text(page, /^Offline/)).toBeHidden();
  await page.keyboard.type(pin);
  await button(page, 'Confirm').click();

  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  for (let count = 0; count < 10; count += 1)
    await server.anyone.post('/v1/sessions', { email: estate.guard.email, password: 'wrong' });
  await signIn(page, estate.guard);
  await expect(page.getByRole('heading', { name: 'North Gate' })).toBeVisible();
});

test("after midnight, yesterday's pass no longer reads Today", async ({
  phone,
  server,
  estate,
}) => {
  server.setTime('2027-01-08T23:00Z');
  await estate.newPass({ start: Date.parse('2027-01-08T23:00Z') });
  const page = await phone({ as: estate.resident });
  await page.clock.install();
  await page.reload();
  await expect(card(page, /Lucía/)).toContainText('Today 23:00');
  server.advance(3_660_000);
  await page.clock.fastForward(3_660_000);
  await expect(card(page, /Lucía/)).toContainText('Fri 8 Jan 23:00');
});

test('Share uses the share sheet, and never claims a copy that failed', async ({
  residentPhone: page,
  server,
  estate,
}) => {
  server.setTime('2027-01-08T12:00Z');
  const { pin, link } = await estate.newPass({ start: Date.parse('2027-01-08T12:00Z') });
  await card(page, /Lucía/).click();
  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new Error('Refused'));
    document.execCommand = () => false;
  });
  await button(page, 'Share').click();
  await expect(text(page, 'The link could not be shared.')).toBeVisible();
  await page.evaluate(
    () => void (navigator.share = async ({ text: words }) => (window.shared = words)),
  );
  await button(page, 'Share').click();
  expect(await page.evaluate(() => window.shared)).toBe(
    `Your visitor pass for Cedar Hills\nGate: North Gate\nTime: Fri 8 Jan 12:00–14:00\nPIN: ${pin}\n${link}`,
  );
});

test("Arrived with no signal keeps the visitor's page and its PIN", async ({
  phone,
  server,
  estate,
}) => {
  const pass = await estate.newPass();
  const page = await phone({ url: `${pass.link}.` });
  await page.context().setOffline(true);
  await button(page, 'Arrived').click();
  await expect(text(page, 'Press again, or give your PIN to the guard.')).toBeVisible();
  await expect(text(page, pass.pin)).toBeVisible();
  await page.screenshot({ path: 'test-results/screens/light/visitor-offline.png' });
  await page.context().setOffline(false);
  await button(page, 'Arrived').click();
  await expect(text(page, /With no answer by .*\d\d:\d\d/)).toBeVisible();
  await expect(text(page, 'No connection')).toBeHidden();
  server.advance(600_000);
  await expect(text(page, 'who may now decide')).toBeVisible();
});
