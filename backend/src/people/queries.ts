import { searchWords, type List } from '@estate-pass/contract';
import { actorQuery, IS_LIVE, type Actor } from '../accounts/queries/actors';
import { standingAt, type Standing } from '../accounts/queries/households';
import { newestFirst } from '../database/paging';
import { holdsWord } from '../database/text-search';
import type { Work } from '../platform/platform';
import { found } from '../support/refusal';

export type Person = Actor & { standing: Standing };

/** Residents and guards. Administrators are managed by the operator, not by each other. */
export function people({ db, now }: Work, communityId: string) {
  return actorQuery(db)
    .select(standingAt(now).as('standing'))
    .where('accounts.community_id', '=', communityId)
    .where('accounts.role', '!=', 'administrator')
    .where('accounts.status', '!=', 'deleted');
}

const SEARCHED = ['accounts.search_text', 'units.search_text', 'gates.search_text'];

export function searchPeople(
  work: Work,
  communityId: string,
  { query, notJoined }: { query: string; notJoined: boolean },
  cursor?: string,
): Promise<List<Person>> {
  const matching = people(work, communityId).where(({ and, or }) =>
    and(searchWords(query).map((word) => or(SEARCHED.map((index) => holdsWord(index, word))))),
  );
  const waiting = matching.where(IS_LIVE).where('accounts.password_hash', 'is', null);
  return newestFirst(notJoined ? waiting : matching, 'accounts.id', cursor);
}

export async function readPerson(work: Work, communityId: string, id: string): Promise<Person> {
  return found(await people(work, communityId).where('accounts.id', '=', id).executeTakeFirst());
}
