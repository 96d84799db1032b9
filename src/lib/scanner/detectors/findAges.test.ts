import { scanMarkedText } from '@test/scanMarkedText';

import { scanText } from '../scanText';

describe('findAges', () => {
  it.each([
    '{47yoM} c/o chest pain',
    '{82 y/o F} found down',
    '{82 Y.O.} FEMALE',
    'dispatched for {47M}, diaphoretic',
    '{91F} fall from standing',
    '{63 f} w/ SOB',
    '{M/47} syncope',
    'a {34-year-old} woman',
    '{forty-seven year old} man',
    '{one hundred and two years old}',
    '{2 1/2 year old} with croup',
    '{6 wk old} not feeding',
    '{18mo F} febrile seizure',
    '{9 m/o} with a fever',
    '{6mo} with a barky cough',
    '{47 yr} male',
    '{82} female, weak',
    'female, {82}, weak',
    'age {47}',
    'aged {ninety}',
    'kids ages {4} and {7}',
    'she was only {19}',
    'pt is {94} and lives alone',
    'the baby was {6 weeks}.',
    'he just turned {90}',
    'her {90th} birthday',
    'her son ({16}) called',
    'a {72 year old} stroke patient',
    'infant {11 months}, croupy',
    'at {92} she still drives',
    'he would have been {8} next week',
    '{47 years}, male',
    'Mr. Okafor is {71} and independent',
    'would have been {30} today',
    'turning {100} in the spring',
  ])('flags the text in braces: %s', (markedText) => {
    expect(scanMarkedText(markedText, 'age')).toBe(markedText);
  });

  it.each([
    'man in his 40s',
    '90+ F from a care home',
    'under 10 M with a rash',
    'temp 101F',
    'it was 20F outside',
    'placed an 18F foley',
    'ETA 10m',
    'on scene 45m',
    '3 day old wound',
    'our rig is 12 years old',
    '32 weeks pregnant',
    'cough x 6 mo',
    'he was 88 on room air',
    'pt was 94% on 2L',
    'she was 180/100',
    'pt is one of our regulars',
    'screening over age 65',
    '20 years on the job',
    'pupils 4mm',
    'Pulse, 88, regular',
    'I was 2 for 2 on tubes',
    'carried her 50m to the rig',
    'sugar was only 40',
    '2 week old cough',
    'these are 4 years old',
  ])('flags nothing in: %s', (text) => {
    expect(scanText(text)).toEqual([]);
  });
});
