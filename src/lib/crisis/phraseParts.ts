import { excludeNextTerms, joinAlternatives, joinTerms, pattern } from '../matching/patterns';

// Phrases are matched against the result of `normalizeStatement`: lower case, without apostrophes.

/** One word and the space after it. Repeat it as in `${WORD}{0,2}`. */
export const WORD = pattern`(?:\w{1,12} )`;

/** Up to four words of any kind. */
export const GAP = pattern`(?:,? [\w-]{1,20}){0,4},?`;

export const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';

const CLAUSE_OPENER = joinTerms(`
  and, but, or, so, because, cuz, bc, if, when, where, while, until, till?, unless, since, after, before,
  though, tho, than, then, like, without, except, i, im, id, ive, ill, its, please`);
/** Shows that the phrase is a subject: "dying sounds easy". */
const FINITE_VERB = joinTerms(`
  is, isnt, was, has, will, wont, would, wouldnt, can, could, should, might, dont, doesnt, sounds, seems, feels,
  hurts, helps, keeps, gets, makes`);
const TIME_ADVERBIAL = joinTerms(pattern`
  anymore, again, ever, now, right now, rn, tonight, today, tomorrow, yesterday, soon, lately, sometimes, often,
  daily, constantly, most, some, every, last, all the time, forever, for good, permanently, much longer, once,
  twice, someday, one day, eventually, yet, at night, ${WORD}{1,2}(?:days?|weeks?|months?|years?) ago,
  for (?:a while|weeks|months|years|hours),
  (?:this|in the) (?:time|morning|week|weekend|month|year|spring|summer|fall|winter),
  ${WEEKDAY}, (?:over|all) (?:the )?(?:day|night|shift|week|weekend), next,
  in (?:january|february|march|april|may|june|july|august|(?:septem|octo|novem|decem)ber), at this point,
  these days, between calls, on (?:${WEEKDAY}|my (?:next )?days? off|the (?:drive|way) home|purpose)`);
const EMPHASIS = joinTerms(`
  at all, too, either, a lot, more, faster, anyway, instead, entirely, altogether, completely, myself, for real,
  honestly, already, tbh, ngl, fr, lol, lmao, istg, af, pls, so bad(?:ly)?, so much, mate, man, dude, bro`);

/** No qualifier follows the phrase: "I don't want to wake up", but not "...wake up at five". */
export const UNQUALIFIED = pattern`(?= ?(?:$|[^\w\s])| ${joinAlternatives(CLAUSE_OPENER, FINITE_VERB, TIME_ADVERBIAL, EMPHASIS)}\b)`;

export const THINKING_OF = joinTerms(`
  (?:think(?:ing)?|thoughts?|fantasi[sz](?:e|ing)|(?:day)?dream(?:ing)?)(?: [a-z]{1,9}){0,3} (?:about|of),
  consider(?:ed|ing)?, contemplat(?:e|ed|ing), imagin(?:e|ed|ing), pictur(?:e|ed|ing), planning(?: on)?,
  feel(?:ing)? like, felt like, debat(?:ed|ing), close to, research(?:ed|ing)`);
export const WISHING = joinTerms('wish(?:ed|ing)?, hop(?:e|ed|ing), pray(?:ed|ing)?');
export const WANTING_TO = pattern`${joinTerms(`
  want(?:ed|ing)?, me wants, urges?, tempted, ready, going, plan(?:ned|ning)?, intend(?:ing)?, decided, need,
  tried, about, easy(?: it would be)?, easier, ways?, how, time, like, whether, trying, (?:nerve|guts|courage)`)} to`;
export const INTENT = joinAlternatives(
  THINKING_OF,
  WANTING_TO,
  joinTerms('could, might(?: as well)?, should, ill, id, what if i, almost, nearly'),
);

export const WRITE = joinTerms('wrote, written, writing, drafted, drafting');
export const OTHER_PERSON = joinTerms(`
  s?he[sd]?, they(?:re|d|ve)?, him, who, pts?, patients?, caller, (?:fe)?male, (?:wo)?man, guy, lady, kid, teen,
  girl, boy, someone, people, medics, resident, you, dispatched, \\d{1,3} ?(?:yo)?[mf]`);

/** The preceding term does not describe the next noun, as it does in "suicidal teenager" and "suicide rates". */
export const NOT_A_MODIFIER = excludeNextTerms(`
  pts?, patients?, callers?, (?:fe)?males?, (?:wo)?m[ae]n, guy, lady, kids?, teens?, teenagers?, girl, boy, subject,
  person, people, friends?, calls?, runs?, transfers?, scenes?, rates?, prevention, awareness, assessment, screen(?:ing)?,
  questions?, hotline, statements?, behaviou?r, threats?, loss, joint`);

export const FIREARM = joinTerms('gun, firearm, pistol, glock, handgun, shotgun, rifle, revolver, barrel');
export const BODY_PART = joinTerms('arm, forearm, thigh, wrist, leg, skin, hip, stomach');
export const INJURING = pattern`${joinTerms(`
  hurt, harm, cutt?, burn, hitt?, punch, scratch, starv, chok, bruis, punish, slapp?, stabb?, bit, pinch, scald,
  slic, wound`)}(?:e|ed|ing|t)?`;
export const DELIBERATELY = joinTerms('on purpose, deliberately, intentionally, to feel, to cope');
export const LETHAL_OBJECT = joinAlternatives(FIREARM, joinTerms('pills, rope, noose, razor'));
export const ABSENT = joinAlternatives(
  pattern`(?:was|were) (?:gone|dead)`,
  pattern`(?:wasnt|werent) (?:here|around|alive)`,
  joinTerms(
    'died, disappeared, vanished, (?:didnt|dont|never) (?:wake up|woke up|make it(?! (?:to|in|on|back)\\b)|exist(?:ed)?)',
  ),
);

export const DENIABLE_TERM = joinTerms(`
  (?:kill|hurt|harm|cutt?)(?:ing)? myself, suicid(?:e|al)(?: ideations?)?, self harm(?:ed|ing)?, si, ideations?,
  wish i (?:was|were) dead, (?:end(?:ing)?|tak(?:e|ing)) my (?:own )?life, ending it, (?:want|wanting|wish) to die`);

export const SENTENCE_START = pattern`(?<=(?:^|[.!?]) ?)`;
