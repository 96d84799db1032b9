import { useEffect, useRef, useState } from 'react';

import { detectCrisisLanguage } from '@/lib/crisis/detectCrisisLanguage';
import { splitIntoChunks } from '@/lib/crisis/splitIntoChunks';

const DEBOUNCE_MS = 250;

/**
 * Matches text of any length without delaying keystrokes. One chunk takes longer than a frame on Hermes, so
 * matching waits for a pause in typing, handles one chunk for each task and skips the chunks that did not change.
 */
export function useHasCrisisLanguage(text: string): boolean {
  const [hasCrisisLanguage, setHasCrisisLanguage] = useState(false);
  const resultsByChunkRef = useRef(new Map<string, boolean>());

  useEffect(() => {
    const resultsByChunk = resultsByChunkRef.current;
    let timeoutId = setTimeout(() => matchNextChunk(splitIntoChunks(text)), DEBOUNCE_MS);

    function matchNextChunk(chunks: readonly string[]): void {
      const nextChunk = chunks.findLast((chunk) => !resultsByChunk.has(chunk));
      if (nextChunk !== undefined) {
        resultsByChunk.set(nextChunk, detectCrisisLanguage(nextChunk));
      }
      const hasMatch = chunks.some((chunk) => resultsByChunk.get(chunk));
      if (hasMatch || nextChunk === undefined) {
        setHasCrisisLanguage(hasMatch);
      } else {
        timeoutId = setTimeout(() => matchNextChunk(chunks));
      }
    }

    return () => clearTimeout(timeoutId);
  }, [text]);

  return hasCrisisLanguage;
}
