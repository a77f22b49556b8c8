import type { Migration } from './migration';

// Times are milliseconds since 1970.
const STATEMENTS = `
create table communities (
  id ID primary key,
  name text not null,
  time_zone text not null,
  default_locale text not null
);

create table gates (
  id ID primary key,
  community_id ID not null references communities,
  name text not null,
  name_key text not null,
  active integer not null default 1,
  unique (community_id, name_key)
);

create table units (
  id ID primary key,
  community_id ID not null references communities,
  label text not null,
  label_key text not null,
  tenancy integer not null default 1,
  unique (community_id, label_key)
);

create table accounts (
  id ID primary key,
  community_id ID not null references communities,
  role text not null,
  display_name text not null,
  email text not null,
  search_text text not null,
  unit_id ID references units,
  gate_id ID references gates,
  status text not null,
  password_hash text,
  theme text not null default 'system',
  locale text not null default 'system',
  push_token text,
  pin_locked_until bigint
);
create unique index accounts_live_email on accounts (email) where status in ('invited', 'active');
create index accounts_by_community on accounts (community_id, id);
create index accounts_by_unit on accounts (unit_id);

create table invitations (
  code_hash text primary key,
  account_id ID not null references accounts,
  expires_at bigint not null,
  used_at bigint
);
create index invitations_by_account on invitations (account_id);

create table sessions (
  token_hash text primary key,
  account_id ID not null references accounts,
  expires_at bigint not null
);
create index sessions_by_account on sessions (account_id);

create table throttles (
  key_hash text primary key,
  failures integer not null,
  resets_at bigint not null
);

create table pin_attempts (
  guard_id ID not null references accounts,
  at bigint not null
);
create index pin_attempts_by_guard on pin_attempts (guard_id, at);

create table idempotency_keys (
  account_id ID not null references accounts,
  key text not null,
  request_hash text not null,
  subject_id ID,
  refused integer not null,
  reply text not null,
  at bigint not null,
  primary key (account_id, key)
);
create index idempotency_keys_by_age on idempotency_keys (at);

create table passes (
  id ID primary key,
  community_id ID not null references communities,
  unit_id ID not null references units,
  tenancy integer not null,
  host_id ID not null references accounts,
  gate_id ID not null references gates,
  visitor_name text,
  visitor_phone text,
  party_size integer not null,
  plate text,
  vehicle_desc text,
  window_start bigint not null,
  window_end bigint not null,
  pin text,
  link_token text unique,
  status text not null,
  revision integer not null default 1,
  denial_logged integer not null default 0,
  created_at bigint not null,
  arrived_at bigint,
  answered_at bigint,
  cancelled_at bigint,
  checked_in_at bigint,
  checked_out_at bigint,
  unique (community_id, pin)
);
create index passes_by_gate on passes (status, gate_id, window_end);
create index passes_by_host on passes (host_id);
create index passes_by_unit on passes (unit_id, tenancy, id);
create index passes_current_by_unit on passes (unit_id, tenancy)
  where status in ('arrived_pending', 'approved', 'expected', 'inside');

create table walk_ups (
  id ID primary key,
  unit_id ID not null references units,
  tenancy integer not null,
  gate_id ID not null references gates,
  guard_id ID not null references accounts,
  visitor_name text not null,
  party_size integer not null,
  plate text,
  reason text not null,
  entered_at bigint not null,
  exited_at bigint
);
create index walk_ups_inside on walk_ups (gate_id) where exited_at is null;

create table gate_events (
  id ID primary key,
  community_id ID not null references communities,
  gate_id ID not null references gates,
  unit_id ID references units,
  tenancy integer,
  kind text not null,
  pass_id ID references passes,
  walkup_id ID references walk_ups,
  guard_id ID not null references accounts,
  note text,
  early integer not null,
  at bigint not null
);
create index gate_events_by_community on gate_events (community_id, id);
create index gate_events_by_gate on gate_events (gate_id, id);
create index gate_events_by_unit on gate_events (unit_id, id);

create table household_members (
  id ID primary key,
  unit_id ID not null references units,
  tenancy integer not null,
  name text not null,
  relation text not null,
  plate text,
  created_by ID not null references accounts
);
create index household_members_by_unit on household_members (unit_id, id);

create table unit_claims (
  id ID primary key,
  unit_id ID not null references units,
  tenancy integer not null,
  title text not null,
  status text not null,
  updated_at bigint not null
);
create index unit_claims_by_unit on unit_claims (unit_id, id);

create table tenant_requests (
  id ID primary key,
  unit_id ID not null references units,
  tenancy integer not null,
  tenant_name text not null,
  subject text not null,
  body text not null,
  status text not null,
  resident_reply text,
  updated_at bigint not null
);
create index tenant_requests_by_unit on tenant_requests (unit_id, id);

create table thread_messages (
  id ID primary key,
  parent_type text not null,
  parent_id ID not null,
  author_id ID not null references accounts,
  body text not null,
  at bigint not null
);
create index thread_messages_by_parent on thread_messages (parent_id, id);

create table audit_entries (
  id ID primary key,
  community_id ID not null references communities,
  actor_id ID references accounts,
  action text not null,
  subject_id ID,
  at bigint not null
);
create index audit_entries_by_community on audit_entries (community_id, id);

create table waiting_signals (
  signal text not null
)`;

export const firstRelease: Migration = ({ run }) => run(STATEMENTS);
