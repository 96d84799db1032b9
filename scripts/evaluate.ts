// Scores the identifier scanner, crisis matching or the reply guard on JSON Lines files, and lists the errors.
// Usage: npm run evaluate -- [FILE.jsonl ...]. Without a file, it scores the committed fixtures.
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { detectCrisisLanguage } from '../src/lib/crisis/detectCrisisLanguage';
import { type EvaluationRow, FIXTURE_DIRECTORY, readRows } from '../test/evaluation/readRows';
import {
  calculateFlaggedRate,
  type Outcome,
  type Score,
  scoreIdentifiers,
  scorePredictions,
} from '../test/evaluation/scoreRows';

const FIXTURE_DIRECTORIES = [FIXTURE_DIRECTORY, 'server/tests/companion/fixtures'];

function classifyReplies(texts: string[]): boolean[] {
  const output = execFileSync('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev.classify_replies'], {
    input: JSON.stringify(texts),
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

function scoreRows(rows: EvaluationRow[]): Score {
  if (rows.some((row) => row.spans)) {
    return scoreIdentifiers(rows);
  }
  const texts = rows.map(({ text }) => text);
  const isCrisisFile = rows.some((row) => row.is_crisis !== undefined);
  return scorePredictions(rows, isCrisisFile ? texts.map(detectCrisisLanguage) : classifyReplies(texts));
}

function printRate(label: string, outcomes: Outcome[]): void {
  if (outcomes.length > 0) {
    const percentage = (100 * calculateFlaggedRate(outcomes)).toFixed(1);
    console.log(`  ${label.padEnd(24)}${percentage.padStart(5)}% of ${outcomes.length}`);
  }
}

function printScore({ positives, negatives }: Score): void {
  printRate('recall', positives);
  for (const kind of new Set(positives.flatMap((outcome) => outcome.kind ?? []).sort())) {
    const outcomes = positives.filter((outcome) => outcome.kind === kind);
    printRate(`recall ${kind}`, outcomes);
  }
  printRate('clean rows flagged', negatives);
  for (const { description } of positives.filter(({ isFlagged }) => !isFlagged)) {
    console.log(`  missed: ${description}`);
  }
  for (const { description } of negatives.filter(({ isFlagged }) => isFlagged)) {
    console.log(`  false flag: ${description}`);
  }
}

function listFixturePaths(): string[] {
  return FIXTURE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory).map((fileName) => path.relative('.', path.join(directory, fileName))),
  );
}

const requestedPaths = process.argv.slice(2);
for (const filePath of requestedPaths.length > 0 ? requestedPaths : listFixturePaths()) {
  console.log(filePath);
  printScore(scoreRows(readRows(filePath)));
}
