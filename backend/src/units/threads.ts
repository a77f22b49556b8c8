import type { Message } from '@estate-pass/contract';
import { newId } from '../platform/ids';
import { iso } from '../platform/iso';
import type { Household, Work } from '../platform/platform';
import { Refusal } from '../platform/refusal';

export type ThreadKind = 'claim' | 'request';

export const TABLE_OF = { claim: 'unit_claims', request: 'tenant_requests' } as const;

/** A resident reaches the present tenancy of one unit; an administrator, the whole community. */
export type Reach = { unit_id: string; tenancy: number } | { communityId: string };

export async function messagesOf({ db }: Work, parentId: string): Promise<Message[]> {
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

export async function postMessage(
  work: Work,
  kind: ThreadKind,
  parent: Household & { id: string; is_former: boolean },
  authorId: string,
  body: string,
): Promise<void> {
  if (parent.is_former) throw new Refusal('former_household');
  const { db, now } = work;
  await db
    .insertInto('thread_messages')
    .values({
      id: newId(now),
      parent_type: kind,
      parent_id: parent.id,
      author_id: authorId,
      body,
      at: now,
    })
    .execute();
  await db
    .updateTable(TABLE_OF[kind])
    .set({ updated_at: now })
    .where('id', '=', parent.id)
    .execute();
  work.announce({ event: 'lists:changed', household: parent });
}

export function recordsQuery({ db }: Work, kind: ThreadKind, reach: Reach) {
  const records = db
    // Typed as claims: the two tables share every column that this query names.
    .selectFrom(`${TABLE_OF[kind] as 'unit_claims'} as record`)
    .innerJoin('units', 'units.id', 'record.unit_id')
    .selectAll('record')
    .select(['units.label as unit_label', 'units.tenancy as unit_tenancy']);
  return 'communityId' in reach
    ? records.where('units.community_id', '=', reach.communityId)
    : records
        .where('record.unit_id', '=', reach.unit_id)
        .where('record.tenancy', '=', reach.tenancy);
}
