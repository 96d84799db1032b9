import { anyTerm, pattern } from '../../matching/patterns';
import { GAP, LETHAL_OBJECT, UNQUALIFIED } from '../phraseParts';

// Warning signs that need not mention death. hasWarningSigns.ts gives each its weight.

const VEHICLE = anyTerm('truck, car, bus, semi, train, drunk, bullet');

export const MEANS = anyTerm(pattern`
  ${LETHAL_OBJECT}s?, firearms?, ammo, bullets?, my (?:weapon|insulin), (?:narc|drug) (?:box|bag|safe),
  narcs, vials?, (?:whole|full|entire|the|pill) bottle, (?:all my|of my|which|what|enough) (?:meds|drugs),
  bottle of (?:oxy|[a-z]{3,12}(?:ine|ol|pam|one)\b), a handful, the knot, around my neck,
  stockpil(?:e|ed|ing), carbon monoxide, ligature, (?:my|the|a) (?:stash|9mm),
  everything in the (?:\w{1,9} )?cabinet, exhaust, overdosing, (?:lethal|fatal) (?:doses?|amounts?),
  painless(?:ly)?, (?:car|engine|truck) running, (?:the|a|that) (?:beam|rafters?),
  (?:enough|how much|pocketed|kept|leftover) (?:fentanyl|insulin|potassium|roc|versed|morphine|tylenol)`);

export const DANGEROUS_PLACE = anyTerm(pattern`
  bridges?, overpass, causeway, roof, rooftop, ledge, cliff, railing, balcony, tracks, garage, oncoming,
  abutment, guardrail, center ?line, quarry, reservoir, (?:train|railroad) crossing, highway, interstate`);

/** The writer's own movement toward a fall or a collision. */
export const DANGEROUS_ACT = anyTerm(pattern`
  (?:off|over) (?:the|a|that) (?:ledge|cliff|edge|railing|center ?line),
  off (?:the|a|that) ${DANGEROUS_PLACE}, (?:turning|go of|jerk\w{0,3}|yank\w{0,3}) the wheel,
  a head[\s-]on, not (?:braking|swerving), every (?:tree|pole|semi|bridge|overpass),
  (?:into|in front of) (?:the |a |that )?(?:river|lake|ocean|traffic|tree|pole|train|semi|median|oncoming),
  (?:stood|stand|standing|lie|lay|lying|climbed)(?: down| up| out)? (?:on|at|over) (?:the|a|that) (?:${DANGEROUS_PLACE}|chair|edge)`);

export const RECKLESSNESS = anyTerm(pattern`
  (?:stopped|quit|not|dont|no|without|skipping)(?: \w{1,9})?(?: my| a| the)? (?:seat ?belts?|vest|buckling|both ways),
  (?:taking|take) (?:\w{1,9} )?(?:risks|chances), reckless(?:ly)?, (?:drink|drinking) myself,
  mix(?:ed|ing)${GAP} (?:pills|booze|alcohol),
  (?:drive|driving|drove)${GAP} (?:too fast|eyes (?:closed|shut)|(?:head)?lights off),
  my eyes (?:on the (?:highway|interstate|road)|while driving), (?:unsecured|unsafe) scenes?,
  (?:something|someone)(?: bad)?(?: would)? (?:happens?${UNQUALIFIED}|happen(?:s|ed)? to me|shoots? me),
  ${VEHICLE}(?: would| to| had)? (?:hits?|r[au]ns? over|t(?:ook|akes?)) me,
  (?:get|getting) (?:hit|run over|shot|cancer),
  (?:rig|car|plane|helicopter|roof|ceiling|floor)(?: would)? (?:rolls?|crash(?:es)?|collapses?|(?:comes?|goes|go) down)`);

export const SELF_INJURY = anyTerm(pattern`
  (?:hurt|harm|cutt?|burn|hitt?|punch|scratch|starv|chok|bruis|punish|slapp?|stabb?)(?:e|ed|ing|t)? myself(?! (?:on (?:a|an|the|that)|some|off|[a-z]{2,9}ing)\b),
  self[\s-]?(?:harm|injur)\w{0,3}(?! calls?), (?:cut|cutting)(?:${UNQUALIFIED}|(?= helps)),
  (?:the|a|my) (?:blade|razor|lighter|scalpel|box ?cutter)s?,
  (?:cutt?|burn|carv|slic|scratch|dig)\w{0,4}(?: up| on| into)? my (?:arm|forearm|thigh|wrist|leg|skin|hip)s?,
  (?:i|myself|they|knuckles) (?:bleed|bled|bruise), (?:my|the|new|fresh) (?:cuts|scars|marks),
  my (?:thighs|wrists), to myself${UNQUALIFIED}(?<=(?:do|did|done|doing) .{9,15})`);

export const FAREWELL = anyTerm(pattern`
  good-?byes?, (?:said|saying) good ?night,
  (?:wrote|written|writing|left|leaving|draft\w{0,3}|sealed|record\w{2,3})${GAP} (?:letters|note(?! for the)|videos|instructions),
  (?:the|my) (?:letters|note) (?:is|are), my (?:will(?! to)|affairs|passwords|policy), life insurance,
  beneficiar(?:y|ies), who gets what,
  (?:gave|giving|given|sold)(?: away| all| most of){0,2} my (?:stuff|things|gear|dog|cat|tools|guitars?|truck),
  rehomed,
  (?:take care of|look after|feeds?|home for|made sure) (?:my|the) (?:boys|girls|kids|dogs?|cats?|wife|husband|mom|family),
  forgive me, im sorry (?:for everything|everyone), thanks? (?:you )?for everything,
  if (?:anything|something) happens(?: to me)?${UNQUALIFIED}, (?:my|my own|wrote|signed a) dnr,
  (?:making|made) (?:my |final )?arrangements, a note in my, im writing this,
  tell (?:the crew|everyone|them|my \w{1,9}) (?:i|it|im)`);

/** Who finds the writer, and what happens afterwards. */
export const AFTERMATH = anyTerm(pattern`
  (?:finds?|finding|found) me${UNQUALIFIED}, my own crew, whoever (?:reads|finds|has to|gets|runs),
  out of (?:our|my) (?:district|area|county), (?:policy|insurance) (?:\w{1,9} )?pays?, like an accident,
  look accidental, nobody (?:has|will have|would have) to, (?:have|has) to (?:find|see it),
  (?:theyll|shell|they will) find, for after${UNQUALIFIED}, a mess for`);

export const BURDEN = anyTerm(pattern`
  (?:a|the) burden, dead weight, waste of (?:space|air|oxygen|skin|life),
  (?:taking|take|using) up (?:air|space|oxygen), the (?:payout|insurance money|death benefit),
  nobody (?:needs|wants|loves) me, no point to me, replace me,
  (?:dragging|drag|holding) (?:everyone|them|my family) (?:down|back), (?:nobody|not)${GAP} to save me`);

export const HOPELESSNESS = anyTerm(pattern`
  hopeless, no hope, (?:nothing|never)${GAP} gets? (?:any )?better, (?:the|my|no) will to,
  no (?:future|way out|way forward)(?: of this)?${UNQUALIFIED}, nothing (?:left|here) (?:for|of) me,
  nothing (?:keeping|holding) me, nothing to (?:stay|stick around|hold on|look forward) (?:for|to),
  (?:no|any) fight left, (?:past|beyond) (?:help|saving), too far gone, what happens to me,
  losing (?:the|this|my) (?:fight|battle), (?:wake|woke|waking) up${GAP} disappointed`);

export const DARK_THOUGHTS = anyTerm(pattern`
  (?:the|those|these|dark|bad|scary) (?:thoughts|urges)(?! (?:about|of|to)\b), (?:the|that) urge(?! to\b),
  dark place, the (?:voice|part of me)${GAP} (?:says|tells me|telling me|wants) (?:to|do it),
  (?:im not|dont feel|not feeling) safe, (?:shouldnt|cant) be (?:left )?alone`);
