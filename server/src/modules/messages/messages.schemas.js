import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../../http/fieldSchemas.js';
import { fileSchema, uniqueFileKeysSchema } from '../files/files.schemas.js';

const MAX_TEXT_LENGTH = 4000;
const MAX_ATTACHMENT_COUNT = 5;

export const messageSchema = z
  .object({
    id: idSchema,
    threadType: z.enum(['incident', 'direct']),
    threadId: idSchema.meta({ description: "The incident's id, or the user's id when direct." }),
    senderId: idSchema.nullable().meta({ description: 'Null once the sender is deleted.' }),
    senderRole: z.enum(['tenant', 'applicant', 'landlord']),
    senderName: z.string().nullable(),
    text: z.string(),
    attachmentKeys: z.array(idSchema),
    attachments: z.array(fileSchema),
    clientId: idSchema.nullable(),
    readAt: timestampSchema.nullable().meta({ description: 'When the other side first read it.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Message' });

export const conversationSchema = z
  .object({
    userId: idSchema,
    fullName: z.string(),
    unreadCount: z.int(),
    lastMessage: messageSchema,
  })
  .meta({ id: 'Conversation' });

export const newMessageSchema = z
  .strictObject({
    text: createTextSchema({ minLength: 0, maxLength: MAX_TEXT_LENGTH }).default(''),
    attachmentKeys: uniqueFileKeysSchema.max(MAX_ATTACHMENT_COUNT).default([]),
    clientId: idSchema.optional().meta({ description: 'Returned with the stored message.' }),
  })
  .refine(({ text, attachmentKeys }) => text !== '' || attachmentKeys.length > 0, {
    path: ['text'],
    message: 'is required when attachmentKeys is empty',
  });

export const readReceiptSchema = z.strictObject({
  lastMessageId: idSchema
    .nullish()
    .meta({ description: 'The newest message seen. Without it, no message is marked as read.' }),
});
