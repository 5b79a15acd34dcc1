import { render, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';

import { StorageFullError } from '../../src/services/file-store';
import { ServicesContext } from '../../src/services/services-context';
import { writeLibraryCopy } from '../library-cache.fake';
import { createTestServices, type TestServices } from '../test-services';
import { fakeViews } from '../views.fake';

import { generateJpeg, generatePdf } from './generated-files';

let services: TestServices;
beforeEach(() => (services = createTestServices()));
afterEach(() => services.dispose());

test('a relaunch keeps committed rows and loses the open transaction', async () => {
  const database = await services.openDatabase();
  await database.execute('CREATE TABLE t (n); INSERT INTO t VALUES (1); BEGIN');
  await database.run('INSERT INTO t VALUES (?)', [2]);

  const relaunchedDatabase = await services.openDatabase();

  expect(await relaunchedDatabase.queryRows('SELECT n FROM t')).toEqual([{ n: 1 }]);
  await expect(database.execute('COMMIT')).rejects.toThrow('closed');
});

test('a relaunch resets the foreign_keys pragma', async () => {
  const database = await services.openDatabase();
  await database.execute('PRAGMA foreign_keys = ON');

  const relaunchedDatabase = await services.openDatabase();

  expect(await relaunchedDatabase.queryRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 0 }]);
});

test('moving the clock delivers only the due notifications', async () => {
  await services.scheduler.schedule('due', new Date('2027-01-12'), 'Title', 'Body');
  await services.scheduler.schedule('later', new Date('2027-02-12'), 'Title', 'Body');

  services.clock.setNow('2027-01-13');

  expect(services.scheduler.delivered).toMatchObject([{ id: 'due' }]);
  expect(services.scheduler.getPending()).toMatchObject([{ id: 'later' }]);
});

test('a write beyond freeBytes leaves a partial file', async () => {
  services.files.freeBytes = 3;
  const uri = services.files.getDocumentUri('a/Poliță #1.pdf');
  const writer = await services.files.openWriter(uri);

  await expect(writer.write(new Uint8Array(5))).rejects.toThrow(StorageFullError);
  await writer.close();

  expect(services.files.listDocumentPaths()).toEqual(['a/Poliță #1.pdf']);
  expect(await services.files.getSizeBytes(uri)).toBe(3);
});

test('renderJpeg applies the EXIF orientation, then the rotation, then the crop', async () => {
  const photo = await sharp(await generateJpeg({ width: 80, height: 40 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const uri = await writeLibraryCopy(services.files, 'jpg', photo);
  const crop = { left: 0.25, top: 0, width: 0.75, height: 0.5 };

  const image = await services.images.renderJpeg(uri, {
    rotation: 90,
    crop,
    maxLongEdge: 100,
    quality: 0.8,
  });

  expect(image).toMatchObject({ width: 60, height: 20 });
});

test('the PDF view counts the pages of a printed file', async () => {
  const uri = await writeLibraryCopy(services.files, 'jpg', await generateJpeg());
  const page = { uri, width: 60, height: 80 };
  const pdfUri = await services.printer.printImages([page, page]);

  render(
    <ServicesContext value={services}>
      <fakeViews.PdfView uri={pdfUri} mode="paged" />
    </ServicesContext>,
  );

  expect(await screen.findByLabelText('PDF, 2 pages')).toBeOnTheScreen();
});

test.each([
  [undefined, 'password'],
  ['wrong', 'password'],
  ['secret', 3],
])('the PDF view answers the password %s with %s', async (password, expectedResult) => {
  const bytes = await generatePdf({ pageCount: 3, password: 'secret' });
  const uri = await writeLibraryCopy(services.files, 'pdf', bytes);
  const onResult = jest.fn();

  render(
    <ServicesContext value={services}>
      <fakeViews.PdfView
        uri={uri}
        mode="paged"
        password={password}
        onLoad={onResult}
        onError={onResult}
      />
    </ServicesContext>,
  );

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(expectedResult));
});
