import { MAX_ATTACHMENT_BYTES, type Attachment } from '../../domain/attachment';
import { parseBody, serializeBody, type BackupContent } from '../../domain/backup-body';
import { assertWithinLimit, MAX_METADATA_BYTES } from '../../domain/backup-format';
import type { ByteCodec } from '../../services/byte-codec';
import type { Services } from '../../services/services';

import type { ChunkConsumer } from './encrypted-file';
import { createCheckpoint, DEFAULT_CHUNK_BYTES, type ByteProgress, type TaskOptions } from './task';

const DATA_START = '"dataBase64":"';

/** The byte counts are those of the body. */
export interface BackupProgress extends ByteProgress {
  finishedAttachmentCount: number;
  attachmentCount: number;
}

/** The body is `jsonParts` with the base64 of one attachment between each two. */
export interface BodyPlan {
  jsonParts: Uint8Array[];
  attachments: Attachment[];
  totalBytes: number;
}

function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0);
}

/** Refuses the content that a reader would refuse. */
export function planBody(codec: ByteCodec, content: BackupContent): BodyPlan {
  const { attachments } = content;
  const json = serializeBody(content);
  const jsonParts = json
    .split(DATA_START)
    .map((part, index) =>
      codec.toBytes(index < attachments.length ? part + DATA_START : part, 'utf8'),
    );
  const metadataBytes = sumNumbers(jsonParts.map(({ length }) => length));

  assertWithinLimit('metadataBytes', metadataBytes, MAX_METADATA_BYTES);
  for (const { sizeBytes } of attachments) {
    assertWithinLimit('sizeBytes', sizeBytes, MAX_ATTACHMENT_BYTES);
  }
  parseBody(json, new Map([['', { relativePath: '', sizeBytes: 0 }]]));

  const base64Bytes = sumNumbers(attachments.map(({ sizeBytes }) => 4 * Math.ceil(sizeBytes / 3)));
  return { jsonParts, attachments, totalBytes: metadataBytes + base64Bytes };
}

async function writeAttachment(
  { codec, files }: Services,
  { relativePath, sizeBytes }: Attachment,
  writeChunk: ChunkConsumer,
  chunkBytes: number,
): Promise<void> {
  // Whole groups of three bytes encode without padding, so their base64 can be joined.
  const readBytes = 3 * Math.ceil(chunkBytes / 4);
  const reader = await files.openReader(files.getDocumentUri(relativePath));
  try {
    for (let offset = 0; offset < sizeBytes; offset += readBytes) {
      const bytes = await reader.read(readBytes);
      if (bytes.length !== Math.min(readBytes, sizeBytes - offset)) {
        throw new Error(`file ${relativePath} does not have sizeBytes ${sizeBytes}`);
      }
      await writeChunk(codec.toBytes(codec.toText(bytes, 'base64'), 'latin1'));
    }
  } finally {
    await reader.close();
  }
}

export async function writeBody(
  services: Services,
  { jsonParts, attachments, totalBytes }: BodyPlan,
  writeChunk: ChunkConsumer,
  { signal, onProgress, chunkBytes = DEFAULT_CHUNK_BYTES }: TaskOptions<BackupProgress>,
): Promise<void> {
  const passCheckpoint = createCheckpoint(signal);
  const attachmentCount = attachments.length;
  let finishedBytes = 0;

  for (const [index, json] of jsonParts.entries()) {
    const writeAndReport: ChunkConsumer = async (chunk) => {
      await writeChunk(chunk);
      finishedBytes += chunk.length;
      onProgress?.({ finishedBytes, totalBytes, finishedAttachmentCount: index, attachmentCount });
      await passCheckpoint();
    };

    for (let offset = 0; offset < json.length; offset += chunkBytes) {
      await writeAndReport(json.subarray(offset, offset + chunkBytes));
    }
    const attachment = attachments[index];
    if (attachment) await writeAttachment(services, attachment, writeAndReport, chunkBytes);
  }
}
