/** The signed copy once there is one. A personal document never stays on the phone. */
export function getDocumentFile({ fileKey, signedFileKey, isPersonal }) {
  return { fileKey: signedFileKey ?? fileKey, isKeptOffline: !isPersonal };
}
