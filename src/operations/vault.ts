import { v4 as createUuid } from 'uuid';

import { readSettings } from '../database/settings';
import type { VaultDatabase } from '../database/vault-database';
import type { SerialQueue } from '../domain/serial-queue';
import type { LanguageSetting } from '../domain/settings';
import { getLocalization, type Localization } from '../i18n/localization';
import type { Services } from '../services/services';

/** The open vault of one launch. Every operation takes it as its first parameter. */
export interface Vault {
  services: Services;
  database: VaultDatabase;
  enqueueSync: SerialQueue;
  /** Decodes one full-size image at a time, to bound memory. */
  enqueueThumbnail: SerialQueue;
  hasLastSyncFailed: boolean;
  /** How many pickers, scanners, share sheets and save dialogs the app has open. */
  openSystemViewCount: number;
}

export function createId({ services }: Vault): string {
  return createUuid({ random: services.cryptography.getRandomBytes(16) });
}

export function resolveLocalization({ services }: Vault, language: LanguageSetting): Localization {
  return getLocalization(language, services.device.getLocale().languageTags);
}

export async function readLocalization(vault: Vault): Promise<Localization> {
  const { language } = await vault.database.read(readSettings);
  return resolveLocalization(vault, language);
}

/** Wraps every call that shows a system view, during which the app lock waits longer. */
export async function showSystemView<Result>(
  vault: Vault,
  show: () => Promise<Result>,
): Promise<Result> {
  vault.openSystemViewCount += 1;
  try {
    return await show();
  } finally {
    vault.openSystemViewCount -= 1;
  }
}
