import type { User } from '@/api/generated';
import { saveRecords } from '@/store/records/thunks';

import { buildCall } from '../factories/records';
import { flushPromises } from '../fakes/fakeClock';
import { createTestStore } from '../store/createTestStore';

export async function createStoreWithQueuedCalls(user: User, callCount: number) {
  const { store, services, server } = await createTestStore({ user });
  server.setReachable(false);
  await store.dispatch(
    saveRecords(
      'calls',
      Array.from({ length: callCount }, () => buildCall()),
    ),
  );
  await flushPromises();
  server.setReachable(true);
  return { store, services, server };
}
