import type { Account, Role } from '@estate-pass/contract';
import { offsetsForPhone } from '../communities/zones';
import { iso } from '../support/iso';
import type { Actor } from './queries/actors';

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
