import type { ExpoConfig } from 'expo/config';
import { version } from '../../package.json';

const config: ExpoConfig = {
  name: 'Asthma Diary',
  slug: 'asthma-diary',
  scheme: 'asthma-diary',
  version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.asthmadiary.app', supportsTablet: true },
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
    ],
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    'expo-notifications',
    './plugins/withoutIosBackup',
  ],
};

export default config;
