import type { Account, Role } from '@estate-pass/contract';
import { sql, type InferResult } from 'kysely';
import { offsetsForPhone } from '../communities/zones';
import type { Db } from '../platform/database';
import { iso } from '../platform/iso';
import type { Work } from '../platform/platform';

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

export function accountView(actor: Actor, now: number): Account {
  const lockedUntil = actor.pin_locked_until ?? 0;
  return {
    id: actor.id,
    role: actor.role as Role,
    display_name: actor.display_name,
    email: actor.email,
    theme: actor.theme,
    locale: actor.locale,
    community: {
      id: actor.community_id,
      name: actor.community_name,
      time_zone: actor.time_zone,
      utc_offsets: offsetsForPhone(actor.time_zone, now),
      default_locale: actor.default_locale,
    },
    unit: actor.unit_id ? { id: actor.unit_id, label: actor.unit_label ?? '' } : null,
    gate: actor.gate_id ? { id: actor.gate_id, name: actor.gate_name ?? '' } : null,
    pin_locked_until: lockedUntil > now ? iso(lockedUntil) : null,
  };
}
