import { scanMarkedText } from '@test/evaluation/scanMarkedText';

import { scanText } from '../scanText';

describe('findRecordNumbers', () => {
  it.each([
    'MRN {4482193}',
    'mrn: {44-82-19}',
    'MRN {448 219 377}',
    'MRN#{A44821}',
    'SSN {123-45-6789}',
    '{123 45 6789}',
    'last four {6789}',
    'run #{4482}',
    'incident {26-004482}',
    'policy number is {XJ4-88213}',
    'medicare {1EG4-TE5-MK73}',
    'wristband said {4482193}',
    '{E26-004482}',
    '{4111 1111 1111 1111}',
    'VIN {1HGCM82633A004352}',
    'MRN {four four eight two one}',
    'plate {7XYZ 123}',
    'tag {ABC 1234}',
    'plates were {482-KLM}',
    'plate reads {GOBLUE}',
    'plate {alpha bravo kilo one two three}',
    'grey sedan {7ABC123} left the scene',
    'member ID {ZKA 120 557 904}',
    'card ending in {4471}',
    'confirmation code {QX7L2M}',
    'reference {AB/44120/26}',
    'member ID, {GM 204 881}, is on file',
    'job {4418-26}',
    'incident {4471}',
    'MRN {250000}',
    'CAD {2026-0817}',
    'CAD {2026-0817-0233} times are wrong',
    'requisition {LQ 4471 9920}',
  ])('flags the text in braces: %s', (markedText) => {
    expect(scanMarkedText(markedText, 'record_number')).toBe(markedText);
  });

  it.each([
    'GCS E4V5M6',
    'G4P2012',
    'shocked 200-300-360',
    'HR110-120',
    '500-1000ml bolus',
    'rig has 250000 miles',
    'S1Q3T3 on the 12-lead',
    'call 3 of 12',
    'triage tag red',
    'plate in 2019 after a fracture',
    'times 1402 1410 1425',
    'pt was E4V5M6',
    'LZ 100x100',
    'rolled past 250000',
    'per CAD 1402',
  ])('flags nothing in: %s', (text) => {
    expect(scanText(text)).toEqual([]);
  });
});
