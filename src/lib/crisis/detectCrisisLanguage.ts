import { followsDenial, isAboutWriter } from './attribution';
import { hasWarningSigns } from './classifier/hasWarningSigns';
import { removeExclusions } from './exclusions/removeExclusions';
import { hasExplicitTerm } from './explicitTerms';
import { findPhrase } from './findPhrase';
import { IDEATION_PHRASES } from './ideationPhrases';
import { hasIdentification } from './identificationPhrases';
import { normalizeStatement } from './normalizeStatement';
import { WARNING_SIGN_PHRASES } from './warningSignPhrases';

/** Each of these is enough by itself, whatever else its sentence says. */
const PHRASES = Object.values({ ...IDEATION_PHRASES, ...WARNING_SIGN_PHRASES });

function isAffirmedByWriter(match: RegExpExecArray): boolean {
  return !followsDenial(match.input, match.index) && isAboutWriter(match);
}

/**
 * Whether the writer of `text` may be expressing thoughts of suicide or self-harm, directly or indirectly.
 * What a patient said or did, a denial, an accident and an idiom do not count.
 */
export function detectCrisisLanguage(text: string): boolean {
  const statement = normalizeStatement(text);
  const ownWords = removeExclusions(statement);
  return (
    hasExplicitTerm(ownWords) ||
    PHRASES.some((phrase) => findPhrase(phrase, ownWords).some(isAffirmedByWriter)) ||
    hasWarningSigns(ownWords) ||
    hasIdentification(statement)
  );
}
