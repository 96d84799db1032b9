import { joinTerms, pattern } from '../../matching/patterns';
import { WORD } from '../phraseParts';

// Words that give a topic in the same sentence an ordinary explanation.

/** Laughter, and the stock forms of hyperbole. */
export const HUMOR = joinTerms(pattern`
  lol, lmao, haha, jk, ugh, omg, apparently, perish, im deceased, rip, pass away, (?:kill|shoot) me now,
  (?<=^|, |please )bury me, (?:end|death) of me, one more ${WORD}{1,4}(?:i|im|ill), if i have to, swallow me`);

export const WILL_TO_LIVE = joinTerms(pattern`
  (?<!(?:if|sure|think|where|whether|say) )(?:i|me) want to (?:live|be (?:alive|around)), love being alive,
  (?:glad|happy|grateful|thankful|lucky|good) (?:to be|im) (?:alive|here), die (?:old|at [89]\d),
  (?:decades|long time) from now, not (?:with|of) (?:life|living|being alive), (?:lot|much|plenty) to live for`);
