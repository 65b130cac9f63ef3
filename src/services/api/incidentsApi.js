/** @import { Incident } from '../apiTypes' */

export function createIncidentsApi(httpClient) {
  return {
    /** @returns {Promise<{ items: Incident[], nextCursor: string | null }>} */
    listIncidents: ({ leaseId, status, cursor }) =>
      httpClient.get('/incidents', { params: { leaseId, status, cursor } }),

    /** @returns {Promise<Incident>} */
    getIncident: (incidentId) => httpClient.get(`/incidents/${encodeURIComponent(incidentId)}`),

    /** @returns {Promise<Incident>} */
    createIncident: (leaseId, { body, idempotencyKey }) =>
      httpClient.post('/incidents', body, { params: { leaseId }, idempotencyKey }),

    /** @returns {Promise<Incident>} */
    rateIncident: (incidentId, rating) =>
      httpClient.post(`/incidents/${incidentId}/rating`, rating),
  };
}
