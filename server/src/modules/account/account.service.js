import { partition } from 'es-toolkit';
import { runInTransaction } from '../../db/transaction.js';
import { requireRecord } from '../../errors.js';
import { publishEvent } from '../../realtime/events.js';
import { findUserDeletionRequest } from '../deletion/deletion.repository.js';
import { presentLandlord } from '../landlords/landlords.service.js';
import { formatPhone } from '../users/phoneNumbers.js';
import { updateUser } from '../users/users.service.js';
import { savePreferences, selectAccounts } from './account.repository.js';

export async function getAccount(dependencies, { userId, email }) {
  const { db, clock } = dependencies;
  const accounts = await selectAccounts(db, { email, currentTime: clock.getCurrentTime() });
  const [[account], otherAccounts] = partition(accounts, ({ id }) => id === userId);
  requireRecord(account, 'account');

  return {
    ...account,
    formattedPhone: account.phone && formatPhone(account.phone),
    deletionRequest: await findUserDeletionRequest(db, { userId }),
    landlord: presentLandlord(dependencies, account.landlord),
    otherAccounts: otherAccounts.map(({ id, role, landlord, leases }) => ({
      userId: id,
      role,
      landlord: presentLandlord(dependencies, landlord),
      leases,
    })),
  };
}

export async function updateAccount(dependencies, { landlordId, userId, email, changes }) {
  const { locale, notificationPreferences, ...profileChanges } = changes;

  await runInTransaction(dependencies.db, async (transaction) => {
    await savePreferences(transaction, { userId, locale, notificationPreferences });
    if (notificationPreferences) {
      await publishEvent(transaction, { userIds: [userId], type: 'account.updated' });
    }
    if (Object.keys(profileChanges).length > 0) {
      await updateUser(
        { ...dependencies, db: transaction },
        { landlordId, userId, changes: profileChanges },
      );
    }
  });
  return getAccount(dependencies, { userId, email });
}
