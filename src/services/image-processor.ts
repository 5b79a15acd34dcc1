export type Rotation = 0 | 90 | 180 | 270;

/** A region of an image, in fractions (0 to 1) of its width and height. */
export interface CropRegion {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface JpegOptions {
  /** Clockwise degrees, applied after the EXIF orientation. */
  rotation?: Rotation;
  /** Applied after `rotation`. */
  crop?: CropRegion;
  /** In pixels, applied after `crop`. An image is never enlarged. */
  maxLongEdge: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface ImageProcessor {
  /**
   * Writes an upright JPEG without metadata to a new cache file, which the caller owns. Rejects
   * when the source cannot be decoded, and with `StorageFullError` when the disk is full.
   */
  renderJpeg(sourceUri: string, options: JpegOptions): Promise<ImageFile>;
}
