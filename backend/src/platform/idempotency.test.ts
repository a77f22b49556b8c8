import { DAY } from '@estate-pass/contract';
import { expect } from 'vitest';
import { test, times } from '../../test/fixtures';

const key = 'one-action';

test('a repeated write gets the first result, also in parallel and after a restart', async ({
  server,
  estate,
  guard,
}) => {
  const pass = await estate.newPass();
  const answers = await times(10, () => guard.checkIn(pass, {}, { key }));
  await guard.checkOut(pass);
  await server.restart();
  answers.push(await guard.checkIn(pass, {}, { key }));
  expect(new Set(answers.map((answer) => `${answer.status} ${answer.text}`)).size).toBe(1);
  expect(await estate.logKinds()).toEqual(['check_out', 'check_in']);
});

test('a key belongs to one account and one request, and needs a session', async ({
  server,
  estate,
  guard,
}) => {
  const note = (client, text) => client.post('/v1/gate/notes', { note: text }, { key });
  const first = await note(guard, 'First');
  expect((await note(await estate.addGuard(), 'First')).body.id).not.toBe(first.body.id);
  expect((await note(guard, 'Other')).code).toBe('key_reused');
  expect((await note(server.anyone, 'First')).status).toBe(401);
});

test('a refused write leaves its key free, and a look-up is never replayed', async ({
  server,
  estate,
  guard,
  resident,
}) => {
  const pass = await estate.newPass();
  await guard.lookUp(pass.pin, { key: 'look' });
  await server.anyone.arrive(pass);
  expect((await guard.lookUp(pass.pin, { key: 'look' })).code).toBe('awaiting_host');
  expect((await guard.checkIn(pass, {}, { key })).code).toBe('awaiting_host');
  await resident.answer(pass, 'approve');
  expect((await guard.checkIn(pass, {}, { key })).status).toBe(200);
});

test('a receipt says whether a write was saved, and a key lasts 24 hours', async ({
  server,
  estate,
  guard,
}) => {
  const saved = async (client) => (await client.get(`/v1/receipts/${key}`)).body.saved;
  const walkUp = async () =>
    (await guard.post('/v1/gate/walk-ups', estate.walkUpInput(), { key })).body.id;
  expect(await saved(guard)).toBe(false);
  const first = await walkUp();
  expect([await saved(guard), await saved(estate.resident)]).toEqual([true, false]);
  server.advance(DAY - 1);
  expect(await walkUp()).toBe(first);
  server.advance(1);
  expect(await walkUp()).not.toBe(first);
});
