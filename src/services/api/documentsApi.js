/** @import { Document } from '../apiTypes' */

// The app groups documents by type, which a later page would rearrange under the user's finger.
const PAGE_SIZE = 200;

export function createDocumentsApi(httpClient) {
  return {
    /** @returns {Promise<{ items: Document[], nextCursor: string | null }>} */
    listDocuments: ({ leaseId, cursor }) =>
      httpClient.get('/documents', { params: { leaseId, cursor, limit: PAGE_SIZE } }),

    /** @returns {Promise<Document>} */
    getDocument: (documentId) => httpClient.get(`/documents/${documentId}`),

    /** @returns {Promise<Document>} */
    signDocument: (documentId, { imageKey, docHash }) =>
      httpClient.post(`/documents/${documentId}/signatures`, { imageKey, docHash }),

    /** @returns {Promise<Document>} */
    submitDocument: (documentId, { body, idempotencyKey }) =>
      httpClient.post(`/documents/${documentId}/submission`, body, { idempotencyKey }),
  };
}
