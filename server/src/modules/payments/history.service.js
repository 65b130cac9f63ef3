import { requireRecord } from '../../errors.js';
import { buildPage } from '../../http/pagination.js';
import { getLease } from '../leases/leases.service.js';
import {
  findVisiblePayment,
  selectLandlordPayments,
  selectTenantPayments,
} from './history.repository.js';

/** Returns the API's Payment as `userId` sees it, or as the landlord does without `userId`. */
export async function getPayment({ db }, { landlordId, userId, paymentId }) {
  return requireRecord(await findVisiblePayment(db, { landlordId, userId, paymentId }), 'payment');
}

export async function listTenantPayments({ db, clock }, parameters) {
  const currentTime = clock.getCurrentTime();
  return buildPage(await selectTenantPayments(db, { ...parameters, currentTime }), parameters);
}

export async function listLandlordPayments({ db }, parameters) {
  return buildPage(await selectLandlordPayments(db, parameters), parameters);
}

export async function listLeasePayments(dependencies, { landlordId, leaseId, ...page }) {
  const lease = await getLease(dependencies, { landlordId, leaseId });
  return listLandlordPayments(dependencies, { ...page, landlordId, leaseId: lease.id });
}
