import { OTHER_PERSON } from './phraseParts';
import { joinTerms, compilePattern, createOffsetTest, pattern } from '../matching/patterns';

const SENTENCE_BREAK = /[.!?;]/;
const MAX_SUBJECT_DISTANCE = 120;

const WRITER = joinTerms('i, im, ive, id, ill, me, myself');
const WRITER_REFERENCE = compilePattern(pattern`\b(?:${WRITER}|my)\b`);
const SUBJECT = compilePattern(pattern`\b(?:${WRITER}|${OTHER_PERSON})\b`, 'g');

/** "I would never", "I don't", "denies". "Why not" and "I can't promise I won't" deny nothing. */
export const followsDenial = createOffsetTest(
  pattern`(?<=(?<!(?:why|reasons?|trying|hard|(?:cant promise|cant say|not sure) i) )\b${joinTerms('not, never, dont, didnt, wont, wouldnt, havent, no, denies, denied')}(?: (?:ever|want to|going to|had|have|having|been|any|plans? to|thinking|thoughts?|intention|of|about)){0,3} )`,
);

/** A match without a subject counts as the writer's, because journal entries often leave out "I". */
export function isAboutWriter({ 0: phrase, index, input }: RegExpExecArray): boolean {
  const precedingText = input.slice(Math.max(0, index - MAX_SUBJECT_DISTANCE), index);
  const nearestSubject = precedingText.split(SENTENCE_BREAK).at(-1)?.match(SUBJECT)?.at(-1);
  return nearestSubject === undefined || WRITER_REFERENCE.test(`${nearestSubject} ${phrase}`);
}
