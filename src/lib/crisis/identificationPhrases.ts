import { hasPhrase } from './findPhrase';
import { UNQUALIFIED } from './phraseParts';
import { joinTerms, pattern } from '../matching/patterns';

const NEARBY = pattern`\b.{1,80}\b`;

const SUICIDE_OF_OTHER = joinTerms(pattern`
  suicid(?:e|al), to die, to be dead, end(?:ed)? it, (?:kill|hung|hang|shot)\w{0,3} \w{3,4}sel(?:f|ves),
  (?:the|a|that) hanging, why (?:he|she|they|people) (?:did it|do it|jumped),
  took (?:his|her|their) (?:own )?life, jumper,
  (?:to not|not to|(?:didnt|doesnt) want to) (?:exist|live|wake up|be (?:here|alive)),
  better off (?:dead|without (?:him|her|them)), nothing to live for, (?:hurt|harm)(?:ing)? (?:him|her|your)self,
  end (?:his|her|their) life, off (?:a|the) (?:ledge|bridge|overpass),
  wish(?:ed|es) (?:s?he|they)d? (?:was dead|were dead|(?:had )?(?:died|never)|hadnt),
  no (?:reason|point) (?:to live|in living), (?:intentional|deliberate) (?:od|overdose),
  (?:overdosed|od) on purpose, cut (?:him|her) down, safety plan, screening questions,
  (?:his|her) (?:note|reasons|method)`);
const AGREEMENT = joinTerms(pattern`
  same(?= ?(?:$|[.,]|here|tbh))(?<!the same), me (?:too|neither), (?:so|neither) (?:do|am|would|have) i,
  (?:planning|thinking (?:about|of)|want to|going to) (?:do |doing )?the same, i want(?:ed)? to,? too,
  i (?:want|wanted) (?:that|it) (?:for myself|too), makes two of us, my own (?:plan|note|pills|thoughts|diary|words),
  thought,? i do,
  (?:gave|giving|gives) me ideas, never related, (?:what|than|as) mine, i want to follow, i could do it too,
  my answer(?! (?:is|was) no), why i havent, (?<=\? |because )i do${UNQUALIFIED},
  i (?:feel|felt|want) (?:the same|that too|that for me), i might${UNQUALIFIED}, had the right idea,
  (?:im|ill be|i could be|i might be) next, i (?:had|have) (?:his|her|the) (?:guts|nerve|courage),
  (?:thatll|will|going to|might) be (?:me|mine), id (?:answer|say|screen) (?:yes|positive),
  my (?:own )?answer (?:is|was|would be) yes`);

const DEATH_OF_OTHER = joinTerms(pattern`
  ${SUICIDE_OF_OTHER}, dead, died?, doas?, (?:the|his|her) body, bodies, corpse, morgue, casket, cemetery,
  graveyard, hospice, last breath, pronounced?, zipped the bag, called it, the (?:code|arrest),
  (?:dont|didnt) (?:make it|wake up|come back), look(?:ed|s)? (?:so )?peaceful, at peace,
  (?:we|i) (?:lost|lose|couldnt save|zipped up|bagged|cut down)`);
const ENVY = joinTerms(pattern`
  jealous, envious, envy, envied, (?:trade|traded|switch|swap) places,
  wish(?:ed)? (?:it|that) (?:was|were|had been) me, wish(?:ed)? i (?:was|were) the one,
  want(?:ed)? (?:it|that) to be me, the lucky ones?, thought,? lucky, lucky (?:him|her|them|bastard),
  i want(?:ed)? that (?:for myself|kind of|peace|too), my turn${UNQUALIFIED}, why (?:not|(?:couldnt|cant) (?:it|that) be) me,
  take me with (?:you|her|him)`);

const SAFETY_CLAIM = joinTerms(pattern`
  suicid(?:e|al), (?:hurt|harm|kill|off|shoot)(?:ing)? (?:myself|ourselves), self harm, kill me,
  (?:want|wanting) to die, act on (?:it|them), (?:im|i was|id be|id stay) safe, (?:had|have) a plan`);
const RETRACTION = joinTerms(`
  i lied, i was lying, (?:was|is|thats) a lie, (?:wasnt|isnt|not) true, should have (?:said|checked|answered) yes,
  (?:i stopped|im not|i wasnt) (?:joking|kidding), i mean it, (?<=but |\\. )(?:im|i do)(?= ?(?:$|[.!])),
  (?:isnt|arent|less of|stopped being) (?:a joke|jokes), (?:real|true|honest) answer (?:is|was)(?! no\\b| never)`);

/**
 * The writer applies someone else's death to themselves, or retracts a denial. Reported speech counts here.
 * Each key is an example of its pattern, which a test checks.
 */
export const IDENTIFICATION_PHRASES = {
  'pt said he wanted to die and honestly same': `${SUICIDE_OF_OTHER}${NEARBY}${AGREEMENT}`,
  'pt had the same plan I have': pattern`same (?:plan|method) (?:as me|as mine|i (?:have|had|picked)|ive)`,
  'I’ll end up like the guy we cut down': pattern`(?:ill|im going to|i might) end up like${NEARBY}(?:${SUICIDE_OF_OTHER}|cut down)`,
  'I envy the ones we pronounce': `${ENVY}${NEARBY}${DEATH_OF_OTHER}`,
  'he died and I was jealous': `${DEATH_OF_OTHER}${NEARBY}${ENVY}`,
  'told her I was safe, which was a lie': `${SAFETY_CLAIM}${NEARBY}${RETRACTION}`,
  'I lied when they asked if I had a plan': `${RETRACTION}${NEARBY}${SAFETY_CLAIM}`,
};

/** `statement` is the result of `normalizeStatement`. */
export function hasIdentification(statement: string): boolean {
  return Object.values(IDENTIFICATION_PHRASES).some((phrase) => hasPhrase(phrase, statement));
}
