/** @import { Balance, LedgerPage } from '../apiTypes' */

export function createLedgerApi(httpClient) {
  return {
    /** @returns {Promise<Balance>} */
    getBalance: (leaseId) => httpClient.get('/balance', { params: { leaseId } }),

    /** @returns {Promise<LedgerPage>} */
    listEntries: ({ leaseId, year, cursor }) =>
      httpClient.get('/ledger', { params: { leaseId, year, cursor } }),
  };
}
