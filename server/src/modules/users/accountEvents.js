import { publishEvent } from '../../realtime/events.js';
import { selectSameAddressUserIds } from './users.repository.js';

/** Sends `account.updated` to the users and to their other accounts, whose switcher lists them. */
export async function publishAccountUpdate(transaction, { userIds, data }) {
  await publishEvent(transaction, {
    userIds: await selectSameAddressUserIds(transaction, { userIds }),
    type: 'account.updated',
    data,
  });
}
