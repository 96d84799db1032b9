import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/Services';
import type { AppStore } from '@/store/types';

interface StoreProviderProps {
  store: AppStore;
  services: Services;
  children: ReactNode;
}

export function StoreProvider({ store, services, children }: StoreProviderProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}
