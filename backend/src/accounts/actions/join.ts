import { lockUnit } from '../../communities/queries';
import type { Platform, Work } from '../../platform/platform';
import { Refusal } from '../../support/refusal';
import { actorQuery, holdLiveAccount, IS_LIVE, type Actor } from '../queries/actors';
import { IS_SHUT_OUT } from '../queries/households';
import { moveIn } from './households';
import { codeHash, couldBeCode } from './invitations';
import { hashPassword } from './passwords';
import { startSession, type NewSession, type Entrance } from './sign-in';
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

/** Only a code that could exist and does not is a guess. An old link opened again is none. */
export async function previewInvitation(
  platform: Platform,
  { address, roles, patience }: Entrance,
  code: string,
): Promise<Actor> {
  const findCode = ({ db }: Work) =>
    db
      .selectFrom('invitations')
      .select('account_id')
      .where('code_hash', '=', codeHash(code))
      .executeTakeFirst();
  const lookUp = async (work: Work): Promise<Actor | undefined> => {
    await throttled(work, [codesFromAddress(address)], 'invitation_invalid', () => findCode(work));
    return findInvited(work, code, roles);
  };
  const invited = couldBeCode(code) && (await platform.write(lookUp, patience));
  if (!invited) throw new Refusal('invitation_invalid');
  return invited;
}

export async function join(
  platform: Platform,
  entrance: Entrance,
  { code, password }: { code: string; password: string },
): Promise<NewSession> {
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
    return startSession(work, account, entrance);
  }, entrance.patience);
}
