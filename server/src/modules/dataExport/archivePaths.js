import { posix } from 'node:path';
import filenamify from 'filenamify';

const MAX_SEGMENT_LENGTH = 255;

/** Returns `text` as one path segment that is valid on Android, iOS, macOS and Windows. */
function sanitizeSegment(text) {
  return filenamify(text, { replacement: '_', maxLength: MAX_SEGMENT_LENGTH }).normalize('NFC');
}

/** Gives each file a `path` such as `Incidents/2027-01-08 photo (2).jpg`. */
export function assignFilePaths(files, t) {
  // In lower case, because most file systems ignore letter case.
  const usedPaths = new Set();

  return files.map((file) => {
    const directory = t(`directories.${file.kind}`);
    const { name, ext } = posix.parse(sanitizeSegment(`${file.date} ${file.name}`));

    let path = `${directory}/${name}${ext}`;
    for (let copyNumber = 2; usedPaths.has(path.toLowerCase()); copyNumber += 1) {
      path = `${directory}/${name} (${copyNumber})${ext}`;
    }
    usedPaths.add(path.toLowerCase());
    return { ...file, path };
  });
}
