import { scanMarkedText } from '@test/scanMarkedText';

import { scanText } from '../scanText';

describe('findAddresses', () => {
  it.each([
    '{1420 N Maple Ave, Apt 4B, Springfield, IL 62704}',
    'responded to {88 larkspur ln} for a fall',
    '{12 OAK ST APT 3}',
    '{221B Baker Street}',
    '{905 W. 47th St. #12}',
    '{77 Martin Luther King Jr Blvd}',
    '{four twelve oak street}',
    '{4410 County Road 12}',
    '{18 Old Mill Ct, lot 9}',
    '{310 Camino del Sol}',
    '{300 block of Kedzie}',
    '{1420 N Kedzie}',
    'lives at {88 larkspur}',
    'fall at {88 Larkspur}',
    'house on {maple street}',
    'MVC at {5th and Main}',
    '{oak & elm}',
    'corner of {Kedzie and Belmont}',
    'at {47th and Kedzie}',
    '{P.O. Box 412, Dayton, OH}',
    'found in {apt 4B}',
    'zip {62704}',
    '{Hauptstraße 5}',
    '{Apt 4, 90 College Ave}',
    '{9 Left Hand Canyon Dr}',
    '{2201 W Addison}',
    '{400 S 700 E}',
    '{55 Kelly Flats, Davidside, NM 41022}',
    'mvc {22nd and lamar}',
    '{hwy 9 and Quarry Rd}',
    'nobody home at {14 fox run}',
    'drove past {640 Larkspur}',
    '{210 no. 4th st}',
    '{Flat 2, 8 Albion Mews}',
    '{5500 N US 31}',
    'crash at {Kedzie and Belmont}',
    'lives over on {Kedzie}',
    '{88 E 9 Ave}',
    '{12 Oak St, 2nd floor rear}',
    'mail goes to {POB 412}',
    '{Flatbush Ave / Church Ave}',
    '{63rd & Kedzie}',
    'stabbing {47th and Kedzie}',
    'drove by {640 Larkspur}',
  ])('flags the text in braces: %s', (markedText) => {
    expect(scanMarkedText(markedText, 'address')).toBe(markedText);
  });

  it.each([
    '12 lead ST elevation',
    '20 min drive to the trauma center',
    '2 lane road',
    '3 way stopcock',
    'needed 1 head CT',
    '4th and 5th ribs',
    '1st and 2nd degree burns',
    'found on the street',
    'rollover on gravel road',
    '4 mg per Dr order',
    'HR 120 sinus ST',
    'thanks a lot 2 of us stayed',
    'got to 3 mile run pace',
    '10th & 11th ribs',
  ])('flags nothing in: %s', (text) => {
    expect(scanText(text)).toEqual([]);
  });
});
