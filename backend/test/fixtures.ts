import { test as base } from 'vitest';
import { addConsoleUser } from './console-client';
import { addEstate, startTestServer } from './estate';

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
  estate: async ({ server }, provide) => provide(await addEstate(server)),
  resident: async ({ estate }, provide) => provide(estate.resident),
  guard: async ({ estate }, provide) => provide(estate.guard),
  southGuard: async ({ estate }, provide) =>
    provide(await estate.addGuard({ name: 'Lena Park', gate: estate.south })),
  admin: async ({ server, estate }, provide) => provide(await addConsoleUser(server, estate)),
});

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

export function tally(responses) {
  const counts = {};
  for (const { code = 'ok' } of responses) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

export async function everyStoredValue(server) {
  const tables = await server.platform.database.db.introspection.getTables();
  return JSON.stringify(await Promise.all(tables.map((table) => server.rows(table.name))));
}
