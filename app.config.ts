import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tailboard';
// Expo does not transpile the modules that this file imports, so these repeat src/constants/colors.ts.
const DARK_BACKGROUND_COLOR = '#141D1F';
const LIGHT_PRIMARY_COLOR = '#14706B';

const config: ExpoConfig = {
  name: 'Tailboard',
  slug: 'tailboard',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    // Encryption keys stay in the Keystore, so a restored backup would be unreadable.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND_COLOR,
    },
  },
  // The server's address is fixed at build time. The dev entry point derives its own.
  extra: { apiUrl: process.env.API_URL },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    'expo-secure-store',
    // Dark in both themes, so that opening the app at night never shows a bright screen.
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: DARK_BACKGROUND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT_PRIMARY_COLOR }],
  ],
};

export default config;
