import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { finished } from 'node:stream/promises';
import { expect } from 'vitest';
import { COMMAND } from '../../../scripts/build-command';
import { freePort } from '../../../scripts/postgres';
import { clientFor } from '../../test/client';
import { commandLine } from '../../test/command';
import { addConsoleUser } from '../../test/console-client';
import { test } from '../../test/fixtures';
import { inBatches } from '../support/batches';
import { newId } from '../support/ids';

test.for(['a full disk', 'a closed pipe'])(
  'the server outlives a log on %s',
  async (fault, { server }) => {
    const PORT = String(await freePort());
    const child = spawn(process.execPath, [COMMAND, 'serve'], {
      env: { ...process.env, ...server.environment, PORT },
      stdio: ['ignore', fault === 'a full disk' ? openSync('/dev/full', 'w') : 'pipe', 'inherit'],
    });
    child.stdout?.destroy();
    const health = () =>
      clientFor(`http://127.0.0.1:${PORT}`)
        .get('/healthz')
        .then(({ status }) => status, String);
    await expect.poll(health).toBe(200);
    for (let count = 0; count < 20; count += 1) expect(await health()).toBe(200);
    child.kill();
    expect(await once(child, 'exit')).toEqual([0, null]);
  },
);

test('an import whose codes do not fit on the disk fails, and saves nobody', async ({
  server,
  estate,
}) => {
  const folder = server.environment.DATA_DIR;
  const rows = Array.from({ length: 2000 }, (_, index) => `${index},Al,al${index}@example.com`);
  writeFileSync(join(folder, 'roster.csv'), ['unit,name,email', ...rows].join('\n'));
  const script = `trap '' XFSZ; ulimit -f 100; "$0" "$1" import --community ${estate.id} roster.csv > codes.csv`;
  const options = { cwd: folder, env: { ...process.env, ...server.environment } };
  const failure = await new Promise((resolve) =>
    execFile('sh', ['-c', script, process.execPath, COMMAND], options, resolve),
  );
  expect(failure).toMatchObject({
    code: 1,
    message: expect.stringContaining('(EFBIG). Nothing was imported.'),
  });
  expect(await server.rows('accounts')).toHaveLength(2);
});

test('a stalled export does not hold up a stop', async ({ server, estate, guard }) => {
  server.setTime(Date.now());
  await guard.post('/v1/gate/notes', { note: 'x'.repeat(2000) });
  const [{ place: _, ...event }] = await server.rows('gate_events');
  const copies = Array.from({ length: 8000 }, () => ({ ...event, id: newId(event.at) }));
  for (const batch of inBatches(copies, 1000))
    await server.write(({ db }) => db.insertInto('gate_events').values(batch).execute());
  const cookie = (await addConsoleUser(server, estate)).cookieHeader();
  const other = await commandLine(COMMAND, { ...server.environment, PORT: '0' }).start('serve');
  const [download] = await once(
    get(`${other.url}/console/log/export`, { headers: { cookie } }),
    'response',
  );
  expect([download.statusCode, await other.stop()]).toEqual([200, 0]);
  await expect(finished(download.resume())).rejects.toThrow('aborted');
});

test('a deeply nested body is refused with the limit, in a small heap', async ({ server }) => {
  const environment = {
    ...server.environment,
    PORT: '0',
    NODE_OPTIONS: '--max-old-space-size=128',
  };
  const other = await commandLine(COMMAND, environment).start('serve');
  for (const [depth, message] of [
    [15, 'wrong type'],
    [2000, 'nested more than 16'],
    [12_000, 'nested more than 16'],
  ]) {
    const body = `{"password":"x","email":${'['.repeat(depth)}${Array(20_000).fill(0)}${']'.repeat(depth)}}`;
    const answer = await fetch(`${other.url}/v1/sessions`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    });
    expect([answer.status, await answer.text()]).toEqual([400, expect.stringContaining(message)]);
  }
  expect(await other.stop()).toBe(0);
});
