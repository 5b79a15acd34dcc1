import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** Not in Application Support, because blob-util cannot exclude a path that has a space. */
const VAULT_DIRECTORY_NAME = 'vault';

/** Returns the directory that holds the database and every persistent file. */
export function getVaultDirectory(): Directory {
  return new Directory(Paths.document, VAULT_DIRECTORY_NAME);
}

/** Runs at every launch, because file operations can reset the iOS exclusion attribute. */
export async function prepareVaultDirectory(): Promise<void> {
  getVaultDirectory().create({ idempotent: true });
  // On Android the manifest turns backups off, and this promise would never settle.
  if (Platform.OS === 'ios') {
    const path = `${BlobUtil.fs.dirs.DocumentDir}/${VAULT_DIRECTORY_NAME}`;
    await BlobUtil.ios.excludeFromBackupKey(path);
  }
}
