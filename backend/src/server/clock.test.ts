import { DAY, HOUR, MINUTE } from '@estate-pass/contract';
import { expect } from 'vitest';
import { addEstate, startTestServer } from '../../test/estate';
import { test } from '../../test/fixtures';

test('a clock that was a year ahead takes nothing with it', async ({ server, estate, guard }) => {
  const pass = await estate.newPass();
  const walkUp = () => guard.post('/v1/gate/walk-ups', estate.walkUpInput(), { key: 'once' });
  const first = await walkUp();
  server.advance(365 * DAY);
  await server.restart();
  for (const chore of Object.values(server.chores)) await chore();
  expect((await guard.get('/v1/me')).body.error.details).toEqual({ expired: true });
  server.advance(-365 * DAY);
  expect((await walkUp()).body).toEqual(first.body);
  expect((await guard.checkIn(pass)).status).toBe(200);
  expect(await estate.logKinds()).toEqual(['check_in', 'walk_up']);
});

test('an hour back, a lock, a throttle and a wait last no longer than they should', async ({
  server,
  estate,
  guard,
}) => {
  const pass = await estate.newPass();
  await server.anyone.arrive(pass);
  for (const pin of await estate.unusedPins(5)) await guard.lookUp(pin);
  const signIn = () =>
    server.anyone.post('/v1/sessions', { email: 'x@example.com', password: 'wrong' });
  for (let count = 0; count < 10; count += 1) await signIn();
  server.advance(-HOUR);
  await server.chores.watchClock();
  expect((await guard.lookUp(pass.pin)).headers.get('retry-after')).toBe('300');
  server.advance(15 * MINUTE);
  expect([(await guard.lookUp(pass.pin)).status, (await signIn()).status]).toEqual([200, 401]);
});

test('an hour back, the rate limit starts afresh', async ({ onTestFinished }) => {
  const server = await startTestServer({ env: { RATE_LIMIT_PER_MINUTE: '2' } });
  onTestFinished(server.close);
  const { guard } = await addEstate(server);
  const note = async () => (await guard.post('/v1/gate/notes', { note: 'Quiet' })).status;
  expect([await note(), await note(), await note()]).toEqual([200, 200, 429]);
  server.advance(-HOUR);
  expect(await note()).toBe(200);
});

test.for([false, true])(
  'an hour back, the log keeps its order (restart: %s)',
  async (restarts, { server, estate, guard }) => {
    const pass = await estate.newPass();
    await guard.checkIn(pass);
    server.advance(-HOUR);
    if (restarts) await server.restart();
    const exit = (await guard.checkOut(pass)).body;
    server.advance(MINUTE);
    await guard.post('/v1/gate/notes', { note: 'Quiet' });
    expect(await estate.logKinds()).toEqual(['note', 'check_out', 'check_in']);
    expect(exit.exited_at).toBe(exit.entered_at);
  },
);
