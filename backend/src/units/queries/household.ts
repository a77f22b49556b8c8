import type { List, Member } from '@estate-pass/contract';
import type { Resident } from '../../accounts/queries/actors';
import { newestFirst } from '../../database/paging';
import type { Work } from '../../platform/platform';
import { found } from '../../support/refusal';

function household({ db }: Work, { unit_id, tenancy }: Resident) {
  return db
    .selectFrom('household_members')
    .select(['id', 'name', 'relation', 'plate'])
    .where('unit_id', '=', unit_id)
    .where('tenancy', '=', tenancy);
}

export function listHousehold(
  work: Work,
  resident: Resident,
  cursor?: string | null,
): Promise<List<Member>> {
  return newestFirst(household(work, resident), 'id', cursor);
}

export async function readMember(work: Work, resident: Resident, id: string): Promise<Member> {
  const member = household(work, resident).where('id', '=', id);
  return found(await member.modifyEnd(work.lock('household_members')).executeTakeFirst());
}
