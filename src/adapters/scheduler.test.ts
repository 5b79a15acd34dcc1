import * as Notifications from 'expo-notifications';

import { scheduler } from './scheduler';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const NOW = new Date('2027-01-11T08:00:00Z');
const FIRE_AT = new Date('2027-03-16T08:00:00.250Z');

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
});

function getScheduledRequest() {
  return library.scheduleNotificationAsync.mock.calls[0][0];
}

test('schedules a future notification with a date trigger on the reminder channel', async () => {
  await scheduler.schedule('id', FIRE_AT, 'Passport', 'Expires');
  expect(getScheduledRequest().trigger).toEqual({
    type: 'date',
    date: FIRE_AT,
    channelId: 'reminders',
  });
});

test.each([-60_000, 0, 900])('delivers at once when fireAt is %d ms away', async (offsetMs) => {
  await scheduler.schedule('id', new Date(NOW.getTime() + offsetMs), 'Passport', 'Expires');
  expect(getScheduledRequest().trigger).toEqual({ channelId: 'reminders' });
});

test('cancels the pending notification that an immediate one replaces', async () => {
  await scheduler.schedule('id', NOW, 'Passport', 'Expires');
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id');
});

test('lists what was scheduled although the trigger comes back as an interval', async () => {
  await scheduler.schedule('id', FIRE_AT, 'Passport', 'Expires');
  const storedRequest = JSON.parse(JSON.stringify(getScheduledRequest()));
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...storedRequest, trigger: { type: 'timeInterval', seconds: 5_529_600 } },
  ]);
  expect(await scheduler.listScheduled()).toEqual([
    { id: 'id', fireAt: FIRE_AT, title: 'Passport', body: 'Expires' },
  ]);
});
