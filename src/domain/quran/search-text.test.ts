import { loadQuranMetadata, loadQuranSearchIndex, loadQuranText } from '../../storage/bundled-data';
import { locateAyah } from './metadata';
import { getExcerptRange, getMatchedWords, searchText } from './search-text';
import { splitWords } from './text';

const index = loadQuranSearchIndex();

function searchReferences(query) {
  return searchText(index, query).map(({ ayahId }) => {
    const { surah, ayahNumber } = locateAyah(loadQuranMetadata(), ayahId);
    return `${surah.number}:${ayahNumber}`;
  });
}

describe('searchText', () => {
  it.each([
    ['الرحمن الرحيم', '1:3'],
    ['ذلك الكتاب', '2:2'],
    ['يؤمنون بالغيب', '2:3'],
    ['لا إله إلا هو', '2:255'],
    ['وأقيموا الصلاة وآتوا الزكاة', '2:43'],
    ['الله نور السماوات والأرض', '24:35'],
    ['يا أيها المزمل', '73:1'],
    ['وإذ يرفع إبراهيم القواعد', '2:127'],
    ['والليل إذا يغشى', '92:1'],
    ['يا بني إسرائيل اذكروا', '2:40'],
    ['وأنزل التوراة والإنجيل', '3:3'],
    ['وحرم الربا فمن', '2:275'],
    ['والله يقبض ويبسط', '2:245'],
    ['ربي الذي يحيي ويميت', '2:258'],
    ['فاسألوا أهل الذكر', '16:43'],
    ['إن رحمة الله قريب', '7:56'],
    ['وكذلك ننجي المؤمنين', '21:88'],
    ['من عباده العلماء إن الله', '35:28'],
    ['إلى المسجد الأقصى', '17:1'],
    ['وجاءوا أباهم عشاء', '12:16'],
    ['وهو معكم أينما كنتم', '57:4'],
    ['لإيلاف قريش', '106:1'],
  ])('finds the modern spelling "%s" in %s', (query, reference) => {
    expect(searchReferences(query)).toContain(reference);
  });

  it.each([
    ['الرحمان الرحيم', '1:3'],
    ['ذالك الكتاب', '2:2'],
    ['نور السموات والارض', '24:35'],
    ['اقيموا الصلاه', '2:43'],
    ['ياايها الذين امنو اصبرو', '3:200'],
    ['كان عنه مسؤولا', '17:36'],
    ['يا داود إنا جعلناك', '38:26'],
    ['قُلْ هُوَ اللَّهُ أَحَدٌ', '112:1'],
    ['﴿ٱلْحَمْدُ لِلَّهِ رَبِّ ٱلْعَـٰلَمِينَ﴾', '1:2'],
  ])('finds the variant "%s" in %s', (query, reference) => {
    expect(searchReferences(query)).toContain(reference);
  });

  it('returns the 31 repetitions of the refrain of Ar-Rahman', () => {
    expect(searchReferences('فبأي آلاء ربكما تكذبان')).toHaveLength(31);
  });

  it('does not take a written alef as optional', () => {
    expect(searchReferences('قال هو الله أحد')).toEqual([]);
  });

  it('lists whole words before words with a prefix', () => {
    expect(searchReferences('مصر').slice(0, 3)).toEqual(['12:21', '12:99', '43:51']);
  });

  it('does not match across two ayat', () => {
    expect(searchReferences('رب العالمين الرحمن')).toEqual([]);
  });

  it.each(['', 'ا', 'mercy', '.*', '[(', '٢٥٥'])('returns nothing for "%s"', (query) => {
    expect(searchText(index, query)).toEqual([]);
  });
});

it('indexes as many words for each ayah as the text has', () => {
  const wordCounts = index
    .trimEnd()
    .split('\n')
    .map((line) => line.split(/[ _]/).length);

  expect(wordCounts).toEqual(loadQuranText().ayat.map((ayah) => splitWords(ayah).length));
});

it('locates the matched words in their ayah', () => {
  const [match] = searchText(index, 'هو الله أحد');

  expect(getMatchedWords(index, match)).toEqual({ start: 1, end: 4 });
});

describe('getExcerptRange', () => {
  it.each([
    ['a short ayah whole', 5, { start: 1, end: 2 }, { start: 0, end: 5 }],
    ['words on both sides of the match', 50, { start: 20, end: 22 }, { start: 13, end: 29 }],
    ['the last words for a match at the end', 50, { start: 48, end: 50 }, { start: 34, end: 50 }],
    ['a long match whole', 50, { start: 5, end: 30 }, { start: 5, end: 30 }],
  ])('shows %s', (_title, ayahWordCount, matched, expected) => {
    expect(getExcerptRange(ayahWordCount, matched)).toEqual(expected);
  });
});
