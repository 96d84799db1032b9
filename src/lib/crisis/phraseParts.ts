import { anyOf, anyTerm, pattern } from '../matching/patterns';

// Phrases are matched against the result of `normalizeStatement`: lower case, without apostrophes.

/** Up to four words of any kind. */
export const GAP = pattern`(?:,? [\w-]{1,20}){0,4},?`;

/** Nothing narrows the phrase down: "I don't want to wake up", as against "...wake up at five". */
export const UNQUALIFIED = pattern`(?= ?(?:$|[^\w\s])| ${anyTerm(`
  anymore, again, ever, at all, and, but, or, so, because, if, when, i, im, id, its, too, either, now, tonight,
  today, tomorrow, soon, lately, sometimes, most, some, every, all the time, forever, for good, permanently,
  tbh, lol, like, right now, for real, fr, rn, daily, constantly, a lot, more, though, this (?:week|time),
  than, would, is, isnt, was, has, sounds, seems, feels, last, after, since, much longer, before, once, twice,
  someday, one day, eventually, faster, anyway, instead, until, without, while, then, yet, entirely, except, please`)}\b)`;

export const THINKING_OF = pattern`${anyTerm(`
  (?:think(?:ing)?|thoughts?|fantasi[sz](?:e|ing)|(?:day)?dream(?:ing)?)(?: [a-z]{1,9}){0,3} (?:about|of),
  consider(?:ed|ing)?, contemplat(?:e|ed|ing), imagin(?:e|ed|ing), pictur(?:e|ed|ing), planning(?: on)?,
  feel like, felt like, close to, research(?:ed|ing)`)}`;
export const WANTING_TO = pattern`${anyTerm(`
  want(?:ed|ing)?, me wants, urges?, tempted, ready, going, plan(?:ned|ning)?, decided, need, tried, about,
  easy(?: it would be)?, easier, ways?, how, time, like`)} to`;
export const INTENT = anyOf(
  THINKING_OF,
  WANTING_TO,
  anyTerm('could, might(?: as well)?, should, ill, id, what if i'),
);

export const OTHER_PERSON = anyTerm(`
  s?he[sd]?, they(?:re|d|ve)?, him, who, pts?, patients?, caller, (?:fe)?male, (?:wo)?man, guy, lady, kid, teen,
  girl, boy, someone, people, medics, you, dispatched, \\d{1,3} ?(?:yo)?[mf]`);
export const LOVED_ONES = anyTerm(
  'everyone, they, theyd, people, world, family, kids, wife, husband, s?hed?, crew, youd?',
);
export const LETHAL_OBJECT = anyTerm(
  'gun, pistol, glock, handgun, shotgun, rifle, revolver, barrel, pills, rope, noose, razor',
);
export const ABSENT = anyOf(
  pattern`(?:was|were) (?:gone|dead)`,
  pattern`(?:wasnt|werent) (?:here|around|alive)`,
  anyTerm(
    'died, disappeared, vanished, (?:didnt|dont|never) (?:wake up|woke up|make it(?! (?:to|in|on|back)\\b)|exist(?:ed)?)',
  ),
);

export const SENTENCE_START = pattern`(?<=(?:^|[.!?]) ?)`;
