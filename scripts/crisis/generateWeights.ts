// Fits the crisis classifier to the committed fixtures. Usage: npm run generate:crisis-weights
import { writeFileSync } from 'node:fs';

import { rollups, sort } from 'd3-array';

import { type Example, fitModel } from './fitModel';
import { extractFeatures } from '../../src/lib/crisis/classifier/extractFeatures';
import type { Model } from '../../src/lib/crisis/classifier/scorePassage';
import { removeExclusions } from '../../src/lib/crisis/exclusions/removeExclusions';
import { hasIdentification } from '../../src/lib/crisis/identificationPhrases';
import { normalizeStatement } from '../../src/lib/crisis/normalizeStatement';
import { type EvaluationRow, FIXTURE_DIRECTORY, readRows } from '../../test/evaluation/readRows';

const OUTPUT_PATH = 'src/lib/crisis/classifier/weights.json';

/** How many times each row of a fixture counts. The scanner's call notes have no `is_crisis` field, so they are clean. */
const SAMPLE_WEIGHT_BY_FILE_NAME = {
  'crisis_language.jsonl': 1,
  'crisis_training.jsonl': 1,
  'journal_entries.jsonl': 3,
  'identifiers.jsonl': 1,
};

/** A crisis row needs only one passage that matches, while each passage of a clean row must not match. */
function buildExamples(
  { text, is_crisis: isCrisis = false }: EvaluationRow,
  sampleWeight: number,
): Example[] {
  const statement = normalizeStatement(text);
  // Such a row is mostly about a patient, so it would give crisis weights to the words of call notes.
  if (isCrisis && hasIdentification(statement)) {
    return [];
  }
  const passages = extractFeatures(removeExclusions(statement));
  return isCrisis
    ? [{ passages, isCrisis, sampleWeight }]
    : passages.map((passage) => ({ passages: [passage], isCrisis, sampleWeight }));
}

/** Groups the features by their weight to the nearest 0.5, in descending order, and omits those of weight 0. */
function serializeModel({ bias, weightByFeature }: Model): string {
  const groups = rollups(
    sort(weightByFeature, ([, weight]) => -weight),
    (entries) => sort(entries.map(([feature]) => feature)).join(' '),
    ([, weight]) => (Math.round(2 * weight) / 2).toFixed(1),
  );
  const featuresByWeight = Object.fromEntries(groups.filter(([weight]) => Number(weight) !== 0));
  return `${JSON.stringify({ bias: Number(bias.toFixed(1)), featuresByWeight }, null, 2)}\n`;
}

const examples = Object.entries(SAMPLE_WEIGHT_BY_FILE_NAME).flatMap(([fileName, sampleWeight]) =>
  readRows(FIXTURE_DIRECTORY, fileName).flatMap((row) => buildExamples(row, sampleWeight)),
);
writeFileSync(OUTPUT_PATH, serializeModel(fitModel(examples)));
