import type { Migration } from './migration';

// A stamp orders changes by commit: see `Database.changeHorizon`.
const STAMP = {
  sqlite: 'integer primary key autoincrement',
  postgres: 'bigint not null default pg_current_xact_id()::text::bigint',
};

export const gateChanges: Migration = ({ run, dialect }) =>
  run(`
create table gate_changes (
  stamp ${STAMP[dialect]},
  audience_id ID not null,
  row_id ID,
  at bigint not null
);
create index gate_changes_by_audience on gate_changes (audience_id, stamp)`);
