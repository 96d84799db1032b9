import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Adds an idempotency key to the input of sendRequest. A retry of the same input repeats the key until a
 * success. Changed input gets another key, because the server would ignore the changes.
 */
export function useIdempotentRequest<Input extends { idempotency_key?: string | null }, Result>(
  sendRequest: (input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const keysByInputRef = useRef(new Map<string, string>());

  return async function sendWithKey(input) {
    const keysByInput = keysByInputRef.current;
    const serializedInput = JSON.stringify(input);
    const key = keysByInput.get(serializedInput) ?? randomUUID();
    keysByInput.set(serializedInput, key);
    const result = await sendRequest({ ...input, idempotency_key: key });
    keysByInput.clear();
    return result;
  };
}
