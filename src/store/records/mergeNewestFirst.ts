/**
 * Inserts `additions`, in any order, into `sortedRecords` in one pass. Ties are ordered by id, so that
 * every device lists them alike.
 */
export function mergeNewestFirst<Item extends { id: string }>(
  sortedRecords: readonly Item[],
  additions: readonly Item[],
  getTimestamp: (record: Item) => string,
): Item[] {
  function isNewer(record: Item, other: Item): boolean {
    const timestamp = getTimestamp(record);
    const otherTimestamp = getTimestamp(other);
    return timestamp === otherTimestamp ? record.id > other.id : timestamp > otherTimestamp;
  }

  // Oldest first, so that pop() returns the newest addition.
  const remainingAdditions = [...additions].sort((left, right) => (isNewer(left, right) ? 1 : -1));
  const mergedRecords: Item[] = [];
  for (const record of sortedRecords) {
    let addition = remainingAdditions.at(-1);
    while (addition !== undefined && isNewer(addition, record)) {
      mergedRecords.push(addition);
      remainingAdditions.pop();
      addition = remainingAdditions.at(-1);
    }
    mergedRecords.push(record);
  }
  return mergedRecords.concat(remainingAdditions.reverse());
}
