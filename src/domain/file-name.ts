import { FILE_FORMATS, MAX_FILE_NAME_LENGTH, type AttachmentKind } from './attachment';

const EXTENSION_PATTERN = /\.(pdf|jpe?g|png|heic|heif|webp|gif|avif|bmp|tiff?)$/i;
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|\u0000-\u001f]/g;
/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_SHARED_NAME_LENGTH = 60;

function truncate(text: string, maxCharacterCount: number): string {
  return Array.from(text).slice(0, maxCharacterCount).join('');
}

/** Returns the label that the app shows for `fileName`. */
export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '') || fileName;
}

/** Builds a `fileName` with the extension of the stored format, whatever `name` came with. */
export function buildFileName(name: string, kind: AttachmentKind): string {
  const label = truncate(removeExtension(name.trim().normalize('NFC')), MAX_FILE_NAME_LENGTH);
  return `${label}.${FILE_FORMATS[kind].extension}`;
}

/** Builds a name that is one path segment on every platform and is not among `usedNames`. */
export function buildSharedName(
  { fileName, kind }: { fileName: string; kind: AttachmentKind },
  usedNames: string[],
): string {
  const label = truncate(removeExtension(fileName), MAX_SHARED_NAME_LENGTH)
    .replace(UNSAFE_CHARACTER_PATTERN, '_')
    .replace(/^\./, '_');
  const lowerCaseNames = new Set(usedNames.map((name) => name.toLowerCase()));
  const { extension } = FILE_FORMATS[kind];

  let name = `${label}.${extension}`;
  for (let copyNumber = 2; lowerCaseNames.has(name.toLowerCase()); copyNumber += 1) {
    name = `${label} (${copyNumber}).${extension}`;
  }
  return name;
}
