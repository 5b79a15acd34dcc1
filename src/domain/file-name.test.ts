import * as fc from 'fast-check';

import { assertProperty } from '../../test/properties';

import { attachmentSchema } from './attachment';
import { buildFileName, buildSharedName } from './file-name';

const nameArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 300, size: 'max' });

it.each([
  ['Poliță RCA #1.pdf', 'pdf', 'Poliță RCA #1.pdf'],
  ['IMG_0042.HEIC', 'image', 'IMG_0042.jpg'],
  [' Invoice 11.01.2027 ', 'pdf', 'Invoice 11.01.2027.pdf'],
] as const)('labels "%s" of kind %s as "%s"', (name, kind, expectedName) => {
  expect(buildFileName(name, kind)).toBe(expectedName);
});

it('builds a fileName that the attachment schema accepts', () => {
  assertProperty(
    fc.property(nameArbitrary, (name) => {
      const result = attachmentSchema.shape.fileName.safeParse(buildFileName(name, 'pdf'));
      expect(result.success).toBe(true);
    }),
  );
});

it('shares a label with path separators as one path segment', () => {
  expect(buildSharedName({ fileName: '../2026/27.pdf', kind: 'pdf' }, [])).toBe('_._2026_27.pdf');
});

it('numbers a shared name that is in use in any case', () => {
  const usedNames = ['BILL.pdf', 'bill (2).pdf'];
  expect(buildSharedName({ fileName: 'Bill.pdf', kind: 'pdf' }, usedNames)).toBe('Bill (3).pdf');
});

it('keeps a shared name within the 255 bytes that file systems allow', () => {
  assertProperty(
    fc.property(nameArbitrary, (fileName) => {
      const name = buildSharedName({ fileName, kind: 'image' }, []);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});
