import { createId, type Vault } from './vault';

const TEMPORARY_DIRECTORIES = ['share', 'export', 'backup', 'restore', 'scan'] as const;

/** Returns a new relative path in the cache. Whatever is left under it is deleted at launch. */
export function createTemporaryPath(
  vault: Vault,
  directory: (typeof TEMPORARY_DIRECTORIES)[number],
): string {
  return `${directory}/${createId(vault)}`;
}

/** Never rejects: a file that stays is deleted at the next launch. */
export async function deleteFiles({ services }: Vault, uris: string[]): Promise<void> {
  await Promise.allSettled(uris.map((uri) => services.files.delete(uri)));
}

export async function deleteTemporaryFiles(vault: Vault): Promise<void> {
  const { files } = vault.services;
  await deleteFiles(
    vault,
    TEMPORARY_DIRECTORIES.map((directory) => files.getCacheUri(directory)),
  );
  await files.deleteLibraryCopies();
}
