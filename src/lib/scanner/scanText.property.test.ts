import fc from 'fast-check';

import { FIXTURE_DIRECTORY, readRows } from '@test/evaluation/readRows';

import { scanSharedText, scanText } from './scanText';
import { redactUnresolvedFlags } from '../flagReview/flags';

const RUN_OPTIONS = { seed: 988, numRuns: 1_000 };
const LONE_SURROGATE = /\p{Surrogate}/u;

const fixtureTexts = readRows(FIXTURE_DIRECTORY, 'identifiers.jsonl').map(({ text }) => text);
const fragment = fc.oneof(
  fc.constantFrom(...fixtureTexts),
  fc.constantFrom(...fixtureTexts).map((text) => text.toLowerCase()),
  fc.constantFrom(...fixtureTexts).map((text) => text.toUpperCase()),
  fc.string({ unit: 'grapheme' }),
  fc.string(),
);
const separator = fc.constantFrom(' ', '. ', ', ', '\n', '🚑', ' — ');
const note = fc.array(fc.tuple(fragment, separator), { maxLength: 6 }).map((parts) => parts.flat().join(''));

describe.each([
  ['scanText', scanText, false],
  ['scanSharedText', scanSharedText, true],
])('%s', (_name, scan, isStrict) => {
  function checkNotes(assertion) {
    fc.assert(
      fc.property(note, (text) => assertion(text, scan(text))),
      RUN_OPTIONS,
    );
  }

  it('returns spans in order and without overlaps', () => {
    checkNotes((_text, spans) => {
      const offsets = spans.flatMap(({ start, end }) => [start, end]);

      expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
    });
  });

  it('returns non-empty spans inside the text', () => {
    checkNotes((text, spans) => {
      expect(spans.filter(({ start, end }) => start < 0 || end <= start || end > text.length)).toEqual([]);
    });
  });

  it('never splits a surrogate pair', () => {
    checkNotes((text, spans) => {
      expect(spans.filter(({ start, end }) => LONE_SURROGATE.test(text.slice(start, end)))).toEqual([]);
    });
  });

  it('finds nothing after every flag is redacted', () => {
    checkNotes((text) => {
      expect(scan(redactUnresolvedFlags({ text, confirmedTexts: [] }, isStrict))).toEqual([]);
    });
  });
});
