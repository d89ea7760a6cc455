import { seedQuranReading } from '../../../dev/scenarios/quran';
import { renderApp } from '../../../test/support/render-app';

const mockReportLoad = jest.fn();

// A mock's factory runs when the module is first required.
jest.mock('../../../assets/data/quran-text.json', () => mockReportLoad('text'));
jest.mock('../../../assets/data/quran-search-index.json', () => mockReportLoad('search index'));

it.each(['/', '/tools', '/quran'])(
  'shows %s without loading the text or its index',
  async (path) => {
    await renderApp({ path, seedStores: seedQuranReading });

    expect(mockReportLoad).not.toHaveBeenCalled();
  },
);
