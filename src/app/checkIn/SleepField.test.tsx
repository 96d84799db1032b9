import { screen, userEvent } from '@testing-library/react-native';
import * as Localization from 'expo-localization';

import { selectCheckIns } from '@/store/records/selectors';
import { pressButton } from '@test/actions/presses';
import { renderApp } from '@test/render/renderApp';

async function typeSleepHours(text) {
  const { store } = await renderApp();
  await pressButton('Check in');
  await userEvent.type(screen.getByLabelText('Hours of sleep'), text);
  return () => selectCheckIns(store.getState());
}

it.each([
  ['1,5', 'de-DE', ','],
  ['1.5', 'de-DE', ','],
  ['1,5', 'en-US', '.'],
  ['1.5', 'en-US', '.'],
])('saves %s as 1.5 hours under %s', async (text, languageTag, decimalSeparator) => {
  jest.spyOn(Localization, 'getLocales').mockReturnValue([{ languageTag, decimalSeparator }]);
  const getCheckIns = await typeSleepHours(text);

  await pressButton('Save check-in');

  expect(getCheckIns()).toMatchObject([{ sleep_hours: 1.5 }]);
});

it('steps from a typed value', async () => {
  await typeSleepHours('1,5');

  await pressButton('Increase sleep');

  expect(screen.getByLabelText('Hours of sleep')).toHaveDisplayValue('2');
});

it('refuses to save while the typed value is out of range', async () => {
  const getCheckIns = await typeSleepHours('75');

  await pressButton('Save check-in');

  expect(screen.getByText('Sleep must be between 0 and 24 hours.')).toBeOnTheScreen();
  expect(getCheckIns()).toEqual([]);
});
