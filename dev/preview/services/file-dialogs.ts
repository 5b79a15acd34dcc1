import type { PickerMethod, SourceFile } from '../../../test/file-picker.fake';
import type { ReceivedFile } from '../../../test/sharing.fake';

import { drawLabelPhoto } from './drawn-images';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export async function promptForFiles(method: PickerMethod): Promise<SourceFile[]> {
  switch (method) {
    case 'takePhoto':
      return [{ name: null, bytes: await drawLabelPhoto('Northwind', 'NW-2025-004417') }];
    case 'recoverPendingImages':
      return [];
    case 'pickImages':
      return showFileInput({ accept: 'image/*', multiple: true });
    case 'pickPdfs':
      return showFileInput({ accept: 'application/pdf', multiple: true });
    case 'pickBackup':
      return showFileInput({ accept: '', multiple: false });
  }
}

export function downloadFile({ name, mimeType, bytes }: ReceivedFile): void {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_TIMEOUT_MS);
}

async function showFileInput(
  attributes: Pick<HTMLInputElement, 'accept' | 'multiple'>,
): Promise<SourceFile[]> {
  const input = document.createElement('input');
  Object.assign(input, attributes, { type: 'file', hidden: true });
  // Safari fires no events on a detached input.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}
