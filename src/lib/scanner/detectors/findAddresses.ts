import { DWELLING_LABEL, extendAddress, UNIT_NUMBER, ZIP_CODE } from './extendAddress';
import { findIntersections } from './findIntersections';
import {
  MILITARY_TIME,
  NO_MEASUREMENT_LABEL_BEHIND,
  NO_UNIT_AHEAD,
  NUMBER_START,
  SPELLED_DIGIT,
  SPELLED_NUMBER,
} from './numberPatterns';
import {
  ANY_SUFFIX,
  DIRECTION,
  FREQUENT_STREET_NAME,
  NUMBERED_ROUTE,
  NUMBERED_STREET,
  STATE_CODE,
  STATE_NAME,
  STREET_SUFFIX,
  STREET_WORD,
  WEAK_STREET_SUFFIX,
} from './streetPatterns';
import { joinAlternatives, joinTerms, pattern } from '../../matching/patterns';
import { captureSpan, createDetector, buildLookbehind } from '../createDetector';
import type { PreparedText, TextRange } from '../types';

const HOUSE_DIGITS = pattern`${NUMBER_START}(?:[nsew]\d{2,5} ?)?\d{1,6}(?:-\d{1,4}|-?[a-e])?(?: 1/2)?`;
const HOUSE_NUMBER = joinAlternatives(
  HOUSE_DIGITS,
  pattern`\b${SPELLED_NUMBER}(?:[\s-](?:${SPELLED_NUMBER}|${SPELLED_DIGIT}|thousand)){0,4}`,
);
const SUFFIX_FIRST = joinTerms('calle, camino, avenida, paseo, rue, rua, piazza, avenue, ave');

/** Much cheaper than STREET_WORD, so it is tested first. */
const SUFFIX_AHEAD = pattern`(?=(?:[\w'.-]{1,25} ){1,4}${ANY_SUFFIX})`;

/** "1420 N Maple Ave, Apt 4B, Springfield, IL 62704", "four twelve oak street", "4410 County Road 12", "560 W 148 St". */
const STREET_ADDRESS = pattern`${HOUSE_NUMBER}(?: block(?: of)?)? ${joinAlternatives(
  pattern`(?:${DIRECTION}\.? )?${NUMBERED_ROUTE}`,
  pattern`${SUFFIX_AHEAD}(?:${STREET_WORD} ){1,4}${ANY_SUFFIX}`,
  pattern`(?:[a-z]|${DIRECTION}\.? \d{1,3}) ${STREET_SUFFIX}`,
  pattern`${SUFFIX_FIRST}(?: (?:de|del|la|las|los|du|des|of the)){0,2} ${STREET_WORD}`,
)}`;

/** "42 Maple", "300 block of Kedzie", "1420 N Kedzie". "W" is left out because it is shorthand for "with". */
const WITHOUT_SUFFIX = pattern`${HOUSE_DIGITS}(?<=\d\w) ${joinAlternatives(
  pattern`(?:${DIRECTION}\.? )?${FREQUENT_STREET_NAME}(?! (?:mal|line))`,
  pattern`${DIRECTION}\.? ${NUMBERED_STREET}`,
  pattern`(?<=\d{3} )(?:block of(?: ${DIRECTION}\.?)?|(?!w )${DIRECTION}\.?) ${STREET_WORD}`,
)}`;

const RESIDENCE_CUE = joinTerms(`
  (?:lives?|living|lived|resides?|residing|staying|located|residence|house) (?:at|is),
  addr(?:ess)?(?: is| was| of)?, (?:dispatched|responded|responding|called|toned|sent)(?: out)? to`);

/** "lives at 88 Larkspur", "dispatched to 450 Kedzie". */
const AFTER_RESIDENCE_CUE = pattern`${buildLookbehind(pattern`\b${RESIDENCE_CUE}:? `)}${HOUSE_DIGITS}(?<=\d\w) (?!(?:fe)?male)(?=[a-z]{4})${STREET_WORD}`;

/** "at 8 pheasant run". */
const WITH_WEAK_SUFFIX = pattern`${buildLookbehind(pattern`\b(?:at|to|from|past|outside) `)}(?!${MILITARY_TIME})\d{1,5} (?:${STREET_WORD} ){1,2}${WEAK_STREET_SUFFIX}`;

/** "at 88 Larkspur", "12 Fox Run". After a time, a capital starts a sentence: "at 1420 Narcan was given". */
const CAPITALIZED_WITHOUT_SUFFIX = joinAlternatives(
  pattern`\b(?<=\b(?:[Aa]t|by|near|past|outside|behind|from|back to) )(?!911 |${MILITARY_TIME} (?!\w{4,20} for\b))\d{2,5}(?: [A-Z][a-z]{3,20}){1,2}`,
  pattern`\b\d{1,5}(?: [A-Z][a-z]{2,20}){1,2} ${joinTerms('Run, Pass, Point, Walk, Close, Hill, View, Glen, Park')}\b`,
);

/** Capitals show a street where the words alone do not: "9 Left Hand Canyon Dr", "2201 W Addison", "400 S 700 E". */
const CAPITALIZED_ADDRESS = pattern`${NUMBER_START}\d{1,5}${joinAlternatives(
  pattern`(?: [A-Z][a-z]{2,20}){1,3} ${joinTerms('Dr, Rd, Road, Ave, Ln, Way, Blvd')}\b`,
  pattern`(?: [A-Z][a-z]{2,20}){1,3}(?=,? (?:Apt|Suite)\b|,(?: [A-Z][a-z]{2,20}){1,3},? [A-Z]{2} \d{5})`,
  pattern`(?<=\d{3}) (?:W\.? [A-Z][a-z]{3,20}|[NSEW] \d{3,5} [NSEW]\b)`,
)}`;

const LOCATION_PREPOSITION = pattern`(?:\b${joinTerms('on, at, off, off of, near, down, to, from, onto, along')}|@)`;

/** "on maple street", "off Old Mill Rd". */
const STREET_ALONE = pattern`${LOCATION_PREPOSITION} ${captureSpan(pattern`(?:${STREET_WORD} ){1,3}${STREET_SUFFIX}`)}`;

/** "Maple Street", "Larkspur Lane". */
const CAPITALIZED_STREET = pattern`\b(?:[A-Z][a-z]{2,20} )${joinTerms(
  'Street, Avenue, Ave, Road, Rd, Boulevard, Blvd, Lane, Ln, Drive, Parkway, Terrace, Circle',
)}\b`;

/** "PO Box 412", "POB 412", "RR 2 Box 15". */
const POST_BOX = pattern`\b(?:(?:p\.? ?o\.?|post office|(?:rr|rural route|hc|psc) ?\d{1,4},?) ?box|p[om]b)${UNIT_NUMBER}`;

/** "apt 4B". "STE 2 mm" is ST elevation. */
const DWELLING_ALONE = pattern`\b(?!ste)(?:${DWELLING_LABEL}|(?<!\b(?:a|parking) )lot)(?! (?:a|one)\b|(?<!apt)\.)${UNIT_NUMBER}${NO_UNIT_AHEAD}`;

/** "zip 62704", "IL 62704". */
const ZIP_CODE_ALONE = pattern`(?=\d{5})${buildLookbehind(pattern`\b(?:(?:zip|post(?:al)?) ?(?:code)?(?: is)?:?|(?!in|or|id)${STATE_CODE}|${STATE_NAME},?) `)}${ZIP_CODE}${NO_UNIT_AHEAD}`;

const JOINED_SUFFIX = joinTerms('strass?e, straat, gasse, weg, gatan, vagen, vej, veien, katu');

/** Addresses with the number after the street: "Calle Luna 14", "Hauptstrasse 5". */
const NUMBER_LAST = pattern`\b${joinAlternatives(
  pattern`(?!ave|rue)${SUFFIX_FIRST}(?: ${STREET_WORD}){1,3}`,
  pattern`[a-z]{3,20}${JOINED_SUFFIX}`,
)},? \d{1,4}\b`;

/** "Medic 4" and "HR 110" are not house numbers. */
const NO_LABEL_BEHIND = pattern`${NO_MEASUREMENT_LABEL_BEHIND}(?<!\b(?:medic|engine|ladder|rescue|squad|station|code|priority|level) )`;

const findStreets = createDetector(
  {
    prefilter: pattern`\b${joinAlternatives(ANY_SUFFIX, NUMBERED_ROUTE, `${SUFFIX_FIRST} `)}`,
    atNumbers: [{ source: STREET_ADDRESS, condition: NO_LABEL_BEHIND }],
  },
  {
    prefilter: pattern`\d\w (?:${DIRECTION}|${FREQUENT_STREET_NAME}|block)`,
    atNumbers: [{ source: WITHOUT_SUFFIX, condition: NO_LABEL_BEHIND }],
  },
  { prefilter: pattern`\b${RESIDENCE_CUE}:? [nsew]?\d`, atNumbers: [AFTER_RESIDENCE_CUE] },
  { prefilter: pattern` ${WEAK_STREET_SUFFIX}`, atNumbers: [WITH_WEAK_SUFFIX] },
  { prefilter: pattern`\d{5}`, atNumbers: [ZIP_CODE_ALONE] },
  {
    atNumbers: [
      {
        source: CAPITALIZED_WITHOUT_SUFFIX,
        isCaseSensitive: true,
        condition: pattern`${NO_LABEL_BEHIND}\d{1,5} ${STREET_WORD}`,
      },
      { source: CAPITALIZED_ADDRESS, isCaseSensitive: true, condition: NO_LABEL_BEHIND },
    ],
    anywhere: [{ source: CAPITALIZED_STREET, isCaseSensitive: true, condition: STREET_WORD }],
  },
  { prefilter: pattern` ${STREET_SUFFIX}`, anywhere: [STREET_ALONE] },
  { prefilter: pattern`box|p[om]b|\b(?!ste)(?:${DWELLING_LABEL}|lot)`, anywhere: [POST_BOX, DWELLING_ALONE] },
  { prefilter: pattern`\b(?!ave)${SUFFIX_FIRST} |${JOINED_SUFFIX},? \d`, anywhere: [NUMBER_LAST] },
);

export function findAddresses(text: PreparedText): TextRange[] {
  return [...findStreets(text), ...findIntersections(text)].map((range) =>
    extendAddress(text.lowerCase, range),
  );
}
