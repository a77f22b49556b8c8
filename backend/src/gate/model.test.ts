import { HOUR, MINUTE } from '@estate-pass/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { addEstate, iso } from '../../test/estate';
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

const backdated = (now, { size, late }) => (late ? now - [1, 5, 60, 720, 721][size] * MINUTE : now);
const timeField = (at, now) => (at === now ? {} : { happened_at: iso(at) });
const isTooOld = (at, now) => at < now - 12 * HOUR;

/** Each party keeps its standing movements, so that an undo can take the last one back. */
function move({ server, guard, movements }, party, change, event_id) {
  const movement = { party, event_id, gate: guard.gate, at: server.now(), before: party.status };
  Object.assign(party, change, { standing: [...(party.standing ?? []), movement] });
  movements.push(movement);
}

async function leave(night, party, byPin, choice) {
  const { server, guard, seen } = night;
  const now = server.now();
  const at = backdated(now, choice);
  const isForeignPass = party.pin && party.gate_id !== guard.gate;
  const [refusal] = [
    isTooOld(at, now) && 'invalid_input',
    byPin && now < guard.lockedUntil && 'pin_locked',
    !byPin && isForeignPass && 'not_found',
    party.status !== 'inside' && 'not_inside',
    at < party.enteredAt && 'invalid_input',
  ].filter(Boolean);
  const answer = await guard.exit({
    ...(byPin ? { pin: party.pin } : { visit_id: party.id }),
    ...timeField(at, now),
    unseen: at === now && choice.size === 0,
  });
  expect(answer.code).toBe(refusal);
  if (!refusal) move(night, party, { status: 'departed' }, answer.body.event_id);
  seen.add(refusal ?? (party.gate_id === guard.gate ? 'left' : 'left elsewhere'));
}

const moves = {
  async create({ server, estate, passes }, { size, flag }) {
    const start = server.now() + [0, 0, 20, 45, 300][size] * MINUTE;
    const pass = await estate.newPass({
      start,
      end: start + HOUR,
      gate_id: flag && size > 0 ? estate.south : estate.north,
    });
    passes.push({ ...pass, start, end: start + HOUR });
  },
  async jump({ server }, { size, late }) {
    server.advance([1, 5, 10, 30, late ? 2400 : 120][size] * MINUTE);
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
  async confirm(night, choice) {
    const { server, pass, guard, seen } = night;
    const now = server.now();
    const at = backdated(now, choice);
    const refusal = isTooOld(at, now)
      ? 'invalid_input'
      : gateRefusal(pass, guard, now, choice.flag);
    const answer = await guard.checkIn(pass, { admit_early: choice.flag, ...timeField(at, now) });
    expect(answer.code).toBe(refusal);
    const entry = { status: 'inside', enteredAt: at, dueAt: pass.end };
    if (!refusal) move(night, pass, entry, answer.body.event_id);
    seen.add(refusal ?? 'admitted');
  },
  async turnAway({ server, pass, guard, seen }) {
    const refusal = gateRefusal({ gate_id: pass.gate_id }, guard, server.now(), true);
    expect((await guard.turnAway(pass)).code).toBe(refusal);
    seen.add(refusal ?? 'turned away');
  },
  leave: (night, choice) => leave(night, night.pass, choice.flag, choice),
  async walkUp(night, choice) {
    const { server, estate, guard, walkUps } = night;
    if (choice.flag && walkUps.length > 0) return leave(night, walkUps.at(-1), false, choice);
    const at = backdated(server.now(), { ...choice, size: choice.size % 4 });
    const input = estate.walkUpInput(timeField(at, server.now()));
    const { id, event_id } = (await guard.post('/v1/gate/walk-ups', input)).body;
    walkUps.push({ id, gate_id: guard.gate, status: 'never came' });
    move(
      night,
      walkUps.at(-1),
      { status: 'inside', enteredAt: at, dueAt: at + 12 * HOUR },
      event_id,
    );
  },
  async undo({ server, guard, movements, seen }, { recency }) {
    const movement = movements.at(-1 - (recency % 2));
    if (!movement) return;
    const { party, gate, at } = movement;
    const [refusal] = [
      ![gate, party.gate_id].includes(guard.gate) && 'not_found',
      (gate !== guard.gate || party.standing.at(-1) !== movement) && 'not_undoable',
      server.now() >= at + 10 * MINUTE && 'too_late_to_undo',
    ].filter(Boolean);
    expect((await guard.undo(movement)).code).toBe(refusal);
    if (!refusal) party.status = party.standing.pop().before;
    seen.add(refusal ?? (party.status === 'inside' ? 'exit undone' : 'entry undone'));
  },
  async closeOverdue({ server, guard, passes, walkUps, seen }) {
    const overdue = [...passes, ...walkUps].filter(
      ({ status, gate_id, dueAt }) =>
        status === 'inside' && gate_id === guard.gate && server.now() > dueAt + 24 * HOUR,
    );
    const { body } = await guard.post('/v1/gate/overdue-check-outs');
    expect(body.parties).toBe(overdue.length);
    for (const party of overdue) Object.assign(party, { status: 'departed', standing: [] });
    if (overdue.length > 0) seen.add('closed');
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

async function wholeLog(guard, cursor = '') {
  const { items, next_cursor } = (await guard.get(`/v1/gate/log?cursor=${cursor}`)).body;
  return next_cursor ? [...items, ...(await wholeLog(guard, next_cursor))] : items;
}

/** `guards` has one of each gate. `known` keeps every event seen so far, which must all remain. */
async function expectInsideToFollowTheLog(guards, parties, known) {
  const logs = await Promise.all(guards.map((guard) => wholeLog(guard)));
  const events = new Map(
    logs.flat().flatMap((event) => (event.withheld ? [] : [[event.id, event]])),
  );
  const recorded = ({ undone: _, undo_until: __, ...rest }) => rest;
  for (const [id, earlier] of known) expect(recorded(events.get(id))).toEqual(recorded(earlier));
  for (const [id, event] of events) known.set(id, event);

  const enteredBy = new Map();
  for (const id of [...events.keys()].sort()) {
    const { kind, pass_id, walkup_id, gate_id, undone } = events.get(id);
    const party = pass_id ?? walkup_id;
    if (undone) continue;
    if (kind === 'check_out') expect(enteredBy.delete(party)).toBe(true);
    if (kind === 'check_in' || kind === 'walk_up') {
      expect(enteredBy.has(party)).toBe(false);
      enteredBy.set(party, gate_id);
    }
  }
  const inside = parties.filter(({ status }) => status === 'inside');
  expect(enteredBy).toEqual(new Map(inside.map(({ id, gate_id }) => [id, gate_id])));
  for (const guard of guards) {
    const { items, elsewhere } = (await guard.get('/v1/gate/inside')).body;
    const listed = inside.filter(({ pin, gate_id }) => !pin || gate_id === guard.gate);
    expect(items.map(({ id }) => id).sort()).toEqual(listed.map(({ id }) => id).sort());
    expect(elsewhere.parties).toBe(inside.length - listed.length);
  }
}

const WEIGHTS = {
  create: 3,
  jump: 3,
  arrive: 4,
  answer: 3,
  confirm: 9,
  leave: 5,
  undo: 4,
  walkUp: 2,
  turnAway: 1,
  closeOverdue: 1,
  guess: 1,
};
const step = fc.noBias(
  fc.record({
    move: fc.constantFrom(
      ...Object.entries(WEIGHTS).flatMap(([move, weight]) => Array(weight).fill(move)),
    ),
    recency: fc.nat(2),
    guard: fc.nat(2),
    late: fc.constantFrom(false, false, false, true),
    size: fc.nat(4),
    flag: fc.boolean(),
  }),
);

test('random nights at two gates follow the state table, and Inside follows the log', async ({
  server,
}) => {
  const seen = new Set();
  const night = fc.asyncProperty(
    fc.array(step, { minLength: 60, maxLength: 60 }),
    async (steps) => {
      const estate = await addEstate(server);
      const guards = [];
      for (const gate of [estate.north, estate.north, estate.south])
        guards.push({ ...(await estate.addGuard({ gate })), gate, misses: [], lockedUntil: 0 });
      const [passes, walkUps, movements, known] = [[], [], [], new Map()];
      for (const choice of [{ move: 'create', size: 0 }, ...steps]) {
        const pass = passes.at(-1 - (choice.recency % passes.length));
        await moves[choice.move](
          { server, estate, passes, walkUps, movements, pass, guard: guards[choice.guard], seen },
          choice,
        );
        for (const one of passes) {
          if (OPEN.includes(one.status) && server.now() >= one.end + 2 * HOUR)
            one.status = 'expired';
        }
        const statuses = (list) => Object.fromEntries(list.map(({ id, status }) => [id, status]));
        expect(statuses(await estate.resident.items('/v1/passes'))).toEqual(statuses(passes));
        await expectInsideToFollowTheLog(guards.slice(1), [...passes, ...walkUps], known);
      }
    },
  );
  await fc.assert(night, { seed: 20270106, numRuns: 20, endOnFailure: true });
  expect([...seen].sort()).toEqual(
    [
      ...['admitted', 'left', 'left elsewhere', 'turned away', 'closed'],
      ...['entry undone', 'exit undone', 'not_undoable', 'too_late_to_undo'],
      ...['invalid_input', 'not_found', 'not_inside'],
      'awaiting_host',
      'pin_locked',
      'too_early',
      'wrong_gate',
      ...Object.values(GATE_REFUSALS),
    ].sort(),
  );
});
