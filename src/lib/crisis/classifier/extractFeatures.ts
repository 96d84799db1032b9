import { pairs } from 'd3-array';

import { splitIntoWords } from './splitIntoWords';
import { RISK_CLASSES, SUBJECT_CLASSES } from './wordClasses';
import { findModifiers, findTopics } from '../concepts/findConcepts';

/** A sentence, or the whole words in the next 150 characters of a longer one. */
const SENTENCE = /\b\w[^.!?]{0,149}(?!\w)/g;

/** Pairs each class with its subject: "I want to die" has `Writer:Death`, and "he died" has `Other:Death`. */
function extractSubjectFeatures(classNames: string[]): string[] {
  const features: string[] = [];
  let subject = 'None';
  for (const className of classNames) {
    if (className in SUBJECT_CLASSES) {
      subject = className;
    } else {
      features.push(`${subject}:${className}`);
    }
  }
  return features;
}

/** Stems are in lower case (`want`), word classes are capitalized (`Wish`) and concepts are in upper case (`MEANS`). */
function extractSentenceFeatures(sentence: string): string[] {
  const words = splitIntoWords(sentence);
  const classNames = words.map(({ className }) => className).filter((className) => className !== undefined);
  const tokens = ['^', ...words.map(({ token }) => token), '$'];
  const topics = findTopics(sentence);
  const risks = [...topics, ...classNames.filter((className) => className in RISK_CLASSES)];
  const contexts = [
    ...findModifiers(sentence),
    ...classNames.filter((className) => !(className in RISK_CLASSES)),
  ];
  return [
    ...words.map(({ stem }) => stem),
    ...pairs(tokens, (token, nextToken) => `${token}+${nextToken}`),
    ...extractSubjectFeatures(classNames),
    ...risks,
    ...contexts,
    ...(topics.length > 0 ? ['Topic'] : []),
    // "I want" is in every journal, so a context has a second weight for sentences that name a risk.
    ...(risks.length > 0 ? ['Risk', ...contexts.map((context) => `Risk&${context}`)] : []),
  ];
}

/**
 * Returns the distinct features of each passage of `text`. A passage is one sentence or two adjacent ones.
 * `text` is the result of `removeExclusions`.
 */
export function extractFeatures(text: string): string[][] {
  const sentences = (text.match(SENTENCE) ?? []).map(extractSentenceFeatures);
  const sentencePairs = pairs(sentences, (features, nextFeatures) => [...features, ...nextFeatures]);
  return [...sentences, ...sentencePairs].map((features) => [...new Set(features)]);
}
