import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tailboard',
  slug: 'tailboard',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: [['expo-sqlite', { useSQLCipher: true }], 'expo-secure-store'],
};

export default config;
