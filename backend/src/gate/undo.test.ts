import { HOUR, MINUTE } from '@estate-pass/contract';
import { expect } from 'vitest';
import { addEstate } from '../../test/estate';
import { test } from '../../test/fixtures';
import { closeAccount, reissue } from '../people/actions/lifecycle';

test('an undone check-out stays in the log, marked, with a note of who undid it', async ({
  server,
  estate,
  guard,
  resident,
}) => {
  const pass = await estate.newPass();
  const entry = (await guard.checkIn(pass)).body;
  const exit = (await guard.checkOut(pass)).body;
  const page = async () => (await server.anyone.get(new URL(pass.link).pathname)).text;
  expect(await page()).toContain('data-follow="');
  expect((await guard.undo(entry)).code).toBe('not_undoable');

  server.advance(10 * MINUTE - 1);
  const colleague = await estate.addGuard({ name: 'Ivo Costa' });
  const note = (await colleague.undo(exit)).body;
  expect(await guard.items('/v1/gate/log')).toMatchObject([
    { id: note.id, kind: 'note', note: 'Check-out undone by Ivo Costa', undoes: 'check_out' },
    { kind: 'check_out', undone: true, undo_until: null },
    { kind: 'check_in', undone: false, undo_until: expect.any(String) },
  ]);
  const marks = [{ undone: true }, { undone: false }];
  expect(await resident.items('/v1/unit/events')).toMatchObject(marks);
  expect(await resident.items('/v1/passes')).toMatchObject([
    { status: 'inside', checked_out_at: null, events: marks.reverse() },
  ]);
  expect(await page()).toMatch(new RegExp(`${pass.pin}.*Checked out.*Undone`));
  expect((await guard.lookUp(pass.pin)).body.pass.admitted_by).toBe('Sam Okoro');

  for (const event_id of [note.id, exit.event_id])
    expect((await guard.undo({ event_id })).code).toBe('not_undoable');
  server.advance(1);
  expect((await guard.undo(entry)).code).toBe('too_late_to_undo');
});

test('only the gate that recorded a movement undoes it', async ({
  server,
  estate,
  guard,
  southGuard,
}) => {
  const pass = await estate.newPass();
  const refusal = (await guard.turnAway(pass)).body;
  const note = (await guard.post('/v1/gate/notes', { note: 'Quiet' })).body;
  const entry = (await guard.checkIn(pass)).body;
  for (const stranger of [southGuard, (await addEstate(server)).guard])
    expect((await stranger.undo(entry)).status).toBe(404);
  const exit = (await southGuard.exit({ pin: pass.pin })).body;
  for (const event_id of [exit.event_id, refusal.id, note.id])
    expect((await guard.undo({ event_id })).code).toBe('not_undoable');
});

test.for([
  ['expected', 'nothing', 'expected'],
  ['arrived_pending', 'nothing', 'arrived_pending'],
  ['approved', 'nothing', 'approved'],
  ['expected', 'expiry', 'expired'],
  ['expected', 'a reissue', 'expected'],
  ['expected', 'a closure', 'cancelled'],
  ['approved', 'a closure', 'expired'],
  ['expected', 'a deletion', 'cancelled'],
])(
  'undoing the check-in of an %s pass after %s leaves it %s',
  async ([before, meanwhile, after], { server, estate, guard }) => {
    const host = await estate.addResident();
    const pass = await estate.newPass({ host });
    if (before !== 'expected') await server.anyone.arrive(pass);
    if (before === 'approved') await host.answer(pass, 'approve');
    server.advance(4 * HOUR - MINUTE);
    const entry = (await guard.checkIn(pass)).body;
    expect((await guard.items('/v1/gate/log'))[0].unanswered).toBe(before === 'arrived_pending');
    await {
      nothing: () => undefined,
      expiry: () => server.advance(MINUTE),
      'a reissue': () => estate.act(reissue, host.id),
      'a closure': () => estate.act(closeAccount, host.id),
      'a deletion': () => host.delete('/v1/me'),
    }[meanwhile]();

    expect((await guard.undo(entry)).status).toBe(200);
    expect(await estate.resident.items('/v1/passes')).toMatchObject([
      { status: after, checked_in_at: null },
    ]);
    expect(await guard.items('/v1/gate/inside')).toEqual([]);
  },
);

test('turning away leaves the pass alone, and its reason stays with the guards', async ({
  server,
  estate,
  guard,
  southGuard,
  resident,
}) => {
  const pass = await estate.newPass({ plate: 'OLD 1' });
  expect((await southGuard.turnAway(pass)).code).toBe('wrong_gate');
  const event = { kind: 'denied', turned_away: true, pass_id: pass.id, plate: 'OLD 1' };
  expect((await guard.turnAway(pass, 'SECRET')).body).toMatchObject({ ...event, reason: 'SECRET' });
  expect(await resident.items('/v1/unit/events')).toMatchObject([event]);
  for (const path of ['/v1/unit/events', '/v1/passes', new URL(pass.link).pathname]) {
    const { text } = await resident.get(path);
    expect(text).toMatch(/"turned_away":true|Turned away/);
    expect(text).not.toContain('SECRET');
  }

  await resident.patch(`/v1/passes/${pass.id}`, { plate: 'NEW 2', gate_id: estate.south });
  server.advance(MINUTE);
  expect((await southGuard.checkIn({ ...pass, revision: 2 })).status).toBe(200);
  expect(await guard.items('/v1/gate/log')).toMatchObject([event]);
  expect((await guard.checkOut(pass)).status).toBe(404);
});
