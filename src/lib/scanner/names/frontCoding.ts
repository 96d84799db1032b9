/**
 * Front coding halves the size of a sorted word list. Each word after the first is stored as one digit, the number
 * of leading letters that it shares with the previous word, and its remaining letters: ann, anna, anne is "ann3a3e".
 * A list is split into blocks, so that a lookup decodes one block and not the whole list.
 */
const MAX_PREFIX_LENGTH = 9;
const WORDS_PER_BLOCK = 48;
/** Sorts after the digit that ends a block's first word, and before any letter. */
const WORD_TERMINATOR = ':';

export type WordList = Pick<ReadonlySet<string>, 'has'>;

function encodeBlock([firstWord = '', ...laterWords]: string[]): string {
  let block = firstWord;
  let previousWord = firstWord;
  for (const word of laterWords) {
    let prefixLength = 0;
    while (prefixLength < MAX_PREFIX_LENGTH && word[prefixLength] === previousWord[prefixLength]) {
      prefixLength += 1;
    }
    block += `${prefixLength}${word.slice(prefixLength)}`;
    previousWord = word;
  }
  return block;
}

function decodeBlock(block: string): Set<string> {
  const words = new Set<string>();
  let word = '';
  for (const entry of `0${block}`.match(/\d[a-z]+/g) ?? []) {
    word = word.slice(0, Number(entry[0])) + entry.slice(1);
    words.add(word);
  }
  return words;
}

/** Binary search for the last block whose first word does not sort after `word`. */
function findBlockIndex(blocks: readonly string[], word: string): number {
  const searchKey = word + WORD_TERMINATOR;
  let low = 0;
  let high = blocks.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((blocks[middle] ?? '') < searchKey) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

export function encodeWordList(words: Iterable<string>): string[] {
  const sortedWords = [...new Set(words)].sort();
  const blocks: string[] = [];
  for (let index = 0; index < sortedWords.length; index += WORDS_PER_BLOCK) {
    blocks.push(encodeBlock(sortedWords.slice(index, index + WORDS_PER_BLOCK)));
  }
  return blocks;
}

/** `blocks` is the result of `encodeWordList`. Each block is decoded on its first lookup. */
export function createWordList(blocks: readonly string[]): WordList {
  const decodedBlocks = new Array<Set<string> | undefined>(blocks.length);
  return {
    has(word) {
      const index = findBlockIndex(blocks, word);
      decodedBlocks[index] ??= decodeBlock(blocks[index] ?? '');
      return decodedBlocks[index].has(word);
    },
  };
}
