import { DecryptionError } from '@/services/DecryptionError';
import { createFakeStorage } from '@test/fakes/createFakeStorage';

import { createEncryptedStorage, generateHexKey } from './encryptedStorage';

function createStorages() {
  const plainStorage = createFakeStorage();
  return { plainStorage, storage: createEncryptedStorage(plainStorage, generateHexKey()) };
}

it('returns the value that was stored', async () => {
  const { storage } = createStorages();

  await storage.setItem('draft', 'Long night 🚑');

  expect(await storage.getItem('draft')).toBe('Long night 🚑');
});

it('stores no plaintext', async () => {
  const { storage, plainStorage } = createStorages();

  await storage.setItem('draft', 'pt John Smith');

  expect(Buffer.from(plainStorage.values.get('draft'), 'hex').includes('John Smith')).toBe(false);
});

it('uses a new nonce for each write', async () => {
  const { storage, plainStorage } = createStorages();

  await storage.setItem('first', 'same text');
  await storage.setItem('second', 'same text');

  expect(plainStorage.values.get('first')).not.toBe(plainStorage.values.get('second'));
});

it('rejects a read with another key', async () => {
  const { storage, plainStorage } = createStorages();
  await storage.setItem('draft', 'Long night');

  const result = createEncryptedStorage(plainStorage, generateHexKey()).getItem('draft');

  await expect(result).rejects.toBeInstanceOf(DecryptionError);
});

it('refuses a value that Android could not read back, and keeps the previous one', async () => {
  const { storage } = createStorages();
  await storage.setItem('draft', 'Long night');

  const result = storage.setItem('draft', 'x'.repeat(1_100_000));

  await expect(result).rejects.toBeInstanceOf(RangeError);
  expect(await storage.getItem('draft')).toBe('Long night');
});
