import { readFileSync } from 'node:fs';

import { AYAH_COUNT, type AyahId, searchText } from '../../src/domain/quran';
import { normalizeSearchText } from '../../src/domain/text';
import { loadQuranSearchIndex } from '../../src/storage/bundled-data';

const PHRASE_WORD_COUNTS = [1, 3];
const MAX_LISTED_FAILURE_COUNT = 200;

/** Maps each phrase of `wordCount` consecutive words to the ayat that contain it. */
function collectPhrases(ayat: string[], wordCount: number): Map<string, Set<AyahId>> {
  const phrases = new Map<string, Set<AyahId>>();
  ayat.forEach((ayah, ayahIndex) => {
    const words = normalizeSearchText(ayah).split(' ');
    for (let start = 0; start === 0 || start + wordCount <= words.length; start += 1) {
      const phrase = words.slice(start, start + wordCount).join(' ');
      phrases.set(phrase, (phrases.get(phrase) ?? new Set<AyahId>()).add(ayahIndex + 1));
    }
  });
  return phrases;
}

function reportRecall(name: string, phrases: Map<string, Set<AyahId>>): void {
  const failures = [...phrases].flatMap(([phrase, expectedIds]) => {
    const foundIds = new Set(
      searchText(loadQuranSearchIndex(), phrase).map(({ ayahId }) => ayahId),
    );
    const missingIds = [...expectedIds].filter((ayahId) => !foundIds.has(ayahId));
    return missingIds.length === 0 ? [] : [`  ${phrase}: ayahId ${missingIds.join(', ')}`];
  });
  console.log(`${name}: ${phrases.size - failures.length} of ${phrases.size} find all their ayat`);
  failures.slice(0, MAX_LISTED_FAILURE_COUNT).forEach((failure) => console.log(failure));
}

function reportSearchRecall(path: string | undefined): void {
  const ayat = path === undefined ? [] : readFileSync(path, 'utf8').trim().split('\n');
  if (ayat.length !== AYAH_COUNT) {
    console.error(`The argument must be a file of ${AYAH_COUNT} lines, received ${ayat.length}`);
    process.exitCode = 1;
    return;
  }
  for (const wordCount of PHRASE_WORD_COUNTS) {
    reportRecall(`Queries of ${wordCount} word(s)`, collectPhrases(ayat, wordCount));
  }
  reportRecall('Whole ayat', collectPhrases(ayat, Infinity));
}

reportSearchRecall(process.argv[2]);
