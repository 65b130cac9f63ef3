// Files stay in memory. A URI is a blob URL, with the file's name as its fragment.
const keptUris = new Map();

async function downloadFile({ fileKey, url, name, isKeptOffline }) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`download answered ${response.status}`);

  const uri = `${URL.createObjectURL(await response.blob())}#${encodeURIComponent(name)}`;
  if (isKeptOffline) keptUris.set(fileKey, uri);
  return uri;
}

async function readBase64(uri) {
  const response = await fetch(uri);
  const reader = new FileReader();
  reader.readAsDataURL(await response.blob());
  await new Promise((resolve) => reader.addEventListener('load', resolve));
  return reader.result.split(',')[1];
}

async function saveFile(uri) {
  const [href, name] = uri.split('#');
  Object.assign(document.createElement('a'), { href, download: decodeURIComponent(name) }).click();
  return true;
}

export const fileTransfer = {
  findKeptFile: async (fileKey) => keptUris.get(fileKey) ?? null,
  downloadFile,
  readBase64,
  saveFile,
  shareFile: saveFile,
  deleteFile: async (uri) => URL.revokeObjectURL(uri.split('#')[0]),
  deleteTemporaryFiles: async () => {},
  deleteAllFiles: async () => keptUris.clear(),
};
