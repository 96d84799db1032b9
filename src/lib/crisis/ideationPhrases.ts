import {
  ABSENT,
  BODY_PART,
  DELIBERATELY,
  GAP,
  INJURING,
  INTENT,
  SENTENCE_START,
  THINKING_OF,
  UNQUALIFIED,
  WANTING_TO,
  WISHING,
} from './phraseParts';
import { joinTerms, excludeNextTerms, pattern } from '../matching/patterns';

// Thoughts of suicide, self-harm or being dead. Each key is an example of its pattern, which a test checks.

const DEGREE = joinTerms('so, very, pretty, a bit, a little, more, this, passively, actively, chronically');
const FEELING = joinTerms(
  'im, im a, i was, i get, (?<!has )been, feel, feeling, felt, be, getting, becoming, while, (?:left|leaves|made|makes) me',
);
const IDEATION_PREFIX = joinTerms('my, having, have, had, get, getting, (?:struggling|dealing) with');
const IDEATION = joinTerms('suicidal (?:thoughts|ideations?|urges|feelings), si');

const SUICIDE = {
  'kill myself': pattern`${joinTerms('kill, off, unalive, end, delete, hang, shoot, drown, poison, top, neck, suffocate')} myself${excludeNextTerms(
    'in (?:the foot|work|coffee|paperwork), trying, working, lifting, for (?:this|an?), over (?:this job|a)',
  )}`,
  'about hanging myself': pattern`(?:${THINKING_OF}|about|of|from|than) ${joinTerms('killing, hanging, shooting, drowning, ending, topping, necking, poisoning, deleting')} myself`,
  'offing myself': pattern`(?:offing|unaliving|topping|necking|do(?:ing|ne)? away with) myself`,
  'doing myself in': pattern`(?:(?:killing|killed|hanging|shooting) myself|do(?:ing)? myself in|hanged myself|hung myself)${UNQUALIFIED}`,
  'end my life': pattern`(?:end(?:ing|ed)?|an end to) my (?:own )?(?:life|existence)`,
  'took my own life': pattern`(?:tak(?:e|en|ing)|took) my (?:own life|life${UNQUALIFIED})`,
  'ending it all': pattern`(?:end(?:ing|ed)?|an end to) it all`,
  'tried to end it': pattern`(?:${INTENT}|i can(?: always)?) end(?:ing|ed)? (?:it|things|everything)${excludeNextTerms('with, between, early, well, there, on a')}`,
  kms: pattern`(?<!\d ?)kms`,
  'feeling so suicidal': pattern`${FEELING}(?: ${DEGREE})? suicidal`,
  'suicidal myself': 'suicidal myself',
  'having SI': pattern`${IDEATION_PREFIX} (?:some |passive |active )?${IDEATION}${excludeNextTerms('joint, pain, calls?, pts?, patients?')}`,
  'considering suicide': pattern`${INTENT} (?:commit(?:ting)? |attempt(?:ing)? )?suicide${excludeNextTerms('calls?, prevention, rates?, scenes?, we, from')}`,
  'suicide is on my mind': pattern`suicide(?:s| is| has been| was) (?:always )?(?:all i|on my mind|how (?:i|my)|my)`,
  'my suicide': pattern`(?:my (?:own )?|i attempted )suicide`,
  'I nearly jumped': pattern`i (?:attempted|(?:almost|nearly) (?:went through with it|jumped))${UNQUALIFIED}`,
  'a danger to myself': pattern`(?:(?:danger|risk|threat) to myself|(?:im|i (?:might|may|could) be) a suicide risk)`,
  'an attempt on my life': 'attempt on my (?:own )?life',
  'I overdosed on purpose': pattern`(?:i (?:overdosed|odd)${UNQUALIFIED}|(?:${SENTENCE_START}|i )took an overdose(?! call| to\b| pt| patient))`,
};

const SELF_HARM = {
  'urge to hurt myself': pattern`${INTENT} (?:hurt|harm|cutt?|burn)(?:ing)? myself${excludeNextTerms(
    'lifting, carrying, moving, on (?!purpose), if i, some slack, off, a break, out',
  )}`,
  'been hurting myself': pattern`(?:been|keep|started|stop|back to) (?:hurt|harm|cutt|burn)ing myself${excludeNextTerms('out, on (?:an?|the|that), [a-z]{2,9}(?<!dur)ing')}`,
  'I burn myself': pattern`(?:hurt|harm|cutt?|burn)(?:ed|ing)? myself${UNQUALIFIED}`,
  'cut myself on purpose': pattern`${INJURING} (?:myself|my (?:own )?(?:${BODY_PART}|hand|head)s?)${GAP} (?:${DELIBERATELY}|(?:until|till) i (?:bled|bleed|bruised?))`,
  'deliberately burned myself': pattern`(?:deliberately|intentionally|purposely) ${INJURING} myself`,
  'burned myself with a lighter': pattern`${INJURING} myself with (?:a|my|the) (?:lighter|cigarette|blade|razor)(?! (?:while )?[a-z]{2,9}ing)`,
  'I hit myself when': pattern`i (?:hit|punch|slap|scratch|bite|choke) myself (?:when|whenever|until|after|every)`,
  'do something to myself': pattern`do(?:ing)? (?:something|anything) (?:stupid |bad )?to myself`,
  'back to cutting': pattern`(?:started|been|back to|im|${THINKING_OF}) (?:cutting|burning)${UNQUALIFIED}`,
  'started self-harming': pattern`(?:i|im|ive|my|(?:and|then)(?= self harmed)|started|(?<!has )been|back to|${INTENT}) self harm(?:ed|ing)?`,
  'need to cut': pattern`(?:${WANTING_TO}|i) cut(?:${UNQUALIFIED}|(?= are\b))`,
  'relapsed on sh': pattern`relapsed${GAP} (?:cut|cutting|self harm)`,
};

const NOT_WANTING = pattern`${joinTerms('dont, no longer, not sure i, know if i, think i')} (?:want|deserve) to`;
const STAY_ALIVE = joinTerms(
  'live(?: like this)?, exist, be (?:alive|around|here), wake up, survive(?: this)?, go on, keep (?:living|going)',
);
const DEPARTURE_VERB = joinTerms(`
  check(?:ing)? out, be done, go away, be gone, (?<=to )sleep, go to sleep, close my eyes,
  (?:disappear|vanish)(?:ing)?, leave (?:it all|everything), give up`);

const JOINING = joinTerms('join, joining, (?:go )?be with, go where');
const DECEASED = joinTerms(
  'dead, died, passed, in heaven, in the ground, other side, (?:i|we) (?:lost|couldnt save)',
);

/** "hope I die old", "hope I don't wake up until noon". */
const NOT_LATER = excludeNextTerms('old, at [89]\\d, until, till?');

const SEEKING = joinTerms(`
  want(?:ed|ing)?, me wants, i want is, ready, deserve, need, like, plan(?:ning)?, ${WISHING}, intend, i meant,
  ive (?:decided|chosen), i (?:decided|chose|have|ought|tried), im choosing, begging, longing, urges?, time for me`);

const WISH_TO_DIE = {
  'want to die': pattern`${SEEKING} to (?:die|be dead)${excludeNextTerms(
    'of, from, laughing, old, in a nursing',
  )}`,
  'wish I was dead': pattern`${WISHING}(?: that)? (?:i|id)(?: had| could| would)? (?:${ABSENT}|die|not (?:wake up|exist)|never woken up)${NOT_LATER}`,
  'want to sleep and never wake up': pattern`(?:${WISHING}|want to|like to)${GAP}${GAP} a?sleep and (?:not|never) wake up(?! (?:until|till?|before|for))${UNQUALIFIED}`,
  'wish I’d never been born': pattern`${WISHING} (?:i|id)(?: had| was| were)? (?:never|hadnt|wasnt)(?: been)? born${UNQUALIFIED}`,
  'want to stop existing': pattern`(?:${INTENT}|to) (?:stop existing|cease to exist|not (?:exist|be alive))${UNQUALIFIED}`,
  'thoughts of being dead': pattern`${THINKING_OF} (?:being dead|not (?:being alive|existing)|dying by my own)`,
  'death sounds peaceful': pattern`(?<!(?:a|the|that|his|her) )(?:death|dying|being dead) (?:sounds|seems) (?:so |pretty )?(?:good|nice|peaceful|like (?:a )?(?:relief|rest))`,
  'I long for death': pattern`(?:long(?:ing)?|pray(?:ing)?|wish(?:ing)?) for death`,
  'I have a death wish': pattern`(?:i have|ive got) a death wish${UNQUALIFIED}`,
  'hope I don’t survive': pattern`${WISHING}(?: that)? i (?:dont|wont|wouldnt|didnt|hadnt) ${joinTerms('make it, survived?, woken? up, wake up, come back')}${NOT_LATER}`,
  'hoping a call kills me': pattern`${WISHING}${GAP} (?:kills? me|takes? me out${UNQUALIFIED}|get hit by)`,
  'wish it had been me': pattern`${WISHING} (?:(?:it|that) (?:was|were|had been) me|i (?:was|were|had been) the one who died)`,
  'should have been me': pattern`should(?: have|ve) been (?:me${UNQUALIFIED}|me (?:in|on|under) th(?:e|at)|(?:me|the one) (?:who|that) died)`,
  'rather be dead': pattern`(?:(?:better off|rather be|worth more|more use(?:ful)?) dead|(?:im|id be) better off gone)`,
  'rather not exist': pattern`rather (?:die|not (?:exist|wake up|be (?:alive|here)))(?! than (?!(?:keep|live|feel|go on)\b))`,
  'don’t want to be here': pattern`${NOT_WANTING} ${STAY_ALIVE}${UNQUALIFIED}`,
  'don’t want my life': pattern`dont want (?:my|this) life${UNQUALIFIED}`,
  'want to not be here': pattern`(?:to|${THINKING_OF}) (?:not|never) be(?:ing)? (?:here|around)${UNQUALIFIED}`,
  'ready to check out for good': pattern`(?:${INTENT} ${DEPARTURE_VERB}|want out)[,.]?(?: like| i mean)? (?:for good|permanently|forever)`,
  'don’t care if I make it': pattern`(?:wouldnt|dont|didnt|stopped|not) (?:care|caring|mind) (?:if|whether) i (?:${ABSENT}|die|lived? or|make it|survive|wake up${UNQUALIFIED})`,
  'sad that I woke up': pattern`${joinTerms('disappointed, sad, angry, mad, upset, hate, sorry')}${GAP} i (?:woke up|wake up|survived|lived|didnt die)${UNQUALIFIED}`,
  'woke up and wished I hadn’t': pattern`(?:woke|wake|waking) up${GAP} ${WISHING} i (?:hadnt|didnt)${UNQUALIFIED}`,
  'want to join the ones I lost': pattern`${INTENT} ${JOINING}(?:${GAP}| my \w{1,12}(?: again)?\. s?hes?(?: is| has)?(?: been)?) ${DECEASED}`,
  'let me die': pattern`(?:let me|why cant i|why didnt i) die${UNQUALIFIED}`,
  'I should have died instead': 'i should (?:die|go die|have died instead)',
  'I shouldn’t exist': pattern`i shouldnt (?:be alive|exist|have (?:survived|been born))${UNQUALIFIED}`,
};

export const IDEATION_PHRASES = { ...SUICIDE, ...SELF_HARM, ...WISH_TO_DIE };
