import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { readLibraryFiles } from './library-files';
import { REPOSITORY_ROOT, runExpo } from './run-expo';

const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let config: ExpoConfig;
let infoPlist: Record<string, unknown>;

beforeAll(() => {
  config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
  infoPlist = config.ios.infoPlist;
});

function readPermissionTexts(language: string): Record<string, string> {
  const localePath = path.join(REPOSITORY_ROOT, config.locales[language] as string);
  return JSON.parse(readFileSync(localePath, 'utf8')).ios;
}

describe('Info.plist', () => {
  it('has usage descriptions only for the camera, photos and Face ID', () => {
    // expo-dev-launcher adds the local network key, and a build phase strips it from releases.
    const expectedKeys = [...USAGE_KEYS, 'NSLocalNetworkUsageDescription'].sort();

    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(expectedKeys);
  });

  it("keeps the app's permission texts over the library defaults", () => {
    expect(infoPlist).toMatchObject(readPermissionTexts('en'));
  });

  it('declares English, Romanian and German', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'ro', 'de']);
  });

  it('declares no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it.each(['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])(
    'does not expose the documents directory through %s',
    (key) => {
      expect(infoPlist[key]).toBeFalsy();
    },
  );
});

describe('permission texts', () => {
  it.each(['ro', 'de'])('are all translated into %s', (language) => {
    const englishTexts = readPermissionTexts('en');
    const texts = readPermissionTexts(language);

    expect(USAGE_KEYS.filter((key) => !texts[key] || texts[key] === englishTexts[key])).toEqual([]);
  });
});

describe('entitlements', () => {
  it('are empty, so neither push nor iCloud is enabled', () => {
    expect(config._internal.modResults.ios.entitlements).toEqual({});
  });
});

describe('Expo.plist', () => {
  it('disables over-the-air updates', () => {
    expect(config._internal.modResults.ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });
});

describe('privacy manifest', () => {
  it('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('declares exactly the required reasons of the libraries', () => {
    const libraryReasons = ['ios', 'React', 'ReactCommon', 'third-party-podspecs']
      .flatMap((subdirectory) => readLibraryFiles(subdirectory, /\.xcprivacy$/))
      .flatMap((manifest) => manifest.match(/\b[0-9A-F]{4}\.\d\b/g) ?? []);
    const declaredReasons = config.ios.privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
      (apiType) => apiType.NSPrivacyAccessedAPITypeReasons,
    );

    expect(new Set(declaredReasons)).toEqual(new Set(libraryReasons));
  });
});

describe('Premium product id', () => {
  it('has a format that both stores accept', () => {
    expect(config.extra.premiumProductId).toMatch(/^[a-z0-9][a-z0-9._]{0,39}$/);
  });
});
