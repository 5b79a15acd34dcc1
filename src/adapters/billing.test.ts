import {
  storeBilling,
  type StoreBillingModule,
  type StoreErrorCode,
  type StorePurchase,
} from '../../modules/store-billing';

import { billing } from './billing';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { premiumProductId: 'premium' } } }));

const NOW = new Date('2027-01-11T08:00:00.000Z');
const EXPIRES_AT = '2028-01-11T08:00:00.000Z';
const INACTIVE = { active: false, expiresAt: null };

function installStore(overrides: Partial<StoreBillingModule> = {}) {
  const store = {
    getPrice: jest.fn().mockResolvedValue('9,99 €'),
    purchase: jest.fn().mockResolvedValue([]),
    listPurchases: jest.fn().mockResolvedValue([]),
    openSubscriptionManagement: jest.fn().mockResolvedValue(undefined),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    ...overrides,
  };
  Object.assign(storeBilling, store);
  return store;
}

function buildPlayPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return { state: 'purchased', token: 'token-1', isAcknowledged: false, ...overrides };
}

function buildAppStorePurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return { state: 'purchased', expiresAtMs: Date.parse(EXPIRES_AT), ...overrides };
}

function resolveWith(...purchases: StorePurchase[]) {
  return jest.fn().mockResolvedValue(purchases);
}

function rejectWith(code: StoreErrorCode) {
  return jest.fn().mockRejectedValue(Object.assign(new Error(code), { code }));
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('getOffer', () => {
  it('returns the price string of the configured product unchanged', async () => {
    const store = installStore();

    await expect(billing.getOffer()).resolves.toBe('9,99 €');
    expect(store.getPrice).toHaveBeenCalledWith('premium');
  });

  it('rejects when the store is unreachable', async () => {
    installStore({ getPrice: rejectWith('ERR_STORE') });

    await expect(billing.getOffer()).rejects.toThrow('ERR_STORE');
  });
});

describe('purchase', () => {
  it('returns the expiry of an App Store purchase', async () => {
    installStore({ purchase: resolveWith(buildAppStorePurchase()) });

    await expect(billing.purchase()).resolves.toEqual({ status: 'active', expiresAt: EXPIRES_AT });
  });

  it('returns a null expiry for a Play purchase', async () => {
    installStore({ purchase: resolveWith(buildPlayPurchase()) });

    await expect(billing.purchase()).resolves.toEqual({ status: 'active', expiresAt: null });
  });

  it('acknowledges a Play purchase', async () => {
    const store = installStore({ purchase: resolveWith(buildPlayPurchase()) });

    await billing.purchase();

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  it('stays active when the acknowledgement fails', async () => {
    installStore({
      purchase: resolveWith(buildPlayPurchase()),
      acknowledgePurchase: rejectWith('ERR_STORE'),
    });

    await expect(billing.purchase()).resolves.toMatchObject({ status: 'active' });
  });

  it('reports a pending purchase without acknowledging it', async () => {
    const store = installStore({ purchase: resolveWith(buildPlayPurchase({ state: 'pending' })) });

    await expect(billing.purchase()).resolves.toEqual({ status: 'pending' });
    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it.each<[StoreErrorCode, object]>([
    ['ERR_USER_CANCELLED', { status: 'cancelled' }],
    ['ERR_PRODUCT_UNAVAILABLE', { status: 'failed', reason: 'productUnavailable' }],
    ['ERR_PURCHASE_NOT_ALLOWED', { status: 'failed', reason: 'notAllowed' }],
    ['ERR_BILLING_UNAVAILABLE', { status: 'failed', reason: 'declined' }],
  ])('maps %s to %j', async (code, expectedResult) => {
    installStore({ purchase: rejectWith(code) });

    await expect(billing.purchase()).resolves.toEqual(expectedResult);
  });

  it.each<[StorePurchase['state'], object]>([
    ['purchased', { status: 'active', expiresAt: null }],
    ['pending', { status: 'pending' }],
    ['suspended', { status: 'failed', reason: 'declined' }],
  ])('maps an already owned purchase in state %s to %j', async (state, expectedResult) => {
    installStore({
      purchase: rejectWith('ERR_ALREADY_OWNED'),
      listPurchases: resolveWith(buildPlayPurchase({ state })),
    });

    await expect(billing.purchase()).resolves.toEqual(expectedResult);
  });

  it('rejects an unverified purchase', async () => {
    installStore({ purchase: resolveWith({ state: 'unverified' }) });

    await expect(billing.purchase()).rejects.toThrow('unverified');
  });

  it('rejects when the store is unreachable', async () => {
    installStore({ purchase: rejectWith('ERR_STORE') });

    await expect(billing.purchase()).rejects.toThrow('ERR_STORE');
  });
});

describe('getEntitlement', () => {
  it('is active from the cached purchases of an offline store', async () => {
    installStore({
      listPurchases: resolveWith(buildAppStorePurchase()),
      getPrice: rejectWith('ERR_STORE'),
    });

    await expect(billing.getEntitlement()).resolves.toEqual({
      active: true,
      expiresAt: EXPIRES_AT,
    });
  });

  it('is active with a null expiry during a grace period', async () => {
    const purchase = buildAppStorePurchase({ expiresAtMs: NOW.getTime() - 1 });
    installStore({ listPurchases: resolveWith(purchase) });

    await expect(billing.getEntitlement()).resolves.toEqual({ active: true, expiresAt: null });
  });

  it('is inactive when a reachable store lists no purchase', async () => {
    installStore();

    await expect(billing.getEntitlement()).resolves.toEqual(INACTIVE);
  });

  it.each(['pending', 'suspended', 'revoked'] as const)(
    'is inactive in state %s',
    async (state) => {
      installStore({ listPurchases: resolveWith({ state }) });

      await expect(billing.getEntitlement()).resolves.toEqual(INACTIVE);
    },
  );

  it('acknowledges a purchase that completed while the app was closed', async () => {
    const store = installStore({ listPurchases: resolveWith(buildPlayPurchase()) });

    await billing.getEntitlement();

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  it('does not acknowledge a purchase twice', async () => {
    const purchase = buildPlayPurchase({ isAcknowledged: true });
    const store = installStore({ listPurchases: resolveWith(purchase) });

    await billing.getEntitlement();

    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('does not trigger the App Store sign-in', async () => {
    const store = installStore();

    await billing.getEntitlement();

    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  it('rejects when an offline store lists no purchase', async () => {
    installStore({ getPrice: rejectWith('ERR_STORE') });

    await expect(billing.getEntitlement()).rejects.toThrow('ERR_STORE');
  });

  it('rejects when the purchase query fails', async () => {
    installStore({ listPurchases: rejectWith('ERR_BILLING_UNAVAILABLE') });

    await expect(billing.getEntitlement()).rejects.toThrow('ERR_BILLING_UNAVAILABLE');
  });

  it('rejects when the only purchase is unverified', async () => {
    installStore({ listPurchases: resolveWith({ state: 'unverified' }) });

    await expect(billing.getEntitlement()).rejects.toThrow('unverified');
  });
});

describe('restore', () => {
  it('returns a purchase that the App Store sync brings in', async () => {
    const listPurchases = resolveWith();
    const syncPurchases = async () => {
      await Promise.resolve();
      listPurchases.mockResolvedValue([buildAppStorePurchase()]);
    };
    installStore({ listPurchases, syncPurchases });

    await expect(billing.restore()).resolves.toEqual({ active: true, expiresAt: EXPIRES_AT });
  });

  it('returns the Play entitlement, where no sync exists', async () => {
    installStore({ listPurchases: resolveWith(buildPlayPurchase()), syncPurchases: undefined });

    await expect(billing.restore()).resolves.toEqual({ active: true, expiresAt: null });
  });

  it('returns the current entitlement when the sign-in is cancelled', async () => {
    installStore({
      listPurchases: resolveWith(buildAppStorePurchase()),
      syncPurchases: rejectWith('ERR_USER_CANCELLED'),
    });

    await expect(billing.restore()).resolves.toMatchObject({ active: true });
  });

  it('rejects when the sync fails', async () => {
    installStore({ syncPurchases: rejectWith('ERR_STORE') });

    await expect(billing.restore()).rejects.toThrow('ERR_STORE');
  });
});

describe('openSubscriptionManagement', () => {
  it('opens the configured product', async () => {
    const store = installStore();

    await billing.openSubscriptionManagement();

    expect(store.openSubscriptionManagement).toHaveBeenCalledWith('premium');
  });
});
