function addressIn({ release = false, setting = '', metro = '' }) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { hostUri: metro } }));
  jest.replaceProperty(globalThis, '__DEV__', !release);
  process.env.EXPO_PUBLIC_SERVER_URL = setting;
  return require('./server-address').serverAddress;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [{ metro: '192.168.1.20:8081' }, 'http://192.168.1.20:3000'],
  [{ metro: '[fd00::1]:8081' }, 'http://[fd00::1]:3000'],
  [{ metro: '192.168.1.20:8081', setting: 'http://laptop.test:4000/' }, 'http://laptop.test:4000'],
  [{ release: true, setting: ' https://bus.school.test/ ' }, 'https://bus.school.test'],
  [{ release: true, setting: 'http://bus.school.test' }, null],
  [{ release: true, metro: '192.168.1.20:8081' }, null],
])('with %j the server is %s', (build, address) => {
  expect(addressIn(build)).toBe(address);
});
