import { ACCIDENTAL_INJURY } from './accidentalInjury';
import { FIGURE_OF_SPEECH } from './figuresOfSpeech';
import { LEADING_QUOTATION, REPORTED_SPEECH } from './reportedSpeech';
import { TRAILING_DENIAL } from './trailingDenial';
import { compilePattern, joinAlternatives, pattern } from '../../matching/patterns';
import { followsDenial } from '../attribution';
import { DENIABLE_TERM } from '../phraseParts';

const EXCLUSION = compilePattern(
  joinAlternatives(
    LEADING_QUOTATION,
    pattern`\b${REPORTED_SPEECH}`,
    pattern`\b${joinAlternatives(FIGURE_OF_SPEECH, ACCIDENTAL_INJURY, TRAILING_DENIAL)}\b`,
  ),
  'g',
);

/** The classifier would give the words of these terms their weight even after a denial. */
const DENIABLE_TERM_EXPRESSION = compilePattern(pattern`\b${DENIABLE_TERM}\b`, 'g');

/**
 * Replaces reported speech, figures of speech, accidental injuries and denied terms with a period.
 * `statement` is the result of `normalizeStatement`.
 */
export function removeExclusions(statement: string): string {
  return statement
    .replace(EXCLUSION, '.')
    .replace(DENIABLE_TERM_EXPRESSION, (term, offset: number, text: string) =>
      followsDenial(text, offset) ? '.' : term,
    );
}
