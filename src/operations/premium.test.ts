import { readStoredSettings } from '../../test/inspect-vault';
import { createTestVault, reopenVault, type TestVault } from '../../test/test-vault';
import type { Entitlement } from '../services/billing';

import { fetchPrice, purchasePremium, refreshEntitlement, restorePurchases } from './premium';

const NO_ENTITLEMENT = { active: false, expiresAt: null };
const CACHED_ENTITLEMENT = { active: true, expiresAt: '2026-12-01T00:00:00.000Z' };

function createPremiumVault(): Promise<TestVault> {
  return createTestVault({
    settings: { premiumActive: true, premiumExpiresAt: CACHED_ENTITLEMENT.expiresAt },
  });
}

async function readCachedEntitlement(vault: TestVault): Promise<Entitlement> {
  const { premiumActive, premiumExpiresAt } = await readStoredSettings(vault);
  return { active: premiumActive, expiresAt: premiumExpiresAt };
}

afterEach(() => jest.useRealTimers());

describe('purchasePremium', () => {
  it('caches the entitlement with its expiry', async () => {
    const vault = await createTestVault({ now: '2027-01-11T07:00:00.000Z' });

    expect(await purchasePremium(vault)).toBe('active');

    expect(await readCachedEntitlement(vault)).toEqual({
      active: true,
      expiresAt: '2028-01-11T07:00:00.000Z',
    });
  });

  it.each([
    ['pending', 'pending'],
    ['cancelled', 'cancelled'],
    ['declined', 'declined'],
    ['notAllowed', 'notAllowed'],
    ['unreachable', 'unavailable'],
  ] as const)(
    'grants nothing on the store outcome %s, and reports %s',
    async (outcome, expected) => {
      const vault = await createTestVault();
      vault.services.billing.outcome = outcome;

      expect(await purchasePremium(vault)).toBe(expected);

      expect(await readCachedEntitlement(vault)).toEqual(NO_ENTITLEMENT);
    },
  );
});

describe('refreshEntitlement', () => {
  it('caches a subscription for which the store gives no expiry', async () => {
    const vault = await createTestVault();
    vault.services.billing.entitlement = { active: true, expiresAt: null };

    await refreshEntitlement(vault);

    expect(await readCachedEntitlement(vault)).toEqual({ active: true, expiresAt: null });
  });

  it('ends Premium when the store reports no subscription', async () => {
    const vault = await createPremiumVault();

    await refreshEntitlement(vault);

    expect(await readCachedEntitlement(vault)).toEqual(NO_ENTITLEMENT);
  });

  it('keeps Premium, even past its expiry, while the store is unreachable', async () => {
    const vault = await createPremiumVault();
    vault.services.billing.outcome = 'unreachable';

    await expect(refreshEntitlement(vault)).rejects.toThrow('store unreachable');

    expect(await readCachedEntitlement(vault)).toEqual(CACHED_ENTITLEMENT);
  });

  it.each([
    ['first purchase', createTestVault],
    ['renewal', createPremiumVault],
  ])('ignores a slow answer that predates a %s', async (_, createVault) => {
    const vault = await createVault();
    jest.spyOn(vault.services.billing, 'getEntitlement').mockImplementation(async () => {
      await purchasePremium(vault);
      return NO_ENTITLEMENT;
    });

    await refreshEntitlement(vault);

    expect((await readCachedEntitlement(vault)).active).toBe(true);
  });
});

describe('restorePurchases', () => {
  it('caches the subscription of the store account', async () => {
    const vault = await createTestVault();
    vault.services.billing.grantSubscription();

    expect(await restorePurchases(vault)).toBe('active');

    expect(await readCachedEntitlement(vault)).toEqual(vault.services.billing.entitlement);
  });

  it('reports an account without a subscription', async () => {
    expect(await restorePurchases(await createTestVault())).toBe('nothingToRestore');
  });

  it('keeps the cached entitlement on a timeout', async () => {
    const vault = await createPremiumVault();
    vault.services.billing.outcome = 'unresponsive';
    jest.useFakeTimers();

    const outcome = restorePurchases(vault);
    jest.runAllTimers();

    expect(await outcome).toBe('unavailable');
    expect(await readCachedEntitlement(vault)).toEqual(CACHED_ENTITLEMENT);
  });
});

it('rejects fetchPrice on a timeout', async () => {
  const vault = await createTestVault();
  vault.services.billing.outcome = 'unresponsive';
  jest.useFakeTimers();

  const price = fetchPrice(vault);
  jest.runAllTimers();

  await expect(price).rejects.toThrow('timeoutMs');
});

it('opens the vault without waiting for the store', async () => {
  const vault = await createPremiumVault();
  vault.services.billing.outcome = 'unresponsive';

  expect(await readCachedEntitlement(await reopenVault(vault))).toEqual(CACHED_ENTITLEMENT);
});
