import { omit } from 'es-toolkit';
import { listVisibleAnnouncements } from '../announcements/announcements.service.js';
import { listApplications } from '../applications/applications.service.js';
import { listUserDocuments } from '../documents/documents.service.js';
import { getIncidentThread, listIncidents } from '../incidents/incidents.service.js';
import { listUserInspections } from '../inspections/inspections.service.js';
import { listLedgerEntries } from '../ledger/ledger.service.js';
import { listMessages } from '../messages/messages.service.js';
import { buildDirectThread } from '../messages/threads.js';
import { listNotifications } from '../notifications/notifications.service.js';
import { listTenantPayments } from '../payments/history.service.js';
import { getResidenceOverview } from '../residenceOverview/residenceOverview.service.js';
import { buildListEntry, buildRecordEntry } from './jsonEntries.js';

const PAGE_SIZE = 100;

/** Yields the items of every page that the service function `listPage` returns. */
async function* readAllPages(dependencies, listPage, parameters) {
  let cursor;
  do {
    const page = await listPage(dependencies, { ...parameters, cursor, limit: PAGE_SIZE });
    yield* page.items;
    cursor = page.nextCursor;
  } while (cursor);
}

async function* readIncidentMessages(dependencies, { caller, leaseId }) {
  for await (const incident of readAllPages(dependencies, listIncidents, { caller, leaseId })) {
    const thread = await getIncidentThread(dependencies, { caller, incidentId: incident.id });
    yield* readAllPages(dependencies, listMessages, { thread });
  }
}

async function* readSharedDocuments(dependencies, parameters) {
  for await (const document of readAllPages(dependencies, listUserDocuments, parameters)) {
    if (!document.isPersonal) yield document;
  }
}

async function* generateLeaseEntries(dependencies, { caller, lease, directory }) {
  const viewer = { ...caller, leaseId: lease.id };
  const lists = {
    ledger: readAllPages(dependencies, listLedgerEntries, viewer),
    payments: readAllPages(dependencies, listTenantPayments, viewer),
    incidents: readAllPages(dependencies, listIncidents, { caller, leaseId: lease.id }),
    'incident-messages': readIncidentMessages(dependencies, { caller, leaseId: lease.id }),
    documents: readSharedDocuments(dependencies, viewer),
    inspections: readAllPages(dependencies, listUserInspections, viewer),
    announcements: readAllPages(dependencies, listVisibleAnnouncements, viewer),
  };
  const overview = await getResidenceOverview(dependencies, viewer);
  const residence = omit(overview, ['announcements', 'nextAnnouncementCursor']);

  yield buildRecordEntry(`${directory}/lease`, { ...lease, residence });
  for (const [name, records] of Object.entries(lists)) {
    yield buildListEntry(`${directory}/${name}`, records);
  }
}

/** Reads through the services of the user's own routes, so that the same access rules apply. */
export async function* generateRecordEntries(dependencies, { account, files }) {
  const userId = account.id;
  const caller = { userId, landlordId: account.landlord.id };
  const lists = {
    files,
    applications: readAllPages(dependencies, listApplications, caller),
    documents: readAllPages(dependencies, listUserDocuments, { userId, leaseId: null }),
    messages: readAllPages(dependencies, listMessages, { thread: buildDirectThread(userId) }),
    notifications: readAllPages(dependencies, listNotifications, { userId }),
  };

  yield buildRecordEntry('account', omit(account, ['otherAccounts']));
  for (const [name, records] of Object.entries(lists)) yield buildListEntry(name, records);
  for (const [index, lease] of account.leases.entries()) {
    yield* generateLeaseEntries(dependencies, { caller, lease, directory: `lease-${index + 1}` });
  }
}
