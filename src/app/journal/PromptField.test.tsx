import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions/presses';
import { finishTransitions, installWellnessClock, renderWellnessTab } from '@test/screens/wellness';

installWellnessClock();

async function openPicker(isPro) {
  await renderWellnessTab({ isPro });
  await pressButton('New entry');
  await pressButton('Team');
}

function findPrompts() {
  return screen.findAllByRole('radio', { name: /\?$/ });
}

it.each([
  [5, false],
  [12, true],
])('lists %i prompts when isPro is %p', async (expectedCount, isPro) => {
  await openPicker(isPro);

  expect(await findPrompts()).toHaveLength(expectedCount);
});

it('returns from the Paywall to the unlocked prompts', async () => {
  await openPicker(false);

  await pressButton(/^7 more prompts/);
  await finishTransitions();
  await pressButton('Start free trial');

  expect(await findPrompts()).toHaveLength(12);
});
