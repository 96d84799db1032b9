import type { Word } from './splitWords';
import { NAME_PARTICLES } from '../vocabulary/generalWords';

const PARTICLES = new Set(NAME_PARTICLES);
const PRONOUNCEABLE = /^(?=.*[aeiouy]).{3}|^q+$/;
const AFTER_MODAL_VERB = /^(?:be|have|not|need|i|you|we)$/;
const SPACES = /^ {1,3}$/;

/** A listed name with no other meaning: "Maria", "Okafor". */
export function isDistinctName(word: Word): boolean {
  return word.nameType !== null && word.wordType === null;
}

/** In no list, and not an abbreviation: an unusual name, a word in another alphabet, or a typing error. */
export function isUnknownWord(word: Word): boolean {
  return word.nameType === null && word.wordType === null && PRONOUNCEABLE.test(word.key);
}

/** Could be a name in the right context: "Maria", "Rose", "Foley", or an unknown word. */
export function isPossibleName(word: Word): boolean {
  if (word.wordType === 'function') {
    // "Will" and "May"
    return (
      word.nameType === 'given' &&
      word.casing === 'capitalized' &&
      !AFTER_MODAL_VERB.test(word.next?.key ?? '')
    );
  }
  return word.nameType !== null || isUnknownWord(word);
}

/** Capitalized where grammar does not require it. */
export function isProperNoun(word: Word): boolean {
  return word.casing === 'capitalized' && !word.isSentenceStart;
}

export function isLetter(word: Word): boolean {
  return word.key.length === 1 && word.key >= 'a';
}

export function isParticle(word: Word): boolean {
  return PARTICLES.has(word.key);
}

/** Returns the next word if only spaces, a hyphen or the period of an initial come before it. */
export function getAdjacentWord(word: Word): Word | undefined {
  const separator = word.next?.separator ?? '';
  const isAbbreviation = (isLetter(word) || word.key === 'st') && (separator === '.' || separator === '. ');
  return isAbbreviation || separator === '-' || SPACES.test(separator) ? word.next : undefined;
}
