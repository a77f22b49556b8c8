import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import type { FastifyInstance } from 'fastify';
import type { Platform } from '../platform/platform';
import { Refusal } from '../support/refusal';
import { addEntrance, addSignOut } from './entrance';
import { rosterImport } from './import';
import { addInside } from './inside';
import { addLog } from './log';
import { addPeople } from './people';
import { addPlaces } from './places';
import { addRecords } from './records';
import { ConsoleRoutes } from './routes';
import { requireSession } from './session';

export async function adminConsole(
  app: FastifyInstance,
  { platform }: { platform: Platform },
): Promise<void> {
  const secure = platform.settings.publicUrl.startsWith('https:');
  const cookieOptions = { path: '/console', httpOnly: true, sameSite: 'lax', secure } as const;
  await app.register(cookie, { parseOptions: cookieOptions });
  await app.register(csrfProtection, { cookieOpts: cookieOptions });
  app.addHook('preHandler', (request, reply, done) => {
    if (request.method !== 'POST') return done();
    // A sibling subdomain could plant the token's cookie, but cannot forge this header.
    const site = request.headers['sec-fetch-site'];
    if (site === 'cross-site' || site === 'same-site') return done(new Refusal('form_expired'));
    return app.csrfProtection(request, reply, done);
  });

  addEntrance(app, platform);

  await app.register(async (signedIn) => {
    requireSession(signedIn, platform);
    signedIn.get('/*', () => Promise.reject(new Refusal('not_found')));
    signedIn.get('/', (_request, reply) => reply.redirect('/console/people'));
    const routes = new ConsoleRoutes(signedIn, platform);
    for (const add of [addSignOut, addPeople, addPlaces, addRecords, addInside, addLog])
      add(routes);
    await signedIn.register(rosterImport, { platform });
  });
}
