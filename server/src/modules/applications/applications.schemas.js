import { z } from 'zod';
import {
  idSchema,
  labelSchema,
  optionalNoteSchema,
  timestampSchema,
} from '../../http/fieldSchemas.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  documentSchema,
  documentStatusSchema,
  documentTypeSchema,
} from '../documents/documents.schemas.js';

const MAX_PIECE_COUNT_PER_REQUEST = 30;

const applicationStatusSchema = z.enum([
  'submitted',
  'incomplete',
  'under_review',
  'accepted',
  'declined',
]);

const pieceSchema = documentSchema
  .pick({ type: true, requestedNote: true, submittedAt: true, rejectedAt: true })
  .extend({ documentId: idSchema, label: z.string(), status: documentStatusSchema })
  .meta({ id: 'ApplicationPiece' });

export const applicationSchema = z
  .object({
    id: idSchema,
    landlordId: idSchema,
    userId: idSchema,
    listingTitle: z.string(),
    status: applicationStatusSchema,
    requiredPieces: z.array(pieceSchema),
    missingPieceCount: z.int().meta({ description: 'The pieces whose status is `requested`.' }),
    statusChanges: z
      .array(z.object({ status: applicationStatusSchema, changedAt: timestampSchema }))
      .meta({ description: 'The timeline, oldest first. It starts with `submitted`.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Application' });

const newPieceListSchema = z
  .array(
    z.strictObject({
      label: labelSchema,
      documentId: idSchema.nullish().meta({
        description: 'Uses an existing personal document, which keeps its type, status and note.',
      }),
      type: documentTypeSchema.extract(['identity', 'certificate', 'other']).default('other'),
      status: documentStatusSchema.extract(['requested']).default('requested'),
      requestedNote: optionalNoteSchema,
    }),
  )
  .max(MAX_PIECE_COUNT_PER_REQUEST);

export const newApplicationSchema = z.strictObject({
  userId: idSchema,
  listingTitle: labelSchema,
  status: applicationStatusSchema.optional().meta({
    description: 'Defaults to `incomplete` when a piece is missing, else to `submitted`.',
  }),
  requiredPieces: newPieceListSchema.default([]),
});

export const newPiecesSchema = z.strictObject({ requiredPieces: newPieceListSchema.min(1) });

export const applicationChangesSchema = z
  .strictObject({ listingTitle: labelSchema, status: applicationStatusSchema })
  .partial();

export const applicationListQuerySchema = pageQuerySchema.extend({
  userId: idSchema.optional(),
  status: applicationStatusSchema.optional(),
});
