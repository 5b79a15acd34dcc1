import { writeSettings } from '../../database/settings';
import type { SaveOutcome } from '../../services/sharing';
import { showSystemView, type Vault } from '../vault';

import type { CreatedBackup } from './create-backup';
import { readSnapshot } from './snapshot';
import { discardTemporaryBackup } from './storage';

const MIME_TYPE = 'application/octet-stream';

/** A tapped notification can lead to an edit while the file waits to be saved. */
function recordBackup(vault: Vault, { snapshot, createdAt }: CreatedBackup): Promise<void> {
  return vault.database.write(async (transaction) => {
    const isCurrent = JSON.stringify(await readSnapshot(transaction)) === JSON.stringify(snapshot);
    await writeSettings(transaction, {
      lastBackupAt: vault.services.clock.getNow().toISOString(),
      firstChangeSinceBackupAt: isCurrent ? null : createdAt,
    });
  });
}

/** Shows the save dialog. The file stays in the cache for another try until it has been saved. */
export async function saveBackup(vault: Vault, backup: CreatedBackup): Promise<SaveOutcome> {
  const { uri, fileName } = backup;
  const outcome = await showSystemView(vault, () =>
    vault.services.sharing.saveFile({ uri, fileName, mimeType: MIME_TYPE }),
  );
  if (outcome === 'saved') {
    await recordBackup(vault, backup);
    await discardTemporaryBackup(vault, backup);
  }
  return outcome;
}
