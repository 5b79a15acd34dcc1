import type { Size } from '../domain/size';
import type { CropRegion, ImageFile, Rotation } from '../services/image-processor';

export const FULL_CROP: CropRegion = { left: 0, top: 0, width: 1, height: 1 };

/** The edits are data: neither file changes, and the PDF is rendered from the original. */
export interface ScanPage {
  id: string;
  originalUri: string;
  /** Upright and unedited, so it also gives the original's aspect ratio. */
  thumbnail: ImageFile;
  rotation: Rotation;
  /** A region of the rotated image. */
  crop: CropRegion;
}

/** Returns the size of the page after its edits, in thumbnail pixels. */
export function getEditedSize({ thumbnail, rotation, crop }: ScanPage): Size {
  const isSideways = rotation % 180 !== 0;
  return {
    width: crop.width * (isSideways ? thumbnail.height : thumbnail.width),
    height: crop.height * (isSideways ? thumbnail.width : thumbnail.height),
  };
}

/** Turns the page 90 degrees clockwise. The crop keeps covering the same part of the paper. */
export function rotatePage(page: ScanPage): ScanPage {
  const { left, top, width, height } = page.crop;
  return {
    ...page,
    rotation: ((page.rotation + 90) % 360) as Rotation,
    crop: { left: Math.max(0, 1 - top - height), top: left, width: height, height: width },
  };
}
