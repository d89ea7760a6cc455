import { loadQuranMetadata, loadQuranSearchIndex } from '../../storage/bundled-data';
import { searchQuran } from './search';

function listMatchKinds(query) {
  return searchQuran(loadQuranMetadata(), loadQuranSearchIndex(), query).map(({ kind }) => kind);
}

// The word is in 18:9, 18:10, 18:11 and 18:16.
it('lists a surah before the ayat that contain its name', () => {
  expect(listMatchKinds('الكهف')).toEqual(['surah', 'text', 'text', 'text', 'text']);
});

it('does not search the text for the surah name in a reference', () => {
  expect(listMatchKinds('الكهف ١٠')).toEqual(['ayah']);
});

it('searches the text for an ayah that is pasted with its number', () => {
  expect(listMatchKinds('قل هو الله أحد (١)')).toEqual(['text']);
});
