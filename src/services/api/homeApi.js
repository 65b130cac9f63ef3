/** @import { Home } from '../apiTypes' */

export function createHomeApi(httpClient) {
  return {
    /** @returns {Promise<Home>} */
    getHome: (leaseId) => httpClient.get('/home', { params: { leaseId } }),
  };
}
