import { invite, type Invitation } from '../../accounts/actions/invitations';
import { othersInUnit, type Occupant } from '../../accounts/queries/households';
import type { Authority } from '../../audit/actions';
import { lockUnit } from '../../communities/queries';
import type { Work } from '../../platform/platform';
import { readPerson } from '../queries';
import { closeAccount, settleHousehold, type HouseholdAnswer } from './lifecycle';

/** Gets the unit's other people while nobody can change them. */
type Ask<Answer> = (others: Occupant[]) => Answer;

/** Does nothing when the unit has people and there is no answer about them yet. */
export async function inviteIntoUnit(
  work: Work,
  by: Authority,
  person: { name: string; email: string; unit: string },
  ask: Ask<HouseholdAnswer | undefined>,
): Promise<Invitation | undefined> {
  await lockUnit(work, person.unit);
  const others = await othersInUnit(work, { unit_id: person.unit });
  if (others.length > 0) {
    const answer = ask(others);
    if (!answer) return undefined;
    await settleHousehold(work, by, person.unit, answer);
  }
  return invite(work, by, { ...person, role: 'resident' });
}

export async function closePerson(
  work: Work,
  by: Authority,
  id: string,
  ask: Ask<HouseholdAnswer>,
): Promise<void> {
  const person = await readPerson(work, by.communityId, id);
  if (person.unit_id) await lockUnit(work, person.unit_id);
  const others = await othersInUnit(work, person);
  const answer = others.length > 0 && ask(others);
  await closeAccount(work, by, id);
  if (person.unit_id && answer) await settleHousehold(work, by, person.unit_id, answer);
}
