import { partyIndex, searchIndex, WALK_UP_STAY } from '@estate-pass/contract';
import { sql, type RawBuilder } from 'kysely';
import { upgradeStoredReplies } from './0003-stored-replies';
import type { Migration, MigrationTools } from './migration';

const tables = (dialect: MigrationTools['dialect']): string => `
alter table passes add column exit_unseen integer not null default 0;
alter table units add column search_text text not null default '';
alter table gates add column search_text text not null default '';

create table visits (
  id ID primary key,
  community_id ID not null references communities,
  gate_id ID not null references gates,
  unit_id ID not null references units,
  tenancy integer not null,
  pass_id ID references passes,
  host_id ID references accounts,
  status text not null,
  visitor_name text,
  party_size integer not null,
  plate text,
  reason text,
  search_text text not null,
  entered_at bigint not null,
  due_at bigint not null,
  exited_at bigint
);
create index visits_by_pass on visits (pass_id);
create index visits_inside on visits (community_id, gate_id) where status = 'inside';

drop index gate_events_by_community;
drop index gate_events_by_gate;
drop index gate_events_by_unit;
alter table gate_events rename to earlier_events;

create table gate_events (
  ${dialect === 'sqlite' ? 'place integer primary key, id ID not null unique' : 'id ID primary key'},
  community_id ID not null references communities,
  gate_id ID not null references gates,
  entry_gate_id ID references gates,
  unit_id ID references units,
  tenancy integer,
  kind text not null,
  visit_id ID references visits,
  undoes_id ID references gate_events (id),
  guard_id ID not null references accounts,
  note text,
  early integer not null default 0,
  unanswered integer not null default 0,
  unseen integer not null default 0,
  happened_at bigint not null,
  at bigint not null
);
create index gate_events_by_community on gate_events (community_id, id);
create index gate_events_by_gate on gate_events (gate_id, id);
create index gate_events_by_unit on gate_events (unit_id, id);
create index gate_events_by_visit on gate_events (visit_id);
create index gate_events_by_entry_gate on gate_events (entry_gate_id, id)
  where entry_gate_id is not null;
create unique index gate_events_by_undone on gate_events (undoes_id) where undoes_id is not null`;

// It keeps no text of its own.
const SQLITE_SEARCH = `
create view event_words as
  select place, search_text as words from gate_events join visits on visits.id = visit_id;

create virtual table event_search using fts5(
  words, content = event_words, content_rowid = place,
  columnsize = 0, detail = none, tokenize = 'trigram case_sensitive 1'
);

create trigger index_event after insert on gate_events begin
  insert into event_search (rowid, words)
  select new.place, search_text from visits where id = new.visit_id; end;

create trigger reindex_visit after update of search_text on visits begin
  insert into event_search (event_search, rowid, words)
  select 'delete', place, old.search_text from gate_events where visit_id = old.id
  ; insert into event_search (rowid, words)
  select place, new.search_text from gate_events where visit_id = new.id; end`;

const POSTGRES_SEARCH = `
create extension if not exists pg_trgm;
create index visits_by_text on visits using gin (search_text gin_trgm_ops) with (fastupdate = off);
analyze visits, gate_events`;

type Party = Parameters<typeof partyIndex>[0] & { id: string };

/** Makes the search text of each row that `source` gives, and joins it to `write` as `made`. */
async function withSearchText<Row extends { id: string }>(
  { db, idType }: MigrationTools,
  source: RawBuilder<Row>,
  textOf: (row: Row) => string,
  write: RawBuilder<unknown>,
): Promise<void> {
  const { rows } = await source.execute(db);
  if (rows.length === 0) return;
  const id = sql.raw(idType);
  const values = rows.map((row) => sql`(cast(${row.id} as ${id}), ${textOf(row)})`);
  await sql`with made (id, text) as (values ${sql.join(values)}) ${write}`.execute(db);
}

function copyPasses(tools: MigrationTools, after: string, last: string): Promise<void> {
  const source = sql<Party>`
    select passes.id, visitor_name, plate, label as unit_label,
      case when visitor_name is not null then display_name end as host_name
    from passes join units on units.id = passes.unit_id join accounts on accounts.id = host_id
    where passes.id > ${after} and passes.id <= ${last}
      and (checked_in_at is not null or denial_logged = 1)`;
  const write = sql`
    insert into visits select passes.id, community_id, gate_id, unit_id, tenancy, passes.id, host_id,
      status, visitor_name, party_size, plate, null, made.text,
      coalesce(checked_in_at, answered_at, created_at), window_end, checked_out_at
    from made join passes on passes.id = made.id`;
  return withSearchText(tools, source, partyIndex, write);
}

function copyWalkUps(tools: MigrationTools, after: string, last: string): Promise<void> {
  const source = sql<Party>`
    select walk_ups.id, visitor_name, plate, label as unit_label, null as host_name
    from walk_ups join units on units.id = unit_id
    where walk_ups.id > ${after} and walk_ups.id <= ${last}`;
  const write = sql`
    insert into visits select walk_ups.id, community_id, gate_id, unit_id, walk_ups.tenancy, null, null,
      case when exited_at is null then 'inside' else 'departed' end,
      visitor_name, party_size, plate, reason, made.text,
      entered_at, entered_at + ${sql.lit(WALK_UP_STAY)}, exited_at
    from made join walk_ups on walk_ups.id = made.id join units on units.id = unit_id`;
  return withSearchText(tools, source, partyIndex, write);
}

const copyEvents = ({ db }: MigrationTools, after: string, last: string): Promise<unknown> =>
  sql`
    insert into gate_events (id, community_id, gate_id, unit_id, tenancy, kind, visit_id, guard_id,
      note, early, unanswered, happened_at, at)
    select id, community_id, gate_id, unit_id, tenancy, kind, coalesce(pass_id, walkup_id), guard_id,
      note, early,
      case when kind = 'check_in' then (
        select case when arrived_at is not null and answered_at is null then 1 else 0 end
        from passes where passes.id = pass_id
      ) else 0 end,
      at, at
    from earlier_events where id > ${after} and id <= ${last} order by id`.execute(db);

const SEARCHED = { accounts: 'display_name, email', units: 'label', gates: 'name' };

/** A search now ignores punctuation, so what it reads is made again. */
async function remakeSearchText(tools: MigrationTools): Promise<void> {
  for (const [name, columns] of Object.entries(SEARCHED)) {
    const table = sql.table(name);
    await tools.inRanges(name, (after, last) =>
      withSearchText(
        tools,
        sql<{ id: string }>`
          select id, ${sql.raw(columns)} from ${table} where id > ${after} and id <= ${last}`,
        ({ id: _, ...fields }) => searchIndex(Object.values(fields)),
        sql`update ${table} set search_text = made.text from made where made.id = ${table}.id`,
      ),
    );
  }
}

/** A pass's stay and a walk-up become one thing, which keeps the id that it had. */
export const visits: Migration = async (tools) => {
  const { run, inRanges, dialect } = tools;
  await run(tables(dialect));
  if (dialect === 'sqlite') await run(SQLITE_SEARCH);
  await inRanges('passes', (after, last) => copyPasses(tools, after, last));
  await inRanges('walk_ups', (after, last) => copyWalkUps(tools, after, last));
  await inRanges('earlier_events', (after, last) => copyEvents(tools, after, last));
  await run('drop table earlier_events;\ndrop table walk_ups');
  if (dialect === 'postgres') await run(POSTGRES_SEARCH);
  await remakeSearchText(tools);
  await upgradeStoredReplies(tools);
};
