import { idParamsSchema } from '../../http/fieldSchemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { getUser } from '../users/users.service.js';
import { conversationSchema } from './messages.schemas.js';
import { listConversations } from './messages.service.js';
import { buildThreadRoutes } from './threadRoutes.js';
import { buildDirectThread } from './threads.js';

export const messageRoutes = [
  ...buildThreadRoutes({
    path: '/messages',
    access: 'user',
    operationIds: { list: 'listMessages', send: 'sendMessage', markRead: 'markMessagesRead' },
    getThread: (_dependencies, { caller }) => buildDirectThread(caller.userId),
  }),
  ...buildThreadRoutes({
    path: '/admin/users/:id/messages',
    access: 'admin',
    params: idParamsSchema,
    operationIds: {
      list: 'adminListMessages',
      send: 'adminSendMessage',
      markRead: 'adminMarkMessagesRead',
    },
    async getThread(dependencies, { caller, params }) {
      const user = await getUser(dependencies, {
        landlordId: caller.landlordId,
        userId: params.id,
      });
      return buildDirectThread(user.id);
    },
  }),
  {
    method: 'get',
    path: '/admin/conversations',
    operationId: 'adminListConversations',
    summary: 'List direct conversations, most recent message first',
    access: 'admin',
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(conversationSchema) },
    handle: (dependencies, { caller, query }) =>
      listConversations(dependencies, { ...query, landlordId: caller.landlordId }),
  },
];
