import { createContext, use } from 'react';

import type { Vault } from '../operations/vault';

export const VaultContext = createContext<Vault | null>(null);

export function useVault(): Vault {
  const vault = use(VaultContext);
  if (!vault) throw new Error('useVault was called outside VaultContext');
  return vault;
}
