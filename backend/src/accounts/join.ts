import { lockUnit } from '../communities/queries';
import type { Platform, Work } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { IS_SHUT_OUT, moveIn } from './households';
import { codeHash } from './invitations';
import { hashPassword } from './passwords';
import { actorQuery, holdLiveAccount, IS_LIVE, type Actor } from './queries';
import { openSession } from './sessions';
import type { Entrance } from './sign-in';
import { codesFromAddress, forgetFailures, signInsForEmail, throttled } from './throttle';

function findInvited({ db, now }: Work, code: string, roles: Entrance['roles']) {
  return actorQuery(db)
    .innerJoin('invitations', 'invitations.account_id', 'accounts.id')
    .where('invitations.code_hash', '=', codeHash(code))
    .where('invitations.used_at', 'is', null)
    .where('invitations.expires_at', '>', now)
    .where('accounts.role', 'in', roles)
    .where(IS_LIVE)
    .where(({ not }) => not(IS_SHUT_OUT))
    .executeTakeFirst();
}

export function previewInvitation(
  platform: Platform,
  { address, roles }: Entrance,
  code: string,
): Promise<Actor> {
  return platform.write((work) =>
    throttled(work, [codesFromAddress(address)], 'invitation_invalid', () =>
      findInvited(work, code, roles),
    ),
  );
}

export async function join(
  platform: Platform,
  entrance: Entrance,
  { code, password }: { code: string; password: string },
): Promise<{ token: string; account: Actor }> {
  const invited = await previewInvitation(platform, entrance, code);
  const passwordHash = await hashPassword(password);

  return platform.write(async (work) => {
    await forgetFailures(work, signInsForEmail(invited.email));
    await holdLiveAccount(work, invited.community_id, invited.id);
    if (invited.unit_id) await lockUnit(work, invited.unit_id);
    // The code may have been used, or the unit taken, while the password was being hashed.
    const account = await findInvited(work, code, entrance.roles);
    if (!account) throw new Refusal('invitation_invalid');
    if (account.unit_id) await moveIn(work, account.unit_id, account.id);
    await work.db
      .updateTable('invitations')
      .set({ used_at: work.now })
      .where('code_hash', '=', codeHash(code))
      .execute();
    await work.db
      .updateTable('accounts')
      .set({ status: 'active', password_hash: passwordHash })
      .where('id', '=', account.id)
      .execute();
    return { token: await openSession(work, account), account };
  });
}
