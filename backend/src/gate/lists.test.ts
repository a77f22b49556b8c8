import { DAY, HOUR, MINUTE } from '@estate-pass/contract';
import { expect } from 'vitest';
import { addEstate } from '../../test/estate';
import { test } from '../../test/fixtures';

const namesOn = async (estate) =>
  (await estate.guard.items('/v1/gate/expected')).map((pass) => pass.visitor_name);

test("Expected holds today's usable passes, waiting visitors first", async ({
  server,
  estate,
  resident,
}) => {
  const midnight = server.now() + 12 * HOUR;
  await estate.newPass({ visitor_name: 'Evening', start: server.now() + 6 * HOUR });
  await estate.newPass({ visitor_name: 'Now' });
  await estate.newPass({ visitor_name: 'Just after midnight', start: midnight + 29 * MINUTE });
  await estate.newPass({ visitor_name: 'Tomorrow', start: midnight + 30 * MINUTE });
  await estate.newPass({ visitor_name: 'South', gate_id: estate.south });
  await resident.answer(await estate.newPass({ visitor_name: 'Cancelled' }), 'cancel');
  await server.anyone.arrive(
    await estate.newPass({ visitor_name: 'Waiting', start: server.now() + 20 * MINUTE }),
  );
  expect(await namesOn(estate)).toEqual(['Waiting', 'Now', 'Evening', 'Just after midnight']);
});

test("a window across the community's midnight is listed on both sides", async ({ server }) => {
  const estate = await addEstate(server, { time_zone: 'America/Los_Angeles' });
  const start = Date.parse('2027-03-04T23:30-08:00');
  await estate.newPass({ start, end: start + 90 * MINUTE });
  for (const [time, count] of [
    ['03T23:45', 0],
    ['04T23:45', 1],
    ['05T00:15', 1],
    ['05T03:00', 0],
  ]) {
    server.setTime(`2027-03-${time}-08:00`);
    expect(await namesOn(estate)).toHaveLength(count);
  }
});

test('Inside ignores dates, and nobody is checked out by a sweep', async ({
  server,
  estate,
  guard,
}) => {
  await guard.checkIn(await estate.newPass());
  server.advance(30 * DAY);
  await server.chores.sweep();
  expect(await guard.items('/v1/gate/inside')).toHaveLength(1);
});

test("a walk-up is inside, in the unit's history, and can leave", async ({
  server,
  estate,
  guard,
  resident,
}) => {
  const visit = (await guard.post('/v1/gate/walk-ups', estate.walkUpInput())).body;
  await guard.post('/v1/gate/notes', { note: 'For guards only' });
  expect(await guard.items('/v1/gate/inside')).toEqual([visit]);
  await guard.checkOut(visit);
  expect((await guard.checkOut(visit)).code).toBe('not_inside');
  expect(await resident.items('/v1/unit/events')).toMatchObject([
    { kind: 'check_out', walkup_id: visit.id },
    { kind: 'walk_up', visitor_name: 'Omar Bello', reason: 'Delivery' },
  ]);

  const foreign = estate.walkUpInput({ unit_id: (await addEstate(server)).unit });
  expect((await guard.post('/v1/gate/walk-ups', foreign)).body.error.message).toBe(
    'unit_id: This was not found.',
  );
});

test('the log pages without gaps while it grows', async ({ guard }) => {
  const notes = Array.from({ length: 70 }, (_, index) => `Note ${index}`);
  for (const note of notes) await guard.post('/v1/gate/notes', { note });
  const first = (await guard.get('/v1/gate/log')).body;
  await guard.post('/v1/gate/notes', { note: 'Newer' });
  const second = (await guard.get(`/v1/gate/log?cursor=${first.next_cursor}`)).body;
  expect([...first.items, ...second.items].map((event) => event.note)).toEqual(notes.reverse());
  expect(second.next_cursor).toBeNull();
});
