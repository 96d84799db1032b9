import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { playSelectionHaptic } from '@/services/haptics';
import { pressButton } from '@test/actions/presses';
import { renderApp } from '@test/render/renderApp';

jest.mock('@/services/haptics');

function getSlider() {
  return screen.getByRole('adjustable', { name: 'Mood' });
}

function performActions(actionNames) {
  actionNames.forEach((actionName) =>
    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

beforeEach(async () => {
  await renderApp();
  await pressButton('Check in');
  playSelectionHaptic.mockClear();
});

it('starts unset', () => {
  expect(getSlider()).toHaveAccessibilityValue({ text: 'Not set' });
});

it('selects a pressed stop with its word and one haptic', async () => {
  await userEvent.press(screen.getByTestId('mood-stop-3'));

  expect(getSlider()).toHaveAccessibilityValue({ text: '3, Okay' });
  expect(playSelectionHaptic).toHaveBeenCalledTimes(1);
});

it('clears the value when its stop is pressed again', async () => {
  await userEvent.press(screen.getByTestId('mood-stop-3'));

  await userEvent.press(screen.getByTestId('mood-stop-3'));

  expect(getSlider()).toHaveAccessibilityValue({ text: 'Not set' });
});

it.each([
  [-50, 1],
  [240, 4],
  [900, 5],
])('snaps a drag to x=%i to the stop %i', async (x, expectedValue) => {
  await act(async () =>
    fireEvent(screen.getByTestId('mood-track'), 'layout', { nativeEvent: { layout: { width: 348 } } }),
  );

  await act(async () => fireGestureHandler(getByGestureTestId('mood-drag'), [{ x: 100 }, { x }]));

  expect(getSlider()).toHaveAccessibilityValue({ now: expectedValue });
});

it.each([
  [['increment'], '1, Very low'],
  [['increment', 'decrement'], 'Not set'],
  [Array(6).fill('increment'), '5, Very good'],
])('applies the screen-reader actions %j', (actionNames, expectedText) => {
  performActions(actionNames);

  expect(getSlider()).toHaveAccessibilityValue({ text: expectedText });
});
