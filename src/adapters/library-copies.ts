import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const DOCUMENT_PICKER_DIRECTORY_NAME = 'DocumentPicker';
export const SCANNER_DIRECTORY_NAME = 'DocumentScanner';
export const PRINT_DIRECTORY_NAME = 'Print';

/** The share and save libraries are absent: given file URIs, they copy nothing. */
const CACHE_DIRECTORY_NAMES = [
  DOCUMENT_PICKER_DIRECTORY_NAME,
  'ImageManipulator',
  'ImagePicker',
  PRINT_DIRECTORY_NAME,
  SCANNER_DIRECTORY_NAME,
  // The output of Android's system scanner.
  'mlkit_docscan_ui_client',
];

function deleteEntries(directory: Directory, isCopy: (name: string) => boolean): void {
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    if (isCopy(entry.name)) entry.delete();
  }
}

/** iOS imports a picked document to `tmp/<bundle id>-Inbox`, and the library copies it again. */
export function deleteDocumentPickerInbox(): void {
  if (Platform.OS !== 'ios') return;
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  deleteEntries(temporaryDirectory, (name) => name.endsWith('-Inbox'));
}

export async function deleteLibraryCopies(): Promise<void> {
  for (const name of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  // The scanner writes here on iOS.
  deleteEntries(Paths.document, (name) => name.startsWith('DOCUMENT_SCAN_'));
  deleteDocumentPickerInbox();
}
