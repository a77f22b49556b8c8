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
    const entries = (await server.rows('gate_events')).filter(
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
