import type { Clock } from '../../../src/services/clock';
import type { Services } from '../../../src/services/services';
import type { DatabaseFile } from '../../../test/database.fake';
import { createFakeDevice, type FakeDevice } from '../../../test/device.fake';
import {
  createFakeDocumentScanner,
  type FakeDocumentScanner,
} from '../../../test/document-scanner.fake';
import { createFakeFilePicker, type FakeFilePicker } from '../../../test/file-picker.fake';
import {
  createFakeNotificationService,
  type FakeNotificationService,
} from '../../../test/notification-service.fake';
import { createFakePdfPrinter } from '../../../test/pdf-printer.fake';
import { createFakeScheduler, type FakeScheduler } from '../../../test/scheduler.fake';
import { createFakeSharing } from '../../../test/sharing.fake';
import { createFakeBilling, type FakeBilling } from '../../billing.fake';
import type { PreviewSettings } from '../preview-settings';
import type { Store } from '../store';
import { createSystemStore, showDialog, type SystemState } from '../system/system-store';
import { DatePicker } from '../views/DatePicker';
import { PdfView } from '../views/PdfView';
import { sheetOptions } from '../views/SheetBackdrop';

import { browserByteCodec } from './browser-byte-codec';
import { browserCryptography } from './browser-cryptography';
import { loadDatabaseFile } from './browser-database';
import { createBrowserFileStore } from './browser-file-store';
import { createCanvasImageProcessor } from './canvas-image-processor';
import { drawPaperPages } from './drawn-images';
import { downloadFile, promptForFiles } from './file-dialogs';
import { loadPendingNotifications, savePendingNotifications } from './phone-storage';

interface PreviewServices extends Services {
  billing: FakeBilling;
  databaseFile: DatabaseFile;
  device: FakeDevice;
  notifications: FakeNotificationService;
  picker: FakeFilePicker;
  scanner: FakeDocumentScanner;
  scheduler: FakeScheduler;
}

export interface PreviewPhone {
  services: PreviewServices;
  settings: Store<PreviewSettings>;
  system: Store<SystemState>;
}

export async function createPreviewPhone(settings: Store<PreviewSettings>): Promise<PreviewPhone> {
  const system = createSystemStore();
  const clock: Clock = { getNow: () => new Date(Date.now() + settings.getState().clockOffsetMs) };
  const databaseFile = await loadDatabaseFile();
  const files = createBrowserFileStore(() => settings.getState().failure === 'storageFull');

  const notifications = createFakeNotificationService(settings.getState().notifications, () => {
    settings.update({ notifications: notifications.permission });
    system.update({ notifications: notifications.visible });
  });

  const device = createFakeDevice();
  const recordCopiedText = device.copyText;
  device.copyText = async (text) => {
    await recordCopiedText(text);
    // The browser refuses when the page has no focus, which a phone never does.
    await navigator.clipboard.writeText(text).catch(() => {});
  };
  device.openSystemSettings = async () => {
    void showDialog(system, { kind: 'settings' });
  };

  const sharing = createFakeSharing(files, {
    onSave: downloadFile,
    onShare: async (share) => void (await showDialog(system, { kind: 'share', share })),
  });

  const services: PreviewServices = {
    openDatabase: databaseFile.open,
    billing: createFakeBilling(clock, () => settings.update({ subscription: 'active' })),
    clock,
    codec: browserByteCodec,
    cryptography: browserCryptography,
    databaseFile,
    device,
    deviceLock: {
      async authenticate(message) {
        const { unlock } = settings.getState();
        if (unlock !== 'prompt') return unlock;
        return (await showDialog(system, { kind: 'unlock', message })) ? 'success' : 'failure';
      },
      // A browser has no app switcher.
      async setAppSwitcherProtection() {},
    },
    files,
    images: createCanvasImageProcessor(files),
    notifications,
    picker: createFakeFilePicker(files, promptForFiles),
    printer: createFakePdfPrinter(files),
    scanner: createFakeDocumentScanner(files, () =>
      drawPaperPages({
        issuer: 'Northwind',
        title: 'Invoice',
        pageCount: settings.getState().scanPageCount,
      }),
    ),
    scheduler: createFakeScheduler({
      clock,
      initialPending: loadPendingNotifications(),
      present: notifications.present,
      onPendingChange: savePendingNotifications,
    }),
    sharing: {
      ...sharing,
      saveFile(file) {
        sharing.nextOutcome = settings.getState().saveDialog;
        return sharing.saveFile(file);
      },
    },
    views: { DatePicker, PdfView, sheetOptions },
  };
  return { services, settings, system };
}
