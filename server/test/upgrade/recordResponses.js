import { uniq } from 'es-toolkit';
import { readComparableBody, readComparableContent } from './comparableValues.js';

const USER_PATHS = ['/me', '/unread-counts', '/messages', '/notifications', '/documents'];

const PATHS_BY_ROLE = {
  applicant: [...USER_PATHS, '/application'],
  tenant: [
    ...USER_PATHS,
    '/home',
    '/balance',
    '/ledger?limit=200',
    '/payments',
    '/paid-months',
    '/incidents',
    '/inspections',
    '/residence',
  ],
  admin: [
    '/admin/landlord',
    '/admin/residences',
    '/admin/leases',
    '/admin/users',
    '/admin/invites',
    '/admin/payments',
    '/admin/incidents',
    '/admin/conversations',
    '/admin/documents',
    '/admin/inspections',
    '/admin/applications',
    '/admin/announcements',
    '/admin/events',
    '/admin/activity?limit=200',
  ],
};

async function listIncidentPaths(client, role) {
  const listPath = PATHS_BY_ROLE[role].find((path) => path.endsWith('/incidents'));
  if (!listPath) return [];
  const { items } = await client.get(listPath);
  return items.flatMap(({ id }) => [`${listPath}/${id}`, `${listPath}/${id}/messages`]);
}

function listFileUrlPaths(reads, role) {
  const matches = JSON.stringify(reads).matchAll(/"fileKey":"([^"]+)"/g);
  const prefix = role === 'admin' ? '/admin' : '';
  return uniq(Array.from(matches, ([, fileKey]) => `${prefix}/files/${fileKey}/url`));
}

/** Returns the `reads` and `downloads` of a Recording for one caller. */
export async function recordResponses(client, { token, role }) {
  const reads = [];
  for (const path of [...PATHS_BY_ROLE[role], ...(await listIncidentPaths(client, role))]) {
    reads.push({ token, path, body: await readComparableBody(client, path) });
  }

  const downloads = [];
  for (const path of listFileUrlPaths(reads, role)) {
    downloads.push({ token, path, content: await readComparableContent(client, path) });
  }
  return { reads, downloads };
}
