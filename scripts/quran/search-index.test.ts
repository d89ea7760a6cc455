import { loadQuranSearchIndex, loadQuranText } from '../../src/storage/bundled-data';
import { createSearchIndex } from './search-index';

it('bundles the index that the current rules generate', () => {
  expect(loadQuranSearchIndex()).toBe(createSearchIndex(loadQuranText().ayat));
});
