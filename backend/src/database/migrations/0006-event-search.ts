import { sql } from 'kysely';
import type { Migration } from './migration';

/** The id's last six digits as one trigram, two to a character. */
function markOf(id: string): string {
  const digit = (fromEnd: number): string => `unicode(substr(${id}, -${fromEnd}))`;
  return `char(${[6, 4, 2].map((at) => `${digit(at)} + 256 * ${digit(at - 1)}`).join()})`;
}

const SQLITE_SEARCH = `
drop trigger index_event;
drop trigger reindex_visit;
drop view event_words;

create view event_words as
  select place, visit_id, search_text
    || ${['event.community_id', 'event.gate_id', 'visits.unit_id'].map(markOf).join(' || ')} as words
  from gate_events as event join visits on visits.id = visit_id;

create trigger index_event after insert on gate_events begin
  insert into event_search (rowid, words)
  select place, words from event_words where place = new.place; end;

create trigger unindex_visit before update of search_text on visits begin
  insert into event_search (event_search, rowid, words)
  select 'delete', place, words from event_words where visit_id = old.id; end;

create trigger reindex_visit after update of search_text on visits begin
  insert into event_search (rowid, words)
  select place, words from event_words where visit_id = new.id; end;

insert into event_search (event_search) values ('delete-all')`;

const onSqlite: Migration = async ({ db, run, inRanges }) => {
  await run(SQLITE_SEARCH);
  await inRanges('gate_events', (after, last) =>
    sql`insert into event_search (rowid, words) select place, words from event_words
      where place in (select place from gate_events where id > ${after} and id <= ${last})`.execute(
      db,
    ),
  );
};

// A period is the first two bytes of an id's time, which change about every 50 days.
const POSTGRES_TABLE = `
drop index visits_by_text;

create view event_words as
  select event.id, event.community_id, event.gate_id, visits.unit_id,
    256 * get_byte(uuid_send(event.id), 0) + get_byte(uuid_send(event.id), 1) as period,
    search_text as words
  from gate_events as event join visits on visits.id = visit_id;

create table event_search (
  id ID not null,
  community_id ID not null,
  gate_id ID not null,
  unit_id ID not null,
  period integer not null,
  words text not null
);

create function index_event() returns trigger language plpgsql as $$ begin
  insert into event_search select * from event_words where id = new.id; return null; end $$;
create trigger index_event after insert on gate_events for each row execute function index_event();

create function reindex_visit() returns trigger language plpgsql as $$ begin
  update event_search set words = new.search_text
  where (community_id, id) in (select community_id, id from gate_events where visit_id = new.id)
  ; return null; end $$;
create trigger reindex_visit after update of search_text on visits
  for each row execute function reindex_visit()`;

// GIN tries its columns in order, so with the period first it skips the words of other periods.
const POSTGRES_INDEXES = `
alter table event_search add primary key (community_id, id);
create index event_search_by_gate on event_search (gate_id, id);
create index event_search_by_unit on event_search (unit_id, id);
create index event_search_by_words on event_search using gin ((array[period]), words gin_trgm_ops)
  with (fastupdate = off);
analyze event_search`;

const onPostgres: Migration = async ({ db, run, inRanges }) => {
  await run(POSTGRES_TABLE);
  await inRanges('gate_events', (after, last) =>
    sql`insert into event_search
      select * from event_words where id > ${after} and id <= ${last} order by id`.execute(db),
  );
  await run(POSTGRES_INDEXES);
};

/** The log's index has an entry for each event, which also says where that event was. */
export const eventSearch: Migration = (tools) =>
  tools.dialect === 'sqlite' ? onSqlite(tools) : onPostgres(tools);
