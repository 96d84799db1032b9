import { cleanupAsync, configure, renderAsync } from '@testing-library/react-native';
import { type ElementType, Fragment, type ReactElement } from 'react';

import { StoreProvider } from '@/app/StoreProvider';

import { createTestStore, type TestStoreOptions } from '../store/createTestStore';

// Mounting a screen can exceed the default of one second on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

/** Unmounts whatever the test rendered before, so that a second call simulates a restart. */
export async function renderRoot(
  element: ReactElement,
  options: TestStoreOptions,
  Providers: ElementType = Fragment,
) {
  await cleanupAsync();
  const { store, services, server } = await createTestStore(options);
  await renderAsync(element, {
    wrapper: ({ children }) => (
      <StoreProvider store={store} services={services}>
        <Providers>{children}</Providers>
      </StoreProvider>
    ),
  });
  return { store, services, server };
}
