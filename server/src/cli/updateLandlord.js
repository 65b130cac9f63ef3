import { parseArgs } from 'node:util';
import { z } from 'zod';
import { idSchema, labelSchema } from '../http/fieldSchemas.js';
import { parseInput } from '../http/validation.js';
import { updateLandlordCredentials } from '../modules/landlords/credentials.service.js';
import { runOperatorCommand } from './runOperatorCommand.js';

const optionsSchema = z.object({
  'landlord-id': idSchema,
  'payment-profile-id': labelSchema.optional(),
  'rotate-api-key': z.boolean(),
});

await runOperatorCommand((dependencies) => {
  const { values } = parseArgs({
    options: {
      'landlord-id': { type: 'string' },
      'payment-profile-id': { type: 'string' },
      'rotate-api-key': { type: 'boolean', default: false },
    },
  });
  const options = parseInput(optionsSchema, values);
  return updateLandlordCredentials(dependencies, {
    landlordId: options['landlord-id'],
    paymentProfileId: options['payment-profile-id'],
    shouldRotateApiKey: options['rotate-api-key'],
  });
});
