import type { AddressInfo } from 'node:net';
import { LIMITS, SECOND } from '@estate-pass/contract';
import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { resumeLog } from '../gate/actions/events';
import { jsonErrors, loggable } from '../http/errors';
import { readJsonBodies } from '../http/json-body';
import { openApiDocument } from '../http/openapi';
import type { Platform } from '../platform/platform';
import { loggingPush, type PushService } from '../realtime/push';
import { attachRealtime } from '../realtime/sockets';
import { REQUEST_WAIT } from '../support/patience';
import { localUrl } from '../support/settings';
import { api } from './api';
import { scheduleChores, type Chores } from './chores';
import { pages } from './pages';
import { webApp } from './web-app';

export interface ServerOptions {
  webRoot?: string;
  /** Where JSON log lines go. Without it the server is silent. */
  log?: { write(line: string): void };
  logLevel?: 'info' | 'warn';
  push?: PushService;
}

export interface RunningServer {
  url: string;
  chores: Chores;
  log: FastifyBaseLogger;
  /** Finishes the requests under way, then closes the database. */
  stop(): Promise<void>;
}

function createApp(platform: Platform, { log, logLevel = 'info' }: ServerOptions): FastifyInstance {
  const app = Fastify({
    logger: log ? { stream: log, level: logLevel } : false,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 60 * SECOND,
    // One hop: the proxy appends the address it saw, and a client cannot forge that one.
    trustProxy: platform.settings.trustProxy ? (_address, hop) => hop === 0 : false,
    routerOptions: { maxParamLength: 600 },
    frameworkErrors: jsonErrors(platform),
    return503OnClosing: false,
  });
  app.setErrorHandler(jsonErrors(platform));

  readJsonBodies(app);

  // The route's pattern and never its address, which may hold a link token or a code.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
  return app;
}

export async function startServer(
  platform: Platform,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const { settings, database } = platform;
  await resumeLog(platform);
  platform.wait = REQUEST_WAIT;
  const app = createApp(platform, options);
  const report = (error: unknown): void => app.log.error(loggable(error), 'background work failed');

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        'default-src': ["'self'"],
        'connect-src': ["'self'", settings.publicUrl.replace(/^http/, 'ws')],
        'style-src': ["'self'", "'unsafe-inline'"],
        'img-src': ["'self'", 'data:'],
        'base-uri': ["'none'"],
        'form-action': ["'self'"],
        'frame-ancestors': ["'none'"],
      },
    },
    strictTransportSecurity: settings.publicUrl.startsWith('https:') && {
      includeSubDomains: false,
    },
  });
  app.get('/healthz', async () => {
    await Promise.all([platform.read(({ db }) => sql`select 1`.execute(db)), platform.checkRoom()]);
    return { ok: true };
  });
  app.get('/v1/openapi.json', async () => openApiDocument());
  await app.register(api, { platform });
  await app.register(pages, { platform });
  await app.register(webApp, { root: options.webRoot, settings });

  const realtime = await attachRealtime(
    app.server,
    platform,
    options.push ?? loggingPush(app.log),
    report,
  );
  const { chores, stopChores } = scheduleChores(platform, realtime, report);

  async function stop(): Promise<void> {
    stopChores();
    realtime.dropAll();
    // A kept-alive connection that was busy when closing began would otherwise idle on.
    const reaper = setInterval(() => app.server.closeIdleConnections(), 50);
    // By then every request has had its answer, unless its caller has stalled.
    const cutOff = setTimeout(() => app.server.closeAllConnections(), REQUEST_WAIT + SECOND / 2);
    await app.close();
    clearInterval(reaper);
    clearTimeout(cutOff);
    await realtime.close();
    await database.close();
  }

  try {
    await app.listen({ host: settings.host, port: settings.port });
  } catch (error) {
    await stop();
    throw error;
  }
  const url = localUrl(settings.host, (app.server.address() as AddressInfo).port);
  // Port 0 asks the system for a free port, which links must then name.
  if (settings.publicUrl.endsWith(':0')) settings.publicUrl = url;
  return { url, chores, log: app.log, stop };
}
