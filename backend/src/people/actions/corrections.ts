import { searchForm, searchIndex } from '@estate-pass/contract';
import { sql } from 'kysely';
import { personInput } from '../../accounts/actions/invitations';
import { findLiveAccount, holdLiveAccount } from '../../accounts/queries/actors';
import { audit, type Authority } from '../../audit/actions';
import { announceToAllGates, type Work } from '../../platform/platform';
import { found, invalidField, Refusal, valid } from '../../support/refusal';

/** Mends a mistyped name or email. The password, the sessions and any code stay good. */
export async function correctPerson(
  work: Work,
  by: Authority,
  id: string,
  input: unknown,
): Promise<void> {
  const account = found(await holdLiveAccount(work, by.communityId, id));
  if (account.role === 'administrator' && by.actorId) throw new Refusal('not_found');
  const { name, email } = valid(personInput, input);
  const holder = await findLiveAccount(work, email);
  if (holder && holder.id !== id) throw invalidField('email', 'taken');
  await work.db
    .updateTable('accounts')
    .set({ display_name: name, email, search_text: searchIndex([name, email]) })
    .where('id', '=', id)
    .execute();
  await audit(work, by, 'person_corrected', id);
  if (name === account.display_name) return;

  // The log is searched by its hosts' names, each on a line of the index.
  const [before, after] = [account.display_name, name].map((one) => `\n${searchForm(one)}\n`);
  await work.db
    .updateTable('visits')
    .set({ search_text: sql`replace(search_text, ${before}, ${after})` })
    .where('pass_id', 'in', work.db.selectFrom('passes').select('id').where('host_id', '=', id))
    .execute();
  announceToAllGates(work, by.communityId, 'all');
  if (account.unit_id) work.announce({ event: 'lists:changed', household: account });
}
