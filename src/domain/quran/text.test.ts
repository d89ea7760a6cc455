import { createHash } from 'node:crypto';

import { loadQuranText } from '../../storage/bundled-data';
import { formatAyahMarker, splitWords } from './text';

it('bundles the Tanzil Uthmani 1.1 text unchanged', () => {
  const hash = createHash('sha256').update(loadQuranText().ayat.join('\n')).digest('hex');

  expect(hash).toBe('3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66');
});

describe('splitWords', () => {
  it('keeps a pause mark with the previous word', () => {
    expect(splitWords('ريب \u06DB فيه')).toEqual(['ريب \u06DB', 'فيه']);
  });

  it('keeps the sajda sign with the previous word', () => {
    expect(splitWords('واسجد واقترب ۩')).toEqual(['واسجد', 'واقترب ۩']);
  });

  it('keeps the quarter-hizb sign with the next word', () => {
    expect(splitWords('۞ إن الله')).toEqual(['۞ إن', 'الله']);
  });

  it('leaves no sign of the bundled text without a word', () => {
    const words = loadQuranText().ayat.flatMap(splitWords);

    expect(words.filter((word) => !/[ء-ي]/.test(word))).toEqual([]);
  });
});

it('formats an ayah marker with Arabic-Indic digits', () => {
  expect(formatAyahMarker(255)).toBe('\u06DD٢٥٥');
});
