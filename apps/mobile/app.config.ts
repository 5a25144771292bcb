import type { ExpoConfig } from 'expo/config';
import { version } from '../../package.json';

const CAMERA = 'To scan a medicine pack, and to photograph a medicine or a document for your diary.';

const config: ExpoConfig = {
  name: 'Asthma Diary',
  slug: 'asthma-diary',
  scheme: 'asthma-diary',
  version,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'org.asthmadiary.app',
    supportsTablet: true,
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: 'org.asthmadiary.app',
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template and libraries ask for these; the app uses none. `npm run check:native` holds the list.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.ACCESS_FINE_LOCATION',
    ],
  },
  // Without an Expo project the app asks for no push token, and pollen alerts are local notifications.
  extra: { eas: { projectId: process.env.EXPO_PROJECT_ID } },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    'expo-notifications',
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your rough location is used to show the pollen near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA,
        photosPermission: 'To add a photo of a document or a medicine to your diary.',
        microphonePermission: false,
      },
    ],
    ['expo-camera', { cameraPermission: CAMERA, microphonePermission: false, recordAudioAndroid: false }],
    'expo-iap',
    [
      'react-native-ble-plx',
      // Up to Android 11 a scan needs fine location, which this plugin declares for those versions alone.
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'To take readings from your meter, scale or oximeter.',
      },
    ],
    './plugins/withoutIosBackup',
  ],
};

export default config;
