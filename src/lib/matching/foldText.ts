const NON_ASCII_CODE_UNIT = /[\u0080-\uffff]/g;
const ASCII_CHARACTER = /^[ -~]$/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Stands for a combining accent. It is a word character, so it does not end the word that it follows. */
export const ACCENT_FILLER = '_';

/** Characters without a Unicode decomposition, by their ASCII replacement. */
const VARIANTS_BY_REPLACEMENT = {
  "'": '‘’ʼ′´',
  '"': '“”„″',
  '-': '‐‑‒–—―−\u00ad',
  '.': '…',
  ' ': '\u200b\u200c\u200d\u200e\u200f\u202a\u202c\u202d\u2060\ufeff',
  a: 'æ',
  A: 'Æ',
  d: 'đð',
  D: 'ĐÐ',
  i: 'ı',
  l: 'ł',
  L: 'Ł',
  o: 'øœ',
  O: 'ØŒ',
  s: 'ß',
};

const REPLACEMENT_BY_VARIANT = new Map(
  Object.entries(VARIANTS_BY_REPLACEMENT).flatMap(([replacement, variants]) =>
    [...variants].map((variant) => [variant, replacement] as const),
  ),
);

function foldCharacter(character: string): string {
  const replacement =
    REPLACEMENT_BY_VARIANT.get(character) ?? character.normalize('NFKD').replace(COMBINING_MARKS, '');
  if (replacement === '') {
    return ACCENT_FILLER;
  }
  if (ASCII_CHARACTER.test(replacement)) {
    return replacement;
  }
  // A letter of another alphabet keeps only its case, so that a Greek or Cyrillic name is still a word.
  if (character !== character.toLowerCase()) {
    return 'Q';
  }
  return character === character.toUpperCase() ? character : 'q';
}

/**
 * Replaces accented letters, curly punctuation, special spaces and full-width digits with ASCII.
 * The result has the length of `text`, also after `toLowerCase`, so its offsets are valid in `text`.
 */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_CODE_UNIT, foldCharacter);
}
