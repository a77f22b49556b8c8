import type { Role } from '@estate-pass/contract';
import type { Insertable } from 'kysely';
import { drawInvitation, newAccount } from '../accounts/actions/invitations';
import type { Actor } from '../accounts/queries/actors';
import { audit, type Authority } from '../audit/actions';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables';
import { announceToAllGates, type Work } from '../platform/platform';
import { inBatches } from '../support/batches';
import { toCsv } from '../support/csv';
import { Refusal } from '../support/refusal';
import { inSlices } from '../support/turns';
import type { Entry } from './entries';
import { notYetJoined, type RosterPlan } from './queries';

const BATCH = 500;
const COLUMNS = ['name', 'email', 'role', 'unit', 'gate', 'code', 'link'] as const;

export type RosterInvitation = Omit<Entry, 'line'> & { code: string | null; link: string | null };

export interface PreparedImport {
  invitations: RosterInvitation[];
  /** All or nothing. It is refused if what the plan found has changed since. */
  save(work: Work): Promise<void>;
}

const entryOfAccount = (account: Actor): Omit<Entry, 'line'> => ({
  name: account.display_name,
  email: account.email,
  role: account.role as Role,
  unit: account.unit_label,
  gate: account.gate_name,
});

async function dropCodesOf(work: Work, ids: string[]): Promise<void> {
  const waiting = await work.db
    .selectFrom('accounts')
    .select('id')
    .where('id', 'in', ids)
    .where('status', '=', 'invited')
    .modifyEnd(work.lock('accounts'))
    .execute();
  if (waiting.length < ids.length) throw new Refusal('roster_changed');
  await work.db.deleteFrom('invitations').where('account_id', 'in', ids).execute();
}

/**
 * Draws the codes and makes the rows beforehand, so that the transaction is as short as can be.
 * `renew` replaces the codes of those who have not joined, for when the file of codes is lost.
 */
export async function prepareImport(
  work: Work,
  by: Authority,
  plan: RosterPlan,
  renew: boolean,
): Promise<PreparedImport> {
  const accounts: Insertable<Tables['accounts']>[] = [];
  const codes: Insertable<Tables['invitations']>[] = [];
  const invitations: RosterInvitation[] = [];
  function invite({ name, email, role, unit, gate }: Omit<Entry, 'line'>, id: string): void {
    const { invitation, row } = drawInvitation(work, { id, role });
    codes.push(row);
    invitations.push({ name, email, role, unit, gate, ...invitation });
  }
  await inSlices(plan.newPeople, (entry) => {
    const account = newAccount(work.now, by.communityId, entry);
    accounts.push(account);
    invite(entry, account.id);
  });
  const renewed = renew ? notYetJoined(plan) : [];
  await inSlices(renewed, (account) => invite(entryOfAccount(account), account.id));

  const inserts: [size: number, run: (db: Db) => Promise<number>][] = [];
  const tables = [
    ['units', plan.newUnits],
    ['accounts', accounts],
    ['invitations', codes],
  ] as const;
  for (const [table, rows] of tables) {
    await inSlices(inBatches<(typeof rows)[number]>(rows, BATCH), (batch) =>
      inserts.push([batch.length, work.dialect.insertMany(table, batch)]),
    );
  }
  const hasNewUnits = plan.newUnits.length > 0;

  async function save(saving: Work): Promise<void> {
    for (const batch of inBatches(renewed, BATCH))
      await dropCodesOf(
        saving,
        batch.map(({ id }) => id),
      );
    for (const [size, run] of inserts) {
      if ((await run(saving.db)) < size) throw new Refusal('roster_changed');
    }
    await audit(saving, by, 'roster_imported', null);
    if (hasNewUnits) announceToAllGates(saving, by.communityId, 'all');
  }
  return { invitations, save };
}

export async function invitationsCsv(invitations: RosterInvitation[]): Promise<string> {
  let csv = toCsv([[...COLUMNS]], { opensFile: true });
  await inSlices(inBatches(invitations, 100), (batch) => {
    csv += toCsv(
      batch.map((invitation) => COLUMNS.map((column) => invitation[column])),
      { opensFile: false },
    );
  });
  return csv;
}
