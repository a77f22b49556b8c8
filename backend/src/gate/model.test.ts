import { HOUR, MINUTE } from '@estate-pass/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { addEstate } from '../../test/estate';
import { test } from '../../test/fixtures';

// The rules written out again as plain tables, so that the test shares no logic with the server.
const OPEN = ['expected', 'arrived_pending', 'approved'];
const HOST_MOVES = {
  edit: { expected: 'expected' },
  cancel: { expected: 'cancelled', arrived_pending: 'cancelled' },
  approve: { arrived_pending: 'approved' },
  deny: { arrived_pending: 'denied' },
};
const GATE_REFUSALS = {
  denied: 'host_denied',
  inside: 'already_inside',
  departed: 'pass_used',
  cancelled: 'pass_cancelled',
  expired: 'pass_expired',
};

function gateRefusal(pass, guard, now, admitEarly) {
  if (now < guard.lockedUntil) return 'pin_locked';
  if (pass.gate_id !== guard.gate) return 'wrong_gate';
  if (GATE_REFUSALS[pass.status]) return GATE_REFUSALS[pass.status];
  if (pass.status === 'arrived_pending' && now < pass.arrivedAt + 10 * MINUTE)
    return 'awaiting_host';
  return now < pass.start - 30 * MINUTE && !admitEarly ? 'too_early' : undefined;
}

const moves = {
  async create({ server, estate, passes }, { size, flag }) {
    const start = server.now() + [0, 0, 20, 45, 300][size] * MINUTE;
    const pass = await estate.newPass({
      start,
      end: start + HOUR,
      gate_id: flag && size > 2 ? estate.south : estate.north,
    });
    passes.push({ ...pass, start, end: start + HOUR });
  },
  async jump({ server }, { size }) {
    server.advance([1, 5, 10, 30, 120][size] * MINUTE);
    if (size % 2) await server.chores.sweep();
  },
  async arrive({ server, pass }) {
    const now = server.now();
    const allowed =
      OPEN.includes(pass.status) && now >= pass.start - 30 * MINUTE && now <= pass.end;
    expect((await server.anyone.arrive(pass)).status).toBe(allowed ? 200 : 409);
    if (allowed && pass.status === 'expected')
      Object.assign(pass, { status: 'arrived_pending', arrivedAt: now });
  },
  async answer({ estate, pass }, { size }) {
    const action = ['edit', 'cancel', 'approve', 'deny', 'deny'][size];
    const answer = await (action === 'edit'
      ? estate.resident.patch(`/v1/passes/${pass.id}`, { plate: 'NEW 1' })
      : estate.resident.answer(pass, action));
    const next = HOST_MOVES[action][pass.status];
    expect(answer.status).toBe(next ? 200 : 409);
    pass.status = next ?? pass.status;
    if (next && action === 'edit') pass.revision += 1;
  },
  async confirm({ server, pass, guard, seen }, { flag }) {
    const refusal = gateRefusal(pass, guard, server.now(), flag);
    expect((await guard.checkIn(pass, { admit_early: flag })).code).toBe(refusal);
    if (!refusal) pass.status = 'inside';
    seen.add(refusal ?? 'admitted');
  },
  async leave({ pass, guard }) {
    const allowed = pass.status === 'inside' && pass.gate_id === guard.gate;
    expect((await guard.checkOut(pass)).status === 200).toBe(allowed);
    if (allowed) pass.status = 'departed';
  },
  async walkUp({ estate, guard }, { flag }) {
    const visit = (await guard.post('/v1/gate/walk-ups', estate.walkUpInput())).body;
    if (flag) await guard.checkOut(visit);
  },
  async guess({ server, estate, guard }, { size }) {
    const now = server.now();
    for (const pin of await estate.unusedPins(size + 1)) {
      if (now >= guard.lockedUntil)
        guard.misses = [...guard.misses.filter((at) => at > now - 10 * MINUTE), now];
      if (guard.misses.length === 5)
        Object.assign(guard, { misses: [], lockedUntil: now + 5 * MINUTE });
      expect((await guard.lookUp(pin)).code).toBe(
        now < guard.lockedUntil ? 'pin_locked' : 'pin_unknown',
      );
    }
  },
};

async function expectInsideToFollowTheLog(guard) {
  const implied = new Set();
  for (const { kind, pass_id, walkup_id } of (await guard.items('/v1/gate/log')).reverse()) {
    const id = pass_id ?? walkup_id;
    if (kind === 'check_out') expect(implied.delete(id)).toBe(true);
    if (kind === 'check_in' || kind === 'walk_up') {
      expect(implied.has(id)).toBe(false);
      implied.add(id);
    }
  }
  expect(new Set((await guard.items('/v1/gate/inside')).map((visit) => visit.id))).toEqual(implied);
}

const WEIGHTS = {
  create: 3,
  jump: 3,
  arrive: 4,
  answer: 3,
  confirm: 7,
  leave: 3,
  walkUp: 1,
  guess: 1,
};
const step = fc.noBias(
  fc.record({
    move: fc.constantFrom(
      ...Object.entries(WEIGHTS).flatMap(([move, weight]) => Array(weight).fill(move)),
    ),
    recency: fc.nat(2),
    guard: fc.nat(1),
    size: fc.nat(4),
    flag: fc.boolean(),
  }),
);

test('random nights follow the state table, and Inside follows the log', async ({ server }) => {
  const seen = new Set();
  const night = fc.asyncProperty(
    fc.array(step, { minLength: 60, maxLength: 60 }),
    async (steps) => {
      const estate = await addEstate(server);
      const guards = [estate.guard, await estate.addGuard()].map((guard) => ({
        ...guard,
        gate: estate.north,
        misses: [],
        lockedUntil: 0,
      }));
      const passes = [];
      for (const choice of [{ move: 'create', size: 0 }, ...steps]) {
        const pass = passes.at(-1 - (choice.recency % passes.length));
        await moves[choice.move](
          { server, estate, passes, pass, guard: guards[choice.guard], seen },
          choice,
        );
        for (const one of passes) {
          if (OPEN.includes(one.status) && server.now() >= one.end + 2 * HOUR)
            one.status = 'expired';
        }
        const statuses = (list) => Object.fromEntries(list.map(({ id, status }) => [id, status]));
        expect(statuses(await estate.resident.items('/v1/passes'))).toEqual(statuses(passes));
        await expectInsideToFollowTheLog(guards[0]);
      }
    },
  );
  await fc.assert(night, { seed: 20270106, numRuns: 20, endOnFailure: true });
  expect([...seen].sort()).toEqual(
    [
      'admitted',
      'awaiting_host',
      'pin_locked',
      'too_early',
      'wrong_gate',
      ...Object.values(GATE_REFUSALS),
    ].sort(),
  );
});
