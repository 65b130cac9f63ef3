/** @import { AnnouncementPage, ResidenceOverview } from '../apiTypes' */

export function createResidenceApi(httpClient) {
  return {
    /** @returns {Promise<ResidenceOverview>} */
    getResidence: (leaseId) => httpClient.get('/residence', { params: { leaseId } }),

    /** @returns {Promise<AnnouncementPage>} */
    listAnnouncements: ({ leaseId, cursor }) =>
      httpClient.get('/residence/announcements', { params: { leaseId, cursor } }),
  };
}
