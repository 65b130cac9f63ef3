import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

const RECORDINGS_DIRECTORY = path.join(import.meta.dirname, 'releases');
const FILE_EXTENSION = '.json.br';

/**
 * What one release stored for the sample data, and what it answered.
 *
 * @typedef {object} Recording
 * @property {string} recordedAt
 * @property {string} databaseDump
 * @property {Record<string, string>} storedFiles Base64 content, by path in the storage directory.
 * @property {{ token: string, path: string, body: object }[]} reads
 * @property {{ token: string, path: string, content: string }[]} downloads `path` returns the URL.
 */

function getRecordingPath(version) {
  return path.join(RECORDINGS_DIRECTORY, `${version}${FILE_EXTENSION}`);
}

export async function listRecordedVersions() {
  const fileNames = await readdir(RECORDINGS_DIRECTORY);
  return fileNames.map((fileName) => path.basename(fileName, FILE_EXTENSION));
}

/** @returns {Promise<Recording>} */
export async function readRecording(version) {
  return JSON.parse(brotliDecompressSync(await readFile(getRecordingPath(version))));
}

/** Rejects when `version` already has a recording, which must never change. */
export async function writeRecording(version, recording) {
  const content = brotliCompressSync(JSON.stringify(recording));
  await writeFile(getRecordingPath(version), content, { flag: 'wx' });
}
