import type { ReactElement } from 'react';

import { AppProviders } from '@/app/AppProviders';

import { renderRoot } from './renderRoot';
import type { TestStoreOptions } from '../store/createTestStore';

/** Renders one component with the store, theme, sheets and toasts, but without the navigator. */
export function renderWithStore(element: ReactElement, options: TestStoreOptions = {}) {
  return renderRoot(element, options, AppProviders);
}
