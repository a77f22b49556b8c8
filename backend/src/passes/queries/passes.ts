import {
  CURRENT_GROUPS,
  CURRENT_STATUSES,
  endOfDay,
  fields,
  LATE_ALLOWANCE,
  LIMITS,
  OPEN_STATUSES,
  PIN_RETENTION,
  type List,
  type PassStatus,
} from '@estate-pass/contract';
import { sql, type InferResult } from 'kysely';
import type { Resident } from '../../accounts/queries/actors';
import { zoneNamed } from '../../communities/zones';
import type { Db } from '../../database/database';
import { pageFrom } from '../../database/paging';
import type { Work } from '../../platform/platform';
import { invalidField } from '../../support/refusal';

/** Spelled as in the index `passes_current_by_unit`, which SQLite would otherwise not use. */
export const IS_CURRENT = sql<boolean>`passes.status in (${sql.join(CURRENT_STATUSES.map(sql.lit))})`;

/** `statusAt` for SQL: an open pass has expired once this holds. */
export const hasLapsed = (now: number) =>
  sql<boolean>`passes.window_end <= ${now - LATE_ALLOWANCE}`;
export const hasNotLapsed = (now: number) =>
  sql<boolean>`passes.window_end > ${now - LATE_ALLOWANCE}`;

/** Passes that are unused and not yet expired. */
export const openPasses = ({ db, now }: Pick<Work, 'db' | 'now'>) =>
  db.selectFrom('passes').where('passes.status', 'in', OPEN_STATUSES).where(hasNotLapsed(now));

export const lapsedBetween = ({ db }: Work, from: number, to: number) =>
  openPasses({ db, now: from }).where(hasLapsed(to));

/** Selects no phone, PIN or link token, so a guard's query cannot leak them. */
export function gatePassQuery(db: Db) {
  return db
    .selectFrom('passes')
    .innerJoin('units', 'units.id', 'passes.unit_id')
    .innerJoin('accounts as host', 'host.id', 'passes.host_id')
    .select([
      'passes.id',
      'passes.gate_id',
      'passes.unit_id',
      'passes.tenancy',
      'passes.host_id',
      'passes.status',
      'passes.revision',
      'passes.denial_logged',
      'passes.visitor_name',
      'passes.party_size',
      'passes.plate',
      'passes.vehicle_desc',
      'passes.window_start',
      'passes.window_end',
      'passes.arrived_at',
      'passes.checked_in_at',
      'passes.checked_out_at',
      'passes.exit_unseen',
      'units.label as unit_label',
      'host.display_name as host_name',
    ]);
}
export type GatePassRow = InferResult<ReturnType<typeof gatePassQuery>>[number];

export function fullPassQuery(db: Db) {
  return gatePassQuery(db)
    .innerJoin('gates', 'gates.id', 'passes.gate_id')
    .select([
      'passes.visitor_phone',
      'passes.pin',
      'passes.link_token',
      'passes.created_at',
      'passes.answered_at',
      'passes.cancelled_at',
      'gates.name as gate_name',
    ]);
}
export type PassRow = InferResult<ReturnType<typeof fullPassQuery>>[number];

/**
 * Locks the pass alone, before it is read with its joins. PostgreSQL would drop a row from a joined
 * and locking query if an edit moved it to another gate during the wait.
 */
export async function lockPass(
  work: Work,
  column: 'id' | 'link_token',
  value: string,
): Promise<void> {
  await work.db
    .selectFrom('passes')
    .select('id')
    .where(column, '=', value)
    .modifyEnd(work.lock('passes'))
    .execute();
}

function unitPasses(db: Db, resident: Resident) {
  return fullPassQuery(db)
    .where('passes.unit_id', '=', resident.unit_id)
    .where('passes.tenancy', '=', resident.tenancy);
}

export function findUnitPass({ db }: Work, resident: Resident, id: string) {
  return unitPasses(db, resident).where('passes.id', '=', id).executeTakeFirst();
}

export async function countOpenPasses(work: Work, resident: Resident): Promise<number> {
  const { open } = await openPasses(work)
    .select((row) => row.fn.countAll<number>().as('open'))
    .where('unit_id', '=', resident.unit_id)
    .where('tenancy', '=', resident.tenancy)
    .where(IS_CURRENT)
    .executeTakeFirstOrThrow();
  return open;
}

const PAST = CURRENT_GROUPS.length;
const RANKS = sql.raw(
  CURRENT_GROUPS.map((group, rank) => `when '${group}' then ${rank}`).join(' '),
);

const rankOn = (dayEnd: number) => sql<number>`case (
  case when passes.status = 'expected' and passes.window_start >= ${dayEnd}
  then 'later' else passes.status end) ${RANKS} end`;

function readCursor(cursor: string | null | undefined): { rank: number; id?: string } {
  if (!cursor) return { rank: 0 };
  const [, rank, id = ''] = /^(\d):(.*)$/.exec(cursor) ?? [];
  if (!fields.UUID.test(id)) throw invalidField('cursor', 'not_an_id');
  return { rank: Number(rank), id };
}

/** Current passes by status, so that a waiting visitor is on the first page; then past ones. */
export async function pageOfPasses(
  { db, now }: Work,
  resident: Resident,
  cursor: string | null | undefined,
): Promise<List<PassRow>> {
  const after = readCursor(cursor);
  const wanted = LIMITS.pageSize + 1;
  const isCurrent = sql<boolean>`(${IS_CURRENT} and
    (passes.status = 'inside' or ${hasNotLapsed(now)}))`;
  const rows: (PassRow & { rank: number })[] = [];

  if (after.rank < PAST) {
    const rank = rankOn(endOfDay(now, zoneNamed(resident.time_zone)));
    let current = unitPasses(db, resident).select(rank.as('rank')).where(isCurrent);
    if (after.id) {
      current = current.where(
        sql<boolean>`(${rank} > ${after.rank} or (${rank} = ${after.rank} and passes.id < ${after.id}))`,
      );
    }
    rows.push(
      ...(await current.orderBy('rank').orderBy('passes.id', 'desc').limit(wanted).execute()),
    );
  }
  if (rows.length < wanted) {
    let past = unitPasses(db, resident).where(sql<boolean>`not ${isCurrent}`);
    if (after.id && after.rank >= PAST) past = past.where('passes.id', '<', after.id);
    const older = await past
      .orderBy('passes.id', 'desc')
      .limit(wanted - rows.length)
      .execute();
    rows.push(...older.map((row) => ({ ...row, rank: PAST })));
  }
  return pageFrom(rows, (last) => `${last.rank}:${last.id}`);
}

/** A pass keeps its PIN for a week after it is over, so that an old PIN gets its true reason. */
export function holdsPin(
  pass: { status: PassStatus; window_end: number; checked_out_at: number | null },
  now: number,
): boolean {
  const over = Math.max(pass.window_end, pass.checked_out_at ?? 0);
  return pass.status === 'inside' || now < over + PIN_RETENTION;
}
