import { i18n, type Member, type MemberInput } from '@estate-pass/contract';
import type { Outcome } from '@/services/api';
import { createListStore } from './list-store';
import { save, type Intent } from './writes';

export const householdList = createListStore('listHousehold');

function shown(outcome: Outcome<Member> | null): Outcome<Member> | null {
  if (outcome?.ok) householdList.put(outcome.value);
  return outcome;
}

export const addMember = async (
  body: MemberInput,
  intent: Intent,
): Promise<Outcome<Member> | null> => shown(await save('addMember', { body }, intent));

export const editMember = async (
  id: string,
  body: Partial<MemberInput>,
  intent: Intent,
): Promise<Outcome<Member> | null> => shown(await save('editMember', { id, body }, intent));

export const removalIntentId = (id: string): string => `remove-member:${id}`;

export async function removeMember({ id, name }: Member): Promise<boolean> {
  const intent = { id: removalIntentId(id), summary: `${name} · ${i18n.t('common.delete')}` };
  const outcome = await save('removeMember', { id }, intent);
  if (outcome?.ok) householdList.remove(id);
  return outcome?.ok ?? false;
}
