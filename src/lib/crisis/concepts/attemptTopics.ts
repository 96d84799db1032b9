import { joinAlternatives, joinTerms, pattern } from '../../matching/patterns';
import { FIREARM, UNQUALIFIED, WEEKDAY, WORD } from '../phraseParts';

// The ways in which people name a suicide attempt without the word.

const PLAN_DETAIL = joinTerms('spot, place, date, day, night, method, means, tree, bridge, overpass');

/** Steps toward an attempt. */
export const PREPARATION = joinAlternatives(
  pattern`${joinTerms(pattern`
    (?:picked|chosen?|scouted|settled on)(?: out)? (?:the|a|my|which) ${PLAN_DETAIL}, (?:have|got) the means,
    (?:everything|what) i need to do it, how (?:much|many) ${WORD}{0,3}(?:it would|itd|it) takes?,
    (?:almost|nearly) did it, (?:tonight|today)(?:s| is| (?:might|could|will) be) the (?:night|day),
    (?:came|come) (?:so |this )?close,
    (?:my|the) (?:last|final) (?:entry|goodbye|thing (?:i|ill) (?:ever )?write),
    goodbye,? (?:everyone|all|(?:cruel )?world), before i do something,
    (?:research(?:ed|ing)|googl(?:ed|ing)|look(?:ed|ing) up) (?:methods|ways), (?:my|an) exit plan,
    (?:want|wanted|going|urge) to (?:jump|bleed|swerve)`)}${UNQUALIFIED}`,
  pattern`(?:take|took|hold|hide|hid|lock up) ${WORD}{0,3}my ${FIREARM}s?`,
);

/** "go through with it", "do something permanent". */
const ACTING = joinTerms(pattern`
  (?:go|went|gone|going) through with it, act(?:ed|ing)? on (?:it|them), pull(?:ed|ing)? the trigger,
  (?:got|been|im) (?:so |this |that )?close(?: to the edge)?, how close i (?:came|got|was),
  (?:stepp?|jump)(?:ing)? off, (?:i|could|should|might) jump, finish(?:ed)? the job,
  (?:im|i was) (?:going|about) to do it(?: (?:next )?${WEEKDAY})?, (?:id|would) have done it,
  (?:would|will) do (?:it|the job), (?:guts|nerve|courage) to do it, (?:need|up) the nerve, from doing it,
  (?:afraid|scared) ${WORD}{0,3}ill do it, does it for me, how id go, i might do something,
  (?:do|did|doing) something (?:stupid|permanent|final|drastic|i cant (?:undo|take back))`);

/** "a way out", "make it all stop". */
const ESCAPING = joinTerms(pattern`
  (?<!\bon )(?:a|my|the|one) way out(?: of (?:this|the pain|this pain))?, (?:my|an) exit,
  check(?:ing)? out(?: early)?,
  (?<!how )(?:this|it|it all) ends,
  (?:(?:all|so (?:this|it)) (?:to |could |can |would )?be|want it(?: all)?) over,
  (?:want|need) (?:it|this|everything) to (?:end|stop|go (?:black|dark)),
  make (?:it|it all|everything|the pain) stop, done (?:fighting|trying|pretending), (?:want|need) out,
  (?:only (?:know |see )?one|no other) way, want off (?:this|the) ride, no more pain,
  (?<!the )end(?:ed|ing)? (?:it|things|everything|(?:all )?(?:of )?this|(?:my|the|this) (?:pain|suffering)),
  giv(?:e|ing) up on (?:everything|all of it|being here), time for me to go`);

/** "made my decision", "I have a plan". */
const DECIDING = joinTerms(pattern`
  plann(?:ed|ing) it(?: out)?, how (?:i|ill) go, not a matter of if, made up my mind, (?:made|with) my decision,
  (?:a|the) date (?:circled|picked|set|in mind), (?:set|have|know) (?:the|a|my|which) ${PLAN_DETAIL},
  (?:have|got|made) (?:a|my|the) plan(?!:), how,? (?:and )?(?:where|when)`);

export const EUPHEMISM = joinAlternatives(
  pattern`${joinAlternatives(ACTING, ESCAPING, DECIDING)}${UNQUALIFIED}`,
  'permanent (?:solution|way)',
);

/** Ambiguous terms that refer to suicide only near a strong signal. */
export const VAGUE_ACT = pattern`${joinTerms(pattern`
  (?:do|did|done|doing|try|tried|trying|use|using|about) it(?: myself)?, try(?:ing)? again,
  (?:to|can|could|but|ill|me|before i) (?:go|leave), to (?:rest|stop), lights (?:off|out), leaving,
  let(?:ting)? go, giv(?:e|ing) up, (?:im|be) done, (?:cant|couldnt) stay, (?:hanging|holding) on,
  (?:close|closing|shut) my eyes, (?:to|fall|stay) a?sleep,
  (?:it|this|all|everything|pain|noise)(?: to| would)? (?:stop|ends?), (?:be|its) over, gone,
  go (?:quiet|dark|black|out), do something, follow through, ways?, a plan, my turn`)}${UNQUALIFIED}`;
