import type { PreviewParameters } from '../../../dev/preview/preview-controls';

import type { AppDriver, Journey } from './journey';

async function openScanner({ t, press }: AppDriver): Promise<void> {
  await press('Electricity');
  await press(t('detail.edit'));
  await press(t('attachments.source.scan'));
}

function captureOpening(parameters: PreviewParameters): Journey {
  return {
    parameters: { scenario: 'free', ...parameters },
    async run(app, capture) {
      await openScanner(app);
      await app.reveal(app.t('common.tryAgain'));
      await capture('opening');
    },
  };
}

export const SCANNER_JOURNEYS: Record<string, Journey> = {
  scanner: {
    parameters: { scenario: 'free' },
    async run(app, capture) {
      const { t, press, reveal, updatePhone } = app;
      await openScanner(app);
      await press(t('scanner.page', { number: 2 }));
      await capture('review');
      await press(t('scanner.crop.title'));
      await capture('crop');
      await press(t('scanner.crop.apply'));
      await press(t('common.delete'));
      await capture('delete-page');
      await press(t('scanner.deletePage.confirm'));
      await updatePhone({ failure: 'storageFull' });
      await press(t('common.done'));
      await reveal(t('scanner.build.errorTitle'));
      await capture('build-failed');
      await press(t('common.close'));
      await capture('discard');
    },
  },
  'scanner-empty': {
    parameters: { scenario: 'free', scanPageCount: 1 },
    async run(app, capture) {
      await openScanner(app);
      await app.press(app.t('scanner.page', { number: 1 }));
      await app.press(app.t('common.delete'));
      await app.press(app.t('scanner.deletePage.confirm'));
      await capture('no-pages');
    },
  },
  'scanner-limit': {
    parameters: { scenario: 'free', scanPageCount: 52 },
    async run(app, capture) {
      await openScanner(app);
      await app.reveal(app.t('scanner.leftOut.title', { count: 2 }));
      await capture('left-out');
      await app.press(app.t('common.done'));
      await capture('building');
    },
  },
  'scanner-camera-denied': captureOpening({ camera: 'denied' }),
  'scanner-unavailable': captureOpening({ scanner: 'unavailable' }),
};
