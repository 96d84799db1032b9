import { AppShell } from '@/app/AppShell';

import { renderRoot } from './renderRoot';
import type { TestStoreOptions } from '../store/createTestStore';

/** Renders the whole app. By default, an onboarded user is signed in. */
export function renderApp(options: TestStoreOptions = {}) {
  return renderRoot(<AppShell />, options);
}
