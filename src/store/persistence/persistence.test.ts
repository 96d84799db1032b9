import { createTestStore } from '@test/createTestStore';
import { emitAppState } from '@test/emitAppState';
import { advanceClock, flushPromises, installFakeClock } from '@test/fakeClock';

import { selectHasWriteFailed } from './slice';
import { flushPersistedState } from './thunks';
import { preferencesChanged, selectPreferences } from '../preferences/slice';
import { selectSessionStatus } from '../session/selectors';
import { restoreSession } from '../session/thunks';

installFakeClock();

async function createDeviceWithDarkTheme() {
  const { store, services } = await createTestStore();
  store.dispatch(preferencesChanged({ theme: 'dark' }));
  await store.dispatch(flushPersistedState());
  return services;
}

describe('writing', () => {
  it('stores a change within half a second', async () => {
    const { store, services } = await createTestStore();

    store.dispatch(preferencesChanged({ theme: 'dark' }));
    await advanceClock(500);
    const restarted = await createTestStore({ services });

    expect(selectPreferences(restarted.store.getState()).theme).toBe('dark');
  });

  it.each(['background', 'inactive'])(
    'stores a change at once when the app state is %s',
    async (appState) => {
      const { store, services } = await createTestStore();

      store.dispatch(preferencesChanged({ theme: 'dark' }));
      emitAppState(appState);
      const restarted = await createTestStore({ services });

      expect(selectPreferences(restarted.store.getState()).theme).toBe('dark');
    },
  );

  it('reports a failed write', async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

    store.dispatch(preferencesChanged({ theme: 'dark' }));

    await expect(store.dispatch(flushPersistedState())).rejects.toThrow();
    expect(selectHasWriteFailed(store.getState())).toBe(true);
  });

  it('repeats a failed write at the next flush', async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
    store.dispatch(preferencesChanged({ theme: 'dark' }));
    await advanceClock(500);

    await store.dispatch(flushPersistedState());
    const restarted = await createTestStore({ services });

    expect(selectPreferences(restarted.store.getState()).theme).toBe('dark');
  });
});

describe('reading', () => {
  /** Runs `intercept` before each read of the preferences. */
  function interceptRead({ keyValueStorage }, intercept: () => Promise<unknown>) {
    const { getItem } = keyValueStorage;
    return jest.spyOn(keyValueStorage, 'getItem').mockImplementation(async (key: string) => {
      if (key.endsWith('preferences')) {
        await intercept();
      }
      return getItem(key);
    });
  }

  it('waits for a read that takes 6 s, and writes nothing meanwhile', async () => {
    const services = await createDeviceWithDarkTheme();
    interceptRead(services, () => new Promise((resolve) => setTimeout(resolve, 6_000)));
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem');

    const [{ store }] = await Promise.all([createTestStore({ services }), advanceClock(6_000)]);

    expect(selectPreferences(store.getState()).theme).toBe('dark');
    expect(setItem).not.toHaveBeenCalled();
  });

  it('writes nothing after a failed read', async () => {
    const services = await createDeviceWithDarkTheme();
    interceptRead(services, () => Promise.reject(new Error('I/O error')));
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
    const { store } = await createTestStore({ services });

    store.dispatch(preferencesChanged({ theme: 'light' }));
    emitAppState('background');
    await flushPromises();

    expect(selectSessionStatus(store.getState())).toBe('storageError');
    expect(setItem).not.toHaveBeenCalled();
  });

  it('restores the stored state when a failed read is retried', async () => {
    const services = await createDeviceWithDarkTheme();
    const failingRead = interceptRead(services, () => Promise.reject(new Error('I/O error')));
    const { store } = await createTestStore({ services });

    failingRead.mockRestore();
    await store.dispatch(restoreSession());

    expect(selectPreferences(store.getState()).theme).toBe('dark');
  });
});
