import { fields } from '@estate-pass/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { object } from 'yup';
import { authenticate, type SignedIn } from '../accounts/queries/sessions';
import type { Authority } from '../audit/actions';
import { findUnitByLabel } from '../communities/queries';
import { withStatus } from '../http/errors';
import { html } from '../pages/html';
import { runOnce } from '../platform/idempotency';
import type { Platform, Work } from '../platform/platform';
import { digest } from '../support/ids';
import { LONG_WAIT, Patience } from '../support/patience';
import { invalidField, Refusal, valid } from '../support/refusal';
import { View, type ConsolePage } from './view';

export const SESSION_COOKIE = 'console_session';

/** One signed-in request to the console. */
export interface PageContext {
  work: Work;
  administrator: SignedIn;
  by: Authority;
  /** The `:id` of the path, known to be well formed. */
  id: string;
  body: Record<string, unknown>;
  view: View;
}

export type Screen = (context: PageContext) => Promise<ConsolePage>;

/** What follows a form: an address, a screen shown once, or a question before anything is done. */
export type Next = string | Screen | { ask: Screen };

const alreadyDoneScreen: Screen = async ({ view: { t } }) => ({
  title: t('console.alreadyDone'),
  content: html`<p class="notice info">${t('console.alreadyDoneNote')}</p>`,
});

/** Registers the console's signed-in pages and forms. */
export class ConsoleRoutes {
  constructor(
    readonly app: FastifyInstance,
    readonly platform: Platform,
  ) {}

  async open(work: Work, request: FastifyRequest, reply: FastifyReply): Promise<PageContext> {
    const administrator = await authenticate(work, request.cookies[SESSION_COOKIE], 'console');
    const { id } = request.params as { id?: string };
    if (id !== undefined && !fields.UUID.test(id)) throw new Refusal('not_found');
    return {
      work,
      administrator,
      by: { communityId: administrator.community_id, actorId: administrator.id },
      id: id ?? '',
      body: { ...(request.body as object) },
      view: new View(request, reply, work.now, administrator),
    };
  }

  show(
    screen: Screen,
    request: FastifyRequest,
    reply: FastifyReply,
    refusal?: Refusal,
  ): Promise<FastifyReply> {
    return this.platform.read(async (work) => {
      const context = await this.open(work, request, reply);
      context.view.refusal = refusal;
      const page = await screen(context);
      if (context.view.refusal) withStatus(reply, context.view.refusal, work.now);
      return context.view.send(page);
    }, new Patience(LONG_WAIT));
  }

  page(path: string, screen: Screen): void {
    this.app.get(path, (request, reply) => this.show(screen, request, reply));
  }

  /** `act` gives the next screen or its address. When it is refused, `origin` is drawn again. */
  submission(
    path: string,
    origin: Screen,
    act: (request: FastifyRequest, reply: FastifyReply) => Promise<Screen | string>,
    options: RouteShorthandOptions = {},
  ): void {
    this.app.post(path, options, async (request, reply) => {
      try {
        const next = await act(request, reply);
        return typeof next === 'string'
          ? reply.redirect(`/console/${next}`, 303)
          : await this.show(next, request, reply);
      } catch (error) {
        if (!(error instanceof Refusal) || error.code === 'not_found') throw error;
        return this.show(origin, request, reply, error);
      }
    });
  }

  /**
   * Acts in one transaction, and only once for one filled-in form, however often the browser sends
   * it. Each page that is drawn has a CSRF token of its own, which tells a reload from a new action.
   */
  once(
    request: FastifyRequest,
    reply: FastifyReply,
    act: (context: PageContext) => Promise<Next>,
  ): Promise<Screen | string> {
    const key = digest(JSON.stringify([request.url, request.body]));
    return this.platform.write(async (work) => {
      const context = await this.open(work, request, reply);
      const keyed = { accountId: context.administrator.id, key, identity: key };
      let screen: Screen | undefined;
      const done = await runOnce<{ address?: string } | undefined>(
        work,
        { ...keyed, route: { replays: 'result' } },
        async () => {
          const next = await act(context);
          if (typeof next === 'string') return { address: next };
          screen = typeof next === 'function' ? next : next.ask;
          return typeof next === 'function' ? {} : undefined;
        },
      );
      return done?.address ?? screen ?? alreadyDoneScreen;
    }, new Patience(LONG_WAIT));
  }

  form(path: string, origin: Screen, act: (context: PageContext) => Promise<Next>): void {
    this.submission(path, origin, (request, reply) => this.once(request, reply, act));
  }
}

const typedUnit = object({ unit: fields.requiredText() });

/** An administrator types a unit's label: a menu of thousands would be no help. */
export async function unitIdFrom({ work, by }: PageContext, input: unknown): Promise<string> {
  const unit = await findUnitByLabel(work, by.communityId, valid(typedUnit, input).unit);
  if (!unit) throw invalidField('unit', 'no_such_unit');
  return unit.id;
}
