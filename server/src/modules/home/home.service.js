import { requireRecord } from '../../errors.js';
import { presentFile } from '../files/signedUrls.js';
import { presentLandlord } from '../landlords/landlords.service.js';
import { findHome, findUnreadCounts } from './home.repository.js';

export async function getHome(dependencies, { userId, leaseId }) {
  const { db, clock } = dependencies;
  const currentTime = clock.getCurrentTime();
  const home = requireRecord(await findHome(db, { userId, leaseId, currentTime }), 'lease');
  return {
    ...home,
    landlord: presentLandlord(dependencies, home.landlord),
    openIncidents: home.openIncidents.map((incident) => ({
      ...incident,
      photos: incident.photos.map((photo) => presentFile(dependencies, photo)),
    })),
  };
}

export async function getUnreadCounts({ db }, { userId, leaseId }) {
  const { unreadCounts } = await findUnreadCounts(db, { userId, leaseId });
  return unreadCounts;
}
