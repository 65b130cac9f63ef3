/** @import { Account } from '../apiTypes' */

export function createAccountApi(httpClient) {
  return {
    /** @returns {Promise<Account>} */
    getAccount: () => httpClient.get('/me'),
  };
}
