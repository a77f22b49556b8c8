import { MINUTE } from '@estate-pass/contract';
import { expect } from 'vitest';
import { tally, test, times } from '../../test/fixtures';

test('32 simultaneous confirms give one event, and so do 32 check-outs', async ({ estate }) => {
  const guards = await times(8, () => estate.addGuard());
  const pass = await estate.newPass();
  expect(tally(await times(32, (index) => guards[index % 8].checkIn(pass)))).toEqual({
    ok: 1,
    already_inside: 31,
  });
  expect(tally(await times(32, (index) => guards[index % 8].checkOut(pass)))).toEqual({
    ok: 1,
    not_inside: 31,
  });
  expect(await estate.logKinds()).toEqual(['check_out', 'check_in']);
});

/** Starts the moves in a different order each round, and gives their answers in the given one. */
async function race(round, moves) {
  const started = (round % 2 ? moves : moves.toReversed()).map((move) => move());
  const answers = await Promise.all(started);
  return round % 2 ? answers : answers.toReversed();
}

test('two gates recording one exit, and two undos of it, have one winner each', async ({
  server,
  estate,
  guard,
  southGuard,
}) => {
  const colleagues = [await estate.addGuard(), await estate.addGuard({ gate: estate.south })];
  for (let round = 0; round < 16; round += 1) {
    const pass = await estate.newPass();
    const isWalkUp = round % 4 > 1;
    const { id } = (
      await (isWalkUp ? guard.post('/v1/gate/walk-ups', estate.walkUpInput()) : guard.checkIn(pass))
    ).body;
    const exits = await race(round, [
      () => guard.checkOut({ id }),
      () => southGuard.exit(isWalkUp ? { visit_id: id } : { pin: pass.pin }),
    ]);
    expect(tally(exits)).toEqual({ ok: 1, not_inside: 1 });
    const winner = exits.findIndex(({ code }) => !code);
    const undos = [[guard, southGuard][winner], colleagues[winner]].map(
      (one) => () => one.undo(exits[winner].body),
    );
    expect(tally(await race(round, undos))).toEqual({ ok: 1, not_undoable: 1 });
  }
  expect(await guard.items('/v1/gate/inside')).toHaveLength(16);
  expect(await server.rows('gate_events')).toHaveLength(16 * 3);
});

test('an undo racing a check-out has one winner', async ({ estate, guard, southGuard }) => {
  for (let round = 0; round < 24; round += 1) {
    const pass = await estate.newPass();
    const entry = (await guard.checkIn(pass)).body;
    const [undo, exit] = await race(round, [
      () => guard.undo(entry),
      () => southGuard.exit({ pin: pass.pin }),
    ]);
    expect([undo.code, exit.code, await estate.statusOf(pass)]).toEqual(
      undo.code ? ['not_undoable', undefined, 'departed'] : [undefined, 'not_inside', 'expected'],
    );
  }
  expect(await guard.items('/v1/gate/inside')).toEqual([]);
});

test('a confirm racing a denial or a cancellation has one winner', async ({
  server,
  estate,
  guard,
  resident,
}) => {
  for (let round = 0; round < 24; round += 1) {
    const [action, refused] = round % 2 ? ['deny', 'denied'] : ['cancel', 'cancelled'];
    const pass = await estate.newPass();
    await server.anyone.arrive(pass);
    server.advance(10 * MINUTE);
    const moves = [() => guard.checkIn(pass), () => resident.answer(pass, action)];
    const order = round % 4 < 2 ? [0, 1] : [1, 0];
    const answers = await Promise.all(order.map((index) => moves[index]()));
    const admitted = answers[order.indexOf(0)].status === 200;

    expect(answers.map((answer) => answer.status).sort()).toEqual([200, 409]);
    expect(await estate.statusOf(pass)).toBe(admitted ? 'inside' : refused);
    const entries = (await guard.items('/v1/gate/log')).filter(
      (event) => event.pass_id === pass.id && event.kind === 'check_in',
    );
    expect(entries).toHaveLength(admitted ? 1 : 0);
  }
});

test('the first resident to answer wins', async ({ server, estate, resident }) => {
  const partner = await estate.addResident();
  const pass = await estate.newPass();
  await server.anyone.arrive(pass);
  const [approval, denial] = await Promise.all([
    resident.answer(pass, 'approve'),
    partner.answer(pass, 'deny'),
  ]);
  expect([approval.status, denial.status].sort()).toEqual([200, 409]);
  expect(await estate.statusOf(pass)).toBe(approval.status === 200 ? 'approved' : 'denied');
});

test('simultaneous look-ups of a denied pass log one denial', async ({
  server,
  estate,
  resident,
}) => {
  const guards = await times(6, () => estate.addGuard());
  const pass = await estate.newPass();
  await server.anyone.arrive(pass);
  await resident.answer(pass, 'deny');
  await Promise.all(guards.map((guard) => guard.lookUp(pass.pin)));
  expect(await estate.logKinds()).toEqual(['denied']);
});
