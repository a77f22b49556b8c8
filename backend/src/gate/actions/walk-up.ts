import { WALK_UP_STAY, type Visit, type WalkUpInput } from '@estate-pass/contract';
import type { Guard } from '../../accounts/queries/actors';
import { IS_OCCUPIED, NOBODY } from '../../accounts/queries/households';
import { findActiveGate, unitQuery } from '../../communities/queries';
import type { Work } from '../../platform/platform';
import { invalidField, Refusal } from '../../support/refusal';
import { openVisit, timeOf } from './visits';

export async function admitWalkUp(
  work: Work,
  guard: Guard,
  { happened_at, plate = null, ...party }: WalkUpInput,
): Promise<Visit> {
  const enteredAt = timeOf(work, happened_at);
  if (!(await findActiveGate(work, guard.community_id, guard.gate_id))) {
    throw new Refusal('gate_inactive');
  }
  const unit = await unitQuery(work, guard.community_id)
    .select(IS_OCCUPIED.as('is_occupied'))
    .where('id', '=', party.unit_id)
    .executeTakeFirst();
  if (!unit) throw invalidField('unit_id', 'not_found');
  return openVisit(work, guard, 'walk_up', {
    ...party,
    plate,
    status: 'inside',
    unit_label: unit.label,
    tenancy: unit.is_occupied ? unit.tenancy : NOBODY,
    pass_id: null,
    host_id: null,
    host_name: null,
    entered_at: enteredAt,
    due_at: enteredAt + WALK_UP_STAY,
  });
}
