import { emitAppState } from '@test/actions/emitAppState';
import { advanceClock, flushPromises, installFakeClock } from '@test/fakes/fakeClock';
import { createTestStore } from '@test/store/createTestStore';

import { selectHasWriteFailed } from './slice';
import { flushPersistedState } from './thunks';
import { selectSessionStatus } from '../session/selectors';
import { restoreSession } from '../session/thunks';
import { selectTextDraftCount, textDraftChanged } from '../textDrafts/slice';
import type { AppStore } from '../types';

installFakeClock();

function addThreeDrafts(store: AppStore) {
  for (const callId of ['first', 'second', 'third']) {
    const draft = { text: 'Long night', confirmedTexts: [], baseText: '' };
    store.dispatch(textDraftChanged({ key: `reflection:${callId}`, draft }));
  }
}

async function createDeviceWithThreeDrafts() {
  const { store, services } = await createTestStore();
  addThreeDrafts(store);
  await store.dispatch(flushPersistedState());
  return services;
}

describe('writing', () => {
  it('stores a change within half a second', async () => {
    const { store, services } = await createTestStore();

    addThreeDrafts(store);
    await advanceClock(500);
    const restarted = await createTestStore({ services });

    expect(selectTextDraftCount(restarted.store.getState())).toBe(3);
  });

  it.each(['background', 'inactive'])(
    'stores a change at once when the app state is %s',
    async (appState) => {
      const { store, services } = await createTestStore();

      addThreeDrafts(store);
      emitAppState(appState);
      const restarted = await createTestStore({ services });

      expect(selectTextDraftCount(restarted.store.getState())).toBe(3);
    },
  );

  it('stores a change at once when it happens in the background', async () => {
    const { store, services } = await createTestStore();
    emitAppState('background');

    addThreeDrafts(store);
    const restarted = await createTestStore({ services });

    expect(selectTextDraftCount(restarted.store.getState())).toBe(3);
  });

  it('reports a failed write', async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

    addThreeDrafts(store);
    await store.dispatch(flushPersistedState());

    expect(selectHasWriteFailed(store.getState())).toBe(true);
  });

  it('repeats a failed write at the next flush', async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
    addThreeDrafts(store);
    await advanceClock(500);

    await store.dispatch(flushPersistedState());
    const restarted = await createTestStore({ services });

    expect(selectTextDraftCount(restarted.store.getState())).toBe(3);
  });
});

describe('reading', () => {
  /** Runs `intercept` before each read of the drafts. */
  function interceptRead({ keyValueStorage }, intercept: () => Promise<unknown>) {
    const { getItem } = keyValueStorage;
    return jest.spyOn(keyValueStorage, 'getItem').mockImplementation(async (key: string) => {
      if (key.endsWith('textDrafts')) {
        await intercept();
      }
      return getItem(key);
    });
  }

  it('waits for a read that takes 6 s, and writes nothing meanwhile', async () => {
    const services = await createDeviceWithThreeDrafts();
    interceptRead(services, () => new Promise((resolve) => setTimeout(resolve, 6_000)));
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem');

    const [{ store }] = await Promise.all([createTestStore({ services }), advanceClock(6_000)]);

    expect(selectTextDraftCount(store.getState())).toBe(3);
    expect(setItem).not.toHaveBeenCalled();
  });

  it('writes nothing after a failed read', async () => {
    const services = await createDeviceWithThreeDrafts();
    interceptRead(services, () => Promise.reject(new Error('I/O error')));
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
    const { store } = await createTestStore({ services });

    addThreeDrafts(store);
    emitAppState('background');
    await flushPromises();

    expect(selectSessionStatus(store.getState())).toBe('storageError');
    expect(setItem).not.toHaveBeenCalled();
  });

  it('restores the stored state when a failed read is retried', async () => {
    const services = await createDeviceWithThreeDrafts();
    const failingRead = interceptRead(services, () => Promise.reject(new Error('I/O error')));
    const { store } = await createTestStore({ services });

    failingRead.mockRestore();
    await store.dispatch(restoreSession());

    expect(selectTextDraftCount(store.getState())).toBe(3);
  });
});
