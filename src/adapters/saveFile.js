import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { getContentType } from './getContentType';

// The codes of Android and iOS.
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

// From Android 11, the picker refuses the Download directory and the root of the storage.
const INITIAL_DIRECTORY_URI = Platform.select({
  android: 'content://com.android.externalstorage.documents/document/primary%3ADocuments',
});

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync(INITIAL_DIRECTORY_URI);
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}

// iOS refuses to create a file whose name is in use.
function findUnusedName(directory, file) {
  const usedNames = directory.list().map((entry) => entry.name);
  const baseName = file.name.slice(0, file.name.length - file.extension.length);

  let name = file.name;
  for (let copyNumber = 2; usedNames.includes(name); copyNumber += 1) {
    name = `${baseName} (${copyNumber})${file.extension}`;
  }
  return name;
}

/** Copies a local file to a directory that the user picks. Resolves to false when they cancel. */
export async function saveFile(uri) {
  const directory = await pickDirectory();
  if (!directory) return false;

  const file = new File(uri);
  const content = await file.bytes();
  directory.createFile(findUnusedName(directory, file), getContentType(file)).write(content);
  return true;
}
