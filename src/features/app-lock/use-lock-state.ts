import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { hasLockTimedOut, type BackgroundEntry } from '../../domain/lock-timeout';
import { useUnlockApp } from '../../queries/app-lock';
import { useSettings } from '../../queries/settings';
import { useVault } from '../../queries/vault-context';
import type { AppActivity } from '../../services/device';

export type LockStatus =
  | 'open'
  /** Hidden from the app switcher, and open again without an unlock. */
  | 'covered'
  | 'locked'
  | 'passcodeRemoved';

interface LockState {
  status: LockStatus;
  /** False from a locked launch until the first unlock. */
  hasOpened: boolean;
  unlock(): void;
  acknowledgeRemoval(): void;
}

export function useLockState(): LockState {
  const vault = useVault();
  const { clock, device, deviceLock } = vault.services;
  const { appLockEnabled } = useSettings();
  const unlocking = useUnlockApp();
  const [status, setStatus] = useState<LockStatus>(appLockEnabled ? 'locked' : 'open');
  const [hasOpened, setHasOpened] = useState(!appLockEnabled);
  const backgroundEntryRef = useRef<BackgroundEntry>(undefined);

  function open(): void {
    backgroundEntryRef.current = undefined;
    setStatus('open');
    setHasOpened(true);
  }

  function unlock(): void {
    if (unlocking.isPending) return;
    unlocking.mutate(undefined, {
      onSuccess: (result) => {
        if (result === 'success') open();
        if (result === 'unavailable') setStatus('passcodeRemoved');
      },
    });
  }

  const handleActivity = useEffectEvent((activity: AppActivity) => {
    // The unlock prompt changes the activity too, so a locked app ignores it.
    if (status === 'locked' || status === 'passcodeRemoved') return;
    if (!appLockEnabled) return open();

    if (activity === 'active') {
      const entry = backgroundEntryRef.current;
      return entry && hasLockTimedOut(entry, clock.getNow()) ? setStatus('locked') : open();
    }
    setStatus('covered');
    if (activity === 'background') {
      backgroundEntryRef.current ??= {
        enteredAt: clock.getNow(),
        hadSystemView: vault.openSystemViewCount > 0,
      };
    }
  });
  useEffect(() => device.subscribeToActivity((activity) => handleActivity(activity)), [device]);

  const promptForUnlock = useEffectEvent(unlock);
  useEffect(() => {
    if (status === 'locked') promptForUnlock();
  }, [status]);

  useEffect(
    () => void deviceLock.setAppSwitcherProtection(appLockEnabled),
    [deviceLock, appLockEnabled],
  );

  return { status, hasOpened, unlock, acknowledgeRemoval: open };
}
