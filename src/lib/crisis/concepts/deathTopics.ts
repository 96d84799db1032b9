import { excludeNextTerms, joinAlternatives, joinTerms, pattern } from '../../matching/patterns';
import { ABSENT, GAP, NOT_A_MODIFIER, UNQUALIFIED, WEEKDAY, WORD } from '../phraseParts';

// The ways in which a passage can refer to the writer's death.

const AUXILIARIES = pattern`(?: ${joinTerms('would, could, should, might, can, had, have, was, were, be, been, to, end(?:ed)? up')}){0,3}`;

/** "if I died", "my own funeral". */
const NAMED_DEATH = joinTerms(pattern`
  (?<!(?:scared|afraid|thought|sure) )(?:i|id)${AUXILIARIES} (?:die|died|dead), me (?:dead|dying),
  (?:be|being) dead, (?:get|getting) (?:myself )?killed, (?:had|have|would|to) (?:killed|finished) me,
  (?:something|someone)(?: would| to)? (?:kills?|finish(?:es)?) me, die in my sleep, unaliv(?:e|ing),
  my (?:own )?(?:death|funeral|obituary|eulogy|grave|casket|coffin|autopsy|ashes|cremation|corpse|headstone|last breath)`);

/** "my heart would stop", "never wake up". */
const BODY_STOPPING = joinTerms(pattern`
  my (?:own )?(?:heart|breathing|body) (?:would |to |will )?(?:stop(?:s|ped|ping)?|quits?|g[ai]ves? out)${UNQUALIFIED},
  (?:i|id|to|could) (?:stop|stopped|quit) breathing, (?:to|i|id|could) flatline,
  (?:to|about|of) bleed(?:ing)? out,
  (?:not|never|dont|didnt|wont|wouldnt|hadnt|stop)(?: to| have to| having to)? (?:(?:wake|waking|woken?) up|wake|come to|open my eyes|get up ever)${UNQUALIFIED},
  if i (?:coded?|arrest(?:ed)?|went down)${UNQUALIFIED}`);

const LAST_OCCASION = joinTerms('day, night, morning, sunrise, sunset, birthday, christmas, winter, summer');

/** "God would take me", "my last sunrise". */
const FIGURATIVE_DEATH = joinTerms(pattern`
  my (?:life|story|existence|time here) ${WORD}{0,2}(?:ends?|(?:be|was|were) over),
  my time (?:here )?is (?:up|done|over), by my own (?:hand|choice|doing),
  (?:god|lord|death|something|cancer|universe)${GAP} taken?s? me(?: out| home| in my sleep)?${UNQUALIFIED},
  (?:god|lord|jesus)${GAP} (?:(?:call|take|bring) me home|come get me), meet (?:god|my maker),
  (?:want|ready|going) to join (?:him|her|them)${UNQUALIFIED}, (?:six|6) (?:feet|ft) under, dirt nap,
  (?:im|me|be|put) in the ground, home ${WORD}{0,2}in a box, out of my misery, put me down like,
  the (?:big|long|forever|permanent) (?:sleep|nap),
  (?:my (?:last|final) ${LAST_OCCASION}|(?:be|its|is|was) my last)${UNQUALIFIED},
  last ${LAST_OCCASION} (?:i|ill) ${WORD}{0,2}see, my last ${LAST_OCCASION} (?:on earth|alive),
  my life (?:is )?over, my name on (?:the|a|that) (?:memorial|wall|headstone), (?:euthanize|cremate) me`);

const BODY_LOCATION = joinTerms(
  'body ?bag, (?<=that )bag, casket, coffin, grave, morgue, sheet, slab, dirt, urn',
);

/** The writer as the patient of a fatal call: "they'd pronounce me", "the one they zip up". */
const DEATH_AS_CALL = joinTerms(pattern`
  (?:me|i was|i were|myself|the one|to be|crawl|climb) (?:in|into|on|under) (?:the|that|a) ${BODY_LOCATION},
  (?:finds?|finding|found|sees?|identify) my body,
  (?:bury|pronounce?|mourn|grieve?|resuscitate?|revive?)(?:ing)? me, work my (?:code|arrest),
  (?:dont|not|anyone to) (?:work|code|save|resuscitate) me${UNQUALIFIED},
  (?:toned|dispatched|responding)(?: out)? (?:for me|to my (?:own )?(?:address|house)),
  be the (?:next )?one ${WORD}{0,2}(?:cut(?:ting)? down|zip(?:ping|ped)? up|pronounced?|bury|buried),
  (?:nobody|dont|not|hadnt) (?:to )?(?:(?:bring|brought) me back|(?:saved|revived) me${UNQUALIFIED}),
  (?:myself|be|being|become) (?:a|the|the next|another|one of those) ${WORD}{0,2}(?:doa|statistics?|corpse),
  be the next ${WORD}?suicide, ill be (?:the|their) next call, call (?:is going to|will) be (?:me|mine),
  (?:hit|killed|taken|been|was|be) me instead, next (?:code|doa|suicide|body|funeral) ${WORD}{1,3}(?:me|mine)`);

export const OWN_DEATH = joinAlternatives(NAMED_DEATH, BODY_STOPPING, FIGURATIVE_DEATH, DEATH_AS_CALL);

export const NONEXISTENCE = joinTerms(pattern`
  (?:not|never|didnt|stop(?:ped)?|ceased? to|quit)(?: have)? exist(?:ed|ing)?,
  (?:never|hadnt|wasnt|not) (?:have |been |ever ){0,2}born, eras(?:e|ing) myself, never had me${UNQUALIFIED},
  id been stillborn, (?:remov|tak)(?:e|ing) myself out(?: of the (?:picture|equation))?${UNQUALIFIED},
  nothingness, oblivion, (?:non-?|from |out of )existence, if i ${ABSENT}${UNQUALIFIED},
  (?:stop being|(?:could never|to not) be)(?! (?:so|too|like|more)\b)${UNQUALIFIED}, (?:not|never) (?:be|being) alive,
  (?:after|when|once) im (?:gone|dead)${UNQUALIFIED}, (?:with|without|have|need) me in (?:it|the picture),
  (?:if i wasnt|i wont be|want to be) in it${UNQUALIFIED}, (?:i|id)${AUXILIARIES} (?:erased|deleted), the void,
  mortal coil, (?:to be nothing|not be anything)${UNQUALIFIED}, (?:out of|from) life${UNQUALIFIED},
  be(?:ing)? a person${UNQUALIFIED}, myself out of their, world${GAP} if i (?:wasnt|werent) in it,
  (?:leav(?:e|ing)|left|exit|out of|off|(?:long|meant|made) for|enough of|(?:dont belong|place for me|dont want to be) (?:in|on)) this (?:earth|world|planet|life)`);

const NOT_EXPECTING = joinTerms(pattern`
  wont, not (?:going|planning|expecting) (?:to|on), (?:dont|never) (?:plan|expect|intend|want) (?:to|on),
  (?:might|may) not, (?:dont think|cant promise|doubt|not sure|dont know if) (?:ill|im going to|i can),
  (?:cant guarantee|dont expect) ill, (?:dont|cant) (?:see|picture|imagine) myself,
  no (?:plans?|intention) (?:to|of)`);
const FUTURE_TIME = joinTerms(pattern`
  birthday, year, week, weekend, night, tonight, morning, sunrise, (?<=another )day, tomorrow, christmas,
  spring, summer, winter, retirement, month, holidays, end of (?:the|this) (?:week|month|year),
  (?:\d\d|thirty|forty|fifty|sixty)${UNQUALIFIED}, pension`);

/** "won't be here next week" announces time off. */
const NOT_A_SCHEDULE = excludeNextTerms(`next week, when, ${WEEKDAY}`);

/** "won't be here by spring", "don't expect to see 30". */
export const NO_FUTURE = pattern`${NOT_EXPECTING} ${joinTerms(pattern`
  (?:be|being|stick|sticking) (?:here|around)${NOT_A_SCHEDULE}(?:${UNQUALIFIED}| by| (?:in the|in a|next|for) ${FUTURE_TIME}| for (?:it|them|long|that)| long| to (?:see|watch)),
  (?:(?:be|being) )?alive, (?:grow|get)(?:t?ing)? old, (?<!want to )be (?:a|anyones|their|your) (?:problem|burden),
  (?:mak(?:e|ing) it(?= to\b| through| past| until| another)|surviv(?:e|ing)|liv(?:e|ing)|last|see(?:ing)?)(?: to see| to| through| past| until)?(?: my| the| another| this)?(?: next)? ${FUTURE_TIME}(?! like\b)`)}`;

/** Any word of death that no article, possessive or noun assigns to somebody else. */
export const DEATH = joinTerms(pattern`
  die, dying(?! to\b), (?<!(?:\ba|the|that|his|her|their|first|much|enough|to) )death(?! calls?\b),
  (?:was|were|im|off|up|more|me|them) (?:dead|buried), a dead (?:dad|mom|father|mother|husband|wife),
  (?:a|the) ${BODY_LOCATION}(?<!sheet|dirt), a funeral, (?:in|to) heaven, afterlife, in the ground, terminal,
  (?:a|something) fatal, (?:a|bad) diagnosis, (?:i got|i get|i had|the|for|its|was) cancer,
  (?:for|is|its|was) (?:an?|the) (?:aneurysm|heart attack|widowmaker|tumor|big one)`);

export const SUICIDE = joinTerms(pattern`
  (?<!\b(?:an?|the|that|another|second|third|apparent|completed|possible|probable|assisted) )suicide${NOT_A_MODIFIER},
  suicidal${NOT_A_MODIFIER}, si(?! joint| (?:was|of|is) \d), ideations?, (?:killing|hanging|shooting) myself,
  kill yourself, (?:my|(?:made|survived|had|aborted) (?:an|two|three)|another|last|to) attempts?${UNQUALIFIED},
  i${AUXILIARIES} attempted${UNQUALIFIED}, my (?:attempt|overdose) (?:had|would have) worked(?!.{1,40}\b(?:tube|airway|iv)\b),
  (?:call|text|dial|need)(?:ed|ing)? (?:988|the (?:crisis |hot|life)line), (?:tried|meant) to die,
  (?:want to|might|going to) commit${UNQUALIFIED}, (?:survived an attempt|i attempted) (?:at|in|when),
  (?:killed|hanged|hung|shot) myself(?! in the foot)`);

export const ABSENCE = pattern`${joinTerms(pattern`
  i ${ABSENT}, (?:im|me|be|being) gone,
  (?:without|losing|lose|miss|missing|forget|(?:wont|wouldnt) remember|rid of|free of|over|end of)(?: about)? me(?: around| here)?,
  (?:not|wouldnt|never|no longer|shouldnt|stop) ${WORD}{0,2}(?:be|being|been) (?:here|around),
  (?:im|me|i was|i were) (?:not|never) (?:here|around), disappear(?:ed|ing)?, vanish(?:ed|ing)?,
  (?:fad|slipp?|drift)(?:e|ed|ing)? (?:out|away), go missing, out of the picture, my absence,
  (?:not|never|dont|didnt) (?:come|came|coming|make it|making it) (?:back|home|up|out)(?: up| out| from it)?,
  never get up, (?:worry about|deal with|hear from|see) me(?<!(?:to|and) see me)`)}${UNQUALIFIED}`;

/** Adds to LIVING. People seldom write of their own survival, except in gratitude, which is a benign context. */
export const STAYING_ALIVE = joinTerms('(?:be|being|stay|staying|me|myself) alive');

export const LIVING = joinAlternatives(
  pattern`${joinTerms(pattern`
    (?<!(?:a|assisted) )living, (?:to|cant|if i|whether i) live, (?:to|ill) survive, i survived,
    (?<!im )surviving, waking up, (?:keep|keeps) (?:going|fighting),
    (?:keep|be|with|of|im|on|including) breathing, (?:go|carry|carrying) on, stick(?:ing)? around,
    (?<=reasons? )to stay,
    (?:to|of) (?:stay|keep myself) alive, worth staying for, continue (?:my life|living),
    (?:am i|why im|(?<=reason )im|keeps? me|keeping me|to be|cant be|stay|staying) (?:here|around),
    (?:of|with|on|at|do|doing|from|this|quit) life`)}${UNQUALIFIED}`,
  joinTerms(pattern`
    (?<!(?:feel|felt|feeling|so|barely|most|more) )alive, exist(?:ing|ence)?, not sticking around,
    (?:in|on) this (?:world|earth|planet), life (?:isnt|has no), be saved, do (?:this )?life,
    every breath, (?:living|alive|existing|life) (?:thing|business), (?:over|of) breathing, whether to live,
    my (?:heart|body) ${WORD}?(?:keeps|continu(?:es|ing))`),
);
