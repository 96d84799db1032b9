/**
 * Front coding halves the size of a sorted word list. Each word is stored as one digit, the number of leading
 * letters that it shares with the previous word, and its remaining letters: ann, anna, anne is "0ann3a3e".
 */
const MAX_PREFIX_LENGTH = 9;

export function encodeWordList(words: Iterable<string>): string {
  let encodedList = '';
  let previousWord = '';
  for (const word of [...new Set(words)].sort()) {
    let prefixLength = 0;
    while (prefixLength < MAX_PREFIX_LENGTH && word[prefixLength] === previousWord[prefixLength]) {
      prefixLength += 1;
    }
    encodedList += `${prefixLength}${word.slice(prefixLength)}`;
    previousWord = word;
  }
  return encodedList;
}

export function decodeWordList(encodedList: string): Set<string> {
  const words = new Set<string>();
  let word = '';
  for (const entry of encodedList.match(/\d[a-z]+/g) ?? []) {
    word = word.slice(0, Number(entry[0])) + entry.slice(1);
    words.add(word);
  }
  return words;
}
