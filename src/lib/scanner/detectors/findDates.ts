import {
  CLAUSE_END_AHEAD,
  MEASUREMENT_LABEL,
  MEASUREMENT_UNIT,
  NO_MEASUREMENT_LABEL_BEHIND,
  NO_UNIT_AHEAD,
  NUMBER_END,
  NUMBER_START,
  ORDINAL_SUFFIX,
  SPELLED_DIGIT,
  SPELLED_NUMBER,
  SPELLED_ORDINAL,
  TENS_WORDS,
} from './numberPatterns';
import { joinAlternatives, joinTerms, pattern } from '../../matching/patterns';
import { createDetector, buildLookbehind } from '../createDetector';

const MONTH_NUMBER = '(?:1[0-2]|0?[1-9])';
const DAY_NUMBER = pattern`(?:3[01]|[12]\d|0?[1-9])`;
const FULL_YEAR = pattern`(?:19|20)\d\d`;
const MONTH_NAME = joinTerms(`
  jan(?:uary)?, feb(?:r?uary)?, mar(?:ch)?, apr(?:il)?, may, june?, july?, aug(?:ust)?, sep(?:t|tember)?,
  oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`);
const ORDINAL_DAY = joinAlternatives(`${DAY_NUMBER}${ORDINAL_SUFFIX}`, SPELLED_ORDINAL);
const SPELLED_YEAR = joinAlternatives(
  pattern`(?:nineteen|twenty|two thousand)[\s-](?:oh |and )?${SPELLED_NUMBER}`,
  'two thousand',
);
const YEAR = joinAlternatives(FULL_YEAR, pattern`'\d\d`, SPELLED_YEAR);
/** "sixty seven" in a dictated date. */
const SPELLED_SHORT_YEAR = pattern`(?=${joinAlternatives(...TENS_WORDS)})${SPELLED_NUMBER}${NO_UNIT_AHEAD}`;
const TRAILING_YEAR = pattern`(?:(?:,? (?:of )?|[,./-])${YEAR}|,? ${SPELLED_SHORT_YEAR}|[./-]\d\d|,? \d\d(?= ?(?:$|[.,;)](?!\d))))\b`;

/** "3/14/52", "14.03.1952", "03-14-1952". */
const NUMERIC = pattern`(?<!\d|\d[./])${joinAlternatives(
  ...[' ?/ ?', ' ?- ?', pattern`\.`, pattern`\\`].map(
    (separator) =>
      pattern`(?:${MONTH_NUMBER}${separator}${DAY_NUMBER}|${DAY_NUMBER}${separator}${MONTH_NUMBER})${separator}`,
  ),
)}(?:${FULL_YEAR}|\d\d${NO_UNIT_AHEAD})(?![./]?\d)`;

/** "1952-03-14", "2026-03-14T03:15:00Z". */
const YEAR_FIRST = pattern`\b${FULL_YEAR}[./-]${MONTH_NUMBER}[./-]${DAY_NUMBER}(?:t[\d:.]{4,15}z?)?(?!\d)`;

/** "3 14 1952". */
const SPACE_SEPARATED = pattern`${NUMBER_START}${MONTH_NUMBER} ${DAY_NUMBER} ${FULL_YEAR}\b${NO_UNIT_AHEAD}`;

/** "03/2021". */
const NUMERIC_MONTH_AND_YEAR = pattern`${NUMBER_START}${MONTH_NUMBER}/${FULL_YEAR}${NUMBER_END}`;

/** "March 14th, 1952", "Mar-14", "march fourteenth nineteen fifty two", but not "I may second-guess it". */
const MONTH_FIRST = pattern`\b${MONTH_NAME}(?<!\b(?:i|we|you|s?he|they|it) (?:may|march))${joinAlternatives(
  pattern`[\s./-]{0,3}(?:the )?(?:${ORDINAL_DAY}|${DAY_NUMBER}(?![:.]\d(?!\d{3}))${NO_UNIT_AHEAD})`,
  pattern` ${SPELLED_NUMBER}${NO_UNIT_AHEAD}`,
)}\b(?:${TRAILING_YEAR})?`;

/** "14 March 1952", "the 4th of July", "14MAR52". "20 may be too many" has no date. */
const DAY_FIRST = pattern`${NUMBER_START}(?:${ORDINAL_DAY}|${DAY_NUMBER})(?:(?: day)? of |[\s./-]{0,2}(?!may [a-z]|dec [a-z]))${MONTH_NAME}(?:\.?${TRAILING_YEAR}|\d{2,4})?\b`;

/** Extends "4th of July" to its article, so that the redacted text reads "on [date]". */
const DAY_FIRST_ARTICLE = pattern`\b(?:the|this) ${ORDINAL_DAY}(?: day)? of ${MONTH_NAME}\b`;

/** "March 2021", "June of '98". */
const MONTH_AND_YEAR = pattern`\b${MONTH_NAME}[\s.,/-]{1,3}(?:of )?${YEAR}\b${NO_UNIT_AHEAD}`;

const HOLIDAY = joinTerms("christmas, xmas, thanksgiving, halloween, easter, new year'?s, valentine'?s");

/** "Christmas Eve 2019". Without a year, a holiday is usually a remark about a shift. */
const HOLIDAY_AND_YEAR = pattern`\b${HOLIDAY}(?: (?:eve|day|night|morning))?,? (?:of )?${YEAR}\b`;

const BIRTH_LABEL = joinTerms(
  pattern`d\.?o\.?b, yob, birth ?(?:date|day|year), b-?day, (?:date|year) of birth, born`,
);
const DICTATED_PART = joinAlternatives(SPELLED_NUMBER, SPELLED_DIGIT);

/** "DOB 031452", "dob 3 14 52", "born in 1952", "date of birth three fourteen fifty two". */
const BIRTH_DATE = pattern`${buildLookbehind(pattern`\b${BIRTH_LABEL}(?: (?:is|was|on|in|of))?[\s.:=#'-]{0,4}`)}${joinAlternatives(
  pattern`\d{6,8}`,
  pattern`\d\d?[\s./-]\d\d?[\s./-]\d{2,4}`,
  FULL_YEAR,
  pattern`(?<=')\d\d`,
  pattern`${DICTATED_PART}(?:(?:[\s,-]{1,2}| slash )${DICTATED_PART}){1,7}(?![\s-]${MEASUREMENT_UNIT}\b)`,
)}\b`;

/** A score or a ratio is written like a date: "pain 8/10", "GCS 3/15", "4/5 strength". */
const RATIO_TOPIC = joinAlternatives(
  MEASUREMENT_LABEL,
  joinTerms(`
    cp, [a-z]{0,8}ache, discomfort, nausea, severity, scale, rated, mood, stress, strength, grips?, motor,
    murmur, vision, pupils, ns, saline, rotation, schedule`),
);
const NO_RATIO_TOPIC_BEHIND = pattern`(?<!\b${RATIO_TOPIC}\b[^.,;\d]{1,12})`;
const MONTH_AND_DAY_END = pattern`${NUMBER_END}${NO_UNIT_AHEAD}(?! (?:[a-z]{1,9} (?=pain))?(?:${RATIO_TOPIC}|of|way|tank)\b)`;

const DATE_CUE = joinAlternatives(
  BIRTH_LABEL,
  joinTerms(`
    on, since, until, till?, thru, dated?, dos, doi, lmp, edd, due, admit(?:ted)?, discharged?, d/?c'?d, seen,
    surgery, appt, appointment, filled, signed, died, funeral, expired, as of, night of, morning of, dialysis,
    chemo, placed, fell, delivered, diagnosed, visit, (?:in|to)(?: the)? e[dr],
    (?:ran|saw|transported) (?:him|her),
    (?:call|code|arrest|pt|patient|guy|lady|kid|house|address) (?:from|as),
    (?:mon|tues|wednes|thurs|fri|satur|sun)day, mon, tues?, wed, thu(?:rs)?, fri`),
);

const SHORT_DATE = pattern`${MONTH_NUMBER}(?:/|-(?=\d\d))${DAY_NUMBER}`;
const EARLIER_DATES = pattern`(?:${SHORT_DATE}(?:,|,? and(?: again)?| &| or) ){0,3}`;

/** "discharged 3/4", "on 11/10", and each date of "seen 5-14 and 5-16". */
const CUED_MONTH_AND_DAY = pattern`${buildLookbehind(pattern`\b${DATE_CUE}(?: (?:is|was))?[\s:,]{1,3}${EARLIER_DATES}`)}${SHORT_DATE}${MONTH_AND_DAY_END}`;

/** "the 12/6 arrest". */
const BEFORE_EVENT = pattern`${buildLookbehind(pattern`\b(?:the|that|her|his) `)}${SHORT_DATE}(?= ${joinTerms(
  'call, code, arrest, wreck, crash, fall, visit, admission, surgery, appointment',
)}\b)`;

/** "3/14", "03/04": a leading zero, or a day that is larger than the usual denominators. */
const MONTH_AND_DAY = pattern`${NUMBER_START}(?:0[1-9]/${DAY_NUMBER}|(?!9/11|12/1[258] lead)${MONTH_NUMBER}/(?:0[1-9]|1[1-9]|2\d|3[01]))${MONTH_AND_DAY_END}`;

/** "on the 14th", but not "on the 14th floor" or "got the IV on the 2nd". */
const DAY_ALONE = pattern`${buildLookbehind(pattern`\b(?:on|since|until|[a-z]{3,6}day) the `)}(?![123][a-z])${DAY_NUMBER}${ORDINAL_SUFFIX}(?:${CLAUSE_END_AHEAD}|(?= of (?:this|last|the) month))`;

/** "Apgars 7/9/10" is a series, unless it ends in a full year. */
const NOT_A_SERIES = joinAlternatives(NO_MEASUREMENT_LABEL_BEHIND, `.{4,6}${FULL_YEAR}`);

export const findDates = createDetector(
  {
    prefilter: pattern`\d ?[./\\-] ?\d\d? ?[./\\-] ?\d`,
    atNumbers: [{ source: NUMERIC, condition: NOT_A_SERIES }, YEAR_FIRST],
  },
  { prefilter: FULL_YEAR, atNumbers: [SPACE_SEPARATED, NUMERIC_MONTH_AND_YEAR] },
  {
    prefilter: pattern`\b${MONTH_NUMBER}[/-]${DAY_NUMBER}\b`,
    atNumbers: [
      CUED_MONTH_AND_DAY,
      BEFORE_EVENT,
      { source: MONTH_AND_DAY, condition: NO_RATIO_TOPIC_BEHIND },
    ],
  },
  { prefilter: BIRTH_LABEL, atNumbers: [BIRTH_DATE] },
  { prefilter: pattern`the \d`, atNumbers: [DAY_ALONE] },
  {
    prefilter: pattern`${MONTH_NAME}(?![a-z])`,
    atNumbers: [DAY_FIRST],
    anywhere: [MONTH_FIRST, DAY_FIRST_ARTICLE, MONTH_AND_YEAR],
  },
  { prefilter: HOLIDAY, anywhere: [HOLIDAY_AND_YEAR] },
);
