import { useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';

import { readSettings } from '../database/settings';
import type { Settings } from '../domain/settings';
import { updateSettings } from '../operations/update-settings';

import { invalidateScopes } from './query-client';
import { useVault } from './vault-context';
import type { Mutation } from './vault-hooks';

export const SETTINGS_KEY = ['state', 'settings'];

/** Never suspends: startup puts the settings in the cache before any screen renders. */
export function useSettings(): Settings {
  const { database } = useVault();
  return useSuspenseQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => database.read(readSettings),
    structuralSharing: true,
  }).data;
}

/** Shows the change at once, without waiting for the reminders to be rescheduled. */
export function useUpdateSettings(): Mutation<Partial<Settings>> {
  const vault = useVault();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (changes) => updateSettings(vault, changes),
    onMutate: (changes) => {
      client.setQueryData<Settings>(
        SETTINGS_KEY,
        (settings) => settings && { ...settings, ...changes },
      );
    },
    onSettled: () => void invalidateScopes(client, ['state']),
  });
}
