import type {
  NotificationPermission,
  NotificationService,
} from '../src/services/notification-service';
import type { ScheduledNotification } from '../src/services/scheduler';

export interface FakeNotificationService extends NotificationService {
  permission: NotificationPermission;
  /** The answer to the system prompt, which shows only while `permission` is undetermined. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  channelName: string | null;
  /** The delivered notifications that have been neither tapped nor dismissed. */
  visible: ScheduledNotification[];
  /** Shows `notification` if `permission` allows it, and returns whether it did. */
  present(notification: ScheduledNotification): boolean;
  /** Without a subscriber this is a cold start: the next subscriber receives the tap. */
  tap(notificationId: string): void;
}

export function createFakeNotificationService(
  permission: NotificationPermission,
  onChange?: () => void,
): FakeNotificationService {
  const tapListeners = new Set<(notificationId: string) => void>();
  let launchTapId: string | null = null;

  function setVisible(visible: ScheduledNotification[]): void {
    service.visible = visible;
    onChange?.();
  }

  function getVisibleExcept(ids: string[]): ScheduledNotification[] {
    return service.visible.filter(({ id }) => !ids.includes(id));
  }

  const service: FakeNotificationService = {
    permission,
    promptAnswer: 'granted',
    promptCount: 0,
    channelName: null,
    visible: [],

    async configureChannel(name) {
      service.channelName = name;
    },

    getPermission: async () => service.permission,

    async requestPermission() {
      if (service.permission === 'undetermined') {
        service.promptCount += 1;
        service.permission = service.promptAnswer;
        onChange?.();
      }
      return service.permission;
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      const tapId = launchTapId;
      launchTapId = null;
      if (tapId !== null) listener(tapId);
      return () => void tapListeners.delete(listener);
    },

    dismissDelivered: async (notificationIds) => setVisible(getVisibleExcept(notificationIds)),
    dismissAllDelivered: async () => setVisible([]),

    present(notification) {
      if (service.permission !== 'granted') return false;
      setVisible([...getVisibleExcept([notification.id]), notification]);
      return true;
    },

    tap(notificationId) {
      setVisible(getVisibleExcept([notificationId]));
      if (tapListeners.size === 0) launchTapId = notificationId;
      for (const listener of [...tapListeners]) listener(notificationId);
    },
  };
  return service;
}
