import type { PreviewParameters } from '../../../dev/preview/preview-controls';
import type { AppDriver } from '../app-driver';

import type { Journey } from './journey';

async function openScanner({ t, pressByPrefix }: AppDriver): Promise<void> {
  await pressByPrefix('Electricity');
  await pressByPrefix(t('detail.edit'));
  await pressByPrefix(t('attachments.source.scan'));
}

function buildOpeningJourney(parameters: PreviewParameters): Journey {
  return {
    parameters: { scenario: 'free', ...parameters },
    async run(app, capture) {
      await openScanner(app);
      await app.scrollToText(app.t('common.tryAgain'));
      await capture('opening');
    },
  };
}

export const SCANNER_JOURNEYS: Record<string, Journey> = {
  scanner: {
    parameters: { scenario: 'free' },
    async run(app, capture) {
      const { t, pressByPrefix, scrollToText, updatePhone } = app;
      await openScanner(app);
      await pressByPrefix(t('scanner.page', { number: 2 }));
      await capture('review');
      await pressByPrefix(t('scanner.crop.title'));
      await capture('crop');
      await pressByPrefix(t('scanner.crop.apply'));
      await pressByPrefix(t('common.delete'));
      await capture('delete-page');
      await pressByPrefix(t('scanner.deletePage.confirm'));
      await updatePhone({ failure: 'storageFull' });
      await pressByPrefix(t('common.done'));
      await scrollToText(t('scanner.build.errorTitle'));
      await capture('build-failed');
      await pressByPrefix(t('common.close'));
      await capture('discard');
    },
  },
  'scanner-empty': {
    parameters: { scenario: 'free', scanPageCount: 1 },
    async run(app, capture) {
      await openScanner(app);
      await app.pressByPrefix(app.t('scanner.page', { number: 1 }));
      await app.pressByPrefix(app.t('common.delete'));
      await app.pressByPrefix(app.t('scanner.deletePage.confirm'));
      await capture('no-pages');
    },
  },
  'scanner-limit': {
    parameters: { scenario: 'free', scanPageCount: 52 },
    async run(app, capture) {
      await openScanner(app);
      await app.scrollToText(app.t('scanner.leftOut.title', { count: 2 }));
      await capture('left-out');
      await app.pressByPrefix(app.t('common.done'));
      await capture('building');
    },
  },
  'scanner-camera-denied': buildOpeningJourney({ camera: 'denied' }),
  'scanner-unavailable': buildOpeningJourney({ scanner: 'unavailable' }),
};
