import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { addEstate } from '../../test/estate';
import { test } from '../../test/fixtures';
import { addLongLog, firstPage } from '../../test/long-log';

test('a deletion takes its names out of the search index too', async ({
  server,
  estate,
  guard,
}) => {
  const host = await estate.addResident();
  const pass = await estate.newPass({ host, visitor_name: 'Qzx' });
  await guard.checkIn(pass);
  await guard.checkOut(pass);
  await guard.post('/v1/gate/walk-ups', estate.walkUpInput());
  const indexHoldsName = async () =>
    (await server.rows('event_search_data')).some(({ block }) => block.includes('qzx'));
  expect(await indexHoldsName()).toBe(true);
  await host.delete('/v1/me');
  expect(await indexHoldsName()).toBe(false);
  await server.write(({ db }) =>
    sql`insert into event_search (event_search, rank) values ('integrity-check', 1)`.execute(db),
  );
});

test('a long search does not hold the process', async ({ server, estate }) => {
  await addLongLog(server, estate, 3000, (index) => ({ name: index ? 'Mei Tan' : 'Li Tan' }));
  const otherWork = vi.fn();
  setImmediate(otherWork);
  const found = await server.platform.read((work) => firstPage(work, estate, ['li', 'tan']));
  expect(found).toHaveLength(2);
  expect(otherWork).toHaveBeenCalled();
});

test("a search does not read through another community's log", async ({ server, estate }) => {
  const small = await addEstate(server);
  await addLongLog(server, small, 1, () => ({ name: 'Mei Tan' }));
  await addLongLog(server, estate, 3000, () => ({ name: 'Mei Tan' }));
  const rounds = vi.spyOn(server.platform.database, 'findEvents');
  expect(await server.platform.read((work) => firstPage(work, small, ['tan']))).toHaveLength(2);
  const endingAlike = { id: small.id.slice(0, -2) + estate.id.slice(-2) };
  expect(await server.platform.read((work) => firstPage(work, endingAlike, ['tan']))).toEqual([]);
  expect(rounds).toHaveBeenCalledTimes(2);
});
