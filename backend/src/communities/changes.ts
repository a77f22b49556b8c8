import { LATE_ALLOWANCE, OPEN_STATUSES } from '@estate-pass/contract';
import { audit, type Authority } from '../audit/actions';
import { passesAt, visitsInside } from '../gate/visits';
import type { Work } from '../platform/platform';
import { found, invalidField, Refusal, valid } from '../platform/refusal';
import { gateInput, nameKey, unitInput } from './actions';
import { findUnit, gatesOf, unitQuery } from './queries';

async function holdGate(work: Work, by: Authority, id: string): Promise<void> {
  const gate = work.db
    .selectFrom('gates')
    .select('id')
    .where('community_id', '=', by.communityId)
    .where('id', '=', id);
  found(await gate.modifyEnd(work.lock('gates')).executeTakeFirst());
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
  await work.db
    .updateTable('gates')
    .set({ name, name_key: nameKey(name) })
    .where('id', '=', id)
    .execute();
  await audit(work, by, 'gate_renamed', id);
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
  await work.db
    .updateTable('units')
    .set({ label, label_key: nameKey(label) })
    .where('id', '=', id)
    .execute();
  await audit(work, by, 'unit_renamed', id);
}

/** Check-out works only at the entry gate, so closing one in use would strand its visitors. */
async function isInUse(work: Work, gateId: string): Promise<boolean> {
  const open = await passesAt(work, gateId)
    .where('passes.status', 'in', OPEN_STATUSES)
    .where('passes.window_end', '>', work.now - LATE_ALLOWANCE)
    .limit(1)
    .execute();
  return open.length > 0 || (await visitsInside(work, gateId)).length > 0;
}

export async function setGateActive(
  work: Work,
  by: Authority,
  id: string,
  active: boolean,
): Promise<void> {
  await holdGate(work, by, id);
  if (!active && (await isInUse(work, id))) throw new Refusal('gate_in_use');
  await work.db
    .updateTable('gates')
    .set({ active: active ? 1 : 0 })
    .where('id', '=', id)
    .execute();
  await audit(work, by, active ? 'gate_activated' : 'gate_deactivated', id);
}
