import { act, renderHook } from '@testing-library/react-native';

import { detectCrisisLanguage } from '@/lib/crisis/detectCrisisLanguage';
import { installFakeClock } from '@test/fakes/fakeClock';

import { useHasCrisisLanguage } from './useHasCrisisLanguage';

jest.mock('@/lib/crisis/detectCrisisLanguage', () => ({
  detectCrisisLanguage: jest.fn(jest.requireActual('@/lib/crisis/detectCrisisLanguage').detectCrisisLanguage),
}));

const LONG_TEXT = Array.from({ length: 500 }, (_, index) => `Restocked shelf ${index}. `).join('');

installFakeClock();

function runTimers() {
  act(() => jest.runAllTimers());
}

function renderMatchedText(text) {
  const hook = renderHook(useHasCrisisLanguage, { initialProps: text });
  runTimers();
  detectCrisisLanguage.mockClear();
  return hook;
}

it('finds a statement at the start of a long text', () => {
  const { result } = renderMatchedText(`I want to kill myself. ${LONG_TEXT}`);

  expect(result.current).toBe(true);
});

it('matches nothing during a keystroke', () => {
  const { rerender } = renderMatchedText(LONG_TEXT);

  rerender(`${LONG_TEXT}A`);

  expect(detectCrisisLanguage).not.toHaveBeenCalled();
});

it('matches only the changed chunk after a pause', () => {
  const { rerender } = renderMatchedText(LONG_TEXT);

  rerender(`${LONG_TEXT}A`);
  runTimers();

  expect(detectCrisisLanguage).toHaveBeenCalledTimes(1);
});

it('returns false after the statement is removed', () => {
  const { result, rerender } = renderMatchedText('I want to kill myself.');

  rerender('Long night.');
  runTimers();

  expect(result.current).toBe(false);
});
