import type { InputOf, Member, MemberInput } from '@estate-pass/contract';
import type { Resident } from '../../accounts/queries/actors';
import { forgetReplies } from '../../platform/idempotency';
import type { Work } from '../../platform/platform';
import { newId } from '../../support/ids';
import { readMember } from '../queries/household';

export async function addMember(
  work: Work,
  resident: Resident,
  input: MemberInput,
): Promise<Member> {
  const { unit_id, tenancy } = resident;
  const id = newId(work.now);
  await work.db
    .insertInto('household_members')
    .values({ ...input, id, unit_id, tenancy, created_by: resident.id })
    .execute();
  work.announce({ event: 'lists:changed', household: resident });
  return readMember(work, resident, id);
}

export async function editMember(
  work: Work,
  resident: Resident,
  { id, body }: InputOf<'editMember'>,
): Promise<Member> {
  const member = { ...(await readMember(work, resident, id)), ...body };
  const { name, relation, plate } = member;
  await work.db
    .updateTable('household_members')
    .set({ name, relation, plate })
    .where('id', '=', id)
    .execute();
  work.announce({ event: 'lists:changed', household: resident });
  return member;
}

export async function removeMember(work: Work, resident: Resident, id: string): Promise<void> {
  await readMember(work, resident, id);
  await work.db.deleteFrom('household_members').where('id', '=', id).execute();
  // Stored replies repeat the entry, and nothing would lead a later account deletion to them.
  await forgetReplies(work, [id]);
  work.announce({ event: 'lists:changed', household: resident });
}
