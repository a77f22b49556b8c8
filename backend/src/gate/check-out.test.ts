import { DAY, HOUR, MINUTE } from '@estate-pass/contract';
import { describe, expect } from 'vitest';
import { addEstate, iso } from '../../test/estate';
import { everyStoredValue, test } from '../../test/fixtures';

const walkUp = async (estate, guard, details = {}) =>
  (await guard.post('/v1/gate/walk-ups', estate.walkUpInput(details))).body;
const pageOf = async (server, { link }) => (await server.anyone.get(new URL(link).pathname)).text;

describe('any gate is an exit', () => {
  test('which learns only that it worked, while the others see where', async ({
    server,
    estate,
    guard,
    southGuard,
    resident,
  }) => {
    const pass = await estate.newPass({ plate: 'KJA 482' });
    const listener = await southGuard.listen();
    expect((await southGuard.exit({ pin: pass.pin })).body).toEqual({
      error: { code: 'not_inside', message: 'This party is not inside.' },
    });
    await guard.checkIn(pass);
    const inside = await southGuard.get('/v1/gate/inside');
    expect(inside.body).toMatchObject({ items: [], elsewhere: { parties: 1, people: 3 } });
    await expect.poll(() => listener.heard).toHaveLength(1);

    const exit = await southGuard.exit({ pin: pass.pin });
    expect(exit.body).toEqual({ status: 'departed', event_id: expect.any(String) });
    expect(await guard.items('/v1/gate/inside')).toEqual([]);
    const seen = { kind: 'check_out', gate_name: 'South Gate', visitor_name: 'Lucía Díaz' };
    expect((await guard.items('/v1/gate/log'))[0]).toMatchObject({ ...seen, undo_until: null });
    expect((await resident.items('/v1/unit/events'))[0]).toMatchObject(seen);
    expect(await pageOf(server, pass)).toMatch(/Checked out.*12:00 · South Gate/);
    await expect.poll(() => listener.heard).toHaveLength(3);

    const undo = await southGuard.undo(exit.body);
    const log = await southGuard.get('/v1/gate/log');
    expect(log.body.items).toMatchObject([
      { undoes: 'check_out', withheld: true },
      { kind: 'check_out', undone: true, withheld: true, party_size: null },
    ]);
    await expect.poll(() => listener.heard).toEqual(Array(5).fill(['lists:changed', {}]));
    const learnt = [inside, exit, undo, log].map(({ text }) => text).join();
    for (const secret of ['Lucía', 'Ana Reis', 'B-12', 'KJA', 'North', pass.id, estate.north])
      expect(learnt).not.toContain(secret);
    expect(await guard.items('/v1/gate/inside')).toMatchObject([{ id: pass.id }]);
  });

  test('and shares the PIN lock', async ({ estate, guard, southGuard }) => {
    const pass = await estate.newPass();
    await guard.checkIn(pass);
    const [first, second, ...rest] = await estate.unusedPins(5);
    await southGuard.lookUp(first);
    await southGuard.turnAway({ pin: second });
    const codes = [];
    for (const pin of [...rest, pass.pin]) codes.push((await southGuard.exit({ pin })).code);
    expect(codes).toEqual(['pin_unknown', 'pin_unknown', 'pin_locked', 'pin_locked']);
  });

  test("for a walk-up, which every gate lists after its own, but not another community's", async ({
    server,
    estate,
    guard,
    southGuard,
  }) => {
    const own = await walkUp(estate, southGuard);
    server.advance(MINUTE);
    const visit = await walkUp(estate, guard);
    expect(visit.due_at).toBe(iso(server.now() + 12 * HOUR));
    expect(await southGuard.items('/v1/gate/inside')).toEqual([own, visit]);
    expect((await (await addEstate(server)).guard.checkOut(visit)).status).toBe(404);
    expect((await southGuard.checkOut(visit)).body).toMatchObject({ visitor_name: 'Omar Bello' });
    expect(await estate.logKinds()).toEqual(['check_out', 'walk_up']);
  });

  test('and the entry gate pages both gates’ events without gaps', async ({
    estate,
    guard,
    southGuard,
  }) => {
    for (let count = 0; count < 55; count += 1)
      await southGuard.checkOut(await walkUp(estate, guard));
    const kinds = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await guard.get(`/v1/gate/log?cursor=${cursor}`);
      kinds.push(...body.items.map(({ kind }) => kind));
      cursor = body.next_cursor;
    }
    expect(kinds).toEqual(Array(55).fill(['check_out', 'walk_up']).flat());
  });
});

test('what is entered afterwards keeps both times', async ({ server, estate, guard, resident }) => {
  const pass = await estate.newPass();
  const [cameAt, leftAt] = [iso(server.now() + 5 * MINUTE), iso(server.now() + 25 * MINUTE)];
  server.advance(40 * MINUTE);
  await guard.checkIn(pass, { happened_at: cameAt });
  expect((await guard.exit({ visit_id: pass.id, happened_at: leftAt })).body).toMatchObject({
    entered_at: cameAt,
    exited_at: leftAt,
  });
  expect((await walkUp(estate, guard, { happened_at: cameAt })).entered_at).toBe(cameAt);

  const at = iso(server.now());
  const times = [cameAt, leftAt, cameAt].map((happened_at) => ({ at, happened_at }));
  expect(await guard.items('/v1/gate/log')).toMatchObject(times);
  expect((await resident.get(`/v1/passes/${pass.id}`)).body).toMatchObject({
    checked_in_at: cameAt,
    checked_out_at: leftAt,
    events: times.slice(0, 2),
  });
  expect(await pageOf(server, pass)).toContain('12:05 · North Gate · Entered afterwards (12:40)');
});

test('a bad time or a bad mix of fields is named, and changes nothing', async ({
  server,
  estate,
  guard,
}) => {
  const [pass, unused] = [await estate.newPass(), await estate.newPass()];
  await guard.checkIn(pass);
  const [wrongPin] = await estate.unusedPins(1);
  const ago = (ms) => ({ happened_at: iso(server.now() - ms) });
  const visit_id = pass.id;
  const before = await everyStoredValue(server);
  for (const [answer, message] of [
    [guard.checkIn(unused, ago(-1)), 'happened_at: This time has not come yet.'],
    [guard.checkIn(unused, ago(12 * HOUR + 1)), 'happened_at: This can be at most 12 hours ago.'],
    [guard.checkIn(unused, { happened_at: '11:40' }), 'happened_at: Enter a full date and time.'],
    [guard.post('/v1/gate/walk-ups', estate.walkUpInput(ago(-1))), 'has not come yet'],
    [guard.exit({ pin: wrongPin, ...ago(-1) }), 'has not come yet'],
    [guard.exit({ visit_id, ...ago(1) }), 'An exit cannot come before its entry.'],
    [guard.exit({ visit_id, unseen: true, ...ago(0) }), 'An exit that was not seen has no time.'],
    [guard.exit({}), 'Give visit_id or pin.'],
    [guard.turnAway(unused, ' '), 'reason: This is required.'],
    [guard.undo({ event_id: 'last' }), 'event_id: This is not a valid id.'],
  ]) {
    expect(await answer).toMatchObject({ status: 400, text: expect.stringContaining(message) });
  }
  expect(await everyStoredValue(server)).toBe(before);
  expect((await guard.checkIn(unused, ago(12 * HOUR))).status).toBe(200);
});

test('a backdated check-in is still decided as of now', async ({ server, estate, guard }) => {
  const pass = await estate.newPass();
  server.advance(4 * HOUR);
  const happened_at = pass.window_start;
  expect((await guard.checkIn(pass, { happened_at })).code).toBe('pass_expired');
});

test('an exit not seen claims no time anywhere', async ({ server, estate, guard, resident }) => {
  const pass = await estate.newPass();
  await guard.checkIn(pass);
  server.advance(9 * DAY);
  expect((await guard.exit({ visit_id: pass.id, unseen: true })).body).toMatchObject({
    status: 'departed',
    exited_at: null,
  });
  const mark = { kind: 'check_out', unseen: true, happened_at: null };
  expect((await guard.items('/v1/gate/log'))[0]).toMatchObject(mark);
  expect((await resident.get(`/v1/passes/${pass.id}`)).body).toMatchObject({
    status: 'departed',
    checked_out_at: null,
    events: [{ kind: 'check_in' }, mark],
  });
  expect(await pageOf(server, pass)).toContain('Exit not seen');
  expect((await guard.lookUp(pass.pin)).code).toBe('pass_used');
});

test("one action closes this gate's parties that are more than a day overdue", async ({
  server,
  estate,
  guard,
  southGuard,
}) => {
  await walkUp(estate, guard);
  const elsewhere = await walkUp(estate, southGuard);
  await guard.checkIn(await estate.newPass());
  server.advance(1);
  const recent = await walkUp(estate, guard);
  server.advance(12 * HOUR + DAY);
  expect((await guard.post('/v1/gate/overdue-check-outs')).body).toEqual({ parties: 2 });
  expect(await guard.items('/v1/gate/inside')).toEqual([recent, elsewhere]);
  const log = await guard.items('/v1/gate/log');
  expect(log.map(({ unseen }) => unseen)).toEqual([true, true, false, false, false]);
});

test('each new write survives a lost reply', async ({ server, estate, guard, southGuard }) => {
  const pass = await estate.newPass();
  async function twice(client, path, body) {
    const send = () => client.post(`/v1/gate/${path}`, body, { key: path });
    const [first, events] = [await send(), await server.rows('gate_events')];
    expect([first.status, (await send()).text]).toEqual([200, first.text]);
    expect((await client.get(`/v1/receipts/${path}`)).body.saved).toBe(true);
    expect(await server.rows('gate_events')).toEqual(events);
    return first.body;
  }
  await twice(guard, 'refusals', { pin: pass.pin, reason: 'No ID' });
  await twice(guard, 'check-ins', { ...pass, happened_at: iso(server.now() - MINUTE) });
  await twice(southGuard, 'corrections', await twice(southGuard, 'check-outs', { pin: pass.pin }));
  server.advance(2 * DAY);
  expect(await twice(guard, 'overdue-check-outs')).toEqual({ parties: 1 });
});
