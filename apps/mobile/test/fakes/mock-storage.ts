import { device } from '../device';
import { asyncStorageModule, secureStoreModule } from './storage';

/** Gives the modules loaded from now on the device's disk and keychain, for as long as `alive`. */
export function mockStorage(alive: () => Promise<void>) {
  jest.doMock('@react-native-async-storage/async-storage', () =>
    asyncStorageModule(device.disk.connect(alive)),
  );
  jest.doMock('expo-sqlite/kv-store', () =>
    asyncStorageModule(device.disk.connect(alive, 'database/')),
  );
  jest.doMock('expo-secure-store', () => secureStoreModule(device.keychain.connect(alive)));
}
