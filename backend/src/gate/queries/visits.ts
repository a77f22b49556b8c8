import type { Visit } from '@estate-pass/contract';
import { sql, type InferResult } from 'kysely';
import type { Db } from '../../database/database';
import { lockPass } from '../../passes/queries/passes';
import type { Work } from '../../platform/platform';
import { iso, isoOrNull } from '../../support/iso';

/** Spelled as in the index `visits_inside`, which SQLite would otherwise not use. */
export const IS_INSIDE = sql<boolean>`visits.status = 'inside'`;

export function visitQuery(db: Db) {
  return db
    .selectFrom('visits')
    .innerJoin('units', 'units.id', 'visits.unit_id')
    .innerJoin('gates', 'gates.id', 'visits.gate_id')
    .leftJoin('accounts as host', 'host.id', 'visits.host_id')
    .selectAll('visits')
    .select(['units.label as unit_label', 'gates.name as gate_name'])
    .select('host.display_name as host_name');
}
export type VisitRow = InferResult<ReturnType<typeof visitQuery>>[number];

export function visitView(row: VisitRow, eventId: string): Visit {
  return {
    id: row.pass_id ?? row.id,
    kind: row.pass_id ? 'pass' : 'walk_up',
    status: row.status === 'inside' ? 'inside' : 'departed',
    visitor_name: row.visitor_name,
    host_name: row.host_name || null,
    unit_label: row.unit_label,
    party_size: row.party_size,
    plate: row.plate,
    gate_id: row.gate_id,
    gate_name: row.gate_name,
    entered_at: iso(row.entered_at),
    exited_at: isoOrNull(row.exited_at),
    due_at: iso(row.due_at),
    event_id: eventId,
  };
}

/** Holds the visit, and before it its pass, as every writer of either does. */
export async function holdVisit(
  work: Work,
  { id, pass_id }: { id: string; pass_id: string | null },
): Promise<VisitRow> {
  if (pass_id) await lockPass(work, 'id', pass_id);
  return visitQuery(work.db)
    .where('visits.id', '=', id)
    .modifyEnd(work.lock('visits'))
    .executeTakeFirstOrThrow();
}
