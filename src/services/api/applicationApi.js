/** @import { Application } from '../apiTypes' */

export function createApplicationApi(httpClient) {
  return {
    /**
     * Null until the landlord has created the invited applicant's application.
     * @returns {Promise<Application | null>}
     */
    async findApplication() {
      try {
        return await httpClient.get('/application');
      } catch (error) {
        if (error.code === 'not_found') return null;
        throw error;
      }
    },
  };
}
