const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** `6.5` or `1,204`: at most one decimal. */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** `1 call`, `1,204 calls` or `6.5 hours`. Pass pluralNoun when it is irregular. */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  const formattedCount = formatNumber(count);
  return `${formattedCount} ${formattedCount === '1' ? singularNoun : pluralNoun}`;
}
