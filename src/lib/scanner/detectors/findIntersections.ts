import { CLAUSE_END_AHEAD } from './numberPatterns';
import {
  ANY_SUFFIX,
  DIRECTION,
  FREQUENT_STREET_NAME,
  NUMBERED_ROUTE,
  NUMBERED_STREET,
  STREET_SUFFIX,
  STREET_WORD,
} from './streetPatterns';
import { joinAlternatives, joinTerms, pattern } from '../../matching/patterns';
import { captureSpan, createDetector, buildLookbehind } from '../createDetector';

const CONJUNCTION = pattern`(?: (?:and|at) | ?[&/@] ?)`;
const NAMED_STREET = pattern`(?:${DIRECTION}\.? )?${joinAlternatives(FREQUENT_STREET_NAME, NUMBERED_STREET)}(?: ${ANY_SUFFIX})?`;
const ANY_STREET = joinAlternatives(
  NUMBERED_ROUTE,
  pattern`(?:${STREET_WORD} ){1,3}${ANY_SUFFIX}`,
  pattern`(?:${DIRECTION}\.? )?${STREET_WORD}`,
);

const INCIDENT = joinTerms(
  'mv[ac], struck, crash, wreck, rollover, shooting, stabbing, gsw, assault, fire, down',
);
const INTERSECTION_LABEL = joinTerms('corner, intersection, cross streets?');

/** "corner of Kedzie and Belmont". */
const LABELLED_INTERSECTION = pattern`\b${INTERSECTION_LABEL}(?: (?:of|at|are|were))?:? ${captureSpan(
  `${ANY_STREET}${CONJUNCTION}${ANY_STREET}`,
)}`;

/** "5th and Main", "Oak & Elm", but not "4th and 5th ribs". */
const INTERSECTION = pattern`\b${NAMED_STREET}${CONJUNCTION}${NAMED_STREET}`;
const NOT_TWO_ORDINALS = pattern`(?!${NUMBERED_STREET}${CONJUNCTION}${NUMBERED_STREET}(?! ${STREET_SUFFIX}))`;

const SUFFIXED_STREETS = pattern`${STREET_WORD} ${joinAlternatives(
  pattern`${ANY_SUFFIX}${CONJUNCTION}(?:${NUMBERED_ROUTE}|(?:${STREET_WORD} ){1,2}${STREET_SUFFIX})`,
  pattern`${STREET_SUFFIX} ?[&/] ?${ANY_STREET}`,
)}`;

/** "Flatbush Ave / Church Ave". Any word can start one, so the pattern finds the conjunction and steps back two words. */
const SUFFIXED_INTERSECTION = pattern`(?:and|[&/])${buildLookbehind(
  pattern`(?=${captureSpan(SUFFIXED_STREETS)})\b\w{2,25} ${ANY_SUFFIX} ?(?:and|[&/])`,
)}`;

/** "63rd & Kedzie". */
const NUMBERED_INTERSECTION = pattern`\b(?=\d\d)${NUMBERED_STREET} ?& ?${ANY_STREET}`;

/** "at 47th and Kedzie", "shooting Kedzie and Belmont Ave": one side is clearly a street. */
const CUED_INTERSECTION = pattern`(?:\b(?:at|near|on|${INCIDENT})|@) (?!first|second|${NUMBERED_STREET}${CONJUNCTION}${NUMBERED_STREET} [a-z])${captureSpan(
  joinAlternatives(
    pattern`(?:${NAMED_STREET}|${STREET_WORD} ${STREET_SUFFIX})${CONJUNCTION}${ANY_STREET}`,
    pattern`${STREET_WORD}${CONJUNCTION}(?:${NAMED_STREET}${CLAUSE_END_AHEAD}|${FREQUENT_STREET_NAME}|${STREET_WORD} ${STREET_SUFFIX})`,
  ),
)}`;

/** "crash at Lamar and Oltorf", "lives over on Kedzie": only the cue and the capitals show a street. */
const CUED_CAPITALIZED_STREET = pattern`\b(?:${joinTerms('[Cc]rash, [Ww]reck, [Rr]ollover, MV[AC], mv[ac], struck')} at|[Ll]ives (?:over |out )?(?:on|off)) ${captureSpan(
  pattern`[A-Z][a-z]{2,20}(?:${CONJUNCTION}[A-Z][a-z]{2,20}|(?<!at \w{3,21}))\b`,
)}`;

/** "at Belmont & Kedzie". */
const CAPITALIZED_INTERSECTION = pattern`\b(?:[Aa]t|[Nn]ear) ${captureSpan('[A-Z][a-z]{2,20} ?& ?[A-Z][a-z]{2,20}')}\b`;

/** "Route 30 and Gap Rd", "hwy 9 at Elm". */
const ROUTE_INTERSECTION = pattern`\b${NUMBERED_ROUTE}${CONJUNCTION}${joinAlternatives(
  NUMBERED_ROUTE,
  pattern`(?:${STREET_WORD} ){1,2}${ANY_SUFFIX}`,
  FREQUENT_STREET_NAME,
)}`;

/** The part of an intersection that shows one side to be a street. */
const STREET_BESIDE_AND = pattern`${CONJUNCTION}${joinAlternatives(
  pattern`(?<=\b(?:${FREQUENT_STREET_NAME}|${NUMBERED_STREET}|${ANY_SUFFIX})${CONJUNCTION})`,
  pattern`(?:\S{1,25} )?(?:${FREQUENT_STREET_NAME}|${NUMBERED_STREET}|${STREET_SUFFIX})`,
)}`;

export const findIntersections = createDetector(
  { prefilter: pattern`\b${INTERSECTION_LABEL}[^,;]{1,90}${CONJUNCTION}`, anywhere: [LABELLED_INTERSECTION] },
  {
    prefilter: STREET_BESIDE_AND,
    anywhere: [
      { source: INTERSECTION, condition: NOT_TWO_ORDINALS },
      SUFFIXED_INTERSECTION,
      CUED_INTERSECTION,
    ],
  },
  {
    prefilter: `${INCIDENT} at|lives`,
    anywhere: [{ source: CUED_CAPITALIZED_STREET, isCaseSensitive: true }],
  },
  {
    prefilter: '&',
    atNumbers: [{ source: NUMBERED_INTERSECTION, condition: NOT_TWO_ORDINALS }],
    anywhere: [{ source: CAPITALIZED_INTERSECTION, isCaseSensitive: true }],
  },
  { prefilter: pattern`\b${NUMBERED_ROUTE}${CONJUNCTION}`, anywhere: [ROUTE_INTERSECTION] },
);
