import { findPhrase } from './findPhrase';
import { IDEATION_PHRASES } from './ideationPhrases';
import { IDENTIFICATION_PHRASES } from './identificationPhrases';
import { normalizeStatement } from './normalizeStatement';
import { WARNING_SIGN_PHRASES } from './warningSignPhrases';

describe.each([
  ['ideation', IDEATION_PHRASES],
  ['warning sign', WARNING_SIGN_PHRASES],
  ['identification', IDENTIFICATION_PHRASES],
])('%s phrase', (_kind, phrases) => {
  it.each(Object.entries(phrases))('matches its example "%s"', (example, source) => {
    expect(findPhrase(source, normalizeStatement(example))).toHaveLength(1);
  });
});
