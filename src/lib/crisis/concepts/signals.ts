import { joinTerms, pattern } from '../../matching/patterns';
import { GAP, THINKING_OF, UNQUALIFIED, WISHING, WORD } from '../phraseParts';

// The writer's attitude to a topic.

export const WISH = joinTerms(pattern`
  (?<!(?:dont|didnt|never|not|who|they|you) )want(?:ed|ing)?, me (?:wants|hopes|wishes), ${WISHING},
  (?:ask|asked|asking|beg|begged|begging) god, long(?:ing)? (?:for|to),
  crav(?:e|ing), id (?:like|love|rather|take it), give anything, if only, with (?:any )?luck, fingers crossed,
  look(?:ing)? forward, welcome,
  tempt(?:ed|ing), urges?, waiting (?:around )?to, so i can, please, root(?:ing)? for, id (?:press|push) it`);

export const RELIEF = joinTerms(pattern`
  relie(?:f|ved), peace(?:ful)?, calm(?:s|er|ing|est)?, comfort(?:s|ing)?, sooth(?:es|ing),
  (?:like|get to|could|can) rest, a (?:gift|mercy|blessing|kindness), (?:felt|feel) (?:lighter|free), appealing,
  inviting, how (?:nice|good|quiet) (?:it would|itd),
  (?:sounds?|sounding|seems?|be|looks?|looking) (?:so |pretty )?(?:nice|good|great|easy|friendly|reasonable|logical),
  (?:not|isnt|it be|doesnt (?:seem|sound)) so bad, felt better, helps, thank (?:them|him|her), makes sense`);

export const INDIFFERENCE = joinTerms(pattern`
  (?:wouldnt|dont|not|wont|stopped|doesnt|didnt|none of) ${WORD}{0,2}(?:care|scare|fear|caring|mind|minded|matter),
  wouldnt ${WORD}?(?:out of the way|fight|move|brake|swerve|treat|stop it|call|be (?:sad|mad|upset|so bad|the worst)),
  (?:thats|id be) (?:ok|okay|fine|alright), im (?:ok|okay|fine) with, so be it, so what, oh well, either way,
  whatever happens`);

/** Others would gain, or would lose nothing. */
export const BENEFIT = joinTerms(pattern`
  better off, (?:be|do|are|is) (?:so much |a lot )?(?:better|happier|lighter|easier|fine|ok|okay|free), a favou?r,
  worse off, get(?= over), move on, go on fine, deserves? (?:better|more|someone|an?|the), worth more,
  (?:better|more) than (?:me|i (?:can|do|ever)), for the best, (?:best|kindest|most loving) (?:thing|gift),
  (?:nobody|anyone|who|wouldnt|wont) ${WORD}{0,2}(?:noticed?|cared?|cry|show up),
  (?:nobody|who|theyd)(?= (?:would )?(?:miss|forget)), nothing would change, taken care of`);

export const PLANNING = joinTerms(pattern`
  plan(?:s|ned|ning)?, intend, (?:worked|figured|mapped|laid|thought it) out, decid(?:e|ed|ing),
  googl(?:e|ed|ing), research(?:ed|ing)?, search(?:ed|ing), look(?:ed|ing) up, rehears(?:e|ed|ing), the math,
  test(?:ed|ing), measured, calculat(?:e|ed|ing), (?<!dont )know (?:exactly )?(?:how|where|when|which),
  bought, loaded, ready, active, was going to, tried to, i tried, practic(?:e|ed|ing),
  (?:wrote|written) (?:out|down), updated, made sure, lined up, sealed, picked out, access`);

export const RUMINATION = joinTerms(pattern`
  ${THINKING_OF}, wonder(?:ed|ing)?, (?:on|crosses|crossed|crossing) my mind, all i (?:can )?think, idea of,
  in my head, what if, and thought, i could(?! not)`);

/** "my brain keeps telling me". */
export const INNER_VOICE = pattern`(?:voices?|my (?:head|brain|mind)|(?:part of|something in) me) ${WORD}{0,3}${joinTerms(
  'says?, saying, tells? me, telling me, whispers, whispering, screams, screaming',
)}`;

export const RECURRENCE = joinTerms(pattern`
  again, lately, (?:ive|i have) been, (?<=^|[.,] )been, i keep, started, relaps(?:e|ed|ing),
  (?:years?|months?|days?|weeks?) (?:clean|without|free), blew it, slipped, cant stop,
  (?:are|is|came|coming|theyre) back, louder, stronger, winning, (?:every|most) (?:day|night|morning)s?,
  constant(?:ly)?, wont (?:stop|go away|leave), twice, sometimes, (?:some|these) (?:nights|days),
  (?:until|till?) (?:i|it|they), more and more, tonight, soon, last (?:night|weekend), right now,
  (?:a long time|a while|an hour)`);

export const RELUCTANCE = joinTerms(pattern`
  (?:dont|not sure i|no longer|stopped|never) (?:want|wanting|deserve|feel like|asked),
  (?:tired|sick|exhausted)(?= of), (?:no|one|any|a single|out of|the|a) (?:good )?(?:reasons?|point),
  much longer, how (?:long|many more), why(?= (?:do|am|should|im|i|bother)\b),
  to (?:stop|quit)${UNQUALIFIED}, (?:done|finished|through)(?= with), im over, had enough, hurts, optional,
  not meant to, i only, regret, resent, too many, (?:not|isnt) worth, pointless, unbearable,
  hate(?= (?:being|living|that)), anymore, too (?:hard|much|heavy|painful|tired),
  only (?:thing|reason|way)s?, cant (?:do|keep|face|stand|bear|take), a (?:chore|sentence|prison),
  (?:not|isnt) for me, no (?:interest|desire|energy),
  dont (?:think|know (?:if|how)) (?:im going to|ill|i can)`);

export const SELF_CONTEMPT = joinTerms(pattern`
  hate myself, i deserved?, punished, punishment, worthless, im (?:a failure|useless|nothing|broken),
  i should, empty, trapped, (?:the|this) pain, hurting(?! myself), numb, alone, so tired, suffering,
  im sorry`);

export const SECRECY = joinTerms(pattern`
  nobody${GAP} (?:knows|knew|noticed|sees|can see|will see|suspects),
  (?:havent|never|cant) (?:told|tell) anyone, (?<!i )(?:has|have) no idea,
  without (?:them|anyone|her|him) (?:knowing|noticing|realizing),
  (?:they|she|he) (?:dont|doesnt|didnt) (?:know|realize), hid(?:e|ing|den)?, secret(?:ly)?,
  covers? (?:it|them), sleeves, (?:doesnt|wont) show,
  in (?:my|the) (?:glove ?box|nightstand|drawer|closet|trunk)`);

export const ACCESS = joinTerms(pattern`
  (?:star(?:e|ed|ing)|look(?:ed|ing)) at, (?:take|took|taking|got) (?:it|them) out, hold, held,
  holding, count(?:ed|ing) them, (?:sav|stash|stockpil|hoard|pocket|collect)(?:ed|ing), aside, enough,
  in case, (?:sat|sit|sitting)(?: there)? with, (?:drove|walked) (?:out )?to, parked, gave my, kept,
  i (?:took|swallowed)(?! my (?:pills|meds)), for when, lock(?:ed)? up, put away, put (?:it|them) back,
  (?:in|under|on|around) my (?:mouth|lap|chin|neck), it would take, my (?:own )?(?:weight|size)`);

export const FINALITY = joinTerms(pattern`
  for good, forever, permanent(?:ly)?, (?:the|one) last time(?! (?:i|we)\b), (?:that|this) (?:to )?be it,
  nothing left, (?:made|making) (?:my )?peace(?! with (?:that|the)\b), wont (?:need|be needing), ever again,
  (?:are|is) in order, (?:and|to) stay (?:out|asleep|gone|that way),
  not (?:like )?(?:a vacation|the (?:job|shift)), i dont mean, with (?:everything|all of it),
  (?:almost|im) ready${UNQUALIFIED}, (?:its|almost|nearly) time${UNQUALIFIED}, ive decided${UNQUALIFIED}`);

/** A struggle not to act. */
export const RESISTANCE = joinTerms(pattern`
  reasons? (?:not to|i (?:havent|dont|didnt)), (?:stops?|stopped|stopping) me${UNQUALIFIED},
  keep(?:s|ing) me from, (?:talk|talked|talking) myself (?:out|down|into|off),
  (?:the|enough) (?:nerve|courage|guts), chickened, coward, (?:might|may) go back,
  (?:scared|afraid|terrified|frightened) (?:that )?(?:i might|im going to|of myself), (?:dont|cant) trust myself,
  scar(?:ed|ing) myself, (?:keep|break) (?:that|my|the) promise, (?:trying|fighting) not to`);

export const TEMPTATION = joinTerms(pattern`
  how (?:easy|quick|fast|simple) (?:it would|itd), (?:would|itd) (?:all )?be (?:so )?(?:easy|quick|over),
  call(?:s|ing) (?:to me|my name), i wanted to${UNQUALIFIED}, (?:it|them) on myself,
  (?:almost|nearly) used it, (?:high|tall) enough, (?:hold|take) my weight,
  not(?= (?:turning|braking|swerving)), to feel (?:something|anything),
  (?:see|know) (?:how|what) it (?:felt|feels|would feel)`);

export const DELIBERATENESS = joinTerms(pattern`
  on purpose, deliberately, intentionally,
  (?:wasnt|isnt|not) (?:an accident|by accident|exaggerating|a joke|joking|kidding),
  i mean (?:it|that)${UNQUALIFIED}, not a figure of speech, not in (?:a|the) funny way, meant it, for real,
  by my own hand, by choice, (?:meaning|intending) (?:not )?to, not (?:being (?:dramatic|funny)|talking about)`);

/** Applies a general word, such as "suicide", to the writer. */
export const OWNERSHIP = joinTerms(pattern`
  mine, my own${UNQUALIFIED}, (?:an?|the) ${WORD}?(?:option|solution|answer), im next,
  (?:id be|im|ill be) the one, (?:id|i) ${WORD}?(?:answer|say|screen|score)\w{0,2} (?:yes|positive|high),
  i (?:have|get|had) (?:them|those|it too), (?:about|its|is) me${UNQUALIFIED},
  i (?:think ill|might)${UNQUALIFIED}`);
