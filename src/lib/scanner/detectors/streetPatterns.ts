import { MEASUREMENT_UNIT, ORDINAL_SUFFIX, SPELLED_ORDINAL } from './numberPatterns';
import { joinAlternatives, joinTerms, pattern } from '../../matching/patterns';
import { FUNCTION_WORDS } from '../vocabulary/generalWords';

export const DIRECTION = pattern`(?:(?:north|south)(?:east|west)?|east|west|[ns][ew]?|[ew])\b`;
export const NUMBERED_STREET = joinAlternatives(pattern`\d{1,3}${ORDINAL_SUFFIX}`, SPELLED_ORDINAL);

/** Frequent US street names, which people say without a suffix: "5th and Main". */
export const FREQUENT_STREET_NAME = pattern`${joinTerms(`
  main, broadway, oak, elm, maple, pine, cedar, walnut, chestnut, birch, willow, spruce, cherry, hickory,
  sycamore, magnolia, dogwood, poplar, locust, laurel, vine, washington, lincoln, jefferson, madison, jackson,
  franklin, adams, monroe, mlk, market, park, grand, central, highland, sunset, union, lake`)}\b`;

/** "St" is also the ST segment and a saint. */
const ST = pattern`st\b(?![\s.-]{1,2}(?:elev|depr|seg|chang|abnorm|wave|[a-z]{3,12}'s))`;

/** Suffixes that mean a street even without a house number. */
export const STREET_SUFFIX = pattern`${joinAlternatives(
  ST,
  joinTerms('street, avenue, ave, road, rd, boulevard, blvd, ln, parkway, pkwy, turnpike'),
)}\b(?! (?:rash|rage|drugs?|clothes|medic|conditions)\b)`;

/** Suffixes that have other meanings: "20 min drive", "1 head CT", "3 way stopcock". */
const AMBIGUOUS_STREET_SUFFIX = pattern`${joinTerms(`
  lane, drive, dr, court, ct(?! (?:scan|head|angio)), way, place, pl, circle, cir, terrace, terr?, trail, trl,
  highway, hwy, freeway, fwy, expressway, expy, loop, pike, plaza, square, sq, alley, crescent, cove,
  crossing, ridge, heights, hollow, bend, row, path, commons, gardens, grove, landing, trace, av, str,
  concourse, mews, parade, promenade, esplanade, causeway, bypass, quay, wharf, estates`)}\b`;

export const ANY_SUFFIX = joinAlternatives(STREET_SUFFIX, AMBIGUOUS_STREET_SUFFIX);

/** "Route 30", "County Road 12". */
export const NUMBERED_ROUTE = pattern`(?:(?:old|county|state|us|farm|ranch) )?${joinTerms(
  'highway, hwy, route, rte?, (?:county|co|township) (?:road|rd), cr, sr, fm, us(?=[\\s-]\\d)',
)}[\s.-]{1,2}(?:\d{1,4}[a-z]?|[a-z])\b`;

/** Suffixes that are usually ordinary words, and so need a preposition before the house number. */
export const WEAK_STREET_SUFFIX = pattern`${joinTerms(`
  run, pass, point, close, hill, view, glen, park, knoll, meadows?, creek, bluff, vista, woods`)}\b`;

/** Words that come before a suffix without naming a street: "12 lead ST", "gravel road", "left lane". */
const DESCRIPTIVE_WORD = joinTerms(`
  leads?, head, chest, abd, stat, sinus, rhythm, inferior, anterior, lateral, shows?, showing, ecg, ekg, pts?,
  patients?, calls?, cars?, vehicles?, people, lane, way, side, left, right, middle, wrong, same, other, next,
  cross, dirt, gravel, icy, wet, slick, dark, busy, quiet, narrow, bumpy, rough, rural, residential, private,
  access, city, mid, whole, entire, hard, best, medic, [a-z]{3,12}[^e\s]ed`);

/** One word of a street's name. */
export const STREET_WORD = joinAlternatives(
  NUMBERED_STREET,
  pattern`(?:[nsew]|[ns]\.?[ew]|no|so|st|mt|ft|jr|dr)\.`,
  pattern`(?!${joinAlternatives(...FUNCTION_WORDS, DESCRIPTIVE_WORD, MEASUREMENT_UNIT)}\b)[a-z][a-z_'-]{0,24}\b`,
);

export const STATE_CODE = joinTerms(`
  a[klrz], c[aot], d[ce], fl, ga, hi, i[adln], k[sy], la, m[adeinost], n[cdehjmvy], o[hkr], p[ar], ri, s[cd],
  t[nx], ut, v[at], w[aivy]`);

export const STATE_NAME = joinTerms(`
  alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware, florida, georgia, hawaii,
  idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maine, maryland, massachusetts, michigan,
  minnesota, mississippi, missouri, montana, nebraska, nevada, new (?:hampshire|jersey|mexico|york),
  (?:north|south) (?:carolina|dakota), ohio, oklahoma, oregon, pennsylvania, rhode island, tennessee, texas,
  utah, vermont, (?:west )?virginia, washington, wisconsin, wyoming`);
