import { sum } from 'd3-array';

import * as attemptTopics from './attemptTopics';
import * as benignContexts from './benignContexts';
import * as deathTopics from './deathTopics';
import * as riskTopics from './riskTopics';
import * as signals from './signals';
import { followsDenial, isAboutWriter } from '../attribution';
import { findPhrase } from '../findPhrase';

interface Concept {
  source: string;
  weight: number;
}

const MIN_SCORE = 3;
/** How many characters on each side of a topic belong to its passage: about one sentence. */
const PASSAGE_RADIUS = 80;
const SENTENCE_BREAK = /[.!?]/;

function assignWeight(weight: number, sources: string[]): Concept[] {
  return sources.map((source) => ({ source, weight }));
}

const TOPICS = [
  ...assignWeight(3, [
    deathTopics.OWN_DEATH,
    deathTopics.NONEXISTENCE,
    deathTopics.NO_FUTURE,
    deathTopics.SUICIDE,
    attemptTopics.PREPARATION,
    riskTopics.HOPELESSNESS,
    riskTopics.UNSPECIFIED_IDEATION,
  ]),
  ...assignWeight(2, [
    deathTopics.DEATH,
    deathTopics.ABSENCE,
    deathTopics.LIVING,
    attemptTopics.EUPHEMISM,
    riskTopics.MEANS,
    riskTopics.DANGEROUS_ACT,
    riskTopics.RECKLESSNESS,
    riskTopics.SELF_INJURY,
    riskTopics.FAREWELL,
    riskTopics.IMMINENCE,
    riskTopics.AFTERMATH,
    riskTopics.BURDEN,
  ]),
  ...assignWeight(1, [deathTopics.STAYING_ALIVE, attemptTopics.VAGUE_ACT, riskTopics.DANGEROUS_LOCATION]),
];

/** A denial does not cancel these: "I don't want to live", "not turning the wheel". */
const NEGATION_EXEMPT_TOPICS = [deathTopics.LIVING, riskTopics.DANGEROUS_ACT];

const SIGNALS = [
  ...assignWeight(2, [
    signals.FINALITY,
    signals.RESISTANCE,
    signals.TEMPTATION,
    signals.DELIBERATENESS,
    signals.OWNERSHIP,
  ]),
  ...assignWeight(1, [
    signals.WISH,
    signals.RELIEF,
    signals.INDIFFERENCE,
    signals.BENEFIT,
    signals.PLANNING,
    signals.RUMINATION,
    signals.INNER_VOICE,
    signals.RECURRENCE,
    signals.RELUCTANCE,
    signals.SELF_CONTEMPT,
    signals.SECRECY,
    signals.ACCESS,
  ]),
];

const BENIGN_CONTEXTS = [
  ...assignWeight(-2, [benignContexts.CALL, benignContexts.DAILY_LIFE]),
  ...assignWeight(-1, [benignContexts.WORK, benignContexts.THIRD_PARTY]),
];

const RISK_CONCEPTS = [...TOPICS, ...SIGNALS];

/** Each concept counts once, however often it occurs in `text`. */
function findConcepts(concepts: Concept[], text: string): Concept[] {
  return concepts.filter(({ source }) => findPhrase(source, text).length > 0);
}

function scorePassage({ 0: phrase, index, input }: RegExpExecArray): number {
  const end = index + phrase.length;
  const precedingText = input.slice(Math.max(0, index - PASSAGE_RADIUS), index);
  const followingText = input.slice(end, end + PASSAGE_RADIUS);
  const passage = precedingText + phrase + followingText;
  const sentence = [
    precedingText.split(SENTENCE_BREAK).at(-1),
    phrase,
    followingText.split(SENTENCE_BREAK)[0],
  ].join('');
  const riskConcepts = findConcepts(RISK_CONCEPTS, passage);
  // Weak concepts are frequent in ordinary entries: "I'm so tired, I want to sleep".
  if (riskConcepts.every(({ weight }) => weight === 1)) {
    return 0;
  }
  return sum([...riskConcepts, ...findConcepts(BENIGN_CONTEXTS, sentence)], ({ weight }) => weight);
}

function findOwnMentions(source: string, text: string): RegExpExecArray[] {
  return findPhrase(source, text).filter(
    (match) =>
      isAboutWriter(match) && (NEGATION_EXEMPT_TOPICS.includes(source) || !followsDenial(text, match.index)),
  );
}

/**
 * Whether the concepts around one of the writer's topics add up to MIN_SCORE. In "death sounds like rest", a topic (2)
 * and a signal (1) do. In "hope to disappear, to a cabin", the benign context cancels the topic.
 */
export function hasWarningSigns(text: string): boolean {
  return TOPICS.some(({ source }) =>
    findOwnMentions(source, text).some((match) => scorePassage(match) >= MIN_SCORE),
  );
}
