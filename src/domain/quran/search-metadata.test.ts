import { loadQuranMetadata } from '../../storage/bundled-data';
import { searchMetadata } from './search-metadata';

const metadata = loadQuranMetadata();

it.each([
  ['الكهف', 18],
  ['سورة البقره', 2],
  ['ال عمران', 3],
  ['ص', 38],
  ['kahf', 18],
  ['alkahf', 18],
  ['Surah Al-Fatihah', 1],
  ['Al Imran', 3],
  ['yaseen', 36],
  ['Al-Rahman', 55],
  ['taubah', 9],
  ['the cave', 18],
  ['nas', 114],
])('lists "%s" first as surah %i', (query, number) => {
  expect(searchMetadata(metadata, query)[0]).toMatchObject({ kind: 'surah', surah: { number } });
});

it.each(['ar', 'en'])('lists each surah first for its "%s" name', (language) => {
  const found = metadata.surahs.map(
    ({ name }) => searchMetadata(metadata, name[language])[0].surah,
  );

  expect(found).toEqual(metadata.surahs);
});

it.each(['2:255', '٢:٢٥٥', '2 255', 'البقرة ٢٥٥', 'Baqarah 255'])(
  'resolves the reference "%s"',
  (query) => {
    expect(searchMetadata(metadata, query)).toEqual([{ kind: 'ayah', ayahId: 7 + 255 }]);
  },
);

it('offers the surah for an ayah number that it lacks', () => {
  expect(searchMetadata(metadata, '1:8')).toMatchObject([{ kind: 'surah', surah: { number: 1 } }]);
});

it('reads a number as a surah and as a page', () => {
  expect(searchMetadata(metadata, '18')).toMatchObject([
    { kind: 'surah', surah: { number: 18 } },
    { kind: 'page', pageNumber: 18 },
  ]);
});

it.each(['', ':', '0', '605', '115:1', 'zzz'])('returns nothing for "%s"', (query) => {
  expect(searchMetadata(metadata, query)).toEqual([]);
});
