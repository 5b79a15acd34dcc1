import type { Billing } from './billing';
import type { ByteCodec } from './byte-codec';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { Database } from './database';
import type { Device } from './device';
import type { DeviceLock } from './device-lock';
import type { DocumentScanner } from './document-scanner';
import type { FilePicker } from './file-picker';
import type { FileStore } from './file-store';
import type { ImageProcessor } from './image-processor';
import type { NativeViews } from './native-views';
import type { NotificationService } from './notification-service';
import type { PdfPrinter } from './pdf-printer';
import type { Scheduler } from './scheduler';
import type { Sharing } from './sharing';

/** Everything that the app needs from the phone. An entry point passes it to `<App>`. */
export interface Services {
  openDatabase(): Promise<Database>;
  billing: Billing;
  clock: Clock;
  codec: ByteCodec;
  cryptography: Cryptography;
  device: Device;
  deviceLock: DeviceLock;
  files: FileStore;
  images: ImageProcessor;
  notifications: NotificationService;
  picker: FilePicker;
  printer: PdfPrinter;
  scanner: DocumentScanner;
  scheduler: Scheduler;
  sharing: Sharing;
  views: NativeViews;
}
