import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  labelSchema,
  leaseQuerySchema,
  optionalNoteSchema,
  timestampSchema,
} from '../../http/fieldSchemas.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { fileSchema } from '../files/files.schemas.js';

export const documentTypeSchema = z.enum([
  'lease',
  'amendment',
  'certificate',
  'identity',
  'inspection',
  'other',
]);

export const documentStatusSchema = z.enum([
  'available',
  'to_sign',
  'signed',
  'requested',
  'submitted',
  'rejected',
]);

export const inspectionKindSchema = z.enum(['move_in', 'move_out']);

export const expiryDateSchema = dateSchema.nullable().meta({
  description: 'The last day on which a certificate is valid.',
});

const signatureSchema = z
  .object({
    id: idSchema,
    documentId: idSchema,
    userId: idSchema.nullable(),
    fullName: z.string(),
    imageKey: idSchema,
    docHash: z.string(),
    remarks: z.string().nullable(),
    signedAt: timestampSchema,
  })
  .meta({ id: 'Signature' });

export const documentSchema = z
  .object({
    id: idSchema,
    landlordId: idSchema,
    ownerUserId: idSchema.nullable(),
    leaseId: idSchema.nullable(),
    applicationId: idSchema.nullable(),
    isApplicationDeclined: z
      .boolean()
      .meta({ description: 'When true, the piece takes no submission.' }),
    type: documentTypeSchema,
    title: z.string(),
    status: documentStatusSchema.meta({
      description:
        'While signatures are awaited, a user who has signed sees `signed`, and one who is not a signer sees `available`.',
    }),
    needsAction: z.boolean().meta({ description: 'The calling user has to sign or to send it.' }),
    isPersonal: z.boolean().meta({ description: 'Only its owner and the landlord can read it.' }),
    requestedNote: z.string().nullable().meta({
      description: 'The reason for the rejection when `rejectedAt` is set, else the instructions.',
    }),
    expiryDate: expiryDateSchema,
    expiryStatus: z.union([z.enum(['valid', 'expires_soon', 'expired']), z.null()]),
    renewedDocumentId: idSchema.nullable().meta({
      description: 'The expiring certificate for which the server requested this one.',
    }),
    fileKey: idSchema.nullable(),
    file: z.union([fileSchema, z.null()]),
    fileHash: z.string().nullable().meta({
      description: 'SHA-256 of the stored file. To sign, hash the bytes that were displayed.',
    }),
    signedFileKey: idSchema.nullable(),
    signedFile: z.union([fileSchema, z.null()]),
    signatures: z.array(signatureSchema),
    awaitedSigners: z.array(z.object({ userId: idSchema, fullName: z.string() })),
    inspection: z
      .object({ id: idSchema, kind: inspectionKindSchema, date: dateSchema, roomCount: z.int() })
      .nullable(),
    createdAt: timestampSchema,
    publishedAt: timestampSchema.meta({
      description: 'When the landlord sent it, asked for it or last replaced its file.',
    }),
    submittedAt: timestampSchema.nullable(),
    rejectedAt: timestampSchema.nullable(),
    signedAt: timestampSchema.nullable().meta({ description: 'When the signed copy was made.' }),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Document' });

export const newDocumentSchema = z
  .strictObject({
    ownerUserId: idSchema
      .nullish()
      .meta({ description: 'Optional for a lease, amendment or inspection that has `leaseId`.' }),
    leaseId: idSchema.nullish(),
    type: documentTypeSchema,
    title: labelSchema,
    status: documentStatusSchema.extract(['available', 'to_sign', 'requested']),
    fileKey: idSchema.nullish(),
    requestedNote: optionalNoteSchema,
    expiryDate: expiryDateSchema.optional(),
  })
  .refine((document) => (document.status === 'requested') !== Boolean(document.fileKey), {
    path: ['fileKey'],
    message: 'is required for status "available" or "to_sign" and not allowed for "requested"',
  });

export const documentChangesSchema = z
  .strictObject({
    title: labelSchema,
    fileKey: idSchema,
    requestedNote: optionalNoteSchema,
    expiryDate: expiryDateSchema,
  })
  .partial();

export const newSignatureSchema = z.strictObject({
  imageKey: idSchema,
  docHash: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/, 'must be a SHA-256 hash in hexadecimal')
    .meta({ description: 'SHA-256 of the PDF bytes that the signer read.' }),
});

export const userDocumentListQuerySchema = pageQuerySchema.extend(leaseQuerySchema.shape);

export const documentListQuerySchema = pageQuerySchema.extend({
  ownerUserId: idSchema.optional(),
  leaseId: idSchema.optional(),
  status: documentStatusSchema.optional(),
});
