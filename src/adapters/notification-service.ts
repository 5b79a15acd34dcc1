import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  PermissionStatus,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

import type { NotificationPermission, NotificationService } from '../services/notification-service';

export const REMINDER_CHANNEL_ID = 'reminders';

// Without a handler, nothing shows in the foreground. Android shows no banner without a sound.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function resolvePermission({
  status,
  granted,
  canAskAgain,
  android,
}: NotificationPermissionsStatus): Promise<NotificationPermission> {
  // Android 13 and later report the status `denied` even before the first prompt.
  if (status !== PermissionStatus.GRANTED) {
    return canAskAgain && !granted ? 'undetermined' : 'denied';
  }
  // Android lets the owner turn off the channel while the app keeps its permission.
  const channel = android && (await getNotificationChannelAsync(REMINDER_CHANNEL_ID));
  return channel?.importance === AndroidImportance.NONE ? 'denied' : 'granted';
}

export const notificationService: NotificationService = {
  async configureChannel(name) {
    await setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name,
      importance: AndroidImportance.HIGH,
    });
  },

  getPermission: async () => resolvePermission(await getPermissionsAsync()),
  requestPermission: async () => resolvePermission(await requestPermissionsAsync()),

  subscribeToTaps(listener) {
    let lastDeliveryKey: string | null = null;

    // The tap that launched the app can arrive both as the stored response and as an event.
    function reportTap({ notification: { request, date } }: NotificationResponse): void {
      clearLastNotificationResponse();
      const deliveryKey = `${request.identifier} ${date}`;
      if (deliveryKey === lastDeliveryKey) return;
      lastDeliveryKey = deliveryKey;
      listener(request.identifier);
    }

    const subscription = addNotificationResponseReceivedListener(reportTap);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },

  async dismissDelivered(notificationIds) {
    await Promise.all(notificationIds.map((id) => dismissNotificationAsync(id)));
  },

  dismissAllDelivered: () => dismissAllNotificationsAsync(),
};
