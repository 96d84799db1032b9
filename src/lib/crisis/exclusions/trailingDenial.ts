import { joinAlternatives, joinTerms, pattern } from '../../matching/patterns';
import { DENIABLE_TERM } from '../phraseParts';

/** "suicide has never crossed my mind". */
const NEGATED_PREDICATE = pattern`(?:suicide|self harm) (?:isnt|wasnt|(?:has |was )?never)(?: been)? (?:an option|my thing|(?:crossed|entered) my mind)(?!.{0,20}\b(?:until|till|before|but|now)\b)`;

/** A plain "I said no" is not listed, because it does not tell whether the answer was true. */
const TRUTHFUL_NO = joinTerms(pattern`
  nope, (?<=\. )no(?=\.), could say (?:no|none), truthfully,? (?:no|i dont), no,? truthfully,
  and i (?:dont|havent)(?= ?(?:$|[.,])), no,? and (?:meant it|thats the truth)`);

/** The answer "no" to "had I stopped self-harming" is an admission. */
const QUESTION_WORD = pattern`(?:(?!stop|quit|done|over|promise|safe|gone|better|past)\w{1,12} )`;

/** "she asked if I had thought of suicide. Nope." */
const NEGATIVE_SCREENING = pattern`asked (?:me )?(?:if|about|whether) ${QUESTION_WORD}{0,6}${DENIABLE_TERM}(?: thoughts)?[.,]? ${QUESTION_WORD}{0,5}${TRUTHFUL_NO}\b(?!.{0,60}\b(?:but|because|lied?|lying|liar)\b)`;

/** A denial that comes after its term. `followsDenial` finds one that comes before it. */
export const TRAILING_DENIAL = joinAlternatives(NEGATED_PREDICATE, NEGATIVE_SCREENING);
