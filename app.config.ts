// Lets the local config plugins be TypeScript modules that import each other.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import englishLocale from './assets/locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'com.paperdue.app';
const PREMIUM_PRODUCT_ID = 'com.paperdue.premium.annual';
/** Both stores need a higher number for every upload. */
const BUILD_NUMBER = 1;
const LANGUAGES = ['en', 'ro', 'de'];

/** The reasons that the privacy manifests of the linked libraries declare. */
const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Paperdue',
  slug: 'paperdue',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: '#1D1B18',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`]),
  ),
  updates: { enabled: false },
  extra: { premiumProductId: PREMIUM_PRODUCT_ID },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    infoPlist: { ...englishLocale.ios },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    // React Navigation handles the back button through the classic callback.
    predictiveBackGestureEnabled: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#1D1B18',
    },
  },
  plugins: [
    // Mods run in reverse order, so the plugins that undo a library's changes are listed first.
    './plugins/with-push-disabled.ts',
    './plugins/with-android-permissions.ts',
    './plugins/with-android-backup-exclusion.ts',
    './plugins/with-offline-android-release.ts',
    ['./plugins/with-android-accent-color.ts', { light: '#854400', dark: '#F4B15E' }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#E39A1E' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#F5F2EC',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0F0E0D' },
      },
    ],
    'react-native-document-scanner-plugin',
    'react-native-quick-crypto',
  ],
};

export default config;
