import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { readSettings } from '../database/settings';
import { openVault } from '../operations/open-vault';
import type { Vault } from '../operations/vault';
import { useServices } from '../services/services-context';

import { SETTINGS_KEY } from './settings';

/** Opens the vault once per launch, and caches the settings that the first screen needs. */
export function useOpenedVault(): UseQueryResult<Vault> {
  const services = useServices();
  const client = useQueryClient();
  return useQuery({
    queryKey: ['vault'],
    gcTime: Infinity,
    queryFn: async () => {
      const vault = await openVault(services);
      await client.fetchQuery({
        queryKey: SETTINGS_KEY,
        gcTime: Infinity,
        queryFn: () => vault.database.read(readSettings),
      });
      return vault;
    },
  });
}
