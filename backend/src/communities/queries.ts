import { naturalOrder } from '@estate-pass/contract';
import type { Authority } from '../audit/actions';
import type { Work } from '../platform/platform';
import { found } from '../support/refusal';

function sortedBy<Row>(rows: Row[], nameOf: (row: Row) => string): Row[] {
  return rows
    .map((row) => ({ row, key: naturalOrder(nameOf(row)) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ row }) => row);
}

export async function gatesOf({ db }: Work, communityId: string) {
  const gates = db.selectFrom('gates').selectAll().where('community_id', '=', communityId);
  return sortedBy(await gates.execute(), (gate) => gate.name);
}

export const activeGatesOf = async (work: Work, communityId: string) =>
  (await gatesOf(work, communityId)).filter((gate) => gate.active);

export const allCommunities = ({ db }: Work) =>
  db.selectFrom('communities').select(['id', 'name', 'time_zone']).orderBy('id').execute();

export async function unitsOf({ db }: Work, communityId: string) {
  const units = db
    .selectFrom('units')
    .select(['id', 'label', 'label_key', 'search_text', 'tenancy'])
    .where('community_id', '=', communityId);
  return sortedBy(await units.execute(), (unit) => unit.label);
}

export function findCommunity({ db }: Work, id: string) {
  return db.selectFrom('communities').selectAll().where('id', '=', id).executeTakeFirst();
}

/** The shared lock keeps the gate from being deactivated under the caller. */
export function findActiveGate(work: Work, communityId: string, id: string) {
  return work.db
    .selectFrom('gates')
    .select(['id', 'name'])
    .where('id', '=', id)
    .where('community_id', '=', communityId)
    .where('active', '=', 1)
    .modifyEnd(work.lock('gates', 'shared'))
    .executeTakeFirst();
}

export function unitQuery({ db }: Work, communityId: string) {
  return db
    .selectFrom('units')
    .select(['id', 'label', 'tenancy'])
    .where('community_id', '=', communityId);
}

export function findUnit(work: Work, communityId: string, id: string) {
  return unitQuery(work, communityId).where('id', '=', id).executeTakeFirst();
}

/** Makes changes to one unit's residents and passes take turns. */
export function lockUnit(work: Work, id: string): Promise<{ tenancy: number }> {
  return work.db
    .selectFrom('units')
    .select('tenancy')
    .where('id', '=', id)
    .modifyEnd(work.lock('units'))
    .executeTakeFirstOrThrow();
}

/** Gate names and unit labels are told apart by this: "b-12" and "B-12" are one unit. */
export const nameKey = (name: string): string =>
  name.normalize('NFKC').replace(/\s+/g, ' ').toLowerCase();

export async function holdGate(work: Work, by: Authority, id: string): Promise<void> {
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
