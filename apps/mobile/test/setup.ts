import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { device as mockDevice, resetDevice } from './device';
import { listLayout as mockListLayout } from './fakes/list-layout';
import { mockStorage } from './fakes/mock-storage';
import './lean-react';
import './timers';

jest.mock('expo-audio', () => mockDevice.speaker.module);
jest.mock('expo-camera', () => mockDevice.camera.module);
jest.mock('expo-image-picker', () => mockDevice.camera.pickerModule);
jest.mock('expo-file-system', () => mockDevice.camera.filesModule);
jest.mock('@react-native-community/netinfo', () => mockDevice.netInfo.module);
jest.mock('react-native/Libraries/AppState/AppState', () => ({ default: mockDevice.appState }));
jest.mock('react-native-reanimated', () => require('./fakes/reanimated'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(() => null),
  openSettings: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => mockDevice.languages.map((languageCode) => ({ languageCode })),
}));
jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  ...mockListLayout,
}));
mockStorage(async () => {});

configure({ asyncUtilTimeout: 15_000 });
beforeEach(resetDevice);
