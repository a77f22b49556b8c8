import { ROLES, type Role } from '@estate-pass/contract';
import type { Handlers } from '../http/handlers';
import { readReceipt } from '../platform/idempotency';
import { deleteResident } from './deletion';
import { join, previewInvitation } from './join';
import { accountView } from './queries';
import { endSession, openSession } from './sessions';
import { withPassword } from './sign-in';

export const accountRoutes = {
  async previewInvitation(platform, address, { body }) {
    const invited = await previewInvitation(platform, { address, roles: ROLES }, body.code);
    return {
      community_name: invited.community_name,
      role: invited.role as Role,
      email: invited.email,
    };
  },

  async join(platform, address, { body }) {
    const { token, account } = await join(platform, { address, roles: ROLES }, body);
    return { token, account: accountView(account, platform.clock()) };
  },

  signIn: (platform, address, { body }) =>
    withPassword(platform, { address, roles: ROLES }, body, async (work, account) => ({
      token: await openSession(work, account),
      account: accountView(account, work.now),
    })),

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
