import { insideOrder, type HeadCount, type Visit } from '@estate-pass/contract';
import { sql } from 'kysely';
import type { Guard } from '../../accounts/queries/actors';
import type { Work } from '../../platform/platform';
import { IS_INSIDE, visitQuery, visitView } from './visits';

// The cast keeps the planner from walking the whole log in id order.
const LATEST_EVENT = sql<string>`(
  select id from gate_events where visit_id = visits.id order by cast(id as text) desc limit 1)`;

/** The id that the API gives a visit. */
export const PARTY_ID = sql<string>`coalesce(visits.pass_id, visits.id)`;

/** A guard sees their own gate's parties and every walk-up. Of the rest, only a count. */
const isListedFor = ({ gate_id }: Guard) =>
  sql<boolean>`(visits.gate_id = ${gate_id} or visits.pass_id is null)`;

function insideQuery({ db }: Work, communityId: string) {
  return visitQuery(db)
    .select(LATEST_EVENT.as('event_id'))
    .where('visits.community_id', '=', communityId)
    .where(IS_INSIDE);
}

export const listedInside = (work: Work, guard: Guard) =>
  insideQuery(work, guard.community_id).where(isListedFor(guard));

export async function visitsFrom(
  query: ReturnType<typeof insideQuery>,
  gateId?: string,
): Promise<Visit[]> {
  const visits = (await query.execute()).map((row) => visitView(row, row.event_id));
  return visits.sort(insideOrder(gateId));
}

export const everyoneInside = (work: Work, communityId: string): Promise<Visit[]> =>
  visitsFrom(insideQuery(work, communityId));

export function countElsewhere({ db }: Work, guard: Guard): Promise<HeadCount> {
  return db
    .selectFrom('visits')
    .select(({ fn }) => [
      fn.countAll<number>().as('parties'),
      sql<number>`coalesce(sum(party_size), 0)`.as('people'),
    ])
    .where('community_id', '=', guard.community_id)
    .where(IS_INSIDE)
    .where(({ not }) => not(isListedFor(guard)))
    .executeTakeFirstOrThrow();
}
