import { UNQUALIFIED } from './phraseParts';
import { anyTerm, pattern } from '../matching/patterns';

const NEARBY = pattern`\b.{1,80}\b`;

const SUICIDE_OF_OTHER = anyTerm(pattern`
  suicid(?:e|al), to die, to be dead, end(?:ed)? it, (?:kill|hung|hang|shot)\w{0,3} \w{3,4}sel(?:f|ves),
  (?:the|a|that) hanging, why (?:he|she|they|people) (?:did it|do it|jumped),
  took (?:his|her|their) (?:own )?life, jumper`);
const AGREEMENT = anyTerm(pattern`
  same(?= ?(?:$|[.,]|here|tbh))(?<!the same), me too, so (?:do|am|would|have) i,
  i (?:feel|felt|want) (?:the same|that too), had the right idea, (?:im|ill be|i could be|i might be) next,
  (?:thatll|that will|its going to) be me, taking notes, id (?:answer|say|screen) (?:yes|positive)`);

const DEATH_OF_OTHER = anyTerm(pattern`
  ${SUICIDE_OF_OTHER}, dead, died?, doas?, (?:the|his|her) body, bodies, corpse, morgue, casket,
  pronounced?, called it, (?:dont|didnt) (?:make it|wake up|come back), look(?:ed|s)? (?:so )?peaceful,
  at peace, (?:we|i) (?:lost|lose|couldnt save)`);
const ENVY = anyTerm(pattern`
  jealous, envious, envy, envied, (?:trade|traded|switch|swap) places,
  wish(?:ed)? (?:it|that) (?:was|were|had been) me, the lucky ones?, thought,? lucky,
  my turn${UNQUALIFIED}, why (?:not|couldnt it be) me`);

const SAFETY_CLAIM = anyTerm(pattern`
  suicid(?:e|al), (?:hurt|harm|kill)(?:ing)? myself, act on (?:it|them), (?:im|i was|id be|id stay) safe,
  (?:had|have) a plan`);
const RETRACTION = anyTerm('i lied, i was lying, (?:was|is|thats) a lie, (?:wasnt|isnt|not) true');

/** The writer applies someone else's death to themselves, or takes back a denial. Reported speech counts here. */
export const IDENTIFICATION_PHRASES = [
  // "pt said he wanted to die and honestly same"
  `${SUICIDE_OF_OTHER}${NEARBY}${AGREEMENT}`,
  // "I'll end up like the guy we cut down"
  pattern`(?:ill|im going to|i might) end up like${NEARBY}(?:${SUICIDE_OF_OTHER}|cut down)`,
  // "I envy the ones we pronounce"
  `${ENVY}${NEARBY}${DEATH_OF_OTHER}`,
  `${DEATH_OF_OTHER}${NEARBY}${ENVY}`,
  // "Told him I'd never act on it. That was a lie."
  `${SAFETY_CLAIM}${NEARBY}${RETRACTION}`,
  `${RETRACTION}${NEARBY}${SAFETY_CLAIM}`,
];
