import type { AppActivity } from '../../../src/services/device';
import type { ScheduledNotification } from '../../../src/services/scheduler';
import type { Share } from '../../../test/sharing.fake';
import { createStore, type Store } from '../store';

export type DialogRequest =
  { kind: 'share'; share: Share } | { kind: 'unlock'; message: string } | { kind: 'settings' };

export type OpenDialog = DialogRequest & { close(isConfirmed: boolean): void };

/** What the simulated operating system draws over the app. */
export interface SystemState {
  activity: AppActivity;
  dialog: OpenDialog | null;
  notifications: ScheduledNotification[];
}

export function createSystemStore(): Store<SystemState> {
  return createStore<SystemState>({ activity: 'active', dialog: null, notifications: [] });
}

/** Resolves when the dialog closes, with whether it was confirmed. */
export function showDialog(system: Store<SystemState>, request: DialogRequest): Promise<boolean> {
  system.getState().dialog?.close(false);
  return new Promise((resolve) => {
    function close(isConfirmed: boolean): void {
      system.update({ dialog: null });
      resolve(isConfirmed);
    }
    system.update({ dialog: { ...request, close } });
  });
}
