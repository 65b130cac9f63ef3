import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { messageSchema, newMessageSchema, readReceiptSchema } from './messages.schemas.js';
import { listMessages, sendMessage } from './messages.service.js';
import { markThreadRead } from './readReceipts.service.js';

/**
 * Returns the three routes that every thread has: list, send and mark as read.
 * `getThread(dependencies, { caller, params })` checks access and returns the Thread.
 */
export function buildThreadRoutes({ path, access, params, operationIds, sendErrors, getThread }) {
  const listRoute = {
    method: 'get',
    path,
    operationId: operationIds.list,
    summary: "List the thread's messages, newest first",
    access,
    params,
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(messageSchema) },
    async handle(dependencies, input) {
      const thread = await getThread(dependencies, input);
      return listMessages(dependencies, { ...input.query, thread });
    },
  };

  const sendRoute = {
    method: 'post',
    path,
    operationId: operationIds.send,
    summary: 'Send a message with text, attachments or both',
    access,
    params,
    body: newMessageSchema,
    acceptsIdempotencyKey: true,
    response: { status: 201, schema: messageSchema },
    errors: { 404: ['file_not_found'], ...sendErrors },
    async handle(dependencies, input) {
      const thread = await getThread(dependencies, input);
      return sendMessage(dependencies, { ...input.body, thread, sender: input.caller });
    },
  };

  const markReadRoute = {
    method: 'post',
    path: `${path}/read`,
    operationId: operationIds.markRead,
    summary: 'Mark the thread as read up to a message',
    access,
    params,
    body: readReceiptSchema,
    response: { status: 204 },
    async handle(dependencies, input) {
      const thread = await getThread(dependencies, input);
      return markThreadRead(dependencies, { ...input.body, thread, userId: input.caller.userId });
    },
  };

  return [listRoute, sendRoute, markReadRoute];
}
