import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceLock } from './device-lock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET));

test('unlocks a phone that has only a PIN, leaving the passcode fallback on', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  expect(await deviceLock.authenticate('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
});

test.each(['user_cancel', 'lockout', 'not_available'] as const)(
  'treats %s as a failure',
  async (error) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
    expect(await deviceLock.authenticate('Unlock')).toBe('failure');
  },
);

test('reports a phone without a passcode as unavailable', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
  expect(await deviceLock.authenticate('Unlock')).toBe('unavailable');
});

test.each([
  [true, ScreenCapture.enableAppSwitcherProtectionAsync, ScreenCapture.preventScreenCaptureAsync],
  [false, ScreenCapture.disableAppSwitcherProtectionAsync, ScreenCapture.allowScreenCaptureAsync],
] as const)(
  'sets protection to %s with the call that the platform has',
  async (isEnabled, ios, android) => {
    await deviceLock.setAppSwitcherProtection(isEnabled);
    expect(Platform.OS === 'ios' ? ios : android).toHaveBeenCalled();
  },
);

test('asks Android for the protection anew each time, for a recreated Activity', async () => {
  jest.clearAllMocks();
  await deviceLock.setAppSwitcherProtection(true);
  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});
