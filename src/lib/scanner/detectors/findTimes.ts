import {
  CLAUSE_END_AHEAD,
  MILITARY_TIME,
  NO_MEASUREMENT_LABEL_BEHIND,
  NO_UNIT_AHEAD,
  NUMBER_END,
  NUMBER_START,
  SMALL_NUMBER_WORDS,
  SPELLED_NUMBER,
} from './numberPatterns';
import { joinAlternatives, joinTerms, pattern } from '../../matching/patterns';
import { captureSpan, createDetector } from '../createDetector';

const HOUR = joinAlternatives('1[0-2]', '0?[1-9]', ...SMALL_NUMBER_WORDS.slice(0, 12));
const MINUTES = pattern`(?:[:.\s]?[0-5]\d|[\s-](?:oh )?${SPELLED_NUMBER})`;

/** "03:15", "3:15:20", but not the ratios "30:2" and "1:10,000". */
const WITH_COLON = pattern`\b(?<!\d[:.])(?:[01]?\d|2[0-4]):[0-5]\d(?::[0-5]\d)?(?!,?\d|k)(?: ?(?:hrs?|hours|h)\b)?`;

/** "3am", "3:15 p.m.", "three thirty pm", "4 o'clock". */
const WITH_SUFFIX = pattern`\b(?<!\d[:.])${HOUR}${MINUTES}? ?(?:[ap]m\b|[ap]\.m\b\.?|o'? ?clock\b(?! position))`;

/** "three in the morning". */
const WITH_PART_OF_DAY = pattern`${NUMBER_START}${HOUR}${MINUTES}?(?= (?:(?:in the|this|that) (?:morning|afternoon|evening)|at night)\b)`;

/** "half past two". */
const RELATIVE_TO_HOUR = pattern`\b(?:half past|quarter (?:past|after|to|till?)) ${HOUR}\b`;

/** "0315", "1430 hours", "0700-1900". */
const MILITARY = pattern`${NUMBER_START}${joinAlternatives(
  pattern`${MILITARY_TIME} ?(?:-|to) ?${MILITARY_TIME}\b${NO_UNIT_AHEAD}`,
  pattern`${MILITARY_TIME} ?(?:hrs?|hours|h|z|ish)\b`,
  pattern`0\d[0-5]\d\b`,
)}`;

const TIME_CUE = joinTerms(`
  at, around, about, approx, by, since, until, till?, before, after, from, tod, lkw, lkwt, onset, time, death,
  dispatched, toned(?: out)?, route, scene, arrived, cleared, pronounced, rosc`);

/** "at 1430", "LKW 2130". */
const CUED_MILITARY = pattern`(?:\b${TIME_CUE}(?: was)?[\s:]{1,3}|[@~] ?)${captureSpan(MILITARY_TIME)}${NUMBER_END}${NO_UNIT_AHEAD}`;

/** "at midnight", "toned out at 3.", "around two thirty". */
const CUED_HOUR = pattern`\b(?:at|around|until) ${captureSpan(
  joinAlternatives(
    'noon',
    'midnight',
    pattern`${HOUR}(?:[\s-]${SPELLED_NUMBER})?${NUMBER_END}${CLAUSE_END_AHEAD}`,
  ),
)}\b`;

/** "oh three hundred", "fourteen hundred hours". */
const DICTATED_MILITARY = pattern`\b(?:(?:oh|zero) ${HOUR} ${SPELLED_NUMBER}(?: hours)?|${SPELLED_NUMBER} hundred hours)\b`;

export const findTimes = createDetector({
  atNumbers: [WITH_COLON, WITH_SUFFIX, WITH_PART_OF_DAY, MILITARY, DICTATED_MILITARY],
  anywhere: [RELATIVE_TO_HOUR, CUED_MILITARY, { source: CUED_HOUR, condition: NO_MEASUREMENT_LABEL_BEHIND }],
});
