import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SLOT_WIDTH } from '../../src/features/scanner/strip-layout';
import { StorageFullError } from '../../src/services/file-store';
import { createDeferred } from '../deferred';
import { waitForEmptyCache } from '../inspect-app';
import { generateJpeg } from '../node/generated-files';
import { generateMarkedPage } from '../node/page-images';
import { press, renderApp, returnToAppAt, runInAct, typeText } from '../render-app';
import { readAttachedPages } from '../scan-pages';
import type { TestServices } from '../test-services';

let markedPage: Uint8Array;
let services: TestServices;

beforeAll(async () => {
  markedPage = await generateMarkedPage();
});

beforeEach(async () => {
  services = await renderApp();
  await press('Add');
  await press(/Document/);
});

function generatePages(colors: string[]): Promise<Uint8Array[]> {
  return runInAct(() => Promise.all(colors.map((color) => generateJpeg({ color }))));
}

/** Sends the event with which the native stack reports the end of a transition. */
async function endTransition(): Promise<void> {
  const heading = await screen.findByRole('heading', { name: 'Scan' });
  await act(async () => fireEvent(heading, 'appear'));
}

async function openScanner(): Promise<void> {
  await press('Scan');
  await endTransition();
}

async function scanPages(jpegs: Uint8Array[]): Promise<void> {
  services.scanner.queue(jpegs);
  await openScanner();
  await screen.findByLabelText('Page 1');
}

async function scanColors(colors = ['red', 'green', 'blue']): Promise<void> {
  await scanPages(await generatePages(colors));
}

async function fireAccessibilityAction(
  label: string,
  actionName: string,
  repeatCount = 1,
): Promise<void> {
  for (let index = 0; index < repeatCount; index += 1) {
    const element = screen.getByLabelText(label);
    await act(async () =>
      fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
    );
  }
}

async function cropToTopHalf(): Promise<void> {
  await press('Crop');
  await fireAccessibilityAction('Bottom edge', 'increment', 10);
  await press('Apply');
}

function waitForEditor(): Promise<unknown> {
  return screen.findByRole('button', { name: 'Gallery' });
}

async function finishScan() {
  await press('Done');
  await waitForEditor();
  return runInAct(() => readAttachedPages(services));
}

async function finishScanAndListColors(): Promise<string[]> {
  return (await finishScan()).map(({ quadrantColors }) => quadrantColors[0]);
}

test('saves three scanned pages as one PDF that opens in the viewer', async () => {
  await typeText('Title', 'Lease');
  await scanColors();

  await finishScan();
  await press('Save');
  await screen.findByRole('button', { name: 'Edit' });
  await press(/^Scan 11 Jan 2027.*3 pages/);

  expect(await screen.findByLabelText('PDF, 3 pages')).toBeVisible();
});

describe('edits', () => {
  test('reorders the PDF by an accessibility action', async () => {
    await scanColors();

    await fireAccessibilityAction('Page 3', 'moveEarlier');

    expect(await finishScanAndListColors()).toEqual(['red', 'blue', 'green']);
  });

  test('offers no move beyond the ends of the strip', async () => {
    await scanColors(['red', 'green']);

    expect(screen.getByLabelText('Page 1').props.accessibilityActions).toEqual([
      { name: 'moveLater', label: 'Move later' },
    ]);
  });

  test('reorders the PDF by a drag', async () => {
    await scanColors();
    const [startX, endX] = [0.5 * SLOT_WIDTH, 2.5 * SLOT_WIDTH];

    await act(async () =>
      fireGestureHandler(getByGestureTestId('page-drag'), [
        { x: startX },
        { x: startX },
        { x: endX },
      ]),
    );

    expect(await screen.findByText('Page 3 of 3')).toBeVisible();
    expect(await finishScanAndListColors()).toEqual(['green', 'blue', 'red']);
  });

  test('omits a deleted page from the PDF', async () => {
    await scanColors();

    await press('Page 2');
    await press('Delete');
    await press('Delete page');

    expect(await finishScanAndListColors()).toEqual(['red', 'blue']);
  });

  test('rotates only the selected page in the PDF', async () => {
    await scanPages([markedPage, markedPage]);

    await press('Rotate');

    expect(await finishScan()).toEqual([
      { width: 400, height: 200, quadrantColors: ['blue', 'red', 'blue', 'blue'] },
      { width: 200, height: 400, quadrantColors: ['red', 'blue', 'blue', 'blue'] },
    ]);
  });

  test('crops the page in the PDF', async () => {
    await scanPages([markedPage]);

    await cropToTopHalf();

    expect(await finishScan()).toEqual([
      { width: 200, height: 200, quadrantColors: ['red', 'blue', 'red', 'blue'] },
    ]);
  });

  test('keeps the cropped part of the paper through a rotation', async () => {
    await scanPages([markedPage]);

    await cropToTopHalf();
    await press('Rotate');

    expect(await finishScan()).toEqual([
      { width: 200, height: 200, quadrantColors: ['red', 'red', 'blue', 'blue'] },
    ]);
  });

  test('widens an applied crop again', async () => {
    await scanPages([markedPage]);
    await cropToTopHalf();

    await press('Crop');
    await press('Whole page');
    await press('Apply');

    expect(await finishScan()).toMatchObject([{ width: 200, height: 400 }]);
  });

  test('drops an unapplied crop on going back', async () => {
    await scanPages([markedPage]);

    await press('Crop');
    await fireAccessibilityAction('Left edge', 'increment');
    await press('Back');

    expect(await finishScan()).toMatchObject([{ width: 200, height: 400 }]);
  });

  test('appends added pages to the PDF', async () => {
    await scanColors(['red']);
    services.scanner.queue(await generatePages(['blue']));

    await press('Add pages');

    expect(await screen.findByText('Page 2 of 2')).toBeVisible();
    expect(await finishScanAndListColors()).toEqual(['red', 'blue']);
  });

  test('offers to add pages after the last one is deleted', async () => {
    await scanColors(['red']);

    await press('Delete');
    await press('Delete page');

    expect(await screen.findByText('No pages yet')).toBeVisible();
    await waitForEmptyCache(services);
  });
});

describe('page limit', () => {
  test('says how many pages beyond 50 were left out', async () => {
    await scanColors(Array(52).fill('red'));

    expect(screen.getByText('2 pages were left out')).toBeVisible();
    expect(screen.getByText('Page 1 of 50')).toBeVisible();
    expect(screen.queryByLabelText('Add pages')).toBeNull();
  });

  test('asks the scanner only for the pages that still fit', async () => {
    await scanColors();

    await press('Add pages');

    await waitFor(() => expect(services.scanner.requestedPageCounts).toEqual([50, 47]));
  });

  test('decodes only the selected page at full size', async () => {
    await scanColors();

    const uris = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);

    expect(uris.filter((uri) => !uri.endsWith('-thumbnail.jpg'))).toHaveLength(1);
  });
});

describe('opening and leaving', () => {
  test('returns to the editor when the first scan is cancelled', async () => {
    await press('Scan');
    await waitFor(() => expect(services.scanner.requestedPageCounts).toEqual([50]));

    expect(await waitForEditor()).toBeVisible();
  });

  test('keeps the pages when a later scan is cancelled', async () => {
    await scanColors(['red']);

    await press('Add pages');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled());

    expect(await finishScanAndListColors()).toEqual(['red']);
  });

  test('keeps the pages when leaving is declined', async () => {
    await scanColors();

    await press('Close');
    await press('Keep editing');

    expect(screen.getByText('Page 1 of 3')).toBeVisible();
  });

  test('leaves no file after one confirmation to discard', async () => {
    await scanColors();

    await press('Close');
    await press('Discard');

    await waitForEditor();
    await waitForEmptyCache(services);
    expect(services.files.listDocumentPaths()).toEqual([]);
  });

  test('leaves no page image after Done', async () => {
    await scanColors();

    await finishScan();

    await waitForEmptyCache(services);
  });
});

describe('building the PDF', () => {
  /** Delays `printImages` until the returned function is called. */
  function delayPrinter(): () => void {
    const { printImages } = services.printer;
    const { promise, resolve } = createDeferred();
    services.printer.printImages = (images) => promise.then(() => printImages(images));
    return resolve;
  }

  test('attaches one PDF after a double tap on Done', async () => {
    await scanColors();
    const doneButton = screen.getByRole('button', { name: 'Done' });

    await act(async () => {
      fireEvent.press(doneButton);
      fireEvent.press(doneButton);
    });

    await waitForEditor();
    await waitForEmptyCache(services);
    expect(services.files.listDocumentPaths()).toHaveLength(1);
  });

  test.each(['Cancel', 'Close'])('returns to the review on %s during the build', async (name) => {
    await scanColors();
    const resumePrinter = delayPrinter();
    await press('Done');
    await screen.findByText('Putting the pages together');

    await press(name);
    resumePrinter();

    expect(await screen.findByLabelText('Page 3')).toBeVisible();
    expect(services.files.listDocumentPaths()).toEqual([]);
  });

  test('keeps the pages for a retry when the disk is full', async () => {
    await scanColors();
    const { freeBytes } = services.files;
    services.files.freeBytes = 0;

    await press('Done');
    expect(await screen.findByText(/Free up some space/)).toBeVisible();
    services.files.freeBytes = freeBytes;

    expect(await finishScanAndListColors()).toEqual(['red', 'green', 'blue']);
  });
});

describe('without a working scanner', () => {
  test('explains a denied camera and links to the system settings', async () => {
    services.picker.isCameraAllowed = false;
    await openScanner();

    await press('Open settings');

    expect(screen.getByText(/Scanning needs the camera/)).toBeVisible();
    expect(services.device.settingsOpenCount).toBe(1);
  });

  test('offers to scan on returning from the settings with the permission', async () => {
    services.picker.isCameraAllowed = false;
    await openScanner();
    await press('Open settings');

    services.picker.isCameraAllowed = true;
    await returnToAppAt(services, services.clock.getNow());

    expect(await screen.findByRole('button', { name: 'Add pages' })).toBeVisible();
  });

  test('rechecks the permission once for each visit to the settings', async () => {
    services.picker.isCameraAllowed = false;
    await openScanner();
    await press('Open settings');
    const requestPermission = jest.spyOn(services.picker, 'requestCameraPermission');

    await returnToAppAt(services, services.clock.getNow());
    await returnToAppAt(services, services.clock.getNow());

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('builds the PDF from camera photos when the scanner is unavailable', async () => {
    services.scanner.isAvailable = false;
    for (const bytes of await generatePages(['green', 'red'])) {
      services.picker.queue('takePhoto', [{ name: null, bytes }]);
    }
    await openScanner();

    await press('Take a photo');
    await screen.findByText('Page 1 of 1');
    await press('Add pages');
    await screen.findByText('Page 2 of 2');

    expect(await finishScanAndListColors()).toEqual(['green', 'red']);
  });

  test.each([
    [new StorageFullError('disk is full'), /out of space/],
    [new Error('scanner crashed'), /scan didn’t work/],
  ])('explains the rejection %s', async (error, expectedMessage) => {
    services.scanner.queue(error);

    await openScanner();

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });
});
