import { File, FileMode } from 'expo-file-system';
import {
  type ActionCrop,
  ImageManipulator,
  type ImageManipulatorContext,
  SaveFormat,
} from 'expo-image-manipulator';

import type { Size } from '../domain/size';
import { StorageFullError } from '../services/file-store';
import type { CropRegion, ImageFile, ImageProcessor } from '../services/image-processor';

import { mapStorageErrors } from './storage-errors';

async function measureImage(context: ImageManipulatorContext): Promise<Size> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Android throws for a rectangle that is empty or leaves the bitmap by one pixel. */
function toCropRectangle(crop: CropRegion, { width, height }: Size): ActionCrop['crop'] {
  const originX = clamp(Math.round(crop.left * width), 0, width - 1);
  const originY = clamp(Math.round(crop.top * height), 0, height - 1);
  return {
    originX,
    originY,
    width: clamp(Math.round(crop.width * width), 1, width - originX),
    height: clamp(Math.round(crop.height * height), 1, height - originY),
  };
}

/** Android scales bilinearly, which drops thin strokes in a step of more than half the size. */
function shrinkImage(context: ImageManipulatorContext, size: Size, maxLongEdge: number): void {
  const targetScale = maxLongEdge / Math.max(size.width, size.height);
  let scale = 1;
  while (scale > targetScale) {
    scale = Math.max(scale / 2, targetScale);
    context.resize({
      width: Math.max(1, Math.round(size.width * scale)),
      height: Math.max(1, Math.round(size.height * scale)),
    });
  }
}

function hasJpegEndMarker(file: File): boolean {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = Math.max(0, file.size - 2);
    const [firstByte, secondByte] = handle.readBytes(2);
    return firstByte === 0xff && secondByte === 0xd9;
  } finally {
    handle.close();
  }
}

async function saveJpeg(context: ImageManipulatorContext, quality: number): Promise<ImageFile> {
  const image = await context.renderAsync();
  const { uri, width, height } = await mapStorageErrors(() =>
    image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
  ).finally(() => image.release());

  // On Android the library ignores the result of `Bitmap.compress`, so a failed write resolves.
  const file = new File(uri);
  if (!hasJpegEndMarker(file)) {
    file.delete();
    throw new StorageFullError(`JPEG at uri ${uri} is truncated`);
  }
  return { uri, width, height };
}

/** Both platforms apply the EXIF orientation on load and encode bare pixels, without GPS tags. */
export const imageProcessor: ImageProcessor = {
  async renderJpeg(sourceUri, { rotation, crop, maxLongEdge, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      if (rotation) context.rotate(rotation);
      const size = await measureImage(context);
      const cropRectangle = crop && toCropRectangle(crop, size);
      if (cropRectangle) context.crop(cropRectangle);
      shrinkImage(context, cropRectangle ?? size, maxLongEdge);
      return await saveJpeg(context, quality);
    } finally {
      // The garbage collector would free the bitmaps of a 50-page scan too late.
      context.release();
    }
  },
};
