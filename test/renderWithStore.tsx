import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { StoreProvider } from '@/app/StoreProvider';

import { createTestStore, type TestStoreOptions } from './createTestStore';

/** Unmounts whatever the test rendered before, so that a second call simulates a restart. */
export async function renderWithStore(element: ReactElement, options: TestStoreOptions = {}) {
  await cleanupAsync();
  const { store, services, server } = await createTestStore(options);
  await renderAsync(element, {
    wrapper: ({ children }) => (
      <StoreProvider store={store} services={services}>
        {children}
      </StoreProvider>
    ),
  });
  return { store, services, server };
}
