import type { FileStore } from '../../../src/services/file-store';
import type { CropRegion, ImageProcessor } from '../../../src/services/image-processor';
import { writeLibraryCopy } from '../../../test/library-cache.fake';

import { drawJpeg } from './canvas';

const WHOLE_IMAGE: CropRegion = { left: 0, top: 0, width: 1, height: 1 };

export function createCanvasImageProcessor(files: FileStore): ImageProcessor {
  return {
    async renderJpeg(sourceUri, { rotation = 0, crop = WHOLE_IMAGE, maxLongEdge, quality }) {
      const sourceBytes = await files.readBytes(sourceUri);
      const bitmap = await createImageBitmap(new Blob([sourceBytes.slice()]));
      const isSideways = rotation % 180 !== 0;
      const rotatedWidth = isSideways ? bitmap.height : bitmap.width;
      const rotatedHeight = isSideways ? bitmap.width : bitmap.height;
      const croppedWidth = rotatedWidth * crop.width;
      const croppedHeight = rotatedHeight * crop.height;
      const scale = Math.min(1, maxLongEdge / Math.max(croppedWidth, croppedHeight));
      const width = Math.max(1, Math.round(croppedWidth * scale));
      const height = Math.max(1, Math.round(croppedHeight * scale));

      const bytes = await drawJpeg({ width, height, quality }, (context) => {
        context.imageSmoothingQuality = 'high';
        context.scale(scale, scale);
        context.translate(rotatedWidth * (0.5 - crop.left), rotatedHeight * (0.5 - crop.top));
        context.rotate((rotation * Math.PI) / 180);
        context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
      });
      bitmap.close();
      return { uri: await writeLibraryCopy(files, 'jpg', bytes), width, height };
    },
  };
}
