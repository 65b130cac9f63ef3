import { createDiskFileStore } from './adapters/diskFileStore.js';
import { createHyperswitchPaymentProvider } from './adapters/hyperswitchPaymentProvider.js';
import { createS3FileStore } from './adapters/s3FileStore.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { createSocketPushGateway } from './adapters/socketPushGateway.js';
import { systemClock } from './adapters/systemClock.js';
import { createAutocommitPool, createPool } from './db/pool.js';

export function createFileStore({ s3, storageDirectory }) {
  return s3 ? createS3FileStore(s3) : createDiskFileStore(storageDirectory);
}

/** Builds the production adapters that `config` describes. */
export function createDependencies({ config, logger }) {
  const db = createPool({ databaseUrl: config.databaseUrl, logger });
  return {
    config,
    db,
    autocommitDb: createAutocommitPool({ databaseUrl: config.databaseUrl, logger }),
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    fileStore: createFileStore(config),
    paymentProvider: config.payment && createHyperswitchPaymentProvider(config.payment),
    pushGateway: createSocketPushGateway(db),
  };
}

export async function closeDependencies({ db, autocommitDb }) {
  // A transaction that is still open on `db` can use `autocommitDb`.
  await db.end();
  await autocommitDb.end();
}
