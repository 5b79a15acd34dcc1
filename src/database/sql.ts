import type { Database, SqlValue } from '../services/database';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 500;

/** A subquery over a list of any length, passed as one parameter with `JSON.stringify`. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Stores booleans as 0 or 1, and arrays and objects as JSON. */
export function toSqlValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

export interface Table {
  name: string;
  columns: string[];
}

/** Inserts the table's columns of each row, and updates in place a row whose key exists. */
export async function upsertRows(database: Database, table: Table, rows: object[]): Promise<void> {
  const { name, columns } = table;
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join(', ');

  for (let startIndex = 0; startIndex < rows.length; startIndex += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + MAX_ROWS_PER_STATEMENT);
    await database.run(
      `INSERT INTO ${name} (${columns.join(', ')}) VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT DO UPDATE SET ${assignments}`,
      batch.flatMap((row) => columns.map((column) => toSqlValue(Reflect.get(row, column)))),
    );
  }
}
