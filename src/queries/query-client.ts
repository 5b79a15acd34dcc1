import { MutationCache, QueryClient } from '@tanstack/react-query';

/** The first segment of a query key says which changes make the query stale. */
export type QueryScope =
  /** Lists of items, which only a change to an item affects. */
  | 'lists'
  /** The drafts left by an earlier launch. An open editor does not refresh them. */
  | 'drafts'
  /** Settings, plan, reminders and single items: cheap to read again after any change. */
  | 'state';

export const ALL_SCOPES: QueryScope[] = ['state', 'lists', 'drafts'];

/** Drops a finished mutation at once, since its variables can hold a password. */
function createMutationCache(): MutationCache {
  const cache = new MutationCache();
  cache.subscribe((event) => {
    const isFinished = event.type === 'updated' && event.mutation.state.status !== 'pending';
    if (isFinished) cache.remove(event.mutation);
  });
  return cache;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    mutationCache: createMutationCache(),
    defaultOptions: {
      // The data is local: it never waits for a network, and changes only through a mutation.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
      },
      // With gcTime 0, a mutation that outlives its screen restarts a 0 ms timer until it ends.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

export async function invalidateScopes(client: QueryClient, scopes: QueryScope[]): Promise<void> {
  await Promise.all(scopes.map((scope) => client.invalidateQueries({ queryKey: [scope] })));
}
