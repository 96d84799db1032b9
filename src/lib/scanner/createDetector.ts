import type { Detector, PreparedText, TextRange } from './types';
import { compilePattern, createOffsetTest, findMatches } from '../matching/patterns';

interface RuleOptions {
  /** Matched against the lower-case text. Without a `captureSpan`, the whole match is reported. */
  source: string;
  /** Matches `source` against the text as it was capitalized instead. */
  isCaseSensitive?: boolean;
  /** A pattern that must also match the lower-case text where the reported range starts. */
  condition?: string;
}

/** A string is short for `{ source }`. */
type Rule = string | RuleOptions;

interface RuleGroup {
  /**
   * A short pattern that occurs in the lower-case form of every text that a rule of the group matches.
   * For any other text the rules are neither compiled nor run.
   */
  prefilter?: string;
  /** Tried only at `PreparedText.numberOffsets`, which is many times faster than a search. */
  atNumbers?: Rule[];
  /** Searched for in the whole text. */
  anywhere?: Rule[];
}

interface CompiledRule {
  expression: RegExp;
  isCaseSensitive: boolean;
  meetsCondition: (text: string, offset: number) => boolean;
}

/** Marks the part of a pattern to report. The rest of the pattern is context, such as a label. */
export function captureSpan(source: string): string {
  return `(${source})`;
}

/** Context that must precede an `atNumbers` rule. */
export function buildLookbehind(source: string): string {
  return `(?<=${source})`;
}

function compileRule(rule: Rule, flags: string): CompiledRule {
  const {
    source,
    isCaseSensitive = false,
    condition = '',
  }: RuleOptions = typeof rule === 'string' ? { source: rule } : rule;
  return {
    expression: compilePattern(source, flags),
    isCaseSensitive,
    meetsCondition: createOffsetTest(condition),
  };
}

/** `expression` must have the `y` flag. An offset inside an earlier match is skipped. */
function findMatchesAtOffsets(expression: RegExp, text: string, offsets: number[]): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  let matchEnd = 0;
  for (const offset of offsets) {
    expression.lastIndex = offset;
    const match = offset >= matchEnd && expression.exec(text);
    if (match) {
      matches.push(match);
      matchEnd = expression.lastIndex;
    }
  }
  return matches;
}

function findRanges(
  rules: CompiledRule[],
  { originalCase, lowerCase, numberOffsets }: PreparedText,
): TextRange[] {
  const ranges: TextRange[] = [];
  for (const { expression, isCaseSensitive, meetsCondition } of rules) {
    const text = isCaseSensitive ? originalCase : lowerCase;
    const matches = expression.sticky
      ? findMatchesAtOffsets(expression, text, numberOffsets)
      : findMatches(expression, text);
    for (const match of matches) {
      const [start, end] = match.indices?.[1] ?? [match.index, match.index + match[0].length];
      if (meetsCondition(lowerCase, start)) {
        ranges.push({ start, end });
      }
    }
  }
  return ranges;
}

function createGroupDetector({ prefilter = '', atNumbers = [], anywhere = [] }: RuleGroup): Detector {
  const prefilterExpression = compilePattern(prefilter);
  let compiledRules: CompiledRule[] | undefined;
  return (text) => {
    const hasApplicableRules = anywhere.length > 0 || text.numberOffsets.length > 0;
    if (!hasApplicableRules || !prefilterExpression.test(text.lowerCase)) {
      return [];
    }
    compiledRules ??= [
      ...atNumbers.map((rule) => compileRule(rule, 'dy')),
      ...anywhere.map((rule) => compileRule(rule, 'dg')),
    ];
    return findRanges(compiledRules, text);
  };
}

/** Returns a detector that reports every match of each rule. It compiles them on first use, not at start-up. */
export function createDetector(...groups: RuleGroup[]): Detector {
  const groupDetectors = groups.map(createGroupDetector);
  return (text) => {
    // A loop, because flatMap costs more than a group that its prefilter skips.
    const ranges: TextRange[] = [];
    for (const findGroupRanges of groupDetectors) {
      for (const range of findGroupRanges(text)) {
        ranges.push(range);
      }
    }
    return ranges;
  };
}
