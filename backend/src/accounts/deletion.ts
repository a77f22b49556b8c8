import { audit } from '../audit/actions';
import { announcePass } from '../passes/actions';
import type { Work } from '../platform/platform';
import { retire } from './lifecycle';
import type { Actor } from './queries';

interface Residence {
  id: string;
  unit_id: string | null;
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
  await db
    .updateTable('passes')
    .set({
      visitor_name: null,
      visitor_phone: null,
      plate: null,
      vehicle_desc: null,
      link_token: null,
    })
    .where('host_id', '=', person.id)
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

  const onGuardLists = hostedBy(work, person).select(['id', 'unit_id', 'gate_id']);
  for (const pass of await onGuardLists.where('status', '=', 'inside').execute()) {
    announcePass(work, 'lists:changed', pass);
  }
}

/** An empty account row stays, so that passes and events can read "former resident". */
export async function deleteResident(work: Work, resident: Actor): Promise<void> {
  await retire(work, resident, 'deleted');
  // The same person may have had an earlier account here, closed when they moved unit.
  const residences = await work.db
    .selectFrom('accounts')
    .select(['id', 'unit_id'])
    .where('community_id', '=', resident.community_id)
    .where('email', '=', resident.email)
    .where('role', '=', 'resident')
    .execute();
  for (const residence of residences) await erase(work, resident.community_id, residence);
  work.announce({ event: 'lists:changed', unitId: resident.unit_id ?? undefined });
  await audit(
    work,
    { communityId: resident.community_id, actorId: resident.id },
    'deleted',
    resident.id,
  );
}
