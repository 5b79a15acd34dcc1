import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidFile } from './with-android-file';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`;

/**
 * Removes the permissions that Metro and the developer overlay need. Gradle merges this manifest
 * into every release build and no debug build, so the result depends on no environment variable.
 */
const withOfflineAndroidRelease: ConfigPlugin = (config) =>
  withAndroidFile(config, {
    relativePath: 'app/src/release/AndroidManifest.xml',
    content: RELEASE_MANIFEST,
  });

export default withOfflineAndroidRelease;
