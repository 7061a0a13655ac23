import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const APP_ID = 'com.keelway.app';

const config: ExpoConfig = {
  name: 'Keelway',
  slug: 'keelway',
  version: '0.1.0',
  scheme: 'keelway',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#C9301C',
    },
  },
  plugins: [
    'expo-font',
    'expo-localization',
    ['expo-notifications', { icon: './assets/adaptive-icon.png', color: '#C9301C' }],
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0C1016' },
      },
    ],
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
