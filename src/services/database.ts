export type SqlValue = string | number | null;

/** One SQLite connection. `src/database` serializes access to it and owns transactions. */
export interface Database {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
