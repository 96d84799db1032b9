import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** `npm run dev` serves the API and the bundle from one host, which is not `localhost` for a phone. */
export function getDevApiUrl(): string {
  const apiPort = process.env.EXPO_PUBLIC_API_PORT;
  if (Platform.OS === 'web') {
    // The browser tests store the address of their own server.
    return localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${apiPort}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${apiPort}`;
}
