import { scanMarkedText } from '@test/evaluation/scanMarkedText';

import { scanText } from '../scanText';

describe('findDates', () => {
  it.each([
    'DOB {3/14/52}',
    '{03-14-1952}',
    '{14.03.1952}',
    '{1952-03-14}',
    '{March 14th, 1952}',
    '{MAR 14}',
    '{Sept. 3}',
    '{14 March 1952}',
    '{14MAR52}',
    '{the 4th of July}',
    '{march fourteenth nineteen fifty two}',
    'since {June 2021}',
    'stent placed {03/2021}',
    '{Christmas Eve 2019}',
    'dob {031452}',
    'dob {3 14 52}',
    'born in {1952}',
    'date of birth {three fourteen fifty two}',
    'discharged {3/4}',
    'chest pain since {11/10}',
    'that call {3/14} still bothers me',
    'it happened on the {14th}.',
    'last dialysis was {3/9}',
    'same pt as {6/2}',
    'seen {5-14} and {5-16}',
    'the {12/6} arrest',
    '{january second sixty seven}',
  ])('flags the text in braces: %s', (markedText) => {
    expect(scanMarkedText(markedText, 'date')).toBe(markedText);
  });

  it.each([
    'pain 8/10, down to 3/10',
    'GCS 3/15',
    'apgars 7/9/10',
    'adenosine 6/12/12',
    '4/5 strength',
    'on 10/5 bipap',
    'on 1/2 NS',
    'working 24/48',
    '20 may be too many',
    'I may second guess it',
    'on the 14th floor',
    'got the IV on the 2nd',
    'worked Christmas again',
    'certified since 2015',
    'fell 1/2 way down',
  ])('flags nothing in: %s', (text) => {
    expect(scanText(text)).toEqual([]);
  });
});
