import { sql } from 'kysely';
import { audit, type Authority } from '../audit/actions';
import { openPasses } from '../passes/queries';
import { announceToAllGates, type Work } from '../platform/platform';
import { found, invalidField, Refusal, valid } from '../platform/refusal';
import { gateInput, gateNamed, nameKey, unitInput, unitLabelled } from './actions';
import { findUnit, gatesOf, unitQuery } from './queries';

async function holdGate(work: Work, by: Authority, id: string): Promise<void> {
  const gate = work.db
    .selectFrom('gates')
    .select('id')
    .where('community_id', '=', by.communityId)
    .where('id', '=', id);
  found(await gate.modifyEnd(work.lock('gates')).executeTakeFirst());
}

export function guardsOf({ db }: Work, communityId: string) {
  return db
    .selectFrom('accounts')
    .select(['gate_id', 'display_name'])
    .where('community_id', '=', communityId)
    .where('role', '=', 'guard')
    .where('status', 'in', ['invited', 'active'])
    .execute();
}

export function findUnitByLabel(work: Work, communityId: string, label: string) {
  return unitQuery(work, communityId).where('label_key', '=', nameKey(label)).executeTakeFirst();
}

export async function renameGate(
  work: Work,
  by: Authority,
  id: string,
  input: unknown,
): Promise<void> {
  await holdGate(work, by, id);
  const { name } = valid(gateInput, input);
  const gates = await gatesOf(work, by.communityId);
  if (gates.some((gate) => gate.id !== id && gate.name_key === nameKey(name)))
    throw invalidField('name', 'taken');
  await work.db.updateTable('gates').set(gateNamed(name)).where('id', '=', id).execute();
  await audit(work, by, 'gate_renamed', id);
  announceToAllGates(work, by.communityId, 'all');
}

export async function renameUnit(
  work: Work,
  by: Authority,
  id: string,
  input: unknown,
): Promise<void> {
  found(await findUnit(work, by.communityId, id));
  const { label } = valid(unitInput, input);
  const namesake = await findUnitByLabel(work, by.communityId, label);
  if (namesake && namesake.id !== id) throw invalidField('label', 'taken');
  await work.db.updateTable('units').set(unitLabelled(label)).where('id', '=', id).execute();
  await audit(work, by, 'unit_renamed', id);
  announceToAllGates(work, by.communityId, 'all');
}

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
