import type { ReplyOf, Visit } from '@estate-pass/contract';
import { sql } from 'kysely';
import type { Guard } from '../accounts/queries';
import { wholeList } from '../platform/paging';
import type { Work } from '../platform/platform';
import { IS_INSIDE, visitQuery, visitView } from './visits';

const LATEST_EVENT = sql<string>`(
  select id from gate_events where visit_id = visits.id order by at desc, id desc limit 1)`;

function insideQuery({ db }: Work, communityId: string) {
  return visitQuery(db)
    .select(LATEST_EVENT.as('event_id'))
    .where('visits.community_id', '=', communityId)
    .where(IS_INSIDE);
}

async function newestFirst(query: ReturnType<typeof insideQuery>): Promise<Visit[]> {
  const rows = await query
    .orderBy('visits.entered_at', 'desc')
    .orderBy('visits.id', 'desc')
    .execute();
  return rows.map((row) => visitView(row, row.event_id));
}

export const everyoneInside = (work: Work, communityId: string): Promise<Visit[]> =>
  newestFirst(insideQuery(work, communityId));

/** This gate's parties, then other gates' walk-ups. Of other gates' passes, only a count. */
export async function insideFor(work: Work, guard: Guard): Promise<ReplyOf<'listInside'>> {
  const isListed = sql<boolean>`(visits.gate_id = ${guard.gate_id} or visits.pass_id is null)`;
  const listed = insideQuery(work, guard.community_id)
    .where(isListed)
    .orderBy(sql`visits.gate_id = ${guard.gate_id}`, 'desc');
  const elsewhere = await work.db
    .selectFrom('visits')
    .select(({ fn }) => [
      fn.countAll<number>().as('parties'),
      sql<number>`coalesce(sum(party_size), 0)`.as('people'),
    ])
    .where('community_id', '=', guard.community_id)
    .where(IS_INSIDE)
    .where(({ not }) => not(isListed))
    .executeTakeFirstOrThrow();
  return { ...wholeList(await newestFirst(listed)), elsewhere };
}
