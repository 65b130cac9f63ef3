import { startServer } from '../server/startServer';

export default async function startTestServer() {
  // West of Greenwich, a calendar date that is parsed as UTC would show as the previous day.
  process.env.TZ = 'America/Martinique';

  const { apiUrl, stopServer } = await startServer();
  process.env.TEST_API_URL = apiUrl;
  globalThis.stopTestServer = stopServer;
}
