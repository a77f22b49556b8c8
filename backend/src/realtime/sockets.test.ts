import { HOUR } from '@estate-pass/contract';
import { expect } from 'vitest';
import { clientFor } from '../../test/client';
import { addEstate, startTestServer } from '../../test/estate';
import { test } from '../../test/fixtures';
import { closeAccount, moveGuard, reissue } from '../people/actions/lifecycle';

test("a pass's news reaches its unit and its gate; another gate hears only that its count moved", async ({
  server,
  estate,
  guard,
  resident,
}) => {
  const southGuard = await estate.addGuard({ gate: estate.south });
  const neighbour = await estate.addResident({ unit: estate.otherUnit });
  const [atGate, atHome, atSouth, nextDoor] = await Promise.all(
    [guard, resident, southGuard, neighbour].map((person) => person.listen()),
  );
  const pass = await estate.newPass();
  await server.anyone.arrive(pass);
  await resident.answer(pass, 'approve');
  await guard.checkIn(pass);
  await expect.poll(() => atSouth.heard).toHaveLength(1);
  await guard.checkOut(pass);
  await expect.poll(() => atSouth.heard).toHaveLength(2);

  const events = [
    'lists:changed',
    'pass:arrived',
    'pass:answered',
    'pass:checked_in',
    'pass:checked_out',
  ];
  const expected = events.map((event) => [event, { pass_id: pass.id }]);
  for (const { heard } of [atGate, atHome])
    await expect.poll(() => [...heard].sort()).toEqual([...expected].sort());

  const theirs = await estate.newPass({ host: neighbour, gate_id: estate.south });
  const [own, count] = [{ pass_id: theirs.id }, {}].map((payload) => ['lists:changed', payload]);
  await expect.poll(() => nextDoor.heard).toEqual([own]);
  await expect.poll(() => atSouth.heard).toEqual([count, count, own]);
});

test('a moved pass tells both gates, and an expired one its own', async ({
  server,
  estate,
  guard,
  resident,
}) => {
  const north = await guard.listen();
  const south = await (await estate.addGuard({ gate: estate.south })).listen();
  const pass = await estate.newPass();
  await resident.patch(`/v1/passes/${pass.id}`, { gate_id: estate.south });
  await expect.poll(() => [north.heard.length, south.heard.length]).toEqual([2, 1]);
  server.advance(4 * HOUR);
  await server.chores.sweep();
  await expect.poll(() => [north.heard.length, south.heard.length]).toEqual([2, 2]);
});

test('a socket needs a session', async ({ server }) => {
  for (const token of [undefined, 'guess', { length: 1 }]) {
    await expect(clientFor(server.url, token).listen()).rejects.toThrow('unauthenticated');
  }
});

test.for([
  ['signs out', (_estate, guard) => guard.delete('/v1/sessions/current')],
  ['is closed', (estate, guard) => estate.act(closeAccount, guard.id)],
  ['is reissued', (estate, guard) => estate.act(reissue, guard.id)],
  ['changes gate', (estate, guard) => estate.act(moveGuard, guard.id, estate.south)],
])('the socket drops when its guard %s', async ([, change], { estate, guard, resident }) => {
  const [{ socket }, bystander] = [await guard.listen(), await resident.listen()];
  await change(estate, guard);
  await expect.poll(() => socket.connected).toBe(false);
  expect(bystander.socket.connected).toBe(true);
});

test("an arrival is pushed to the unit's registered phones", async () => {
  const sent = [];
  const server = await startTestServer({
    push: { send: async (...message) => void sent.push(message) },
  });
  const estate = await addEstate(server);
  await estate.resident.patch('/v1/me', { push_token: 'home' });
  await (
    await estate.addResident({ unit: estate.otherUnit })
  ).patch('/v1/me', { push_token: 'next door' });
  const pass = await estate.newPass();
  await server.anyone.arrive(pass);
  await expect.poll(() => sent).toEqual([['home', { event: 'pass:arrived', pass_id: pass.id }]]);
  await server.close();
});
