import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  labelSchema,
  MAX_NOTE_LENGTH,
  optionalNoteSchema,
  timestampSchema,
} from '../../http/fieldSchemas.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  documentSchema,
  inspectionKindSchema,
  newSignatureSchema,
} from '../documents/documents.schemas.js';
import { fileSchema } from '../files/files.schemas.js';

const MAX_ROOM_COUNT = 40;
const MAX_ROOM_PHOTO_COUNT = 20;
const MAX_TOTAL_PHOTO_COUNT = 150;
const MAX_METER_READING_COUNT = 20;
const MAX_METER_VALUE = 999_999_999;
const MAX_KEY_TYPE_COUNT = 20;
const MAX_KEY_COUNT = 99;
const MAX_ADDENDUM_PHOTO_COUNT = 10;

const conditionSchema = z.enum(['new', 'good', 'worn', 'damaged']);

const meterReadingSchema = z.strictObject({
  type: z.enum(['electricity', 'gas', 'cold_water', 'hot_water', 'heating']),
  value: z.number().min(0).max(MAX_METER_VALUE),
  unit: z.enum(['kWh', 'm3']),
  serialNumber: labelSchema.nullable().default(null),
});

const keySchema = z.strictObject({ label: labelSchema, count: z.int().min(0).max(MAX_KEY_COUNT) });

const roomSchema = z
  .object({
    room: z.string(),
    condition: conditionSchema,
    notes: z.string().nullable(),
    photoKeys: z.array(idSchema),
    photos: z.array(fileSchema),
  })
  .meta({ id: 'InspectionRoom' });

export const addendumSchema = z
  .object({
    id: idSchema,
    userId: idSchema.nullable(),
    fullName: z.string().nullable().meta({ description: 'Null once the account is deleted.' }),
    text: z.string(),
    photos: z.array(fileSchema),
    date: dateSchema.meta({ description: "The date of `createdAt` in the landlord's time zone." }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Addendum' });

/** A side is null when its report does not have the item. */
function createPairSchema(itemSchema) {
  const sideSchema = z.union([itemSchema, z.null()]);
  return z.object({ moveIn: sideSchema, moveOut: sideSchema });
}

const comparisonSchema = z
  .object({
    moveInId: idSchema,
    moveInDate: dateSchema,
    rooms: z.array(
      createPairSchema(roomSchema).extend({
        change: z.enum(['worse', 'better', 'same', 'only_move_in', 'only_move_out']),
      }),
    ),
    meterReadings: z.array(createPairSchema(meterReadingSchema)),
    keys: z.array(createPairSchema(keySchema)),
    addenda: z.array(addendumSchema).meta({ description: 'Those of the move-in inspection.' }),
  })
  .meta({ id: 'InspectionComparison' });

export const inspectionSchema = documentSchema
  .pick({
    fileKey: true,
    file: true,
    fileHash: true,
    signedFileKey: true,
    signedFile: true,
    signatures: true,
    awaitedSigners: true,
  })
  .extend({
    id: idSchema,
    leaseId: idSchema,
    residenceName: z.string(),
    unitLabel: z.string(),
    kind: inspectionKindSchema,
    date: dateSchema,
    status: z.enum(['draft', 'to_sign', 'signed']).meta({
      description: 'A tenant who has signed sees `signed` while other signatures are awaited.',
    }),
    needsAction: z.boolean().meta({ description: 'The calling tenant has to sign it.' }),
    rooms: z.array(roomSchema),
    meterReadings: z.array(meterReadingSchema),
    keys: z.array(keySchema),
    tenantRemarks: z.string().nullable().meta({
      description: "The calling tenant's remarks. `signatures` has those of each signer.",
    }),
    addenda: z.array(addendumSchema),
    addendumDeadline: dateSchema.nullable().meta({
      description: 'The last day on which a move-in inspection takes an addendum.',
    }),
    canAddAddendum: z.boolean().meta({ description: 'The calling tenant can add one today.' }),
    comparison: z.union([comparisonSchema, z.null()]).meta({
      description: 'Set on a move-out when the caller can read a published move-in of the lease.',
    }),
    documentId: idSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Inspection' });

const newRoomSchema = z.strictObject({
  room: labelSchema,
  condition: conditionSchema,
  notes: optionalNoteSchema.default(null),
  photoKeys: z.array(idSchema).max(MAX_ROOM_PHOTO_COUNT).default([]),
});

function hasAllowedPhotoCount(rooms) {
  return sumBy(rooms, (room) => room.photoKeys.length) <= MAX_TOTAL_PHOTO_COUNT;
}

const contentSchema = z.strictObject({
  kind: inspectionKindSchema,
  date: dateSchema,
  rooms: z
    .array(newRoomSchema)
    .min(1)
    .max(MAX_ROOM_COUNT)
    .refine(hasAllowedPhotoCount, `must have at most ${MAX_TOTAL_PHOTO_COUNT} photos in total`),
  meterReadings: z.array(meterReadingSchema).max(MAX_METER_READING_COUNT),
  keys: z.array(keySchema).max(MAX_KEY_TYPE_COUNT),
});

export const newInspectionSchema = contentSchema.extend({
  leaseId: idSchema,
  meterReadings: contentSchema.shape.meterReadings.default([]),
  keys: contentSchema.shape.keys.default([]),
  status: z
    .enum(['draft', 'to_sign'])
    .default('draft')
    .meta({ description: '`to_sign` publishes it at once.' }),
});

export const inspectionChangesSchema = contentSchema.partial();

export const inspectionSignatureSchema = newSignatureSchema.extend({ remarks: optionalNoteSchema });

export const newAddendumSchema = z.strictObject({
  text: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
  photoKeys: z.array(idSchema).max(MAX_ADDENDUM_PHOTO_COUNT).default([]),
});

export const inspectionListQuerySchema = pageQuerySchema.extend({ leaseId: idSchema.optional() });
