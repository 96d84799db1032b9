import { FIXTURE_DIRECTORY, readRows } from '@test/evaluation/readRows';
import { calculateFlaggedRate, scoreIdentifiers } from '@test/evaluation/scoreRows';

import { isRedactionRequired, scanSharedText, scanText } from './scanText';

describe('scanText', () => {
  it('returns the offsets and the kind of each identifier', () => {
    expect(scanText('pt John Smith 555-201-3344')).toEqual([
      { start: 3, end: 13, kind: 'name' },
      { start: 14, end: 26, kind: 'phone' },
    ]);
  });

  it('counts offsets in UTF-16 code units', () => {
    expect(scanText('🚑 İ Mr. Jose\u0301')).toEqual([{ start: 9, end: 14, kind: 'name' }]);
  });

  it('reads ten digits after a record label as a record number', () => {
    expect(scanText('MRN 5552013344')).toEqual([{ start: 4, end: 14, kind: 'record_number' }]);
  });

  it('ignores clock times', () => {
    expect(scanText('toned out at 03:15')).toEqual([]);
  });

  it('returns no span for empty text', () => {
    expect(scanText('')).toEqual([]);
  });
});

describe('isRedactionRequired', () => {
  it('holds only for ages, dates and clock times', () => {
    const spans = scanSharedText('Mr. Smith, 47yoM, on 3/14/26 at 03:15, 555-201-3344');

    const requiredKinds = spans.filter(isRedactionRequired).map(({ kind }) => kind);

    expect(requiredKinds).toEqual(['age', 'date', 'time']);
  });
});

describe('accuracy on tidy clinical and general text', () => {
  it('finds at least 91% of identifiers', () => {
    const { positives } = scoreIdentifiers(readRows(FIXTURE_DIRECTORY, 'tidy_identifiers.jsonl'));

    expect(calculateFlaggedRate(positives)).toBeGreaterThanOrEqual(0.91);
  });
});

describe('accuracy on the model-labelled fixture', () => {
  const { positives, negatives } = scoreIdentifiers(readRows(FIXTURE_DIRECTORY, 'identifiers.jsonl'));

  it('finds at least 95% of identifiers', () => {
    expect(calculateFlaggedRate(positives)).toBeGreaterThanOrEqual(0.95);
  });

  it.each(['name', 'phone', 'email', 'address', 'date', 'record_number', 'age'])(
    'finds at least 85 in 100 of kind %s',
    (kind) => {
      const outcomes = positives.filter((outcome) => outcome.kind === kind);

      expect(calculateFlaggedRate(outcomes)).toBeGreaterThanOrEqual(0.85);
    },
  );

  it('flags at most 3% of clean rows', () => {
    expect(calculateFlaggedRate(negatives)).toBeLessThanOrEqual(0.03);
  });
});
