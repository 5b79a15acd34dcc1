import type { FilePicker, PickedFile } from '../src/services/file-picker';
import type { FileStore } from '../src/services/file-store';

import { writeLibraryCopy } from './library-cache.fake';

export interface SourceFile {
  name: string | null;
  bytes: Uint8Array;
}

export type PickerMethod = Exclude<keyof FilePicker, 'requestCameraPermission'>;

export interface FakeFilePicker extends FilePicker {
  isCameraAllowed: boolean;
  /** Queues what the next call of `method` picks or throws. With an empty queue it is cancelled. */
  queue(method: PickerMethod, result: SourceFile[] | Error): void;
}

/** `promptForFiles` answers the calls for which nothing is queued. */
export function createFakeFilePicker(
  files: FileStore,
  promptForFiles: (method: PickerMethod) => Promise<SourceFile[]> = async () => [],
): FakeFilePicker {
  const queuesByMethod = new Map<PickerMethod, (SourceFile[] | Error)[]>();

  async function pickFiles(method: PickerMethod, extension: string): Promise<PickedFile[]> {
    const result = queuesByMethod.get(method)?.shift() ?? (await promptForFiles(method));
    if (!Array.isArray(result)) throw result;
    return Promise.all(
      result.map(async ({ name, bytes }) => ({
        name,
        uri: await writeLibraryCopy(files, extension, bytes),
      })),
    );
  }

  const picker: FakeFilePicker = {
    isCameraAllowed: true,

    queue(method, result) {
      queuesByMethod.set(method, [...(queuesByMethod.get(method) ?? []), result]);
    },

    async takePhoto() {
      if (!picker.isCameraAllowed) throw new Error('takePhoto needs the camera permission');
      return (await pickFiles('takePhoto', 'jpg'))[0] ?? null;
    },

    requestCameraPermission: async () => picker.isCameraAllowed,
    recoverPendingImages: () => pickFiles('recoverPendingImages', 'jpg'),
    pickImages: () => pickFiles('pickImages', 'jpg'),
    pickPdfs: () => pickFiles('pickPdfs', 'pdf'),
    pickBackup: async () => (await pickFiles('pickBackup', 'vaultbk'))[0] ?? null,
  };
  return picker;
}
