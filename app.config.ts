import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tailboard';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 2;
// Expo does not transpile the modules that this file imports, so these repeat src/constants/colors.ts.
const DARK_BACKGROUND_COLOR = '#141D1F';
const LIGHT_PRIMARY_COLOR = '#14706B';

/**
 * Libraries and Expo's template request these, and no feature uses them. DETECT_SCREEN_CAPTURE must stay:
 * expo-screen-capture registers a callback that requires it at start-up on Android 14.
 */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** The server's address is fixed at build time. The dev entry point derives its own. */
function readApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL?.trim().replace(/\/+$/, '');
  if (!apiUrl && process.env.NODE_ENV !== 'production') {
    return undefined;
  }
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL=${apiUrl ?? ''} must be an HTTPS address, such as https://api.example.com`);
  }
  return apiUrl;
}

/** Adds the native settings to app.json, which the dev entry point shares. */
export default function createConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  return {
    ...config,
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID, buildNumber: String(BUILD_NUMBER) },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      // Encryption keys stay in the Keystore, so a restored backup would be unreadable.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: DARK_BACKGROUND_COLOR,
      },
    },
    extra: { apiUrl: readApiUrl() },
    plugins: [
      ['expo-sqlite', { useSQLCipher: true }],
      'expo-secure-store',
      // Under a right-to-left system language, Android would mirror slider stops and chart labels, but not
      // touch positions and chart drawings.
      ['expo-localization', { supportsRTL: false }],
      ['expo-local-authentication', { faceIDPermission: 'Tailboard uses Face ID to unlock your logbook.' }],
      // Dark in both themes, so that opening the app at night never shows a bright screen.
      [
        'expo-splash-screen',
        { image: './assets/splash.png', imageWidth: 200, backgroundColor: DARK_BACKGROUND_COLOR },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT_PRIMARY_COLOR }],
    ],
  };
}
