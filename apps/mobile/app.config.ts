import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Asthma Diary',
  slug: 'asthma-diary',
  scheme: 'asthma-diary',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.asthmadiary.app', supportsTablet: true },
  android: { package: 'org.asthmadiary.app', allowBackup: false },
  web: { output: 'single' },
  plugins: ['expo-router', ['expo-sqlite', { useSQLCipher: true }], 'expo-secure-store', 'expo-localization'],
};

export default config;
