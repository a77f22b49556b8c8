import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticate } from '../accounts/queries/sessions';
import { withStatus } from '../http/errors';
import { credentialFields } from '../pages/forms';
import { html } from '../pages/html';
import type { Platform } from '../platform/platform';
import { Refusal } from '../support/refusal';
import { setSessionCookies, signInWith } from './entrance';
import { SESSION_COOKIE } from './routes';
import { View } from './view';

/** What was typed into the form that was sent. The fields that start with "_" are the page's own. */
function typedFields({ body }: FastifyRequest): [string, string][] {
  return Object.entries(body ?? {})
    .filter(([name]) => !name.startsWith('_'))
    .flatMap(([name, values]) =>
      [values].flat().map((value): [string, string] => [name, String(value)]),
    );
}

/** Asks for the password in a form that carries the first one along, to the same address. */
function askToSignInAgain(
  platform: Platform,
  request: FastifyRequest,
  reply: FastifyReply,
  refusal: Refusal,
): FastifyReply {
  const now = platform.clock();
  const view = new View(request, withStatus(reply, refusal, now), now);
  const { t } = view;
  const typed = typedFields(request);
  const message = typed.find(([name]) => name === 'body')?.[1];
  view.refusal = refusal;
  return view.send({
    title: t('console.title'),
    content: [
      html`<p>${t('console.kept')}</p>`,
      message && html`<p class="card text">${message}</p>`,
      view.form({
        action: request.url.replace('/console/', ''),
        submit: t('console.signInAndSend'),
        fields: credentialFields(t).map((field) => ({ ...field, name: `_${field.name}` })),
        extra: typed.map(
          ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
        ),
      }),
    ],
  });
}

/** Keeps these routes for administrators, and loses no form to a session that has ended. */
export function requireSession(app: FastifyInstance, platform: Platform): void {
  const check = ({ cookies }: FastifyRequest): Promise<unknown> =>
    platform.read((work) => authenticate(work, cookies[SESSION_COOKIE], 'console'));

  // Before the body is read, so that a stranger cannot send a roster's megabytes.
  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.url?.startsWith('/console/import')) await check(request);
  });

  app.addHook('preHandler', async (request, reply) => {
    const {
      _email: email,
      _password: password,
      ...form
    } = (request.body ?? {}) as Record<string, unknown>;
    if (password === undefined) return void (await check(request));
    try {
      const session = await signInWith(platform, request, { email, password });
      setSessionCookies(reply, session);
      request.cookies[SESSION_COOKIE] = session.token;
      request.body = form;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return askToSignInAgain(platform, request, reply, error);
    }
  });

  app.setErrorHandler<FastifyError | Refusal>((error, request, reply) => {
    // Closing the browser ends the CSRF cookie together with the session's.
    const isOwnForm =
      request.headers['sec-fetch-site'] === 'same-origin' && !request.cookies[SESSION_COOKIE];
    const hasEnded =
      error.code === 'unauthenticated' || (isOwnForm && error.code?.startsWith('FST_CSRF'));
    if (!hasEnded) throw error;
    return typedFields(request).length > 0
      ? askToSignInAgain(platform, request, reply, new Refusal('unauthenticated'))
      : reply.redirect('/console/sign-in', 303);
  });
}
