import { audit, type Authority } from '../audit/actions';
import { announceToAllGates, type Work } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { readPerson } from './directory';
import { retire } from './lifecycle';
import type { Actor } from './queries';

interface Residence {
  id: string;
  unit_id: string | null;
  tenancy: number | null;
}

function hostedBy({ db }: Work, { id }: Residence) {
  return db.selectFrom('passes').where('host_id', '=', id);
}

/** Replies kept for idempotency repeat names, in the guards' and neighbours' records too. */
async function eraseStoredReplies(
  work: Work,
  communityId: string,
  person: Residence,
): Promise<void> {
  const { db } = work;
  const subjects = hostedBy(work, person)
    .select('id')
    .unionAll(
      db
        .selectFrom('household_members')
        .select('id')
        .where('unit_id', '=', person.unit_id)
        .where('created_by', '=', person.id),
    )
    .unionAll(
      db.selectFrom('thread_messages').select('parent_id as id').where('author_id', '=', person.id),
    );
  await db
    .deleteFrom('idempotency_keys')
    .where(
      'account_id',
      'in',
      db.selectFrom('accounts').select('id').where('community_id', '=', communityId),
    )
    .where((row) => row.or([row('account_id', '=', person.id), row('subject_id', 'in', subjects)]))
    .execute();
}

async function erase(work: Work, communityId: string, person: Residence): Promise<void> {
  const { db } = work;
  const passes = await db
    .updateTable('passes')
    .set({
      visitor_name: null,
      visitor_phone: null,
      plate: null,
      vehicle_desc: null,
      link_token: null,
    })
    .where('host_id', '=', person.id)
    .executeTakeFirst();
  // A guard's reason for turning someone away may name them too.
  await db
    .updateTable('visits')
    .set({ visitor_name: null, plate: null, reason: null, search_text: '' })
    .where('pass_id', 'in', hostedBy(work, person).select('id'))
    .execute();
  await eraseStoredReplies(work, communityId, person);
  await db
    .deleteFrom('household_members')
    .where('unit_id', '=', person.unit_id)
    .where('created_by', '=', person.id)
    .execute();
  await db
    .updateTable('accounts')
    .set({ status: 'deleted', display_name: '', email: '', search_text: '' })
    .where('id', '=', person.id)
    .execute();

  // The names may be on any page of a log that a phone holds.
  if (passes.numUpdatedRows > 0n) announceToAllGates(work, communityId, 'all');
  work.announce({ event: 'lists:changed', household: person });
}

/** The same person may have had an earlier account here, closed when they moved unit. */
async function eraseClosedAccountsOf(work: Work, by: Authority, person: Actor): Promise<void> {
  const residences = await work.db
    .selectFrom('accounts')
    .select(['id', 'unit_id', 'tenancy'])
    .where('community_id', '=', by.communityId)
    .where('email', '=', person.email)
    .where('role', '=', 'resident')
    .where('status', '=', 'closed')
    .execute();
  for (const residence of residences) await erase(work, by.communityId, residence);
  await audit(work, by, 'deleted', person.id);
}

/** An empty account row stays, so that passes and events can read "former resident". */
export async function deleteResident(work: Work, resident: Actor): Promise<void> {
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
