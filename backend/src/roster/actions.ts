import type { Role } from '@estate-pass/contract';
import { people, type Person } from '../accounts/directory';
import { occupantsOf, type Occupant } from '../accounts/households';
import { drawInvitation, newAccount } from '../accounts/invitations';
import { IS_LIVE, type Actor } from '../accounts/queries';
import { audit, type Authority } from '../audit/actions';
import { nameKey, newUnit } from '../communities/actions';
import { gatesOf, unitsOf } from '../communities/queries';
import { inBatches } from '../platform/batches';
import { toCsv } from '../platform/csv';
import { announceToAllGates, type Work } from '../platform/platform';
import type { Entry, Roster } from './entries';
import { RosterRefusal } from './problems';

const BATCH = 500;

export type RosterInvitation = Omit<Entry, 'line'> & { code: string | null; link: string | null };

export type Housemate = Occupant & { unit: string };

export interface RosterPlan {
  newPeople: (Entry & { unit_id?: string; tenancy?: number; gate_id?: string })[];
  newUnits: ReturnType<typeof newUnit>[];
  oldUnits: { label: string }[];
  /** People with an account here already, a closed one included. An import never changes them. */
  known: { entry: Entry; account: Person }[];
}

async function emailsUsedElsewhere({ db }: Work, emails: string[]): Promise<Set<string>> {
  const used = new Set<string>();
  for (const batch of inBatches(emails, BATCH)) {
    const rows = await db
      .selectFrom('accounts')
      .select('email')
      .where('email', 'in', batch)
      .where(IS_LIVE)
      .execute();
    for (const { email } of rows) used.add(email);
  }
  return used;
}

/** Works out what an import would add, or refuses the whole file with every problem in it. */
export async function planImport(
  work: Work,
  { communityId }: Authority,
  roster: Roster,
): Promise<RosterPlan> {
  const members = await people(work, communityId).orderBy('accounts.id').execute();
  const memberOf = new Map(members.map((member) => [member.email, member]));
  const newcomers = roster.entries.filter(({ email }) => !memberOf.has(email));
  const taken = await emailsUsedElsewhere(
    work,
    newcomers.map(({ email }) => email),
  );
  const gates = new Map(
    (await gatesOf(work, communityId))
      .filter((gate) => gate.active)
      .map((gate) => [gate.name_key, gate]),
  );
  const units = new Map((await unitsOf(work, communityId)).map((unit) => [unit.label_key, unit]));

  const problems = [...roster.problems];
  const known = roster.entries.flatMap((entry) => {
    const account = memberOf.get(entry.email);
    return account ? { entry, account } : [];
  });
  const plan: RosterPlan = { newPeople: [], newUnits: [], oldUnits: [...units.values()], known };
  for (const entry of newcomers) {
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
  }
  if (problems.length > 0) throw new RosterRefusal(problems);
  return plan;
}

export const notYetJoined = (plan: RosterPlan): Actor[] =>
  plan.known
    .map(({ account }) => account)
    .filter(({ status, standing }) => status === 'invited' && standing !== 'shut_out');

/** Those who are already in the units that the plan adds people to. */
export async function housematesOf(
  work: Work,
  { newPeople, newUnits }: RosterPlan,
): Promise<Housemate[]> {
  const labels = new Map(
    newPeople.flatMap(({ unit_id, unit }) => (unit_id && unit ? [[unit_id, unit]] : [])),
  );
  for (const { id } of newUnits) labels.delete(id);
  const occupants = await occupantsOf(work, [...labels.keys()]);
  return occupants.map((occupant) => ({ ...occupant, unit: labels.get(occupant.unit_id) ?? '' }));
}

export const invitationRow = (
  { name, email, role, unit, gate }: Omit<Entry, 'line'>,
  { code, link }: Pick<RosterInvitation, 'code' | 'link'> = { code: null, link: null },
): RosterInvitation => ({ name, email, role, unit, gate, code, link });

export const entryOfAccount = (account: Actor): Omit<Entry, 'line'> => ({
  name: account.display_name,
  email: account.email,
  role: account.role as Role,
  unit: account.unit_label,
  gate: account.gate_name,
});

/** `renew` replaces the codes of those who have not joined, for when the file of codes is lost. */
export async function importRoster(
  work: Work,
  by: Authority,
  roster: Roster,
  renew: boolean,
): Promise<{ invitations: RosterInvitation[]; housemates: Housemate[]; plan: RosterPlan }> {
  const { db, now } = work;
  // Two imports into one community take turns, so the second sees what the first added.
  await db
    .selectFrom('communities')
    .select('id')
    .where('id', '=', by.communityId)
    .modifyEnd(work.lock('communities'))
    .execute();
  const plan = await planImport(work, by, roster);
  const housemates = await housematesOf(work, plan);
  const added = plan.newPeople.map((entry) => ({
    entry,
    account: newAccount(now, by.communityId, entry),
  }));
  const renewed = (renew ? notYetJoined(plan) : []).map((account) => ({
    entry: entryOfAccount(account),
    account,
  }));
  const invited = [...added, ...renewed].map(({ entry, account }) => ({
    entry,
    ...drawInvitation(work, account),
  }));

  for (const batch of inBatches(plan.newUnits, BATCH))
    await db.insertInto('units').values(batch).execute();
  for (const batch of inBatches(added, BATCH)) {
    await db
      .insertInto('accounts')
      .values(batch.map(({ account }) => account))
      .execute();
  }
  for (const batch of inBatches(renewed, BATCH)) {
    await db
      .deleteFrom('invitations')
      .where(
        'account_id',
        'in',
        batch.map(({ account }) => account.id),
      )
      .execute();
  }
  for (const batch of inBatches(invited, BATCH)) {
    await db
      .insertInto('invitations')
      .values(batch.map(({ row }) => row))
      .execute();
  }
  await audit(work, by, 'roster_imported', null);
  if (plan.newUnits.length > 0) announceToAllGates(work, by.communityId, 'all');
  const invitations = invited.map(({ entry, invitation }) => invitationRow(entry, invitation));
  return { invitations, housemates, plan };
}

export function invitationsCsv(invitations: RosterInvitation[]): string {
  const columns = ['name', 'email', 'role', 'unit', 'gate', 'code', 'link'] as const;
  const rows = invitations.map((invitation) => columns.map((column) => invitation[column]));
  return toCsv([[...columns], ...rows], { opensFile: true });
}
