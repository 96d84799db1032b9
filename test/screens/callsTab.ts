import { pressControl } from '../actions/presses';
import { createFakeServer } from '../fakes/createFakeServer';
import { renderApp } from '../render/renderApp';
import type { TestStoreOptions } from '../store/createTestStore';

type Segment = 'Analytics' | 'Skills';

/** The user is paid unless options say otherwise. */
export async function renderCallsSegment(segment: Segment, options: TestStoreOptions = {}) {
  const result = await renderApp({ isPro: true, ...options });
  await pressControl('tab', 'Calls');
  await pressControl('tab', segment);
  return result;
}

export function renderDuringFirstDownload(segment: Segment) {
  const server = createFakeServer();
  server.deferNextResponse('POST /sync');
  return renderCallsSegment(segment, { server });
}
