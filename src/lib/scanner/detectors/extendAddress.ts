import { CLAUSE_END_AHEAD, ORDINAL_SUFFIX, SPELLED_NUMBER, SPELLED_ORDINAL } from './numberPatterns';
import { DIRECTION, STATE_CODE, STATE_NAME, STREET_WORD } from './streetPatterns';
import { joinAlternatives, joinTerms, compilePattern, pattern } from '../../matching/patterns';
import type { TextRange } from '../types';

export const UNIT_NUMBER = pattern`[\s.#]{0,3}(?:number )?(?:[a-z]?-?\d{1,5}(?:-?[a-z])?|\b${SPELLED_NUMBER}(?: [b-h])?|\b[a-h])\b`;
export const DWELLING_LABEL = joinTerms('apt, apartment, suite, ste, trailer, trlr');
const UNIT_LABEL = joinAlternatives(
  DWELLING_LABEL,
  joinTerms('#, unit, flat, lot, space, spc, room, rm, dorm, bldg, building, floor, fl'),
);

/** "6th fl", "second floor rear". */
const FLOOR = pattern`(?:\d\d?${ORDINAL_SUFFIX}|${SPELLED_ORDINAL}) (?:floor|flr?)(?: rear| front)?\b`;

export const ZIP_CODE = pattern`\d{5}(?:-\d{4})?\b`;
const CITY = pattern`(?:${STREET_WORD},? ){1,3}`;

/** ", Springfield, IL 62704". Without a ZIP code, a state code must end the clause: "in" and "or" are words. */
const LOCALITY = pattern`\.?,? (?:in )?${joinAlternatives(
  pattern`(?:${STREET_WORD},? ){0,5}(?:${STATE_CODE},? )?${ZIP_CODE}`,
  pattern`${CITY}(?:${STATE_NAME}\b|${STATE_CODE}\b${CLAUSE_END_AHEAD})`,
)}`;

const TRAILING_DIRECTION = pattern` (?:[ns][ew]\b|${DIRECTION}(?=,? ?${UNIT_LABEL}|${CLAUSE_END_AHEAD}))`;

const LEADING_DETAILS = compilePattern(pattern`(?<=(\b${UNIT_LABEL}${UNIT_NUMBER},? (?:at |of )?))`, 'y');
const TRAILING_DETAILS = compilePattern(
  pattern`(?:${TRAILING_DIRECTION})?(?:\.?,? ?(?:${UNIT_LABEL}${UNIT_NUMBER}|${FLOOR})){0,4}(?:${LOCALITY})?`,
  'y',
);

/** Widens the range of a street to its direction, units, city, state and ZIP code. `text` is in lower case. */
export function extendAddress(text: string, { start, end }: TextRange): TextRange {
  LEADING_DETAILS.lastIndex = start;
  TRAILING_DETAILS.lastIndex = end;
  const leadingText = LEADING_DETAILS.exec(text)?.[1] ?? '';
  const trailingText = TRAILING_DETAILS.exec(text)?.[0] ?? '';
  return { start: start - leadingText.length, end: end + trailingText.length };
}
