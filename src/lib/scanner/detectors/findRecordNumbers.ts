import {
  MEASUREMENT_LABEL,
  MEASUREMENT_UNIT,
  MILITARY_TIME,
  NO_MEASUREMENT_LABEL_BEHIND,
  NO_UNIT_AHEAD,
  NUMBER_END,
  NUMBER_START,
  SPELLED_DIGIT,
} from './numberPatterns';
import { joinAlternatives, joinTerms, pattern } from '../../matching/patterns';
import { captureSpan, createDetector, buildLookbehind } from '../createDetector';

/** Labels that an identifier follows directly: "MRN 44821". */
const IDENTIFIER_LABEL = joinTerms(`
  mrn, med(?:ical)? rec(?:ord)?, ssn?, social(?: security)?, last (?:four|4)(?: of (?:[a-z]{3} )?(?:ssn|social))?,
  id, identifier, acct, account, policy, medicare, medicaid, mbi, insurance, dl, licen[sc]e, lic, passport, vin,
  e?pcr, fin, csn, npi, serial, s/n, wristband, requisition,
  (?:incident|cad)(?= (?!${MILITARY_TIME}${NUMBER_END})\\d{4})`);

/** Everyday words, which are labels only with "#" or "number", or before a long number: "run #4482". */
const GENERAL_LABEL = joinTerms(`
  mr, record, chart, run, call, incident, inc, cad, case, report, claim, trip, encounter, visit, member, group,
  plan, subscriber, patient, pt, hospital, booking, inmate, badge, ticket, file, card, ref, reference, rx, tag,
  membership, confirmation, reservation, order, invoice, tracking, loan, permit, certificate, employee, student,
  customer, accession, specimen, prescription, routing, job, event`);

const NUMBER_WORD = pattern`(?: ?#| (?:number|num|no|nbr|code)\b)`;
const LABEL_END = pattern`(?: (?:is|was|of|reads?|ends? in|ending(?: in| with)?))?(?:,(?= [a-z]{0,3} ?\d[\d\s-]{4}))?[\s.:=#("-]{0,5}`;

/** Letters and digits in groups, with three or more digits together: "A12-345", "XJH 44 82 19". */
const CODE = pattern`(?:[a-z]{1,5}[/-]|(?!(?:in|at|on|of|for|to|was|is|and|the|x)\b)[a-z]{1,3} )?(?=[a-z\d-]{0,12}\d(?:[\s./-]?\d){2})[a-z\d]{1,24}(?:-[a-z\d]{1,12}|[\s./]\d{1,8}\b(?![/:]\d| ?y/?o)${NO_UNIT_AHEAD}){0,8}`;

/** "run 44821", "reference ML/44120/26", "card 2 1187 00452", "job 4418-26", "card ending in 4471". */
const LONG_CODE_AHEAD = pattern`(?=(?::| is)? (?:[a-z]{1,3}[/-]?|(?:\d{1,4} ){1,2})?\d{5}| (?:\d\d-\d{3,4}|\d{4}-\d\d)\b| end(?:s|ing)(?<!(?:call|run|trip) \w{4,6}))`;

const LABELLED = pattern`\b${joinAlternatives(
  `${IDENTIFIER_LABEL}${NUMBER_WORD}?`,
  `${GENERAL_LABEL}(?:${NUMBER_WORD}|${LONG_CODE_AHEAD})`,
)}(?![a-z])${LABEL_END}${captureSpan(CODE)}\b${NO_UNIT_AHEAD}`;

/** Few digits, but mixed with letters: "booking reference is QX7L2M". "A&Ox4" and "G3P2" are too short. */
const LABELLED_MIXED_CODE = pattern`\b(?:${IDENTIFIER_LABEL}|reference|confirmation|locator|number)${NUMBER_WORD}?(?![a-z])${LABEL_END}${captureSpan(
  pattern`(?=\w{0,9}[a-z]\d\d?[a-z]|\w{0,9}\d[a-z]{1,4}\d)[a-z\d]{6,12}`,
)}\b`;

const PHONETIC_LETTER = joinTerms(`
  alpha, bravo, charlie, delta, echo, foxtrot, golf, hotel, india, juliett?, kilo, lima, mike, november, oscar,
  papa, quebec, romeo, sierra, tango, uniform, victor, whiskey, x-?ray, yankee, zulu`);
const DICTATED_CHARACTER = pattern`${joinAlternatives(SPELLED_DIGIT, PHONETIC_LETTER, pattern`\d{1,4}`, '[a-z]')}\b`;
const DICTATED_CODE = pattern`${DICTATED_CHARACTER}(?:(?:[\s,-]{1,2}| dash )${DICTATED_CHARACTER}){3,20}`;
const PLATE_LABEL = pattern`${joinTerms('plates?, tags?, registration, lic, lp')}${NUMBER_WORD}?`;

/** "MRN four four eight two". */
const DICTATED = pattern`${buildLookbehind(pattern`\b(?:${IDENTIFIER_LABEL}|number)${LABEL_END}`)}${DICTATED_CODE}`;

/** "plate 7XYZ 123", "tag ABC 1234", "plates were 482-KLM", "plate alpha bravo one two three". */
const LABELLED_PLATE = pattern`\b${PLATE_LABEL}(?![a-z])(?: were)?${LABEL_END}${captureSpan(
  joinAlternatives(
    DICTATED_CODE,
    pattern`(?!(?:in|at|on|of|and|for|to|x)\b)[a-z\d]{1,4}[\s-][a-z]{0,2}\d[a-z\d]{1,4}`,
    pattern`\d[a-z\d]{1,3}[\s-](?!(?:in|at|on|and|for|to|was|per|but)\b)[a-z]{2,3}`,
    pattern`(?=[a-z]{0,7}\d)[a-z\d]{4,8}`,
  ),
)}\b${NO_UNIT_AHEAD}`;

/** A vanity plate: "plate reads GOBLUE". */
const VANITY_PLATE = pattern`\b[Pp]late${LABEL_END}${captureSpan('[A-Z]{5,8}')}\b`;

/** The usual layouts of a US plate: "7ABC123", "ABC-1234". */
const PLATE = pattern`\b(?:\d[a-z]{3}\d{3}|(?!eta|tod|lkw|ltv)[a-z]{3}-?\d{4})\b${NO_UNIT_AHEAD}`;

/** A Medicare beneficiary identifier: "1EG4-TE5-MK73". */
const MEDICARE_NUMBER = pattern`\b\d[a-z][a-z\d]\d[\s-]?[a-z][a-z\d]\d[\s-]?[a-z]{2}\d\d\b`;

/**
 * Six digits in a row, with whatever is joined to them: "4482193", "E26-004482".
 * Unbounded, so that a long run is one flag; it stays linear because nothing after the run can fail.
 */
const LONG_NUMBER = pattern`(?<!\$|\d\.)(?:[a-z\d]{1,8}-){0,3}\w{0,24}?\d{6}(?:-?\w)*`;

/** Letters and at least five digits in one word: "A48213", "1HGCM82633A", "XJ4-88213". */
const ALPHANUMERIC = pattern`\b(?<!\w-)(?=[\d-]{0,24}[a-z])(?=(?:[a-z-]{0,6}\d){5})[a-z\d]{1,24}(?:-[a-z\d]{1,12}){0,5}\b(?![/.:]\d)`;

/** "123-45-6789", "44.82.19", "26-04482", "4482-1937". */
const PUNCTUATED_GROUPS = pattern`${NUMBER_START}(?=(?:[.-]?\d){6})${joinAlternatives(
  pattern`\d{1,5}(?:-\d{1,5}){2,6}`,
  pattern`\d{1,5}(?:\.\d{1,5}){2,6}`,
  pattern`\d{1,5}-\d{5}|\d{5}-\d{1,4}|\d\d-\d{4}`,
  pattern`(?!${MILITARY_TIME}-${MILITARY_TIME}|19\d\d-|\d\d00-)\d{4}-\d{3,4}`,
)}${NUMBER_END}${NO_UNIT_AHEAD}`;

/** The layouts of a Social Security number and a card number: "123 45 6789", "4111 1111 1111 1111". */
const SPACED_GROUPS = pattern`${NUMBER_START}(?:\d{3}[\s/]\d\d[\s/]\d{4}|(?!(?:${MILITARY_TIME} ){2})\d{4}(?: \d{4}){2,4})${NUMBER_END}`;

/** A dispatch number that starts with its year: "2026-0817-0233". It is no quantity, whatever word follows. */
const YEAR_PREFIXED_GROUPS = pattern`${NUMBER_START}20\d\d(?:-\d{3,5}){2,3}${NUMBER_END}`;

/** "#44821". */
const AFTER_NUMBER_SIGN = pattern`# ?${captureSpan(pattern`\d{5}`)}\b`;

/** Clinical notation that has as many digits as an identifier. */
const NOT_CLINICAL_NOTATION = pattern`${NO_MEASUREMENT_LABEL_BEHIND}(?!${joinAlternatives(
  // "500-1000ml", "100000 units"
  pattern`(?:[a-z]{0,6}\d{1,4}[a-z]{0,3}-){0,3}(?:[a-z]{0,6}\d{1,5}|\d{1,6}000 ?)(?:${MEASUREMENT_UNIT}|s|ish|am|pm)\b`,
  // "HR110-120", "SpO2-100"
  pattern`(?=\w\D)${MEASUREMENT_LABEL}-?\d{1,3}\b`,
  // Round steps, such as "200-300-360"
  pattern`(?:\d?\d0-){2,5}\d?\d0\b`,
  // Dimensions, such as "100x100", and round counts, such as "250000"
  pattern`\d{1,4}x\d{1,4}\b|[1-9]\d{1,2}0000\b`,
  // Obstetric history and COVID-19 with a year
  pattern`g\d\d?-?p\d{4}\b|covid`,
)})`;

export const findRecordNumbers = createDetector(
  { atNumbers: [PLATE, MEDICARE_NUMBER] },
  { prefilter: pattern`\b(?:${IDENTIFIER_LABEL}|number)(?![a-z])`, atNumbers: [DICTATED] },
  { prefilter: pattern`\d(?:[\s./-]?\d){2}`, anywhere: [LABELLED, AFTER_NUMBER_SIGN] },
  { prefilter: pattern`\d[a-z]{1,4}\d|[a-z]\d\d?[a-z]`, anywhere: [LABELLED_MIXED_CODE] },
  {
    prefilter: pattern`\b${PLATE_LABEL}(?![a-z])`,
    anywhere: [LABELLED_PLATE, { source: VANITY_PLATE, isCaseSensitive: true }],
  },
);

/** Numbers that only their length marks as identifiers. A phone number or a date also fits these patterns. */
export const findUnlabelledNumbers = createDetector({
  prefilter: pattern`\d(?:[a-z.-]{0,6}\d){3}`,
  atNumbers: [LONG_NUMBER, ALPHANUMERIC, PUNCTUATED_GROUPS, SPACED_GROUPS, YEAR_PREFIXED_GROUPS].map(
    (source) => ({
      source,
      condition: NOT_CLINICAL_NOTATION,
    }),
  ),
});
