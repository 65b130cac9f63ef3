/** @import { Account, AccountChanges, DataExport, DeletionRequest } from '../apiTypes' */

export function createAccountApi(httpClient) {
  return {
    /** @returns {Promise<Account>} */
    getAccount: () => httpClient.get('/me'),

    /**
     * @param {AccountChanges} changes
     * @returns {Promise<Account>}
     */
    updateAccount: (changes) => httpClient.patch('/me', changes),

    /** @returns {Promise<DataExport>} */
    createDataExport: () => httpClient.post('/data-exports'),

    /** @returns {Promise<DeletionRequest>} */
    requestDeletion: () => httpClient.post('/deletion-requests', undefined, { endsSession: true }),
  };
}
