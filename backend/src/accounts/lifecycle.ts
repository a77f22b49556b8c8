import { audit, type Authority } from '../audit/actions';
import { findActiveGate, lockUnit } from '../communities/queries';
import { withdrawPassesOf } from '../passes/actions';
import type { Work } from '../platform/platform';
import { found, invalidField, valid } from '../platform/refusal';
import { addInvitee, issueInvitation, personInput, type Invitation } from './invitations';
import { findLiveAccount, holdLiveAccount, IS_LIVE, type Actor } from './queries';

async function endAccess({ db }: Work, accountId: string): Promise<void> {
  await db
    .updateTable('accounts')
    .set({ password_hash: null, push_token: null })
    .where('id', '=', accountId)
    .execute();
  await db.deleteFrom('sessions').where('account_id', '=', accountId).execute();
  await db.deleteFrom('invitations').where('account_id', '=', accountId).execute();
}

export async function reissue(work: Work, by: Authority, accountId: string): Promise<Invitation> {
  const account = found(await holdLiveAccount(work, by.communityId, accountId));
  await endAccess(work, account.id);
  await audit(work, by, 'reissued', account.id);
  return issueInvitation(work, account);
}

/** Someone invited who has not joined yet counts as a later resident, and inherits nothing. */
async function endTenancyIfVacant(work: Work, leaver: Actor, unitId: string): Promise<void> {
  await lockUnit(work, unitId);
  const remaining = await work.db
    .selectFrom('accounts')
    .select('status')
    .where('unit_id', '=', unitId)
    .where(IS_LIVE)
    .execute();
  if (remaining.some(({ status }) => status === 'active' || leaver.status === 'invited')) return;
  await work.db
    .updateTable('units')
    .set((row) => ({ tenancy: row('tenancy', '+', 1) }))
    .where('id', '=', unitId)
    .execute();
}

export async function retire(
  work: Work,
  account: Actor,
  status: 'closed' | 'deleted',
): Promise<void> {
  await endAccess(work, account.id);
  await work.db.updateTable('accounts').set({ status }).where('id', '=', account.id).execute();
  if (account.unit_id) {
    await endTenancyIfVacant(work, account, account.unit_id);
    await withdrawPassesOf(work, account.id);
  }
}

export async function closeAccount(work: Work, by: Authority, id: string): Promise<{ id: string }> {
  await retire(work, found(await holdLiveAccount(work, by.communityId, id)), 'closed');
  await audit(work, by, 'closed', id);
  return { id };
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

/** Run again for the same email, this resets that administrator's access. */
export async function addAdministrator(
  work: Work,
  by: Authority,
  input: unknown,
): Promise<Invitation> {
  const person = valid(personInput, input);
  const existing = await findLiveAccount(work, person.email);
  return existing?.role === 'administrator' && existing.community_id === by.communityId
    ? reissue(work, by, existing.id)
    : addInvitee(work, by, { ...person, role: 'administrator' });
}
