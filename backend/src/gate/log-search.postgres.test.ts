import { HOUR } from '@estate-pass/contract';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { addLongLog, firstPage } from '../../test/long-log';

test('a search reads little of a long log, however common its name is or was', async ({
  server,
  estate,
}) => {
  const nameAt = (index) => {
    if (index === 0) return 'Greta Lund';
    if (index < 13_990 && index % 5 === 1) return 'Kofi Mensah';
    return index % 20 === 0 ? 'Noor Haddad' : ['Omar Vega', 'Mei Bello'][index % 2];
  };
  const events = await addLongLog(
    server,
    estate,
    15_000,
    (index) => ({ name: nameAt(index) }),
    HOUR,
  );
  await server.write(({ db }) => sql`analyze`.execute(db));
  const rowsRead = sql`select sum(seq_tup_read + coalesce(idx_tup_fetch, 0))::int as count
    from pg_stat_xact_user_tables`;

  const searches = { 'noor haddad': 50, kofi: 50, greta: 2, 'omar bello': 0 };
  for (const [query, matches] of Object.entries(searches)) {
    await server.write(async (work) => {
      const count = async () => (await rowsRead.execute(work.db)).rows[0].count;
      const before = await count();
      expect(await firstPage(work, estate, query.split(' '))).toHaveLength(matches);
      expect((await count()) - before, query).toBeLessThan(events.length / 10);
    });
  }
});
