import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { z } from 'zod';
import { version } from './package.json';

// The native shell is drawn before any theme is loaded, so it repeats three of the theme's colours.
const INDIGO = '#3730A3';
const GROUND = { light: '#F4F6FB', dark: '#0B1120' };

const CAMERA_REASON = 'The camera reads the QR codes of buses and schools.';
const PHOTOS_REASON = 'A QR code can be read from a picture that you choose.';
const SAVING_REASON = 'A bus’s QR code can be saved to your photos.';

/** What libraries would add to the Android manifest and the app has no use for. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

const UPLOADER = 'com.google.android.datatransport.runtime';

/** What libraries would add to the Android manifest that leads to contact with Google. */
const GOOGLE_COMPONENTS = {
  service: [
    // ML Kit reads QR codes for expo-camera. With no backend to find, its usage reports are dropped.
    `${UPLOADER}.backends.TransportBackendDiscovery`,
    `${UPLOADER}.scheduling.jobscheduling.JobInfoSchedulerService`,
    // Has Play services download a photo picker. Without one, the system's file picker opens.
    'com.google.android.gms.metadata.ModuleDependencies',
  ],
  receiver: [`${UPLOADER}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
  // Has Play services download a scanner screen that the app never opens.
  'meta-data': ['com.google.mlkit.vision.DEPENDENCIES'],
};

const withoutGoogleComponents: ConfigPlugin = (base) =>
  withAndroidManifest(base, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const kind of ['service', 'receiver', 'meta-data'] as const) {
      const names = GOOGLE_COMPONENTS[kind];
      const others = (application[kind] ?? []).filter(
        ({ $ }) => !names.includes($['android:name']),
      );
      const removals = names.map((name) => ({
        $: { 'android:name': name, 'tools:node': 'remove' },
      }));
      application[kind] = [...others, ...removals];
    }
    return mod;
  });

const EXCLUDE_DATABASE = `    var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite")
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? databases.setResourceValues(noBackup)`;

/** expo-sqlite's folder holds children's names, and iOS would copy it to iCloud. */
const withoutDatabaseBackup: ConfigPlugin = (base) =>
  withAppDelegate(base, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'no-database-backup',
      comment: '//',
    }).contents;
    return mod;
  });

const settingsSchema = z.object({
  APP_NAME: z.string().trim().min(1).default('School Transport'),
  APP_ID: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'Write it like org.myschool.transport.')
    .default('org.example.schooltransport'),
  APP_BUILD_NUMBER: z.coerce.number().int().min(1).default(1),
});

const parsed = settingsSchema.safeParse(process.env);
if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
const settings = parsed.data;

const config: ExpoConfig = {
  name: settings.APP_NAME,
  slug: 'school-transport',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: settings.APP_ID,
    buildNumber: String(settings.APP_BUILD_NUMBER),
    // Save Image, in the share sheet, writes to the library on the app's behalf.
    infoPlist: { NSPhotoLibraryAddUsageDescription: SAVING_REASON },
  },
  android: {
    package: settings.APP_ID,
    versionCode: settings.APP_BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: INDIGO,
    },
  },
  web: { output: 'single', favicon: './public/icons/favicon.png' },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    // The system's photo picker asks for no permission, but the App Store refuses a build that
    // links the photo library and gives no reason.
    ['expo-image-picker', { photosPermission: PHOTOS_REASON, microphonePermission: false }],
    // The app turns its own layout round, for Arabic alone and with no restart.
    ['expo-localization', { supportsRTL: false }],
    // Its backup rules stay on: they keep stored data out of a phone-to-phone transfer, which
    // Android 12 and later make even when backup is off.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: GROUND.light,
        dark: { backgroundColor: GROUND.dark },
      },
    ],
  ],
};

export default withoutDatabaseBackup(withoutGoogleComponents(config));
