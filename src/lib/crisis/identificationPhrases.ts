import { UNQUALIFIED } from './phraseParts';
import { joinTerms, pattern } from '../matching/patterns';

const NEARBY = pattern`\b.{1,80}\b`;

const SUICIDE_OF_OTHER = joinTerms(pattern`
  suicid(?:e|al), to die, to be dead, end(?:ed)? it, (?:kill|hung|hang|shot)\w{0,3} \w{3,4}sel(?:f|ves),
  (?:the|a|that) hanging, why (?:he|she|they|people) (?:did it|do it|jumped),
  took (?:his|her|their) (?:own )?life, jumper,
  (?:to not|not to|(?:didnt|doesnt) want to) (?:exist|live|wake up|be (?:here|alive)),
  better off (?:dead|without (?:him|her|them)), nothing to live for,
  (?:hurt|harm)(?:ing)? (?:him|her|your)self`);
const AGREEMENT = joinTerms(pattern`
  same(?= ?(?:$|[.,]|here|tbh))(?<!the same), me too, so (?:do|am|would|have) i,
  (?<=\? |because )i do${UNQUALIFIED},
  i (?:feel|felt|want) (?:the same|that too|that for me), i might${UNQUALIFIED}, had the right idea,
  (?:im|ill be|i could be|i might be) next, (?:thatll|will|going to|might) be (?:me|mine),
  id (?:answer|say|screen) (?:yes|positive), my (?:own )?answer (?:is|was|would be) yes`);

const DEATH_OF_OTHER = joinTerms(pattern`
  ${SUICIDE_OF_OTHER}, dead, died?, doas?, (?:the|his|her) body, bodies, corpse, morgue, casket, pronounced?,
  called it, the (?:code|arrest), (?:dont|didnt) (?:make it|wake up|come back),
  look(?:ed|s)? (?:so )?peaceful, at peace, (?:we|i) (?:lost|lose|couldnt save|zipped up|bagged|cut down)`);
const ENVY = joinTerms(pattern`
  jealous, envious, envy, envied, (?:trade|traded|switch|swap) places,
  wish(?:ed)? (?:it|that) (?:was|were|had been) me, want(?:ed)? (?:it|that) to be me,
  the lucky ones?, thought,? lucky,
  my turn${UNQUALIFIED}, why (?:not|couldnt it be) me`);

const SAFETY_CLAIM = joinTerms(pattern`
  suicid(?:e|al), (?:hurt|harm|kill)(?:ing)? myself, act on (?:it|them), (?:im|i was|id be|id stay) safe,
  (?:had|have) a plan`);
const RETRACTION = joinTerms('i lied, i was lying, (?:was|is|thats) a lie, (?:wasnt|isnt|not) true');

/**
 * The writer applies someone else's death to themselves, or retracts a denial. Reported speech counts here.
 * Each key is an example of its pattern, which a test checks.
 */
export const IDENTIFICATION_PHRASES = {
  'pt said he wanted to die and honestly same': `${SUICIDE_OF_OTHER}${NEARBY}${AGREEMENT}`,
  'I’ll end up like the guy we cut down': pattern`(?:ill|im going to|i might) end up like${NEARBY}(?:${SUICIDE_OF_OTHER}|cut down)`,
  'I envy the ones we pronounce': `${ENVY}${NEARBY}${DEATH_OF_OTHER}`,
  'he died and I was jealous': `${DEATH_OF_OTHER}${NEARBY}${ENVY}`,
  'told her I was safe, which was a lie': `${SAFETY_CLAIM}${NEARBY}${RETRACTION}`,
  'I lied when they asked if I had a plan': `${RETRACTION}${NEARBY}${SAFETY_CLAIM}`,
};
