import { formatCount, formatNumber } from '@/lib/text/formatCount';

import type { BurnoutFlag, ValueRange } from './burnoutFlag';

function formatRange({ min, max }: ValueRange, noun: string): string {
  return min === max ? formatCount(max, noun) : `${formatNumber(min)}–${formatCount(max, noun)}`;
}

export function describeBurnoutFlag({ hours, calls }: BurnoutFlag): { title: string; message: string } {
  const figures = [
    hours && `${formatCount(hours.value, 'hour')} scheduled`,
    calls && formatCount(calls.value, 'call'),
  ].filter(Boolean);
  const usualRanges = [
    hours?.usualRange && formatRange(hours.usualRange, 'hour'),
    calls?.usualRange && formatRange(calls.usualRange, 'call'),
  ].filter(Boolean);
  const sentences = [
    calls && `Last week had ${formatCount(calls.previousValue, 'call')}.`,
    usualRanges.length > 0
      ? `Your usual week is ${usualRanges.join(' and ')}.`
      : 'Your usual range shows here after a few weeks.',
  ].filter(Boolean);
  return { title: `A heavy week: ${figures.join(', ')}`, message: sentences.join(' ') };
}
