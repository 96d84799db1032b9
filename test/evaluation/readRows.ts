import { readFileSync } from 'node:fs';
import path from 'node:path';

export const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

/** One line of an evaluation file. Each file uses one of the three label fields. */
export interface EvaluationRow {
  text: string;
  /** A span of kind `ignored`, such as a facility or a town, is neither required nor counted as false. */
  spans?: { start: number; end: number; kind: string }[];
  is_crisis?: boolean;
  is_clinical_advice?: boolean;
}

export function readRows(...pathSegments: string[]): EvaluationRow[] {
  return readFileSync(path.join(...pathSegments), 'utf8')
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => JSON.parse(line));
}
