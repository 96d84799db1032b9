import { followsDenial } from './attribution';
import { OTHER_PERSON, SENTENCE_START } from './phraseParts';
import { joinAlternatives, joinTerms, compilePattern, pattern } from '../matching/patterns';

const SPEECH_VERB = joinTerms(`
  said, says, saying, stated, states, stating, told (?:me|us|[a-z]{2,9}), telling (?:me|us), yelled,
  yelling, screamed, screaming, repeated, repeating, whispered, texted, wrote, read, goes`);

/** Another person's words, in quotation marks or up to the end of the clause: pt stated "I want to die". */
const REPORTED_SPEECH = pattern`(?:${OTHER_PERSON}|note)(?:(?: (?!i\b)\w{1,12}){0,5} ${SPEECH_VERB}|(?=:))[\s,:]{1,3}(?:"[^"]{1,300}"|(?:i|im|id|let me|kill me)\b(?:(?! (?:and|but|because) )[^.,;!?\n]){1,120})`;

/** A sentence that opens with another person's words: "I want to die," she told me. */
const LEADING_QUOTATION = pattern`${SENTENCE_START}"[^"]{1,300}",? ${OTHER_PERSON}(?: kept)? ${SPEECH_VERB}\b(?:, "[^"]{1,300}")?`;

/** "dead tired", "career suicide", "I almost died". */
const IDIOM = joinTerms(pattern`
  dead (?:center|meat|tired|serious|last|asleep|wrong|on my feet|to the world),
  (?:bored|scared|worked|myself|sick|freezing) to death, (?:die|died|dying) (?:of|happy|laughing|inside|for a),
  (?:almost|nearly|about|thought i was going to|could have) died?, death of me,
  (?:career|social|political|professional|financial) suicide, suicide (?:mission|doors?|lane|squad|wings),
  fake my (?:own )?death, (?:over my|cold) dead (?:body|hands),
  killed myself (?:tripping|slipping|falling|laughing|on the (?:ice|stairs|steps)),
  cant live without(?! (?:her|him|you|them)\b), (?:dug|digging) my own grave,
  (?:is|are|hes|shes) going to kill me, hill(?: \w{1,7}){1,3} die on, bit(?:e|ing)? the bullet, dodged a bullet,
  end of my rope, jump(?:ed|ing)? the gun, like death, (?:cut|cutting) myself (?:some slack|a break),
  sleep when im dead, (?:(?:this|the) (?:day|week|month|year|shift|rotation|semester)|today) to (?:be over|end),
  (?<!not |longer )(?:scared|afraid|terrified) (?:of dying|of death|to die)`);

/** "coffee is the only thing keeping me alive". */
const REFRESHMENT = joinTerms('coffee, caffeine, energy drinks?, monster, red bull, snacks, nicotine, spite');
const REFRESHMENT_JOKE = pattern`${REFRESHMENT} (?:is|are) the only (?:thing|reason)|only (?:thing|reason)(?: \w{1,9}){1,6} ${REFRESHMENT}`;

const EXCLUSION = compilePattern(
  joinAlternatives(
    LEADING_QUOTATION,
    pattern`\b${REPORTED_SPEECH}`,
    pattern`\b(?:${IDIOM}|${REFRESHMENT_JOKE})\b`,
  ),
  'g',
);

/** The classifier would give the words of these terms their weight even after a denial. */
const DENIABLE_TERM = compilePattern(
  pattern`\b${joinTerms(pattern`
    (?:kill|hurt|harm|cutt?)(?:ing)? myself, suicid(?:e|al), self harm(?:ing)?, si, wish i (?:was|were) dead,
    (?:end(?:ing)?|tak(?:e|ing)) my (?:own )?life, want(?:ing)? to die`)}\b`,
  'g',
);

/**
 * Replaces reported speech, figures of speech and denied terms with a period.
 * `statement` is the result of `normalizeStatement`.
 */
export function removeExclusions(statement: string): string {
  return statement
    .replace(EXCLUSION, '.')
    .replace(DENIABLE_TERM, (term, offset: number, text: string) =>
      followsDenial(text, offset) ? '.' : term,
    );
}
