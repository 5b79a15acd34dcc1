import { ImageManipulator } from 'expo-image-manipulator';

import {
  addFile,
  CACHE_URI,
  listFilePaths,
  resetDisk,
} from '../../test/adapters/expo-file-system.fake';
import { StorageFullError } from '../services/file-store';
import type { JpegOptions } from '../services/image-processor';

import { imageProcessor } from './image-processor';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../test/adapters/expo-file-system.fake').fileSystemModule,
);
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const COMPLETE_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

beforeEach(resetDisk);

function loadImage(width: number, height: number, savedBytes = COMPLETE_JPEG) {
  let size = { width, height };
  const releaseImage = jest.fn();
  const context = {
    rotate: () => (size = { width: size.height, height: size.width }),
    crop: jest.fn((rectangle) => (size = { width: rectangle.width, height: rectangle.height })),
    resize: jest.fn((newSize) => (size = newSize)),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({
      ...size,
      release: releaseImage,
      saveAsync: async () => ({ ...size, uri: addFile(`${CACHE_URI}out.jpg`, savedBytes) }),
    })),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { context, releaseImage };
}

function renderJpeg(options: Partial<JpegOptions> = {}) {
  return imageProcessor.renderJpeg('file:///a.heic', {
    maxLongEdge: 3000,
    quality: 0.8,
    ...options,
  });
}

test('scales the long edge down to maxLongEdge', async () => {
  loadImage(3024, 4032);
  expect(await renderJpeg()).toMatchObject({ width: 2250, height: 3000 });
});

test('never enlarges', async () => {
  loadImage(300, 200);
  expect(await renderJpeg()).toMatchObject({ width: 300, height: 200 });
});

test('scales by at most half a step', async () => {
  const { context } = loadImage(4000, 2000);
  await renderJpeg({ maxLongEdge: 600 });
  expect(context.resize.mock.calls.map(([{ width }]) => width)).toEqual([2000, 1000, 600]);
});

test('crops the rotated image', async () => {
  const { context } = loadImage(400, 200);
  await renderJpeg({ rotation: 90, crop: { left: 0.5, top: 0.25, width: 0.5, height: 0.5 } });
  expect(context.crop).toHaveBeenCalledWith({
    originX: 100,
    originY: 100,
    width: 100,
    height: 200,
  });
});

test('keeps a rounded crop inside the bitmap', async () => {
  const { context } = loadImage(101, 101);
  await renderJpeg({ crop: { left: 0.5, top: 1, width: 0.5, height: 0 } });
  expect(context.crop).toHaveBeenCalledWith({ originX: 51, originY: 100, width: 50, height: 1 });
});

test('releases every rendered image', async () => {
  const { context, releaseImage } = loadImage(300, 200);
  await renderJpeg();
  expect(releaseImage).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
});

test('releases the context when the source cannot be decoded', async () => {
  const { context } = loadImage(300, 200);
  context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));
  await expect(renderJpeg()).rejects.toThrow('Loading bitmap failed');
  expect(context.release).toHaveBeenCalled();
});

test.each([0, 3])(
  'deletes a JPEG that was cut to %d bytes and reports a full disk',
  async (byteCount) => {
    loadImage(300, 200, COMPLETE_JPEG.slice(0, byteCount));
    await expect(renderJpeg()).rejects.toBeInstanceOf(StorageFullError);
    expect(listFilePaths()).toEqual([]);
  },
);
