import { sql } from 'kysely';
import { iso } from '../../support/iso';
import type { MigrationTools } from './migration';

type Reply = Record<string, unknown> & { id: string };

async function newFieldsOf({ db }: MigrationTools, reply: Reply): Promise<object | undefined> {
  if ('host_id' in reply) return { events: [] };
  const isVisit = 'entered_at' in reply;
  if (!isVisit && !('guard_name' in reply)) return undefined;

  const kinds = reply.status === 'departed' ? ['check_out'] : ['check_in', 'walk_up', 'note'];
  const { rows } = await sql<{ event_id: string; gate_id: string; name: string; due_at: number }>`
    select event.id as event_id, event.gate_id, gates.name, due_at
    from gate_events as event join gates on gates.id = event.gate_id
    left join visits on visits.id = visit_id
    where ${sql.ref(isVisit ? 'visit_id' : 'event.id')} = ${reply.id}
      and kind in (${sql.join(kinds)})`.execute(db);
  if (!rows[0]) return undefined;
  const { event_id, gate_id, name, due_at } = rows[0];
  if (isVisit) return { event_id, gate_id, gate_name: name, host_name: null, due_at: iso(due_at) };
  const marks = ['unanswered', 'unseen', 'turned_away', 'undone', 'withheld'];
  return {
    ...Object.fromEntries(marks.map((mark) => [mark, false])),
    gate_id,
    happened_at: reply.at,
    undoes: null,
    undo_until: null,
  };
}

/** A write tried again after the upgrade gets its stored reply, which must have today's fields. */
export async function upgradeStoredReplies(tools: MigrationTools): Promise<void> {
  const { db, inRanges } = tools;
  await inRanges('accounts', async (after, last) => {
    const { rows } = await sql<{ account_id: string; key: string; reply: string }>`
      select account_id, key, reply from idempotency_keys
      where account_id > ${after} and account_id <= ${last} and refused = 0`.execute(db);
    for (const { account_id, key, reply: stored } of rows) {
      const reply = JSON.parse(stored) as Reply;
      const added = await newFieldsOf(tools, reply);
      if (!added) continue;
      await sql`update idempotency_keys set reply = ${JSON.stringify({ ...reply, ...added })}
        where account_id = ${account_id} and key = ${key}`.execute(db);
    }
  });
}
