import { daysBetween, fields, HOUR, MINUTE, type GateChanges } from '@estate-pass/contract';
import { sql } from 'kysely';
import type { Guard } from '../../accounts/queries/actors';
import { unitQuery } from '../../communities/queries';
import { zoneNamed } from '../../communities/zones';
import { lapsedBetween } from '../../passes/queries/passes';
import type { Work } from '../../platform/platform';
import { firstIdAt } from '../../support/ids';
import { expectedFrom, expectedQuery } from './expected';
import { countElsewhere, listedInside, PARTY_ID, visitsFrom } from './inside';
import { eventsOf, gateLog, turnedAwayBefore } from './log';

/** About a second of a 2G link, so that a PIN is never far behind a list. */
const SLICE = 150;
/** Past this, sending the lists in slices is kinder to the link and the server. */
const MOST_CHANGES = 300;
// Servers' clocks differ a little, and a write commits a little after it read the clock.
const CLOCK_SLACK = MINUTE;
const LONGEST_WRITE = HOUR;

/** What a phone has: every change stamped before `horizon`, and perhaps only the rows up to `after`. */
interface Position {
  horizon: number;
  at: number;
  after?: string;
}

const gateMark = (guard: Guard): string => guard.gate_id.slice(-8);

/** A cursor that is of another gate, day or database is no fault: the phone just starts afresh. */
function resume({ now }: Work, guard: Guard, horizon: number, cursor = ''): Position | undefined {
  const [, gate, stamp, time, after] =
    /^(\w+)\.(\d{1,15})\.(\d{1,14})(?:\.(.+))?$/.exec(cursor) ?? [];
  const position = { horizon: Number(stamp), at: Number(time), after };
  const isOurs = gate === gateMark(guard) && (!after || fields.UUID.test(after));
  const isPast = position.horizon <= horizon && position.at <= now + CLOCK_SLACK;
  return isOurs && isPast && daysBetween(position.at, now, zoneNamed(guard.time_zone)) === 0
    ? position
    : undefined;
}

/** Gives nothing when everything must be sent again. */
async function changedSince(
  work: Work,
  guard: Guard,
  { horizon, at }: Position,
): Promise<string[] | undefined> {
  const { db, now } = work;
  const noted = db
    .selectFrom('gate_changes')
    .select('row_id')
    .where('audience_id', 'in', [guard.gate_id, guard.community_id])
    .where('stamp', '>=', horizon)
    .where('at', '>', at - LONGEST_WRITE);
  // A pass lapses by the clock alone, with nothing written.
  const lapsed = lapsedBetween(work, Math.min(at, now), Math.max(at, now))
    .select('id as row_id')
    .where('gate_id', '=', guard.gate_id);
  const rows = await noted
    .union(lapsed)
    .limit(MOST_CHANGES + 1)
    .execute();
  const ids = rows.flatMap(({ row_id }) => row_id ?? []);
  return ids.length === rows.length && ids.length <= MOST_CHANGES ? ids : undefined;
}

/** The next rows of all three lists, by id. */
async function sliceAfter(work: Work, guard: Guard, after: string): Promise<string[]> {
  const passes = expectedQuery(work, guard).clearSelect().select('passes.id');
  const visits = listedInside(work, guard).clearSelect().select(PARTY_ID.as('id'));
  const units = unitQuery(work, guard.community_id).clearSelect().select('id');
  const rows = await work.db
    .selectFrom(passes.unionAll(visits).unionAll(units).as('listed'))
    .select('id')
    .where('id', '>', after)
    .orderBy('id')
    .limit(SLICE)
    .execute();
  return rows.map(({ id }) => id);
}

async function rowsWith(work: Work, guard: Guard, ids: string[]) {
  if (ids.length === 0) return { expected: [], inside: [], units: [] };
  return {
    expected: await expectedFrom(work, expectedQuery(work, guard).where('passes.id', 'in', ids)),
    inside: await visitsFrom(listedInside(work, guard).where(PARTY_ID, 'in', ids), guard.gate_id),
    units: await unitQuery(work, guard.community_id).where('id', 'in', ids).execute(),
  };
}

/**
 * The horizon is read before any row, so a change may be sent twice but is never missed. Rows are
 * read as they are now, which is also how an erased name or a moved pass leaves the phone.
 */
export async function readChanges(
  work: Work,
  guard: Guard,
  cursor?: string | null,
): Promise<GateChanges> {
  const { horizon } = await work.db
    .selectNoFrom(sql<number>`${work.dialect.changeHorizon}`.as('horizon'))
    .executeTakeFirstOrThrow();
  const position = resume(work, guard, horizon, cursor ?? undefined);
  const changed = position && (await changedSince(work, guard, position));
  const after = changed ? position?.after : firstIdAt(0);
  const slice = after ? await sliceAfter(work, guard, after) : [];
  const last = slice[SLICE - 1] ?? null;
  const firstPage = changed ? undefined : await gateLog(work, guard);

  return {
    cursor: [gateMark(guard), horizon, work.now, ...(last ? [last] : [])].join('.'),
    changed: changed ?? [],
    range: after ? { after, last } : null,
    restarted: !changed,
    ...(await rowsWith(work, guard, [...(changed ?? []), ...slice])),
    elsewhere: await countElsewhere(work, guard),
    log: firstPage?.items ?? (changed?.length ? await eventsOf(work, guard, changed) : []),
    log_cursor: firstPage?.next_cursor ?? null,
    turned_away: firstPage && (await turnedAwayBefore(work, guard, firstPage.next_cursor)),
  };
}
