import fc from 'fast-check';

import { mergeNewestFirst } from './mergeNewestFirst';

const recordsArbitrary = fc.uniqueArray(
  fc.record({ id: fc.uuid(), timestamp: fc.constantFrom('2025', '2026', '2027') }),
  { selector: (record) => record.id },
);

function sortNewestFirst(records) {
  return [...records].sort((left, right) => (left.timestamp + left.id < right.timestamp + right.id ? 1 : -1));
}

it('equals a full sort by timestamp and id', () => {
  fc.assert(
    fc.property(recordsArbitrary, fc.nat(10), (records, splitIndex) => {
      const sortedRecords = sortNewestFirst(records.slice(0, splitIndex));

      const merged = mergeNewestFirst(sortedRecords, records.slice(splitIndex), (record) => record.timestamp);

      expect(merged).toEqual(sortNewestFirst(records));
    }),
    { seed: 1 },
  );
});
