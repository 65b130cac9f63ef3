/** @import { File } from '../apiTypes' */

export function createFilesApi(httpClient) {
  return {
    /** @returns {Promise<File>} */
    getFile: (fileKey) => httpClient.get(`/files/${fileKey}/url`),
  };
}
