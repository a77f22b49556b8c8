import { sql } from 'kysely';
import { audit, type Authority } from '../../audit/actions';
import { holdGate } from '../../communities/queries';
import { openPasses } from '../../passes/queries/passes';
import type { Work } from '../../platform/platform';
import { Refusal } from '../../support/refusal';
import { guardsOf } from '../queries/guards';

/** Closing a gate in use would leave its passes, and its list of who is inside, with no guard. */
async function isInUse(work: Work, by: Authority, gateId: string): Promise<boolean> {
  const open = openPasses(work).select('id').where('gate_id', '=', gateId);
  const inside = work.db
    .selectFrom('visits')
    .select('id')
    .where('community_id', '=', by.communityId)
    .where('gate_id', '=', gateId)
    .where('status', '=', sql.lit('inside'));
  return (await open.unionAll(inside).limit(1).execute()).length > 0;
}

/** A gate's guards can do nothing once it is deactivated, so that takes `despiteGuards`. */
export async function setGateActive(
  work: Work,
  by: Authority,
  id: string,
  { active, despiteGuards }: { active: boolean; despiteGuards?: boolean },
): Promise<void> {
  await holdGate(work, by, id);
  if (!active && (await isInUse(work, by, id))) throw new Refusal('gate_in_use');
  const hasGuards = (await guardsOf(work, by.communityId)).some(({ gate_id }) => gate_id === id);
  if (!active && hasGuards && !despiteGuards) throw new Refusal('gate_has_guards');
  await work.db
    .updateTable('gates')
    .set({ active: active ? 1 : 0 })
    .where('id', '=', id)
    .execute();
  await audit(work, by, active ? 'gate_activated' : 'gate_deactivated', id);
}
