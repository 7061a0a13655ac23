const path = require('node:path');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry/react-native',
  '@gorhom',
  '@shopify/flash-list',
  '@formatjs',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, 'mobile'),
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^axios$': require.resolve('axios'),
      '^lucide-react-native/icons/(.*)$': path.join(
        __dirname,
        'node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ),
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 30_000 };
