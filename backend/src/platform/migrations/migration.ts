import type { Db } from '../database';

export interface MigrationTools {
  db: Db;
  /** Runs statements parted by semicolons. ID stands for the dialect's type for a UUID. */
  run(statements: string): Promise<void>;
}

export type Migration = (tools: MigrationTools) => Promise<void>;
