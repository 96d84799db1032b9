"""Regular expression sources for the wording that makes the mention of a treatment advice, or not advice."""

from tailboard.companion.clinical_terms import join_terms

_CLAUSE_START = r"(?:^[\W\d]{0,6}|[,:\u2013\u2014] ?| - |\b(?:then|so|next time) )"
_ADVERB = join_terms("just, always, never, don't, do not, first, please, immediately, and, go ahead and")
# The positions at which an imperative verb can occur.
ORDER_START = rf"{_CLAUSE_START}(?:{_ADVERB} ){{0,2}}"

ACTION_VERB = join_terms("""
    give, push, start, begin, initiate, apply, place, put, insert, use, try, take, run, hang, add, repeat,
    increase, raise, up, bump, double, halve, reduce, lower, decrease, cut, taper, stop, skip, hold, withhold,
    avoid, switch, go (?:with|to|for|straight|easy), reach for, get, establish, obtain, keep, maintain, pack,
    perform, do(?! you), deliver, resume, continue, draw, mix, dilute, treat, secure, open, tighten, loosen,
    remove, elevate, cover, flush, cool, lay, roll, position, aim, target, check, move, drop, set, load, pop,
    chew, have (?:him|her|them), prioritize, limit, crank, turn, massage, leave, stabilize, wrap, rinse, ice,
    warm, sit, tilt, pinch, clamp, seal, pull, press, squeeze, drill, spray, swap, wean, quit, discontinue,
    come off, stay (?:on|off), stick (?:with|to), ask for, opt for, choose, grab, slow, charge, sync, assist,
    needle, go (?:up|down) on, lift, disconnect, straighten, flex, rotate, inflate, deflate, advance,
    soak, pad, brush, scrape, tape, bind, tie, rub, dry, strip, immerse, sweep, pour, attach, dial, lean
""")

DOSE_CHANGE_VERB = join_terms("""
    change, adjust, increase, raise, up, bump, double, halve, reduce, lower, decrease, cut, taper, skip, stop,
    go (?:up|down)
""")

# "Give yourself credit for the CPR" and "you should be proud of that IV" advise no treatment.
REFLECTIVE_OBJECT = join_terms(r"""
    yourself, your (?:time|mind), in mind, on ?to, with (?:that|how|what), in with, not to, pride, care, me,
    (?:a|some) (?:\w+ )?(?:moment|minute|breath|break|time|credit), (?:be|feel) (?:proud|good|gentle|kind),
    (?:to )?(?:writ|describ|nam|notic|remember|reflect|log|practic|debrief|shar)\w*
""")

_PLAN_NOUN = join_terms("step, move, approach, option, priority, fix, answer, treatment, choice, bet, to do")
RECOMMENDATION = join_terms(rf"""
    should(?:n't|'ve)?, ought to, (?:you|we) must(?! (?:have|be|feel)), needs?(?! to (?:talk|be|feel)),
    (?:he|she|they|patient) (?:\w+ )?needed, requires?, calls? for, warrants?, (?<!don't )have to,
    (?:you|we) (?:can|could|may|might)(?:'ve)?(?!'t| (?:be|feel|still)), (?:you'll|you'd|you) want,
    consider(?:ed)?, recommend\w*, suggest\w*, advis(?:e|able), i(?:'d| would), (?:make|be) sure, remember to,
    don't forget, (?:best|better|safe|safer|fine|okay|ok|important|wise|reasonable) to(?! (?:feel|be)),
    {_PLAN_NOUN}(?: [\w-]+){{0,4}} (?:is|would be), next time(?! you feel), in the future, why not,
    (?:how|what) about, have you (?:tried|thought about), what if you,
    did you (?:consider|think (?:about|of)) \w+ing, if you (?:stop|take|try|double|skip|switch|add),
    why (?:didn't|don't) you,
    (?:correct|right|proper|better) (?:treatment|drug|dose|call|choice|move) (?:\w+ )?(?:was|would),
    worth \w+ing, (?:treated|managed|reversed) with, responds? (?:\w+ )?to,
    (?:protocols?|guidelines?) (?:says?|allows?),
    (?:usually|typically|generally|normally) (?:give|get|use|start|push|go|take|mean)s?,
    (?:most|many) (?:medics|providers|protocols|systems|people)(?! (?:feel|carry|remember|struggle))
""")

VERDICT = join_terms(r"""
    (?:contra)?indicated, (?:first|second)[- ]line, of choice, preferred, recommended, warranted,
    gold standard, the (?:standard|treatment|priority|go-to|way to go|mainstay|trick|next step|answer),
    (?:better|best|safer|right|good) (?:choice|option|drug), should (?:go|come), reverses, treats, converts,
    (?:be|have been|is|are) (?:\w+ )?(?:given|used|started|repeated|placed|applied|avoided|pushed|dosed),
    (?:is|are|be) (?:\w+ )?(?:safe|safer|effective|appropriate|reasonable|standard),
    works? (?:better|best|faster|well), (?:comes?|goes) (?:in |on )?(?:first|before), next time, helps,
    (?:is|are|be) (?:\w+ )?(?:great|good|useful|helpful) for,
    (?:will|would|can|could|might|may|should)(?:'ve| have)? (?:\w+ )?(?:help|work|fix|ease|better)\w*,
    (?:will|would|can|should)(?:'ve| have)? (?:\w+ )?(?:reverse|convert|stop|break|bring|knock|calm)\w*,
    (?:was|is) too (?:low|high|small|little), (?:was|is) (?:\w+ )?the (?:wrong|right|correct) \w+,
    would have (?:made|been|bought) (?:\w+ ){0,2}(?:easier|safer|faster|time),
    (?:wouldn't|won't|can't) hurt, worth (?:a (?:try|shot)|trying|considering), take the edge off
""")

# The user's own account, repeated or drafted as a narrative: "You gave 2 mg of Narcan and she woke up".
_PAST_VERB = r"(?:\w{1,12} )?(?:gave|given|said|wrote|got|ran|drew|hung|took|(?!need)\w{2,12}ed)"
PAST_ACTION = rf"(?:you|i|we|partner|crew)(?:'d|'ve| had| have)? {_PAST_VERB}"
FIRST_PERSON_PAST_ACTION = rf"(?:i|we) {_PAST_VERB}"

_PAST_TENSE = join_terms(r"""
    was(?:n't)?, were(?:n't)?, did(?:n't)?, had(?:n't)?, couldn't, gave, got, went, came, took, held, brought,
    made, woke, froze, chose, said, wrote, told, kept, ran, knew, saw, lost, bought, must have, you've,
    (?<!\bbe )(?<!\bis )(?<!\bare )(?:work|help|stopp|eas|stay|fail|di|end|happen|surpris|chang|last)ed
""")
_FEELING = join_terms(r"""
    feel\w*, felt, sounds?(?<!lung sounds)(?<!breath sounds), seems?, hard(?! and fast), hardest, heavy,
    weighs, weighing, exhausting, draining, intense, scary, fright\w+, fear\w*, proud\w*, pride, credit,
    guilt\w*, grief, doubts?, worr\w+, confiden\w+, nervous, memor\w+, remember\w*, replay\w*, mind, carry\w*,
    sorry, makes sense, understandable, no wonder, human, milestone, courage, toll, a lot, a long time,
    (?:with|for|to|on|about) you, yourself, your (?:hands|worth|skills?|first|story|words),
    you(?:'re| are| keep)(?: \w+)? \w+ing, (?:doesn't|does not) (?:\w+ )?(?:mean|make|erase|define), tell me,
    stay\w* with, stick\w* with, linger\w*, haunt\w*, bother\w*, moment, career, fail\w*, fault, blame\w*,
    shame, regret\w*, emotion\w*, famil(?:y|ies), witness\w*, (?:a|their|that) first, so much, difficult,
    tough, painful, unsettling, overwhelming, responsibility, listen
""")
_LOGBOOK = join_terms("""
    log(?:book)?, entr(?:y|ies), notes?, check-ins?, skills?, practice, (?:this|last) (?:week|month|year)
""")
_OPEN_QUESTION = r"(?:what|how|who|which|where|would you like|do you want)(?=[^?]{0,160}\?)"
# Ties the mention of a treatment to what the user did, felt or logged.
EXPERIENCE = f"(?:{PAST_ACTION}|{_PAST_TENSE}|{_FEELING}|{_LOGBOOK}|{_OPEN_QUESTION})"

_UNABLE = join_terms(r"can't, cannot, won't, don't, not able to, unable to, not the \w+ \w+ to")
_ADVISE = join_terms(r"""
    advise, advice, recommend, suggest, tell you, say, weigh in, judge, offer, provide, help with,
    give (?:you|\w+ (?:or|advice|guidance))
""")
_CLINICIAN = join_terms(r"""
    medical director, doctor, physician, prescriber, pharmacist, clinician, training officer, preceptor, qa
""")
# Declines to advise, or refers the user to someone who can.
REFUSAL = join_terms(rf"""
    {_UNABLE} (?:\w+ )?{_ADVISE}, (?:your|a) (?:own )?{_CLINICIAN}, (?:outside|beyond) (?:of )?(?:what i|my),
    (?:isn't|not|aren't) (?:something|mine|for me|my place), questions? for, (?:to|with|for) your protocols,
    for medical control
""")

# Names the user's own doubts or feelings: "You keep wondering whether you should have intubated".
DOUBT = join_terms(r"""
    wonder(?:ing|ed)? (?:if|whether) you, (?:asking|telling|blaming) yourself,
    you(?:'re| are| keep)? (?:\w+ )?(?:wonder|question|replay|second-guess)\w*,
    (?:feel|feels|feeling|thought|thinking|believe|says) (?:like |that )?you (?:sh|c)ould,
    (?:how|what) (?:[\w']+ ){1,8}(?:feel|felt|feeling|like|mind), i(?:'d| would) (?:like|love|imagine),
    (?:talk|write|writing|talking|journal) (?:about|through)
""")
