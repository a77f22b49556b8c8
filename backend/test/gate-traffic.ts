import { HOUR } from '@estate-pass/contract';
import { clientFor } from './client';

const iso = (instant) => new Date(instant).toISOString();
const keep = (list, { status, body }) => status === 200 && list.push(body);

/** Anything that can change a guard's lists. A refusal is as good as a success here. */
const MOVES = {
  async create({ host, world, size, flag }) {
    const start =
      Number((await host.get('/v1/me')).headers.get('server-time')) + [0, 0, 0, 5, 14][size] * HOUR;
    const gate_id = flag && size === 0 ? world.south : world.north;
    const window = { window_start: iso(start), window_end: iso(start + HOUR) };
    keep(
      world.passes,
      await host.post('/v1/passes', { visitor_name: 'Lucía', party_size: 2, gate_id, ...window }),
    );
  },
  edit: ({ host, world, pass, flag }) =>
    host.patch(`/v1/passes/${pass.id}`, {
      gate_id: flag ? world.south : world.north,
      plate: 'NEW',
    }),
  arrive: ({ host, pass }) => host.arrive(pass),
  answer: ({ host, pass, size }) => host.answer(pass, ['approve', 'deny', 'cancel'][size % 3]),
  enter: async ({ guard, world, pass }) =>
    keep(world.events, await guard.checkIn(pass, { admit_early: true })),
  leave: async ({ guard, world, pass }) => keep(world.events, await guard.exit({ pin: pass.pin })),
  turnAway: ({ guard, pass }) => guard.turnAway(pass),
  async walkUp({ guard, world }) {
    const input = { visitor_name: 'Omar', unit_id: world.unit, party_size: 1, reason: 'Post' };
    keep(world.events, await guard.post('/v1/gate/walk-ups', input));
  },
  leaveByRow: async ({ guard, world, event }) => keep(world.events, await guard.checkOut(event)),
  undo: ({ guard, event }) => guard.undo(event),
  note: ({ guard }) => guard.post('/v1/gate/notes', { note: 'Quiet' }),
};

export function randomMoves(fc, count) {
  const name = fc.constantFrom(...Object.keys(MOVES), 'create', 'create', 'enter', 'enter', 'undo');
  const move = fc.record({ name, size: fc.nat(4), flag: fc.boolean(), via: fc.nat(1) });
  return fc.noBias(fc.array(move, { minLength: count, maxLength: count }));
}

export function takeMove(world, { name, size, flag, via }) {
  const as = ({ token }) => clientFor(world.urls[via], token);
  return MOVES[world.passes.length === 0 ? 'create' : name]({
    host: as(world.resident),
    guard: as(flag && size < 3 ? world.southGuard : world.guard),
    pass: world.passes.at(-1 - (size % world.passes.length)),
    event: world.events.at(-1 - (size % 2)) ?? {},
    ...{ world, size, flag },
  });
}

export async function expectFresh(expect, copy, guard) {
  const { items: inside, elsewhere } = (await guard.get('/v1/gate/inside')).body;
  const log = await guard.items('/v1/gate/log');
  const { expected, units } = copy;
  expect({ expected, units, inside: copy.inside, elsewhere: copy.elsewhere }).toEqual({
    expected: await guard.items('/v1/gate/expected'),
    units: await guard.items('/v1/gate/units'),
    inside,
    elsewhere,
  });
  expect(copy.log.slice(0, 50)).toEqual(log);
}
