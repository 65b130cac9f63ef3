import { queryRow, sql } from '../../src/db/queries.js';
import { runInTransaction } from '../../src/db/transaction.js';
import { signIn } from '../signIn.js';
import { LOGINS } from './logins.js';
import { seedConversations } from './seedConversations.js';
import { seedDocuments } from './seedDocuments.js';
import { seedLandlords } from './seedLandlords.js';
import { seedLeases } from './seedLeases.js';
import { seedLedgers } from './seedLedgers.js';
import { seedResidenceNews } from './seedResidenceNews.js';
import { startSeedServer } from './seedServer.js';

function inviteApplicant(admin, { email, fullName }) {
  return admin.post('/admin/invites', { email, fullName, role: 'applicant' });
}

/** Signing in also activates each account, so the logins outlive their invites. */
async function signInAllUsers(server) {
  const users = {};
  for (const [name, login] of Object.entries(LOGINS)) {
    users[name] = await signIn(server, login);
  }
  return users;
}

async function seedThroughApi(server) {
  const admins = await seedLandlords(server);
  const leases = await seedLeases(admins);
  await inviteApplicant(admins.quaiNord, LOGINS.nora);
  const users = await signInAllUsers(server);

  for (const seedSubject of [seedLedgers, seedDocuments, seedConversations, seedResidenceNews]) {
    server.clock.setTime(new Date());
    await seedSubject({ clock: server.clock, admins, leases, users });
  }
}

/** Runs in one transaction, so that an interrupted seed starts over. */
export function seedDatabaseIfEmpty({ dependencies, inbox }) {
  return runInTransaction(dependencies.db, async (transaction) => {
    if (await queryRow(transaction, sql`SELECT id FROM landlords LIMIT 1`)) return;

    const server = await startSeedServer({
      ...dependencies,
      db: transaction,
      autocommitDb: transaction,
    });
    await seedThroughApi({ ...server, inbox, db: transaction });
    await server.stop();
  });
}
