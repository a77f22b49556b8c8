import {
  AUDIENCES,
  fields,
  MINUTE,
  routes,
  SERVER_TIME_HEADER,
  type Route,
  type RouteName,
} from '@estate-pass/contract';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { accountRoutes } from '../accounts/routes';
import { authenticate, isDueForRenewal, renewSession, type SignedIn } from '../accounts/sessions';
import { gateRoutes } from '../gate/routes';
import { passRoutes } from '../passes/routes';
import { runOnce } from '../platform/idempotency';
import { iso } from '../platform/iso';
import type { Platform, Work } from '../platform/platform';
import { invalidFields, Refusal, valid } from '../platform/refusal';
import { unitRoutes } from '../units/routes';
import type { Handlers } from './handlers';
import { jsonSchema } from './openapi';

declare module 'fastify' {
  interface FastifyRequest {
    actor: SignedIn | null;
  }
}

type AnyHandler = (
  context: Work | Platform,
  caller: SignedIn | string,
  input: object,
) => Promise<object>;

const handlers: Handlers = { ...accountRoutes, ...passRoutes, ...gateRoutes, ...unitRoutes };
const LONGEST_KEY = 200;
// These guard pages. On JSON they would only outweigh most replies.
const PAGE_HEADERS = [
  'content-security-policy',
  'cross-origin-opener-policy',
  'origin-agent-cluster',
  'referrer-policy',
  'x-dns-prefetch-control',
  'x-download-options',
  'x-frame-options',
  'x-permitted-cross-domain-policies',
  'x-xss-protection',
];

function readInput(route: Route, request: FastifyRequest): object {
  const { id } = request.params as { id?: string };
  const isWellFormed =
    route === routes.readReceipt ? !id?.includes('\0') : fields.UUID.test(id ?? '');
  if (id !== undefined && !isWellFormed) throw new Refusal('not_found');
  return {
    id,
    body: route.body && valid(route.body, request.body ?? {}),
    ...(route.query && valid(route.query, request.query)),
  };
}

function readKey(request: FastifyRequest, field: string): string | undefined {
  const key = request.headers[field.toLowerCase()] as string | undefined;
  if (key && key.length > LONGEST_KEY) {
    throw invalidFields([{ field, cause: 'too_long', limit: LONGEST_KEY }]);
  }
  return key;
}

const bearerToken = (request: FastifyRequest): string | undefined =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

export async function api(
  app: FastifyInstance,
  { platform, table = routes }: { platform: Platform; table?: Record<RouteName, Route> },
): Promise<void> {
  const limit = platform.settings.rateLimitPerMinute;
  await app.register(compress, {
    global: false,
    encodings: ['gzip'],
    zlibOptions: { level: 4 },
    globalDecompression: false,
  });
  await app.register(rateLimit, { global: false, cache: 100_000 });
  app.decorateRequest('actor', null);
  const countRequest = app.createRateLimit({
    max: limit,
    timeWindow: MINUTE,
    // Reading lists must never use up what a check-in needs.
    keyGenerator: ({ actor, method }) => `${actor?.id} ${method === 'GET' ? 'reads' : 'writes'}`,
  });

  async function admit(work: Work, route: Route, request: FastifyRequest): Promise<SignedIn> {
    const actor = await authenticate(work, bearerToken(request), 'app');
    request.actor = actor;
    const usage = await countRequest(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw new Refusal('rate_limited', { limit, retry_at: iso(work.now + usage.ttl) });
    }
    if (route.role !== 'member' && route.role !== actor.role) throw new Refusal('forbidden');
    return actor;
  }

  async function serve(name: RouteName, route: Route, request: FastifyRequest): Promise<object> {
    const handler = handlers[name] as AnyHandler;
    if (route.role === 'public') return handler(platform, request.ip, readInput(route, request));

    const result = await platform[route.method === 'GET' ? 'read' : 'write'](async (work) => {
      const actor = await admit(work, route, request);
      const input = readInput(route, request);
      const act = (): Promise<object> => handler(work, actor, input);
      const key = readKey(request, 'Idempotency-Key');
      const attempt = readKey(request, 'Idempotency-Attempt');
      if (!key || !route.replays) return act();
      return runOnce(
        work,
        { accountId: actor.id, key, attempt, identity: [name, input], route },
        act,
      );
    });
    const { actor } = request;
    if (route.method === 'GET' && actor && isDueForRenewal(actor, platform.clock())) {
      await platform.write((work) => renewSession(work, actor.token_hash));
    }
    return result;
  }

  app.addHook('onSend', (_request, reply, _payload, done) => {
    for (const name of PAGE_HEADERS) reply.removeHeader(name);
    reply.header(SERVER_TIME_HEADER, platform.clock()).header('cache-control', 'no-store');
    done();
  });

  for (const [name, route] of Object.entries(table) as [RouteName, Route][]) {
    if (!AUDIENCES.includes(route.role)) throw new Error(`Route ${name} declares no role`);
    app.route({
      method: route.method,
      url: route.path,
      // The serializer writes declared fields only, so a reply cannot carry anything else.
      schema: { response: { 200: jsonSchema(route.reply) } },
      // Lists can be long and the signal poor.
      compress: route.method === 'GET' && { threshold: 512 },
      handler: (request) => serve(name, route, request),
    });
  }
}
