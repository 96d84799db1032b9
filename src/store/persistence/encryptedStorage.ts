import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, bytesToUtf8, hexToBytes, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import { getRandomValues } from 'expo-crypto';

import { DecryptionError } from '@/services/DecryptionError';
import type { KeyValueStorage } from '@/services/keyValueStorage';

const KEY_BYTE_COUNT = 32;

/** Android writes a larger AsyncStorage value without error, but cannot read it back. */
const MAX_VALUE_LENGTH = 1_900_000;

function generateRandomBytes(byteCount = KEY_BYTE_COUNT): Uint8Array {
  return getRandomValues(new Uint8Array(byteCount));
}

export function generateHexKey(): string {
  return bytesToHex(generateRandomBytes(KEY_BYTE_COUNT));
}

/** Wraps `storage` so that each value is encrypted with XChaCha20-Poly1305 under a random nonce. */
export function createEncryptedStorage(storage: KeyValueStorage, hexKey: string): KeyValueStorage {
  const cipher = managedNonce(xchacha20poly1305, generateRandomBytes)(hexToBytes(hexKey));

  return {
    async getItem(key) {
      const ciphertext = await storage.getItem(key);
      if (ciphertext === null) {
        return null;
      }
      try {
        return bytesToUtf8(cipher.decrypt(hexToBytes(ciphertext)));
      } catch (error) {
        throw new DecryptionError(`hexKey does not decrypt the value of key=${key}`, { cause: error });
      }
    },

    async setItem(key, value) {
      const ciphertext = bytesToHex(cipher.encrypt(utf8ToBytes(value)));
      if (ciphertext.length > MAX_VALUE_LENGTH) {
        throw new RangeError(`length=${ciphertext.length} of key=${key} exceeds ${MAX_VALUE_LENGTH}`);
      }
      await storage.setItem(key, ciphertext);
    },

    removeItem: (key) => storage.removeItem(key),
  };
}
