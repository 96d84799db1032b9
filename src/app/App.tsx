import { type ReactElement, useEffect, useState } from 'react';

import type { Services } from '@/services/Services';
import { createAppStore } from '@/store/createAppStore';
import { startApp } from '@/store/lifecycle/thunks';

import { AppShell } from './AppShell';
import { StoreProvider } from './StoreProvider';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    const stopApp = store.dispatch(startApp());
    return () => void stopApp();
  }, [store]);

  return (
    <StoreProvider store={store} services={services}>
      <AppShell />
    </StoreProvider>
  );
}
