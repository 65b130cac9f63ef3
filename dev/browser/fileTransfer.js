import { deleteLocalFile, deleteLocalFiles, readLocalFile, storeLocalFile } from './localFiles';

// Downloads stay in memory. A URI is a blob URL, with the file's name as its fragment.
const keptUris = new Map();

async function downloadFile({ fileKey, url, name, isKeptOffline }) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`download answered ${response.status}`);

  const uri = `${URL.createObjectURL(await response.blob())}#${encodeURIComponent(name)}`;
  if (isKeptOffline) keptUris.set(fileKey, uri);
  return uri;
}

async function readBlob(uri) {
  if (!uri.startsWith('blob:')) return readLocalFile(uri);
  const response = await fetch(uri);
  return response.blob();
}

async function readBase64(uri) {
  const reader = new FileReader();
  reader.readAsDataURL(await readBlob(uri));
  await new Promise((resolve) => reader.addEventListener('load', resolve));
  return reader.result.split(',')[1];
}

async function readBytes(uri) {
  const blob = await readBlob(uri);
  return new Uint8Array(await blob.arrayBuffer());
}

async function saveFile(uri) {
  const [href, name] = uri.split('#');
  Object.assign(document.createElement('a'), { href, download: decodeURIComponent(name) }).click();
  return true;
}

async function uploadFile({ url, headers, file, onProgress }) {
  const form = new FormData();
  form.append('name', file.name);
  form.append('file', await readLocalFile(file.uri));

  const request = new XMLHttpRequest();
  request.open('POST', url);
  for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
  request.upload.onprogress = (event) => onProgress(event.loaded / event.total);
  await new Promise((onload, onerror) => Object.assign(request, { onload, onerror }).send(form));
  return { status: request.status, headers: {}, body: request.responseText };
}

async function writeTemporaryFile(base64) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return storeLocalFile(new Blob([bytes]));
}

async function deleteFile(uri) {
  for (const [fileKey, keptUri] of keptUris) {
    if (keptUri === uri) keptUris.delete(fileKey);
  }
  if (uri.startsWith('blob:')) URL.revokeObjectURL(uri.split('#')[0]);
  else await deleteLocalFile(uri);
}

async function deleteAllFiles() {
  keptUris.clear();
  await deleteLocalFiles();
}

export const fileTransfer = {
  findKeptFile: async (fileKey) => keptUris.get(fileKey) ?? null,
  downloadFile,
  readBase64,
  readBytes,
  saveFile,
  shareFile: saveFile,
  uploadFile,
  writeTemporaryFile,
  resolveAttachmentUri: (storedUri) => storedUri,
  hasFile: async (uri) => Boolean(await readLocalFile(uri)),
  deleteFile,
  deleteTemporaryFiles: async () => {},
  deleteAllFiles,
};
