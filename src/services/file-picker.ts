/** A private copy of a picked file. The caller moves or deletes it. */
export interface PickedFile {
  uri: string;
  name: string | null;
}

/** A cancelled picker returns null or an empty list. */
export interface FilePicker {
  /** Shows the system prompt if it still can, and returns whether the camera may be used. */
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedFile | null>;
  /** Returns the images that were taken or picked while Android had killed the app. */
  recoverPendingImages(): Promise<PickedFile[]>;
  pickImages(): Promise<PickedFile[]>;
  pickPdfs(): Promise<PickedFile[]>;
  pickBackup(): Promise<PickedFile | null>;
}
