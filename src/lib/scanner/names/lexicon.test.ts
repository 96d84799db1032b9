import { decodeWordList, encodeWordList } from './frontCoding';
import encodedLists from './lexicon.json';
import { lookUpWord } from './lookUpWord';
import { CLINICAL_TERMS } from '../vocabulary/clinicalTerms';
import { EVERYDAY_TERMS } from '../vocabulary/generalWords';

describe('lexicon', () => {
  it('adds at most 400 KB to the bundle', () => {
    expect(JSON.stringify([encodedLists, CLINICAL_TERMS, EVERYDAY_TERMS]).length).toBeLessThanOrEqual(
      400_000,
    );
  });

  it('decodes the words that were encoded', () => {
    const words = ['anne', 'ann', 'christopher', 'christophers', 'bo'];

    expect(decodeWordList(encodeWordList(words))).toEqual(new Set(words));
  });

  it.each([
    ['james', 'given', null],
    ['mark', 'given', 'common'],
    ['foley', 'surname', 'term'],
    ['restocked', null, 'common'],
    ['metoprolol', null, 'term'],
    ['zbyszko', null, null],
  ])('reads "%s" as name type %s and word type %s', (key, nameType, wordType) => {
    expect(lookUpWord(key)).toEqual({ nameType, wordType });
  });
});
