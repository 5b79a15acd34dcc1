import initSqlJs from 'sql.js';

import { buildContract, buildDocument, buildProduct } from '../../test/builders';
import { createDatabaseFile, type DatabaseFile } from '../../test/database.fake';
import type { Database } from '../services/database';

import { countItems, deleteItems, listItems, upsertItems } from './items';
import { MIGRATIONS } from './migrations';
import { readSettings } from './settings';
import { NewerDatabaseError, prepareDatabase, type VaultDatabase } from './vault-database';

let file: DatabaseFile;

beforeEach(() => {
  file = createDatabaseFile({ loadSqlJs: initSqlJs });
});

afterEach(() => file.dispose());

async function openDatabase(): Promise<VaultDatabase> {
  return prepareDatabase(await file.open());
}

function insertProduct(transaction: Database): Promise<void> {
  return upsertItems(transaction, [buildProduct()]);
}

async function insertThenFail(transaction: Database): Promise<void> {
  await insertProduct(transaction);
  throw new Error('task failed');
}

function failStatement(failingSql: string): void {
  file.beforeStatement = (sql) => {
    if (sql.startsWith(failingSql)) throw new Error(`${failingSql} failed`);
  };
}

it('starts with the default settings', async () => {
  expect(await (await openDatabase()).read(readSettings)).toMatchObject({
    language: 'system',
    defaultOffsets: [60, 30, 7],
    reminderHour: 9,
    onboardingDone: false,
    premiumActive: false,
    appLockEnabled: false,
  });
});

it('stores more rows than one statement has parameters for', async () => {
  const database = await openDatabase();
  const items = Array.from({ length: 4200 }, () => buildDocument());

  await database.write((transaction) => upsertItems(transaction, items));

  expect(await database.read(listItems)).toHaveLength(items.length);
});

describe('foreign keys', () => {
  it('refuse a row of an unknown item, on a later launch too', async () => {
    await openDatabase();
    const database = await openDatabase();

    const insertion = database.write((transaction) =>
      transaction.run(
        "INSERT INTO documentDetails VALUES ('unknown', 'other', '', '', NULL, NULL)",
      ),
    );

    await expect(insertion).rejects.toThrow('FOREIGN KEY');
  });

  it('cascade a deletion to the details and key dates', async () => {
    const database = await openDatabase();
    const items = [buildProduct(), buildDocument(), buildContract({ endDate: '2028-01-01' })];
    await database.write((transaction) => upsertItems(transaction, items));

    await database.write((transaction) =>
      deleteItems(
        transaction,
        items.map(({ id }) => id),
      ),
    );

    const tables = ['productDetails', 'documentDetails', 'contractDetails', 'keyDates'];
    expect(tables.flatMap((table) => file.inspectRows(`SELECT * FROM ${table}`))).toEqual([]);
  });
});

it('leaves no trace of a deleted document number in the file', async () => {
  const database = await openDatabase();
  const passport = buildDocument({ documentNumber: 'C01X00T47' });
  await database.write((transaction) => upsertItems(transaction, [passport]));

  await database.write((transaction) => deleteItems(transaction, [passport.id]));

  expect(Buffer.from(file.exportBytes()!).includes('C01X00T47')).toBe(false);
});

describe('a transaction', () => {
  it('is rolled back when its task rejects', async () => {
    const database = await openDatabase();

    await expect(database.write(insertThenFail)).rejects.toThrow('task failed');

    expect(await database.read(countItems)).toBe(0);
  });

  it('is rolled back when COMMIT fails', async () => {
    const database = await openDatabase();
    failStatement('COMMIT');

    await expect(database.write(insertProduct)).rejects.toThrow('COMMIT failed');

    expect(await database.read(countItems)).toBe(0);
  });

  it('does not block writes for good when its ROLLBACK fails', async () => {
    const database = await openDatabase();
    failStatement('ROLLBACK');
    await expect(database.write(insertThenFail)).rejects.toThrow('task failed');
    file.beforeStatement = null;

    await Promise.allSettled([database.write(insertProduct), database.write(insertProduct)]);

    expect(await (await openDatabase()).read(countItems)).toBe(1);
  });

  it('is invisible to a concurrent read', async () => {
    const database = await openDatabase();
    let concurrentCount: Promise<number> | undefined;

    const write = database.write(async (transaction) => {
      await insertProduct(transaction);
      concurrentCount = database.read(countItems);
      await insertThenFail(transaction);
    });

    await expect(write).rejects.toThrow('task failed');
    expect(await concurrentCount).toBe(0);
  });

  it('does not roll back concurrent writes with its own', async () => {
    const database = await openDatabase();

    await Promise.allSettled([insertProduct, insertThenFail, insertProduct].map(database.write));

    expect(await database.read(countItems)).toBe(2);
  });
});

describe('opening', () => {
  it('leaves no table behind when a migration fails', async () => {
    failStatement('PRAGMA user_version =');

    await expect(openDatabase()).rejects.toThrow('failed');

    expect(file.inspectRows('SELECT name FROM sqlite_schema')).toEqual([]);
  });

  it('refuses a newer version and leaves every byte as it was', async () => {
    const database = await openDatabase();
    await database.write(async (transaction) => {
      await insertProduct(transaction);
      await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    });
    const bytesBefore = file.exportBytes()!;

    await expect(openDatabase()).rejects.toThrow(NewerDatabaseError);

    expect(Buffer.compare(file.exportBytes()!, bytesBefore)).toBe(0);
  });

  it('refuses a file that is not a database instead of recreating it', async () => {
    const initialBytes = new Uint8Array(4096).fill(7);
    file = createDatabaseFile({ loadSqlJs: initSqlJs, initialBytes });

    await expect(openDatabase()).rejects.toThrow('not a database');
  });

  it('closes the connection of a refused database', async () => {
    const connection = await file.open();
    await connection.execute('PRAGMA user_version = 99');

    await expect(prepareDatabase(connection)).rejects.toThrow(NewerDatabaseError);

    await expect(connection.queryRows('SELECT 1')).rejects.toThrow('closed');
  });
});
