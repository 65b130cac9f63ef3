import { computeHmac } from '../../crypto.js';
import { ForbiddenError } from '../../errors.js';
import { enforceRateLimit } from '../../http/rateLimits.js';
import { getTranslator } from '../../locales/index.js';
import { getAccount } from '../account/account.service.js';
import { openOriginal } from '../downloads/downloads.service.js';
import { assertUrlIsValid } from '../files/signedUrls.js';
import { assignFilePaths } from './archivePaths.js';
import { findSessionUser, selectReadableFiles } from './dataExport.repository.js';
import { generateRecordEntries } from './recordEntries.js';
import { createZipStream, ZIP_CONTENT_TYPE } from './zipStream.js';

// Proxies log URLs, and this one gives access to the whole account.
const URL_TTL_MS = 60_000;
const EXPORTS_PER_USER = { name: 'data_exports_per_user', quota: 5, windowSeconds: 3600 };
// Bounds the reuse of a URL, and leaves room to retry each one.
const DOWNLOADS_PER_USER = { name: 'data_downloads_per_user', quota: 10, windowSeconds: 3600 };

function computeUrlSignature({ config }, { userId, sessionId, expires }) {
  return computeHmac(config.hmacSecretKey, 'data-export-url', [userId, sessionId, expires]);
}

function getArchiveName({ clock }) {
  const [utcDate] = clock.getCurrentTime().toISOString().split('T');
  return `palier-${utcDate}.zip`;
}

async function* generateEntries(dependencies, { account, files }) {
  yield* generateRecordEntries(dependencies, { account, files });
  for (const file of files) {
    const { stream, byteCount } = await openOriginal(dependencies, file);
    yield { path: file.path, stream, byteCount };
  }
}

export async function createDataExport(dependencies, { userId, sessionId }) {
  await enforceRateLimit(dependencies, { limit: EXPORTS_PER_USER, subject: userId });

  const expires = dependencies.clock.getCurrentTime().getTime() + URL_TTL_MS;
  const signature = computeUrlSignature(dependencies, { userId, sessionId, expires });
  const query = new URLSearchParams({ userId, sessionId, expires, signature });
  return {
    name: getArchiveName(dependencies),
    url: `${dependencies.config.publicUrl}/data-exports/content?${query}`,
    expiresAt: new Date(expires),
  };
}

async function authenticateUrl(dependencies, query) {
  const expectedSignature = computeUrlSignature(dependencies, query);
  assertUrlIsValid(dependencies, { ...query, expectedSignature });

  const currentTime = dependencies.clock.getCurrentTime();
  const user = await findSessionUser(dependencies.db, { ...query, currentTime });
  if (!user) throw new ForbiddenError('url_expired', 'the session of sessionId has ended');
  return user;
}

export async function openDataExport(dependencies, query) {
  const user = await authenticateUrl(dependencies, query);
  await enforceRateLimit(dependencies, { limit: DOWNLOADS_PER_USER, subject: user.userId });

  const account = await getAccount(dependencies, user);
  const t = getTranslator(account.locale ?? account.landlord.locale, 'dataExport');
  const files = assignFilePaths(await selectReadableFiles(dependencies.db, user), t);
  return {
    name: getArchiveName(dependencies),
    contentType: ZIP_CONTENT_TYPE,
    stream: createZipStream(generateEntries(dependencies, { account, files })),
  };
}
