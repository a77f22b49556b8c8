import { HOUR, MINUTE } from '@estate-pass/contract';
import { expect } from 'vitest';
import { addEstate } from '../../test/estate';
import { test } from '../../test/fixtures';

const open = (server, pass, headers = {}) =>
  server.anyone.get(new URL(pass.link).pathname, { headers });

test('the page is small, private and unchanged by being opened', async ({ server }) => {
  const estate = await addEstate(server, { name: `<b>${'é'.repeat(113)}</b>` });
  const pass = await estate.newPass({ visitor_phone: 'MARKER' });
  await server.anyone.send('HEAD', new URL(pass.link).pathname);
  await server.anyone.get(`${new URL(pass.link).pathname}/arrive`);
  const { text, headers } = await open(server, pass);

  expect(Buffer.byteLength(text)).toBeLessThan(15_000);
  for (const fact of [
    pass.pin,
    'North Gate',
    'B-12',
    'Today 12:00–14:00',
    'one entry',
    '&lt;b&gt;é',
  ])
    expect(text).toContain(fact);
  expect(text).not.toMatch(/MARKER|<b>/);
  expect(/<title>.*<\/title>/.exec(text)[0]).not.toMatch(new RegExp(`B-12|${pass.pin}`));
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex',
  });
  expect(await estate.statusOf(pass)).toBe('expected');
});

test('Arrived is refused outside its allowance, and the PIN goes once the pass is over', async ({
  server,
  estate,
}) => {
  const pass = await estate.newPass({ start: server.now() + HOUR });
  expect((await server.anyone.arrive(pass)).code).toBe('too_early');
  expect((await open(server, pass)).text).toMatch(/<button disabled>.*from 12:30/);
  server.advance(3 * HOUR + MINUTE);
  expect((await server.anyone.arrive(pass)).code).toBe('too_late');
  expect((await open(server, pass)).text).toContain(`>${pass.pin}<`);
  server.advance(2 * HOUR);
  const { text } = await open(server, pass);
  expect(text).toContain('This pass has expired.');
  expect(text).not.toContain(`>${pass.pin}<`);
});

test("the page speaks the browser's language, else the community's", async ({ server }) => {
  const pass = await (await addEstate(server, { locale: 'pt' })).newPass();
  expect(
    (await open(server, pass, { 'accept-language': 'de, fr-CA;q=0.8, en;q=0.5' })).text,
  ).toContain('Je suis là');
  expect((await open(server, pass, { 'accept-language': 'de' })).text).toContain('Cheguei');
});

test('an unknown link gets a friendly page', async ({ server }) => {
  for (const token of ['0'.repeat(32), 'short', '%00']) {
    expect(await server.anyone.get(`/p/${token}`)).toMatchObject({
      status: 404,
      text: expect.stringContaining('This pass link does not work'),
    });
  }
});
