import { BlobReader, ZipReader } from '@zip.js/zip.js';
import { createRecord } from './client.js';

export function createDataExport(user) {
  return createRecord(user.api, '/data-exports');
}

/** Returns each entry's content by path. */
export async function readZip(blob) {
  const zipReader = new ZipReader(new BlobReader(blob), { checkSignature: true });
  const contents = {};
  for (const entry of await zipReader.getEntries()) {
    contents[entry.filename] = Buffer.from(await entry.arrayBuffer());
  }
  return contents;
}

export async function downloadArchive(user) {
  const { url } = await createDataExport(user);
  const response = await fetch(url);
  const contents = await readZip(await response.blob());
  return {
    contents,
    filePaths: Object.keys(contents)
      .filter((path) => !path.startsWith('json/'))
      .sort(),
    text: Object.values(contents).join(''),
    readJson: (name) => JSON.parse(contents[`json/${name}.json`]),
  };
}
