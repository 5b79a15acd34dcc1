import { BackupError } from '../../domain/backup-format';
import type { ByteCodec } from '../../services/byte-codec';

const LONGEST_ESCAPE_LENGTH = '\\u002B'.length;

/** Decodes the next piece of a JSON string's content. `isLast` ends the string. */
type Base64Decoder = (piece: string, isLast: boolean) => Uint8Array[];

/** Returns the length of the longest prefix of `text` that cannot end inside an escape. */
function findEscapeBoundary(text: string): number {
  const index = text.indexOf('\\', text.length - LONGEST_ESCAPE_LENGTH + 1);
  return index === -1 ? text.length : index;
}

/** Some JSON writers escape `/`, `+` or `=`. */
function unescapeJson(text: string): string {
  return text.includes('\\') ? JSON.parse(`"${text}"`) : text;
}

/** A lenient codec skips characters outside the alphabet, which only the length reveals. */
function decodeStrictly(codec: ByteCodec, base64: string): Uint8Array {
  const paddingLength = Number(base64.endsWith('=')) + Number(base64.endsWith('=='));
  const expectedLength = Math.floor(((base64.length - paddingLength) * 3) / 4);
  const bytes = codec.toBytes(base64, 'base64');
  if (bytes.length !== expectedLength) {
    throw new Error(`length ${bytes.length} differs from expectedLength ${expectedLength}`);
  }
  return bytes;
}

/** Pieces may end anywhere: an incomplete escape or group of four waits for the next one. */
export function createBase64Decoder(codec: ByteCodec): Base64Decoder {
  let escapedTail = '';
  let base64Tail = '';

  function decodePiece(piece: string, isLast: boolean): Uint8Array {
    const text = escapedTail + piece;
    const textLength = isLast ? text.length : findEscapeBoundary(text);
    escapedTail = text.slice(textLength);

    const base64 = base64Tail + unescapeJson(text.slice(0, textLength));
    const base64Length = isLast ? base64.length : base64.length - (base64.length % 4);
    base64Tail = base64.slice(base64Length);
    return decodeStrictly(codec, base64.slice(0, base64Length));
  }

  return (piece, isLast) => {
    // Completing the open group on its own avoids copying the whole piece behind `base64Tail`.
    const headLength = (4 - base64Tail.length) % 4;
    try {
      return [
        decodePiece(piece.slice(0, headLength), false),
        decodePiece(piece.slice(headLength), isLast),
      ].filter(({ length }) => length > 0);
    } catch (error) {
      throw new BackupError('invalidContent', `dataBase64 is invalid: ${String(error)}`);
    }
  };
}
