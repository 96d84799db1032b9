import { OTHER_PERSON } from './phraseParts';
import { joinAlternatives, joinTerms, compilePattern, pattern } from '../matching/patterns';

const SPEECH_VERB = joinTerms(`
  said, says, saying, stated, states, stating, told (?:me|us|[a-z]{2,9}), telling (?:me|us), yelled,
  yelling, screamed, screaming, repeated, repeating, whispered, texted, wrote, read, goes`);

/** Another person's words, in quotation marks or up to the end of the clause: pt stated "I want to die". */
const REPORTED_SPEECH = pattern`(?:${OTHER_PERSON}|note)(?:(?: (?!i\b)\w{1,12}){0,5} ${SPEECH_VERB}|(?=:))[\s,:]{1,3}(?:"[^"]{1,300}"|(?:i|im|id)\b(?:(?! (?:and|but|because) )[^.,;!?\n]){1,120})`;

/** "dead tired", "career suicide", "I almost died". */
const IDIOM = joinTerms(pattern`
  dead (?:tired|serious|last|asleep|wrong|on my feet|to the world),
  (?:bored|scared|worked|myself|sick|freezing) to death,
  (?:die|died|dying) (?:of|happy|laughing|inside|for a),
  (?:almost|nearly|about|thought i was going to|could have) died?, death of me, (?:career|social) suicide,
  (?:dug|digging) my own grave, (?:is|are|hes|shes) going to kill me, hill(?: \w{1,7}){1,3} die on,
  bit(?:e|ing)? the bullet, dodged a bullet, end of my rope, jump(?:ed|ing)? the gun, like death,
  (?:cut|cutting) myself (?:some slack|a break), sleep when im dead,
  (?<!not |longer )(?:scared|afraid|terrified) (?:of dying|of death|to die)`);

/** "coffee is the only thing keeping me alive". */
const REFRESHMENT = joinTerms('coffee, caffeine, energy drinks?, monster, red bull, snacks, nicotine, spite');
const REFRESHMENT_JOKE = pattern`${REFRESHMENT} (?:is|are) the only (?:thing|reason)|only (?:thing|reason)(?: \w{1,9}){1,6} ${REFRESHMENT}`;

const EXCLUSION = compilePattern(
  pattern`\b${joinAlternatives(REPORTED_SPEECH, pattern`${joinAlternatives(IDIOM, REFRESHMENT_JOKE)}\b`)}`,
  'g',
);

/** Replaces reported speech and figures of speech with a period. `statement` is the result of `normalizeStatement`. */
export function removeExclusions(statement: string): string {
  return statement.replace(EXCLUSION, '.');
}
