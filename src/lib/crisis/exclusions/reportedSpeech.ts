import { joinAlternatives, joinTerms, pattern } from '../../matching/patterns';
import { OTHER_PERSON, SENTENCE_START, WORD } from '../phraseParts';

const SPEECH_VERB = joinTerms(`
  said, says, saying, stated, states, stating, (?:told|tells|telling) (?:the )?[a-z]{2,9}, yelled,
  yelling, screamed, screaming, repeated, repeating, whispered, texted, posted, wrote, read, goes`);

/** A word that does not make the writer the subject. */
const LINKING_WORD = pattern`(?: (?!i\b)\w{1,12})`;

const THEIR_MESSAGE = pattern`(?:his|her|their) ${WORD}?${joinTerms('words, texts?, message, letter, diary, post, mouth')}`;

/** "pt stated", "her exact words were", "caller:". */
const SPEECH_INTRODUCTION = joinAlternatives(
  pattern`(?:${OTHER_PERSON}|note|voicemail|grand[mp]a|fella|gentleman)(?:${LINKING_WORD}{0,5} ${SPEECH_VERB}|(?=:))`,
  pattern`${THEIR_MESSAGE}(?:${LINKING_WORD}{0,9} (?:${SPEECH_VERB}|was|were)|(?=:))`,
);

/** Another person's words, in quotation marks or up to the end of the clause: pt stated "I want to die". */
export const REPORTED_SPEECH = pattern`${SPEECH_INTRODUCTION}(?:,? quote)?[\s,:]{1,3}(?:"[^"]{1,300}"|(?:im sorry, )?(?:i|im|id|ive|let me|kill me)\b(?:(?! (?:and|but|because) )[^.,;!?]){1,120})`;

/** A sentence that opens with another person's words: "I want to die," she told me. */
export const LEADING_QUOTATION = pattern`${SENTENCE_START}"[^"]{1,300}"(?:[,.]| -)?${LINKING_WORD}{0,5} (?:(?:${OTHER_PERSON}|year old)(?: kept)? ${SPEECH_VERB}|pt|patient|to hear from)\b(?:, "[^"]{1,300}")?`;
