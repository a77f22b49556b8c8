import type { Database, Db } from '../database';

export interface MigrationTools {
  db: Db;
  dialect: Database['dialect'];
  /** The dialect's type for a UUID. */
  idType: string;
  /** Runs statements, each ending its line with a semicolon. ID stands for `idType`. */
  run(statements: string): Promise<void>;
  /** Gives `step` the ranges of a table's ids in turn, and tells the operator how far it is. */
  inRanges(table: string, step: (after: string, last: string) => Promise<unknown>): Promise<void>;
}

export type Migration = (tools: MigrationTools) => Promise<void>;
