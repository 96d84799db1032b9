import type { SecureStorage } from '@/services/secureStorage';

const KEY_PREFIX = 'secure:';

/** Not encrypted: a browser has no keychain. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
