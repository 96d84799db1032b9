import { pattern } from '../../matching/patterns';
import { captureSpan, createDetector } from '../createDetector';
import { findNameEnd } from '../names/findNameEnd';
import {
  followsAnyCue,
  followsPlacePrefix,
  precedesEponymNoun,
  precedesEverydayNoun,
  precedesPlaceNoun,
  startsCompoundEponym,
  startsFixedPhrase,
} from '../names/nameContexts';
import { canStartName, isTitledName, isUntitledName } from '../names/nameRules';
import { splitWords, type Word } from '../names/splitWords';
import type { PreparedText, TextRange } from '../types';

/** "initials JD", "initials are J.D.". */
const LABELLED_INITIALS = pattern`\binitials(?: (?:are|were))?:? (?!(?:on|in|of|and|are|to|for|at)\b)${captureSpan(pattern`[a-z](?:\.? ?[a-z]\b|[a-z]){1,2}`)}\b`;

/** "pt J.D.". */
const PATIENT_INITIALS = pattern`\b(?:pt|patient),? (?!d\.o\.[ab]|[ap]\.m|s\.o\.b|b\.p)${captureSpan(pattern`(?:[a-z]\.){2,3}`)}`;

/** "spelled S-M-I-T-H". */
const SPELLED_OUT = pattern`\b(?:spelled|spelt|name(?: is)?):? ${captureSpan(pattern`[a-z](?:[\s-][a-z]\b){2,24}`)}`;

const findInitials = createDetector({
  prefilter: pattern`initials|\b[a-z][\s.-][a-z]\b`,
  anywhere: [LABELLED_INITIALS, PATIENT_INITIALS, SPELLED_OUT],
});

/**
 * Whether the words name a place or a thing after a person: "St. Luke", "Thomas splint". Notes omit punctuation,
 * so the next word does not cancel a full name ("John Smith fx hip") or a cued one ("wife Maria ER nurse").
 */
function isNamedAfterPerson(firstWord: Word, lastWord: Word, text: string): boolean {
  const startsWithGivenName = firstWord.nameType === 'given';
  const canBePlace = !startsWithGivenName || !followsAnyCue(text, firstWord.start);
  for (let word: Word | undefined = firstWord; word && word.end <= lastWord.end; word = word.next) {
    const canBeEponym = !startsWithGivenName || word === firstWord;
    if (
      precedesEverydayNoun(text, word.end) ||
      (canBeEponym && precedesEponymNoun(text, word.end)) ||
      (canBePlace && precedesPlaceNoun(text, word.end))
    ) {
      return true;
    }
  }
  return followsPlacePrefix(text, firstWord.start);
}

/** The name can be the first word of the phrase ("Jim Beam") or the second ("Epstein-Barr"). */
function isInFixedPhrase(word: Word, text: string): boolean {
  return startsFixedPhrase(text, word.start) || startsCompoundEponym(text, (word.previous ?? word).start);
}

export function findNames(text: PreparedText): TextRange[] {
  const { originalCase, lowerCase } = text;
  const ranges = findInitials(text);
  let scannedOffset = 0;
  for (const word of splitWords(originalCase)) {
    if (word.start < scannedOffset || !canStartName(word)) {
      continue;
    }
    const hasTitle = isTitledName(word, lowerCase);
    if (hasTitle || isUntitledName(word, lowerCase)) {
      const lastWord = findNameEnd(word, lowerCase);
      scannedOffset = lastWord.end;
      const isPerson = hasTitle || !isNamedAfterPerson(word, lastWord, lowerCase);
      if (isPerson && !isInFixedPhrase(word, lowerCase)) {
        ranges.push({ start: word.start, end: lastWord.end });
      }
    }
  }
  return ranges;
}
