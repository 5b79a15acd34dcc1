import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceLock } from '../services/device-lock';

const MAX_BLUR_INTENSITY = 1;

export const deviceLock: DeviceLock = {
  async authenticate(promptMessage) {
    // `isEnrolledAsync` counts biometrics only, and would report a phone with a PIN as open.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'success' : 'failure';
  },

  async setAppSwitcherProtection(isEnabled) {
    // Android has only FLAG_SECURE for this, which blocks screenshots too.
    if (Platform.OS === 'android') {
      // The library skips a repeated request, but a recreated Activity has lost the flag.
      await allowScreenCaptureAsync();
      if (isEnabled) await preventScreenCaptureAsync();
    } else if (isEnabled) await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    else await disableAppSwitcherProtectionAsync();
  },
};
