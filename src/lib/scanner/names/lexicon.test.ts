import { createWordList, encodeWordList } from './frontCoding';
import encodedLists from './lexicon.json';
import { lookUpWord } from './lookUpWord';
import crisisWeights from '../../crisis/classifier/weights.json';
import * as crisisWordClasses from '../../crisis/classifier/wordClasses';
import { CLINICAL_TERMS } from '../vocabulary/clinicalTerms';
import { EVERYDAY_TERMS } from '../vocabulary/generalWords';

describe('lexicon', () => {
  it('adds at most 400 KB to the bundle, together with the crisis classifier', () => {
    const wordLists = [encodedLists, CLINICAL_TERMS, EVERYDAY_TERMS, crisisWeights, crisisWordClasses];

    expect(JSON.stringify(wordLists).length).toBeLessThanOrEqual(400_000);
  });

  it('finds each word of an encoded list', () => {
    const words = CLINICAL_TERMS.filter((term) => /^[a-z]+$/.test(term));

    const wordList = createWordList(encodeWordList(words));

    expect(words.filter((word) => !wordList.has(word))).toEqual([]);
  });

  it.each(['', 'a', 'an', 'annas', 'christophe', 'zoe'])('does not find the unlisted word "%s"', (word) => {
    const wordList = createWordList(encodeWordList(['anne', 'ann', 'anna', 'christopher']));

    expect(wordList.has(word)).toBe(false);
  });

  it.each([
    ['james', 'given', null],
    ['mark', 'given', 'common'],
    ['foley', 'surname', 'term'],
    ['restocked', null, 'common'],
    ['metoprolol', null, 'term'],
    ['esthers', 'given', null],
    ['zbyszko', null, null],
  ])('reads "%s" as name type %s and word type %s', (key, nameType, wordType) => {
    expect(lookUpWord(key)).toEqual({ nameType, wordType });
  });
});
