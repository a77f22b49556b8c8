import { ROLES, type InputOf, type Role, type Session } from '@estate-pass/contract';
import { readReceipt } from '../platform/idempotency';
import type { Platform } from '../platform/platform';
import { join, previewInvitation } from './actions/join';
import { savePreferences } from './actions/preferences';
import { signOut } from './actions/sessions';
import { signIn, type NewSession, type Entrance } from './actions/sign-in';
import type { Caller, Handlers } from './handlers';
import { accountView } from './views';

const enterBy =
  <Body extends Pick<Entrance, 'device'>>(
    enter: (platform: Platform, entrance: Entrance, body: Body) => Promise<NewSession>,
  ) =>
  async (platform: Platform, caller: Caller, { body }: { body: Body }): Promise<Session> => {
    const session = await enter(platform, { ...caller, roles: ROLES, device: body.device }, body);
    return { ...session, account: accountView(session.account, platform.clock()) };
  };

export const accountRoutes = {
  async previewInvitation(platform, caller, { body }) {
    const invited = await previewInvitation(platform, { ...caller, roles: ROLES }, body.code);
    return {
      community_name: invited.community_name,
      role: invited.role as Role,
      email: invited.email,
    };
  },

  join: enterBy<InputOf<'join'>['body']>(join),
  signIn: enterBy<InputOf<'signIn'>['body']>(signIn),

  async signOut(work, actor) {
    await signOut(work, actor);
    return { ok: true };
  },

  readAccount: async ({ now }, actor) => accountView(actor, now),

  savePreferences: async (work, actor, { body }) =>
    accountView(await savePreferences(work, actor, body), work.now),

  readReceipt: (work, actor, { id }) => readReceipt(work, actor.id, id),
} satisfies Partial<Handlers>;
