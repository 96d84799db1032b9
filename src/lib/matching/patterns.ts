/** Template tag for regular expression source: backslashes need no escaping. */
export const pattern = String.raw;

/** Returns the source of a group that matches any one of `alternatives`. */
export function joinAlternatives(...alternatives: string[]): string {
  return `(?:${alternatives.join('|')})`;
}

/** Splits a comma-separated list, which may span several lines, into its terms. */
export function splitTerms(terms: string): string[] {
  return terms.trim().split(/,\s+/);
}

/** Like `joinAlternatives`, for a comma-separated list. Each term is regular expression source. */
export function joinTerms(terms: string): string {
  return joinAlternatives(...splitTerms(terms));
}

/** Returns the source of an assertion that the next words are none of the comma-separated `terms`. */
export function excludeNextTerms(terms: string): string {
  return pattern`(?! ${joinTerms(terms)}\b)`;
}

/**
 * Compiles `source`, in which a space stands for a run of whitespace (write `\s` in a character class).
 * Every repetition in a pattern needs an upper bound, which keeps matching linear in the text length.
 */
export function compilePattern(source: string, flags = ''): RegExp {
  return new RegExp(source.replaceAll(' ?', pattern`\s{0,8}`).replaceAll(' ', pattern`\s{1,8}`), flags);
}

/** Returns a test of whether `source` matches at exactly `offset`. Use a lookbehind for preceding text. */
export function createOffsetTest(source: string): (text: string, offset: number) => boolean {
  const expression = compilePattern(source, 'y');
  return (text, offset) => {
    expression.lastIndex = offset;
    return expression.test(text);
  };
}

/** `expression` must have the `g` flag. Unlike `matchAll`, this does not copy it, which is slow for a long one. */
export function findMatches(expression: RegExp, text: string): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = expression.exec(text); match; match = expression.exec(text)) {
    matches.push(match);
  }
  return matches;
}
