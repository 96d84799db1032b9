import { act } from '@testing-library/react-native';

import { pressControl } from '../actions/presses';
import { getPastTimestamp } from '../factories/wellness';
import { advanceClock, installFakeClock } from '../fakes/fakeClock';
import { renderApp } from '../render/renderApp';
import type { TestStoreOptions } from '../store/createTestStore';

const TRANSITION_MS = 500;

/** Each test of the enclosing block starts on TODAY at noon. */
export function installWellnessClock() {
  installFakeClock(new Date(getPastTimestamp(0, '12:00')));
}

export async function finishTransitions() {
  await act(() => advanceClock(TRANSITION_MS));
}

export async function renderWellnessTab(options: TestStoreOptions = {}) {
  const app = await renderApp(options);
  await pressControl('tab', 'Wellness');
  await finishTransitions();
  return app;
}
