import type { Migration } from './migration';

export const attempts: Migration = ({ run }) =>
  run('alter table idempotency_keys add column attempt text');
