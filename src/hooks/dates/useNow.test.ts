import { act, renderHook } from '@testing-library/react-native';

import { emitAppState } from '@test/actions/emitAppState';

import { useNow, useToday } from './useNow';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-22T23:59:40') });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('useNow', () => {
  it('updates at the next minute boundary', () => {
    const { result } = renderHook(useNow);

    act(() => jest.advanceTimersByTime(20_000));

    expect(result.current).toEqual(new Date('2027-01-23T00:00'));
  });

  it('updates on foreground without a timer', () => {
    const { result } = renderHook(useNow);
    jest.setSystemTime(new Date('2027-01-23T03:15:10'));

    act(() => emitAppState('active'));

    expect(result.current).toEqual(new Date('2027-01-23T03:15'));
  });
});

describe('useToday', () => {
  it('changes at local midnight', () => {
    const { result } = renderHook(useToday);

    act(() => jest.advanceTimersByTime(20_000));

    expect(result.current).toBe('2027-01-23');
  });
});
