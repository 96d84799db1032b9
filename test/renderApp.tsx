import { AppShell } from '@/app/AppShell';

import type { TestStoreOptions } from './createTestStore';
import { renderRoot } from './renderRoot';

/** Renders the whole app. By default, an onboarded user is signed in. */
export function renderApp(options: TestStoreOptions = {}) {
  return renderRoot(<AppShell />, options);
}
