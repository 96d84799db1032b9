import { OTHER_PERSON } from './phraseParts';
import { joinTerms, compilePattern, createOffsetTest, pattern } from '../matching/patterns';

const SENTENCE_BREAK = /[.!?;]/;
const MAX_SUBJECT_DISTANCE = 120;

const WRITER = joinTerms('i, im, ive, id, ill, me, myself');
const WRITER_REFERENCE = compilePattern(pattern`\b(?:${WRITER}|my)\b`);
const SUBJECT = compilePattern(pattern`\b(?:${WRITER}|${OTHER_PERSON})\b`, 'g');

const NEGATION = joinTerms('not, never, dont, didnt, wont, wouldnt, havent, no, zero, denies, denied');

/** A negation after these denies nothing: "why not", "I can't promise I won't", "stay so I don't". */
const NON_DENIAL_PREFIX = joinTerms(`
  why, reasons?, trying, fighting, hard, hard time,
  (?:cant promise|(?:cant|wouldnt) say|(?:not|make) sure|if i said|why|so|hope|wish|pretend(?:ing)?) im?,
  (?:a|last|single) (?:day|night|shift|time)(?: \\w{1,9}){0,3} i`);

const DENIAL_LINK = joinTerms(`
  a, any, ever, once, (?:want|wanted|going|plans?|planning|desire|wish|(?:the )?urges?) to, had, have, having,
  been, feel, feeling, felt, call it, thinking, think (?:about|of), thoughts?, considered, intention, danger,
  sense, of, about, (?:suicide|suicidal|si|self harm) n?or`);

/** "I would never", "I don't want to", "denies any thoughts of". */
export const followsDenial = createOffsetTest(
  pattern`(?<=(?<!\b${NON_DENIAL_PREFIX} )\b${NEGATION}(?: ${DENIAL_LINK}){0,5} )`,
);

const ACQUAINTANCE = joinTerms(`
  partner, coworker, friend, buddy, roommate, student, medic, inmate, wife, husband, brother, sister,
  (?:step|grand)?(?:son|daughter), niece, nephew, cousin, mom, dad, mother, father, uncle, aunt`);

/** "her", "my partner is", "a friend might". Farther away, such a word is seldom the subject: "wife asleep, want to die". */
const followsAcquaintance = createOffsetTest(
  pattern`(?<=\b(?:his|her|their) |\b${ACQUAINTANCE}(?:s| is| was| has| might| may| keeps| died by)(?: be| been)?(?: having| feeling| [a-z]{3,12} (?:about|for|with))? )`,
);

export function hasWriterReference(text: string): boolean {
  return WRITER_REFERENCE.test(text);
}

/** A match without a subject counts as the writer's, because journal entries often leave out "I". */
export function isAboutWriter({ 0: phrase, index, input }: RegExpExecArray): boolean {
  if (followsAcquaintance(input, index) && !hasWriterReference(phrase)) {
    return false;
  }
  const precedingText = input.slice(Math.max(0, index - MAX_SUBJECT_DISTANCE), index);
  const nearestSubject = precedingText.split(SENTENCE_BREAK).at(-1)?.match(SUBJECT)?.at(-1);
  return nearestSubject === undefined || hasWriterReference(`${nearestSubject} ${phrase}`);
}
