import { readSettings, writeSettings } from '../database/settings';
import type { Entitlement, StoreOutcome } from '../services/billing';

import type { Vault } from './vault';

const OFFER_TIMEOUT_MS = 10_000;
/** Restoring can include signing in to the store. A purchase waits for the user without limit. */
const RESTORE_TIMEOUT_MS = 90_000;

function withTimeout<Result>(task: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`no answer within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    task.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}

function cacheEntitlement({ database }: Vault, { active, expiresAt }: Entitlement): Promise<void> {
  return database.write((transaction) =>
    writeSettings(transaction, { premiumActive: active, premiumExpiresAt: expiresAt }),
  );
}

/** Rejects when the store is slow or unreachable. */
export function fetchPrice({ services }: Vault): Promise<string> {
  return withTimeout(services.billing.getOffer(), OFFER_TIMEOUT_MS);
}

/** Rejects, leaving the cached entitlement as it is, when the store cannot be reached. */
export async function refreshEntitlement(vault: Vault): Promise<void> {
  const settingsBefore = await vault.database.read(readSettings);
  const { active, expiresAt } = await vault.services.billing.getEntitlement();
  await vault.database.write(async (transaction) => {
    const { premiumActive, premiumExpiresAt } = await readSettings(transaction);
    // A slow answer must not undo a purchase or restore that finished in the meantime.
    const isStale =
      premiumActive !== settingsBefore.premiumActive ||
      premiumExpiresAt !== settingsBefore.premiumExpiresAt;
    if (isStale) return;
    await writeSettings(transaction, { premiumActive: active, premiumExpiresAt: expiresAt });
  });
}

export async function purchasePremium(vault: Vault): Promise<StoreOutcome> {
  const result = await vault.services.billing.purchase().catch(() => null);
  if (result === null) return 'unavailable';
  if (result.status === 'active') {
    await cacheEntitlement(vault, { active: true, expiresAt: result.expiresAt });
  }
  return result.status === 'failed' ? result.reason : result.status;
}

export async function restorePurchases(vault: Vault): Promise<StoreOutcome> {
  const entitlement = await withTimeout(vault.services.billing.restore(), RESTORE_TIMEOUT_MS).catch(
    () => null,
  );
  if (entitlement === null) return 'unavailable';
  await cacheEntitlement(vault, entitlement);
  return entitlement.active ? 'active' : 'nothingToRestore';
}

export function manageSubscription({ services }: Vault): Promise<StoreOutcome | undefined> {
  return services.billing.openSubscriptionManagement().then(
    () => undefined,
    () => 'unavailable',
  );
}
