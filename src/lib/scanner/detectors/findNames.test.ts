import { scanMarkedText } from '@test/scanMarkedText';

import { scanText } from '../scanText';

describe('findNames', () => {
  it.each([
    'pt {John Smith} denies pain',
    'Mr. {Pickle} was pleasant',
    'mrs {o’brien} fell again',
    'Mrs. {K} again',
    'Dr. {Stone} took report',
    'her name was {hope}',
    'goes by {Sparky}',
    'wife {Rose} on scene',
    'son {mark} called 911',
    'daughter {oluwadamilare} is on her way',
    'pt {ngozi okafor} refused',
    'pt {bill young} refused',
    'PT {MARIA GARCIA-LOPEZ} C/O SOB',
    '{SMITH, JOHN}',
    '{Brown, Maria}',
    '{José Ángel Muñoz} signed',
    '{Maria de la Cruz} was alert',
    '{Nguyễn Văn Minh} was alert',
    '{John Q. Baker Jr}',
    '{Grace T}. was seen last week',
    'report from {J. Whitfield}',
    '{Lucas Ortiz} was driving',
    'we met {Blessing Adeyemi} outside',
    'can’t stop thinking about {harold}',
    'picked up {kowalski} again',
    '{Dolores}’s dog kept barking',
    'held the door for {Grace}',
    'the {Garcia} family was there',
    'transported {Zbyszko} without incident',
    'sat with {Дмитрий} for a while',
    '😢{Emma}😢',
    'initials {JD}',
    'last name spelled {S-M-I-T-H}',
    '{Min-jun Park} was the driver',
    '{Bill} is one of our regulars',
    'held {Max}’s hand',
  ])('flags the text in braces: %s', (markedText) => {
    expect(scanMarkedText(markedText, 'name')).toBe(markedText);
  });

  it.each([
    'pt denies chest pain',
    'PT DENIES LOC, MAE, PERRL',
    'pt rose from the chair',
    'pt will follow up, may need a ride',
    'Wife states he fell. Son called 911.',
    'frank blood in the Foley',
    'applied the Lucas, placed a King airway',
    'Cheyne-Stokes respirations, Cushing’s triad',
    'Todd’s paralysis vs Bell’s palsy',
    'Mallory-Weiss tear',
    'hx of Parkinson’s and Wolff-Parkinson-White',
    'gave Narcan and Zofran, takes Eliquis',
    'started on Vraylar',
    'sinus brady, max dose given',
    'transported to St. Luke’s',
    'diverted to Jefferson Memorial',
    'hx of MS. Pt was alert',
    'I miss summer',
    'my Kelly day is Friday',
    'Spanish speaking, used Google Translate',
    'Son Will Be Riding With Us',
    'brought in as a John Doe',
    'the Zoll died mid call',
    'smelled of Jim Beam',
    'LifeFlight landed, beta blocker overdose',
    'Unremarkable exam, pupils Nonreactive',
  ])('flags nothing in: %s', (text) => {
    expect(scanText(text)).toEqual([]);
  });
});
