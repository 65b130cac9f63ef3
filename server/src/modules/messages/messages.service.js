import { runInTransaction } from '../../db/transaction.js';
import { ConflictError } from '../../errors.js';
import { buildPage } from '../../http/pagination.js';
import { recordActivity } from '../activity/activity.service.js';
import { attachFiles } from '../files/files.service.js';
import { presentFile } from '../files/signedUrls.js';
import { notifyUsers } from '../notifications/notifications.service.js';
import {
  findMessage,
  insertMessage,
  insertMessageAttachments,
  lockThread,
  selectLastDirectMessages,
  selectMessages,
} from './messages.repository.js';
import { listRecipientIds, publishThreadEvent } from './threads.js';

function presentMessage(dependencies, message) {
  return {
    ...message,
    attachmentKeys: message.attachments.map((attachment) => attachment.fileKey),
    attachments: message.attachments.map((attachment) => presentFile(dependencies, attachment)),
  };
}

function hideLaterReadTime(message, { visibleUntil }) {
  const isReadLater = message.readAt && new Date(message.readAt) >= visibleUntil;
  return isReadLater ? { ...message, readAt: null } : message;
}

export async function listMessages(dependencies, parameters) {
  const rows = await selectMessages(dependencies.db, parameters);
  const messages = rows.map((row) =>
    presentMessage(dependencies, hideLaterReadTime(row, parameters.thread)),
  );
  return buildPage(messages, parameters);
}

export async function listConversations(dependencies, parameters) {
  const rows = await selectLastDirectMessages(dependencies.db, parameters);
  const conversations = rows.map(({ cursor, fullName, unreadCount, ...message }) => ({
    cursor,
    userId: message.threadId,
    fullName,
    unreadCount,
    lastMessage: presentMessage(dependencies, message),
  }));
  return buildPage(conversations, parameters);
}

function recordMessageActivity(transaction, { thread, sender, messageId, createdAt }) {
  return recordActivity(transaction, {
    landlordId: sender.landlordId,
    type: 'message.created',
    subjectId: messageId,
    leaseId: thread.leaseId,
    // A direct thread's id is a user's id, so it goes in the column that account deletion clears.
    userId: thread.type === 'direct' ? thread.id : sender.userId,
    details: {
      incidentId: thread.type === 'incident' ? thread.id : null,
      isSentByLandlord: !sender.userId,
    },
    createdAt,
  });
}

function notifyOfReply(transaction, { thread, userIds, createdAt }) {
  return notifyUsers(transaction, {
    ...thread.notification,
    userIds,
    leaseId: thread.leaseId,
    kind: 'reply',
    targetId: thread.id,
    createdAt,
  });
}

/** `sender` is the route's caller, which has no `userId` for the landlord. */
export function sendMessage(dependencies, { thread, sender, text, attachmentKeys, clientId }) {
  if (!thread.canReply) {
    throw new ConflictError('tenant_removed', 'a tenant removed from the lease cannot reply');
  }

  return runInTransaction(dependencies.db, async (transaction) => {
    await lockThread(transaction, { threadId: thread.id });
    await attachFiles(transaction, {
      uploader: sender,
      fileKeys: attachmentKeys,
      field: 'attachmentKeys',
    });

    const createdAt = dependencies.clock.getCurrentTime();
    const { id: messageId } = await insertMessage(transaction, {
      thread,
      sender,
      text,
      clientId,
      createdAt,
    });
    await insertMessageAttachments(transaction, { messageId, fileKeys: attachmentKeys });

    await recordMessageActivity(transaction, { thread, sender, messageId, createdAt });

    const userIds = await listRecipientIds(transaction, thread);
    await publishThreadEvent(transaction, { thread, userIds, type: 'message.created' });
    if (!sender.userId) await notifyOfReply(transaction, { thread, userIds, createdAt });
    return presentMessage(dependencies, await findMessage(transaction, { messageId }));
  });
}
