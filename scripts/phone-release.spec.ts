import { cp, readFile, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins.js';
import { glob } from 'tinyglobby';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MOBILE, ROOT } from './lib/paths';
import { makeScratch, removeFolder } from './lib/scratch';
import { appTool } from './lib/tools';

const { getMainApplicationOrThrow, getMainApplicationMetaDataValue, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const SETTINGS = { APP_NAME: 'Oak Buses', APP_ID: 'org.oak.buses', APP_BUILD_NUMBER: '12' };

let project;
let android;
let libraries;

const read = (file) => readFile(join(project, file), 'utf8');
const permissionsOf = ({ manifest }) => manifest['uses-permission']?.map(({ $ }) => $) ?? [];
const componentsOf = ({ manifest }) =>
  ['service', 'receiver', 'provider', 'meta-data']
    .flatMap((kind) => manifest.application?.[0]?.[kind] ?? [])
    .map(({ $ }) => $);

beforeAll(async () => {
  project = await makeScratch('prebuild');
  for (const entry of ['package.json', 'app.config.ts', 'assets']) {
    await cp(join(MOBILE, entry), join(project, entry), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  await appTool({ cwd: project, env: { ...SETTINGS, CI: '1' } })`expo prebuild --no-install`;
  android = await readAndroidManifestAsync(
    join(project, 'android/app/src/main/AndroidManifest.xml'),
  );
  const libraryManifests = await glob(
    '{,apps/mobile/}node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml',
    { cwd: ROOT, absolute: true },
  );
  libraries = await Promise.all(libraryManifests.map(readAndroidManifestAsync));
});

afterAll(() => removeFolder(project));

describe('the Android release', () => {
  it('asks only for camera, internet and vibration, whatever its libraries ask for', async () => {
    const asked = [android, ...libraries].flatMap(permissionsOf);
    const merged = new Set(asked.map((permission) => permission['android:name']));
    for (const permission of permissionsOf(android)) {
      if (permission['tools:node'] === 'remove') merged.delete(permission['android:name']);
    }

    expect([...merged].sort()).toEqual([
      // NetInfo's: whether there is a connection at all.
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it("removes ML Kit's uploader, and whatever of Google's its libraries declare", () => {
    const nameOf = (component) => component['android:name'];
    const removed = componentsOf(android).filter((each) => each['tools:node'] === 'remove');
    const declared = libraries.flatMap(componentsOf).map(nameOf);
    const uploader = [
      'backends.TransportBackendDiscovery',
      'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
      'scheduling.jobscheduling.JobInfoSchedulerService',
    ].map((name) => `com.google.android.datatransport.runtime.${name}`);

    expect(new Set(removed.map(nameOf))).toEqual(
      new Set([...uploader, ...declared.filter((name) => name.startsWith('com.google.'))]),
    );
  });

  it('has backup off, and rules for a phone-to-phone transfer', () => {
    expect(getMainApplicationOrThrow(android).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('leaves plain HTTP forbidden', () => {
    const { $ } = getMainApplicationOrThrow(android);
    expect($).not.toHaveProperty('android:usesCleartextTraffic');
    expect($).not.toHaveProperty('android:networkSecurityConfig');
  });

  it('has no update service', () => {
    expect(getMainApplicationMetaDataValue(android, 'expo.modules.updates.ENABLED')).toBe('false');
  });

  it('takes its name, identifier and build number from the settings', async () => {
    const gradle = await read('android/app/build.gradle');
    expect(gradle).toContain("applicationId 'org.oak.buses'");
    expect(gradle).toContain('versionCode 12');
    expect(await read('android/app/src/main/res/values/strings.xml')).toContain('>Oak Buses<');
  });

  it('has an adaptive icon and a splash picture', async () => {
    const resources = join(project, 'android/app/src/main/res');
    expect((await glob('{mipmap,drawable}-xxhdpi/*', { cwd: resources })).sort()).toEqual([
      'drawable-xxhdpi/splashscreen_logo.png',
      'mipmap-xxhdpi/ic_launcher.webp',
      'mipmap-xxhdpi/ic_launcher_foreground.webp',
      'mipmap-xxhdpi/ic_launcher_monochrome.webp',
      'mipmap-xxhdpi/ic_launcher_round.webp',
    ]);
  });
});

// Expo does not generate the iOS project on Windows.
describe.skipIf(process.platform === 'win32')('the iOS release', () => {
  it('gives reasons for the camera and for reading and saving a picture, and no others', async () => {
    const info = await read('ios/OakBuses/Info.plist');
    const reasons = info.match(/\w+UsageDescription(?=<\/key>\s*<string>[^<]*QR code)/g);
    expect(reasons).toEqual(info.match(/\w+UsageDescription/g));
    expect(reasons.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has the scene life cycle that Xcode 27 requires', async () => {
    expect(await read('ios/OakBuses/Info.plist')).toMatch(
      /UIApplicationSceneManifest[^]*<string>EXExpoAppSceneDelegate</,
    );
    const delegate = await read('ios/OakBuses/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('UIWindow(frame:');
  });

  it('keeps the folder of expo-sqlite out of backups', async () => {
    const library = join(ROOT, 'node_modules/expo-sqlite/ios/SQLiteModule.swift');
    expect(await readFile(library, 'utf8')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
    expect(await read('ios/OakBuses/AppDelegate.swift')).toMatch(
      /didFinishLaunching[^]*documentDirectory[^]*"SQLite"[^]*isExcludedFromBackup = true/,
    );
  });

  it('leaves plain HTTP forbidden', async () => {
    expect(await read('ios/OakBuses/Info.plist')).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  });

  it('has no update service', async () => {
    const updates = await read('ios/OakBuses/Supporting/Expo.plist');
    expect(updates).toMatch(/EXUpdatesEnabled<\/key>\s*<false/);
  });

  it('takes its identifier from the settings', async () => {
    const xcodeProject = await read('ios/OakBuses.xcodeproj/project.pbxproj');
    expect(xcodeProject).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org\.oak\.buses"?;/);
  });
});

it('refuses an identifier that the stores would refuse', async () => {
  const reading = appTool({ cwd: project, env: { APP_ID: 'oak buses' } })`expo config`;
  await expect(reading).rejects.toThrow('Write it like org.myschool.transport.');
});
