import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: 'https://api.keelway.example',
        GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
        GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
        SENTRY_ORG: 'acme',
        SENTRY_PROJECT: 'keelway',
      },
    },
  ),
);
const { infoPlist, entitlements } = config.ios;
const { manifest } = config._internal.modResults.android.manifest;
const application = manifest.application[0];

test('both platforms have the same identifier', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'com.keelway.app',
    'com.keelway.app',
  ]);
});

test('both platforms open keelway links', () => {
  expect(JSON.stringify(infoPlist.CFBundleURLTypes)).toContain('"keelway"');
  expect(JSON.stringify(application.activity[0]['intent-filter'])).toContain('"keelway"');
});

test('iOS associates passkeys and links with the host of the API', () => {
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'webcredentials:api.keelway.example',
    'applinks:api.keelway.example',
  ]);
});

test('Android opens only invitation and record links of that host', () => {
  const verifiedData = application.activity[0]['intent-filter']
    .filter(({ $ }) => $?.['android:autoVerify'] === 'true')
    .flatMap(({ data }) => data.map(({ $ }) => Object.values($)));

  expect(verifiedData).toEqual([
    ['https', 'api.keelway.example', '/join/'],
    ['https', 'api.keelway.example', '/open/'],
  ]);
});

test('every icon and splash image exists', () => {
  const { icon, android, plugins } = config;

  const assetPaths = JSON.stringify([icon, android, plugins]).match(/\.\/assets\/[^"]+/g);

  expect(assetPaths).toContain('./assets/splash-icon.png');
  expect(assetPaths.filter((file) => !existsSync(path.join(__dirname, file)))).toEqual([]);
});

test('source maps are uploaded to the configured Sentry project', () => {
  expect(config.plugins).toContainEqual([
    '@sentry/react-native/expo',
    { organization: 'acme', project: 'keelway' },
  ]);
});

test('each platform gets its own Maps key', () => {
  expect(infoPlist.GMSApiKey).toBe('ios-key');
  expect(JSON.stringify(application['meta-data'])).toContain('android-key');
});

test('neither platform allows cleartext traffic', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(application.$['android:usesCleartextTraffic']).toBe('false');
});

test('iOS reports location in the background', () => {
  expect(infoPlist.UIBackgroundModes).toContain('location');
});

test('iOS asks only for the permissions in use, each with its own text', () => {
  const ownText = expect.stringMatching(/^Keelway /);

  const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: ownText,
    NSFaceIDUsageDescription: ownText,
    NSLocationAlwaysAndWhenInUseUsageDescription: ownText,
    NSLocationWhenInUseUsageDescription: ownText,
    NSPhotoLibraryUsageDescription: ownText,
    // expo-dev-client removes this entry from release builds.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
  });
});

test.each(['es', 'id', 'pt', 'zh-Hans'])('every permission text has a %s translation', (locale) => {
  const { ios } = JSON.parse(readFileSync(path.join(__dirname, config.locales[locale]), 'utf8'));

  const keys = Object.keys(infoPlist).filter((key) => /^Keelway /.test(infoPlist[key]));

  expect(Object.keys(ios).sort()).toEqual(keys.sort());
});

test('the Android manifest asks only for the permissions in use', () => {
  const permissions = (manifest['uses-permission'] as { $: Record<string, string> }[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
