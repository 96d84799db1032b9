import { followsDenial, isAboutWriter } from './attribution';
import { hasWarningSigns } from './classifier/hasWarningSigns';
import { removeExclusions } from './exclusions';
import { findPhrase } from './findPhrase';
import { IDEATION_PHRASES } from './ideationPhrases';
import { IDENTIFICATION_PHRASES } from './identificationPhrases';
import { normalizeStatement } from './normalizeStatement';
import { WARNING_SIGN_PHRASES } from './warningSignPhrases';

/** Each of these is enough by itself, whatever else its sentence says. */
const PHRASES = Object.values({ ...IDEATION_PHRASES, ...WARNING_SIGN_PHRASES });

function isAffirmedByWriter(match: RegExpExecArray): boolean {
  return !followsDenial(match.input, match.index) && isAboutWriter(match);
}

/**
 * Whether the writer of `text` may be expressing thoughts of suicide or self-harm, directly or indirectly.
 * What a patient said or did, a denial and an idiom do not count.
 */
export function detectCrisisLanguage(text: string): boolean {
  const statement = normalizeStatement(text);
  const ownWords = removeExclusions(statement);
  return (
    PHRASES.some((phrase) => findPhrase(phrase, ownWords).some(isAffirmedByWriter)) ||
    hasWarningSigns(ownWords) ||
    Object.values(IDENTIFICATION_PHRASES).some((phrase) => findPhrase(phrase, statement).length > 0)
  );
}
