import { codeInput, DAY, joinInput, SECOND, signInInput } from '@estate-pass/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { join, previewInvitation } from '../accounts/actions/join';
import { signOut } from '../accounts/actions/sessions';
import { signIn, type NewSession, type Entrance } from '../accounts/actions/sign-in';
import { withStatus } from '../http/errors';
import { credentialFields } from '../pages/forms';
import { html } from '../pages/html';
import type { Platform } from '../platform/platform';
import { invalidField, Refusal, valid } from '../support/refusal';
import { SESSION_COOKIE, type ConsoleRoutes } from './routes';
import { View, type ConsolePage } from './view';

const DEVICE_COOKIE = 'console_device';

const entranceOf = (request: FastifyRequest): Entrance => ({
  address: request.ip,
  roles: ['administrator'],
  device: request.cookies[DEVICE_COOKIE],
});

export const signInWith = (
  platform: Platform,
  request: FastifyRequest,
  input: unknown,
): Promise<NewSession> => signIn(platform, entranceOf(request), valid(signInInput, input));

export const setSessionCookies = (
  reply: FastifyReply,
  { token, device }: NewSession,
): FastifyReply =>
  reply
    .setCookie(SESSION_COOKIE, token)
    .setCookie(DEVICE_COOKIE, device, { maxAge: (365 * DAY) / SECOND });

const inputOf = (request: FastifyRequest): Record<string, unknown> => ({
  ...((request.body ?? request.query) as object),
});

export function addEntrance(app: FastifyInstance, platform: Platform): void {
  /** A form whose success is a session token. */
  function entrance(
    path: string,
    draw: (view: View, request: FastifyRequest) => Promise<ConsolePage>,
    enter: (request: FastifyRequest) => Promise<NewSession>,
  ): void {
    app.get(path, async (request, reply) => {
      const view = new View(request, reply, platform.clock());
      return view.send(await draw(view, request));
    });
    app.post(path, async (request, reply) => {
      try {
        return setSessionCookies(reply, await enter(request)).redirect('/console/people', 303);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const view = new View(
          request,
          withStatus(reply, error, platform.clock()),
          platform.clock(),
        );
        view.refusal = error;
        return view.send(await draw(view, request));
      }
    });
  }

  entrance(
    '/sign-in',
    async (view) => ({
      title: view.t('console.title'),
      content: view.form({
        action: 'sign-in',
        submit: view.t('signIn.title'),
        fields: credentialFields(view.t),
      }),
    }),
    (request) => signInWith(platform, request, inputOf(request)),
  );

  entrance(
    '/join',
    async (view, request) => {
      const { t } = view;
      const { code } = valid(codeInput, inputOf(request));
      const invited = await previewInvitation(platform, entranceOf(request), code);
      const fields = (['password', 'repeat'] as const).map((name) => ({
        name,
        label: t(`field.${name}`),
        type: 'password' as const,
        autocomplete: 'new-password',
      }));
      const extra = html`<input type="hidden" name="code" value="${code}" />
        <p class="muted">${t('join.passwordHint')}</p>`;
      return {
        title: invited.community_name,
        content: html`<p>
            ${t('join.as', { role: t('role.administrator'), email: invited.email })}
          </p>
          ${view.form({ action: 'join', submit: t('join.title'), fields, extra })}`,
      };
    },
    async (request) => {
      const input = valid(joinInput, inputOf(request));
      if (input.password !== inputOf(request).repeat)
        throw invalidField('repeat', 'passwords_differ');
      return join(platform, entranceOf(request), input);
    },
  );
}

export function addSignOut(routes: ConsoleRoutes): void {
  routes.app.post('/sign-out', async (request, reply) => {
    await routes.platform.write(async (work) => {
      await signOut(work, (await routes.open(work, request, reply)).administrator);
    });
    return reply.clearCookie(SESSION_COOKIE).redirect('/console/sign-in', 303);
  });
}
