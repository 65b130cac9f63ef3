import { Readable } from 'node:stream';
import { configure, ZipWriter } from '@zip.js/zip.js';

export const ZIP_CONTENT_TYPE = 'application/zip';

// By default, archives share one slot per CPU core, so a few slow clients would stall the others.
configure({ useWebWorkers: false, maxWorkers: Number.MAX_SAFE_INTEGER });

async function addEntry(zipWriter, { path, stream, byteCount }) {
  const reader = { readable: ReadableStream.from(stream), size: byteCount };
  // Images and PDFs are already compressed.
  const options = path.endsWith('.json') ? {} : { level: 0 };

  const { uncompressedSize } = await zipWriter.add(path, reader, options);
  if (byteCount !== undefined && uncompressedSize !== byteCount) {
    throw new Error(`file store returned ${uncompressedSize} bytes, expected ${byteCount}`);
  }
}

async function writeArchive(writable, entries) {
  const zipWriter = new ZipWriter(writable);
  for await (const entry of entries) {
    try {
      await addEntry(zipWriter, entry);
    } finally {
      entry.stream.destroy();
    }
  }
  await zipWriter.close();
}

/**
 * Streams a ZIP of `entries`, one at a time and no faster than the consumer reads. A failure
 * destroys the stream before the central directory, so the bytes already sent are not a valid ZIP.
 * @param {AsyncIterable<{ path: string, stream: Readable, byteCount?: number }>} entries
 */
export function createZipStream(entries) {
  const { readable, writable } = new TransformStream();
  const output = Readable.fromWeb(readable);
  writeArchive(writable, entries).catch((error) => output.destroy(error));
  return output;
}
