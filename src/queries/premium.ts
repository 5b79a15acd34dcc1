import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { canCreateItem } from '../domain/plan';
import {
  fetchPrice,
  purchasePremium,
  restorePurchases,
  manageSubscription,
} from '../operations/premium';
import type { StoreOutcome } from '../services/billing';

import { useItemCount } from './items';
import { useSettings } from './settings';
import { useVault } from './vault-context';
import { useVaultMutation, type Mutation } from './vault-hooks';

const STORE_ACTIONS = {
  purchase: purchasePremium,
  restore: restorePurchases,
  manage: manageSubscription,
};

/** True while the count is unknown, since saving checks the limit again. */
export function useCanCreateItem(): boolean {
  const { premiumActive } = useSettings();
  return canCreateItem({ premiumActive, itemCount: useItemCount().data ?? 0 });
}

export function usePrice(): UseQueryResult<string> {
  const vault = useVault();
  return useQuery({ queryKey: ['price'], queryFn: () => fetchPrice(vault) });
}

export function useStoreAction(): Mutation<keyof typeof STORE_ACTIONS, StoreOutcome | undefined> {
  return useVaultMutation(['state'], (vault, action) => STORE_ACTIONS[action](vault));
}
