import { CONTEXT_CLASSES, FREQUENT_WORDS, RISK_CLASSES, SUBJECT_CLASSES } from './wordClasses';
import { splitTerms } from '../../matching/patterns';

export interface Word {
  stem: string;
  className: string | undefined;
  /** Stands for the word in a pair: its class, the stem of a frequent word, or `Rare`. */
  token: string;
}

const INFLECTION = /^(\w{3,}?)(?:ing|(?<!e)ed|es|(?<!s)s|e)$/;
const DOUBLED_ENDING = /^(\w{2,}(\w))\2$/;

/** Without its ending, each of these would be another word: "not", "her", "scar", "plan", "min". */
const UNSTEMMED_WORDS = new Set(
  splitTerms(`
    note, notes, noted, here, scare, scares, scared, scaring, plane, planes, mine, kidding, wedding, pile, piles,
    piled, piling`),
);

/** Gives the regular inflections of a word one form: "cuts" and "cutting" are "cut", "hope" and "hoped" are "hop". */
function stemWord(word: string): string {
  return UNSTEMMED_WORDS.has(word) ? word : word.replace(INFLECTION, '$1').replace(DOUBLED_ENDING, '$1');
}

const CLASS_NAME_BY_STEM = new Map(
  Object.entries({ ...RISK_CLASSES, ...SUBJECT_CLASSES, ...CONTEXT_CLASSES }).flatMap(([className, words]) =>
    splitTerms(words).map((word) => [stemWord(word), className] as const),
  ),
);

const FREQUENT_STEMS = new Set(splitTerms(FREQUENT_WORDS).map(stemWord));

function parseWord(word: string): Word {
  const stem = stemWord(word);
  const className = CLASS_NAME_BY_STEM.get(stem);
  return { stem, className, token: className ?? (FREQUENT_STEMS.has(stem) ? stem : 'Rare') };
}

export function splitIntoWords(sentence: string): Word[] {
  return (sentence.match(/[a-z]{1,20}/g) ?? []).map(parseWord);
}
