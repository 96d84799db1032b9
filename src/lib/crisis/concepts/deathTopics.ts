import { anyOf, anyTerm, pattern } from '../../matching/patterns';
import { ABSENT, GAP, LETHAL_OBJECT, UNQUALIFIED } from '../phraseParts';

// The ways in which a passage can refer to the writer's death. hasWarningSigns.ts gives each its weight.

const AUXILIARIES = pattern`(?: ${anyTerm('would, could, should, might, had, have, was, were, be, been, to, end(?:ed)? up')}){0,3}`;
const NOT_EXPECTING = anyTerm(pattern`
  wont, not (?:going|planning|expecting) (?:to|on), (?:dont|never) (?:plan|expect|intend) (?:to|on),
  (?:might|may) not, (?:dont think|cant promise|doubt|not sure|dont know if) (?:ill|im going to|i can),
  (?:dont|cant) (?:see|picture|imagine) myself`);

export const OWN_DEATH = anyTerm(pattern`
  (?<!(?:scared|afraid|thought|sure) )(?:i|id|ill)${AUXILIARIES} (?:die|died|dead), me (?:dead|dying),
  (?:be|being) dead, (?:get|getting) (?:myself )?killed,
  my (?:own )?(?:death|funeral|obituary|eulogy|grave|casket|coffin|autopsy|ashes|corpse|headstone|last breath),
  (?:had|something|someone)(?: would| to)? (?:kill(?:s|ed)?|finish(?:es|ed)?) me,
  my (?:life|story|time here) (?:\w{1,9} ){0,2}(?:ends?|to be over),
  (?:god|lord|death|something|cancer|it)(?: would| will| to| had)? taken?s? me(?: out| home| instead)?${UNQUALIFIED},
  my (?:own )?heart (?:would stop|to stop|stops|quits?|gives? out),
  (?:i|id|to|could) (?:stop|stopped|quit) breathing, to flatline,
  (?:that|it) kills me${UNQUALIFIED}(?<=(?:something|hope|hoping) .{9,20}), meet (?:god|my maker),
  (?:crawl|climb)(?:ing)? into (?:the|a|that) (?:body bag|grave|casket),
  (?:not|never|dont|didnt|wont|wouldnt|hadnt)(?: to| have to)? (?:(?:wake|waking|woken?) up|wake|come to)${UNQUALIFIED},
  (?:me|i was|i were|myself|the one) (?:in|on|under) (?:the|that|a) (?:body ?bag|casket|coffin|morgue|sheet|slab|dirt),
  (?:find|finds|finding|found) my body, (?:bury|pronounce?|mourn|grieve?|resuscitate?|revive?)(?:ing)? me,
  work my (?:code|arrest),
  (?:toned|dispatched|responding)(?: out)? (?:for me|to my (?:own )?(?:address|house)),
  one (?:\w{1,9} ){1,2}(?:cut|cutting) down, (?:nobody|dont|not) (?:to )?bring me back,
  (?:myself|be|being) (?:a|the|the next|another) (?:doa|statistic|corpse), (?:hit|killed|taken) me instead,
  six feet under, dead (?:dad|mom|father|mother|husband|wife) than, unaliv(?:e|ing), out of my misery,
  the (?:big|long|forever|permanent) (?:sleep|nap),
  my last (?:day|night|sunrise|sunset|birthday|christmas|winter|summer)${UNQUALIFIED}, die in my sleep,
  ends when i do, (?:been|was|be) me (?:in (?:the|that) bag|instead), with me (?:alive|dead),
  next (?:code|doa|suicide|body|funeral)(?: \w{1,9}){1,3} (?:me|mine),
  (?:want|wanted|going|urge) to (?:jump|bleed|swerve)${UNQUALIFIED}`);

export const NONEXISTENCE = anyTerm(pattern`
  (?:not|never|didnt|stop(?:ped)?|ceased? to|quit)(?: have)? exist(?:ed|ing)?,
  (?:never|hadnt|wasnt) (?:been |ever )?born, eras(?:e|ing) myself,
  (?:remov|tak)(?:e|ing) myself out(?: of the (?:picture|equation))?${UNQUALIFIED}, nothingness, oblivion,
  non-?existence, if i ${ABSENT}${UNQUALIFIED}, (?:stop being|(?:could never|to not) be)${UNQUALIFIED},
  (?:not|never) (?:be|being) alive, not feel anything ever,
  (?:after|when|once) im (?:gone|dead)${UNQUALIFIED},
  (?:leav(?:e|ing)|exit|out of|off|long for|meant for|made for) this (?:earth|world|planet|life),
  with(?:out)? me in it,
  ${NOT_EXPECTING} (?:be|being) (?:here|around|alive)(?:${UNQUALIFIED}| by| in (?:the morning|a year)| next (?:year|spring|summer|winter)| for (?:it|them|long|that|retirement)),
  ${NOT_EXPECTING} (?:grow|get)(?:t?ing)? old,
  ${NOT_EXPECTING} (?:mak(?:e|ing) it|surviv(?:e|ing)|liv(?:e|ing)|last|see(?:ing)?)(?: to| through| past| until)?(?: my| the| another| this)?(?: next)? (?:birthday|(?<=this )one|year|week|weekend|night|tonight|morning|tomorrow|christmas|spring|summer|winter|\d\d${UNQUALIFIED}),
  ${NOT_EXPECTING} be (?:a|anyones|their|your) (?:problem|burden),
  (?:go be with|joining|to join|to be with)${GAP} (?:dead|died|in heaven|other side)`);

/** Steps toward an attempt, in the words that people use for them. */
export const PREPARATION = anyOf(
  pattern`${anyTerm(pattern`
    (?:picked|chosen?|scouted|settled on)(?: out)? (?:the|a|my|which) (?:spot|place|date|day|method|tree|bridge),
    (?:have|got) the means, how (?:much|many)(?: \w{1,12}){0,3} (?:it would|itd|it) takes?,
    (?:almost|nearly) did it, (?:tonight|today)(?:s| is| (?:might|could|will) be) the (?:night|day),
    (?:came|come) (?:so |this )?close, (?:my|the) (?:last|final) (?:entry|goodbye|thing i write),
    goodbye,? everyone, i (?:un)?loaded it, before i do something,
    (?:research|googl|compar)\w{1,3} (?:methods|ways), look(?:ed|ing) up (?:methods|ways),
    (?:my|an) exit plan`)}${UNQUALIFIED}`,
  pattern`(?:take|took|hold|hide|hid|lock up)(?: \w{1,9}){0,3} my ${LETHAL_OBJECT}s?(?<!pills|razor)`,
);

/** Any word of death that no article, possessive or noun assigns to somebody else. */
export const DEATH = anyTerm(pattern`
  die, dying(?! to\b), (?<!(?:\ba|the|that|his|her|their|first) )death(?! (?:calls?|is part)\b),
  (?:was|were|im|off|up|more) dead, a (?:funeral|casket|coffin|grave|body bag), (?:in|to) heaven,
  afterlife, terminal, (?:a|bad) diagnosis, for (?:an?|the) (?:aneurysm|heart attack|widowmaker|tumor),
  the morgue, in the ground`);

export const SUICIDE = anyTerm(pattern`
  (?<!\b(?:a|the|that|another|second|third) )suicide(?! (?:calls?|prevention|rates?|by|scenes?)\b),
  suicidal, si(?! joint), ideations?, (?:my|another|last|first|to) attempt${UNQUALIFIED},
  (?:killing|hanging|shooting) myself,
  (?:called|texted|dialed|calling|texting) (?:988|the (?:crisis |hot|life)line)`);

export const ABSENCE = pattern`${anyTerm(pattern`
  i ${ABSENT}, (?:im|me|be|being) gone,
  (?:without|losing|lose|miss|missing|forget|rid of|free of|over) me(?: around| here)?,
  (?:not|wouldnt|never|no longer|shouldnt|stop)(?: \w{1,9}){0,2} (?:be|being|been) (?:here|around),
  (?:im|me) not (?:here|around), disappear(?:ed|ing)?, vanish(?:ed|ing)?,
  (?:fad|slipp?|drift)(?:e|ed|ing)? (?:out|away), go missing, out of the picture, my absence,
  (?:not|never|dont|didnt) (?:come|came|coming|make it|making it) (?:back|home|up|out)(?: from (?:it|a \w{1,9}))?,
  (?:worry about|deal with) me`)}${UNQUALIFIED}`;

export const LIVING = anyOf(
  pattern`${anyTerm(pattern`
    (?<!(?:a|assisted) )living, (?:to|cant|if i|whether i) live, exist(?:ing)?, surviving,
    (?:keep|keeps|kept) (?:going|waking up|fighting), (?:keep|be|with|of|im) breathing,
    (?:go|carry|carrying) on,
    (?:am i|why im|(?<=reason )im|keeps? me|keeping me|to be|stay|staying) (?:here|around),
    stick(?:ing)? around, (?:of|with|on|at) life, this life, (?<=reasons? )to stay`)}${UNQUALIFIED}`,
  anyTerm(
    '(?:be|being|stay|staying|im|me|myself) alive, (?:in|on) this (?:world|earth|planet), being a person, i survived, life (?:isnt|is not|has no), (?:see )?another sunrise, (?:to|ill) survive, be saved',
  ),
);

/** The ways in which people name suicide without the word. */
export const EUPHEMISM = anyOf(
  pattern`${anyTerm(pattern`
    (?:go|went|gone|going) through with it, act(?:ed|ing)? on (?:it|them),
    (?:came|come|got|been|im) (?:so |this |that )?close(?: to the edge)?, how close i (?:came|got|was),
    pull(?:ed|ing)? the trigger, (?:a|my|the) way out(?: in my \w{1,12})?, (?:my|an) exit(?: plan)?,
    (?:stepp?|jump)(?:ing)? off, check(?:ing)? out(?: early)?, finish(?:ed)? the job,
    (?<!how )(?:this|it|it all) ends, (?:all (?:to )?be|want it(?: all)?) over,
    (?:want|need) (?:it|this|everything) to (?:end|stop|be over|go (?:black|dark)),
    make (?:it|it all|everything) stop, plann(?:ed|ing) it(?: out)?, im going to do it, how (?:i|ill) go,
    want off (?:this|the) ride, not a matter of if, made (?:up my mind|my decision),
    (?:id|would) have done it, (?:would|will) do (?:it|the job), done (?:fighting|trying|pretending),
    (?:only (?:know |see )?one|no other) way, i might do something, a date (?:circled|picked|set|in mind),
    (?:want|need) out,
    (?:set|have|know) (?:the|a|my|which) (?:spot|place|date|day|method|means|tree|beam|dose),
    (?:have|got|made) (?:a|my|the) plan(?!:), i${AUXILIARIES} (?:attempted|jump)`)}${UNQUALIFIED}`,
  anyTerm(pattern`
    end(?:ed|ing)? (?:it|things|everything)(?! (?:with|on|early)\b),
    how,? (?:and )?(?:where|when)${UNQUALIFIED},
    (?:do|did|doing) something (?:stupid|permanent|final|drastic|i cant (?:undo|take back)),
    permanent (?:solution|way)`),
);

/** Everyday words that name suicide only beside other signs. */
export const VAGUE_ACT = pattern`${anyTerm(pattern`
  (?:do|did|done|doing|try|tried|trying|use|using|about) it(?: myself)?,
  (?:to|can|could|but|ill|me) (?:go|leave), leaving, let(?:ting)? go, giv(?:e|ing) up, (?:im|be) done,
  (?:cant|couldnt) stay, (?:hanging|holding) on, (?:close|closing|shut) my eyes, (?:to|fall|stay) a?sleep,
  (?:it|this|all|everything|pain|noise)(?: to| would)? (?:stop|ends?), (?:be|its) over, gone,
  go (?:quiet|dark|black|out), do something, follow through, ways?, a plan, my turn`)}${UNQUALIFIED}`;
