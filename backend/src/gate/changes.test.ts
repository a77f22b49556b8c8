import { applyChanges, DAY, EMPTY_GATE_COPY, HOUR, MINUTE } from '@estate-pass/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { clientFor } from '../../test/client';
import { addEstate, startTestServer } from '../../test/estate';
import { test, times } from '../../test/fixtures';
import { expectFresh, randomMoves, takeMove } from '../../test/gate-traffic';
import { addUnit, renameUnit } from '../communities/actions';
import { moveGuard } from '../people/actions/lifecycle';
import { addNote } from './actions/events';

function phoneAt(gateId) {
  const phone = {
    copy: EMPTY_GATE_COPY,
    async fetch(client) {
      const { body, text } = await client.get(`/v1/gate/changes?cursor=${phone.copy.cursor ?? ''}`);
      phone.copy = applyChanges(phone.copy, body, gateId);
      return { ...body, text };
    },
    async catchUp(client) {
      while ((await phone.fetch(client)).range?.last);
      await expectFresh(expect, phone.copy, client);
    },
  };
  return phone;
}

test('after random changes through two servers, a copy equals a fresh fetch', async ({
  server,
  onTestFinished,
}) => {
  const twin = await startTestServer({ twinOf: server });
  onTestFinished(twin.stop);
  const nights = fc.asyncProperty(randomMoves(fc, 90), async (moves) => {
    const estate = await addEstate(server);
    const south = await estate.addGuard({ gate: estate.south });
    const world = {
      ...estate,
      southGuard: south,
      urls: [server.url, twin.url],
      passes: [],
      events: [],
    };
    const phones = [
      [phoneAt(estate.north), estate.guard.token],
      [phoneAt(estate.south), south.token],
    ].map(([phone, token]) => ({ phone, via: (size) => clientFor(world.urls[size % 2], token) }));

    for (let start = 0; start < moves.length; start += 3) {
      const [{ size, flag }] = moves.slice(start);
      // The phones ask while the changes are under way, and not always afterwards.
      await Promise.all([
        ...moves.slice(start, start + 3).map((move) => takeMove(world, move)),
        ...phones.map(({ phone, via }) => size > 0 && phone.fetch(via(size))),
      ]);
      if (start % 15 === 0) server.advance([MINUTE, HOUR, 3 * HOUR, 13 * HOUR, -HOUR][size]);
      await Promise.all([server, twin].map(({ chores }) => chores.watchClock()));
      if (start === 30) await estate.act(addUnit, { label: 'C-1' });
      if (start === 60) await estate.act(renameUnit, estate.unit, { label: 'Z-9' });
      if (start === 75) await estate.resident.delete('/v1/me');
      for (const { phone, via } of phones) if (flag) await phone.catchUp(via(size + 1));
    }
    for (const { phone, via } of phones) await phone.catchUp(via(0));
  });
  await fc.assert(nights, { seed: 10, numRuns: 10, endOnFailure: true });
});

test('long lists come in slices, and then one change costs one row', async ({
  server,
  estate,
  guard,
  resident,
}) => {
  const passes = [];
  while (passes.length < 320) passes.push(...(await times(8, () => estate.newPass())));
  const phone = phoneAt(estate.north);
  expect((await phone.fetch(guard)).expected.length).toBeLessThanOrEqual(150);
  for (const { id } of [phone.copy.expected[0], passes.at(-1)])
    await resident.answer({ id }, 'cancel');
  await phone.catchUp(guard);

  const { expected } = phone.copy;
  await phone.fetch(guard);
  expect(phone.copy.expected).toBe(expected);
  const pass = await estate.newPass();
  // On PostgreSQL, another test's open transaction can make earlier changes come again.
  expect((await phone.fetch(guard)).expected).toContainEqual(
    expect.objectContaining({ id: pass.id }),
  );
  await expect.poll(async () => (await phone.fetch(guard)).text.length).toBeLessThan(300);

  server.advance(DAY);
  await phone.catchUp(guard);
  expect(phone.copy.expected).toEqual([]);
});

test('a change that commits after a later one is not missed', async ({ server, estate, guard }) => {
  const colleague = await estate.addGuard();
  const phone = phoneAt(estate.north);
  await phone.catchUp(guard);
  const { transact } = server.platform.database;
  let commit;
  const mayCommit = new Promise((resolve) => (commit = resolve));
  const held = new Promise((resolve) => {
    server.platform.database.transact = (job, patience) =>
      transact((...given) => job(...given).finally(() => (resolve(), mayCommit)), patience);
  });
  const author = { id: guard.id, community_id: estate.id, gate_id: estate.north };
  const slow = server.write((work) => addNote(work, author, 'Slow'));
  await held;
  server.platform.database.transact = transact;
  const overtaking = colleague
    .post('/v1/gate/notes', { note: 'Quick' })
    .then(() => phone.fetch(guard));
  // SQLite has one writer, so there nothing can overtake.
  if (server.environment.DATABASE_URL) await overtaking;
  commit();
  await Promise.all([slow, overtaking]);
  await phone.catchUp(guard);
  expect(phone.copy.log).toHaveLength(2);
});

test("a cursor is good for one gate only, and another gate's pass leaves no id", async ({
  estate,
  guard,
  southGuard,
}) => {
  const phone = phoneAt(estate.south);
  await phone.catchUp(southGuard);
  const pass = await estate.newPass();
  await guard.checkIn(pass);
  await southGuard.undo((await southGuard.exit({ pin: pass.pin })).body);
  const { text, log } = await phone.fetch(southGuard);
  expect(log).toHaveLength(2);
  expect(text).not.toMatch(new RegExp(`${pass.id}|Lucía`));
  await estate.act(moveGuard, southGuard.id, estate.north);
  expect((await phone.fetch(southGuard)).restarted).toBe(true);
});
