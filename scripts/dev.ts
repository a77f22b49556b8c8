import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createProxyServer } from 'http-proxy-3';
import { printSampleEstate, seedSampleEstate } from '../backend/src/cli/sample-estate';
import { openDatabase } from '../backend/src/database/database';
import { Platform } from '../backend/src/platform/platform';
import { readSettings } from '../backend/src/support/settings';
import { EXPO, SERVER_PATHS } from './build-app';
import { ROOT } from './build-command';
import { freePort } from './postgres';

// One address for the server and for Expo's bundler, as in production. Each reloads its own half.
const dataDir = mkdtempSync(join(tmpdir(), 'estate-pass-dev-'));
process.on('exit', () => rmSync(dataDir, { recursive: true }));
const settings = readSettings({ PORT: process.env.PORT, DATA_DIR: dataDir });
const ports = { server: await freePort(), bundler: await freePort() };

const proxy = createProxyServer({}).on('error', (_error, _request, response) => response.destroy());
const routeOf = ({ url = '' }: IncomingMessage) => ({
  target: `http://localhost:${SERVER_PATHS.test(url) ? ports.server : ports.bundler}`,
});
const front = createServer((request, response) => proxy.web(request, response, routeOf(request)));
front.on('upgrade', (request, socket, head) => proxy.ws(request, socket, head, routeOf(request)));
await once(front.listen(settings.port, settings.host), 'listening');

const platform = new Platform(settings, await openDatabase(settings));
const sample = await seedSampleEstate(platform);
await platform.database.close();

// With CI set, the bundler would not watch for edits.
const inherited = { ...process.env, CI: undefined, DATABASE_URL: undefined };
const start = (folder: string, args: string[], env: NodeJS.ProcessEnv) =>
  spawn(process.execPath, args, {
    cwd: join(ROOT, folder),
    env: { ...inherited, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
const children = [
  start(
    '.',
    [
      join(ROOT, 'node_modules/tsx/dist/cli.mjs'),
      'watch',
      '--clear-screen=false',
      'backend/src/cli/main.ts',
      'serve',
    ],
    {
      HOST: 'localhost',
      PORT: String(ports.server),
      PUBLIC_URL: settings.publicUrl,
      DATA_DIR: dataDir,
    },
  ),
  start('frontend', [EXPO, 'start', '--localhost', '--port', String(ports.bundler)], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  }),
];
printSampleEstate(settings.publicUrl, sample);

await Promise.race([
  once(process, 'SIGINT'),
  once(process, 'SIGTERM'),
  ...children.map((child) => once(child, 'exit')),
]);
await Promise.all(children.map((child) => child.kill() && once(child, 'exit')));
process.exit();
