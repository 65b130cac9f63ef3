import { startServer } from '../../test/server/startServer';

export default async function startTestServer() {
  const { apiUrl, stopServer } = await startServer();
  process.env.TEST_API_URL = apiUrl;
  return stopServer;
}
