import { parseArgs } from 'node:util';
import { z } from 'zod';
import { labelSchema } from '../http/fieldSchemas.js';
import { parseInput } from '../http/validation.js';
import { createLandlord } from '../modules/landlords/credentials.service.js';
import { runOperatorCommand } from './runOperatorCommand.js';

const optionsSchema = z.object({ name: labelSchema, 'payment-profile-id': labelSchema.optional() });

await runOperatorCommand((dependencies) => {
  const { values } = parseArgs({
    options: { name: { type: 'string' }, 'payment-profile-id': { type: 'string' } },
  });
  const options = parseInput(optionsSchema, values);
  return createLandlord(dependencies, {
    name: options.name,
    paymentProfileId: options['payment-profile-id'],
  });
});
