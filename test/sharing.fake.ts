import type { FileStore } from '../src/services/file-store';
import type { OutgoingFile, SaveOutcome, Sharing } from '../src/services/sharing';

/** A file as another app receives it. */
export interface ReceivedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** `title` and `text` are null for `shareFile`. */
export interface Share {
  title: string | null;
  text: string | null;
  files: ReceivedFile[];
}

export interface FakeSharing extends Sharing {
  shares: Share[];
  savedFiles: ReceivedFile[];
  /** Applies to the next share or save, then returns to `saved`. `error` rejects the call. */
  nextOutcome: SaveOutcome | 'error';
}

export interface SharingListeners {
  /** The share sheet stays open until the returned promise settles. */
  onShare?: (share: Share) => Promise<void>;
  onSave?: (file: ReceivedFile) => void;
}

export function createFakeSharing(
  files: FileStore,
  { onShare, onSave }: SharingListeners = {},
): FakeSharing {
  function takeOutcome(): SaveOutcome {
    const outcome = sharing.nextOutcome;
    sharing.nextOutcome = 'saved';
    if (outcome === 'error') throw new Error('Sharing failed: nextOutcome is "error"');
    return outcome;
  }

  async function receiveFile({ uri, mimeType }: OutgoingFile): Promise<ReceivedFile> {
    if (!uri.startsWith(files.getCacheUri(''))) {
      throw new Error(`uri ${uri} is outside the cache directory, so other apps cannot read it`);
    }
    const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    return { name, mimeType, bytes: await files.readBytes(uri) };
  }

  async function recordShare(share: Share): Promise<void> {
    if (takeOutcome() === 'cancelled') return;
    sharing.shares.push(share);
    await onShare?.(share);
  }

  const sharing: FakeSharing = {
    shares: [],
    savedFiles: [],
    nextOutcome: 'saved',

    async shareFile(file) {
      await recordShare({ title: null, text: null, files: [await receiveFile(file)] });
    },

    async shareMessage(message) {
      await recordShare({ ...message, files: await Promise.all(message.files.map(receiveFile)) });
    },

    async saveFile(file) {
      if (takeOutcome() === 'cancelled') return 'cancelled';
      const savedFile = { ...(await receiveFile(file)), name: file.fileName };
      sharing.savedFiles.push(savedFile);
      onSave?.(savedFile);
      return 'saved';
    },
  };
  return sharing;
}
