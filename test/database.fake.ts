import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { Database, SqlValue } from '../src/services/database';

/** A SQLite file on sql.js that outlives its connections. */
export interface DatabaseFile {
  /** The number of `execute`, `run` and `queryRows` calls on all connections. */
  statementCount: number;
  /** Runs before each of those calls. It can delay the call, or fail it by throwing. */
  beforeStatement: ((sql: string) => void | Promise<void>) | null;
  /** Makes `open` reject. */
  isUnopenable: boolean;
  /** Ends the previous connection as a killed process does: its open transaction is lost. */
  open(): Promise<Database>;
  /** Reads for an assertion, without the counter and the hook. */
  inspectRows<Row>(sql: string, parameters?: SqlValue[]): Row[];
  /** Returns the file's content, or null during a transaction. */
  exportBytes(): Uint8Array | null;
  dispose(): void;
}

export interface DatabaseFileOptions {
  loadSqlJs: () => Promise<SqlJsStatic>;
  initialBytes?: Uint8Array;
  /** Runs after each `execute` and `run`. */
  afterWrite?: () => Promise<void>;
}

export function createDatabaseFile(options: DatabaseFileOptions): DatabaseFile {
  let sqlite: SqlJsDatabase | null = null;
  let currentConnection: Database | null = null;

  function getSqlite(): SqlJsDatabase {
    if (!sqlite) throw new Error('The database file has not been opened');
    return sqlite;
  }

  function createConnection(): Database {
    async function startStatement(sql: string): Promise<void> {
      file.statementCount += 1;
      if (file.beforeStatement) await file.beforeStatement(sql);
      if (connection !== currentConnection) throw new Error(`Connection is closed: ${sql}`);
    }

    const connection: Database = {
      async execute(sql) {
        await startStatement(sql);
        getSqlite().exec(sql);
        await options.afterWrite?.();
      },
      async run(sql, parameters = []) {
        await startStatement(sql);
        getSqlite().run(sql, parameters);
        await options.afterWrite?.();
      },
      async queryRows(sql, parameters) {
        await startStatement(sql);
        return file.inspectRows(sql, parameters);
      },
      async close() {
        if (connection === currentConnection) currentConnection = null;
      },
    };
    return connection;
  }

  const file: DatabaseFile = {
    statementCount: 0,
    beforeStatement: null,
    isUnopenable: false,

    async open() {
      if (file.isUnopenable) throw new Error('Unable to open database file: isUnopenable is set');
      const SqlJs = await options.loadSqlJs();
      sqlite ??= new SqlJs.Database(options.initialBytes?.slice());
      if (isInTransaction(sqlite)) sqlite.exec('ROLLBACK');
      // SQLite starts every connection with foreign keys off.
      sqlite.exec('PRAGMA foreign_keys = OFF');
      currentConnection = createConnection();
      return currentConnection;
    },

    inspectRows: (sql, parameters = []) => selectRows(getSqlite(), sql, parameters),
    exportBytes: () => (isInTransaction(getSqlite()) ? null : getSqlite().export()),

    dispose() {
      sqlite?.close();
      sqlite = null;
      currentConnection = null;
    },
  };
  return file;
}

function selectRows<Row>(sqlite: SqlJsDatabase, sql: string, parameters: SqlValue[]): Row[] {
  const statement = sqlite.prepare(sql);
  try {
    statement.bind(parameters);
    // `getAsObject` decodes the column names again for every row.
    const columnNames = statement.getColumnNames();
    const rows: Row[] = [];
    while (statement.step()) {
      const values = statement.get();
      const row: Record<string, unknown> = {};
      columnNames.forEach((name, index) => (row[name] = values[index]));
      rows.push(row as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** sql.js does not expose sqlite3_get_autocommit, but BEGIN fails inside a transaction. */
function isInTransaction(sqlite: SqlJsDatabase): boolean {
  try {
    sqlite.exec('BEGIN; ROLLBACK');
    return false;
  } catch {
    return true;
  }
}
