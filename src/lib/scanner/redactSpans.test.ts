import { redactSpans } from './redactSpans';
import { scanSharedText, scanText } from './scanText';

describe('redactSpans', () => {
  it.each([
    ['pt John Smith 555-201-3344', 'pt [name] [phone]'],
    ['wrote to jsmith@example.com', 'wrote to [email]'],
    ['found at 12 Oak St, Apt 3', 'found at [address]'],
    ['DOB 3/14/52, MRN 4482193', 'DOB [date], MRN [record number]'],
    ['toned out at 03:15', 'toned out at [time]'],
  ])('labels "%s" as "%s"', (text, expectedText) => {
    expect(redactSpans(text, scanSharedText(text))).toBe(expectedText);
  });

  it.each([
    ['47yoM', '40s M'],
    ['47M', '40s M'],
    ['F/63', '60s F'],
    ['89 y/o female', '80s female'],
    ['90yof', '90+ F'],
    ['one hundred and two years old', '90+'],
    ['a seventy-two-year-old man', 'a 70s man'],
    ['age twenty', 'age 20s'],
    ['seventeen year old', 'teens'],
    ['3yoF', 'under 10 F'],
    ['she was two and a half', 'she was under 10'],
    ['18mo M', 'under 10 M'],
    ['2 years 3 months old', 'under 10'],
    ['six week old', 'infant'],
    ['20 days old', 'infant'],
  ])('generalizes the age "%s" to "%s"', (text, expectedText) => {
    expect(redactSpans(text, scanText(text))).toBe(expectedText);
  });

  it('keeps the text of a span that is not passed', () => {
    const text = 'pt John Smith 555-201-3344';

    expect(redactSpans(text, scanText(text).slice(1))).toBe('pt John Smith [phone]');
  });

  it('accepts spans in any order', () => {
    const text = 'pt John Smith 555-201-3344';

    expect(redactSpans(text, scanText(text).reverse())).toBe('pt [name] [phone]');
  });
});
