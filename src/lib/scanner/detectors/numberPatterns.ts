import { joinAlternatives, joinTerms, pattern, splitTerms } from '../../matching/patterns';

/** The words for 1 to 19, in order. */
export const SMALL_NUMBER_WORDS = splitTerms(`
  one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen, fourteen, fifteen,
  sixteen, seventeen, eighteen, nineteen`);

/** The words for 20 to 90, in order. */
export const TENS_WORDS = splitTerms('twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety');

const ONES = joinAlternatives(...SMALL_NUMBER_WORDS.slice(0, 9));
const TENS = joinAlternatives(...TENS_WORDS);
const ORDINAL_ONES = joinTerms('first, second, third, fourth, fifth, sixth, seventh, eighth, ninth');

/** One dictated digit: "five", "oh". */
export const SPELLED_DIGIT = joinAlternatives(ONES, 'zero', 'oh', 'niner');

/** "one" to "ninety-nine", and "hundred". */
export const SPELLED_NUMBER = pattern`${joinAlternatives(pattern`${TENS}(?:[\s-]?${ONES})?`, ...SMALL_NUMBER_WORDS, 'hundred')}\b`;

/** "first" to "thirty-ninth". */
export const SPELLED_ORDINAL = joinAlternatives(
  pattern`(?:(?:twenty|thirty)[\s-]?)?${ORDINAL_ONES}`,
  joinTerms('tenth, eleventh, twelfth, (?:thir|four|fif|six|seven|eigh|nine)teenth, twentieth, thirtieth'),
);

export const ORDINAL_SUFFIX = '(?:st|nd|rd|th)';

/** Four digits that are a valid time of day: "0315", "2359". */
export const MILITARY_TIME = pattern`(?:[01]\d|2[0-4])[0-5]\d`;

/** The start of a number that is not the tail of a decimal, a ratio, a time, an amount or a code. */
export const NUMBER_START = pattern`\b(?<![$#]|\d[.,/:-])`;

/** The end of a number that does not go on as a decimal, a ratio, a time or a range. */
export const NUMBER_END = pattern`\b(?![.,/:-]\d)`;

export const MEASUREMENT_UNIT = joinTerms(`
  mgs?, mcg, g, gm, grams?, (?:milli|micro|kilo)[a-z]{1,6}, kg, lbs?, pounds?, oz, ounces?, mls?, ccs?, l,
  liters?, lpm, meq, iu, units, j, joules?, ma, mmhg, cmh2o, psi, bpm, beats, breaths, percent, degrees?, mph,
  kph, ft, feet, foot, inch(?:es)?, mm, cm, km, meters?, yards?, mi, miles?, blocks, ga, gauge, fr, french,
  secs?, seconds?, mins?, minutes?, h, hrs?, hours?, days?, nights?, wks?, weeks?, months?, yrs?, years?,
  dollars?, bucks`);

const COUNTED_NOUN = joinTerms(`
  times, calls, runs, shifts, patients, pts, people, attempts?, tries, sticks, ivs, tubes, rounds?, doses?,
  tabs?, tablets?, pills, shocks, compressions, steps, stairs, flights?, floors, points?, leads?, beers, drinks`);

/** Follows a number that has no unit and counts nothing. */
export const NO_UNIT_AHEAD = pattern`(?! ?[%°+]|['"]\d|(?!\n)[\s-]?(?:${MEASUREMENT_UNIT}|${COUNTED_NOUN})\b(?!/o|:))`;

/** A label whose value is a vital sign, a score or a device setting. */
export const MEASUREMENT_LABEL = joinTerms(`
  vitals, vs, hr, p, pulses?, rates?, s?bps?, b/p, dbp, pressures?, systolics?, diastolic, map, rr, resps?,
  respirations, sats?, spo2, o2, etco2, co2, capno, bgl?, cbg, fsbs, sugars?, glucose, t, temps?, temperature,
  tmax, gcs, glasgow, apgars?, nihss, scores?, scored, pain, weight, wt, lactate, platelets, wbc, odometer,
  mileage, shock(?:s|ed)?, defib, cardioverted, adenosine, [bc]i?pap, peep, settings, ratio`);

/** Precedes a number that is not the value of a measurement: "HR 88", "temp was 101". */
export const NO_MEASUREMENT_LABEL_BEHIND = pattern`(?<!\b${MEASUREMENT_LABEL}(?: (?:of|was|were|is|at|to|went|from|only)){0,2}[\s:=,(]{1,3})`;

/** The end of a sentence or clause, or a word that starts the next one. */
export const CLAUSE_END_AHEAD = pattern`(?=[^\S\n]{0,3}(?:$|\n|[^\w\s%°+/'[-])| ${joinTerms(
  '-, and, but, so, when, with, who, because, then, after, at, for, i, we, he, she, they',
)}(?!\w))`;
