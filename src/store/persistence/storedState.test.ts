import { createFakeStorage } from '@test/fakes/createFakeStorage';

import { readPersistedState } from './storedState';

function createStorageWithPreferences(version: number, state: object) {
  const storage = createFakeStorage();
  const value = JSON.stringify({ version: JSON.stringify(version), state: JSON.stringify(state) });
  storage.values.set('persist:user-id:preferences', value);
  return storage;
}

it('reads format version 1', async () => {
  const storage = createStorageWithPreferences(1, { theme: 'dark' });

  const { preferences } = await readPersistedState(storage, 'user-id');

  expect(preferences.theme).toBe('dark');
});

it('gives a field that is not stored its initial value', async () => {
  const storage = createStorageWithPreferences(1, {});

  const { preferences } = await readPersistedState(storage, 'user-id');

  expect(preferences.theme).toBe('system');
});

it('rejects a format version that it does not know', async () => {
  const storage = createStorageWithPreferences(99, { theme: 'dark' });

  await expect(readPersistedState(storage, 'user-id')).rejects.toThrow('version=99');
});
