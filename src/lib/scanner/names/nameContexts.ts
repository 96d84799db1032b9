import { joinAlternatives, joinTerms, createOffsetTest, pattern } from '../../matching/patterns';
import {
  CLINICAL_NAMESAKE_NOUN,
  COMPOUND_EPONYM,
  EVERYDAY_NAMESAKE_NOUN,
  FIXED_PHRASE,
} from '../vocabulary/namesakes';

// Each test takes the lower-case text, and the start of a word (`follows...`) or its end (`precedes...`).

const RELATIVE = joinTerms(`
  wife, husband, hubby, spouse, widow, fiancee?, (?:girl|boy)?friend, gf, bf, ex, mom, mum, dad,
  (?:step|grand|god)?(?:mother|father|son|daughter|child), grand(?:ma|pa), dtr, brother, sister, twin, in-law,
  aunt(?:ie)?, uncle, niece, nephew, cousin, baby, kid, boy, girl, neighbou?r, roommate, landlord,
  coworker, caregiver, caretaker, aide, guardian, poa, nok, kin`);

const PATIENT = joinAlternatives(
  joinTerms(`
    pt, patient, resident, client, victim, decedent, deceased, subject, caller, bystander, witness, driver,
    passenger, (?:fe)?male, (?:wo|gentle)?man, lady, guy, regular, flyer, infant`),
  // An age, before or after its redaction: "47yoM", "40s M"
  pattern`\d{1,3}[s+]? ?(?:y/?o ?[mf]?|[mf])`,
);

const CUE_END = pattern`(?:[^\S\n]|[,:("'=-]){1,4}`;

export const HONORIFICS = ['mr', 'mrs', 'mx', 'mister', 'missus'];

/** "Mr", which nothing but a name follows. */
export const followsHonorific = createOffsetTest(
  pattern`(?<=\b${joinAlternatives(...HONORIFICS)}(?:\. ?| ))`,
);

const TITLE = joinAlternatives(
  joinTerms(`
    dr, doctor, prof, professor, officer, ofc, deputy, trooper, detective, sgt, sergeant, capt, captain,
    lieutenant, chief, pastor, rev, reverend, rabbi, judge, coach, senora?, sra, madam`),
  // Not "120 ms", "hx of MS" or "I miss"
  pattern`(?<!(?:\d|\b(?:of|has|with|hx)) ?)ms`,
  pattern`(?<!\b(?:i|to|a|near|t|you|we|they|will|really|still|never) )miss`,
);

const NAMING_PHRASE = joinTerms(`
  (?<!(?:brand|drug|street|trade|generic) )(?:sur|nick)?name(?:'?s|d| is| was| of)?, goes by, went by, aka,
  known as, (?:identified|id'?d|introduced)(?: [a-z]{2,4}self)? as, calls? (?:me|him|her)(?:self)?, signed by`);

/** "Dr", "Officer", "name is", "goes by". */
export const followsTitle = createOffsetTest(pattern`(?<=\b${TITLE}(?:\. ?| )|\b${NAMING_PHRASE}${CUE_END})`);

/** "wife", "her son,". */
export const followsRelative = createOffsetTest(pattern`(?<=\b${RELATIVE}${CUE_END})`);

/** "pt", "patient is", "47yoM". */
export const followsPatient = createOffsetTest(pattern`(?<=\b(?:pt\.|${PATIENT}(?: is| was)?)${CUE_END})`);

const CUE_TESTS = [followsHonorific, followsTitle, followsRelative, followsPatient];

export function followsAnyCue(text: string, offset: number): boolean {
  return CUE_TESTS.some((followsCue) => followsCue(text, offset));
}

/** "spoke with", "told", "thinking about". */
export const followsPersonVerb = createOffsetTest(
  pattern`(?<=\b${joinTerms(`
    (?:spoke|speak|talk|talked|talking|apologized) (?:to|with), told, tell, asked, met, thanked, hugged, dear,
    (?:sat|stayed) with, pronounced, according to, rip, poor, ran on, picked up, transported, reassured,
    comforted, (?:staff|family|${RELATIVE}) (?:states|says|said|reports)`)} )`,
);

/** "said", "was found", "'s wife": what only a person does or has. */
export const precedesPersonVerb = createOffsetTest(
  pattern`(?:'s (?:${RELATIVE}|hands?|face|eyes|voice|name|room|house|chest|funeral)|,? \d{1,3} ?(?:y/?o[mf]?|[mf]|years? old)|,? (?:dob|mrn)| ${joinTerms(`
    said, says, states, stated, told, tells, asked, asks, called, reports, reported, denies, denied, refused,
    refuses, declined, complains, complained, c/o, cried, screamed, yelled, thanked, begged, smiled, laughed,
    wants, wanted, knows, knew, thinks, lives, lived, died, coded, collapsed, fell, woke, drove, signed,
    answered, vomited, nodded, whispered, waved, (?:squeezed|grabbed|held) my, hugged, apologized, witnessed,
    presented, presents, found (?:him|her|pt), met us, let us, passed away, didn'?t make it,
    (?:was|is) (?:found|crying|sitting|lying|alert|scared|diagnosed|admitted|born|dead),
    kept (?:asking|saying), who`)})\b`,
);

const VERB = joinTerms(`
  is, was, has, had, will, would, could, gave, took, came, went, rode, kept, held, did, does, started, arrived,
  followed, got, sat, stood, left, looked, needed, tried, thought, understood, (?:did|was|would|could)n'?t`);

/** "is", "gave": shows that the word before it is a subject, though not that it is a person. */
export const precedesVerb = createOffsetTest(pattern` (?:${VERB}|[a-z]{3,9}ed (?:me|us|my|his|her))\b`);

/** A verb, a comma or another ending of a subject. */
export const precedesPredicate = createOffsetTest(
  pattern` ?(?:$|[,.;)])| (?:${VERB}|${joinTerms('on scene, at bedside, present, s?he, who, again, not')})\b`,
);

/** "the Garcia family": the one place where an article precedes a name. */
export const precedesHousehold = createOffsetTest(
  pattern` ${joinTerms('family, residence, house, household, home, farm, place, kids?, boys?, girls?, baby, twins, brothers, call')}\b`,
);

/** "his", "that", "no": the next word is a noun, unless it has a capital. */
export const followsDeterminer = createOffsetTest(
  pattern`(?<=\b${joinTerms('his, her, my, our, their, your, that, this, no, some, all, of')} )`,
);

export const followsArticle = createOffsetTest(pattern`(?<=\b(?:an?|the) )`);

/** "takes", "his", "4 mg": an unknown capitalized word after these is a product. */
export const followsProductCue = createOffsetTest(
  pattern`(?<=(?:\b${joinTerms(`
    on, of, his, her, my, our, their, some, no, new, takes?, taking, took, given, pushed, used?, using,
    prescribed, started, allergic to, has, hx, iv, im, po`)}|(?:\b|\d)(?:mg|mcg|ml)) )`,
);

/** "in", "transported to", "St.": a single name after these is a town or a facility. */
export const followsPlaceCue = createOffsetTest(
  pattern`(?<=\b${joinTerms(`
    in, near, (?<!(?:look|looked|looking|yelled|mad|angry|snapped) )at, outside, downtown,
    (?:out|north|south|east|west|town|city) of,
    (?:transport|transported|transporting|transfer|transferred|tx|txp|diverted|flown|flew|route|drove|moved|taken|code \\d|pt|him|her) (?:to|from)`)} )`,
);

export const followsPlacePrefix = createOffsetTest(
  pattern`(?<=\b(?:(?:st|mt|ft)\.?|saint|mount|fort|lake|port|san|santa|los|las) )`,
);

/** "Jefferson Memorial", "Wayne County". */
export const precedesPlaceNoun = createOffsetTest(
  pattern`(?:'?s)? ${joinTerms(`
    hospital, medical center, med center, memorial, general, regional, community, university, college, clinic,
    children'?s, methodist, baptist, presbyterian, health, healthcare, er, ed, icu, trauma center, manor,
    rehab, nursing, assisted, senior, hospice, pharmacy, county, township, city, valley, creek, river, lake,
    springs, heights, bridge, elementary, middle school, high school, fire, fd, pd, police, ems, ambulance,
    inc, llc, accepted (?:him|her|the pt), (?:is |was )?on (?:divert|diversion|bypass)`)}\b`,
);

/** "Todd's paralysis", "Thomas splint", "Kelly day". */
export const precedesEponymNoun = createOffsetTest(pattern`${CLINICAL_NAMESAKE_NOUN}\b`);

/** "Allen wrench", "Johnny Cash song". */
export const precedesEverydayNoun = createOffsetTest(pattern` ${EVERYDAY_NAMESAKE_NOUN}\b`);

/** "Stevens-Johnson", "Jim Beam", "John Doe". Takes the start of the first word. */
export const startsFixedPhrase = createOffsetTest(FIXED_PHRASE);

export const startsCompoundEponym = createOffsetTest(COMPOUND_EPONYM);
