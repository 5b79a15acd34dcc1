import * as Notifications from 'expo-notifications';

import { notificationService } from './notification-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const [foregroundHandler] = library.setNotificationHandler.mock.calls[0];

beforeEach(() => jest.resetAllMocks());

function buildResponse(identifier: string, date: number) {
  return { notification: { date, request: { identifier } } } as Notifications.NotificationResponse;
}

function subscribeAfterLaunchTap() {
  library.getLastNotificationResponse.mockReturnValue(buildResponse('launch', 1));
  const listener = jest.fn();
  notificationService.subscribeToTaps(listener);
  return { listener, emitTap: library.addNotificationResponseReceivedListener.mock.calls[0][0] };
}

test('shows a banner in the foreground', async () => {
  expect(await foregroundHandler?.handleNotification({} as never)).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('gives the reminder channel the translated name', async () => {
  await notificationService.configureChannel('Erinnerungen');
  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'Erinnerungen',
    importance: 6,
  });
});

test.each([
  ['granted', true, true, 'granted'],
  ['undetermined', false, true, 'undetermined'],
  ['denied', false, true, 'undetermined'],
  ['denied', false, false, 'denied'],
  ['denied', true, true, 'denied'],
])(
  'maps status %s, granted %s and canAskAgain %s to %s',
  async (status, granted, canAskAgain, expected) => {
    library.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain } as never);
    expect(await notificationService.getPermission()).toBe(expected);
  },
);

test('reports denied when the Android channel is turned off', async () => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'granted', android: {} } as never);
  library.getNotificationChannelAsync.mockResolvedValue({ importance: 2 } as never);
  expect(await notificationService.getPermission()).toBe('denied');
});

test('reports the launch tap once when it also arrives as an event', () => {
  const { listener, emitTap } = subscribeAfterLaunchTap();
  emitTap(buildResponse('launch', 1));
  expect(listener.mock.calls).toEqual([['launch']]);
});

test('reports a tap on a later delivery of the same identifier', () => {
  const { listener, emitTap } = subscribeAfterLaunchTap();
  emitTap(buildResponse('launch', 2));
  expect(listener).toHaveBeenCalledTimes(2);
});

test('clears the stored response so that it is not delivered again', () => {
  subscribeAfterLaunchTap();
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
