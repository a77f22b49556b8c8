import {
  CLAIM_STATUSES,
  fields,
  LIMITS,
  type Claim,
  type List,
  type Message,
  type TenantRequest,
} from '@estate-pass/contract';
import { sql } from 'kysely';
import { object } from 'yup';
import { audit, type Authority } from '../audit/actions';
import { findUnit, lockUnit } from '../communities/queries';
import { newId } from '../platform/ids';
import { iso } from '../platform/iso';
import { mapList, pageFrom } from '../platform/paging';
import type { Work } from '../platform/platform';
import { found, invalidField, Refusal, valid } from '../platform/refusal';
import { messagesOf, recordsQuery, TABLE_OF, type Reach, type ThreadKind } from './threads';

/** A claim or a tenant request: the two kinds of unit record that carry a thread. */
export type UnitRecord<Kind extends ThreadKind> = { claim: Claim; request: TenantRequest }[Kind] & {
  id: string;
  unit_id: string;
  unit_label: string;
  tenancy: number;
  /** Its household has left, so no resident sees it. */
  is_former: boolean;
};

function recordView<Kind extends ThreadKind>(row: {
  updated_at: number;
  tenancy: number;
  unit_tenancy: number;
}): UnitRecord<Kind> {
  const is_former = row.tenancy !== row.unit_tenancy;
  return { ...row, is_former, updated_at: iso(row.updated_at) } as unknown as UnitRecord<Kind>;
}

/** Last changed first, so that one just answered is on top. */
export async function listRecords<Kind extends ThreadKind>(
  work: Work,
  kind: Kind,
  reach: Reach,
  cursor?: string | null,
): Promise<List<UnitRecord<Kind>>> {
  let records = recordsQuery(work, kind, reach);
  if (cursor) {
    const [, time, id = ''] = /^(\d{1,15}):(.*)$/.exec(cursor) ?? [];
    if (!fields.UUID.test(id)) throw invalidField('cursor', 'not_an_id');
    records = records.where(
      sql<boolean>`(record.updated_at, record.id) < (${Number(time)}, ${id})`,
    );
  }
  const rows = await records
    .orderBy('record.updated_at', 'desc')
    .orderBy('record.id', 'desc')
    .limit(LIMITS.pageSize + 1)
    .execute();
  const page = pageFrom(rows, (last) => `${last.updated_at}:${last.id}`);
  return mapList(page, recordView<Kind>);
}

export async function readRecord<Kind extends ThreadKind>(
  work: Work,
  kind: Kind,
  reach: Reach,
  id: string,
): Promise<UnitRecord<Kind> & { messages: Message[] }> {
  const row = await recordsQuery(work, kind, reach).where('record.id', '=', id).executeTakeFirst();
  return Object.assign(recordView<Kind>(found(row)), { messages: await messagesOf(work, id) });
}

/** The first resident to answer wins. */
export async function answerRequest(
  work: Work,
  reach: Reach,
  id: string,
  status: 'accepted' | 'declined',
  reply: string | null,
): Promise<void> {
  const request = await readRecord(work, 'request', reach, id);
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
