/** Returns a pattern for each word of query. Each ignores case and the apostrophe style (iOS types U+2019). */
export function createSearchPatterns(query: string): RegExp[] {
  return query
    .split(/\s+/)
    .filter(Boolean)
    .map((term) => new RegExp(term.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/['’]/g, "['’]"), 'i'));
}
