import type { Actor } from '../../accounts/queries/actors';
import { audit, type Authority } from '../../audit/actions';
import type { Work } from '../../platform/platform';
import { Refusal } from '../../support/refusal';
import { readPerson } from '../queries';
import { beginErasure } from './erasure';
import { retire } from './lifecycle';

/** The same person may have had an earlier account here, closed when they moved unit. */
async function eraseClosedAccountsOf(work: Work, by: Authority, person: Actor): Promise<void> {
  const residences = await work.db
    .selectFrom('accounts')
    .select(['id', 'community_id', 'unit_id', 'tenancy'])
    .where('community_id', '=', by.communityId)
    .where('email', '=', person.email)
    .where('role', '=', 'resident')
    .where('status', '=', 'closed')
    .execute();
  for (const residence of residences) await beginErasure(work, residence);
  await audit(work, by, 'deleted', person.id);
}

export async function deleteResident(work: Work, resident: Actor): Promise<void> {
  if (resident.role !== 'resident') throw new Refusal('forbidden');
  await retire(work, resident);
  const by = { communityId: resident.community_id, actorId: resident.id };
  await eraseClosedAccountsOf(work, by, resident);
}

/** A closed resident cannot sign in to delete their data, so the administrator does it. */
export async function eraseResident(work: Work, by: Authority, id: string): Promise<void> {
  const person = await readPerson(work, by.communityId, id);
  if (person.role !== 'resident' || person.status !== 'closed') throw new Refusal('not_erasable');
  await eraseClosedAccountsOf(work, by, person);
}
