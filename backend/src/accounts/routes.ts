import { ROLES, type InputOf, type Role, type Session } from '@estate-pass/contract';
import type { Caller, Handlers } from '../http/handlers';
import { readReceipt } from '../platform/idempotency';
import type { Platform } from '../platform/platform';
import { deleteResident } from './deletion';
import { join, previewInvitation } from './join';
import { accountView } from './queries';
import { endSession } from './sessions';
import { signIn, type Admission, type Entrance } from './sign-in';

const enterBy =
  <Body extends Pick<Entrance, 'device'>>(
    enter: (platform: Platform, entrance: Entrance, body: Body) => Promise<Admission>,
  ) =>
  async (platform: Platform, caller: Caller, { body }: { body: Body }): Promise<Session> => {
    const admission = await enter(platform, { ...caller, roles: ROLES, device: body.device }, body);
    return { ...admission, account: accountView(admission.account, platform.clock()) };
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
    await endSession(work, actor.token_hash);
    await work.db
      .updateTable('accounts')
      .set({ push_token: null })
      .where('id', '=', actor.id)
      .execute();
    return { ok: true };
  },

  readAccount: async ({ now }, actor) => accountView(actor, now),

  async savePreferences({ db, now }, actor, { body }) {
    const { theme = actor.theme, locale = actor.locale, push_token } = body;
    await db
      .updateTable('accounts')
      .set({ theme, locale, push_token })
      .where('id', '=', actor.id)
      .execute();
    return accountView({ ...actor, theme, locale }, now);
  },

  async deleteAccount(work, resident) {
    await deleteResident(work, resident);
    return { ok: true };
  },

  readReceipt: (work, actor, { id }) => readReceipt(work, actor.id, id),
} satisfies Partial<Handlers>;
