import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, existsSync, mkdtempSync, readdirSync, statSync, watch } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { COMMAND } from '../../../scripts/build-command';
import { clientFor } from '../../test/client';
import { commandLine } from '../../test/command';
import { startTestServer } from '../../test/estate';
import { test } from '../../test/fixtures';
import { sqliteFile } from './database';

async function serverOn(placeDatabase, onTestFinished) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'estate-pass-test-'));
  placeDatabase(sqliteFile(DATA_DIR));
  const server = await startTestServer({ env: { DATA_DIR } });
  onTestFinished(server.close);
  return server;
}

test('every commit is synced, and the file is private', async ({ server }) => {
  const { rows } = await sql`pragma synchronous`.execute(server.platform.database.db);
  expect(rows).toEqual([{ synchronous: 2 }]);
  expect(statSync(sqliteFile(server.environment.DATA_DIR)).mode & 0o777).toBe(0o600);
});

test('a backup that is killed halfway leaves nothing under its name', async ({
  server,
  estate,
}) => {
  await estate.addPassesLike(await estate.newPass({ vehicle_desc: 'x'.repeat(2000) }), 10_000);
  const { DATA_DIR } = server.environment;
  const file = join(DATA_DIR, 'copy.sqlite');
  const child = spawn(process.execPath, [COMMAND, 'backup', file], {
    env: { ...process.env, ...server.environment },
  });
  const watcher = watch(
    DATA_DIR,
    (_change, name) => name.startsWith('copy') && child.kill('SIGKILL'),
  );
  await once(child, 'exit').finally(() => watcher.close());
  expect([child.signalCode, existsSync(file)]).toEqual(['SIGKILL', false]);
  await commandLine(COMMAND, server.environment).json('backup', file);
  expect(readdirSync(DATA_DIR).filter((name) => name.startsWith('copy'))).toEqual(['copy.sqlite']);
});

test('a backup taken during check-ins restores whole, and its visitor can be checked out', async ({
  server,
  estate,
  guard,
  onTestFinished,
}) => {
  const pass = await estate.newPass();
  await guard.checkIn(pass);
  const cli = commandLine(COMMAND, server.environment);
  const file = join(server.environment.DATA_DIR, 'copy.sqlite');
  let copied = false;
  const backup = cli.json('backup', file).finally(() => (copied = true));
  for (let count = 0; !copied && count < 2000; count += 1)
    await guard.checkIn(await estate.newPass());
  await backup;
  expect((await cli.run('backup', file)).stderr).toContain('already exists');

  const restored = await serverOn((target) => copyFileSync(file, target), onTestFinished);
  const restoredGuard = clientFor(restored.url, guard.token);
  expect(await restoredGuard.items('/v1/gate/inside')).toHaveLength(
    (await restored.rows('gate_events')).length,
  );
  expect((await restoredGuard.checkOut(pass)).body.status).toBe('departed');
});
