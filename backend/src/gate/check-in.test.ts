import { DAY, HOUR, MINUTE } from '@estate-pass/contract';
import { describe, expect } from 'vitest';
import { addEstate } from '../../test/estate';
import { test } from '../../test/fixtures';

test('a guard checks a party in by PIN and later out', async ({ estate, guard, resident }) => {
  const pass = await estate.newPass({ plate: 'KJA 482' });
  expect(pass).toMatchObject({
    status: 'expected',
    revision: 1,
    pin: expect.stringMatching(/^\d{6}$/),
  });

  expect((await guard.lookUp(pass.pin)).body).toMatchObject({
    action: 'check_in',
    pass: {
      id: pass.id,
      visitor_name: 'Lucía Díaz',
      host_name: 'Ana Reis',
      unit_label: 'B-12',
      plate: 'KJA 482',
    },
  });
  expect(await estate.logKinds()).toEqual([]);

  expect((await guard.checkIn(pass)).body).toMatchObject({ id: pass.id, status: 'inside' });
  expect(await guard.items('/v1/gate/inside')).toMatchObject([{ id: pass.id, party_size: 3 }]);
  expect(await guard.items('/v1/gate/expected')).toEqual([]);
  expect((await guard.lookUp(pass.pin)).body.action).toBe('check_out');

  const colleague = await estate.addGuard({ name: 'Lena Park' });
  expect((await colleague.checkOut(pass)).body.status).toBe('departed');
  expect(await guard.items('/v1/gate/inside')).toEqual([]);
  expect(await resident.items('/v1/unit/events')).toMatchObject([
    { kind: 'check_out', pass_id: pass.id, guard_name: 'Lena Park' },
    { kind: 'check_in', pass_id: pass.id, guard_name: 'Sam Okoro', early: false },
  ]);
  expect(await guard.checkOut(pass)).toMatchObject({ status: 409, code: 'not_inside' });
  expect(await guard.lookUp(pass.pin)).toMatchObject({ status: 409, code: 'pass_used' });
});

describe('the wrong gate', () => {
  test('learns nothing and changes nothing, whatever the status', async ({
    server,
    estate,
    guard,
    resident,
  }) => {
    const south = await estate.addGuard({ gate: estate.south });
    const [open, denied, inside] = [
      await estate.newPass(),
      await estate.newPass(),
      await estate.newPass(),
    ];
    await server.anyone.arrive(denied);
    await resident.answer(denied, 'deny');
    await guard.checkIn(inside);

    const refusal = { error: { code: 'wrong_gate', message: 'Pass is for another gate' } };
    for (const pass of [open, denied, inside]) {
      expect((await south.lookUp(pass.pin)).body).toEqual(refusal);
      expect((await south.checkIn(pass)).body).toEqual(refusal);
    }
    expect((await south.checkOut(inside)).status).toBe(404);
    expect(await south.items('/v1/gate/log')).toEqual([]);
    expect(await estate.statusOf(open)).toBe('expected');
  });

  test("another community's PIN is simply unknown", async ({ server, estate }) => {
    const other = await addEstate(server);
    expect((await other.guard.lookUp((await estate.newPass()).pin)).code).toBe('pin_unknown');
  });
});

test('an early visitor needs the flag, and the event records it', async ({
  server,
  estate,
  guard,
}) => {
  const [early, onTime] = [
    await estate.newPass({ start: server.now() + 30 * MINUTE + 1 }),
    await estate.newPass({ start: server.now() + 30 * MINUTE }),
  ];
  expect((await guard.lookUp(early.pin)).body.action).toBe('admit_early');
  expect((await guard.checkIn(early)).code).toBe('too_early');
  await guard.checkIn(early, { admit_early: true });
  await guard.checkIn(onTime, { admit_early: true });
  expect((await guard.items('/v1/gate/log')).map((event) => event.early)).toEqual([false, true]);
});

test('a pass expires two hours after its window, with no sweep', async ({
  server,
  estate,
  guard,
}) => {
  const pass = await estate.newPass();
  server.advance(4 * HOUR - 1);
  expect((await guard.lookUp(pass.pin)).body.action).toBe('check_in');
  server.advance(1);
  expect((await guard.checkIn(pass)).code).toBe('pass_expired');
  expect(await estate.statusOf(pass)).toBe('expired');
  expect(await guard.items('/v1/gate/expected')).toEqual([]);
});

test('the host has ten minutes from the first press of Arrived', async ({
  server,
  estate,
  guard,
}) => {
  const pass = await estate.newPass();
  await server.anyone.arrive(pass);
  server.advance(10 * MINUTE - 1);
  await server.anyone.arrive(pass);
  expect((await guard.checkIn(pass, { admit_early: true })).code).toBe('awaiting_host');
  server.advance(1);
  expect((await guard.checkIn(pass)).status).toBe(200);
});

test('a denial blocks entry and is logged once', async ({ server, estate, guard, resident }) => {
  const pass = await estate.newPass();
  await server.anyone.arrive(pass);
  await resident.answer(pass, 'deny');
  expect(await estate.logKinds()).toEqual([]);
  expect((await guard.lookUp(pass.pin)).code).toBe('host_denied');
  expect((await guard.checkIn(pass)).code).toBe('host_denied');
  expect(await estate.logKinds()).toEqual(['denied']);
  expect(await guard.items('/v1/gate/expected')).toMatchObject([{ status: 'denied' }]);
});

test('a cancellation or an edit after the look-up refuses the confirm', async ({
  estate,
  guard,
  resident,
}) => {
  const [cancelled, edited] = [await estate.newPass(), await estate.newPass()];
  await resident.answer(cancelled, 'cancel');
  await resident.patch(`/v1/passes/${edited.id}`, { party_size: 9 });

  expect((await guard.checkIn(cancelled)).code).toBe('pass_cancelled');
  expect((await guard.checkIn(edited)).body.error).toMatchObject({
    code: 'pass_changed',
    details: { pass: { party_size: 9, revision: 2 } },
  });
  expect(await estate.logKinds()).toEqual([]);
});

test('a PIN keeps its leading zeros', async ({ estate, guard }) => {
  await estate.givePin(await estate.newPass(), '004217');
  for (const pin of ['004217', '004 217', '٠٠٤٢١٧', '००४२१७', '００４２１７'])
    expect((await guard.lookUp(pin)).status).toBe(200);
  for (const pin of ['4217', 4217, 104217, '0042170'])
    expect((await guard.lookUp(pin)).code).toBe('invalid_input');
});

test('an old PIN gets its true reason for seven days', async ({ server, estate, guard }) => {
  const [unused, staying] = [await estate.newPass(), await estate.newPass()];
  await guard.checkIn(staying);
  server.advance(2 * HOUR + 7 * DAY - 1);
  expect((await guard.lookUp(unused.pin)).code).toBe('pass_expired');
  server.advance(1);
  expect((await guard.lookUp(unused.pin)).code).toBe('pin_unknown');
  expect((await guard.lookUp(staying.pin)).body.action).toBe('check_out');
  await guard.checkOut(staying);
  server.advance(7 * DAY - 1);
  expect((await guard.lookUp(staying.pin)).code).toBe('pass_used');
});
