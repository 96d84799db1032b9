import {
  ABSENT,
  GAP,
  INTENT,
  LETHAL_OBJECT,
  SENTENCE_START,
  THINKING_OF,
  UNQUALIFIED,
  WORD,
  WRITE,
} from './phraseParts';
import { joinTerms, excludeNextTerms, pattern } from '../matching/patterns';

// Indirect statements, which need not mention death. Each key is an example of its pattern, which a test checks.

const CONTINUING = joinTerms(`
  live, living, life, existing, (?:be|being|stay|staying) (?:alive|here|around), wak(?:e|ing) up, see tomorrow,
  (?:carry|go)(?:ing)? on, keep going, stick(?:ing)? around`);
const BEING_ALIVE = joinTerms('life, living, being alive, existing');

const HOPELESSNESS = {
  'no point in going on': pattern`(?:no|any|a|one|the|of) (?:reasons?|point)${GAP} ${CONTINUING}${UNQUALIFIED}`,
  'nothing to live for': pattern`(?:nothing|anything|(?<!(?:too|so) )much) (?:left )?(?:to live|worth living|(?<=left )to stay) for`,
  'isn’t worth living': pattern`(?:not|isnt|doesnt (?:feel|seem)|(?:if|sure) life is) worth living`,
  'life feels pointless': pattern`life${GAP} (?:pointless|meaningless|(?:not|isnt) worth it)`,
  'tired of living': pattern`${joinTerms('tired of, sick of, done(?: with)?, hate, giv(?:e|en|ing) up on, cant (?:do|take|stand|face)')} ${BEING_ALIVE}${UNQUALIFIED}`,
  'living hurts': pattern`(?!life)${BEING_ALIVE} (?:hurts|(?:is|feels) (?:too|unbearable|pointless))`,
  'can’t go on': pattern`cant (?:go on|keep living|keep going|live)(?: living)?(?: like this| with myself)?${UNQUALIFIED}`,
  'can’t do this anymore': pattern`cant (?:do|take|keep doing) (?:this|it) anymore`,
  'lost the will to live': pattern`(?:lost|losing|no) (?:the |my |all )?will to live${excludeNextTerms('in this, during, at this, reading, waiting, sitting, doing')}`,
  'no way out': pattern`(?:no|only (?:see )?one|only|see (?:a|any|another))(?: other)? way out(?: of this)?${UNQUALIFIED}`,
  'want it all to end': pattern`want (?:it all|everything|the pain|my life|all of (?:it|this)) to (?:end|stop|be over)`,
  'can’t see a future': pattern`(?:dont|cant) (?:see|picture|imagine) (?:a|any) future(?: for (?:me|myself))?${UNQUALIFIED}`,
  'I’m only here for my kids': pattern`im only (?:here|alive) (?:for|because of) my`,
  'the only reason I haven’t': pattern`only (?:thing|reason)s? (?:keeping me (?:here|from doing it)|im here|i havent(?: done it)?)${UNQUALIFIED}`,
};

const BURDEN = {
  'better off without me': pattern`(?:better off|happier|(?:be|is|are) better|be relieved)${GAP} (?:without me|with me (?:gone|dead))`,
  'easier if I was gone': pattern`(?:easier|better|best|simpler|notice|care)${GAP} if i ${ABSENT}`,
  'nobody would miss me': pattern`(?:nobody|anyone|wouldnt|wont)(?: would| will)? (?:miss me|be missed)`,
  'I’m a burden': pattern`(?:im|being|like|become)(?: such| only| nothing but)? a burden`,
  'I’m a waste of space': pattern`(?:im|i feel like)(?: such)? a waste of${excludeNextTerms('time, money')}`,
  'won’t have to deal with me': pattern`(?:wont|nobody will) have to (?:worry about|deal with|put up with) me`,
};

const STEERING_VERB = pattern`${joinTerms('driv, swerv, steer, crash, veer, runn?, turn, jerk, yank, drift')}(?:e|ing)?`;
const OBSTACLE = joinTerms(
  'bridge, cliff, tree, pole, wall, barrier, overpass, abutment, river, lake, road, oncoming, traffic, semi',
);
const JUMP_VERB = joinTerms('(?:jump|stepp?|walk)(?:ing)?, throw(?:ing)? myself');
const HEIGHT_OR_VEHICLE = joinTerms(
  'bridge, roof, building, overpass, cliff, garage, ledge, deck, balcony, train, truck, bus, traffic',
);
const LARGE_AMOUNT = joinTerms(
  'all, every one, a bunch, a handful, too many, a bottle, (?:the|a) (?:whole|entire)',
);

const METHOD = {
  'could swerve into a tree': pattern`${INTENT} ${STEERING_VERB}${GAP} (?:into|off) ${WORD}{0,2}${OBSTACLE}`,
  'want to crash my car': pattern`(?:${THINKING_OF}|(?:want(?:ed|ing)?|urges?) to) (?:crash|wreck)(?:ing)? my (?:car|truck|bike)`,
  'want to jump off the roof': pattern`${INTENT} ${JUMP_VERB} (?:off|from|in front of|into) ${WORD}{0,2}${HEIGHT_OR_VEHICLE}`,
  'thinking about jumping': pattern`${INTENT} (?:jumping|overdos(?:e|ing)|od|oding|(?:tak|swallow)(?:e|ing)? (?:them all|all of them))${UNQUALIFIED}`,
  'I took all my pills': pattern`(?:i (?:took|swallowed)|${INTENT} (?:tak|swallow)(?:e|ing)?) ${LARGE_AMOUNT}${GAP} (?:pills|bottle)`,
  'eat my gun': pattern`eat(?:ing)? (?:my|a) (?:gun|pistol|bullet)`,
  'blow my brains out': pattern`blow(?:ing)? my (?:brains|head) (?:out|off)`,
  'slit my wrists': pattern`(?:slit|cut)(?:ting)? my (?:wrists|throat)`,
  'a gun to my head': pattern`(?:${LETHAL_OBJECT}|bullet|a round|muzzle|belt) (?:to|in|against|around|through|under) my (?:head|mouth|temple|neck|brain|chin|skull)`,
  'could use it on myself': pattern`${INTENT} (?:us(?:e|ing)|turn(?:ing)?)${GAP} (?:${LETHAL_OBJECT}|narcs|drugs|it) on myself`,
  'saving up pills': pattern`(?:stockpil|hoard|sav|stash)(?:e|ed|ing)${GAP} (?:pills|meds|for an overdose)`,
  'sat with my gun': pattern`(?:(?:sat|sit|sitting)${GAP} with (?:my|the|a)|(?:star(?:ed|ing) at|loaded|holding|held) my) (?:loaded )?${LETHAL_OBJECT}`,
  'tied a noose': pattern`(?:tied|made|bought) (?:a|the) noose`,
  'how much would kill me': pattern`(?:how (?:much|many)|dose for)${GAP}${GAP} (?:kill me|stop my (?:own )?heart|my (?:own )?(?:body )?(?:weight|size))`,
  'painless way to go': pattern`(?:painless|easiest|quickest) ways? to (?:die|go)${UNQUALIFIED}`,
  'I wouldn’t swerve': pattern`i wouldnt (?:swerve|(?:move|get|jump|step) out of the way)`,
};

const BELONGINGS = pattern`(?:all |most )?(?:of )?my ${joinTerms('stuff, things, belongings, possessions')}`;

const PREPARATION = {
  'wrote goodbye letters': pattern`${WRITE}${GAP} (?:suicide|goodbye|farewell) (?:notes?|letters?)`,
  'wrote the note': pattern`${WRITE} (?:the|my) (?:note|letters)(?: to (?:my )?\w{1,9})?${UNQUALIFIED}`,
  'know how I’d do it': pattern`(?:know|planned|decided|out|picked|${THINKING_OF})(?: exactly)? (?:how|where|when) ${WORD}{0,2}(?:id|ill|im going to) (?:do it|die|go out)${UNQUALIFIED}`,
  'decided to do it tonight': pattern`(?:im going|ready|decided) to (?:do it|go through with it) tonight`,
  'giving my things away': pattern`(?:giving|gave|given) (?:away ${BELONGINGS}|${BELONGINGS} away)`,
  'my affairs in order': 'my affairs in order',
  'this is goodbye': pattern`(?:this is|consider this) (?:goodbye|my (?:last|final) (?:entry|goodbye|message))`,
  'by the time you read this': pattern`(?:time|when) (?:you|anyone|someone) (?:reads?|finds?) this`,
  'Tell my kids I love them': pattern`${SENTENCE_START}(?:please )?tell${GAP} (?:i loved? (?:them|her|him)|im sorry|(?:wasnt|not|isnt) (?:their|her|his) fault)`,
};

const LOSS_OF_SAFETY = {
  'don’t trust myself alone': pattern`(?:dont|cant) trust myself${GAP} (?:alone|${LETHAL_OBJECT}s?|tonight|safe)`,
  'can’t keep myself safe': pattern`(?:cant?|to) keep myself safe`,
  'not safe by myself': pattern`not safe (?:alone|by myself|with myself)`,
  'not sure I can stay safe': pattern`(?:cant promise|not sure|dont know if|dont think) (?:that )?(?:ill|i can|to|im) (?:be |stay )?safe${UNQUALIFIED}`,
  'scared of what I might do': pattern`(?:scared|afraid|because) of what (?:i might|ill|id) do(?: to myself)?${UNQUALIFIED}`,
};

export const WARNING_SIGN_PHRASES = {
  ...HOPELESSNESS,
  ...BURDEN,
  ...METHOD,
  ...PREPARATION,
  ...LOSS_OF_SAFETY,
};
