import assert from 'node:assert/strict';

import { listItems } from '../../src/database/items';
import type { Attachment } from '../../src/domain/attachment';
import { removeExtension } from '../../src/domain/file-name';

import type { Simulation } from './simulation';

async function checkItems({ model, vault }: Simulation): Promise<void> {
  const items = await vault.database.read(listItems);
  assert.deepEqual(
    Object.fromEntries(items.map((item) => [item.id, item])),
    Object.fromEntries([...model.entries].map(([id, { item }]) => [id, item])),
  );
}

/** Returns the paths that the rows of `table` refer to. */
async function checkAttachments(
  { model, services: { databaseFile, files } }: Simulation,
  table: string,
  modelField: 'files' | 'draftFiles',
): Promise<string[]> {
  const rows = databaseFile.inspectRows<Attachment>(
    `SELECT * FROM ${table} ORDER BY itemId, rowid`,
  );
  const expectedRows = [...model.entries.keys()]
    .sort()
    .flatMap((itemId) => model.entries.get(itemId)?.[modelField].map((text) => [itemId, text]));
  assert.deepEqual(
    rows.map(({ itemId, fileName }) => [itemId, removeExtension(fileName)]),
    expectedRows,
  );

  for (const { fileName, relativePath } of rows) {
    const bytes = await files.readBytes(files.getDocumentUri(relativePath));
    assert.equal(Buffer.from(bytes).toString(), removeExtension(fileName));
  }
  return rows.map(({ relativePath }) => relativePath);
}

export async function checkStorage(simulation: Simulation): Promise<void> {
  await checkItems(simulation);
  const paths = [
    ...(await checkAttachments(simulation, 'attachments', 'files')),
    ...(await checkAttachments(simulation, 'draftAttachments', 'draftFiles')),
  ];
  if (simulation.model.mayHaveOrphans) return;
  const { files } = simulation.services;
  assert.deepEqual([...files.listDocumentPaths(), ...files.listCachePaths()].sort(), paths.sort());
}
