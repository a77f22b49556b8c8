import {
  fields,
  LIMITS,
  type Claim,
  type List,
  type Message,
  type TenantRequest,
} from '@estate-pass/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../database/database';
import { pageFrom } from '../../database/paging';
import type { Work } from '../../platform/platform';
import { iso } from '../../support/iso';
import { found, invalidField } from '../../support/refusal';

export type ThreadKind = 'claim' | 'request';

/** A resident sees their household's records; an administrator, the whole community's. */
export type Scope = { unit_id: string; tenancy: number } | { communityId: string };

/** A claim or a tenant request: the two kinds of unit record that carry a thread. */
export type UnitRecord<Kind extends ThreadKind> = { claim: Claim; request: TenantRequest }[Kind] & {
  id: string;
  updated_at: string;
  unit_id: string;
  unit_label: string;
  tenancy: number;
  /** Its household has left, so no resident sees it. */
  is_former: boolean;
};

const UNIT_COLUMNS = ['units.label as unit_label', 'units.tenancy as unit_tenancy'] as const;
const ONE_PAGE = sql`order by record.updated_at desc, record.id desc limit ${LIMITS.pageSize + 1}`;

const recordView = <Row extends { updated_at: number; tenancy: number; unit_tenancy: number }>({
  updated_at,
  ...row
}: Row) => ({
  ...row,
  is_former: row.tenancy !== row.unit_tenancy,
  updated_at: iso(updated_at),
});

const READERS: {
  [Kind in ThreadKind]: (db: Db, wanted: RawBuilder<boolean>) => Promise<UnitRecord<Kind>[]>;
} = {
  async claim(db, wanted) {
    const claims = db
      .selectFrom('unit_claims as record')
      .innerJoin('units', 'units.id', 'record.unit_id');
    return (
      await claims
        .selectAll('record')
        .select(UNIT_COLUMNS)
        .where(wanted)
        .modifyEnd(ONE_PAGE)
        .execute()
    ).map(recordView);
  },
  async request(db, wanted) {
    const requests = db
      .selectFrom('tenant_requests as record')
      .innerJoin('units', 'units.id', 'record.unit_id');
    return (
      await requests
        .selectAll('record')
        .select(UNIT_COLUMNS)
        .where(wanted)
        .modifyEnd(ONE_PAGE)
        .execute()
    ).map(recordView);
  },
};

const isIn = (scope: Scope): RawBuilder<boolean> =>
  'communityId' in scope
    ? sql`units.community_id = ${scope.communityId}`
    : sql`record.unit_id = ${scope.unit_id} and record.tenancy = ${scope.tenancy}`;

/** Last changed first, so that one just answered is on top. */
export async function listRecords<Kind extends ThreadKind>(
  { db }: Work,
  kind: Kind,
  scope: Scope,
  cursor?: string | null,
): Promise<List<UnitRecord<Kind>>> {
  const [, time, id = ''] = /^(\d{1,15}):(.*)$/.exec(cursor ?? '') ?? [];
  if (cursor && !fields.UUID.test(id)) throw invalidField('cursor', 'not_an_id');
  const older = cursor ? sql`and (record.updated_at, record.id) < (${Number(time)}, ${id})` : sql``;
  const records = await READERS[kind](db, sql`${isIn(scope)} ${older}`);
  return pageFrom(records, (last) => `${Date.parse(last.updated_at)}:${last.id}`);
}

async function messagesOf({ db }: Work, parentId: string): Promise<Message[]> {
  const rows = await db
    .selectFrom('thread_messages as message')
    .innerJoin('accounts as author', 'author.id', 'message.author_id')
    .select(['message.id', 'message.body', 'message.at', 'author.display_name', 'author.role'])
    .where('message.parent_id', '=', parentId)
    .orderBy('message.id')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    author_name: row.display_name || null,
    from_administrator: row.role === 'administrator',
    body: row.body,
    at: iso(row.at),
  }));
}

export async function readRecord<Kind extends ThreadKind>(
  work: Work,
  kind: Kind,
  scope: Scope,
  id: string,
): Promise<UnitRecord<Kind> & { messages: Message[] }> {
  const [record] = await READERS[kind](work.db, sql`${isIn(scope)} and record.id = ${id}`);
  return Object.assign(found(record), { messages: await messagesOf(work, id) });
}
