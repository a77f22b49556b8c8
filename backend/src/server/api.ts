import { gzipSync } from 'node:zlib';
import {
  AUDIENCES,
  fields,
  routes,
  SERVER_TIME_HEADER,
  type Route,
  type RouteName,
} from '@estate-pass/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { isDueForRenewal, renewSession } from '../accounts/actions/sessions';
import type { Caller, Handlers } from '../accounts/handlers';
import { authenticate, type SignedIn } from '../accounts/queries/sessions';
import { accountRoutes } from '../accounts/routes';
import { gateRoutes } from '../gate/routes';
import { jsonSchema } from '../http/openapi';
import { rateLimit } from '../http/rate-limit';
import { passRoutes } from '../passes/routes';
import { peopleRoutes } from '../people/routes';
import { runOnce } from '../platform/idempotency';
import type { Platform, Work } from '../platform/platform';
import { Patience } from '../support/patience';
import { invalidFields, Refusal, valid } from '../support/refusal';
import { aheadOfTheLine, inLine } from '../support/turns';
import { unitRoutes } from '../units/routes';

type AnyHandler = (
  context: Work | Platform,
  caller: SignedIn | Caller,
  input: object,
) => Promise<object>;

const handlers: Handlers = {
  ...accountRoutes,
  ...peopleRoutes,
  ...passRoutes,
  ...gateRoutes,
  ...unitRoutes,
};
const LONGEST_KEY = 200;
// Helmet's other headers guard pages. On JSON they would only outweigh most replies.
const HEADERS = {
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
  'cross-origin-resource-policy': 'same-origin',
};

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
  const countRequest = rateLimit(platform.settings.rateLimitPerMinute);

  async function authorise(work: Work, route: Route, token?: string): Promise<SignedIn> {
    const actor = await authenticate(work, token, 'app');
    // Reading lists must never use up what a check-in needs.
    countRequest(`${actor.id} ${route.method === 'GET' ? 'reads' : 'writes'}`, work.now);
    if (route.role !== 'member' && route.role !== actor.role) throw new Refusal('forbidden');
    // Not awaited: a read must work also when nothing can be written.
    if (route.method === 'GET' && isDueForRenewal(actor, work.now))
      platform.write((later) => renewSession(later, actor.token_hash)).catch(() => undefined);
    return actor;
  }

  async function serve(name: RouteName, route: Route, request: FastifyRequest): Promise<object> {
    const handler = handlers[name] as AnyHandler;
    const { socket } = request.raw;
    const patience = new Patience(platform.wait, () => socket.destroyed || socket.readableEnded);
    if (route.role === 'public')
      return handler(platform, { address: request.ip, patience }, readInput(route, request));

    const token = bearerToken(request);
    async function job(work: Work): Promise<object> {
      const actor = await authorise(work, route, token);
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
    }
    if (route.method !== 'GET') return aheadOfTheLine(platform.write(job, patience, token));
    return patience.bound(inLine(() => (patience.check(), platform.read(job, patience))));
  }

  app.addHook('onSend', (request, reply, payload: string, done) => {
    reply.header(SERVER_TIME_HEADER, platform.clock()).headers(HEADERS);
    // Lists can be long and the signal poor. A stream for each reply would hold far more memory.
    const isWorthPacking = request.method === 'GET' && payload.length > 512;
    if (!isWorthPacking || !new Negotiator(request).encoding(['gzip'])) return done();
    reply.header('content-encoding', 'gzip');
    done(null, gzipSync(payload, { level: 4 }));
  });

  for (const [name, route] of Object.entries(table) as [RouteName, Route][]) {
    if (!AUDIENCES.includes(route.role)) throw new Error(`Route ${name} declares no role`);
    app.route({
      method: route.method,
      url: route.path,
      helmet: false,
      // The serializer writes declared fields only, so a reply cannot carry anything else.
      schema: { response: { 200: jsonSchema(route.reply) } },
      handler: (request) => serve(name, route, request),
    });
  }
}
