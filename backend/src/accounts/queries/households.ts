import { sql, type RawBuilder } from 'kysely';
import type { AccountStatus } from '../../database/tables';
import type { Work } from '../../platform/platform';
import { inBatches } from '../../support/batches';
import { IS_LIVE } from './actors';

/** The tenancy of what belongs to no household, and so is shown to no resident. */
export const NOBODY = 0;

// For an EXISTS in a page of rows, PostgreSQL may read the whole table first.
const hasRow = (source: RawBuilder<unknown>) =>
  sql<boolean>`((select 1 from ${source} limit 1) is not null)`;

/** For a query on `units`: its current household has a member, joined or invited. */
export const IS_OCCUPIED = hasRow(sql`accounts as member
  where member.unit_id = units.id and member.tenancy = units.tenancy
    and member.status in ('invited', 'active')`);

/**
 * For a query on `accounts` and `units`. Someone who had not joined when a household ended may be
 * its last member or the next one's first. Their code works only while nobody else has the unit.
 */
export const IS_SHUT_OUT = sql<boolean>`(accounts.tenancy is not null
  and accounts.tenancy != units.tenancy and ${IS_OCCUPIED})`;

/** Someone whose access was reissued is invited again, until they have set a new password. */
export type Standing = AccountStatus | 'shut_out' | 'lapsed';

export const standingAt = (now: number) => sql<Standing>`case
  when not ${IS_LIVE} then accounts.status
  when ${IS_SHUT_OUT} then 'shut_out'
  when accounts.password_hash is not null then 'active'
  when ${hasRow(sql`invitations as code
    where code.account_id = accounts.id and code.expires_at > ${now}`)} then 'invited'
  else 'lapsed' end`;

export interface Occupant {
  id: string;
  unit_id: string;
  name: string;
  email: string;
  status: AccountStatus;
  standing: Exclude<Standing, 'closed' | 'deleted'>;
}

export const hasJoined = ({ status, standing }: Occupant): boolean =>
  status === 'active' && standing !== 'shut_out';

/** Everyone who lives in these units or holds an invitation to one. */
export async function occupantsOf({ db, now }: Work, unitIds: string[]): Promise<Occupant[]> {
  const occupants: Occupant[] = [];
  for (const batch of inBatches(unitIds, 500)) {
    const rows = await db
      .selectFrom('accounts')
      .innerJoin('units', 'units.id', 'accounts.unit_id')
      .select(['accounts.id', 'units.id as unit_id', 'display_name as name', 'email', 'status'])
      .select(standingAt(now).$castTo<Occupant['standing']>().as('standing'))
      .where('accounts.unit_id', 'in', batch)
      .where(IS_LIVE)
      .orderBy('accounts.id')
      .execute();
    occupants.push(...rows);
  }
  return occupants;
}

export async function othersInUnit(
  work: Work,
  { id, unit_id }: { id?: string; unit_id: string | null },
): Promise<Occupant[]> {
  const occupants = await occupantsOf(work, unit_id ? [unit_id] : []);
  return occupants.filter((occupant) => occupant.id !== id);
}
