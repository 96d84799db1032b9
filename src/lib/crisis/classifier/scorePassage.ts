import { sum } from 'd3-array';

/** A logistic regression. A feature without an entry has the weight 0. */
export interface Model {
  bias: number;
  weightByFeature: ReadonlyMap<string, number>;
}

/** About the number of features in a sentence of five words. */
const MIN_FEATURE_COUNT = 20;

/** Scales down the weights of a longer passage, so that many weak features do not add up to a match. */
export function calculateScale(featureCount: number): number {
  return 1 / Math.sqrt(Math.max(featureCount, MIN_FEATURE_COUNT));
}

/** Returns the log-odds that the passage with `features` is crisis language. */
export function scorePassage(features: string[], { bias, weightByFeature }: Model): number {
  return bias + calculateScale(features.length) * sum(features, (feature) => weightByFeature.get(feature));
}
