import { CLAIM_STATUSES, fields, LIMITS } from '@estate-pass/contract';
import { object } from 'yup';
import type { Actor, Resident } from '../../accounts/queries/actors';
import { audit, type Authority } from '../../audit/actions';
import { findUnit, lockUnit } from '../../communities/queries';
import type { Work } from '../../platform/platform';
import { newId } from '../../support/ids';
import { invalidField, Refusal, valid } from '../../support/refusal';
import { readRecord, type ThreadKind } from '../queries/records';

const TABLE_OF = { claim: 'unit_claims', request: 'tenant_requests' } as const;

/** A resident writes in their household's threads, and an administrator in any. */
export async function postMessage(
  work: Work,
  author: Actor,
  kind: ThreadKind,
  id: string,
  body: string,
): Promise<void> {
  const { db, now } = work;
  const by = { communityId: author.community_id, actorId: author.id };
  const isAdministrator = author.role === 'administrator';
  const parent = await readRecord(work, kind, isAdministrator ? by : (author as Resident), id);
  if (parent.is_former) throw new Refusal('former_household');
  await db
    .insertInto('thread_messages')
    .values({
      id: newId(now),
      parent_type: kind,
      parent_id: id,
      author_id: author.id,
      body,
      at: now,
    })
    .execute();
  await db.updateTable(TABLE_OF[kind]).set({ updated_at: now }).where('id', '=', id).execute();
  if (isAdministrator) await audit(work, by, 'thread_answered', id);
  work.announce({ event: 'lists:changed', household: parent });
}

/** The first resident to answer wins. */
export async function answerRequest(
  work: Work,
  resident: Resident,
  id: string,
  status: 'accepted' | 'declined',
  reply: string | null,
): Promise<void> {
  const request = await readRecord(work, 'request', resident, id);
  const answered = await work.db
    .updateTable('tenant_requests')
    .set({ status, resident_reply: reply, updated_at: work.now })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  if (answered.numUpdatedRows === 0n) throw new Refusal('already_answered');
  work.announce({ event: 'lists:changed', household: request });
}

const claimInput = object({ unit: fields.recordId(), title: fields.requiredText() });
const statusInput = object({ status: fields.choice(CLAIM_STATUSES) });
const requestInput = object({
  unit: fields.recordId(),
  tenant_name: fields.requiredText(),
  subject: fields.requiredText(),
  body: fields.requiredText(LIMITS.longText),
});

async function newRecord(work: Work, by: Authority, kind: ThreadKind, unitId: string) {
  const unit = await findUnit(work, by.communityId, unitId);
  if (!unit) throw invalidField('unit', 'not_found');
  const id = newId(work.now);
  await audit(work, by, `${kind}_added`, id);
  const household = { unit_id: unit.id, tenancy: unit.tenancy };
  work.announce({ event: 'lists:changed', household });
  return { ...household, id, updated_at: work.now };
}

export async function addClaim(work: Work, by: Authority, input: unknown): Promise<string> {
  const { unit, title } = valid(claimInput, input);
  const record = await newRecord(work, by, 'claim', unit);
  await work.db
    .insertInto('unit_claims')
    .values({ ...record, title, status: 'open' })
    .execute();
  return record.id;
}

export async function addRequest(work: Work, by: Authority, input: unknown): Promise<string> {
  const { unit, ...request } = valid(requestInput, input);
  const record = await newRecord(work, by, 'request', unit);
  await work.db
    .insertInto('tenant_requests')
    .values({ ...record, ...request, status: 'pending' })
    .execute();
  return record.id;
}

export async function setClaimStatus(
  work: Work,
  by: Authority,
  id: string,
  input: unknown,
): Promise<void> {
  const claim = await readRecord(work, 'claim', by, id);
  const { status } = valid(statusInput, input);
  await work.db
    .updateTable('unit_claims')
    .set({ status, updated_at: work.now })
    .where('id', '=', id)
    .execute();
  await audit(work, by, 'claim_status_set', id);
  work.announce({ event: 'lists:changed', household: claim });
}

/** Shows a former household's record, thread and all, to the unit's current one. */
export async function handOver(
  work: Work,
  by: Authority,
  kind: ThreadKind,
  id: string,
): Promise<void> {
  const { unit_id } = await readRecord(work, kind, by, id);
  const { tenancy } = await lockUnit(work, unit_id);
  await work.db
    .updateTable(TABLE_OF[kind])
    .set({ tenancy, updated_at: work.now })
    .where('id', '=', id)
    .execute();
  await audit(work, by, 'record_handed_over', id);
  work.announce({ event: 'lists:changed', household: { unit_id, tenancy } });
}
