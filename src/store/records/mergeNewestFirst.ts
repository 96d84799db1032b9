import { bisector } from 'd3-array';

/**
 * Inserts `additions`, in any order, into `sortedRecords` with one binary search each. Ties are ordered by
 * id, so that every device lists them alike.
 */
export function mergeNewestFirst<Item extends { id: string }>(
  sortedRecords: readonly Item[],
  additions: readonly Item[],
  getTimestamp: (record: Item) => string,
): Item[] {
  function compareNewestFirst(record: Item, other: Item): number {
    const timestamp = getTimestamp(record);
    const otherTimestamp = getTimestamp(other);
    const isNewer = timestamp === otherTimestamp ? record.id > other.id : timestamp > otherTimestamp;
    return isNewer ? -1 : 1;
  }

  const { left: findInsertionIndex } = bisector(compareNewestFirst);
  const mergedRecords: Item[] = [];
  let startIndex = 0;
  for (const addition of [...additions].sort(compareNewestFirst)) {
    const endIndex = findInsertionIndex(sortedRecords, addition, startIndex);
    sortedRecords.slice(startIndex, endIndex).forEach((record) => mergedRecords.push(record));
    mergedRecords.push(addition);
    startIndex = endIndex;
  }
  return mergedRecords.concat(sortedRecords.slice(startIndex));
}
