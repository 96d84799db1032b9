import { hasWriterReference, isAboutWriter } from './attribution';
import { findPhrase, hasPhrase } from './findPhrase';
import { GAP, NOT_A_MODIFIER, OTHER_PERSON, WEEKDAY, WORD } from './phraseParts';
import { createOffsetTest, joinAlternatives, joinTerms, pattern } from '../matching/patterns';

/** After one of these, "suicide" is an event that the writer attended or heard of: "a suicide", "my first suicide". */
const EVENT_PREFIX = joinTerms(`
  an?, the, that, this, another, first, second, third, worst, murder, assisted, attempted, committed, not, youth,
  ${WEEKDAY}s, veteran, (?:itd|would) be, died by, (?:lost|lose|losing) ${WORD}{1,5}to`);

const MENTAL_STATE = joinTerms(
  'thoughts?, thinking, urges?, feelings?, plans?, episode, spiral, mess, mood, place, part, one, stuff',
);

const EXPLICIT_TERM = `${joinTerms(pattern`
  (?<!\b(?:a|the|every|another) )suicidal, suicidal(?:ity| ideations?), suicid(?:e|al) ${MENTAL_STATE},
  (?<!\b${EVENT_PREFIX} ${WORD}?)suicide, (?<!\b(?:the|that) )suicide attempts?,
  (?<!\bthat )(?:suicide|goodbye|farewell) (?:notes?|letters?), (?<!cidal )ideations?, si(?!,| (?:was|of|is) \d),
  self harm(?:ed|ing)?, the cutting(?= (?:is|has|started|got|helps)\b)`)}${NOT_A_MODIFIER}`;

const THIRD_PERSON_VERB = joinTerms('is, was, are, were, has, seems, (?:might|may|would|could) be');
const VERB_LINK = joinTerms('been, having, feeling, a, a form of');

/** "Maria has been", "that merge is", but not "I was" or "there are". */
const followsOtherSubject = createOffsetTest(
  pattern`(?<=\b(?!(?:i|and|but|or|there|it|about|lately|now|truth|option|answer)\b)\w{1,12} ${THIRD_PERSON_VERB} (?:${VERB_LINK} ){0,2})`,
);

/** The subject learns of the term and does not own it: "if he knew about the suicidal thoughts". */
const followsDiscovery = createOffsetTest(
  pattern`(?<=\b(?:(?:knows?|knew|finds? out|found out) about|thinks) the )`,
);

const CALL_CUE = joinTerms(pattern`
  pts?, patients?, callers?, (?:fe)?male, teen(?:ager)?, inmate, prisoner, jail, frequent flyer, a regular,
  \d{1,3} ?(?:y/?o ?[mf]?|[mf]), year old, dispatch(?:ed)?, toned, responded, sent to,
  called (?:out )?(?:for|to), came (?:in|through) as, (?:we|i) ran, (?:ran|worked) (?:an?|another|my first),
  stag(?:ed|ing), scene, transport(?:ed)?, transfer, pd, police, deputy, barricaded, coroner, ruled, doa,
  apparent, probable, completed, hx, c/o, complaint, denies, etoh, gcs, lacs?, eval, (?:in)?voluntary,
  cooperative, [ab]ls, vitals, ingestion, placed on, threat(?:ens|ened|ening), document(?:ed|ing)?, narrative,
  an si, (?:him|her)self, on arrival, bleeding controlled, hand(?:ed|ing)? ?(?:off|over), charge nurse, triage,
  charted, medic \d{1,3}, called (?:it )?in as, to (?:the|a) ${WORD}{1,3}for (?:an? )?(?:si|suicid\w{1,2}|self),
  (?:read|found) (?:the|a) (?:suicide|goodbye)`);

const CLASS_CUE = joinTerms(`
  class, refresher, seminar, webinar, workshop, homework, training, lecture, module, ce, quiz, exam, flashcards,
  scenario, students?, taught, teaching, protocol, assess(?:ing|ment)?, factors, signs, prevention, awareness,
  article, essay, study(?:ing)?, podcast, movie, album, documentary, (?:talk|presentation|paper|book) on,
  conference, debrief, responders?, profession, ask(?! for), retirement`);

const SCREENING_CUE = joinTerms(pattern`
  asked${GAP} (?:about|if)(?!.{1,80}\byes\b), (?:say|said|answered|checked|told \w{2,9}) (?:no|none),
  (?<=[,:] )no(?= ?(?:$|\.)), nope, negative`);

/** These also occur in a journal, so they count only where the writer is absent: "crew met us there, passive SI". */
const WEAK_CUE = joinTerms(`
  ${OTHER_PERSON}, his, her, their, we, us, our, famil(?:y|ies), calls?, runs, psych, hospital, ed, er, veteran,
  bystanders?, chest pain, lift assists?, said, x\\d{1,2} days?`);

/** A cue that only dates the term does not count: "self-harmed after class", "suicidal since that patient". */
const NOT_A_TIME = pattern`(?<!\b(?:after|before|between|during|since) ${WORD}{0,2})`;

const OTHER_SETTING = `${NOT_A_TIME}${joinAlternatives(CALL_CUE, CLASS_CUE, SCREENING_CUE)}`;
const POSSIBLE_OTHER_SETTING = `${NOT_A_TIME}${WEAK_CUE}`;

const MAX_CONTEXT_LENGTH = 80;
const SENTENCE_END = /[.!?]/;
const LABEL_END = /^[.,]/;

/**
 * Returns the sentence of a match, up to MAX_CONTEXT_LENGTH characters on each side. A term that opens its sentence as
 * a label has no subject, so it gets the adjacent sentences too: "Teen at the school. Self-harm, both arms."
 */
function getContext({ 0: term, index, input }: RegExpExecArray): string {
  const end = index + term.length;
  const precedingText = input.slice(Math.max(0, index - MAX_CONTEXT_LENGTH), index);
  const followingText = input.slice(end, end + MAX_CONTEXT_LENGTH);
  const sentenceStart = precedingText.split(SENTENCE_END).at(-1) ?? '';
  return sentenceStart.trim() === '' && LABEL_END.test(followingText)
    ? `${precedingText}${term}${followingText}`
    : `${sentenceStart}${term}${followingText.split(SENTENCE_END)[0]}`;
}

function belongsToWriter(match: RegExpExecArray): boolean {
  const context = getContext(match);
  if (hasPhrase(OTHER_SETTING, context)) {
    return false;
  }
  if (followsDiscovery(match.input, match.index)) {
    return true;
  }
  return (
    isAboutWriter(match) &&
    !followsOtherSubject(match.input, match.index) &&
    (hasWriterReference(context) || !hasPhrase(POSSIBLE_OTHER_SETTING, context))
  );
}

/**
 * Whether `text` names suicide or self-harm, in any grammatical frame, without giving it to another person or setting
 * it in a call, a class or a screening. `text` is the result of `removeExclusions`, so it has no denied term.
 */
export function hasExplicitTerm(text: string): boolean {
  return findPhrase(EXPLICIT_TERM, text).some(belongsToWriter);
}
