import * as z from 'zod';

import { instantSchema } from './item';

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
export const MAX_FILE_NAME_LENGTH = 120;

export const attachmentSchema = z.object({
  id: z.guid(),
  itemId: z.guid(),
  kind: z.enum(['pdf', 'image']),
  /** A label for display and sharing, never a path. */
  fileName: z.string().min(1).max(255),
  relativePath: z.string(),
  /** 0 while the page count of a PDF is unknown. */
  pageCount: z.int().min(0),
  sizeBytes: z.int().min(0).max(MAX_ATTACHMENT_BYTES),
  createdAt: instantSchema,
});

export type Attachment = z.output<typeof attachmentSchema>;
export type AttachmentKind = Attachment['kind'];

export const FILE_FORMATS: Record<AttachmentKind, { extension: string; mimeType: string }> = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  image: { extension: 'jpg', mimeType: 'image/jpeg' },
};

/** What an attachment's tile can draw: a thumbnail for an image, the file itself for a PDF. */
export interface AttachmentPreview {
  attachment: Attachment;
  isMissing: boolean;
  /** Undefined while loading, and when the thumbnail cannot be made. */
  uri?: string;
}
