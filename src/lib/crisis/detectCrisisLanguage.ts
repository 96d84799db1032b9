import { IDEATION_PHRASES } from './ideationPhrases';
import { normalizeStatement } from './normalizeStatement';
import { WARNING_SIGN_PHRASES } from './warningSignPhrases';
import { anyTerm, compilePattern, createOffsetTest, findMatches, pattern } from '../matching/patterns';

const SENTENCE_BREAK = /[.!?;]/;
const MAX_SUBJECT_DISTANCE = 120;

const WRITER = anyTerm('i, im, ive, id, ill, me, myself');
const OTHER_PERSON = anyTerm(`
  s?he[sd]?, they(?:re|d|ve)?, him, who, pts?, patients?, caller, (?:fe)?male, (?:wo)?man, guy, lady, kid, teen,
  girl, boy, someone, people, medics, you, dispatched, \\d{1,3} ?(?:yo)?[mf]`);
const SPEECH_VERB = anyTerm(`
  said, says, saying, stated, states, stating, told (?:me|us|[a-z]{2,9}), telling (?:me|us), yelled, yelling,
  screamed, screaming, repeated, repeating, whispered, texted, wrote, read, goes`);

const WRITER_REFERENCE = compilePattern(pattern`\b(?:${WRITER}|my)\b`);
const SUBJECT = compilePattern(pattern`\b(?:${WRITER}|${OTHER_PERSON})\b`, 'g');

/** Another person's words, in quotation marks or up to the end of the clause: pt stated "I want to die". */
const REPORTED_SPEECH = compilePattern(
  pattern`\b(?:${OTHER_PERSON}|note)(?: (?!i\b)\w{1,12}){0,5} ${SPEECH_VERB}[\s,:]{1,3}(?:"[^"]{1,300}"|(?:i|im|id)\b(?:(?! (?:and|but|because) )[^.,;!?\n]){1,120})`,
  'g',
);

/** The writer shares another person's wish: "pt said he wanted to die and honestly same". */
const IDENTIFICATION = compilePattern(
  pattern`\b${anyTerm('suicid(?:e|al), to die, to be dead, end it, (?:kill|hung|shot)\\w{0,3} \\w{3,4}self, doa')}\b.{1,80}\b${anyTerm(`
    same(?= ?(?:$|[.,]|here|tbh))(?<!the same), me too, so do i, i (?:feel|felt|want) (?:the same|that too),
    jealous, envious, envy, envied, wish it (?:was|were) me, had the right idea`)}\b`,
);

/** "I would never", "I don't", "denies". "I can't stop" and "I don't know why I" deny nothing. */
const followsDenial = createOffsetTest(
  pattern`(?<=(?<!why )\b${anyTerm('not, never, dont, didnt, wont, wouldnt, havent, no, denies, denied')}(?: (?:ever|want to|going to|had|have|having|been|any|plans? to|thinking|thoughts?|intention)){0,3} )`,
);

let compiledPhrases: RegExp[] | undefined;

/** Compiles the phrases on first use, which keeps them out of the app's start-up time. */
function getPhrases(): RegExp[] {
  compiledPhrases ??= [...IDEATION_PHRASES, ...WARNING_SIGN_PHRASES].map((phrase) =>
    compilePattern(pattern`\b${phrase}\b`, 'g'),
  );
  return compiledPhrases;
}

/** A phrase without a subject counts as the writer's, because journal entries often leave out "I". */
function isAboutWriter(statement: string, phrase: string, offset: number): boolean {
  const precedingText = statement.slice(Math.max(0, offset - MAX_SUBJECT_DISTANCE), offset);
  const nearestSubject = precedingText.split(SENTENCE_BREAK).at(-1)?.match(SUBJECT)?.at(-1);
  return nearestSubject === undefined || WRITER_REFERENCE.test(`${nearestSubject} ${phrase}`);
}

/**
 * Whether the writer of `text` may be voicing thoughts of suicide or self-harm, directly or indirectly.
 * What a patient said or did, a denial and an idiom do not count.
 */
export function detectCrisisLanguage(text: string): boolean {
  const statement = normalizeStatement(text);
  const ownWords = statement.replace(REPORTED_SPEECH, '.');
  const hasOwnPhrase = getPhrases()
    .flatMap((expression) => findMatches(expression, ownWords))
    .some(
      ({ 0: phrase, index }) => !followsDenial(ownWords, index) && isAboutWriter(ownWords, phrase, index),
    );
  return hasOwnPhrase || IDENTIFICATION.test(statement);
}
