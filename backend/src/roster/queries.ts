import { NIL } from 'uuid';
import { IS_LIVE } from '../accounts/queries/actors';
import { occupantsOf, type Occupant } from '../accounts/queries/households';
import { newUnit } from '../communities/actions';
import { activeGatesOf, nameKey, unitQuery } from '../communities/queries';
import { people, type Person } from '../people/queries';
import type { Work } from '../platform/platform';
import { inBatches } from '../support/batches';
import { inSlices, standInLine } from '../support/turns';
import type { Entry, Roster } from './entries';
import { RosterRefusal } from './problems';

// Small, since check-ins wait while one batch is read.
const BATCH = 200;

export interface RosterPlan {
  newPeople: (Entry & { unit_id?: string; tenancy?: number; gate_id?: string })[];
  newUnits: ReturnType<typeof newUnit>[];
  oldUnits: { label: string }[];
  /** People with an account here already, a closed one included. An import never changes them. */
  known: { entry: Entry; account: Person }[];
  /** Those who are already in the units that the plan adds people to. */
  housemates: (Occupant & { unit: string })[];
}

async function inTurns<Item, Row>(
  items: Item[],
  read: (batch: Item[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const batch of inBatches(items, BATCH))
    rows.push(...(await standInLine().then(() => read(batch))));
  return rows;
}

/** All rows of a query that reads on from an id. */
async function allPages<Row extends { id: string }>(
  read: (after: string) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let page = await read(NIL); page.length > 0; page = await read(rows.at(-1)?.id ?? NIL)) {
    rows.push(...page);
    await standInLine();
  }
  return rows;
}

/** Works out what an import would add, or refuses the whole file with every problem in it. */
export async function planImport(
  work: Work,
  communityId: string,
  roster: Roster,
): Promise<RosterPlan> {
  const { db } = work;
  const members = await allPages((after) =>
    people(work, communityId)
      .where('accounts.id', '>', after)
      .orderBy('accounts.id')
      .limit(BATCH)
      .execute(),
  );
  const memberOf = new Map(members.map((member) => [member.email, member]));
  const newcomers = roster.entries.filter(({ email }) => !memberOf.has(email));
  const elsewhere = await inTurns(
    newcomers.map(({ email }) => email),
    (emails) =>
      db
        .selectFrom('accounts')
        .select('email')
        .where('email', 'in', emails)
        .where(IS_LIVE)
        .execute(),
  );
  const taken = new Set(elsewhere.map(({ email }) => email));
  const gates = new Map(
    (await activeGatesOf(work, communityId)).map((gate) => [gate.name_key, gate]),
  );
  const oldUnits = await unitQuery(work, communityId).select('label_key').execute();
  const units = new Map(oldUnits.map((unit) => [unit.label_key, unit]));

  const problems = [...roster.problems];
  const known = roster.entries.flatMap((entry) => {
    const account = memberOf.get(entry.email);
    return account ? { entry, account } : [];
  });
  const plan: RosterPlan = { newPeople: [], newUnits: [], oldUnits, known, housemates: [] };
  await inSlices(newcomers, (entry) => {
    const { line } = entry;
    if (taken.has(entry.email)) problems.push({ line, field: 'email', cause: 'taken' });
    if (entry.unit) {
      let unit = units.get(nameKey(entry.unit));
      if (!unit) {
        const created = newUnit(work.now, communityId, entry.unit);
        plan.newUnits.push(created);
        units.set(created.label_key, (unit = created));
      }
      plan.newPeople.push({ ...entry, unit: unit.label, unit_id: unit.id, tenancy: unit.tenancy });
    } else {
      const gate = gates.get(nameKey(entry.gate ?? ''));
      if (gate) plan.newPeople.push({ ...entry, gate: gate.name, gate_id: gate.id });
      else problems.push({ line, field: 'gate', cause: 'not_found' });
    }
  });
  if (problems.length > 0) throw new RosterRefusal(problems);

  const joined = new Set(plan.newPeople.map(({ unit_id }) => unit_id));
  const labels = new Map(
    oldUnits.filter(({ id }) => joined.has(id)).map(({ id, label }) => [id, label]),
  );
  const occupants = await inTurns([...labels.keys()], (ids) => occupantsOf(work, ids));
  plan.housemates = occupants.map((occupant) => ({
    ...occupant,
    unit: labels.get(occupant.unit_id) ?? '',
  }));
  return plan;
}

export const notYetJoined = (plan: RosterPlan): Person[] =>
  plan.known
    .map(({ account }) => account)
    .filter(({ status, standing }) => status === 'invited' && standing !== 'shut_out');
