import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Vault } from '../operations/vault';
import type { Database } from '../services/database';

import { invalidateScopes, type QueryScope } from './query-client';
import { useVault } from './vault-context';

export type Mutation<Variables = void, Result = void> = UseMutationResult<Result, Error, Variables>;

export function useDatabaseQuery<Data>(
  queryKey: [QueryScope, ...string[]],
  readData: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useVault();
  return useQuery({ queryKey, queryFn: () => database.read(readData) });
}

/** Runs `operation`, then refreshes the queries in `scopes` without waiting for them. */
export function useVaultMutation<Variables = void, Result = void>(
  scopes: QueryScope[],
  operation: (vault: Vault, variables: Variables) => Promise<Result>,
): Mutation<Variables, Result> {
  const vault = useVault();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => operation(vault, variables),
    onSettled: () => void invalidateScopes(client, scopes),
  });
}
