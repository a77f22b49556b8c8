import { MINUTE } from '@estate-pass/contract';
import { expect } from 'vitest';
import { clientFor, PASSWORD } from '../../test/client';
import { tally, test } from '../../test/fixtures';

async function missTimes(estate, count) {
  const answers = [];
  for (const pin of await estate.unusedPins(count)) answers.push(await estate.guard.lookUp(pin));
  return answers;
}
const triesLeft = (answer) => answer.body.error.details.tries_left;

test('the fifth wrong PIN locks for five minutes and clears the count', async ({
  server,
  estate,
  guard,
}) => {
  const pass = await estate.newPass();
  const answers = await missTimes(estate, 5);
  expect(answers.slice(0, 4).map(triesLeft)).toEqual([4, 3, 2, 1]);
  expect(answers[4]).toMatchObject({ status: 429, code: 'pin_locked' });
  expect(answers[4].headers.get('retry-after')).toBe('300');

  server.advance(5 * MINUTE - 1);
  const [wrong] = await missTimes(estate, 1);
  expect((await guard.lookUp(pass.pin)).body).toEqual(wrong.body);
  expect((await guard.checkIn(pass)).body).toEqual(wrong.body);
  server.advance(1);
  expect((await guard.lookUp(pass.pin)).status).toBe(200);
  expect((await missTimes(estate, 1)).map(triesLeft)).toEqual([4]);
  expect(
    (await server.rows('audit_entries')).filter((entry) => entry.action === 'pin_locked'),
  ).toHaveLength(1);
});

test('the ten minutes roll, and a right PIN resets nothing', async ({ server, estate, guard }) => {
  await missTimes(estate, 2);
  server.advance(6 * MINUTE);
  await missTimes(estate, 2);
  await guard.lookUp((await estate.newPass()).pin);
  server.advance(4 * MINUTE);
  expect((await missTimes(estate, 1)).map(triesLeft)).toEqual([2]);
});

test('refusals of real passes, malformed input and replays do not count', async ({
  estate,
  guard,
  resident,
}) => {
  const [elsewhere, cancelled] = [
    await estate.newPass({ gate_id: estate.south }),
    await estate.newPass(),
  ];
  await resident.answer(cancelled, 'cancel');
  const [wrong] = await estate.unusedPins(1);
  for (let round = 0; round < 6; round += 1) {
    for (const pin of [elsewhere.pin, cancelled.pin, '12ab']) await guard.lookUp(pin);
    expect(triesLeft(await guard.lookUp(wrong, { key: 'same' }))).toBe(4);
  }
  expect(triesLeft(await guard.checkIn({ pin: wrong, revision: 1 }))).toBe(3);
});

test('the lock is per guard, and outlives a restart and a sign-out', async ({
  server,
  estate,
  guard,
}) => {
  const pass = await estate.newPass();
  await missTimes(estate, 5);
  await guard.delete('/v1/sessions/current');
  await server.restart();

  const { token, account } = (
    await server.anyone.post('/v1/sessions', { email: guard.email, password: PASSWORD })
  ).body;
  expect(Date.parse(account.pin_locked_until)).toBe(server.now() + 5 * MINUTE);
  expect((await clientFor(server.url, token).lookUp(pass.pin)).code).toBe('pin_locked');
  expect((await (await estate.addGuard()).lookUp(pass.pin)).status).toBe(200);
});

test('check-outs, walk-ups and notes work during the lock', async ({ estate, guard }) => {
  const pass = await estate.newPass();
  await guard.checkIn(pass);
  await missTimes(estate, 5);
  await guard.checkOut(pass);
  await guard.post('/v1/gate/walk-ups', estate.walkUpInput());
  await guard.post('/v1/gate/notes', { note: 'Locked out' });
  expect(await estate.logKinds()).toEqual(['note', 'walk_up', 'check_out', 'check_in']);
});

test('of 50 simultaneous wrong PINs, five are evaluated', async ({ server, estate, guard }) => {
  const pins = await estate.unusedPins(50);
  const answers = await Promise.all(
    pins.map((pin, index) => (index % 2 ? guard.lookUp(pin) : guard.checkIn({ pin, revision: 1 }))),
  );
  expect(tally(answers)).toEqual({ pin_unknown: 4, pin_locked: 46 });
  // Only an evaluated try is stored for replay.
  expect(await server.rows('idempotency_keys')).toHaveLength(5);
});
