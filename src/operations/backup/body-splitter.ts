import { MAX_ATTACHMENT_BYTES } from '../../domain/attachment';
import { assertWithinLimit, MAX_METADATA_BYTES } from '../../domain/backup-format';
import type { ByteCodec } from '../../services/byte-codec';

import { createBase64Decoder } from './base64-decoder';

/** Quotes inside a JSON string are escaped, so no text of the owner's can match. */
const DATA_START_PATTERN = /"dataBase64"\s*:\s*"/;
const OPEN_DATA_KEY_PATTERN = /"dataBase64"\s*(:\s*)?$/;
const DATA_KEY_LENGTH = '"dataBase64"'.length;

/** The next bytes of the file whose `dataBase64` value is replaced by `key`. */
export interface FilePiece {
  key: string;
  buffers: Uint8Array[];
  /** The size of the file up to and including `buffers`. */
  sizeBytes: number;
  isLast: boolean;
}

export interface BodySplitter {
  /** Takes the next chunk of the body as Latin-1, in which a character is a byte. */
  split(chunk: string): FilePiece[];
  /** Returns the JSON that remains, with a key in place of each `dataBase64` value. */
  finish(): string;
}

function countBytes(buffers: Uint8Array[]): number {
  return buffers.reduce((sum, { length }) => sum + length, 0);
}

/** Returns the index from which `text` may hold the first part of `DATA_START_PATTERN`. */
function findOpenKeyIndex(text: string): number {
  const index = text.search(OPEN_DATA_KEY_PATTERN);
  return index === -1 ? Math.max(0, text.length - DATA_KEY_LENGTH) : index;
}

/** Separates a body's files from its JSON with native searches, never character by character. */
export function createBodySplitter(codec: ByteCodec): BodySplitter {
  const decodeBase64 = createBase64Decoder(codec);
  /** Bytes, because a slice of a string would keep its whole chunk in memory. */
  const jsonParts: Uint8Array[] = [];
  let metadataBytes = 0;
  let unsearchedText = '';
  let fileCount = 0;
  let openFile: { key: string; sizeBytes: number } | null = null;

  /** Returns the text that follows the start of a value. */
  function consumeJson(chunk: string): string {
    const text = unsearchedText + chunk;
    const match = DATA_START_PATTERN.exec(text);
    const endIndex = match ? match.index + match[0].length : findOpenKeyIndex(text);
    unsearchedText = match ? '' : text.slice(endIndex);
    metadataBytes += endIndex;
    assertWithinLimit('metadataBytes', metadataBytes + unsearchedText.length, MAX_METADATA_BYTES);

    openFile = match && { key: String(fileCount++), sizeBytes: 0 };
    jsonParts.push(codec.toBytes(text.slice(0, endIndex) + (openFile?.key ?? ''), 'latin1'));
    return match ? text.slice(endIndex) : '';
  }

  return {
    split(chunk) {
      const pieces: FilePiece[] = [];
      let text = chunk;
      while (text !== '') {
        if (!openFile) {
          text = consumeJson(text);
          continue;
        }
        const quoteIndex = text.indexOf('"');
        const isLast = quoteIndex !== -1;
        const buffers = decodeBase64(isLast ? text.slice(0, quoteIndex) : text, isLast);
        openFile.sizeBytes += countBytes(buffers);
        assertWithinLimit('sizeBytes', openFile.sizeBytes, MAX_ATTACHMENT_BYTES);
        pieces.push({ ...openFile, buffers, isLast });
        text = isLast ? consumeJson(text.slice(quoteIndex)) : '';
      }
      return pieces;
    },

    finish() {
      const parts = [...jsonParts, codec.toBytes(unsearchedText, 'latin1')];
      const bytes = new Uint8Array(countBytes(parts));
      let offset = 0;
      for (const part of parts) {
        bytes.set(part, offset);
        offset += part.length;
      }
      return codec.toText(bytes, 'utf8');
    },
  };
}
