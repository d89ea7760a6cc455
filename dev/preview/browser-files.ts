import type { PickResult } from '../../src/services';
import type { FakeServices } from '../stand-ins';
import { downloadFile } from './download-file';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function pickTextFile(maxBytes: number): Promise<PickResult> {
  const file = await chooseFile();
  if (file === undefined) {
    return { status: 'canceled' };
  }
  return file.size > maxBytes
    ? { status: 'tooLarge' }
    : { status: 'picked', file: { name: file.name, text: await file.text() } };
}

/** The browser's file chooser stands in for the document picker, and a download for the share sheet. */
export function connectBrowserFiles({ files }: FakeServices): void {
  files.pickTextFile = pickTextFile;
  files.shareTextFile = ({ name, text }, type) => downloadFile(new File([text], name, { type }));
}
