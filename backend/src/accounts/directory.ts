import { searchForm, type List } from '@estate-pass/contract';
import { sql } from 'kysely';
import { nameKey } from '../communities/actions';
import { newestFirst } from '../platform/paging';
import type { Work } from '../platform/platform';
import { found } from '../platform/refusal';
import { STANDING } from './households';
import { actorQuery, type Actor } from './queries';

export type Person = Actor & { standing: Actor['status'] | 'shut_out' };

/** Residents and guards. Administrators are managed by the operator, not by each other. */
export function people({ db }: Work, communityId: string) {
  return actorQuery(db)
    .select(STANDING.as('standing'))
    .where('accounts.community_id', '=', communityId)
    .where('accounts.role', '!=', 'administrator')
    .where('accounts.status', '!=', 'deleted');
}

const holds = (column: string, text: string) =>
  sql<boolean>`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

export function searchPeople(
  work: Work,
  communityId: string,
  query: string,
  cursor?: string,
): Promise<List<Person>> {
  const matching = people(work, communityId).$if(query !== '', (all) =>
    all.where(({ or }) =>
      or([
        holds('accounts.search_text', searchForm(query)),
        holds('units.label_key', nameKey(query)),
        holds('gates.name_key', nameKey(query)),
      ]),
    ),
  );
  return newestFirst(matching, 'accounts.id', cursor);
}

export async function readPerson(work: Work, communityId: string, id: string): Promise<Person> {
  return found(await people(work, communityId).where('accounts.id', '=', id).executeTakeFirst());
}
