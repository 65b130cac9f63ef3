import { loadBookingContext } from '../payments/booking.service.js';
import { findReceiptParties } from '../receipts/receipts.repository.js';
import { selectTenancies } from './exports.repository.js';

/** Returns the booking context with the dwelling and its tenants, as `tenant` can read them. */
export async function loadExportContext(dependencies, tenant) {
  const context = await loadBookingContext(dependencies, tenant);
  const { dwelling } = await findReceiptParties(dependencies.db, tenant);
  const tenancies = await selectTenancies(dependencies.db, tenant);
  const tenantNames = tenancies
    .filter((tenancy) => !tenancy.removedAt)
    .map((tenancy) => tenancy.fullName);
  return { ...context, dwelling, tenancies, tenantNames };
}
