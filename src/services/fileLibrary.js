/**
 * Downloads stored files. A file reference is `{ fileKey, isKeptOffline }`: a kept file opens
 * again without a network, and any other is deleted after reading or at the next launch.
 */
export function createFileLibrary({ filesApi, fileTransfer }) {
  async function getLocalUri({ fileKey, isKeptOffline }) {
    const keptUri = isKeptOffline && (await fileTransfer.findKeptFile(fileKey));
    if (keptUri) return keptUri;

    const { url, name } = await filesApi.getFile(fileKey);
    return fileTransfer.downloadFile({ fileKey, url, name, isKeptOffline });
  }

  async function readBase64(file) {
    const uri = await getLocalUri(file);
    try {
      return await fileTransfer.readBase64(uri);
    } finally {
      if (!file.isKeptOffline) await fileTransfer.deleteFile(uri);
    }
  }

  return { getLocalUri, readBase64 };
}
