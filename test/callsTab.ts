import type { TestStoreOptions } from './createTestStore';
import { renderApp } from './renderApp';
import { pressControl } from './userActions';

/** The user is paid unless options say otherwise. */
export async function renderCallsSegment(segment: 'Analytics' | 'Skills', options: TestStoreOptions = {}) {
  const result = await renderApp({ isPro: true, ...options });
  await pressControl('tab', 'Calls');
  await pressControl('tab', segment);
  return result;
}
