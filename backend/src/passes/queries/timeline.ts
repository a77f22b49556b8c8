import type { GateStep } from '@estate-pass/contract';
import type { InferResult } from 'kysely';
import type { Db } from '../../database/database';
import { lookUp } from '../../database/look-up';
import type { Work } from '../../platform/platform';
import { iso } from '../../support/iso';

/** An event counts as undone once another points to it. */
export function stepQuery(db: Db) {
  return db
    .selectFrom('gate_events as event')
    .leftJoin('visits', 'visits.id', 'event.visit_id')
    .select([
      'event.id',
      'event.kind',
      'event.at',
      'event.happened_at',
      'event.early',
      'event.unanswered',
      'event.unseen',
      'visits.pass_id',
      'visits.status as visit_status',
      lookUp('gate_events', 'id', 'event.id', 'undoes_id').as('undoing_id'),
      lookUp('gates', 'name', 'event.gate_id').$notNull().as('gate_name'),
    ]);
}

export function stepView(row: InferResult<ReturnType<typeof stepQuery>>[number]): GateStep {
  return {
    id: row.id,
    kind: row.kind,
    at: iso(row.at),
    happened_at: row.unseen ? null : iso(row.happened_at),
    gate_name: row.gate_name,
    early: row.early === 1,
    unanswered: row.unanswered === 1,
    unseen: row.unseen === 1,
    turned_away: row.visit_status === 'turned_away',
    undone: row.undoing_id !== null,
  };
}

/** Gives a look-up of what each of these passes met at the gates, oldest first. */
export async function timelinesOf(
  { db }: Work,
  passes: { id: string }[],
): Promise<(passId: string) => GateStep[]> {
  const ids = passes.map(({ id }) => id);
  const steps = stepQuery(db)
    .where('visits.pass_id', 'in', ids)
    .where('event.kind', '!=', 'note')
    .orderBy('event.id');
  const rows = ids.length > 0 ? await steps.execute() : [];
  return (passId) => rows.filter((row) => row.pass_id === passId).map(stepView);
}
