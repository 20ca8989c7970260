import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from '@expo/plist';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { run } from '../scripts/run';

const environment = {
  API_URL: 'https://account.example.com',
  APP_ID: 'com.example.account',
  CI: '1',
};
const expo = (command: string) => run(`npm exec -w apps/mobile -- expo ${command}`, environment);
const read = (path: string) => readFileSync(join('apps/mobile', path), 'utf8');
const readPlist = (path: string) =>
  (plist.default ?? plist).parse(read(`ios/ExampleMutual/${path}`));
const bundles = mkdtempSync(join(tmpdir(), 'insurance-bundles-'));

beforeAll(() => expo('prebuild --clean --no-install'));

afterAll(() => {
  for (const folder of ['apps/mobile/ios', 'apps/mobile/android', bundles]) {
    rmSync(folder, { recursive: true, force: true });
  }
});

test('iOS gives a reason, in both languages, for each permission that it uses and no other', () => {
  const info = readPlist('Info.plist');
  expect(info).toMatchObject({
    CFBundleDisplayName: 'Example Mutual',
    UILaunchStoryboardName: 'SplashScreen',
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    NSCameraUsageDescription: expect.stringContaining('claim'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('claim'),
    NSFaceIDUsageDescription: expect.stringContaining('unlocks'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('roadside'),
  });
  expect(info.UIBackgroundModes).toBeUndefined();

  // The development client adds one for the local network, and takes it out of release builds.
  const reasons = Object.keys(info).filter((key) => /(?<!LocalNetwork)UsageDescription$/.test(key));
  const inSpanish = read('ios/ExampleMutual/Supporting/es.lproj/InfoPlist.strings').match(/NS\w+/g);
  expect(reasons).toHaveLength(4);
  expect(inSpanish.toSorted()).toEqual(reasons.toSorted());
});

test('iOS takes pushes and links', () => {
  expect(readPlist('Info.plist').CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
    'com.example.account',
  );
  expect({ ...readPlist('ExampleMutual.entitlements') }).toEqual({
    'aps-environment': 'development',
    'com.apple.developer.associated-domains': ['applinks:account.example.com'],
  });
});

test('Android asks for what it uses and no more, takes links, and stays out of backups', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const permissions = [...manifest.matchAll(/android\.permission\.(\w+)"([^>]*)>/g)];
  const named = (isRemoved: boolean) =>
    permissions
      .filter(([, , rest]) => rest.includes('"remove"') === isRemoved)
      .map(([, name]) => name);

  expect(named(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    // For notifications.
    'VIBRATE',
    // The photo picker needs it up to Android 10.
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(named(true)).toEqual(expect.arrayContaining(['READ_MEDIA_IMAGES', 'SYSTEM_ALERT_WINDOW']));
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).not.toContain('usesCleartextTraffic="true"');
  expect(manifest).toMatch(
    /autoVerify="true"[^]*android:host="account.example.com" android:pathPrefix="\/pay"/,
  );
  expect(read('android/app/src/main/res/values/strings.xml')).toContain('>Example Mutual<');
});

test('both release builds keep the debugging tables out of the bundle, in a source map', () => {
  expect(read('ios/ExampleMutual.xcodeproj/project.pbxproj')).toContain(
    'SOURCEMAP_FILE = "$(SRCROOT)/main.jsbundle.map"',
  );
  // Android does so unless these flags are set.
  expect(read('android/app/build.gradle')).not.toMatch(/^\s*hermesFlags/m);
});

test('both phones get a Hermes bundle of under 5 MB', async () => {
  await expo(`export --platform ios --platform android --source-maps --output-dir ${bundles}`);
  for (const platform of ['ios', 'android']) {
    const folder = join(bundles, '_expo/static/js', platform);
    const [bundle, map] = readdirSync(folder).map((file) => join(folder, file));
    expect(bundle).toMatch(/\.hbc$/);
    expect(statSync(bundle).size, platform).toBeLessThan(5_000_000);

    const { sources } = JSON.parse(readFileSync(map, 'utf8'));
    expect(sources.filter((file) => file.includes('/react-hook-form/'))).toHaveLength(1);
  }
});
