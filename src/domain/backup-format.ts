const MAGIC = Array.from('VAULTBK1', (character) => character.charCodeAt(0));
const VERSION = 1;
const SALT_OFFSET = MAGIC.length + 1;

export const SALT_BYTES = 16;
export const IV_BYTES = 12;
export const HEADER_BYTES = SALT_OFFSET + SALT_BYTES + IV_BYTES;
export const TAG_BYTES = 16;
export const KEY_ITERATION_COUNT = 310_000;
/** Bounds the JSON outside the `dataBase64` values, which is held in memory. */
export const MAX_METADATA_BYTES = 64 * 1024 * 1024;

export type BackupErrorReason =
  | 'notBackup'
  | 'newerVersion'
  /** GCM cannot tell a wrong password from a changed or truncated file. */
  | 'unauthenticated'
  | 'tooLarge'
  | 'invalidContent'
  | 'cancelled';

export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly reason: BackupErrorReason,
    message: string,
  ) {
    super(message);
  }
}

export interface BackupHeader {
  salt: Uint8Array;
  iv: Uint8Array;
}

export function encodeHeader({ salt, iv }: BackupHeader): Uint8Array {
  return Uint8Array.from([...MAGIC, VERSION, ...salt, ...iv]);
}

/** Accepts a header that is cut short, since that is a damaged backup and not another file. */
export function decodeHeader(bytes: Uint8Array): BackupHeader {
  const hasMagic = bytes.subarray(0, MAGIC.length).every((byte, index) => byte === MAGIC[index]);
  const version = bytes[MAGIC.length] ?? VERSION;
  if (bytes.length === 0 || !hasMagic || version < VERSION) {
    throw new BackupError('notBackup', 'the file does not start with VAULTBK1 and a version');
  }
  if (version > VERSION) {
    throw new BackupError('newerVersion', `version ${version} exceeds VERSION ${VERSION}`);
  }
  return {
    salt: bytes.slice(SALT_OFFSET, SALT_OFFSET + SALT_BYTES),
    iv: bytes.slice(SALT_OFFSET + SALT_BYTES, HEADER_BYTES),
  };
}

export function assertWithinLimit(name: string, byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new BackupError('tooLarge', `${name} ${byteCount} exceeds the limit ${maxByteCount}`);
  }
}
