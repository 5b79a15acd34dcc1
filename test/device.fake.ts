import { version } from '../package.json';
import type { AppActivity, Device, DeviceLocale } from '../src/services/device';

export interface FakeDevice extends Device {
  locale: DeviceLocale;
  clipboardText: string | null;
  haptics: Parameters<Device['playHaptic']>[0][];
  settingsOpenCount: number;
  isSplashVisible: boolean;
  setActivity(activity: AppActivity): void;
}

export function createFakeDevice(locale?: Partial<DeviceLocale>): FakeDevice {
  const activityListeners = new Set<(activity: AppActivity) => void>();

  const device: FakeDevice = {
    appVersion: version,
    locale: { languageTags: ['en-GB'], currencyCode: 'EUR', ...locale },
    clipboardText: null,
    haptics: [],
    settingsOpenCount: 0,
    isSplashVisible: true,

    getLocale: () => device.locale,

    subscribeToActivity(listener) {
      activityListeners.add(listener);
      return () => void activityListeners.delete(listener);
    },

    setActivity(activity) {
      for (const listener of [...activityListeners]) listener(activity);
    },

    hideSplashScreen() {
      device.isSplashVisible = false;
    },

    async openSystemSettings() {
      device.settingsOpenCount += 1;
    },

    async copyText(text) {
      device.clipboardText = text;
    },

    playHaptic(kind) {
      device.haptics.push(kind);
    },
  };
  return device;
}
