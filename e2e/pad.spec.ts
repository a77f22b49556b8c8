import { MINUTE } from '@estate-pass/contract';
import {
  button,
  confirmation,
  expect,
  field,
  openTab,
  pinField,
  result,
  rows,
  tapPin,
  test as base,
  text,
  typePin,
} from './support/fixtures';

const test = base.extend({
  page: async ({ phone, estate }, provide) =>
    provide(
      await phone({
        as: estate.guard,
        hasTouch: true,
        viewport: { width: 360, height: 640 },
        permissions: ['clipboard-read', 'clipboard-write'],
      }),
    ),
});
const pad = (page) => page.getByTestId('number-pad');

test('two cars by touch alone cost six digits and one tap each', async ({ page, estate }) => {
  for (const visitor_name of ['First', 'Second']) {
    await tapPin(page, (await estate.newPass({ visitor_name })).pin);
    await button(page, 'Confirm').tap();
    await expect(confirmation(page)).toContainText(`${visitor_name} checked in`);
  }
  expect(await estate.logKinds()).toEqual(['check_in', 'check_in']);
});

test('digits keep their order whatever is tapped, and go on leaving the tab', async ({
  page,
  estate,
}) => {
  await estate.givePin(await estate.newPass(), '159479');
  await tapPin(page, '88');
  await openTab(page, 'Log');
  await page.keyboard.type('7');
  await openTab(page, 'Expected');
  await tapPin(page, '1590');
  await button(page, 'Delete digit').tap();
  await pinField(page).tap({ position: { x: 10, y: 20 } });
  await expect(pinField(page)).toHaveAccessibleName('Check in: six-digit PIN · 1 5 9');
  await tapPin(page, '479');
  await expect(result(page)).toContainText('Pass is valid');
});

test('a PIN can be pasted or typed in any numerals, and a longer number is not cut down', async ({
  page,
  estate,
}) => {
  await estate.givePin(await estate.newPass(), '004217');
  const copy = (words) => page.evaluate((value) => navigator.clipboard.writeText(value), words);
  const keys = await page.context().newCDPSession(page);
  await copy('0042179');
  await button(page, 'Paste').tap();
  await expect(text(page, 'A PIN has six digits.')).toBeVisible();
  await copy('PIN: 004 217');
  for (const enter of [
    () => typePin(page, '42').then(() => page.keyboard.press('Control+V')),
    () => button(page, 'Paste').tap(),
    async () => {
      for (const key of '٠٠٤٢١٧')
        await keys.send('Input.dispatchKeyEvent', { type: 'keyDown', key });
    },
  ]) {
    await enter();
    await expect(result(page)).toContainText('Pass is valid');
    await button(page, 'Back').tap();
    await expect(result(page)).toBeHidden();
  }
});

test('the pad folds for a scroll or a search, and is back after each car', async ({
  page,
  server,
  estate,
}) => {
  const passes = [];
  for (let count = 0; count < 12; count += 1)
    passes.push(await estate.newPass({ plate: `KJA ${count}0` }));
  await expect(rows(page, 'expected').first()).toBeVisible();
  await rows(page, 'expected').first().hover();
  await page.mouse.wheel(0, 600);
  await expect(pad(page)).toBeHidden();
  await server.anyone.arrive(passes[11]);
  await expect(page.getByRole('tab', { name: 'Expected · 1 waiting' })).toBeVisible();
  await button(page, 'Number pad').tap();
  await expect(text(page, 'Arrived')).toBeInViewport();

  await field(page, 'Name, unit or plate').tap();
  await page.keyboard.type('kja30');
  await expect(pad(page)).toBeHidden();
  await expect(pinField(page)).toHaveText('');
  await expect(rows(page, 'expected')).toHaveCount(1);
  await pinField(page).tap();
  await typePin(page, passes[3].pin);
  await button(page, 'Confirm').tap();
  await expect(pad(page)).toBeVisible();
  await expect(field(page, 'Name, unit or plate')).toHaveValue('');
});

test("the browser's Back closes a form, then the result, and stays at the gate", async ({
  page,
  server,
  estate,
}) => {
  const pass = await estate.newPass();
  await server.anyone.arrive(pass);
  await estate.resident.answer(pass, 'approve');
  server.advance(121 * MINUTE);
  const back = () => page.evaluate(() => history.back());
  for (let car = 0; car < 2; car += 1) {
    await typePin(page, pass.pin);
    await expect(result(page)).toContainText(/Visitor is late.*Host approved/);
    await button(page, 'Turn away').tap();
    await expect(field(page, 'Reason')).toBeVisible();
    await back();
    await expect(button(page, 'Confirm')).toBeFocused();
    await back();
    await expect(result(page)).toBeHidden();
    await expect(page).toHaveURL(/\/expected$/);
  }
  await button(page, 'Walk-up').tap();
  await button(page, 'Back').tap();
  await expect(pad(page)).toBeVisible();
});

test("a form's button stays above a keyboard that covers the page", async ({ page }) => {
  await button(page, 'Walk-up').tap();
  // As Safari does: the visible part shrinks, and the page does not.
  await page.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', { value: 340 });
    visualViewport.dispatchEvent(new Event('resize'));
  });
  const { y, height } = await button(page, 'Save and admit').boundingBox();
  expect(y + height).toBeLessThanOrEqual(340);
});

test('a long list draws only the rows near the screen, at any height', async ({ page, estate }) => {
  await estate.addPassesLike(await estate.newPass(), 300);
  await expect(text(page, /^Guest/)).toBeVisible();
  for (let height = 630; height < 700; height += 3) {
    await page.setViewportSize({ width: 360, height });
    await page.waitForTimeout(250);
    expect(await rows(page, 'expected').count()).toBeLessThan(12);
  }
});

test('a search shows its first match, however far the list was scrolled', async ({
  page,
  estate,
}) => {
  for (let count = 0; count < 14; count += 1) {
    await estate.newPass();
    await estate.guard.post('/v1/gate/walk-ups', estate.walkUpInput());
  }
  for (const [tab, search] of [
    ['Expected', 'Name, unit or plate'],
    ['Inside', 'Search inside'],
  ]) {
    const first = rows(page, tab.toLowerCase()).first();
    await openTab(page, tab);
    await first.hover();
    await expect(async () => {
      await page.mouse.wheel(0, 400);
      await expect(first).not.toBeInViewport({ timeout: 1000 });
    }).toPass();
    await field(page, search).fill('b-12');
    await expect(first).toBeInViewport({ ratio: 1 });
  }
});
