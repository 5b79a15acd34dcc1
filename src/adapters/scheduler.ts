import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';

import type { Scheduler } from '../services/scheduler';

import { REMINDER_CHANNEL_ID } from './notification-service';

/** A date that has passed when native code reads it throws on iOS and is dropped on Android. */
const MIN_LEAD_TIME_MS = 5000;

export const scheduler: Scheduler = {
  async schedule(id, fireAt, title, body) {
    const isDue = fireAt.getTime() - Date.now() < MIN_LEAD_TIME_MS;
    // On Android, an immediate notification leaves the alarm with the same identifier in place.
    if (isDue) await cancelScheduledNotificationAsync(id);
    await scheduleNotificationAsync({
      identifier: id,
      // iOS lists a date trigger as an interval, so `fireAt` travels in `data`.
      content: { title, body, sound: true, data: { fireAt: fireAt.toISOString() } },
      trigger: isDue
        ? { channelId: REMINDER_CHANNEL_ID }
        : { channelId: REMINDER_CHANNEL_ID, type: SchedulableTriggerInputTypes.DATE, date: fireAt },
    });
  },

  cancel: (id) => cancelScheduledNotificationAsync(id),

  async listScheduled() {
    const requests = await getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      fireAt: new Date(String(content.data?.fireAt)),
      title: content.title ?? '',
      body: content.body ?? '',
    }));
  },
};
