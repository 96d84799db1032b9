import { extractFeatures } from './extractFeatures';
import { type Model, scorePassage } from './scorePassage';
import weights from './weights.json';

/** The operating point, in log-odds. A lower value finds more crisis language and flags more ordinary text. */
const MIN_SCORE = -0.3;

/**
 * Each passage is a chance of a false match, so the threshold rises by this factor times the logarithm of their count.
 * It stops rising at MAX_PASSAGE_COUNT, which is about 12 sentences.
 */
const LENGTH_PENALTY = 0.6;
const MAX_PASSAGE_COUNT = 24;

const MODEL: Model = {
  bias: weights.bias,
  weightByFeature: new Map(
    Object.entries(weights.featuresByWeight).flatMap(([weight, features]) =>
      features.split(' ').map((feature) => [feature, Number(weight)] as const),
    ),
  ),
};

/** Whether any passage of `text` reaches the threshold. `text` is the result of `removeExclusions`. */
export function hasWarningSigns(text: string): boolean {
  const passages = extractFeatures(text);
  const threshold = MIN_SCORE + LENGTH_PENALTY * Math.log(Math.min(passages.length, MAX_PASSAGE_COUNT));
  return passages.some((features) => scorePassage(features, MODEL) >= threshold);
}
