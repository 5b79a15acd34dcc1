import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { refreshEntitlement } from '../operations/premium';
import { syncReminders } from '../operations/sync-reminders';

import { useToday } from './device-state';
import { invalidateScopes } from './query-client';
import { useVault } from './vault-context';

/** Syncs reminders and rechecks Premium at launch, on foreground and on a new day. Nothing waits for it. */
export function useBackgroundSync(): void {
  const vault = useVault();
  const client = useQueryClient();
  const today = useToday();
  const isLaunchRef = useRef(true);

  useEffect(() => {
    function startSync(): void {
      const refreshState = (): Promise<void> => invalidateScopes(client, ['state']);
      void syncReminders(vault, { rescheduleAll: isLaunchRef.current }).then(refreshState);
      // Without an answer from the store, the cached entitlement stays.
      refreshEntitlement(vault).then(refreshState, () => undefined);
      isLaunchRef.current = false;
    }

    startSync();
    return vault.services.device.subscribeToActivity((activity) => {
      if (activity === 'active') startSync();
    });
  }, [vault, client, today]);
}
