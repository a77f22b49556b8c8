import type { EventKind, GateEvent } from '@estate-pass/contract';
import type { InferResult } from 'kysely';
import type { Guard } from '../accounts/queries';
import type { Db } from '../platform/database';
import { newId } from '../platform/ids';
import { iso } from '../platform/iso';
import type { Work } from '../platform/platform';

interface Subject {
  pass?: { id: string; unit_id: string; tenancy: number };
  walkUp?: { id: string; unit_id: string; tenancy: number };
  note?: string;
  early?: boolean;
}

export async function recordEvent(
  { db, now }: Work,
  guard: Guard,
  kind: EventKind,
  { pass, walkUp, note, early }: Subject,
): Promise<string> {
  const id = newId(now);
  const party = pass ?? walkUp;
  await db
    .insertInto('gate_events')
    .values({
      id,
      community_id: guard.community_id,
      gate_id: guard.gate_id,
      guard_id: guard.id,
      kind,
      unit_id: party?.unit_id ?? null,
      tenancy: party?.tenancy ?? null,
      pass_id: pass?.id ?? null,
      walkup_id: walkUp?.id ?? null,
      note: note ?? null,
      early: early ? 1 : 0,
      at: now,
    })
    .execute();
  return id;
}

/** Names are joined in rather than copied, so a resident's deletion reaches the log too. */
export function eventQuery(db: Db) {
  return db
    .selectFrom('gate_events as event')
    .leftJoin('gates', 'gates.id', 'event.gate_id')
    .leftJoin('accounts as guard', 'guard.id', 'event.guard_id')
    .leftJoin('units', 'units.id', 'event.unit_id')
    .leftJoin('passes', 'passes.id', 'event.pass_id')
    .leftJoin('walk_ups', 'walk_ups.id', 'event.walkup_id')
    .select(({ fn, ref }) => [
      'event.id',
      'event.kind',
      'event.at',
      'event.pass_id',
      'event.walkup_id',
      'event.note',
      'event.early',
      ref('gates.name').$notNull().as('gate_name'),
      ref('guard.display_name').$notNull().as('guard_name'),
      'units.label as unit_label',
      'walk_ups.reason',
      fn.coalesce('passes.visitor_name', 'walk_ups.visitor_name').as('visitor_name'),
      fn.coalesce('passes.party_size', 'walk_ups.party_size').as('party_size'),
      fn.coalesce('passes.plate', 'walk_ups.plate').as('plate'),
    ]);
}
export type EventRow = InferResult<ReturnType<typeof eventQuery>>[number];

export function eventView(row: EventRow): GateEvent {
  return {
    ...row,
    at: iso(row.at),
    early: row.early === 1,
    former_resident: row.pass_id !== null && row.visitor_name === null,
  };
}
