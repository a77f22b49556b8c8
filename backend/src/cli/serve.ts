import { fileURLToPath } from 'node:url';
import { SECOND } from '@estate-pass/contract';
import { startServer, type RunningServer, type ServerOptions } from '../http/server';
import { openDatabase } from '../platform/database';
import { Platform } from '../platform/platform';
import { SetupError, type Settings } from '../platform/settings';

// This module is bundled into dist/chunks, and the web app is built into dist/web.
const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));
const DRAIN_LIMIT = 20 * SECOND;

export async function serveUntilStopped(
  platform: Platform,
  logLevel: ServerOptions['logLevel'],
  afterStop?: () => void,
): Promise<RunningServer> {
  const { host, port } = platform.settings;
  const server = await startServer(platform, {
    webRoot: WEB_ROOT,
    log: process.stdout,
    logLevel,
  }).catch((error: NodeJS.ErrnoException) => {
    afterStop?.();
    if (!['listen', 'getaddrinfo'].includes(error.syscall ?? '')) throw error;
    throw new SetupError(`Cannot listen on ${host}:${port} (${error.code}). Set HOST or PORT.`);
  });
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), DRAIN_LIMIT).unref();
      stopping ??= server
        .stop()
        .then(afterStop)
        .then(() => process.exit(0));
    });
  }
  return server;
}

export async function serve(settings: Settings): Promise<void> {
  const platform = new Platform(settings, await openDatabase(settings));
  const server = await serveUntilStopped(platform, 'info');
  const communities = await platform.database.db
    .selectFrom('communities')
    .select('id')
    .limit(1)
    .execute();
  if (communities.length > 0) return;
  server.log.info(
    "The database is empty. Next step: estate-pass community add --name 'Cedar Hills' --time-zone America/New_York",
  );
}
