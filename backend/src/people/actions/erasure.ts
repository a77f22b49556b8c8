import { MAX } from 'uuid';
import { forgetReplies } from '../../platform/idempotency';
import { announceToAllGates, type Platform, type Work } from '../../platform/platform';
import type { Household } from '../../platform/signals';
import { inTurn, standInLine } from '../../support/turns';

// Few, since check-ins wait while they are erased.
const PASSES_AT_A_TIME = 5;

type Residence = Household & { id: string; community_id: string };

/** A reply that is being stored holds its record, so holding the record first waits for it. */
async function holdThreadsOf(work: Work, authorId: string): Promise<string[]> {
  const parents = work.db
    .selectFrom('thread_messages')
    .select('parent_id')
    .where('author_id', '=', authorId);
  const ids = [];
  for (const table of ['unit_claims', 'tenant_requests'] as const) {
    const threads = work.db.selectFrom(table).select('id').where('id', 'in', parents);
    ids.push(...(await threads.modifyEnd(work.lock(table)).execute()).map(({ id }) => id));
  }
  return ids;
}

/** An empty account row stays, so that passes and events can read "former resident". */
export async function beginErasure(work: Work, person: Residence): Promise<void> {
  const { db } = work;
  const members = await db
    .deleteFrom('household_members')
    .where('unit_id', '=', person.unit_id)
    .where('created_by', '=', person.id)
    .returning('id')
    .execute();
  await forgetReplies(work, [
    ...members.map(({ id }) => id),
    ...(await holdThreadsOf(work, person.id)),
  ]);
  await db.deleteFrom('idempotency_keys').where('account_id', '=', person.id).execute();
  await db
    .updateTable('accounts')
    .set({ status: 'deleted', display_name: '', email: '', search_text: '' })
    .where('id', '=', person.id)
    .execute();
  await db
    .insertInto('erasures')
    .values({ account_id: person.id, last_pass_id: MAX })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  work.afterwards((platform) => finishErasure(platform, person, false));
}

/** Newest first, since those are on people's screens. False once there are none left. */
async function eraseNextPasses(
  work: Work,
  { id: hostId, community_id }: Residence,
): Promise<boolean> {
  const { db } = work;
  const done = db.selectFrom('erasures').select('last_pass_id').where('account_id', '=', hostId);
  const next = await db
    .selectFrom('passes')
    .select('id')
    .where('host_id', '=', hostId)
    .where('id', '<', done)
    .orderBy('id', 'desc')
    .limit(PASSES_AT_A_TIME + 1)
    .execute();
  const ids = next.slice(0, PASSES_AT_A_TIME).map(({ id }) => id);
  if (ids.length === 0) return false;
  await db
    .updateTable('passes')
    .set({
      visitor_name: null,
      visitor_phone: null,
      plate: null,
      vehicle_desc: null,
      link_token: null,
    })
    .where('id', 'in', ids)
    .execute();
  // A guard's reason for turning someone away may name them too.
  await db
    .updateTable('visits')
    .set({ visitor_name: null, plate: null, reason: null, search_text: '' })
    .where('pass_id', 'in', ids)
    .execute();
  await forgetReplies(work, ids);
  await db
    .updateTable('erasures')
    .set({ last_pass_id: ids.at(-1) })
    .where('account_id', '=', hostId)
    .execute();
  // The names may be on any page of a log that a phone holds.
  if (next.length === ids.length) announceToAllGates(work, community_id, 'all');
  return true;
}

const unfinished = ({ db }: Work): Promise<Residence[]> =>
  db
    .selectFrom('accounts')
    .select(['id', 'community_id', 'unit_id', 'tenancy'])
    .where('id', 'in', db.selectFrom('erasures').select('account_id'))
    .execute();

/** A long history takes many short transactions. Its row in `erasures` outlasts a crash. */
function finishErasure(platform: Platform, person: Residence, isResumed: boolean): Promise<void> {
  const { database } = platform;
  const step = (job: (work: Work) => Promise<boolean>): Promise<boolean> =>
    standInLine().then(() => platform.write(job));
  return inTurn(`erasure ${person.id}`, async () => {
    if (!(await platform.read(unfinished)).some(({ id }) => id === person.id)) return;
    let hadPasses = isResumed;
    while (await step((work) => eraseNextPasses(work, person))) hadPasses = true;
    let isCompacting = hadPasses && (await step(({ db }) => database.compactIndex(db, 'first')));
    while (isCompacting) isCompacting = await step(({ db }) => database.compactIndex(db, 'next'));
    const isWiped = await database.wipeTraces();
    await platform.write(async (work) => {
      work.announce({ event: 'lists:changed', household: person });
      if (isWiped)
        await work.db.deleteFrom('erasures').where('account_id', '=', person.id).execute();
    });
  });
}

export async function finishErasures(platform: Platform): Promise<void> {
  for (const person of await platform.read(unfinished)) await finishErasure(platform, person, true);
}
