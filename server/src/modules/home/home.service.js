import { requireRecord } from '../../errors.js';
import { presentLandlord } from '../landlords/landlords.service.js';
import { findHome } from './home.repository.js';

export async function getHome(dependencies, { userId, leaseId }) {
  const { db, clock } = dependencies;
  const currentTime = clock.getCurrentTime();
  const home = requireRecord(await findHome(db, { userId, leaseId, currentTime }), 'lease');
  return { ...home, landlord: presentLandlord(dependencies, home.landlord) };
}
