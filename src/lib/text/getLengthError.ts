/** Returns a message for the user when text exceeds characterLimit. Counts code points, as the server does. */
export function getLengthError(text: string, characterLimit: number): string | undefined {
  // text.length is an upper bound of the code point count, and avoids iterating on every keystroke.
  const excessCount = text.length > characterLimit ? Array.from(text).length - characterLimit : 0;
  if (excessCount <= 0) {
    return undefined;
  }
  return `That's ${excessCount.toLocaleString('en-US')} over the limit of ${characterLimit.toLocaleString('en-US')} characters.`;
}
