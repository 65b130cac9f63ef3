import fc from 'fast-check';
import { it } from 'vitest';
import { createCoTenant } from '../../support/accounts.js';
import { createPayingTenant } from '../../support/payments.js';
import { getPropertyParameters, PROPERTY_TIMEOUT_MS } from '../../support/properties.js';
import { resetServer } from '../../support/testServer.js';
import { commandArbitraries } from './commands.js';

const RUN_COUNT = 12;
const MAX_COMMAND_COUNT = 60;

async function createLeaseWithModel() {
  await resetServer();
  const tenant = await createPayingTenant();
  return {
    // checkouts and webhooks are newest first.
    model: { balanceCents: 75000, bookedPayments: [], checkouts: [], webhooks: [] },
    real: { tenant, coTenant: await createCoTenant(tenant) },
  };
}

it(
  'keeps the ledger equal to its model after each step of any sequence',
  { timeout: PROPERTY_TIMEOUT_MS },
  async () => {
    const sequences = fc.commands(commandArbitraries, {
      maxCommands: MAX_COMMAND_COUNT,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(sequences, (commands) => fc.asyncModelRun(createLeaseWithModel, commands)),
      getPropertyParameters({ runCount: RUN_COUNT }),
    );
  },
);
