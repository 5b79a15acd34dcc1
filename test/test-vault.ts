import type { Item } from '../src/domain/item';
import type { Settings } from '../src/domain/settings';
import { openVault } from '../src/operations/open-vault';
import { saveItem } from '../src/operations/save-item';
import { updateSettings } from '../src/operations/update-settings';
import type { Vault } from '../src/operations/vault';

import { createTestServices, type TestServices, type TestServicesOptions } from './test-services';

export interface TestVault extends Vault {
  services: TestServices;
}

export interface TestVaultOptions extends TestServicesOptions {
  /** Saved regardless of the free limit. */
  items?: Item[];
  settings?: Partial<Settings>;
}

const createdServices: TestServices[] = [];

afterAll(() => createdServices.forEach((services) => services.dispose()));

/** Opens the vault again on the same phone, as a launch does. */
export async function reopenVault({ services }: Pick<TestVault, 'services'>): Promise<TestVault> {
  return (await openVault(services)) as TestVault;
}

/** Opens the vault of a new phone whose owner has finished onboarding. */
export async function createTestVault({
  items = [],
  settings,
  ...options
}: TestVaultOptions = {}): Promise<TestVault> {
  const services = createTestServices(options);
  createdServices.push(services);
  const vault = await reopenVault({ services });

  await updateSettings(vault, { onboardingDone: true, ...settings, premiumActive: true });
  for (const item of items) await saveItem(vault, item);
  await updateSettings(vault, { premiumActive: settings?.premiumActive ?? false });
  return vault;
}
