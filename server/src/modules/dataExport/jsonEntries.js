import { Readable } from 'node:stream';
import { omit } from 'es-toolkit';

/** A signed URL would give whoever receives the archive access to the server. */
function omitSignedUrls(_key, value) {
  return value?.fileKey && value.url ? omit(value, ['url', 'thumbnailUrl', 'expiresAt']) : value;
}

function serializeRecord(record) {
  return JSON.stringify(record, omitSignedUrls, 2);
}

async function* serializeList(records) {
  let separator = '';
  yield '[';
  for await (const record of records) {
    yield `${separator}\n${serializeRecord(record)}`;
    separator = ',';
  }
  yield '\n]';
}

function buildEntry(name, chunks) {
  return { path: `json/${name}.json`, stream: Readable.from(chunks, { objectMode: false }) };
}

export function buildRecordEntry(name, record) {
  return buildEntry(name, [serializeRecord(record)]);
}

/** `records` can be an async iterable, which is read only as the entry is written. */
export function buildListEntry(name, records) {
  return buildEntry(name, serializeList(records));
}
