import { extractFeatures } from './extractFeatures';

describe('extractFeatures', () => {
  it('returns a passage for each sentence and for each two adjacent sentences', () => {
    expect(extractFeatures('slow day. two calls. home early.')).toHaveLength(5);
  });

  it('splits a long sentence between words', () => {
    const [firstPassage, secondPassage] = extractFeatures(`${'word '.repeat(29)}ambulances`);

    expect(firstPassage).not.toContain('ambul');
    expect(secondPassage).toContain('ambulanc');
  });

  it.each(['cut', 'cuts', 'cutting'])('gives "%s" the class of its stem', (word) => {
    expect(extractFeatures(word).flat()).toContain('Wound');
  });

  it.each([
    ['i could die', 'Writer:Death'],
    ['i knew he could die', 'Other:Death'],
  ])('pairs the class in "%s" with its nearest subject', (text, expectedFeature) => {
    expect(extractFeatures(text).flat()).toContain(expectedFeature);
  });

  it('pairs an infrequent word without a class as Rare', () => {
    expect(extractFeatures('the hiccups').flat()).toContain('the+Rare');
  });

  it('includes a topic of the writer', () => {
    expect(extractFeatures('i bought the rope').flat()).toContain('MEANS');
  });

  it('omits a topic of another person', () => {
    expect(extractFeatures('he bought the rope').flat()).not.toContain('MEANS');
  });
});
