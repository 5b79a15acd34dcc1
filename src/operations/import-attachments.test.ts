import sharp from 'sharp';

import { addDraftFiles, saveWithFiles, type TestFiles } from '../../test/attach-files';
import { buildProduct } from '../../test/builders';
import { generateJpeg, generatePdf } from '../../test/node/generated-files';
import { failStatements } from '../../test/statement-faults';
import { createTestVault } from '../../test/test-vault';
import type { Attachment } from '../domain/attachment';
import { StorageFullError } from '../services/file-store';

const item = buildProduct();
const MEBIBYTE = 1024 * 1024;
/** The EXIF tag that points to the GPS data, in little-endian byte order. */
const GPS_POINTER_TAG = Buffer.from([0x25, 0x88]);

async function importOneFile(files: TestFiles): Promise<Attachment & { bytes: Uint8Array }> {
  const vault = await createTestVault();
  const [attachment] = await saveWithFiles(vault, item, files);
  if (!attachment) throw new Error('the file was refused');
  const store = vault.services.files;
  return {
    ...attachment,
    bytes: await store.readBytes(store.getDocumentUri(attachment.relativePath)),
  };
}

function importImage(bytes: Uint8Array, name: string | null = 'Photo.jpg') {
  return importOneFile({ images: [{ name, bytes }] });
}

function importPdf(bytes: Uint8Array, name = 'File.pdf') {
  return importOneFile({ pdfs: [{ name, bytes }] });
}

/** Pads a valid file before its last `startxref`, so that its offsets stay right. */
async function generatePaddedPdf(sizeBytes: number): Promise<Uint8Array> {
  const bytes = Buffer.from(await generatePdf());
  const index = bytes.lastIndexOf('startxref');
  const padding = Buffer.alloc(sizeBytes - bytes.length, '\n');
  return Buffer.concat([bytes.subarray(0, index), padding, bytes.subarray(index)]);
}

describe('an image', () => {
  it('is turned upright according to its EXIF orientation', async () => {
    const whiteLeftHalf = sharp(await generateJpeg({ width: 40, height: 60 }));
    const sideways = whiteLeftHalf
      .extend({ right: 40, background: 'black' })
      .withMetadata({ orientation: 6 });

    const { bytes } = await importImage(await sideways.toBuffer());

    const { data, info } = await sharp(bytes)
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const topRightPixel = data[info.width - 1];
    const bottomLeftPixel = data[data.length - info.width];
    expect(info).toMatchObject({ width: 60, height: 80 });
    expect(topRightPixel).toBeGreaterThan(200);
    expect(bottomLeftPixel).toBeLessThan(50);
    expect((await sharp(bytes).metadata()).orientation).toBeUndefined();
  });

  it('loses its GPS data', async () => {
    const source = await sharp(await generateJpeg())
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
      .toBuffer();
    expect((await sharp(source).metadata()).exif?.includes(GPS_POINTER_TAG)).toBe(true);

    const { bytes } = await importImage(source);

    expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  });

  it('is reduced to a long edge of 3,000 px', async () => {
    const { bytes } = await importImage(await generateJpeg({ width: 400, height: 4000 }));
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 300, height: 3000 });
  });

  it('is stored and described as a JPEG, whatever its format was', async () => {
    const png = await sharp(await generateJpeg())
      .png()
      .toBuffer();

    const { bytes, ...attachment } = await importImage(png, 'Screenshot.PNG');

    expect((await sharp(bytes).metadata()).format).toBe('jpeg');
    expect(attachment).toMatchObject({ fileName: 'Screenshot.jpg', sizeBytes: bytes.length });
  });

  it('is named after the day when it has no name', async () => {
    expect((await importImage(await generateJpeg(), null)).fileName).toBe('Photo 11 Jan 2027.jpg');
  });
});

describe('a PDF', () => {
  it('is stored unchanged', async () => {
    const source = await generatePdf();
    expect(Buffer.compare((await importPdf(source)).bytes, source)).toBe(0);
  });

  it('is stored under a generated id, with its name as a label', async () => {
    expect(await importPdf(await generatePdf(), 'Poliță RCA #1.pdf')).toMatchObject({
      fileName: 'Poliță RCA #1.pdf',
      relativePath: expect.stringMatching(/^attachments\/[\da-f-]{36}\.pdf$/),
    });
  });

  it.each([1, 4, 51])('is accepted with the pageCount %i', async (pageCount) => {
    expect((await importPdf(await generatePdf({ pageCount }))).pageCount).toBe(pageCount);
  });

  it('is accepted with a password', async () => {
    const source = await generatePdf({ pageCount: 2, password: 'secret' });
    expect((await importPdf(source)).pageCount).toBe(2);
  });

  it('is accepted with the pageCount 0 when its pages cannot be read', async () => {
    expect((await importPdf(Buffer.from('%PDF-1.7\n1 0 obj\n)'))).pageCount).toBe(0);
  });

  it('is accepted at exactly 25 MB', async () => {
    expect((await importPdf(await generatePaddedPdf(25 * MEBIBYTE))).sizeBytes).toBe(26_214_400);
  });
});

describe('a refused file', () => {
  it.each([
    ['tooLarge', 'pdfs', () => new Uint8Array(25 * MEBIBYTE + 1)],
    ['empty', 'pdfs', () => new Uint8Array()],
    ['empty', 'images', () => new Uint8Array()],
    ['notPdf', 'pdfs', () => Buffer.from('Plain text')],
    ['unreadableImage', 'images', () => Buffer.from('Plain text')],
  ])(
    'is reported as %s among %s, and leaves nothing behind',
    async (reason, kind, generateBytes) => {
      const vault = await createTestVault();

      const failures = await addDraftFiles(vault, item, {
        [kind]: [{ name: 'Bad', bytes: generateBytes() }],
      });

      expect(failures).toEqual([{ name: 'Bad', reason }]);
      expect(vault.services.files.listDocumentPaths()).toEqual([]);
      expect(vault.services.files.listCachePaths()).toEqual([]);
    },
  );

  it('does not stop the other picked files', async () => {
    const bytes = await generatePdf();
    const pdfs = [
      { name: 'A.pdf', bytes },
      { name: 'B.pdf', bytes: new Uint8Array() },
      { name: 'C.pdf', bytes },
    ];

    const attachments = await saveWithFiles(await createTestVault(), item, { pdfs });

    expect(attachments.map(({ fileName }) => fileName)).toEqual(['A.pdf', 'C.pdf']);
  });

  it('is reported as storageFull when the image cannot be written', async () => {
    const vault = await createTestVault();
    jest.spyOn(vault.services.images, 'renderJpeg').mockRejectedValue(new StorageFullError());

    const failures = await addDraftFiles(vault, item, {
      images: [{ name: 'A', bytes: await generateJpeg() }],
    });

    expect(failures).toEqual([{ name: 'A', reason: 'storageFull' }]);
  });

  it('is deleted again when its row cannot be written', async () => {
    const vault = await createTestVault();
    failStatements(vault.services, /^INSERT INTO draftAttachments/);

    const failures = await addDraftFiles(vault, item, {
      pdfs: [{ name: 'A', bytes: await generatePdf() }],
    });

    expect(failures).toEqual([{ name: 'A', reason: 'unknown' }]);
    expect(vault.services.files.listDocumentPaths()).toEqual([]);
  });
});

it('deletes the copies of the picker and the image processor after use', async () => {
  const vault = await createTestVault();

  await addDraftFiles(vault, item, {
    images: [{ name: 'A.jpg', bytes: await generateJpeg() }],
    pdfs: [{ name: 'B.pdf', bytes: await generatePdf() }],
  });

  expect(vault.services.files.listDocumentPaths()).toHaveLength(2);
  expect(vault.services.files.listCachePaths()).toEqual([]);
});
