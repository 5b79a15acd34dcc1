import { listItems } from '../database/items';
import { toCalendarDate } from '../domain/calendar-date';
import type { SaveOutcome } from '../services/sharing';

import { buildCsv } from './export-csv';
import { buildJson } from './export-json';
import { createTemporaryPath, deleteFiles } from './temporary-files';
import { readLocalization, showSystemView, type Vault } from './vault';

const FORMATS = {
  csv: { mimeType: 'text/csv', buildText: buildCsv },
  json: { mimeType: 'application/json', buildText: buildJson },
};

export type ExportFormat = keyof typeof FORMATS;

/** Hands every item's written details to the system save dialog, and keeps no copy. */
export async function exportDetails(vault: Vault, format: ExportFormat): Promise<SaveOutcome> {
  const { clock, codec, files, sharing } = vault.services;
  const { mimeType, buildText } = FORMATS[format];
  const now = clock.getNow();
  const text = buildText(await vault.database.read(listItems), now, await readLocalization(vault));

  const directory = createTemporaryPath(vault, 'export');
  const fileName = `Paperdue-${toCalendarDate(now)}.${format}`;
  const uri = files.getCacheUri(`${directory}/${fileName}`);
  try {
    const writer = await files.openWriter(uri);
    await writer.write(codec.toBytes(text, 'utf8')).finally(() => writer.close());
    return await showSystemView(vault, () => sharing.saveFile({ uri, mimeType, fileName }));
  } finally {
    await deleteFiles(vault, [files.getCacheUri(directory)]);
  }
}
