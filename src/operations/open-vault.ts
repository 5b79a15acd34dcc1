import { prepareDatabase } from '../database/vault-database';
import { createSerialQueue } from '../domain/serial-queue';
import type { Services } from '../services/services';

import { deleteOrphanedFiles } from './attachment-files';
import { recoverPendingImages } from './import-attachments';
import { deleteTemporaryFiles } from './temporary-files';
import type { Vault } from './vault';

export { NewerDatabaseError } from '../database/vault-database';

/** Opens the database, then tidies the files. Nothing is deleted when the database fails to open. */
export async function openVault(services: Services): Promise<Vault> {
  const vault: Vault = {
    services,
    database: await prepareDatabase(await services.openDatabase()),
    enqueueSync: createSerialQueue(),
    enqueueThumbnail: createSerialQueue(),
    hasLastSyncFailed: false,
    openSystemViewCount: 0,
  };

  // Recovery reads picker copies, so it runs first. A failure in tidying must not lock anyone out.
  await Promise.allSettled([recoverPendingImages(vault)]);
  await Promise.allSettled([deleteOrphanedFiles(vault), deleteTemporaryFiles(vault)]);
  return vault;
}
