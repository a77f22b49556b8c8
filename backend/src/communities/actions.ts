import { because, fields, LANGUAGES, searchForm } from '@estate-pass/contract';
import { object } from 'yup';
import { audit, type Authority } from '../audit/actions';
import { announceToAllGates, type Work } from '../platform/platform';
import { newId } from '../support/ids';
import { found, invalidField, valid } from '../support/refusal';
import { findUnit, findUnitByLabel, gatesOf, holdGate, nameKey } from './queries';
import { findZone, zoneNamed } from './zones';

export const gateNamed = (name: string) => ({
  name,
  name_key: nameKey(name),
  search_text: searchForm(name),
});

export const unitLabelled = (label: string) => ({
  label,
  label_key: nameKey(label),
  search_text: searchForm(label),
});

/** An abbreviation such as "EST" would miss the clock changes. */
const isPlace = (zone: string): boolean =>
  /\/|^(utc|uct|universal|zulu|greenwich|gmt([+-]?0)?)$/i.test(zone) &&
  findZone(zone) !== undefined;

const communityInput = object({
  name: fields.requiredText(),
  time_zone: fields
    .requiredText()
    .test('zone', because('not_a_zone'), (zone) => !zone || isPlace(zone)),
  locale: fields.choice(LANGUAGES).default('en'),
});
export const gateInput = object({ name: fields.requiredText() });
export const unitInput = object({ label: fields.requiredText() });

export async function addCommunity(work: Work, input: unknown): Promise<{ id: string }> {
  const { name, time_zone, locale } = valid(communityInput, input);
  const id = newId(work.now);
  await work.db
    .insertInto('communities')
    .values({ id, name, time_zone: zoneNamed(time_zone).name, default_locale: locale })
    .execute();
  await audit(work, { communityId: id, actorId: null }, 'community_added', id);
  return { id };
}

export async function addGate(work: Work, by: Authority, input: unknown): Promise<{ id: string }> {
  const { name } = valid(gateInput, input);
  const gate = await work.db
    .insertInto('gates')
    .values({ id: newId(work.now), community_id: by.communityId, ...gateNamed(name) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!gate) throw invalidField('name', 'taken');
  await audit(work, by, 'gate_added', gate.id);
  return gate;
}

export const newUnit = (now: number, communityId: string, label: string) => ({
  id: newId(now),
  community_id: communityId,
  ...unitLabelled(label),
  tenancy: 1,
});

export async function addUnit(work: Work, by: Authority, input: unknown): Promise<{ id: string }> {
  const unit = await work.db
    .insertInto('units')
    .values(newUnit(work.now, by.communityId, valid(unitInput, input).label))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!unit) throw invalidField('label', 'taken');
  await audit(work, by, 'unit_added', unit.id);
  announceToAllGates(work, by.communityId, [unit.id]);
  return unit;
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
