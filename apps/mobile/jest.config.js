const UNCOMPILED_LIBRARIES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'phosphor-react-native',
  'standard-navigation',
];

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/../../packages/ui'],
    testMatch: ['**/apps/mobile/**/*.spec.ts?(x)', '**/packages/ui/src/**/*.spec.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_LIBRARIES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  // The tests kill the app without warning, so it has no chance to stop its timers.
  forceExit: true,
};
