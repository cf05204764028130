import type { PickedFile, SendResult } from '../../src/services/services';

const cachedFiles = new Map<string, Blob>();

export async function writeCacheFile(fileName: string, text: string): Promise<string> {
  cachedFiles.set(fileName, new Blob([text]));
  return fileName;
}

/** Downloads the file, where a phone would mail it. */
async function downloadFile(path: string): Promise<SendResult> {
  const file = cachedFiles.get(path);
  if (!file) {
    throw new Error(`No cached file has path "${path}"`);
  }
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: path }).click();
  return 'sent';
}

/** `simulation` is `unknown`, which Android reports, or `unavailable`. Without one, the file is downloaded. */
export function createSendFile(simulation: string | null): (path: string) => Promise<SendResult> {
  return simulation === 'unknown' || simulation === 'unavailable' ? async () => simulation : downloadFile;
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readText: async () => new TextDecoder('utf-8', { ignoreBOM: true }).decode(await file.arrayBuffer()),
  };
}

export function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.csv,.txt,text/csv' });
    input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}
