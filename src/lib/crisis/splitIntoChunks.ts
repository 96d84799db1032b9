const MAX_CHUNK_LENGTH = 1_000;

/** A sentence with its terminator, or the next 500 characters of a longer sentence. */
const SENTENCE = /[^.!?\n]{0,499}[\s\S]/g;

/**
 * Splits text at sentence ends into chunks of at most MAX_CHUNK_LENGTH characters. Each chunk repeats the last
 * sentence of the one before it, so that a phrase across a boundary is whole in one of them.
 */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let currentChunk = '';
  let previousSentence = '';
  for (const sentence of text.match(SENTENCE) ?? []) {
    if (currentChunk.length + sentence.length > MAX_CHUNK_LENGTH) {
      chunks.push(currentChunk);
      currentChunk = previousSentence;
    }
    currentChunk += sentence;
    previousSentence = sentence;
  }
  return [...chunks, currentChunk];
}
