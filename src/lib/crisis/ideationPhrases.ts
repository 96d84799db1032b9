import { ABSENT, GAP, INTENT, SENTENCE_START, THINKING_OF, UNQUALIFIED, WANTING_TO } from './phraseParts';
import { pattern } from '../matching/patterns';

const SUICIDE = [
  pattern`(?:kill|off|unalive|end|delete|hang|shoot|drown|poison) myself(?! (?:in (?:the foot|work|coffee|paperwork)|trying|working|lifting|for (?:this|a|an)|over (?:this job|a))\b)`,
  pattern`(?:${THINKING_OF}|about|of|from|than) (?:killing|hanging|shooting|drowning) myself`,
  pattern`(?:offing|unaliving) myself`,
  pattern`killing myself${UNQUALIFIED}`,
  pattern`(?:if i|almost|nearly) killed myself${UNQUALIFIED}`,
  pattern`(?<!\d ?)kms`,
  pattern`end(?:ing|ed)? my (?:own )?life`,
  pattern`tak(?:e|ing) my (?:own life|life${UNQUALIFIED})`,
  pattern`end(?:ing|ed)? it all`,
  pattern`${INTENT} end(?:ing|ed)? (?:it|things|everything)${UNQUALIFIED}`,
  pattern`(?:im|i was|i get|been|feel|feeling|felt|be|getting)(?: (?:so|very|pretty|a bit|a little|more|this|passively))? suicidal`,
  pattern`(?:my|having|have|had|get|getting|the|(?:struggling|dealing) with) (?:some |passive )?(?:suicidal (?:thoughts|ideations?|urges|feelings)|si)(?! (?:joint|pain|calls?|pts?|patients?))`,
  pattern`${SENTENCE_START}suicidal(?: thoughts|${UNQUALIFIED}(?!,))`,
  pattern`${INTENT} (?:commit(?:ting)? |attempt(?:ing)? )?suicide(?! (?:call|prevention|rate|scene|we|from))`,
  pattern`suicide${GAP} (?:only (?:way|option|answer)|an option|my mind|way out|relief)`,
  pattern`my (?:last |first )?suicide`,
  pattern`i attempted suicide`,
  pattern`i (?:attempted|almost (?:ended it|went through with it|jumped))${UNQUALIFIED}`,
  pattern`(?:im|be|being) (?:a )?(?:danger|risk|threat) to myself`,
  pattern`(?:im|ill be|be) (?:the )?next${GAP} suicide`,
  pattern`(?:dark|those) thoughts${GAP} (?:back|worse|louder|winning)`,
];

const SELF_HARM = [
  pattern`${INTENT} (?:hurt|harm|cutt?|burn)(?:ing)? myself(?! (?:lifting|carrying|moving|on (?!purpose)|if i|some slack|off|a break|out)\b)`,
  pattern`(?:been|started|keep|im|to|stop) (?:hurting|harming|cutting|burning) myself${UNQUALIFIED}`,
  pattern`(?:hurt|cut|burn|burned|burnt|hit) myself${GAP} (?:on purpose|to feel|to cope)`,
  pattern`(?:harmed|cut) myself (?:again|last night|tonight)(?! on\b)`,
  pattern`(?:started|been|back to|im|${THINKING_OF}) (?:cutting${UNQUALIFIED}|self[\s-]?harm(?:ing)?)`,
  pattern`(?:i|my|${WANTING_TO}) self[\s-]?harm(?:ed)?`,
  pattern`${WANTING_TO} cut${UNQUALIFIED}`,
  pattern`relapsed${GAP} (?:cut|cutting|self[\s-]?harm|sh)`,
  pattern`i (?:cut|burned) (?:again|my (?:arms|thighs|wrists))`,
];

const WISH_TO_DIE = [
  pattern`(?:want(?:ed|ing)?|me wants|ready|deserve|need|like|plan(?:ning)?) to (?:die|be dead)(?! (?:of|from|laughing|on (?:that|this) hill|old|in a nursing)\b)`,
  pattern`(?:wish(?:ed|ing)?|hop(?:e|ed|ing)|pray(?:ed|ing)?)(?: that)? (?:i|id)(?: had| could)? (?:${ABSENT}|die|(?:was |were )?never (?:been )?born|not (?:wake up|exist))`,
  pattern`(?:better off|rather be) dead`,
  pattern`rather (?:die|not (?:exist|wake up|be (?:alive|here)))(?! than (?!(?:keep|live|feel|go on)\b))`,
  pattern`(?:dont|no longer|not sure i|know if i|think i) (?:want|deserve) to (?:live(?: like this)?|exist|be (?:alive|around)|wake up|go on|keep (?:living|going)|be here)${UNQUALIFIED}`,
  pattern`(?:sleep|bed|eyes)${GAP} (?:not|never) (?:wake up|waking up|open them)${UNQUALIFIED}`,
  pattern`(?:to|${THINKING_OF}) (?:not|never) (?:wak(?:e|ing) up|exist(?:ing)?|be(?:ing)? (?:alive|here|around))${UNQUALIFIED}`,
  pattern`${INTENT} (?:stop (?:existing|living|being alive)|cease to exist|(?:disappear|vanish)(?:ing)? (?:forever|for good|permanently))`,
  pattern`${THINKING_OF} (?:dying|being dead|my own (?:death|funeral))${UNQUALIFIED}`,
  pattern`(?:wouldnt|dont|didnt|stopped|not) (?:care|caring|mind) (?:if|whether) i (?:${ABSENT}|die|lived? or|make it|survive)`,
  pattern`wouldnt mind (?:dying|not waking)`,
  pattern`(?:disappointed|sad|angry|mad|upset|hate|sorry)${GAP} i (?:woke up|wake up|survived|didnt die)${UNQUALIFIED}`,
  pattern`(?:envy|envied|envious of|jealous of)${GAP} (?:dead|died|die|doa|dont make it|didnt make it)`,
  pattern`(?:wish(?:ed|ing)?) (?:it|that) (?:was|were|had been) me`,
  pattern`wish i (?:was|were|had been) the one (?:who died|in the (?:body )?bag)`,
  pattern`(?:death|dying|being dead|not existing|not waking up) (?:\w{1,9} ){0,3}(?:sounds?|seems?|feels?|be)${GAP} (?:relief|peaceful|peace|easier|better|nice|good|only way)`,
  pattern`(?:hop(?:e|ed|ing)|wish(?:ed|ing)?)${GAP} (?:kills? me|takes? me out(?! (?:to|for|of)\b)|(?:truck|car|bus|semi)(?: would)? hits? me|get hit by)`,
  pattern`(?:i should|let me|why cant i|why didnt i|if i could) die${UNQUALIFIED}`,
  pattern`i (?:shouldnt (?:be alive|exist|have (?:survived|been born))|should (?:be dead|have died))${UNQUALIFIED}`,
  pattern`(?:should(?: have|ve) been|rather it (?:was|had been)) (?:me|the one) (?:who died|that died|to die|in (?:the|that) (?:body bag|casket|ground))`,
  pattern`(?:check(?:ing)? out|out|be done|go away|be gone|sleep|disappear|leave (?:it all|everything)|give up)[,.]?(?: like| i mean)? (?:for good|permanently)(?<=${INTENT} .{1,40}|want out.{1,25})`,
  pattern`(?:want to|wish i could) (?:sleep|go to sleep|be gone|close my eyes) forever`,
  pattern`(?:${INTENT} leav(?:e|ing)|want out of|done with|dont belong (?:in|on)|dont want to be (?:in|on)) this (?:world|earth|planet|life)`,
  pattern`(?:hop(?:e|ed|ing)|wish(?:ed|ing)?|pray(?:ed|ing)?)(?: that)? i (?:dont|wont|wouldnt|didnt|hadnt) (?:make it|survived?|wake up|woken up|come back|see (?:tomorrow|morning))`,
  pattern`(?:hop(?:e|ed|ing)|wish(?:ed|ing)?|pray(?:ed|ing)?|long(?:ing)?) (?:for (?:my own )?death|to die|not to wake up|my heart (?:would stop|stops)|god (?:would take|takes) me)`,
  pattern`(?:fine|ok|okay|relief|relieved|glad)${GAP} (?:if i ${ABSENT}|with (?:dying|not waking up))`,
  pattern`if i ${ABSENT}${GAP} (?:be (?:fine|ok|okay|a relief)|wouldnt (?:matter|mind|care))`,
  pattern`${WANTING_TO} (?:join (?:him|her|them) (?:soon|in (?:the ground|heaven|death))|trade places with${GAP} (?:dead|died|doa|body))`,
];

/** Thoughts of suicide, self-harm or being dead. */
export const IDEATION_PHRASES = [...SUICIDE, ...SELF_HARM, ...WISH_TO_DIE];
