import { renderHook } from '@testing-library/react-native';

import { OFFLINE_ERROR } from '@/api/errors';
import type { ReplyInput } from '@/api/generated';

import { useIdempotentRequest } from './useIdempotentRequest';

it.each([
  {
    title: 'repeats the key for the same input after a failure',
    hasFailed: true,
    body: 'Agreed',
    expectedKeyCount: 1,
  },
  {
    title: 'uses another key for changed input after a failure',
    hasFailed: true,
    body: 'Edited',
    expectedKeyCount: 2,
  },
  {
    title: 'uses another key for the same input after a success',
    hasFailed: false,
    body: 'Agreed',
    expectedKeyCount: 2,
  },
])('$title', async ({ hasFailed, body, expectedKeyCount }) => {
  const sendRequest = jest.fn((_input: ReplyInput) =>
    hasFailed ? Promise.reject(OFFLINE_ERROR) : Promise.resolve(),
  );
  const { result } = renderHook(() => useIdempotentRequest(sendRequest));
  await Promise.allSettled([result.current({ body: 'Agreed' })]);

  await Promise.allSettled([result.current({ body })]);

  const keys = new Set(sendRequest.mock.calls.map(([input]) => input.idempotency_key));
  expect(keys.size).toBe(expectedKeyCount);
});
