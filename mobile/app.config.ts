import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const APP_ID = 'com.keelway.app';
const LOCATION_USAGE =
  'Keelway reports the position of your vessel every 15 minutes during a voyage, so that shippers can follow their cargo.';
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// Both platforms verify a domain only over HTTPS, so a development server has none.
const apiHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;
// Must equal the server's relying party id, whose default is the same host.
const passkeyDomain = process.env.PASSKEY_DOMAIN ?? apiHost;
/** The links in mail. The server lists the same paths for iOS. */
const APP_LINK_PATHS = ['/join/', '/open/'];

const sentryOptions = {
  organization: process.env.SENTRY_ORG,
  project: process.env.SENTRY_PROJECT,
  url: process.env.SENTRY_URL,
};
// The plugin uploads source maps during a release build, which fails without a project.
const sentryPlugins: ExpoConfig['plugins'] = sentryOptions.project
  ? [['@sentry/react-native/expo', sentryOptions]]
  : [];

const config: ExpoConfig = {
  name: 'Keelway',
  slug: 'keelway',
  version: '0.1.0',
  scheme: 'keelway',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    es: './src/i18n/permissions/es.json',
    id: './src/i18n/permissions/id.json',
    pt: './src/i18n/permissions/pt.json',
    'zh-Hans': './src/i18n/permissions/zh.json',
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: [
      ...(passkeyDomain ? [`webcredentials:${passkeyDomain}`] : []),
      ...(apiHost ? [`applinks:${apiHost}`] : []),
    ],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // expo-task-manager schedules persisted jobs, which Android refuses without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Expo's template asks for it; only the development menu draws over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: apiHost
      ? APP_LINK_PATHS.map((pathPrefix) => ({
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host: apiHost, pathPrefix },
        }))
      : [],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#C9301C',
    },
  },
  extra: {
    hasGoogleMapsKey: {
      ios: Boolean(iosGoogleMapsApiKey),
      android: Boolean(androidGoogleMapsApiKey),
    },
  },
  plugins: [
    // The debug manifest overrides this, so that development builds reach a local server.
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    'expo-font',
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Keelway uses the camera to photograph cargo and ship’s papers that you attach to a record.',
        photosPermission:
          'Keelway uploads the photos that you choose as documents of a vessel, voyage or booking.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Keelway uses Face ID to unlock the app.' }],
    ['expo-localization', { supportedLocales: ['en', 'es', 'id', 'pt', 'zh-Hans'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#C9301C' }],
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: `${LOCATION_USAGE} “Always” keeps it working after the app is closed.`,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0C1016' },
      },
    ],
    ...sentryPlugins,
  ],
};

// Android's default of 6 MB would limit the offline queue to a few thousand entries.
export default withGradleProperties(config, (gradleConfig) => {
  const key = 'AsyncStorage_db_size_in_MB';
  gradleConfig.modResults = [
    ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
    { type: 'property', key, value: '64' },
  ];
  return gradleConfig;
});
