import type { Migration } from './migration';

/** When a resident of the unit of `accounts` was closed or deleted, after that account was made. */
const LATER_DEPARTURES = `
  select 1 from accounts as leaver
  join departures on departures.account_id = leaver.id
  where leaver.unit_id = accounts.unit_id and departures.id > accounts.id`;

const STATEMENTS = `
alter table accounts add column tenancy integer;

update accounts set tenancy = (select tenancy from units where units.id = accounts.unit_id);

create table departures (account_id ID not null, id ID not null, at bigint not null);
insert into departures
  select subject_id, id, at from audit_entries where action in ('closed', 'deleted');
create index departures_by_account on departures (account_id);

-- An invitation that outlived every joined resident belongs to no known household.
update accounts set tenancy = 0
where status = 'invited' and exists (${LATER_DEPARTURES} and not exists (
  select 1 from accounts as stayer
  join invitations on invitations.account_id = stayer.id
  where stayer.unit_id = accounts.unit_id and stayer.status = 'active'
    and invitations.used_at <= departures.at));

-- Version 1 did not always end such a household.
update units set tenancy = tenancy + 1
where id in (select unit_id from accounts where tenancy = 0)
  and not exists (select 1 from accounts where unit_id = units.id and status = 'active');

update accounts set tenancy = (select tenancy from units where units.id = accounts.unit_id)
where status = 'invited' and tenancy > 0;

-- A walk-up to a unit that had nobody is shown to no household.
update walk_ups set tenancy = 0
where not exists (
  select 1 from accounts
  where accounts.unit_id = walk_ups.unit_id and accounts.id < walk_ups.id and not exists (
    select 1 from departures where account_id = accounts.id and departures.id < walk_ups.id));

update gate_events set tenancy = 0
where walkup_id in (select id from walk_ups where tenancy = 0);

drop table departures`;

export const households: Migration = ({ run }) => run(STATEMENTS);
