import { greatest, sum } from 'd3-array';

import { calculateScale, type Model } from '../../src/lib/crisis/classifier/scorePassage';

/** `isCrisis` is the label of the highest-scoring of `passages`. Each passage is a list of features. */
export interface Example<Feature = string> {
  passages: Feature[][];
  isCrisis: boolean;
  sampleWeight: number;
}

interface Parameter {
  value: number;
  gradient: number;
  squaredGradientSum: number;
}

const ITERATION_COUNT = 200;
const LEARNING_RATE = 2;
/** Sets most weights to 0. A higher value makes the model smaller. */
const L1_PENALTY = 0.23;
const L2_PENALTY = 0.04;

function createParameter(): Parameter {
  return { value: 0, gradient: 0, squaredGradientSum: Number.EPSILON };
}

/** Adds the gradient of one example's logistic loss to `bias` and to the weights of its highest-scoring passage. */
function addGradient({ passages, isCrisis, sampleWeight }: Example<Parameter>, bias: Parameter): void {
  const calculateScore = (weights: Parameter[]): number =>
    bias.value + calculateScale(weights.length) * sum(weights, ({ value }) => value);
  const weights = greatest(passages, calculateScore) ?? [];
  const probability = 1 / (1 + Math.exp(-calculateScore(weights)));
  const error = sampleWeight * (probability - Number(isCrisis));
  bias.gradient += error;
  for (const weight of weights) {
    weight.gradient += error * calculateScale(weights.length);
  }
}

/** Takes one proximal AdaGrad step and resets the gradient. */
function updateParameter(parameter: Parameter, l1Penalty: number, l2Penalty: number): void {
  parameter.squaredGradientSum += parameter.gradient ** 2;
  const stepSize = LEARNING_RATE / Math.sqrt(parameter.squaredGradientSum);
  const unpenalizedValue = parameter.value - stepSize * parameter.gradient;
  const magnitude =
    Math.max(0, Math.abs(unpenalizedValue) - stepSize * l1Penalty) / (1 + stepSize * l2Penalty);
  parameter.value = Math.sign(unpenalizedValue) * magnitude;
  parameter.gradient = 0;
}

/** Fits a logistic regression with an elastic net penalty. Nothing is random, so equal `examples` give equal weights. */
export function fitModel(examples: Example[]): Model {
  const bias = createParameter();
  const parameterByFeature = new Map<string, Parameter>();
  function getParameter(feature: string): Parameter {
    const parameter = parameterByFeature.get(feature) ?? createParameter();
    parameterByFeature.set(feature, parameter);
    return parameter;
  }
  const batch = examples.map((example) => ({
    ...example,
    passages: example.passages.map((features) => features.map(getParameter)),
  }));

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    batch.forEach((example) => addGradient(example, bias));
    parameterByFeature.forEach((parameter) => updateParameter(parameter, L1_PENALTY, L2_PENALTY));
    updateParameter(bias, 0, 0);
  }
  return {
    bias: bias.value,
    weightByFeature: new Map([...parameterByFeature].map(([feature, { value }]) => [feature, value])),
  };
}
