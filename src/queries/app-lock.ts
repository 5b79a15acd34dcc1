import { setAppLock, unlockApp } from '../operations/app-lock';
import type { AuthenticationResult } from '../services/device-lock';

import { useVaultMutation, type Mutation } from './vault-hooks';

export function useUnlockApp(): Mutation<void, AuthenticationResult> {
  return useVaultMutation(['state'], unlockApp);
}

export function useSetAppLock(): Mutation<boolean, AuthenticationResult> {
  return useVaultMutation(['state'], setAppLock);
}
