import type { Work } from '../../platform/platform';

/** Hides all that the unit holds. The caller holds the unit's row, here and in `moveIn`. */
export async function endHousehold({ db }: Work, unitId: string): Promise<void> {
  await db
    .updateTable('units')
    .set((unit) => ({ tenancy: unit('tenancy', '+', 1) }))
    .where('id', '=', unitId)
    .execute();
}

/** Puts a resident in the unit's current household, with what they made and nothing else. */
export async function moveIn({ db }: Work, unitId: string, accountId: string): Promise<void> {
  const tenancy = db.selectFrom('units').select('tenancy').where('id', '=', unitId);
  const moved = await db
    .updateTable('accounts')
    .set({ tenancy })
    .where('id', '=', accountId)
    .where('tenancy', '!=', tenancy)
    .executeTakeFirst();
  if (moved.numUpdatedRows === 0n) return;

  await db.updateTable('passes').set({ tenancy }).where('host_id', '=', accountId).execute();
  const passes = db.selectFrom('passes').select('id').where('host_id', '=', accountId);
  await db.updateTable('visits').set({ tenancy }).where('pass_id', 'in', passes).execute();
  await db
    .updateTable('gate_events')
    .set({ tenancy })
    .where('visit_id', 'in', db.selectFrom('visits').select('id').where('pass_id', 'in', passes))
    .where('tenancy', 'is not', null)
    .execute();
  await db
    .updateTable('household_members')
    .set({ tenancy })
    .where('unit_id', '=', unitId)
    .where('created_by', '=', accountId)
    .execute();
}
