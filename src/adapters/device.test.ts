import { notificationAsync } from 'expo-haptics';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';

import { device } from './device';

jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Error: 'error' },
  notificationAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'ro-RO', currencyCode: 'RON' },
    { languageTag: 'en-GB', currencyCode: 'GBP' },
  ],
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));

test('keeps the splash screen from the moment of import', () => {
  expect(preventAutoHideAsync).toHaveBeenCalled();
});

test('reads the version from the app config', () => {
  expect(device.appVersion).toBe('1.2.3');
});

test('returns every language and the currency of the first locale', () => {
  expect(device.getLocale()).toEqual({ languageTags: ['ro-RO', 'en-GB'], currencyCode: 'RON' });
});

test('reports only the states of AppActivity', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  device.subscribeToActivity(listener);
  const emitState = addEventListener.mock.calls[0][1];
  emitState('unknown');
  emitState('background');
  expect(listener.mock.calls).toEqual([['background']]);
});

test('plays an error as notification feedback', () => {
  device.playHaptic('error');
  expect(notificationAsync).toHaveBeenCalledWith('error');
});
