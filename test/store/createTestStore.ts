import { setTimeout as sleep } from 'node:timers/promises';

import { api, type SyncResponse, type User } from '@/api/generated';
import type { DatabaseService } from '@/services/database';
import { openAccountStorage } from '@/store/account/accountStorage';
import { createAppStore } from '@/store/createAppStore';
import { startApp } from '@/store/lifecycle/thunks';
import { selectSessionStatus } from '@/store/session/selectors';
import { completeSignIn } from '@/store/session/thunks';
import { getPulledRows } from '@/store/sync/resolveSyncResponse';

import '../actions/emitAppState';
import { waitForState } from './waitForState';
import { buildSyncResponse, buildUser } from '../factories/records';
import { buildProEntitlement } from '../fakes/createFakeBilling';
import type { FakeServer } from '../fakes/createFakeServer';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { flushPromises } from '../fakes/fakeClock';

export interface TestStoreOptions {
  /** Null starts signed out. On a restart, the default is whatever session the device has stored. */
  user?: User | null;
  token?: string;
  isPro?: boolean;
  /** Stored on the device as already synced. */
  records?: Partial<SyncResponse['changes']>;
  /** Passing the services of an earlier store terminates that store and restarts on the same storage. */
  services?: FakeServices;
  server?: FakeServer;
}

/** The function that stops the running store of each simulated phone. */
const stopFunctions = new Map<DatabaseService, () => Promise<void>>();

export async function stopTestStores() {
  await Promise.all([...stopFunctions.values()].map((stopStore) => stopStore()));
  stopFunctions.clear();
  // A pending animation frame must run before Jest's teardown.
  await sleep(1);
}

afterEach(stopTestStores);

async function storeSyncedRecords(services: FakeServices, user: User, records: TestStoreOptions['records']) {
  const rows = getPulledRows(buildSyncResponse({ changes: records }));
  const { database } = await openAccountStorage(services, user.id);
  await database.runExclusive((tables) =>
    tables.writeSyncPage(rows, { cursor: 'cursor', lastSyncedAt: new Date().toISOString() }),
  );
  await database.close();
}

/** Starts the app's real store on fake services. */
export async function createTestStore(options: TestStoreOptions = {}) {
  const { services = createFakeServices(options.server), token = 'test-token', records } = options;
  const stopPreviousStore = stopFunctions.get(services.database);
  const { user = stopPreviousStore ? null : buildUser() } = options;
  await stopPreviousStore?.();
  if (options.isPro) {
    services.billing.setEntitlement(buildProEntitlement());
  }

  const store = createAppStore(services);
  const stopApp = store.dispatch(startApp());
  stopFunctions.set(services.database, async () => {
    await stopApp();
    // Cancels RTK Query's cache timers, which would keep Jest running.
    store.dispatch(api.util.resetApiState());
  });
  await waitForState(store, (state) => !['starting', 'loading'].includes(selectSessionStatus(state)));

  if (user !== null && selectSessionStatus(store.getState()) === 'signedOut') {
    if (records) {
      await storeSyncedRecords(services, user, records);
    }
    await store.dispatch(completeSignIn({ token, user }));
  }
  // The first sync ends here unless a stub delays it.
  await flushPromises();
  return { store, services, server: services.server };
}
