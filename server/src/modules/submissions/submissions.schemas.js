import { z } from 'zod';
import { createTextSchema, idSchema, MAX_NOTE_LENGTH } from '../../http/fieldSchemas.js';
import { expiryDateSchema } from '../documents/documents.schemas.js';

const MAX_SUBMISSION_FILE_COUNT = 20;

export const submissionSchema = z.strictObject({
  fileKeys: z
    .array(idSchema)
    .min(1)
    .max(MAX_SUBMISSION_FILE_COUNT)
    .meta({ description: 'Images and PDFs, in page order.' }),
});

export const acceptanceSchema = z.strictObject({ expiryDate: expiryDateSchema.optional() });

export const rejectionSchema = z.strictObject({
  note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
  isFinal: z.boolean().default(false).meta({
    description: 'Sets the status to `rejected` instead of requesting the document again.',
  }),
});
