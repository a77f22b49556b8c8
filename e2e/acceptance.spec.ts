import { HOUR, toWallTime, UTC } from '@estate-pass/contract';
import { PASSWORD } from '../backend/test/client';
import {
  button,
  expect,
  field,
  mainActions,
  openTab,
  result,
  rows,
  signIn,
  test,
  text,
  typePin,
} from './support/fixtures';

async function enterCode(page, code) {
  await button(page, 'I have an invitation').click();
  await field(page, 'Invitation code').fill(code);
  await button(page, 'Continue').click();
}

test('1. Invitation join', async ({ phone, estate }) => {
  const { code } = await estate.invite({
    role: 'resident',
    name: 'Mei Tan',
    unit: estate.otherUnit,
  });
  const page = await phone();
  await enterCode(page, code);
  await expect(text(page, 'Cedar Hills')).toBeVisible();
  await expect(text(page, /^Resident ·/)).toBeVisible();
  const password = field(page, 'Password').filter({ visible: true });
  await password.fill(PASSWORD);
  await field(page, 'Repeat password').fill('different!');
  await button(page, 'Join').click();
  await expect(text(page, 'The passwords do not match.')).toBeVisible();
  await field(page, 'Repeat password').fill(PASSWORD);
  await button(page, 'Join').click();
  await expect(page.getByRole('tab', { name: 'Passes', selected: true })).toBeVisible();
  await expect(text(page, 'Cedar Hills · Unit A-3')).toBeVisible();
});

test('2. Used invitation', async ({ phone, server, estate }) => {
  const { code } = await estate.invite({ role: 'guard', name: 'Lena Park', gate: estate.south });
  await server.anyone.post('/v1/join', { code, password: PASSWORD });
  const accounts = await server.rows('accounts');
  const page = await phone();
  await enterCode(page, code);
  await expect(text(page, 'Invitation not valid — contact your administrator.')).toBeVisible();
  expect(await server.rows('accounts')).toEqual(accounts);
});

test('3. Empty start', async ({ residentPhone: page }) => {
  await expect(text(page, 'No passes yet — invite your first visitor.')).toBeVisible();
  await expect(button(page, 'New pass')).toBeVisible();
});

test('4. Create pass', async ({ residentPhone: page, server }) => {
  const inHours = (hours) => toWallTime(server.now() + hours * HOUR, UTC);
  await button(page, 'New pass').click();
  await field(page, 'Visitor name').fill('Lucía Díaz');
  await page.getByRole('radio', { name: 'North Gate' }).click();
  await field(page, 'Window start').fill(inHours(2));
  await field(page, 'Window end').fill(inHours(1));
  await button(page, 'Save').click();
  await expect(text(page, 'The window must end after it starts.')).toBeVisible();
  expect(await server.rows('passes')).toEqual([]);

  await field(page, 'Window end').fill(inHours(3));
  await button(page, 'Save').click();
  await expect(page.getByTestId('pass-status')).toContainText('Expected');
  await expect(page.getByTestId('pin')).toHaveText(/^\d{6}$/);
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Lucía Díaz/ })).toBeVisible();
});

test('5. Arrival approval', async ({ phone, estate }) => {
  const pass = await estate.newPass();
  const [resident, guard, visitor] = await Promise.all([
    phone({ as: estate.resident }),
    phone({ as: estate.guard }),
    phone({ url: pass.link }),
  ]);
  await expect(text(resident, 'Lucía Díaz')).toBeVisible();
  await button(visitor, 'Arrived').click();
  await expect(text(visitor, 'Waiting for host.')).toBeVisible();
  await typePin(guard, pass.pin);
  await expect(result(guard)).toContainText('Waiting for the host');

  await text(resident, 'Lucía Díaz is at the gate').click();
  await button(resident, 'Approve').click();
  await expect(resident.getByTestId('pass-status')).toContainText('Approved');
  expect(await estate.statusOf(pass)).toBe('approved');
  await expect(result(guard)).toContainText('Host approved');
  await expect(text(visitor, 'Your host approved.')).toBeVisible();
});

test('6. PIN check-in', async ({ guardPhone: page, estate }) => {
  const pass = await estate.newPass({ plate: 'KJA 482' });
  await typePin(page, pass.pin);
  for (const fact of ['Pass is valid', 'Lucía Díaz', 'Ana Reis · Unit B-12', 'KJA 482']) {
    await expect(result(page)).toContainText(fact);
  }
  await button(page, 'Confirm').click();
  await expect(text(page, 'Lucía Díaz checked in')).toBeVisible();
  await openTab(page, 'Inside');
  await expect(rows(page, 'inside')).toHaveText([/Lucía Díaz/]);
  await openTab(page, 'Log');
  await expect(rows(page, 'event')).toHaveText([/Checked in.*Lucía Díaz/]);
  expect(await estate.statusOf(pass)).toBe('inside');
});

test('7. Wrong gate', async ({ phone, server, estate }) => {
  const pass = await estate.newPass();
  const page = await phone({ as: await estate.addGuard({ gate: estate.south }) });
  await typePin(page, pass.pin);
  await expect(result(page)).toContainText('Pass is for another gate');
  await expect(mainActions(page)).toHaveText(['Next visitor', 'Record exit']);
  await expect(page.locator('body')).not.toContainText('Lucía');
  expect([await estate.statusOf(pass), await server.rows('gate_events')]).toEqual(['expected', []]);
});

test('8. Guard privacy', async ({ phone, estate }) => {
  const pass = await estate.newPass({ visitor_phone: '+1 555 867 5309' });
  const page = await phone();
  const replies = [];
  page.on(
    'response',
    (response) => response.url().includes('/v1/') && replies.push(response.text()),
  );
  await signIn(page, estate.guard);
  await expect(rows(page, 'expected')).toHaveCount(1);
  await typePin(page, pass.pin);
  await expect(result(page)).toContainText('Lucía Díaz');
  await expect(page.locator('body')).not.toContainText('867 5309');
  const received = (await Promise.all(replies)).join();
  expect(received).toContain('"action":"check_in"');
  expect(received).not.toMatch(/867 5309|visitor_phone/);
});

test('9. Walk-up', async ({ guardPhone: guard, residentPhone: resident }) => {
  await button(guard, 'Walk-up').click();
  await field(guard, 'Visitor name').fill('Omar Bello');
  await guard.getByRole('radio', { name: 'B-12' }).click();
  await field(guard, 'Reason').fill('Parcel delivery');
  await button(guard, 'Save and admit').click();
  await openTab(guard, 'Inside');
  await expect(rows(guard, 'inside')).toHaveText([/Omar Bello.*Unit B-12.*Walk-up/]);
  await openTab(resident, 'Unit');
  await expect(rows(resident, 'event')).toHaveText([/Walk-up.*Omar Bello.*North Gate/]);
});

test('10. Offline check-out', async ({ guardPhone: page, estate }) => {
  const pass = await estate.newPass();
  await estate.guard.checkIn(pass);
  await openTab(page, 'Inside');
  await expect(rows(page, 'inside')).toHaveCount(1);
  await page.context().setOffline(true);
  await button(page, 'Check out Lucía Díaz').click();
  await expect(rows(page, 'inside')).toContainText('No connection — action not saved');
  await expect(text(page, /Offline · lists from \d\d:\d\d/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(text(page, /Offline/)).toBeHidden();
  await expect(rows(page, 'inside')).toHaveCount(1);
  expect(await estate.statusOf(pass)).toBe('inside');
});

test('11. Theme and language', async ({ residentPhone: page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Português' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Escuro' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Português' })).toBeChecked();
  await expect(page.getByRole('main').locator('..').first()).toHaveCSS(
    'background-color',
    'rgb(15, 17, 21)',
  );
  await expect(page.locator('html')).toHaveAttribute('lang', 'pt');
});

test('12. Account deletion', async ({ residentPhone: page, estate }) => {
  await openTab(page, 'Settings');
  await button(page, 'Delete my account').click();
  await field(page, 'Type DELETE to confirm').fill('delete');
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Type the word DELETE in capitals.')).toBeVisible();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  await signIn(page, estate.resident);
  await expect(text(page, 'Wrong email or password.')).toBeVisible();
});
