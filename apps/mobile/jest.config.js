const UNCOMPILED_LIBRARIES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  '@expo',
  'phosphor-react-native',
  'standard-navigation',
  'uuid',
];

/** Jest's sandbox is slow to look up a global, so each module is handed those most used. */
const sandboxInjectedGlobals = [
  'Array',
  'Error',
  'JSON',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'String',
];

/** The queue touches no React Native, so it is tested once, without loading any. */
const tripQueue = {
  displayName: 'queue',
  roots: ['<rootDir>/test/trip-queue'],
  sandboxInjectedGlobals,
};

function phone(platform, tests) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/../../packages/ui'],
    testMatch: [`**/apps/mobile/**/${tests}.ts?(x)`, `**/packages/ui/src/**/${tests}.tsx`],
    testPathIgnorePatterns: tripQueue.roots,
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transform: { '[.]po$': '<rootDir>/catalogue-transformer.js' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_LIBRARIES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
      '/node_modules/.+/lib/commonjs/.+[.]js$',
    ],
    sandboxInjectedGlobals,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

/** Every test runs as on iOS, and `*.phones.spec` as on Android too. */
module.exports = {
  projects: [tripQueue, phone('ios', '*.spec'), phone('android', '*.phones.spec')],
  testSequencer: './test-order.js',
  testTimeout: 120_000,
};
