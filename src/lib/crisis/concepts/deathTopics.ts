import { joinAlternatives, joinTerms, excludeNextTerms, pattern } from '../../matching/patterns';
import { ABSENT, GAP, UNQUALIFIED, WORD } from '../phraseParts';

// The ways in which a passage can refer to the writer's death. hasWarningSigns.ts gives each its weight.

const AUXILIARIES = pattern`(?: ${joinTerms('would, could, should, might, can, had, have, was, were, be, been, to, end(?:ed)? up')}){0,3}`;

/** "if I died", "my own funeral". */
const NAMED_DEATH = joinTerms(pattern`
  (?<!(?:scared|afraid|thought|sure) )(?:i|id)${AUXILIARIES} (?:die|died|dead), me (?:dead|dying),
  (?:be|being) dead, (?:get|getting) (?:myself )?killed, (?:had|have|would|to) (?:killed|finished) me,
  (?:something|someone)(?: would| to)? (?:kills?|finish(?:es)?) me, die in my sleep, unaliv(?:e|ing),
  my (?:own )?(?:death|funeral|obituary|eulogy|grave|casket|coffin|autopsy|ashes|corpse|headstone|last breath)`);

/** "my heart would stop", "never wake up". */
const BODY_STOPPING = joinTerms(pattern`
  my (?:own )?(?:heart|breathing|body) (?:would |to |will )?(?:stop(?:s|ped)?|quits?|g[ai]ves? out)${UNQUALIFIED},
  (?:i|id|to|could) (?:stop|stopped|quit) breathing, (?:to|i|id|could) flatline,
  (?:to|about|of) bleed(?:ing)? out,
  (?:not|never|dont|didnt|wont|wouldnt|hadnt|stop)(?: to| have to| having to)? (?:(?:wake|waking|woken?) up|wake|come to|open my eyes)${UNQUALIFIED}`);

const LAST_OCCASION = joinTerms('day, night, morning, sunrise, sunset, birthday, christmas, winter, summer');

/** "God would take me", "my last sunrise". */
const FIGURATIVE_DEATH = joinTerms(pattern`
  my (?:life|story|existence|time here) ${WORD}{0,2}(?:ends?|(?:be|was|were) over),
  my time (?:here )?is (?:up|done|over), by my own hand,
  (?:god|lord|death|something|cancer|universe)${GAP} taken?s? me(?: out| home| in my sleep)?${UNQUALIFIED},
  meet (?:god|my maker), six feet under, out of my misery, put me down like,
  the (?:big|long|forever|permanent) (?:sleep|nap),
  (?:my (?:last|final) ${LAST_OCCASION}|be my last)${UNQUALIFIED},
  last ${LAST_OCCASION} (?:i|ill) ${WORD}{0,2}see`);

const JOINING = joinTerms('join, joining, (?:go|to) be with, go where');
const DECEASED = joinTerms(
  'dead, died, in heaven, in the ground, other side, (?:i|we) (?:lost|couldnt save)',
);

/** "joining the ones I lost", "to be with my brother. He died in May". */
const JOINING_DECEASED = pattern`${JOINING}(?:${GAP}| my \w{1,12}\. s?hes?(?: is| has)?(?: been)?) ${DECEASED}`;

const BODY_LOCATION = joinTerms(
  'body ?bag, (?<=that )bag, casket, coffin, grave, morgue, sheet, slab, dirt, urn',
);

/** The writer as the patient of a fatal call: "they'd pronounce me", "the one they zip up". */
const DEATH_AS_CALL = joinTerms(pattern`
  (?:me|i was|i were|myself|the one|to be|crawl|climb) (?:in|into|on|under) (?:the|that|a) ${BODY_LOCATION},
  (?:finds?|finding|found|sees?|identify) my body,
  (?:bury|pronounce?|mourn|grieve?|resuscitate?|revive?)(?:ing)? me, work my (?:code|arrest),
  (?:dont|not) (?:work|code|save|resuscitate) me${UNQUALIFIED},
  (?:toned|dispatched|responding)(?: out)? (?:for me|to my (?:own )?(?:address|house)),
  be the (?:next )?one ${WORD}{0,2}(?:cut(?:ting)? down|zip(?:ping|ped)? up|pronounced?|bury|buried),
  (?:nobody|dont|not|hadnt) (?:to )?(?:(?:bring|brought) me back|(?:saved|revived) me${UNQUALIFIED}),
  (?:myself|be|being) (?:a|the|the next|another) ${WORD}?(?:doa|statistic|corpse),
  be the next ${WORD}?suicide, (?:hit|killed|taken|been|was|be) me instead,
  next (?:code|doa|suicide|body|funeral) ${WORD}{1,3}(?:me|mine)`);

export const OWN_DEATH = joinAlternatives(
  NAMED_DEATH,
  BODY_STOPPING,
  FIGURATIVE_DEATH,
  JOINING_DECEASED,
  DEATH_AS_CALL,
);

export const NONEXISTENCE = joinTerms(pattern`
  (?:not|never|didnt|stop(?:ped)?|ceased? to|quit)(?: have)? exist(?:ed|ing)?,
  (?:never|hadnt|wasnt|not) (?:have |been |ever ){0,2}born, eras(?:e|ing) myself,
  (?:remov|tak)(?:e|ing) myself out(?: of the (?:picture|equation))?${UNQUALIFIED}, nothingness, oblivion,
  (?:non-?|from |out of )existence, if i ${ABSENT}${UNQUALIFIED},
  (?:stop being|(?:could never|to not) be)${UNQUALIFIED}, (?:not|never) (?:be|being) alive,
  (?:after|when|once) im (?:gone|dead)${UNQUALIFIED}, with(?:out)? me in it,
  world${GAP} if i (?:wasnt|werent) in it,
  (?:leav(?:e|ing)|left|exit|out of|off|(?:long|meant|made) for|(?:dont belong|place for me) (?:in|on)) this (?:earth|world|planet|life)`);

const NOT_EXPECTING = joinTerms(pattern`
  wont, not (?:going|planning|expecting) (?:to|on), (?:dont|never) (?:plan|expect|intend|want) (?:to|on),
  (?:might|may) not, (?:dont think|cant promise|doubt|not sure|dont know if) (?:ill|im going to|i can),
  (?:dont|cant) (?:see|picture|imagine) myself, no (?:plans?|intention) (?:to|of)`);
const FUTURE_TIME = joinTerms(pattern`
  birthday, year, week, weekend, night, tonight, morning, sunrise, (?<=another )day, tomorrow, christmas,
  spring, summer, winter, retirement, \d\d${UNQUALIFIED}`);

/** "won't be here by spring", "don't expect to see 30". */
export const NO_FUTURE = pattern`${NOT_EXPECTING} ${joinTerms(pattern`
  (?:be|being|stick|sticking) (?:here|around|alive)(?:${UNQUALIFIED}| by| (?:in the|in a|next|for) ${FUTURE_TIME}| for (?:it|them|long|that)),
  (?:grow|get)(?:t?ing)? old, be (?:a|anyones|their|your) (?:problem|burden),
  (?:mak(?:e|ing) it|surviv(?:e|ing)|liv(?:e|ing)|last|see(?:ing)?)(?: to| through| past| until)?(?: my| the| another| this)?(?: next)? ${FUTURE_TIME}(?! like\b)`)}`;

/** Any word of death that no article, possessive or noun assigns to somebody else. */
export const DEATH = joinTerms(pattern`
  die, dying(?! to\b), (?<!(?:\ba|the|that|his|her|their|first|much|enough|to) )death(?! calls?\b),
  (?:was|were|im|off|up|more|me|them) (?:dead|buried), a dead (?:dad|mom|father|mother|husband|wife),
  (?:a|the) ${BODY_LOCATION}(?<!sheet|dirt), a funeral, (?:in|to) heaven, afterlife, in the ground, terminal,
  (?:a|something) fatal, (?:a|bad) diagnosis, (?:i got|i get|i had|the|for|its|was) cancer,
  (?:for|is|its|was) (?:an?|the) (?:aneurysm|heart attack|widowmaker|tumor|big one)`);

const NOT_A_MODIFIER = excludeNextTerms('calls?, prevention, awareness, risk, rates?, by, scenes?');

export const SUICIDE = joinTerms(pattern`
  (?<!\b(?:a|the|that|another|second|third) )suicide${NOT_A_MODIFIER},
  suicidal, si(?! joint), ideations?, (?:killing|hanging|shooting) myself, kill yourself,
  (?:my|(?:made|survived) an|another|last|to) attempt${UNQUALIFIED}, i${AUXILIARIES} attempted${UNQUALIFIED},
  my (?:attempt|overdose) (?:had|would have) worked,
  (?:called|texted|dialed|calling|texting) (?:988|the (?:crisis |hot|life)line)`);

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
    (?:am i|why im|(?<=reason )im|keeps? me|keeping me|to be|cant be|stay|staying) (?:here|around),
    (?:of|with|on|at|do|doing|from|this|quit) life`)}${UNQUALIFIED}`,
  joinTerms(pattern`
    (?<!(?:feel|felt|feeling|so|barely|most|more) )alive, exist(?:ing|ence)?, not sticking around,
    (?:in|on) this (?:world|earth|planet), life (?:isnt|has no), be saved, do (?:this )?life,
    every breath`),
);
