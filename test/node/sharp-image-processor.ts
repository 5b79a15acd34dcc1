import sharp from 'sharp';

import type { FileStore } from '../../src/services/file-store';
import type { CropRegion, ImageProcessor } from '../../src/services/image-processor';
import { writeLibraryCopy } from '../library-cache.fake';

export function createSharpImageProcessor(files: FileStore): ImageProcessor {
  return {
    async renderJpeg(sourceUri, { rotation = 0, crop, maxLongEdge, quality }) {
      const image = sharp(await files.readBytes(sourceUri), { autoOrient: true }).rotate(rotation);
      if (crop) {
        const { width, height } = (await image.metadata()).autoOrient;
        const isSideways = rotation % 180 !== 0;
        image.extract(isSideways ? toPixels(crop, height, width) : toPixels(crop, width, height));
      }
      const { data, info } = await image
        .resize(maxLongEdge, maxLongEdge, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: Math.max(1, Math.round(quality * 100)) })
        .toBuffer({ resolveWithObject: true });
      const uri = await writeLibraryCopy(files, 'jpg', data);
      return { uri, width: info.width, height: info.height };
    },
  };
}

function toPixels(crop: CropRegion, imageWidth: number, imageHeight: number): sharp.Region {
  const left = Math.floor(crop.left * imageWidth);
  const top = Math.floor(crop.top * imageHeight);
  return {
    left,
    top,
    width: Math.min(imageWidth - left, Math.max(1, Math.round(crop.width * imageWidth))),
    height: Math.min(imageHeight - top, Math.max(1, Math.round(crop.height * imageHeight))),
  };
}
