import { startServer } from '../../test/server/startServer';

/** Seeds once. Each scenario changes its data, so it runs on its own copy. */
export default async function createSeedTemplate() {
  const { stopServer, ...template } = await startServer({ createsTemplate: true });
  process.env.SEED_TEMPLATE = JSON.stringify(template);
  return stopServer;
}
