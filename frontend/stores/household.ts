import { i18n, type Member, type MemberInput } from '@estate-pass/contract';
import type { Outcome } from '@/services/api';
import { createListStore } from './list-store';
import { save } from './writes';

export const householdList = createListStore('listHousehold');

export async function saveMember(
  body: MemberInput,
  intentId: string,
  id?: string,
): Promise<Outcome<Member> | null> {
  const intent = { id: intentId, summary: body.name };
  const outcome = await (id
    ? save('editMember', { id, body }, intent)
    : save('addMember', { body }, intent));
  if (outcome?.ok) householdList.put(outcome.value);
  return outcome;
}

export const removalIntentId = (id: string): string => `remove-member:${id}`;

export async function removeMember({ id, name }: Member): Promise<boolean> {
  const intent = { id: removalIntentId(id), summary: `${name} · ${i18n.t('common.delete')}` };
  const outcome = await save('removeMember', { id }, intent);
  if (outcome?.ok) householdList.remove(id);
  return outcome?.ok ?? false;
}
