import { DWELLING_LABEL, extendAddress, UNIT_NUMBER, ZIP_CODE } from './extendAddress';
import {
  CLAUSE_END_AHEAD,
  MILITARY_TIME,
  NO_MEASUREMENT_LABEL_BEHIND,
  NO_UNIT_AHEAD,
  NUMBER_START,
  SPELLED_DIGIT,
  SPELLED_NUMBER,
} from './numberPatterns';
import {
  AMBIGUOUS_STREET_SUFFIX,
  DIRECTION,
  FREQUENT_STREET_NAME,
  NUMBERED_STREET,
  STATE_CODE,
  STATE_NAME,
  STREET_SUFFIX,
  STREET_WORD,
} from './streetPatterns';
import { anyOf, anyTerm, pattern } from '../../matching/patterns';
import { capture, createDetector, lookBehind } from '../createDetector';
import type { PreparedText, TextRange } from '../types';

const HOUSE_DIGITS = pattern`${NUMBER_START}(?:[nsew]\d{2,5} ?)?\d{1,6}(?:-\d{1,4}|-?[a-e])?(?: 1/2)?`;
const HOUSE_NUMBER = anyOf(
  HOUSE_DIGITS,
  pattern`\b${SPELLED_NUMBER}(?:[\s-](?:${SPELLED_NUMBER}|${SPELLED_DIGIT}|thousand)){0,4}`,
);
const ANY_SUFFIX = anyOf(STREET_SUFFIX, AMBIGUOUS_STREET_SUFFIX);

const NUMBERED_ROUTE = pattern`(?:(?:old|county|state|us|farm|ranch) )?${anyTerm(
  'highway, hwy, route, rte?, (?:county|co|township) (?:road|rd), cr, sr, fm',
)}[\s.-]{1,2}(?:\d{1,4}[a-z]?|[a-z])\b`;
const SUFFIX_FIRST = anyTerm('calle, camino, avenida, paseo, rue, rua, piazza, avenue, ave');

/** "1420 N Maple Ave, Apt 4B, Springfield, IL 62704", "four twelve oak street", "4410 County Road 12". */
const STREET_ADDRESS = pattern`${HOUSE_NUMBER}(?: block(?: of)?)? ${anyOf(
  pattern`(?:${DIRECTION}\.? )?${NUMBERED_ROUTE}`,
  pattern`(?:${STREET_WORD} ){1,4}${ANY_SUFFIX}`,
  pattern`[a-z] ${STREET_SUFFIX}`,
  pattern`${SUFFIX_FIRST}(?: (?:de|del|la|las|los|du|des|of the)){0,2} ${STREET_WORD}`,
)}`;

/** "42 Maple", "300 block of Kedzie", "1420 N Kedzie". "W" is left out because it is shorthand for "with". */
const WITHOUT_SUFFIX = pattern`${HOUSE_DIGITS}(?<=\d\w) ${anyOf(
  pattern`(?:${DIRECTION}\.? )?${FREQUENT_STREET_NAME}(?! (?:mal|line))`,
  pattern`${DIRECTION}\.? ${NUMBERED_STREET}`,
  pattern`(?<=\d{3} )(?:block of(?: ${DIRECTION}\.?)?|(?!w )${DIRECTION}\.?) ${STREET_WORD}`,
)}`;

const RESIDENCE_CUE = anyTerm(`
  (?:lives?|living|lived|resides?|residing|staying|located|residence|house) (?:at|is), addr(?:ess)?(?: is| was| of)?,
  (?:dispatched|responded|responding|called|toned|sent)(?: out)? to`);

/** "lives at 88 Larkspur", "dispatched to 450 Kedzie". */
const AFTER_RESIDENCE_CUE = pattern`${lookBehind(pattern`\b${RESIDENCE_CUE}:? `)}${HOUSE_DIGITS}(?<=\d\w) (?!(?:fe)?male)(?=[a-z]{4})${STREET_WORD}`;

/** "at 88 Larkspur", "12 Fox Run". After a time, a capital starts a sentence: "at 1420 Narcan was given". */
const CAPITALIZED_WITHOUT_SUFFIX = anyOf(
  pattern`\b(?<=\b[Aa]t )(?!${MILITARY_TIME} (?!\w{4,20} for\b))\d{2,5}(?: [A-Z][a-z]{3,20}){1,2}`,
  pattern`\b\d{1,5}(?: [A-Z][a-z]{2,20}){1,2} ${anyTerm('Run, Pass, Point, Walk, Close, Hill, View, Glen, Park')}\b`,
);

/** Capitals show a street where the words alone do not: "9 Left Hand Canyon Dr", "2201 W Addison", "400 S 700 E". */
const CAPITALIZED_ADDRESS = pattern`${NUMBER_START}\d{1,5}${anyOf(
  pattern`(?: [A-Z][a-z]{2,20}){1,3} ${anyTerm('Dr, Rd, Road, Ave, Ln, Way, Blvd')}\b`,
  pattern`(?: [A-Z][a-z]{2,20}){1,3}(?=,? (?:Apt|Suite)\b|,(?: [A-Z][a-z]{2,20}){1,3},? [A-Z]{2} \d{5})`,
  pattern`(?<=\d{3}) (?:W\.? [A-Z][a-z]{3,20}|[NSEW] \d{3,5} [NSEW]\b)`,
)}`;

const LOCATION_PREPOSITION = pattern`(?:\b${anyTerm('on, at, off, off of, near, down, to, from, onto, along')}|@)`;

/** "on maple street", "off Old Mill Rd". */
const STREET_ALONE = pattern`${LOCATION_PREPOSITION} ${capture(pattern`(?:${STREET_WORD} ){1,3}${STREET_SUFFIX}`)}`;

/** "Maple Street", "Larkspur Lane". */
const CAPITALIZED_STREET = pattern`\b(?:[A-Z][a-z]{2,20} )${anyTerm(
  'Street, Avenue, Ave, Road, Rd, Boulevard, Blvd, Lane, Ln, Drive, Parkway, Terrace, Circle',
)}\b`;

const AND = pattern`(?: (?:and|at) | ?[&/@] ?)`;
const NAMED_STREET = pattern`(?:${DIRECTION}\.? )?${anyOf(FREQUENT_STREET_NAME, NUMBERED_STREET)}(?: ${ANY_SUFFIX})?`;
const ANY_STREET = anyOf(
  pattern`(?:${STREET_WORD} ){1,3}${ANY_SUFFIX}`,
  pattern`(?:${DIRECTION}\.? )?${STREET_WORD}`,
);

/** "corner of Kedzie and Belmont". */
const LABELLED_INTERSECTION = pattern`\b(?:corner|intersection|cross streets?)(?: (?:of|at|are|were))?:? ${capture(
  `${ANY_STREET}${AND}${ANY_STREET}`,
)}`;

/** "5th and Main", "Oak & Elm", but not "4th and 5th ribs". */
const INTERSECTION = pattern`\b${NAMED_STREET}${AND}${NAMED_STREET}`;
const NOT_TWO_ORDINALS = pattern`(?!${NUMBERED_STREET}${AND}${NUMBERED_STREET}(?! ${STREET_SUFFIX}))`;

/** "at 47th and Kedzie", "at Kedzie and Belmont Ave": one side is clearly a street. */
const CUED_INTERSECTION = pattern`(?:\b(?:at|near|on)|@) (?!first|second|${NUMBERED_STREET}${AND}${NUMBERED_STREET} [a-z])${capture(
  anyOf(
    pattern`(?:${NAMED_STREET}|${STREET_WORD} ${STREET_SUFFIX})${AND}${ANY_STREET}`,
    pattern`${STREET_WORD}${AND}(?:${NAMED_STREET}${CLAUSE_END_AHEAD}|${FREQUENT_STREET_NAME}|${STREET_WORD} ${STREET_SUFFIX})`,
  ),
)}`;

/** "PO Box 412", "RR 2 Box 15". */
const POST_BOX = pattern`\b(?:p\.? ?o\.?|post office|(?:rr|rural route|hc|psc) ?\d{1,4},?) ?box${UNIT_NUMBER}`;

/** "apt 4B". "STE 2 mm" is ST elevation. */
const DWELLING_ALONE = pattern`\b(?!ste)(?:${DWELLING_LABEL}|(?<!\b(?:a|parking) )lot)(?! (?:a|one)\b|(?<!apt)\.)${UNIT_NUMBER}${NO_UNIT_AHEAD}`;

/** "zip 62704", "IL 62704". */
const ZIP_CODE_ALONE = pattern`(?=\d{5})${lookBehind(pattern`\b(?:(?:zip|post(?:al)?) ?(?:code)?(?: is)?:?|(?!in|or|id)${STATE_CODE}|${STATE_NAME},?) `)}${ZIP_CODE}${NO_UNIT_AHEAD}`;

/** Addresses with the number after the street: "Calle Luna 14", "Hauptstrasse 5". */
const NUMBER_LAST = pattern`\b${anyOf(
  pattern`(?!ave|rue)${SUFFIX_FIRST}(?: ${STREET_WORD}){1,3}`,
  pattern`[a-z]{3,20}${anyTerm('strass?e, straat, gasse, weg, gatan, vagen, vej, veien, katu')}`,
)},? \d{1,4}\b`;

/** "Medic 4" and "HR 110" are not house numbers. */
const NO_LABEL_BEHIND = pattern`${NO_MEASUREMENT_LABEL_BEHIND}(?<!\b(?:medic|engine|ladder|rescue|squad|station|code|priority|level) )`;

const findStreets = createDetector({
  atNumbers: [
    { source: STREET_ADDRESS, condition: NO_LABEL_BEHIND },
    { source: WITHOUT_SUFFIX, condition: NO_LABEL_BEHIND },
    AFTER_RESIDENCE_CUE,
    {
      source: CAPITALIZED_WITHOUT_SUFFIX,
      isCaseSensitive: true,
      condition: pattern`${NO_LABEL_BEHIND}\d{1,5} ${STREET_WORD}`,
    },
    { source: CAPITALIZED_ADDRESS, isCaseSensitive: true, condition: NO_LABEL_BEHIND },
    ZIP_CODE_ALONE,
  ],
  anywhere: [
    STREET_ALONE,
    { source: CAPITALIZED_STREET, isCaseSensitive: true, condition: STREET_WORD },
    LABELLED_INTERSECTION,
    { source: INTERSECTION, condition: NOT_TWO_ORDINALS },
    CUED_INTERSECTION,
    POST_BOX,
    DWELLING_ALONE,
    NUMBER_LAST,
  ],
});

export function findAddresses(text: PreparedText): TextRange[] {
  return findStreets(text).map((range) => extendAddress(text.lowerCase, range));
}
