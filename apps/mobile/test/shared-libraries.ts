/**
 * A launch loads the app's own modules afresh. These it shares with the test instead: the renderer
 * must see the same React, a spy must be the one that the app calls, and loading them is slow.
 */
const SHARED = [
  'react',
  'react/jsx-runtime',
  'react/jsx-dev-runtime',
  'react-hook-form',
  'react-native-gesture-handler',
  'react-native-qrcode-svg',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-svg',
  'react-native-view-shot',
  '@hookform/resolvers/zod',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@school-transport/rules',
  '@school-transport/types',
  '@school-transport/ui',
  '@shopify/flash-list',
  'axios',
  'es-toolkit',
  'expo-constants',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linking',
  'expo-sharing',
  'expo-splash-screen',
  'expo-status-bar',
  'socket.io-client',
  'uuid',
  'zod',
];

/** React Native loads each export on first use, which inside a launch would make a second copy. */
const LAZY_EXPORTS = ['AppState', 'Dimensions', 'Platform', 'StyleSheet'];

export function shareLibraries() {
  const reactNative = require('react-native');
  for (const name of LAZY_EXPORTS) {
    Object.defineProperty(reactNative, name, { value: reactNative[name] });
  }
  for (const name of [...SHARED, 'react-native']) {
    const library = require(name);
    jest.doMock(name, () => library);
  }
}
