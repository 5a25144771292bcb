import type { ExpoConfig } from 'expo/config';
import { version } from '../../package.json';
import { ios as texts } from './locales/en.json';

const ACCENT = '#0B5FA5';

/** What reaches the server once there is an account. The device id is the push token. */
const COLLECTED = [
  'Health',
  'EmailAddress',
  'Name',
  'UserID',
  'DeviceID',
  'CoarseLocation',
  'PhotosorVideos',
  'OtherUserContent',
  'PurchaseHistory',
];

/** As the libraries' own manifests give them. Apple does not always read those of static pods. */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1', '0A2A.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

// Otherwise the released app would look for its server on the phone itself.
const isRelease = (process.env.EAS_BUILD_PROFILE ?? 'development') !== 'development';
if (isRelease && !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://'))
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the https:// address of the server.');

const config: ExpoConfig = {
  name: 'Asthma Diary',
  slug: 'asthma-diary',
  scheme: 'asthma-diary',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', de: './locales/de.json' },
  ios: {
    bundleIdentifier: 'org.asthmadiary.app',
    supportsTablet: true,
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: 'org.asthmadiary.app',
    adaptiveIcon: {
      foregroundImage: './assets/foreground.png',
      monochromeImage: './assets/foreground.png',
      backgroundColor: ACCENT,
    },
    allowBackup: false,
    // Android gives no push token without Firebase's settings.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template and libraries ask for these; the app uses none. `npm run check:native` holds the list.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  // Without an Expo project the app asks for no push token, and pollen alerts are local notifications.
  extra: { eas: { projectId: process.env.EXPO_PROJECT_ID } },
  web: { output: 'single' },
  plugins: [
    './plugins/withAndroidLimits',
    // Built with Xcode 27, an app without scenes is ended at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    ['expo-notifications', { icon: './assets/notification.png', color: ACCENT, defaultChannel: 'reminders' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#F3F6F8',
        dark: { image: './assets/splash.png', backgroundColor: '#0D151B' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: texts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never asked for. The library links Core Motion, and Apple refuses such an upload without a text.
        motionUsagePermission: texts.NSMotionUsageDescription,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: texts.NSCameraUsageDescription,
        photosPermission: texts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: texts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    'expo-iap',
    [
      'react-native-ble-plx',
      { neverForLocation: true, bluetoothAlwaysPermission: texts.NSBluetoothAlwaysUsageDescription },
    ],
    './plugins/withoutIosBackup',
  ],
};

export default config;
