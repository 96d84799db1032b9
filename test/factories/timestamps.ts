/** Converts to the store's format. A time without an offset is local to the test zone, America/New_York. */
export function toTimestamp(time: string): string {
  return new Date(time).toISOString();
}

export function buildShiftTimes(start: string, end: string): { starts_at: string; ends_at: string } {
  return { starts_at: toTimestamp(start), ends_at: toTimestamp(end) };
}
