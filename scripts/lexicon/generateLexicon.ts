// Writes the scanner's word lists. Usage: npm run generate:lexicon (needs `tar` and `unzip`).
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readBirthCounts, readFakerLists, readSurnameRanks, readWordLevels } from './sources';
import { encodeWordList } from '../../src/lib/scanner/names/frontCoding';
import { hasBaseForm } from '../../src/lib/scanner/names/hasBaseForm';

const OUTPUT_PATH = 'src/lib/scanner/names/lexicon.json';

interface FrequencyThreshold {
  minBirthCount: number;
  maxSurnameRank: number;
}

/** A name this frequent outweighs an infrequent word or a place with its spelling: "john", "charlotte". */
const DOMINANT_NAME = { minBirthCount: 60_000, maxSurnameRank: 0 };
/** A name that is also a word is listed only when it is this frequent: "mark", "brown". */
const AMBIGUOUS_NAME = { minBirthCount: 12_000, maxSurnameRank: 4_000 };
const FREQUENT_NAME = { minBirthCount: 2_500, maxSurnameRank: 8_000 };
const RARE_NAME = { minBirthCount: 300, maxSurnameRank: 20_000 };
const MAX_FREQUENT_WORD_LEVEL = 20;
/** Above this level a word is so rare that any listed given name with its spelling outweighs it. */
const MAX_FAMILIAR_WORD_LEVEL = 40;

async function buildLists(downloadDirectory: string): Promise<Record<string, string[]>> {
  const wordLevels = readWordLevels(downloadDirectory);
  const surnameRanks = readSurnameRanks(downloadDirectory);
  const birthCounts = await readBirthCounts(downloadDirectory);
  const { internationalNames, properNouns } = await readFakerLists(downloadDirectory);

  const isGivenName = (entry: string, { minBirthCount }: FrequencyThreshold): boolean =>
    (birthCounts.get(entry) ?? 0) >= minBirthCount;
  const isSurname = (entry: string, { maxSurnameRank }: FrequencyThreshold): boolean =>
    (surnameRanks.get(entry) ?? Infinity) <= maxSurnameRank;
  const isName = (entry: string, threshold: FrequencyThreshold): boolean =>
    isGivenName(entry, threshold) || isSurname(entry, threshold);

  const words = new Set(
    [...wordLevels]
      .filter(
        ([word, level]) =>
          level <= MAX_FREQUENT_WORD_LEVEL ||
          !isGivenName(word, level <= MAX_FAMILIAR_WORD_LEVEL ? DOMINANT_NAME : AMBIGUOUS_NAME),
      )
      .map(([word]) => word),
  );
  const getThreshold = (name: string): FrequencyThreshold =>
    words.has(name) ? AMBIGUOUS_NAME : FREQUENT_NAME;
  const usNames = [...birthCounts.keys(), ...surnameRanks.keys()];

  return {
    givenNames: usNames.filter((name) => isGivenName(name, getThreshold(name))),
    surnames: usNames.filter((name) => isSurname(name, getThreshold(name))),
    rareNames: [...usNames.filter((name) => isName(name, RARE_NAME)), ...internationalNames].filter(
      (name) => !words.has(name) && !isName(name, FREQUENT_NAME),
    ),
    // The scanner never reduces a name to a base form ("james", "jam"), so "banks" has to stay listed.
    commonWords: [...words].filter((word) => isName(word, AMBIGUOUS_NAME) || !hasBaseForm(word, words)),
    properNouns: properNouns.filter((noun) => !words.has(noun) && !isName(noun, DOMINANT_NAME)),
  };
}

async function generateLexicon(): Promise<void> {
  const downloadDirectory = mkdtempSync(path.join(tmpdir(), 'tailboard-lexicon-'));
  try {
    const lists = Object.entries(await buildLists(downloadDirectory));
    const lexicon = Object.fromEntries(lists.map(([listName, list]) => [listName, encodeWordList(list)]));
    writeFileSync(OUTPUT_PATH, `${JSON.stringify(lexicon, null, 2)}\n`);
  } finally {
    rmSync(downloadDirectory, { recursive: true });
  }
}

void generateLexicon();
