import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { AppState, Linking } from 'react-native';

import type { Device } from '../services/device';

// From a component this could come too late, after the first frame has hidden the splash screen.
void preventAutoHideAsync();

const HAPTICS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '',

  getLocale() {
    const locales = getLocales();
    return {
      languageTags: locales.map(({ languageTag }) => languageTag),
      currencyCode: locales[0].currencyCode,
    };
  },

  subscribeToActivity(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },

  hideSplashScreen: () => hide(),
  openSystemSettings: () => Linking.openSettings(),

  async copyText(text) {
    await setStringAsync(text);
  },

  playHaptic: (kind) => void HAPTICS[kind](),
};
