import { endHousehold, moveIn } from '../../accounts/actions/households';
import {
  addInvitee,
  issueInvitation,
  personInput,
  type Invitation,
} from '../../accounts/actions/invitations';
import { findLiveAccount, holdLiveAccount, type Actor } from '../../accounts/queries/actors';
import { hasJoined, occupantsOf } from '../../accounts/queries/households';
import { audit, type Authority } from '../../audit/actions';
import { findActiveGate, lockUnit } from '../../communities/queries';
import { withdrawPassesOf } from '../../passes/actions/passes';
import type { Work } from '../../platform/platform';
import { found, invalidField, valid } from '../../support/refusal';
import { correctPerson } from './corrections';

/** No session works without a password. */
async function endAccess({ db }: Work, accountId: string): Promise<void> {
  await db
    .updateTable('accounts')
    .set({ password_hash: null, push_token: null })
    .where('id', '=', accountId)
    .execute();
  await db.deleteFrom('known_devices').where('account_id', '=', accountId).execute();
  await db.deleteFrom('invitations').where('account_id', '=', accountId).execute();
}

/** A new code also vouches that its holder belongs to the unit's current household. */
export async function reissue(work: Work, by: Authority, accountId: string): Promise<Invitation> {
  const account = found(await holdLiveAccount(work, by.communityId, accountId));
  await endAccess(work, account.id);
  await work.db.deleteFrom('sessions').where('account_id', '=', account.id).execute();
  if (account.unit_id) {
    await lockUnit(work, account.unit_id);
    await moveIn(work, account.unit_id, account.id);
  }
  await audit(work, by, 'reissued', account.id);
  return issueInvitation(work, account);
}

export async function retire(work: Work, account: Actor): Promise<void> {
  await endAccess(work, account.id);
  await work.db
    .updateTable('accounts')
    .set({ status: 'closed' })
    .where('id', '=', account.id)
    .execute();
  if (!account.unit_id) return;
  const { tenancy } = await lockUnit(work, account.unit_id);
  const remaining = await occupantsOf(work, [account.unit_id]);
  // Someone left over from an earlier household has no part in this one, and cannot end it.
  if (account.tenancy === tenancy && !remaining.some(hasJoined)) {
    await endHousehold(work, account.unit_id);
  }
  await withdrawPassesOf(work, account);
}

export async function closeAccount(work: Work, by: Authority, id: string): Promise<{ id: string }> {
  await retire(work, found(await holdLiveAccount(work, by.communityId, id)));
  await audit(work, by, 'closed', id);
  return { id };
}

/** The administrator's word on a unit's people, when someone comes or goes. */
export interface HouseholdAnswer {
  movingOut: boolean;
  /** Emails. When the household moves out, everyone else is closed. */
  staying: string[];
}

export async function settleHousehold(
  work: Work,
  by: Authority,
  unitId: string,
  { movingOut, staying }: HouseholdAnswer,
): Promise<void> {
  await lockUnit(work, unitId);
  const occupants = await occupantsOf(work, [unitId]);
  const stayers = occupants.filter(({ email }) => staying.includes(email));
  if (stayers.length < new Set(staying).size) throw invalidField('stays', 'not_in_unit');
  if (movingOut) {
    for (const { id } of occupants.filter((occupant) => !stayers.includes(occupant))) {
      await closeAccount(work, by, id);
    }
    await endHousehold(work, unitId);
    await audit(work, by, 'household_moved_out', unitId);
  }
  for (const { id } of stayers) await moveIn(work, unitId, id);
}

export async function moveGuard(
  work: Work,
  by: Authority,
  id: string,
  gateId: string,
): Promise<void> {
  const account = found(await holdLiveAccount(work, by.communityId, id));
  if (account.role !== 'guard') throw invalidField('gate', 'not_for_role');
  if (!(await findActiveGate(work, by.communityId, gateId)))
    throw invalidField('gate', 'not_found');
  await work.db.updateTable('accounts').set({ gate_id: gateId }).where('id', '=', id).execute();
  await audit(work, by, 'guard_moved', id);
}

/** Run again for the same email, this resets that administrator's access and takes the name given. */
export async function addAdministrator(
  work: Work,
  by: Authority,
  input: unknown,
): Promise<Invitation> {
  const person = valid(personInput, input);
  const existing = await findLiveAccount(work, person.email);
  if (existing?.role !== 'administrator' || existing.community_id !== by.communityId) {
    return addInvitee(work, by, { ...person, role: 'administrator' });
  }
  await correctPerson(work, by, existing.id, person);
  return reissue(work, by, existing.id);
}
