import AxeBuilder from '@axe-core/playwright';
import { expect, test as base } from '@playwright/test';
import { PASSWORD } from '../../backend/test/client';
import { addEstate, startTestServer } from '../../backend/test/estate';
import { WEB_ROOT } from '../../scripts/build-app';
import { startFaultyProxy } from './faulty-proxy';

export { expect };

export const PHONE = { viewport: { width: 360, height: 740 }, locale: 'en-GB', timezoneId: 'UTC' };

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByLabel(name, { exact: true });
export const text = (page, words) => page.getByText(words).filter({ visible: true }).first();
export const card = (page, words) => page.getByRole('button', { name: words });
export const agree = (page) => page.once('dialog', (question) => question.accept());
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const pinField = (page) => page.getByTestId('pin-digits');
export const result = (page) => page.getByTestId('result');
export const mainActions = (page) => result(page).getByTestId('main-actions').getByRole('button');
export const confirmation = (page) => page.getByTestId('confirmation').filter({ visible: true });
export const rows = (page, kind) => page.getByTestId(`${kind}-row`).filter({ visible: true });

export async function signIn(page, { email, password = PASSWORD }) {
  await page.locator('input[autocomplete=email]').fill(email);
  await page.locator('input[type=password]').fill(password);
  await page.keyboard.press('Enter');
}

export async function typePin(page, pin) {
  await expect(result(page)).toBeHidden();
  await expect(page.getByRole('tab').first()).toHaveAttribute('aria-selected', 'true');
  await expect(pinField(page)).toBeVisible();
  await page.keyboard.type(pin);
}

export async function tapPin(page, pin) {
  for (const digit of pin) await button(page, digit).tap();
}

export async function seriousAxeFindings(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

export const test = base.extend({
  server: async ({ browserName: _ }, provide) => {
    const server = await startTestServer({ running: true, webRoot: WEB_ROOT });
    await provide(server);
    await server.close();
  },
  estate: async ({ server }, provide) => provide(await addEstate(server)),

  network: async ({ server }, provide) => {
    const network = await startFaultyProxy(server.url);
    await provide(network);
    network.close();
  },

  /** Opens a phone of its own. Any script error or request to another host fails the test. */
  phone: async ({ browser, server }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async ({ as = undefined, url = server.url, ...options } = {}) => {
      const context = await browser.newContext({ ...PHONE, serviceWorkers: 'block', ...options });
      contexts.push(context);
      const page = await context.newPage();
      const watchHost = (request) => {
        const { host, protocol } = new URL(request.url());
        if (protocol !== 'data:' && host !== new URL(url).host) faults.push(request.url());
      };
      page.on('request', watchHost).on('websocket', watchHost);
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on(
        'console',
        (line) => line.text().includes('Content Security Policy') && faults.push(line.text()),
      );
      await page.goto(url);
      if (as) {
        await signIn(page, as);
        await expect(page.getByRole('tablist')).toBeVisible();
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
  guardPhone: async ({ phone, estate }, provide) => provide(await phone({ as: estate.guard })),
  residentPhone: async ({ phone, estate }, provide) =>
    provide(await phone({ as: estate.resident })),
});
