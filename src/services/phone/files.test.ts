import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createPhoneFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { cache: 'file:///cache' },
}));

const PICKED_URI = 'file:///cache/DocumentPicker/1.ics';

const service = createPhoneFiles();
/** The text of each file on the simulated disk, by URI. */
const fileTexts = new Map();
const readText = jest.fn();

function listUris(directoryUri) {
  return [...fileTexts.keys()].filter((uri) => uri.startsWith(directoryUri));
}

beforeEach(() => {
  jest.resetAllMocks();
  fileTexts.clear();
  readText.mockImplementation(async (uri) => fileTexts.get(uri));
  File.mockImplementation((...segments) => {
    const uri = segments.join('/');
    return {
      uri,
      size: fileTexts.get(uri)?.length,
      text: () => readText(uri),
      create: () => fileTexts.set(uri, ''),
      write: (text) => fileTexts.set(uri, text),
      delete: () => fileTexts.delete(uri),
    };
  });
  Directory.mockImplementation((...segments) => {
    const uris = listUris(segments.join('/'));
    return { exists: uris.length > 0, delete: () => uris.forEach((uri) => fileTexts.delete(uri)) };
  });
  getDocumentAsync.mockImplementation(async () => {
    fileTexts.set(PICKED_URI, '12345');
    return { canceled: false, assets: [{ uri: PICKED_URI, name: 'Family.ics' }] };
  });
});

describe('pickTextFile', () => {
  it('offers files of every type', async () => {
    await service.pickTextFile(5);

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('returns a file of exactly maxBytes', async () => {
    expect(await service.pickTextFile(5)).toEqual({
      status: 'picked',
      file: { name: 'Family.ics', text: '12345' },
    });
  });

  it('refuses a larger file without reading it', async () => {
    readText.mockRejectedValue(new Error('Out of memory'));

    expect(await service.pickTextFile(4)).toEqual({ status: 'tooLarge' });
  });

  it('reports a canceled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await service.pickTextFile(5)).toEqual({ status: 'canceled' });
  });

  it.each([4, 5])('deletes the cached copy when maxBytes is %i', async (maxBytes) => {
    await service.pickTextFile(maxBytes);

    expect(listUris('file:///cache')).toEqual([]);
  });

  it('deletes the cached copy when reading fails', async () => {
    readText.mockRejectedValue(new Error('Unknown encoding'));

    await expect(service.pickTextFile(5)).rejects.toThrow('Unknown encoding');

    expect(listUris('file:///cache')).toEqual([]);
  });
});

describe('shareTextFile', () => {
  it('shares a file in the cache directory with its MIME type', async () => {
    await service.shareTextFile({ name: 'a.ics', text: 'A' }, 'text/calendar');

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/a.ics', {
      mimeType: 'text/calendar',
    });
  });

  it('keeps only the latest file', async () => {
    await service.shareTextFile({ name: 'a.ics', text: 'A' }, 'text/calendar');
    await service.shareTextFile({ name: 'b.ics', text: 'B' }, 'text/calendar');

    expect([...fileTexts]).toEqual([['file:///cache/exports/b.ics', 'B']]);
  });
});
