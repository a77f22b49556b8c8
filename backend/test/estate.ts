import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { HOUR } from '@estate-pass/contract';
import { createDatabase } from '../../scripts/postgres';
import { invite } from '../src/accounts/actions/invitations';
import { addCommunity, addGate, addUnit } from '../src/communities/actions';
import { openDatabase } from '../src/database/database';
import { announceToAllGates, Platform } from '../src/platform/platform';
import { startServer } from '../src/server/server';
import { inBatches } from '../src/support/batches';
import { newId } from '../src/support/ids';
import { readSettings } from '../src/support/settings';
import { clientFor, PASSWORD, succeeded } from './client';

export const NOON = Date.parse('2027-03-03T12:00:00Z');
export const iso = (instant) => new Date(instant).toISOString();

/** Settings for an empty database: PostgreSQL in that test project, otherwise SQLite. */
export async function freshEnvironment(dataDir = mkdtempSync(join(tmpdir(), 'estate-pass-test-'))) {
  const postgres = process.env.TEST_POSTGRES_URL;
  return {
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: postgres ? await createDatabase(postgres) : '',
    RATE_LIMIT_PER_MINUTE: '1000000',
  };
}

/**
 * The real server on loopback, on a clock that stands still unless `running` is set. A twin shares
 * another's database and clock.
 */
export async function startTestServer({
  env = {},
  running = false,
  twinOf = undefined,
  ...options
} = {}) {
  const environment = twinOf
    ? { ...twinOf.environment, PORT: '0' }
    : { ...(await freshEnvironment(env.DATA_DIR)), ...env };
  const logs = [];
  let offset = running ? 0 : NOON;
  const server = {
    environment,
    logs,
    now: twinOf?.now ?? (() => offset + (running ? Date.now() : 0)),
    advance: (ms) => (offset += ms),
    setTime: (instant) => server.advance(new Date(instant).getTime() - server.now()),
    write: (job) => server.platform.write(job),
    rows: (table) => server.platform.database.db.selectFrom(table).selectAll().execute(),
    async start() {
      // Lets fetch notice that its kept-alive connections to an earlier run have closed.
      await setTimeout(20);
      const settings = readSettings(environment);
      server.platform = new Platform(settings, await openDatabase(settings), server.now);
      const log = { write: (line) => logs.push(line) };
      Object.assign(server, await startServer(server.platform, { log, ...options }));
      environment.PORT = new URL(server.url).port;
      server.anyone = clientFor(server.url);
    },
    async restart() {
      await server.stop();
      await server.start();
    },
    async close() {
      await server.stop();
      rmSync(environment.DATA_DIR, { recursive: true });
    },
  };
  await server.start();
  return server;
}

let people = 0;

/** A community with two gates, two units, a resident of B-12 and a guard at North Gate. */
export async function addEstate(
  server,
  { name = 'Cedar Hills', time_zone = 'UTC', locale = 'en' } = {},
) {
  const { id } = await server.write((work) => addCommunity(work, { name, time_zone, locale }));
  const by = { communityId: id, actorId: null };
  const act = (action, ...given) => server.write((work) => action(work, by, ...given));
  const estate = {
    id,
    act,
    north: (await act(addGate, { name: 'North Gate' })).id,
    south: (await act(addGate, { name: 'South Gate' })).id,
    unit: (await act(addUnit, { label: 'B-12' })).id,
    otherUnit: (await act(addUnit, { label: 'A-3' })).id,

    async invite(details) {
      const email = details.email ?? `person${(people += 1)}@example.com`;
      return { email, ...(await act(invite, { ...details, email })) };
    },
    async add(details) {
      const { code, email } = await estate.invite(details);
      const { token, account } = succeeded(
        await server.anyone.post('/v1/join', { code, password: PASSWORD }),
      );
      return { ...clientFor(server.url, token), id: account.id, email };
    },
    addResident: (details = {}) =>
      estate.add({ role: 'resident', name: 'Ana Reis', unit: estate.unit, ...details }),
    addGuard: (details = {}) =>
      estate.add({ role: 'guard', name: 'Sam Okoro', gate: estate.north, ...details }),

    passInput: ({ start = server.now(), end = start + 2 * HOUR, ...details } = {}) => ({
      visitor_name: 'Lucía Díaz',
      party_size: 3,
      gate_id: estate.north,
      window_start: iso(start),
      window_end: iso(end),
      ...details,
    }),
    newPass: async ({ host = estate.resident, ...details } = {}) =>
      succeeded(await host.post('/v1/passes', estate.passInput(details))),
    walkUpInput: (details = {}) => ({
      visitor_name: 'Omar Bello',
      unit_id: estate.unit,
      party_size: 1,
      reason: 'Delivery',
      ...details,
    }),
    statusOf: async (pass) => (await estate.resident.get(`/v1/passes/${pass.id}`)).body.status,
    logKinds: async () => (await estate.guard.items('/v1/gate/log')).map((event) => event.kind),

    async unusedPins(count) {
      const taken = new Set((await server.rows('passes')).map((pass) => pass.pin));
      const pins = Array.from({ length: count + taken.size }, (_, index) =>
        String(900_000 + index),
      );
      return pins.filter((pin) => !taken.has(pin)).slice(0, count);
    },
    /** Copies a pass many times over, far quicker than its host could. */
    addPassesLike: ({ id: original }, count) =>
      server.write(async (work) => {
        const pass = await work.db
          .selectFrom('passes')
          .selectAll()
          .where('id', '=', original)
          .executeTakeFirst();
        const copies = Array.from({ length: count }, (_, index) => ({
          ...pass,
          ...{ id: newId(work.now), visitor_name: `Guest ${index}`, pin: null, link_token: null },
        }));
        for (const batch of inBatches(copies, 500))
          await work.db.insertInto('passes').values(batch).execute();
        announceToAllGates(work, id, 'all');
      }),
    async givePin(pass, pin) {
      await server.write(({ db }) =>
        db.updateTable('passes').set({ pin }).where('id', '=', pass.id).execute(),
      );
      return { ...pass, pin };
    },
  };
  estate.resident = await estate.addResident();
  estate.guard = await estate.addGuard();
  return estate;
}
