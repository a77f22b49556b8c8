import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from '../backend/test/estate';
import { addServiceWorker, filesUnder, WEB_ROOT } from '../scripts/build-app';
import {
  button,
  expect,
  field,
  result,
  rows,
  test as base,
  text,
  typePin,
} from './support/fixtures';
import { startSlowLink, TWO_G } from './support/slow-link';

const test = base.extend({
  webRoot: async ({ browserName: _ }, provide) => {
    const root = mkdtempSync(join(tmpdir(), 'estate-pass-web-'));
    cpSync(WEB_ROOT, root, { recursive: true });
    await provide(root);
    rmSync(root, { recursive: true });
  },
  server: async ({ webRoot }, provide) => {
    const server = await startTestServer({ running: true, webRoot });
    await provide(server);
    await server.close();
  },
  link: async ({ server }, provide) => {
    const link = await startSlowLink(server.url);
    await provide(link);
    link.close();
  },
  page: async ({ phone, link, estate }, provide) => {
    const page = await phone({ as: estate.guard, url: link.url, serviceWorkers: 'allow' });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await provide(page);
  },
});

const cachedPaths = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

/** Turns the folder into the next release, whose bundle has a new name and sets `window.release`. */
async function buildNextRelease(root) {
  for (const file of filesUnder(root).filter((name) => /\.(br|gz)$/.test(name))) rmSync(file);
  const bundle = filesUnder(root).find((name) => /_expo.*\.js$/.test(name));
  const renamed = (name) => name.replace(/index-[0-9a-f]{32}/, `index-${'2'.repeat(32)}`);
  writeFileSync(renamed(bundle), `window.release = 2;${readFileSync(bundle, 'utf8')}`);
  rmSync(bundle);
  writeFileSync(join(root, 'index.html'), renamed(readFileSync(join(root, 'index.html'), 'utf8')));
  await addServiceWorker(root);
  return renamed(bundle);
}

test('the app installs, and a cold start with no connection shows its lists', async ({
  page,
  link,
  estate,
}) => {
  const session = await page.context().newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  const pass = await estate.newPass({ visitor_name: 'Иван Díaz' });
  await expect(rows(page, 'expected')).toHaveCount(1);
  const pages = [new URL(pass.link).pathname, '/console', '/delete-account', '/v1/me'];
  for (const path of pages)
    expect((await page.goto(link.url + path)).fromServiceWorker()).toBe(false);
  for (const path of await cachedPaths(page)) expect(path).toMatch(/\.(html|js|woff2|png)$/);

  link.cut();
  await session.send('Network.clearBrowserCache');
  const restarted = await page.context().newPage();
  await page.close();
  await restarted.goto(`${link.url}/expected`);
  await expect(text(restarted, /Offline · lists from/)).toBeVisible();
  await expect(rows(restarted, 'expected')).toHaveText([/Иван Díaz/]);
  expect(await restarted.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual(
    Array(4).fill('loaded'),
  );
});

test('a new release waits for the car and the form, and one that fails to arrive strands nobody', async ({
  page,
  server,
  webRoot,
  estate,
}) => {
  const release = () => page.evaluate(() => window.release ?? 1).catch(() => 'restarting');
  const bundle = await buildNextRelease(webRoot);
  const code = readFileSync(bundle);
  rmSync(bundle);
  await server.restart();
  await page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.ready).update();
    if (installing)
      await new Promise((resolve) => installing.addEventListener('statechange', resolve));
  });
  await page.clock.install();
  await page.reload();
  await typePin(page, (await estate.newPass()).pin);
  await expect(result(page)).toContainText('Pass is valid');

  writeFileSync(bundle, code);
  const takenOver = page.evaluate(
    () =>
      new Promise((resolve) =>
        navigator.serviceWorker.addEventListener('controllerchange', () => resolve()),
      ),
  );
  await server.restart();
  await takenOver;
  await page.clock.fastForward(20_000);
  await button(page, 'Confirm').click();
  await button(page, 'Walk-up').click();
  await field(page, 'Visitor name').fill('Omar');
  await page.clock.fastForward(20_000);
  await expect(field(page, 'Visitor name')).toHaveValue('Omar');
  expect(await release()).toBe(1);

  page.once('dialog', (question) => question.accept());
  await button(page, 'Back').click();
  await page.clock.fastForward(20_000);
  await expect.poll(release).toBe(2);
  await expect(page.getByRole('heading', { name: 'North Gate' })).toBeVisible();
});

test('on 2G a long list arrives, the app is never Offline, and a PIN is answered meanwhile', async ({
  page,
  link,
  server,
  estate,
}) => {
  const pass = await estate.newPass();
  await expect(rows(page, 'expected')).toHaveCount(1);
  await page.evaluate(() => {
    const look = () => (window.wasOffline ||= document.body.innerText.includes('Offline'));
    new MutationObserver(look).observe(document.body, { childList: true, subtree: true });
  });
  Object.assign(link, TWO_G);
  await estate.addPassesLike(pass, 2000);
  await typePin(page, pass.pin);
  await expect(result(page)).toContainText('Pass is valid');
  await button(page, 'Confirm').click();
  await expect(result(page)).toBeHidden();
  await field(page, 'Name, unit or plate').fill('guest 1999');
  await expect(rows(page, 'expected')).toHaveCount(1, { timeout: 120_000 });
  expect([
    await page.evaluate(() => window.wasOffline),
    await server.rows('gate_events'),
  ]).toMatchObject([false, [{ kind: 'check_in' }]]);
});

test("a resident's list that needs more than five seconds still arrives", async ({
  phone,
  link,
  estate,
}) => {
  const page = await phone({ as: estate.resident, url: link.url });
  await expect(text(page, 'No passes yet')).toBeVisible();
  await page.context().setOffline(true);
  for (let count = 0; count < 30; count += 1) {
    const vehicle_desc = Array.from({ length: 50 }, () => crypto.randomUUID()).join();
    await estate.newPass({ vehicle_desc });
  }
  Object.assign(link, { bitsPerSecond: 30_000 });
  await page.context().setOffline(false);
  await expect(text(page, 'Lucía Díaz')).toBeVisible({ timeout: 90_000 });
});
