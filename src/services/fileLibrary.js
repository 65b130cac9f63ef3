import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

async function computeSha256(bytes) {
  const hashBytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hashBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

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

  /** Returns `{ base64, sha256 }`, both from the same local copy. */
  async function readContent(file) {
    const uri = await getLocalUri(file);
    try {
      // A second native read avoids decoding up to 20 MB of base64 in JavaScript.
      const sha256 = await computeSha256(await fileTransfer.readBytes(uri));
      return { base64: await fileTransfer.readBase64(uri), sha256 };
    } finally {
      if (!file.isKeptOffline) await fileTransfer.deleteFile(uri);
    }
  }

  async function deleteKeptFile(fileKey) {
    const keptUri = await fileTransfer.findKeptFile(fileKey);
    if (keptUri) await fileTransfer.deleteFile(keptUri);
  }

  return { getLocalUri, readContent, deleteKeptFile };
}
