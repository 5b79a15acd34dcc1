import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readLibraryFiles } from './library-files';
import { REPOSITORY_ROOT, runExpo } from './run-expo';

const RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];

let projectRoot: string;

beforeAll(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'paperdue-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install', '--platform', 'android'], projectRoot);
});

afterAll(() => rmSync(projectRoot, { recursive: true, force: true }));

function readSourceFile(relativePath: string): string {
  return readFileSync(path.join(projectRoot, 'android/app/src', relativePath), 'utf8');
}

/** Returns the attributes of each `tagName` element. */
function findElements(xml: string, tagName: string): Record<string, string>[] {
  return (xml.match(new RegExp(`<${tagName}\\s[^>]*>`, 'g')) ?? []).map((element) =>
    Object.fromEntries(
      [...element.matchAll(/([\w:]+)="([^"]*)"/g)].map(([, name, value]) => [name, value]),
    ),
  );
}

function findMainElements(tagName: string): Record<string, string>[] {
  return findElements(readSourceFile('main/AndroidManifest.xml'), tagName);
}

/** Applies the manifests from the lowest priority to the highest, as Gradle's merger does. */
function mergePermissions(buildType: 'debug' | 'release'): string[] {
  const manifests = [
    ...readLibraryFiles('android/src/main', /^AndroidManifest.*\.xml$/),
    readSourceFile('main/AndroidManifest.xml'),
    readSourceFile(`${buildType}/AndroidManifest.xml`),
  ];
  const permissions = new Set<string>();
  for (const element of manifests.flatMap((xml) => findElements(xml, 'uses-permission'))) {
    if (element['tools:node'] === 'remove') permissions.delete(element['android:name']);
    else permissions.add(element['android:name']);
  }
  return [...permissions].sort();
}

describe('permissions', () => {
  it('are only the used ones in a release build, without INTERNET', () => {
    expect(mergePermissions('release')).toEqual(RELEASE_PERMISSIONS);
  });

  it('include INTERNET in a debug build', () => {
    expect(mergePermissions('debug')).toContain('android.permission.INTERNET');
  });

  it('are each listed in docs/privacy.md', () => {
    const privacyDocument = readFileSync(path.join(REPOSITORY_ROOT, 'docs/privacy.md'), 'utf8');
    const shortNames = RELEASE_PERMISSIONS.map((name) => name.replace(/.*\./, ''));

    expect(shortNames.filter((name) => !privacyDocument.includes(`\`${name}\``))).toEqual([]);
  });

  it('limit WRITE_EXTERNAL_STORAGE to Android 9', () => {
    const declarations = findMainElements('uses-permission').filter(
      (element) => element['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );

    expect(declarations).toMatchObject([{ 'android:maxSdkVersion': '28' }]);
  });

  it.each([
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    'android.permission.READ_APP_BADGE',
  ])('exclude %s, which a Maven dependency merges in', (name) => {
    expect(findMainElements('uses-permission')).toContainEqual({
      'android:name': name,
      'tools:node': 'remove',
    });
  });

  it('do not make a camera a requirement for installation', () => {
    expect(findMainElements('uses-feature')).toContainEqual({
      'android:name': 'android.hardware.camera',
      'android:required': 'false',
    });
  });
});

describe('platform backup', () => {
  it('is turned off in the manifest', () => {
    expect(findMainElements('application')).toMatchObject([
      {
        'android:allowBackup': 'false',
        'android:fullBackupContent': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
      },
    ]);
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app storage from %s', (section) => {
    const rules = readSourceFile('main/res/xml/data_extraction_rules.xml');
    const sectionXml = rules.slice(rules.indexOf(`<${section}>`), rules.indexOf(`</${section}>`));
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];

    expect(findElements(sectionXml, 'exclude')).toEqual(
      expect.arrayContaining(domains.map((domain) => ({ domain, path: '.' }))),
    );
  });
});

describe('application', () => {
  it.each([
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'expo.modules.updates.ENABLED',
  ])('sets %s to false', (name) => {
    expect(findMainElements('meta-data')).toContainEqual({
      'android:name': name,
      'android:value': 'false',
    });
  });

  it('offers English, Romanian and German in the system language setting', () => {
    const locales = findElements(readSourceFile('main/res/xml/locales_config.xml'), 'locale');

    expect(locales.map((locale) => locale['android:name'])).toEqual(['en', 'ro', 'de']);
  });

  it('has a monochrome launcher icon', () => {
    expect(readSourceFile('main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  });

  it.each(['splashscreen_background', 'colorAccent'])('defines %s for dark mode', (name) => {
    expect(
      findElements(readSourceFile('main/res/values-night/colors.xml'), 'color'),
    ).toContainEqual({ name });
  });
});
