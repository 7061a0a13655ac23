import { execFileSync } from 'node:child_process';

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

test('passkeys are associated with the host of the API', () => {
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'webcredentials:api.keelway.example',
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
