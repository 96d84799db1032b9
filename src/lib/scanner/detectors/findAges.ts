import {
  CLAUSE_END_AHEAD,
  NO_MEASUREMENT_LABEL_BEHIND,
  NO_UNIT_AHEAD,
  NUMBER_END,
  NUMBER_START,
  ORDINAL_SUFFIX,
  SPELLED_NUMBER,
  SPELLED_ORDINAL,
} from './numberPatterns';
import {
  joinAlternatives,
  joinTerms,
  compilePattern,
  excludeNextTerms,
  pattern,
} from '../../matching/patterns';
import { createDetector, buildLookbehind } from '../createDetector';
import { isClinicalWord } from '../names/lookUpWord';
import type { PreparedText, TextRange } from '../types';

/** "under 10" is what redaction writes for a child's age. */
const AGE_START = pattern`${NUMBER_START}(?<!under )`;
const DIGITS = pattern`(?:1[01]\d|\d\d?)`;
const HALF = pattern`(?:\.\d| 1/2| ?½|[\s-]and[\s-]a[\s-]half)`;
const SPELLED = pattern`(?:(?:one|a)[\s-](?=hundred))?(?:hundred[\s-](?:and[\s-])?)?${SPELLED_NUMBER}`;
const NUMBER = pattern`${AGE_START}${joinAlternatives(DIGITS, SPELLED)}${HALF}?`;
const JOINER = pattern`[\s.-]{0,3}`;

const YEARS = joinTerms('years?, yrs?, y');
const MONTHS_OR_WEEKS = joinTerms('months?, mnths?, mths?, mos?, weeks?, wks?');
const ANY_UNIT = joinAlternatives(YEARS, MONTHS_OR_WEEKS, 'days?', 'd', 'hours?');

/** M or F, optionally after a letter for race: "WM". */
const SEX_LETTER = pattern`(?:aa|[wbh])?[mf]\b(?!/[a-z])`;
const SEX_WORD = pattern`${joinTerms('(?:fe)?male, fem, (?:wo|gentle)?man, lady, guy, boy, girl')}\b`;

const PERSON = joinTerms(`
  s?he, who, pt, patient, (?:fe)?male, (?:wo|gentle)?man, lady, guy, dude, boy, girl, kid, kiddo, child, baby,
  infant, toddler, teen, (?:grand)?(?:mother|father|son|daughter|ma|pa), mom, dad, wife, husband, brother,
  sister, aunt, uncle, driver, passenger, rider, victim, resident, youngest, oldest, niece, nephew, cousin,
  friend, twins?, neighbou?r, veteran, widow(?:er)?, student, (?:mrs?|ms|miss|dr)\\.? [a-z'-]{2,20}`);
const COPULA = pattern`(?:'?s| is| was| would(?: have|'?ve) been| will be|'(?:d|ll) be)(?: ${joinTerms('only, just, like, about, maybe, barely, almost, now')}){0,2}`;

/** Things that have an age but are not people: "a 3 day old wound". */
const OBJECT = joinTerms(`
  wounds?, injur(?:y|ies), bruis(?:e|es|ing), lac(?:eration)?s?, burns?, cuts?, fractures?, fx, incision, rash,
  stroke, symptoms, infarct, dressings?, bandages?, cast, sutures, stitches, catheter, foley, stent, pacemaker,
  prescription, script, bottle, meds, labs, ekg, ecg, ambulance, rig, truck, car, van, monitor, stretcher, cot,
  equipment, batter(?:y|ies), protocols?, building, house, station, coffee, pizza, food, sandwich, leftovers,
  donuts?, boots, cough, cold, pain, headache, fever, infection, bite, ulcer, abscess, sprain, bleed, clot,
  scar, tattoo, piercing, graft, fistula, trach, splint, complaint, news, milk, bread, phone, laptop, tires,
  uniform, shoes, mattress, couch, recliner, map, radio, charts?, reports?`);
const NO_OBJECT_BEHIND = pattern`(?<!\b(?:${OBJECT}|it|these|those|which|thing) (?:is|was|are|were|looked)(?: [a-z]{4,6})? )`;
const NO_OBJECT_AHEAD = pattern`(?! ${OBJECT}\b(?! (?:pt|patient|victim|alert|driver|accident|crash)))`;

/** In these contexts "45m" and "6 mo" are durations or distances. */
const NO_DURATION_BEHIND = pattern`(?<!(?:\b${joinTerms(`
  x, q, in, eta, about, approx, after, within, over, under, past, last, every, took, lasted, waited, fell,
  (?:walked|hiked|dragged|carried|thrown|ejected|slid)(?: (?:him|her|pt))?, slept, down,
  on scene, time, spent, been, (?<!(?:dispatched|called|toned|paged|out|call|responded) )for`)}|~|\dh) ?)`;
const NO_DURATION_AHEAD = pattern`(?! ${joinTerms(`
  ago, later, prior, before, after, since, post, of, hx, history, away, out, eta, late, left, long, deep, high,
  response, transport, drive, wait, nap, downtime, pregnant, preg, gestation, ga, along, sober, clean, in, into,
  on, off, now`)}\b)`;

/** In these contexts "18F" and "101F" are catheter sizes, temperatures or rooms. */
const NO_SIZE_BEHIND = pattern`(?<!\b${joinTerms(`
  fever, febrile, core, rectal, oral, tympanic, high, low, index, chill, it, it's, outside, water, foley,
  catheter, tube, npa, suction, size, apt, apartment, unit, room, rm, bed, seat, gate, medic`)}(?: (?:of|was|is|at|to|only|like)){0,2}[\s.]{1,3})`;
const NO_SIZE_AHEAD = pattern`(?! ${joinTerms(`
  foley, cath(?:eter)?, coude, npa, nasal, ngt?, ogt?, suction, (?:chest )?tube, bougie, stylet, out, outside,
  weather, heat, day, night, rectal, oral, temporal, tympanic, axillary, and (?:humid|sunny|raining|windy)`)}\b${excludeNextTerms(
  'exhaustion, stroke, cramps, bleed(?:ing)?, pain, fx, fracture, swelling, sweats, of',
)})`;

/** "47yoM", "47 y/o F", "47 y.o.", "47 yoa". */
const YEARS_OLD_SHORTHAND = pattern`${NUMBER}${JOINER}(?:y[\s./-]{0,2}o|yrs?[\s./]?o)(?:[\s./]{0,2}${SEX_LETTER}|(?<=\.o)\.|(?:a|(?:fe)?male)?\b)`;

/** "47-year-old", "six weeks old", "90 years of age", "2 years 3 months old". */
const UNIT_AND_OLD = pattern`${NUMBER}${JOINER}${ANY_UNIT}(?:,? (?:and )?\w{1,6} ${MONTHS_OR_WEEKS})?${JOINER}(?:olds?|young|of age)\b${NO_OBJECT_AHEAD}`;

/** "6 m/o", "10 d/o", "80 años". */
const OTHER_SHORTHAND = pattern`${NUMBER} ?(?:m[./]o|d/o|anos)(?: ?${SEX_LETTER}|\b)`;

/** "18mo F", "47y M". */
const UNIT_AND_SEX_LETTER = pattern`${NUMBER}${JOINER}(?:${ANY_UNIT}|w/?o|m)[\s./]{0,2}${SEX_LETTER}(?<!mm)`;

/** "47 yr male", "3 wk infant", "82 female". */
const BEFORE_SEX_WORD = joinAlternatives(
  pattern`${NUMBER}${JOINER}${ANY_UNIT}(?=,? (?:fe)?male\b| (?:${SEX_WORD}|(?:infant|baby)\b))`,
  pattern`${AGE_START}(?=\d\d|[a-z]{3,5}ty)${NUMBER}(?= (?:fe)?male\b)`,
);

/** "6mo with a fever", "47y c/o chest pain". */
const UNIT_ALONE = pattern`${AGE_START}${DIGITS}(?: ?mo|y| ?yrs?(?= (?:w/|with|c/o)))\b${NO_DURATION_AHEAD}(?=,? [a-z])`;

/** "47M", "47 M", "47/M". */
const MALE_SHORTHAND = pattern`${AGE_START}${DIGITS}[\s/]?m\b(?![/&']| ${joinTerms(
  'ago, later, away, out(?! of), eta, of, deep, high, late, response, transport time, drive, tape, littmann',
)}\b)`;

/** "82F", "82 F", "82/F". */
const FEMALE_SHORTHAND = pattern`${AGE_START}(?:\d\d?|10[0-5](?! ?f (?:fever|temp)))[\s/]?f\b(?!/)${NO_SIZE_AHEAD}`;

/** "66♂", "♀ 34". */
const BESIDE_SEX_SYMBOL = pattern`${NUMBER}(?= ?[♂♀])|(?<=(?:^|[\w.,] )[♂♀]\ufe0f? ?)${DIGITS}${NUMBER_END}${NO_UNIT_AHEAD}`;

/** "M/47", "female, 82". */
const SEX_FIRST = pattern`\b[mf]/${DIGITS}${NUMBER_END}`;
const AFTER_SEX_WORD = pattern`${buildLookbehind(pattern`\b(?:fe)?male,? `)}${DIGITS}${NUMBER_END}${NO_UNIT_AHEAD}`;

/** A number with no unit, or with "years". */
const BARE_AGE = pattern`${NUMBER}(?: ?${YEARS})?${NUMBER_END}${NO_UNIT_AHEAD}(?!(?<=[a-z])[\s-]${SPELLED_NUMBER})`;

/** "age 47", "aged forty", "age: 6 months". A threshold such as "over age 65" describes nobody. */
const AGE_LABEL = buildLookbehind(
  pattern`\b(?<!(?:over|under|above|below|gestational) (?:the )?)age[ds]?(?: (?:of|is|was))?[\s:=-]{1,3}`,
);
const LABELLED = pattern`${AGE_LABEL}${BARE_AGE}`;
const LABELLED_INFANT = pattern`${AGE_LABEL}${NUMBER} ?${ANY_UNIT}\b`;

/** The later numbers of "ages 4, 6 and 9". */
const LABELLED_LIST = pattern`(?<=\bage[ds] (?:\d\d?(?:,|,? and| &) ){1,5})${BARE_AGE}`;

/** "she was only 19", but not "he was 88 on room air" or "pt is one of our regulars". */
const STATED = pattern`${buildLookbehind(pattern`\b${PERSON}${COPULA} `)}(?!one\b)${BARE_AGE}(?! ${joinTerms('on, out, of, over, to, for, ra, systolic, palp')}\b)`;

/** "the baby was 6 weeks", "infant 11 months". */
const STATED_INFANT = pattern`${buildLookbehind(pattern`\b(?:(?:baby|infant|toddler),?|(?:baby|infant|kid|child|he)${COPULA}) `)}${NUMBER} ${MONTHS_OR_WEEKS}${CLAUSE_END_AHEAD}`;

const AGE_VERB = joinTerms(`
  i(?:'?m| am| was)(?: only)?, turn(?:s|ed|ing), both,
  (?<!(?:it|that) )(?:(?:is|was) only|would(?: have|'?ve) been),
  (?:dead|died|gone|widowed|diagnosed|retired|passed(?: away)?) at`);

/** "I'm 34", "just turned 90", "dead at 52". */
const AT_CLAUSE_END = pattern`${buildLookbehind(pattern`\b${AGE_VERB} `)}(?!one\b)${BARE_AGE}(?! for )(?:${CLAUSE_END_AHEAD}|(?= (?:last|next|this|today|yesterday|tomorrow|(?<=turn\w{1,3} \w{1,9} )[io]n)))`;

/** "a man of 86", but not "a mother of 3". */
const AFTER_PERSON_OF = pattern`${buildLookbehind(pattern`\b${joinAlternatives(SEX_WORD, 'child', 'kid', 'widow')} of `)}${BARE_AGE}`;

/** "at 92 she still drives". */
const BEFORE_PRONOUN = pattern`${buildLookbehind(pattern`(?:^|[.,] |and |even )at `)}\d\d(?=,? s?he\b)`;

/** "her 90th birthday". */
const BIRTHDAY = pattern`${AGE_START}${joinAlternatives(`${DIGITS}${ORDINAL_SUFFIX}`, SPELLED_ORDINAL)}(?= (?:birthday|b-?day))`;

const NAME_OR_PERSON = pattern`\b(?:[A-Z][a-z]{2,20}|${PERSON})`;
const APPOSITIVE_START = buildLookbehind(pattern`${NAME_OR_PERSON}(?:, | \()|\b[Pp]t,? `);
const APPOSITIVE_END = pattern`(?=${joinAlternatives(
  pattern`[)\n]|\.(?!\d)|$`,
  // A word, an address or a phone number, but not the next number of a list
  pattern`, (?:[a-zA-Z(]|\d{1,5} [A-Z]|\d{3}[.-]\d{3})`,
  pattern` ${joinTerms('was, is, has, had, fell, found, c/o')}\b`,
)})`;

/** "Harold, 84, fell", "her son (16)", "her husband, seventy, did CPR". */
const APPOSITIVE = pattern`${APPOSITIVE_START}(?:10\d|\d\d|(?!one|two)${SPELLED})${APPOSITIVE_END}`;

/** "Declan, 8, wheezing", "Milo, 14 months, febrile". Both commas are required, because "(2)" is usually a count. */
const CHILD_APPOSITIVE = pattern`${buildLookbehind(`${NAME_OR_PERSON}, `)}(?:\d|\d\d? months)(?=, [a-zA-Z])`;

const findAppositiveAges = createDetector({
  atNumbers: [
    { source: APPOSITIVE, isCaseSensitive: true, condition: NO_MEASUREMENT_LABEL_BEHIND },
    { source: CHILD_APPOSITIVE, isCaseSensitive: true, condition: NO_MEASUREMENT_LABEL_BEHIND },
  ],
});

/** Captures the word before an appositive. */
const WORD_BEFORE_APPOSITIVE = compilePattern(pattern`(?<=\b([a-z]{3,21})(?:, | \())`, 'y');

/** Whether the number is a dose or a size: "Narcan, 2, then bagged". */
function followsClinicalWord(text: string, offset: number): boolean {
  WORD_BEFORE_APPOSITIVE.lastIndex = offset;
  return isClinicalWord(WORD_BEFORE_APPOSITIVE.exec(text)?.[1] ?? '');
}

const findCuedAges = createDetector(
  {
    prefilter: pattern`(?:\d|½|half|${SPELLED_NUMBER})[\s./-]{0,8}(?:[ymfdw]|hour|anos)`,
    atNumbers: [
      YEARS_OLD_SHORTHAND,
      OTHER_SHORTHAND,
      UNIT_AND_SEX_LETTER,
      { source: UNIT_ALONE, condition: NO_DURATION_BEHIND },
      { source: MALE_SHORTHAND, condition: NO_DURATION_BEHIND },
      { source: FEMALE_SHORTHAND, condition: NO_MEASUREMENT_LABEL_BEHIND + NO_SIZE_BEHIND },
    ],
  },
  { atNumbers: [SEX_FIRST, BEFORE_PRONOUN] },
  { prefilter: 'old|young|of age', atNumbers: [{ source: UNIT_AND_OLD, condition: NO_OBJECT_BEHIND }] },
  {
    prefilter: joinAlternatives(SEX_WORD, joinTerms('infant, baby, child, kid, widow')),
    atNumbers: [
      { source: BEFORE_SEX_WORD, condition: NO_MEASUREMENT_LABEL_BEHIND + NO_DURATION_BEHIND },
      AFTER_SEX_WORD,
      AFTER_PERSON_OF,
    ],
  },
  { prefilter: pattern`\bage`, atNumbers: [LABELLED, LABELLED_INFANT, LABELLED_LIST] },
  { prefilter: pattern`\b${PERSON}${COPULA} `, atNumbers: [STATED] },
  { prefilter: pattern` ${MONTHS_OR_WEEKS}\b`, atNumbers: [STATED_INFANT] },
  {
    prefilter: pattern`\b${AGE_VERB} `,
    atNumbers: [{ source: AT_CLAUSE_END, condition: NO_MEASUREMENT_LABEL_BEHIND }],
  },
  { prefilter: '[♂♀]', atNumbers: [BESIDE_SEX_SYMBOL] },
  { prefilter: 'birthday|b-?day', atNumbers: [BIRTHDAY] },
);

export function findAges(text: PreparedText): TextRange[] {
  return [
    ...findCuedAges(text),
    ...findAppositiveAges(text).filter(({ start }) => !followsClinicalWord(text.lowerCase, start)),
  ];
}
