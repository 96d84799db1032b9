import * as attemptTopics from './attemptTopics';
import * as benignContexts from './benignContexts';
import * as deathTopics from './deathTopics';
import * as riskTopics from './riskTopics';
import * as signals from './signals';
import { followsDenial, isAboutWriter } from '../attribution';
import { findPhrase, hasPhrase } from '../findPhrase';

const TOPICS = Object.entries({ ...attemptTopics, ...deathTopics, ...riskTopics });
const MODIFIERS = Object.entries({ ...signals, ...benignContexts });

/** A denial does not cancel these: "I don't want to live", "not turning the wheel". */
const NEGATION_EXEMPT_TOPICS = [deathTopics.LIVING, deathTopics.STAYING_ALIVE, riskTopics.DANGEROUS_ACT];

/** Returns the names of the topics in `sentence` that the writer neither denies nor attributes to another person. */
export function findTopics(sentence: string): string[] {
  return TOPICS.filter(([, source]) =>
    findPhrase(source, sentence).some(
      (match) =>
        isAboutWriter(match) &&
        (NEGATION_EXEMPT_TOPICS.includes(source) || !followsDenial(sentence, match.index)),
    ),
  ).map(([name]) => name);
}

/** Returns the names of the signals and benign contexts in `sentence`. */
export function findModifiers(sentence: string): string[] {
  return MODIFIERS.filter(([, source]) => hasPhrase(source, sentence)).map(([name]) => name);
}
