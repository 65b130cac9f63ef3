/** @import { NotificationPage, PushDevice, UnreadCounts } from '../apiTypes' */

export function createNotificationsApi(httpClient) {
  return {
    /** @returns {Promise<NotificationPage>} */
    listNotifications: (cursor) => httpClient.get('/notifications', { params: { cursor } }),

    /** @returns {Promise<UnreadCounts>} */
    getUnreadCounts: () => httpClient.get('/unread-counts'),

    markAsRead: (notificationId) => httpClient.post(`/notifications/${notificationId}/read`),

    markAllAsRead: () => httpClient.post('/notifications/read'),

    /** @returns {Promise<PushDevice>} */
    registerDevice: ({ token, platform }) => httpClient.post('/devices', { token, platform }),
  };
}
