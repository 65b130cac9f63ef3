/** @import { Balance, File, LedgerPage, PaidMonths } from '../apiTypes' */

export function createLedgerApi(httpClient) {
  return {
    /** @returns {Promise<Balance>} */
    getBalance: (leaseId) => httpClient.get('/balance', { params: { leaseId } }),

    /** @returns {Promise<LedgerPage>} */
    listEntries: ({ leaseId, year, cursor }) =>
      httpClient.get('/ledger', { params: { leaseId, year, cursor } }),

    /** @returns {Promise<PaidMonths>} */
    listPaidMonths: (leaseId) => httpClient.get('/paid-months', { params: { leaseId } }),

    /** @returns {Promise<File>} */
    createRentProof: ({ leaseId, monthCount }) =>
      httpClient.post('/rent-proofs', { monthCount }, { params: { leaseId } }),

    /**
     * A null `year` exports every year.
     * @returns {Promise<File>}
     */
    createStatementExport: ({ leaseId, format, year, locale }) =>
      httpClient.post('/statement-exports', { format, year, locale }, { params: { leaseId } }),
  };
}
