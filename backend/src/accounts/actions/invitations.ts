import { randomInt } from 'node:crypto';
import {
  DAY,
  fields,
  ROLES,
  searchIndex,
  type FieldProblem,
  type Role,
} from '@estate-pass/contract';
import type { Insertable } from 'kysely';
import { object } from 'yup';
import { audit, type Authority } from '../../audit/actions';
import { findActiveGate, findUnit, lockUnit } from '../../communities/queries';
import type { AccountRole, Tables } from '../../database/tables';
import type { Work } from '../../platform/platform';
import { digest, newId } from '../../support/ids';
import { invalidField, invalidFields, valid } from '../../support/refusal';

const CROCKFORD = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LIFETIME = 7 * DAY;
const CODE_LENGTH = 8;
// An administrator's code travels only in a link, so it can be far longer.
const ADMINISTRATOR_CODE_LENGTH = 26;

export interface Invitation {
  code: string;
  link: string;
}

export interface Invitee {
  role: AccountRole;
  name: string;
  email: string;
  unit_id?: string | null;
  tenancy?: number;
  gate_id?: string | null;
}

/** Crockford Base32 reads I and L as 1, and O as 0. A link may end in its sentence's full stop. */
const plainCode = (typed: string): string =>
  typed
    .toUpperCase()
    .replace(/[\s\p{P}\p{S}]/gu, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');

export const codeHash = (typed: string): string => digest(plainCode(typed));

export const couldBeCode = (typed: string): boolean =>
  [CODE_LENGTH, ADMINISTRATOR_CODE_LENGTH].includes(plainCode(typed).length);

function randomCode(length: number): string {
  const code = Array.from({ length }, () => CROCKFORD[randomInt(CROCKFORD.length)]).join('');
  // A spreadsheet would turn 01234567 or 1234E567 into a number.
  return /^\d+(E\d+)?$/.test(code) ? randomCode(length) : code;
}

export function drawInvitation(
  { now, publicUrl }: Work,
  account: { id: string; role: AccountRole },
) {
  const forConsole = account.role === 'administrator';
  const code = randomCode(forConsole ? ADMINISTRATOR_CODE_LENGTH : CODE_LENGTH);
  return {
    invitation: { code, link: `${publicUrl}${forConsole ? '/console' : ''}/join?code=${code}` },
    row: { code_hash: codeHash(code), account_id: account.id, expires_at: now + CODE_LIFETIME },
  };
}

export async function issueInvitation(
  work: Work,
  account: { id: string; role: AccountRole },
): Promise<Invitation> {
  const { invitation, row } = drawInvitation(work, account);
  await work.db.insertInto('invitations').values(row).execute();
  return invitation;
}

export function newAccount(now: number, communityId: string, invitee: Invitee) {
  return {
    id: newId(now),
    community_id: communityId,
    role: invitee.role,
    display_name: invitee.name,
    email: invitee.email,
    search_text: searchIndex([invitee.name, invitee.email]),
    unit_id: invitee.unit_id ?? null,
    tenancy: invitee.tenancy ?? null,
    gate_id: invitee.gate_id ?? null,
    status: 'invited',
  } satisfies Insertable<Tables['accounts']>;
}

export async function addInvitee(work: Work, by: Authority, invitee: Invitee): Promise<Invitation> {
  const account = await work.db
    .insertInto('accounts')
    .values(newAccount(work.now, by.communityId, invitee))
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'role'])
    .executeTakeFirst();
  if (!account) throw invalidField('email', 'taken');
  await audit(work, by, 'invited', account.id);
  return issueInvitation(work, account);
}

export const personInput = object({ name: fields.requiredText(), email: fields.email() });

const inviteInput = personInput.shape({
  role: fields.choice(ROLES),
  unit: fields.recordId().optional(),
  gate: fields.recordId().optional(),
});

/** A resident needs a unit and a guard a gate, and neither has the other. */
export function placeProblems(person: {
  role: Role;
  unit?: string | null;
  gate?: string | null;
}): FieldProblem[] {
  const [needed, other] =
    person.role === 'resident' ? (['unit', 'gate'] as const) : (['gate', 'unit'] as const);
  if (!person[needed]) return [{ field: needed, cause: 'required' }];
  return person[other] ? [{ field: other, cause: 'not_for_role' }] : [];
}

export async function invite(work: Work, by: Authority, input: unknown): Promise<Invitation> {
  const { unit, gate, ...person } = valid(inviteInput, input);
  const problems = placeProblems({ ...person, unit, gate });
  if (problems.length > 0) throw invalidFields(problems);
  if (unit && !(await findUnit(work, by.communityId, unit)))
    throw invalidField('unit', 'not_found');
  if (gate && !(await findActiveGate(work, by.communityId, gate)))
    throw invalidField('gate', 'not_found');
  const household = unit ? await lockUnit(work, unit) : {};
  return addInvitee(work, by, { ...person, ...household, unit_id: unit, gate_id: gate });
}
