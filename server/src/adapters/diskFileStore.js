import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getRelativeObjectPath } from './objectPath.js';

export function createDiskFileStore(rootDirectory) {
  function getObjectPath(objectKey) {
    return path.join(rootDirectory, getRelativeObjectPath(objectKey));
  }

  return {
    async writeObject(objectKey, content) {
      const objectPath = getObjectPath(objectKey);
      await mkdir(path.dirname(objectPath), { recursive: true, mode: 0o700 });
      // No client knows a key before its write ends, and a temporary file would outlive a crash.
      await writeFile(objectPath, content, { mode: 0o600, flush: true });
    },

    /** Resolves to a readable stream, and rejects when the object is missing. */
    async openObject(objectKey) {
      const fileHandle = await open(getObjectPath(objectKey));
      return fileHandle.createReadStream();
    },

    /** Also resolves when the object is missing. */
    async deleteObject(objectKey) {
      await rm(getObjectPath(objectKey), { force: true });
    },
  };
}
