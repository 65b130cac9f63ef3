import { accountRoutes } from './modules/account/account.routes.js';
import { activityRoutes } from './modules/activity/activity.routes.js';
import { announcementRoutes } from './modules/announcements/announcements.routes.js';
import { applicationRoutes } from './modules/applications/applications.routes.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { bankTransferRoutes } from './modules/bankTransfers/bankTransfers.routes.js';
import { dataExportRoutes } from './modules/dataExport/dataExport.routes.js';
import { deletionRoutes } from './modules/deletion/deletion.routes.js';
import { deviceRoutes } from './modules/devices/devices.routes.js';
import { documentRoutes } from './modules/documents/documents.routes.js';
import { downloadRoutes } from './modules/downloads/downloads.routes.js';
import { eventRoutes } from './modules/events/events.routes.js';
import { exportRoutes } from './modules/exports/exports.routes.js';
import { fileRoutes } from './modules/files/files.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { homeRoutes } from './modules/home/home.routes.js';
import { incidentRoutes } from './modules/incidents/incidents.routes.js';
import { inspectionRoutes } from './modules/inspections/inspections.routes.js';
import { inviteRoutes } from './modules/invites/invites.routes.js';
import { landlordRoutes } from './modules/landlords/landlords.routes.js';
import { leaseRoutes } from './modules/leases/leases.routes.js';
import { ledgerRoutes } from './modules/ledger/ledger.routes.js';
import { messageRoutes } from './modules/messages/messages.routes.js';
import { notificationRoutes } from './modules/notifications/notifications.routes.js';
import { paymentRoutes } from './modules/payments/payments.routes.js';
import { residenceOverviewRoutes } from './modules/residenceOverview/residenceOverview.routes.js';
import { residenceRoutes } from './modules/residences/residences.routes.js';
import { submissionRoutes } from './modules/submissions/submissions.routes.js';
import { tenancyRoutes } from './modules/tenancies/tenancies.routes.js';
import { userRoutes } from './modules/users/users.routes.js';

/**
 * Every route, under the tag that groups it in openapi.json. Express tries routes in this order,
 * so the most frequent ones come first.
 * @type {Record<string, import('./http/mountRoute.js').Route[]>}
 */
export const routesByTag = {
  Home: homeRoutes,
  Account: accountRoutes,
  Ledger: ledgerRoutes,
  Payments: [...paymentRoutes, ...bankTransferRoutes],
  Incidents: incidentRoutes,
  Messages: messageRoutes,
  Notifications: [...notificationRoutes, ...deviceRoutes],
  Files: [...downloadRoutes, ...fileRoutes],
  Documents: [...documentRoutes, ...submissionRoutes],
  Inspections: inspectionRoutes,
  Applications: applicationRoutes,
  Residences: [
    ...residenceOverviewRoutes,
    ...residenceRoutes,
    ...announcementRoutes,
    ...eventRoutes,
  ],
  Exports: [...exportRoutes, ...dataExportRoutes],
  Authentication: authRoutes,
  Landlord: landlordRoutes,
  Leases: leaseRoutes,
  Users: [...inviteRoutes, ...tenancyRoutes, ...userRoutes],
  Deletion: deletionRoutes,
  Activity: activityRoutes,
  Health: healthRoutes,
};
