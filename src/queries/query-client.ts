import { QueryClient } from '@tanstack/react-query';

/** The first segment of a query key says which changes make the query stale. */
export type QueryScope =
  /** Lists of items, which only a change to an item affects. */
  | 'lists'
  /** The drafts left by an earlier launch. An open editor does not refresh them. */
  | 'drafts'
  /** Settings, plan, reminders and single items: cheap to read again after any change. */
  | 'state';

export const ALL_SCOPES: QueryScope[] = ['state', 'lists', 'drafts'];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local: it never waits for a network, and changes only through a mutation.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
      },
      // A finished mutation is dropped at once, since its variables can hold a password.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export async function invalidateScopes(client: QueryClient, scopes: QueryScope[]): Promise<void> {
  await Promise.all(scopes.map((scope) => client.invalidateQueries({ queryKey: [scope] })));
}
