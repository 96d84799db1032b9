import { excludeNextTerms, joinAlternatives, joinTerms, pattern } from '../../matching/patterns';
import { BODY_PART, DELIBERATELY, WORD } from '../phraseParts';

/** An infinitive states an urge or a plan, and not an accident: "to hurt myself". */
const INJURY = pattern`(?<!\bto )${joinTerms(
  'hurt, cut, burned, burnt, hit, scratched, stabbed, sliced, scalded, bruised',
)} (?:myself|my ${BODY_PART})(?: up)?(?: pretty)?(?: good| bad)?`;

/** "lifting", "while slicing". The excluded words give a motive, a method or a time. */
const ACTIVITY = pattern`(?: while)?${excludeNextTerms(`
  thinking, hoping, wishing, wanting, knowing, feeling, crying, sitting, lying, using, during, following,
  starting, morning, evening, [a-z]{2,5}thing, trying to (?:feel|cope|die|kill|end|make it)`)} [a-z]{2,12}ing`;

/** "on a fence". The excluded words give a body part, a place or a time. */
const HAZARDOUS_OBJECT = pattern` on (?:an?|the|some)${excludeNextTerms(
  `${WORD}?(?:${BODY_PART}s?|floor|night|day|shift|break), inside, way, drive, weekend, anniversary, rig, truck`,
)} \w{1,12}`;

const DELIBERATE = joinAlternatives(DELIBERATELY, '(?:not|wasnt) an accident');

/** "cut myself shaving", unless nearby words say that it was deliberate. */
export const ACCIDENTAL_INJURY = pattern`${joinAlternatives(
  `accidentally ${INJURY}`,
  `${INJURY}(?:${ACTIVITY}|${HAZARDOUS_OBJECT}| by accident)`,
)}\b(?<!${DELIBERATE}.{1,60})(?!.{1,60}${DELIBERATE})`;
