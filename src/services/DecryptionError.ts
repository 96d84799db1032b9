/** Stored data exists, but the device's key does not decrypt it. Retrying cannot succeed. */
export class DecryptionError extends Error {
  name = 'DecryptionError';
}
