import { joinTerms, excludeNextTerms, pattern } from '../../matching/patterns';
import { BODY_PART, GAP, INJURING, LETHAL_OBJECT, UNQUALIFIED, WORD, WRITE } from '../phraseParts';

// Warning signs that need not mention death.

const HAZARD = joinTerms(
  'truck, car, rig, bus, semi, train, drunk, driver, bullet, fire, crash, wreck, covid',
);
const IMPACT_VERB = joinTerms(
  'hits?, r[au]ns? over, took, taken?s?, finds?, found, (?:plow|slam|crash)\\w{0,3} into',
);
const CRASH_VERB = joinTerms('rolls?, crash(?:es)?, collapses?, (?:comes?|came|goes|go|went) down');

export const MEANS = joinTerms(pattern`
  ${LETHAL_OBJECT}s?, ammo, bullets?, my (?:weapon|insulin), (?:narc|drug) (?:box|bag|safe),
  (?<!count(?:ed|ing) )narcs, vials?, (?:whole|full|entire|the|pill) bottle,
  (?:all my|of my|which|what|enough) (?:meds|drugs), bottle of (?:oxy|[a-z]{3,12}(?:ine|ol|pam|one)\b), a handful,
  the knot, around my neck, stockpil(?:e|ed|ing), carbon monoxide, ligature, (?:my|the|a) (?:stash|9mm),
  everything in the ${WORD}?cabinet, exhaust, overdosing, (?:lethal|fatal) (?:doses?|amounts?), painless(?:ly)?,
  (?:car|engine|truck) (?:is )?running, sav(?:ed|ing) (?:them )?up(?! for), (?:one|a) round in,
  (?:its|it was) loaded, dose for my, sleeping pills, (?:got|have|saved) enough${UNQUALIFIED},
  (?:the|a|that) (?:beam|rafters?),
  (?:enough|how much|pocketed|kept|leftover) (?:fentanyl|insulin|potassium|roc|versed|morphine|tylenol)`);

const HEIGHT = joinTerms('bridges?, overpass, roof, rooftop, ledge, cliff, rail(?:ing)?, balcony');

const NOT_A_CRASH_SITE = pattern`(?<!(?:crash|wreck|accident|rollover|pileup|mv[ac]) ${WORD}the )`;

export const DANGEROUS_LOCATION = `${NOT_A_CRASH_SITE}${joinTerms(pattern`
  ${HEIGHT}, causeway, river, tracks, garage, oncoming,
  abutment, guardrail, center ?line, quarry, reservoir, (?:train|railroad) crossing, highway, interstate`)}`;

/** The writer's own movement toward a fall or a collision. */
export const DANGEROUS_ACT = joinTerms(pattern`
  (?:off|over) (?:the|a|that) (?:ledge|cliff|edge|railing|center ?line), off (?:the|a|that) ${HEIGHT},
  (?:turning|go of|jerk\w{0,3}|yank\w{0,3}) the wheel, a head[\s-]on,
  (?:not|didnt) (?:brak(?:e|ing)|swerv(?:e|ing)|hit the brakes), every (?:tree|pole|semi|bridge|overpass),
  (?:into|toward|in front of) (?:the |a |that )?(?:river|lake|ocean|sea|traffic|tree|pole|train|semi|median|oncoming|barrier|concrete|abutment),
  my (?:car|truck|bike) (?:around|into|off), hands off the wheel, not (?:taking|making) the (?:curve|turn),
  which (?:tree|pole|bridge), (?:drove|walked|went) (?:out |back |up )?to the (?:${HEIGHT}|tracks|quarry),
  how (?:high|far down) the, (?:want|urge|going) to jump,
  (?:stood|stand|standing|sat|sitting|lie|lay|lying|climbed|im|i was|hour)(?: down| up| out)? (?:on|at|over) (?:the|a|that) (?:${HEIGHT}|tracks|chair|edge)`);

export const RECKLESSNESS = joinTerms(pattern`
  (?:stopped|quit|not|dont|no|without|skipping) ${WORD}?(?:my |a |the )?(?:seat ?belts?|helmet|vest|buckling|both ways),
  (?:taking|take) ${WORD}?(?:risks|chances), reckless(?:ly)?, (?:drink|drinking) myself,
  mix(?:ed|ing)${GAP} (?:pills|booze|alcohol), (?:cross|walk|stepp?)(?:ed|ing)?${GAP} without looking,
  too close to (?:traffic|the edge), stopped (?:looking before|being careful),
  (?:stopped|quit) (?:taking )?my (?:insulin|heart ${WORD}?meds),
  (?:drive|driving|drove|ride|riding)${GAP} (?:too fast|eyes (?:closed|shut)|(?:head)?lights off),
  my eyes (?:on the (?:highway|interstate|road)|while driving), (?:unsecured|unsafe) scenes?,
  (?:something|someone)(?: bad)?(?: would)? (?:happens?${UNQUALIFIED}|happen(?:s|ed)? to me|shoots? me),
  ${HAZARD} ${WORD}{0,3}${IMPACT_VERB} me, (?:had|would) (?:crush|stabb?|shoot|shot|drown)(?:ed)? me,
  (?:get|getting|got) (?:taken out|hit|run over|shot|cancer|t-?boned|crushed|stabbed|struck),
  (?:ignoring|not (?:getting|treating)|didnt treat) (?:the|my|this) ${WORD}?(?:lump|mole|pain|symptoms|cancer),
  (?:skipping|quit|stopped) my ${WORD}?(?:meds|insulin|chemo|dialysis), lett?(?:ing)? (?:it|nature) (?:happen|take|kill),
  (?:wouldnt|dont think id) ${WORD}{0,2}(?:steer|brake|get help|call (?:anyone|911|for help)|save myself|fight it),
  (?:not to|wouldnt|dont|never) (?:come|walk|make it) (?:back )?out${UNQUALIFIED}, it takes me(?: quick| fast)?${UNQUALIFIED},
  (?:rig|car|plane|helicopter|roof|ceiling|floor)(?: would)? ${CRASH_VERB}`);

const NOT_ACCIDENTAL = excludeNextTerms('on (?:an?|the|that), some, off, [a-z]{2,9}ing');

export const SELF_INJURY = joinTerms(pattern`
  ${INJURING} myself${NOT_ACCIDENTAL}, (?:make|making|made) myself (?:bleed|hurt),
  (?<=^|\bi )cut (?:in|at|to|so|deeper), (?:without|since|urge to|back to|stop) cut(?:ting)?${UNQUALIFIED},
  clean streak, (?:need|for|deserve) the pain${UNQUALIFIED}, (?:did|do|done|doing) to my ${BODY_PART}s?,
  out on my (?:skin|body), (?:glue|steri.strip|stitch|sutur|bandag)\w{0,3} (?:myself|my own), see my own blood,
  too deep, uniform covers, self harm\w{0,3}(?! calls?), (?:cut|cutting)${UNQUALIFIED},
  cutting for ${WORD}{1,2}(?:weeks?|months?|years?), (?:the|a|my) (?:blade|razor|lighter|scalpel|box ?cutter)s?,
  (?:cutt?|burn|carv|slic|scratch|dig|claw|stab|pick|bit|punch|open)\w{0,4}(?: up| on| into| at| the inside of)? my (?:own )?${BODY_PART}s?,
  (?:hit|bang|slam)\w{0,4} my head (?:on|against|into) (?:the|a) wall,
  (?:i|myself|they|knuckles) (?:bleed|bled|bruise), (?:my|the|new|fresh|have) (?:cuts|scars|marks),
  (?:beat|press|dug|held|took|put)\w{0,3}${GAP} (?:in)?to my (?:own )?${BODY_PART}s?, beat(?:ing)? my own,
  (?:need|needed|had|have) to (?:see blood|bleed), (?:pain|hurt)${GAP} on (?:the outside|my skin), old scars,
  my (?:thighs|wrists), (?:do|did|done|doing) ${WORD}?to myself${UNQUALIFIED}`);

export const FAREWELL = joinTerms(pattern`
  goodbyes?(?! (?:to|at) the\b), love you all,
  (?:${WRITE}|(?<!(?:wife|husband|partner|crew) )left|leaving|sealed|record(?:ed|ing))${GAP} (?:letters|note(?! for the)|videos|messages|instructions),
  (?:made|recorded) a video for, to (?:open|read|watch) (?:after|when im),
  for (?:them|her|him|(?:the|my) \w{1,9}) to find,
  notes? (?:in|on) (?:the|my) (?:glove ?box|desk|dresser|pillow|nightstand), (?:to be|me) buried in,
  (?:last|final) time (?:theyll|shell|hell|ill), (?:is|was) the last time${UNQUALIFIED},
  one (?:last|more) good (?:day|memory), (?:last|final) (?:entry|memory), loose ends,
  (?:is|are|everythings) (?:in order|squared away|arranged), if youre reading this,
  dont (?:come (?:in|inside|to the house|looking)|look for me), signing off for good,
  sorry i (?:couldnt (?:stay|hold on)|wasnt strong(?:er)?), i tried (?:for )?(?:as|so) (?:long|hard),
  (?:the|my) (?:letters?|notes?) (?:is|are|been|finished|written), (?:keep|carry) (?:a|the) (?:note|letter),
  my (?:will(?! to)|affairs|passwords|policy), life insurance, beneficiar(?:y|ies), who gets what,
  (?:gave|giving|given|sold|selling|boxed|boxing)(?: away| off| up| all| most of){0,2} my (?:stuff|things|gear|dog|cat|tools|guitars?|truck),
  rehomed,
  (?:take care of|look after|feeds?|homes? for|made sure) (?:my|the) (?:boys|girls|kids|dogs?|cats?|wife|husband|mom|family),
  forgive me, dont blame yoursel(?:f|ves), remember me (?:like|as|how|the way|from),
  im sorry (?:for everything|everyone), thanks? (?:you )?for everything,
  if (?:anything|something) happens(?: to me)?${UNQUALIFIED}, (?:my|my own|wrote|i (?:had|signed) a) dnr,
  scatter (?:me|my ashes), my (?:pallbearers|service|wake|burial), be cremated, (?:making|made) amends,
  apologi[sz](?:ed|ing) to everyone, why i (?:had to (?:go|leave|do it)|couldnt stay|did it), closed my accounts,
  sign(?:ed|ing) ${WORD}{0,2}over to, my (?:last|final) (?:post|message|words), dead (?:wo)?m[ae]n dont,
  (?:making|made) (?:my |final )?arrangements,
  tell (?:the crew|everyone|them|my \w{1,9}) (?:i|it|im)`);

/** An end that the writer expects soon, without naming it. */
export const IMMINENCE = joinTerms(pattern`
  (?:wont|no more|nobody|none)${GAP} after (?:tonight|tomorrow),
  after (?:tonight|tomorrow)${GAP} (?:wont|no more|nobody|none), (?:wont be|not) long now,
  (?:need|needing) ${WORD}{1,2}where im (?:going|headed), i wont be (?:needing|using) (?:it|them), ends tonight,
  (?:house|place) (?:is|to be) empty, (?:end|expiration) date, no intention of coming back,
  wont (?:hurt|be hurting|be in pain|suffer|feel anything)${UNQUALIFIED}, when i (?:do it|go)${UNQUALIFIED},
  no more (?:tomorrows|mornings|birthdays|sunrises), youll (?:need to know|understand) ${WORD}?(?:soon|by),
  before i (?:do|did) it${UNQUALIFIED}, nobody${GAP} (?:stop me|talk me out), (?:hanging|holding) on (?:until|till)`);

/** Who finds the writer, and what happens afterwards. */
export const AFTERMATH = joinTerms(pattern`
  (?:finds?|finding|found) me${UNQUALIFIED}, my own crew, whoever (?:reads|finds|has to|gets|runs),
  (?:out of|outside)(?: of)?(?: our| my)? (?:district|county|(?:response|coverage) area),
  (?:crew|friends|coworkers|partner) (?:dont|doesnt|wont) (?:get the call|have to (?:run|work|see) (?:it|me)),
  (?:policy|insurance) ${WORD}?pays?, like an accident, look accidental,
  nobody (?:has|will have|would have) to, (?:have|has) to see it, (?:theyll|shell|they will) find,
  (?:leave|make) a mess for, (?:without leaving|not leave|wont leave) a mess, with my body${UNQUALIFIED},
  (?:crew|whod|who would) (?:to )?run (?:it|the call), call it an accident, (?:less|nothing) ${WORD}{0,2}to clean,
  (?:not to|dont) (?:come|go) in(?:side)?,? (?:and )?(?:to )?call, the ones? (?:who|to) (?:finds?|responds?)`);

export const BURDEN = joinTerms(pattern`
  (?:a|the) burden, dead weight, waste of (?:space|air|oxygen|skin|life),
  (?:taking|take|using) (?:up|the) (?:air|space|oxygen), the (?:payout|insurance money|death benefit),
  nobody (?:needs|wants|loves) me, (?:theyll|theyd|would|will) be better off${UNQUALIFIED}, replace me,
  (?:dragging|drag|holding) (?:everyone|them|my family) (?:down|back), (?:nobody|not)${GAP} to save me,
  a drain on, im (?:a liability|replaceable), (?:free|rid) of me, as a widow(?:er)?, with (?:no|a dead) (?:dad|mom|mum|father|mother),
  could remarry,
  i (?:ruin|poison) everything, (?:would|theyd|shed|hed) (?:grieve|mourn|be sad for),
  be (?:so much |a lot )better off${UNQUALIFIED}, (?:doesnt|dont) need me (?:in|alive|around)`);

export const HOPELESSNESS = joinTerms(pattern`
  hopeless, no hope, (?:nothing|never)${GAP} gets? (?:any )?better, (?:the|my|no) will to, dont want a future,
  no (?:future|way out|way forward)(?: of this)?${UNQUALIFIED}, nothing (?:left|here) (?:for|of) me,
  nothing (?:is )?(?:keep(?:s|ing)|hold(?:s|ing)|ties) me (?:here|to),
  nothing to (?:stay|stick around|hold on|look forward) (?:for|to), (?:no|any) fight left,
  (?:past|beyond) (?:help|saving), too far gone, what happens to me, losing (?:the|this|my) (?:fight|battle),
  (?:(?:wake|woke|waking) up|alive)${GAP} (?:disappointed|unfortunately|sadly),
  (?:disappointed|angry|sad) (?:to|every time i|when i) wake up${UNQUALIFIED}, whats keeping me here,
  (?:regret|hate) (?:surviving|that i survived), found me in time,
  (?:hadnt|never) (?:found|saved|revived|narcann?ed|shocked|stopped) me, (?:got|gotten) (?:me|my pulse) back,
  (?:years|time) (?:ive got|i have) left, my remaining years, (?:want|from|face) the rest of my life`);

export const UNSPECIFIED_IDEATION = joinTerms(pattern`
  (?:the|those|these|dark|bad|scary) (?:thoughts|urges)(?! (?:about|of|to)\b), (?:the|that) urge(?! to\b),
  dark place, (?:danger|safe) (?:to|from|with) (?:me|myself), where my heads?(?: is| has)?, shouldnt be by myself,
  (?:do|did|done) anything to myself, safety contract, holding myself back, (?:im not|dont feel|not feeling) safe,
  (?:shouldnt|cant) be (?:left )?alone, (?:me|myself) on (?:a hold|suicide watch)`);
