/** @import { Addendum, Inspection } from '../apiTypes' */

export function createInspectionsApi(httpClient) {
  return {
    /** @returns {Promise<{ items: Inspection[], nextCursor: string | null }>} */
    listInspections: ({ leaseId, cursor }) =>
      httpClient.get('/inspections', { params: { leaseId, cursor } }),

    /** @returns {Promise<Inspection>} */
    getInspection: (inspectionId) => httpClient.get(`/inspections/${inspectionId}`),

    /** @returns {Promise<Inspection>} */
    signInspection: (inspectionId, { imageKey, docHash, remarks }) =>
      httpClient.post(`/inspections/${inspectionId}/signatures`, { imageKey, docHash, remarks }),

    /** @returns {Promise<Addendum>} */
    createAddendum: (inspectionId, { body, idempotencyKey }) =>
      httpClient.post(`/inspections/${inspectionId}/addenda`, body, { idempotencyKey }),
  };
}
