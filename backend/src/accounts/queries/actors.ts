import { sql, type InferResult } from 'kysely';
import type { Db } from '../../database/database';
import type { Work } from '../../platform/platform';

/** Spelled as in the index `accounts_live_email`, which SQLite would otherwise not use. */
export const IS_LIVE = sql<boolean>`accounts.status in ('invited', 'active')`;

export function actorQuery(db: Db) {
  return db
    .selectFrom('accounts')
    .innerJoin('communities', 'communities.id', 'accounts.community_id')
    .leftJoin('units', 'units.id', 'accounts.unit_id')
    .leftJoin('gates', 'gates.id', 'accounts.gate_id')
    .select([
      'accounts.id',
      'accounts.community_id',
      'accounts.role',
      'accounts.status',
      'accounts.display_name',
      'accounts.email',
      'accounts.unit_id',
      'accounts.tenancy',
      'accounts.gate_id',
      'accounts.theme',
      'accounts.locale',
      'accounts.pin_locked_until',
      'communities.name as community_name',
      'communities.time_zone',
      'communities.default_locale',
      'units.label as unit_label',
      'gates.name as gate_name',
    ]);
}

export type Actor = InferResult<ReturnType<typeof actorQuery>>[number];
export type Resident = Actor & { unit_id: string; unit_label: string; tenancy: number };
export type Guard = Actor & { gate_id: string; gate_name: string };

export function findLiveAccount({ db }: Work, email: string) {
  return actorQuery(db)
    .select('accounts.password_hash')
    .where('accounts.email', '=', email)
    .where(IS_LIVE)
    .executeTakeFirst();
}

export function holdLiveAccount(work: Work, communityId: string, id: string) {
  return actorQuery(work.db)
    .select('accounts.password_hash')
    .where('accounts.id', '=', id)
    .where('accounts.community_id', '=', communityId)
    .where(IS_LIVE)
    .modifyEnd(work.lock('accounts'))
    .executeTakeFirst();
}
