import { idParamsSchema } from '../../http/fieldSchemas.js';
import { timePageQuerySchema } from '../../http/timePagination.js';
import { notificationPageSchema, unreadCountSchema } from './notifications.schemas.js';
import { listNotifications, markNotificationsRead } from './notifications.service.js';

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List the account's notifications, newest first",
    access: 'user',
    query: timePageQuerySchema,
    response: { status: 200, schema: notificationPageSchema },
    handle: (dependencies, { caller, query }) =>
      listNotifications(dependencies, { ...query, userId: caller.userId }),
  },
  {
    method: 'post',
    path: '/notifications/read',
    operationId: 'markAllNotificationsRead',
    summary: 'Mark all notifications as read',
    access: 'user',
    response: { status: 200, schema: unreadCountSchema },
    handle: (dependencies, { caller }) =>
      markNotificationsRead(dependencies, { userId: caller.userId }),
  },
  {
    method: 'post',
    path: '/notifications/:id/read',
    operationId: 'markNotificationRead',
    summary: 'Mark a notification as read',
    access: 'user',
    params: idParamsSchema,
    response: { status: 200, schema: unreadCountSchema },
    handle: (dependencies, { caller, params }) =>
      markNotificationsRead(dependencies, { userId: caller.userId, notificationId: params.id }),
  },
];
