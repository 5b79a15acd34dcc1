import initSqlJs from 'sql.js';

import { createFakeBilling, type FakeBilling } from '../dev/billing.fake';
import type { DeviceLocale } from '../src/services/device';
import type { NativeViews } from '../src/services/native-views';
import type { NotificationPermission } from '../src/services/notification-service';
import type { Services } from '../src/services/services';

import { createFakeClock, DEFAULT_NOW, type FakeClock } from './clock.fake';
import { createDatabaseFile, type DatabaseFile } from './database.fake';
import { createFakeDeviceLock, type FakeDeviceLock } from './device-lock.fake';
import { createFakeDevice, type FakeDevice } from './device.fake';
import { createFakeDocumentScanner, type FakeDocumentScanner } from './document-scanner.fake';
import { createFakeFilePicker, type FakeFilePicker } from './file-picker.fake';
import { nodeByteCodec } from './node/node-byte-codec';
import { nodeCryptography } from './node/node-cryptography';
import { createNodeFileStore, type NodeFileStore } from './node/node-file-store';
import { createSharpImageProcessor } from './node/sharp-image-processor';
import {
  createFakeNotificationService,
  type FakeNotificationService,
} from './notification-service.fake';
import { createFakePdfPrinter } from './pdf-printer.fake';
import { createFakeScheduler, type FakeScheduler } from './scheduler.fake';
import { createFakeSharing, type FakeSharing } from './sharing.fake';

/** One phone. A second `openDatabase()` is a relaunch; a second instance is a reinstall. */
export interface TestServices extends Services {
  billing: FakeBilling;
  /** Moving it delivers the notifications that become due. */
  clock: FakeClock;
  databaseFile: DatabaseFile;
  device: FakeDevice;
  deviceLock: FakeDeviceLock;
  files: NodeFileStore;
  notifications: FakeNotificationService;
  picker: FakeFilePicker;
  scanner: FakeDocumentScanner;
  scheduler: FakeScheduler;
  sharing: FakeSharing;
  /** Deletes the temporary directory and frees the database. */
  dispose(): void;
}

export interface TestServicesOptions {
  now?: Date | string;
  locale?: Partial<DeviceLocale>;
  /** Defaults to `granted`. A fresh install has `undetermined`. */
  notificationPermission?: NotificationPermission;
  /** The content of an existing SQLite file. */
  databaseBytes?: Uint8Array;
  /** Screen tests pass `fakeViews`, which plain Node cannot import. */
  views?: NativeViews;
}

const EMPTY_VIEWS: NativeViews = { DatePicker: () => null, PdfView: () => null, sheetOptions: {} };

export function createTestServices(options: TestServicesOptions = {}): TestServices {
  const clock = createFakeClock(options.now ?? DEFAULT_NOW, () => scheduler.deliverDue());
  const notifications = createFakeNotificationService(options.notificationPermission ?? 'granted');
  const scheduler = createFakeScheduler({ clock, present: notifications.present });
  const files = createNodeFileStore();
  const databaseFile = createDatabaseFile({
    loadSqlJs: initSqlJs,
    initialBytes: options.databaseBytes,
  });

  return {
    openDatabase: databaseFile.open,
    billing: createFakeBilling(clock),
    clock,
    codec: { ...nodeByteCodec },
    cryptography: { ...nodeCryptography },
    databaseFile,
    device: createFakeDevice(options.locale),
    deviceLock: createFakeDeviceLock(),
    files,
    images: createSharpImageProcessor(files),
    notifications,
    picker: createFakeFilePicker(files),
    printer: createFakePdfPrinter(files),
    scanner: createFakeDocumentScanner(files),
    scheduler,
    sharing: createFakeSharing(files),
    views: options.views ?? EMPTY_VIEWS,

    dispose() {
      databaseFile.dispose();
      files.dispose();
    },
  };
}
