import type { Services } from '../services/services';

import { DatePicker } from './DatePicker';
import { PdfView } from './PdfView';
import { billing } from './billing';
import { byteCodec } from './byte-codec';
import { clock } from './clock';
import { cryptography } from './cryptography';
import { openDatabase } from './database';
import { device } from './device';
import { deviceLock } from './device-lock';
import { documentScanner } from './document-scanner';
import { filePicker } from './file-picker';
import { fileStore } from './file-store';
import { imageProcessor } from './image-processor';
import { notificationService } from './notification-service';
import { pdfPrinter } from './pdf-printer';
import { scheduler } from './scheduler';
import { sharing } from './sharing';
import { sheetOptions } from './sheet-options';

export const deviceServices: Services = {
  openDatabase,
  billing,
  clock,
  codec: byteCodec,
  cryptography,
  device,
  deviceLock,
  files: fileStore,
  images: imageProcessor,
  notifications: notificationService,
  picker: filePicker,
  printer: pdfPrinter,
  scanner: documentScanner,
  scheduler,
  sharing,
  views: { DatePicker, PdfView, sheetOptions },
};
