import { fields } from '@estate-pass/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { object } from 'yup';
import { authenticate, type SignedIn } from '../accounts/sessions';
import type { Authority } from '../audit/actions';
import { findUnitByLabel } from '../communities/changes';
import { withStatus } from '../http/errors';
import type { Platform, Work } from '../platform/platform';
import { invalidField, Refusal, valid } from '../platform/refusal';
import { View, type ConsolePage } from './view';

export const SESSION_COOKIE = 'console_session';

/** One signed-in request to the console. */
export interface Call {
  work: Work;
  administrator: SignedIn;
  by: Authority;
  /** The `:id` of the path, known to be well formed. */
  id: string;
  body: Record<string, unknown>;
  view: View;
}

export type Screen = (call: Call) => Promise<ConsolePage>;

/** Registers the console's signed-in pages and forms. */
export class Desk {
  constructor(
    readonly app: FastifyInstance,
    readonly platform: Platform,
  ) {}

  async open(work: Work, request: FastifyRequest, reply: FastifyReply): Promise<Call> {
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
      const call = await this.open(work, request, reply);
      call.view.refusal = refusal;
      const page = await screen(call);
      if (call.view.refusal) withStatus(reply, call.view.refusal, work.now);
      return call.view.send(page);
    });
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

  /** A submission that is one transaction. */
  form(path: string, origin: Screen, act: (call: Call) => Promise<Screen | string>): void {
    this.submission(path, origin, (request, reply) =>
      this.platform.write(async (work) => act(await this.open(work, request, reply))),
    );
  }
}

const typedUnit = object({ unit: fields.requiredText() });

/** An administrator types a unit's label: a menu of thousands would be no help. */
export async function unitIdFrom({ work, by }: Call, input: unknown): Promise<string> {
  const unit = await findUnitByLabel(work, by.communityId, valid(typedUnit, input).unit);
  if (!unit) throw invalidField('unit', 'not_found');
  return unit.id;
}
