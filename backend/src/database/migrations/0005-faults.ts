import type { Migration } from './migration';

export const faults: Migration = ({ run }) =>
  run(`
alter table idempotency_keys add column attempt text;
create index idempotency_keys_by_subject on idempotency_keys (subject_id);

create table known_devices (
  account_id ID not null references accounts,
  device_hash text not null,
  at bigint not null,
  primary key (account_id, device_hash)
);

create table erasures (account_id ID primary key references accounts, last_pass_id ID not null);

create table write_probes (filler text not null);

create index gate_events_by_unit_and_gate on gate_events (unit_id, gate_id, id);

drop index passes_by_host;
create index passes_by_host on passes (host_id, id);

drop index passes_current_by_unit;
create index passes_current_by_unit on passes (unit_id, tenancy, status, window_end)
  where status in ('arrived_pending', 'approved', 'expected', 'inside')`);
