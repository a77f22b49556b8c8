import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../test/fixtures';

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
