/** A file in the cache directory. Other apps see it under the last segment of `uri`. */
export interface OutgoingFile {
  uri: string;
  mimeType: string;
}

export type SaveOutcome = 'saved' | 'cancelled';

/** Closing a share sheet without choosing a target is not an error. */
export interface Sharing {
  shareFile(file: OutgoingFile): Promise<void>;
  /** `files` may be empty. */
  shareMessage(message: { title: string; text: string; files: OutgoingFile[] }): Promise<void>;
  /** Shows the system save dialog. The source file stays. Rejects when the copy fails. */
  saveFile(file: OutgoingFile & { fileName: string }): Promise<SaveOutcome>;
}
