import Constants from 'expo-constants';

import { storeBilling, type StoreErrorCode, type StorePurchase } from '../../modules/store-billing';
import type { Billing, Entitlement, PurchaseResult } from '../services/billing';

function getProductId(): string {
  const productId: unknown = Constants.expoConfig?.extra?.premiumProductId;
  if (typeof productId !== 'string') {
    throw new Error('extra.premiumProductId is missing from the app config');
  }
  return productId;
}

function getErrorCode(error: unknown): StoreErrorCode | undefined {
  return (error as { code?: StoreErrorCode } | null)?.code;
}

/** Play refunds a purchase that stays unacknowledged for three days. */
function acknowledgeInBackground({ token, isAcknowledged }: StorePurchase): void {
  if (token === undefined || isAcknowledged) return;
  // The purchase is paid, so a failure must not withhold it; the next entitlement check retries.
  storeBilling.acknowledgePurchase?.(token).catch(() => undefined);
}

/** A purchase that is valid past its expiry is in a grace period, whose end is unknown. */
function getExpiresAt({ expiresAtMs }: StorePurchase): string | null {
  if (expiresAtMs === undefined || expiresAtMs <= Date.now()) return null;
  return new Date(expiresAtMs).toISOString();
}

function acceptPurchases(purchases: StorePurchase[]): Entitlement {
  const validPurchases = purchases.filter(({ state }) => state === 'purchased');
  validPurchases.forEach(acknowledgeInBackground);
  const [validPurchase] = validPurchases;
  if (validPurchase) return { active: true, expiresAt: getExpiresAt(validPurchase) };
  // Verification also fails on a wrong device clock, so it is no proof of a lapse.
  if (purchases.some(({ state }) => state === 'unverified')) {
    throw new Error('the store returned a purchase with state "unverified"');
  }
  return { active: false, expiresAt: null };
}

function resolvePurchaseResult(purchases: StorePurchase[]): PurchaseResult {
  const { active, expiresAt } = acceptPurchases(purchases);
  if (active) return { status: 'active', expiresAt };
  if (purchases.some(({ state }) => state === 'pending')) return { status: 'pending' };
  return { status: 'failed', reason: 'declined' };
}

async function resolvePurchaseError(error: unknown): Promise<PurchaseResult> {
  switch (getErrorCode(error)) {
    case 'ERR_USER_CANCELLED':
      return { status: 'cancelled' };
    case 'ERR_ALREADY_OWNED':
      return resolvePurchaseResult(await storeBilling.listPurchases(getProductId()));
    case 'ERR_PRODUCT_UNAVAILABLE':
      return { status: 'failed', reason: 'productUnavailable' };
    case 'ERR_PURCHASE_NOT_ALLOWED':
      return { status: 'failed', reason: 'notAllowed' };
    // Play reports a payment method that it could not charge with this code.
    case 'ERR_BILLING_UNAVAILABLE':
      return { status: 'failed', reason: 'declined' };
    default:
      throw error;
  }
}

async function getOffer(): Promise<string> {
  return storeBilling.getPrice(getProductId());
}

async function getEntitlement(): Promise<Entitlement> {
  const entitlement = acceptPurchases(await storeBilling.listPurchases(getProductId()));
  // An offline store lists purchases from a cache that can miss a renewal, and reports no error.
  // The price query does reject then, so a lapse counts only once that query has succeeded.
  if (!entitlement.active) await getOffer();
  return entitlement;
}

export const billing: Billing = {
  getOffer,
  getEntitlement,

  async purchase() {
    return storeBilling.purchase(getProductId()).then(resolvePurchaseResult, resolvePurchaseError);
  },

  async restore() {
    try {
      await storeBilling.syncPurchases?.();
    } catch (error) {
      if (getErrorCode(error) !== 'ERR_USER_CANCELLED') throw error;
    }
    return getEntitlement();
  },

  async openSubscriptionManagement() {
    await storeBilling.openSubscriptionManagement(getProductId());
  },
};
