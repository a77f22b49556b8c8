import { fields } from '@estate-pass/contract';
import { object } from 'yup';
import { invite } from '../accounts/actions/invitations';
import type { Actor } from '../accounts/queries/actors';
import { othersInUnit, type Occupant } from '../accounts/queries/households';
import type { Authority } from '../audit/actions';
import { findUnit } from '../communities/queries';
import { closeAccount, reissue, settleHousehold } from '../people/actions/lifecycle';
import type { Work } from '../platform/platform';
import { invalidField, valid } from '../support/refusal';

export interface HouseholdOptions {
  email?: string;
  unit?: string;
  movingOut?: boolean;
  stays?: string[];
}

const STANDINGS: Record<Occupant['standing'], string> = {
  active: 'joined',
  invited: 'invited',
  lapsed: 'invited, but their code has expired',
  shut_out: 'invited before the last household left; reissue their code if they live here',
};

export const occupantLine = ({ name, email, standing }: Occupant): string =>
  `${name} <${email}>, ${STANDINGS[standing]}`;

async function settle(
  work: Work,
  by: Authority,
  unitId: string | null | undefined,
  { movingOut = false, stays = [] }: HouseholdOptions,
): Promise<void> {
  if (!movingOut && stays.length === 0) return;
  if (!unitId) throw invalidField(movingOut ? 'moving_out' : 'stays', 'not_for_role');
  const staying = stays.map(
    (one) => valid(object({ stays: fields.email() }), { stays: one }).stays,
  );
  await settleHousehold(work, by, unitId, { movingOut, staying });
}

/** Names the unit's other people, since a command cannot stop to ask about them. */
async function withOthers(
  work: Work,
  result: object,
  { unit_id, email }: { unit_id: string | null; email: string },
): Promise<object> {
  const others = (await othersInUnit(work, { unit_id })).filter((one) => one.email !== email);
  return others.length > 0 ? { ...result, others: others.map(occupantLine) } : result;
}

const newcomerInput = object({ email: fields.email(), unit: fields.recordId().optional() });

export async function inviteCommand(
  work: Work,
  by: Authority,
  options: HouseholdOptions,
): Promise<object> {
  const { email, unit = null } = valid(newcomerInput, options);
  if (unit && !(await findUnit(work, by.communityId, unit)))
    throw invalidField('unit', 'not_found');
  await settle(work, by, unit, options);
  return withOthers(work, await invite(work, by, options), { unit_id: unit, email });
}

export async function closeCommand(
  work: Work,
  by: Authority,
  account: Actor,
  options: HouseholdOptions,
): Promise<object> {
  const closed = await closeAccount(work, by, account.id);
  await settle(work, by, account.unit_id, options);
  return withOthers(work, closed, account);
}

export const reissueCommand = async (work: Work, by: Authority, account: Actor): Promise<object> =>
  withOthers(work, await reissue(work, by, account.id), account);
