import { act, renderHook } from '@testing-library/react-native';

import { advanceClock, installFakeClock } from '@test/fakes/fakeClock';
import '@test/actions/emitAppState';

import { useDayRange } from './useDayRange';

installFakeClock(new Date('2027-01-08T23:59'));

it('moves a preset forward at midnight', async () => {
  const { result } = renderHook(() => useDayRange('Last 90 days'));
  act(() => result.current.setRange({ firstDay: '2027-01-02', lastDay: '2027-01-08' }));

  await act(() => advanceClock(120_000));

  expect(result.current.range).toEqual({ firstDay: '2027-01-03', lastDay: '2027-01-09' });
});

it('keeps custom dates at midnight', async () => {
  const range = { firstDay: '2027-01-05', lastDay: '2027-01-08' };
  const { result } = renderHook(() => useDayRange('Last 90 days'));
  act(() => result.current.setRange(range));

  await act(() => advanceClock(120_000));

  expect(result.current.range).toEqual(range);
});
