import { loadLandlordContext } from '../landlords/landlordContext.js';
import { findVisibleDwelling } from '../leases/leases.repository.js';
import { selectTenancies } from './exports.repository.js';

/** Returns the landlord context with the dwelling and its tenants, as `tenant` can read them. */
export async function loadExportContext(dependencies, tenant) {
  const context = await loadLandlordContext(dependencies, tenant);
  const { dwelling } = await findVisibleDwelling(dependencies.db, tenant);
  const tenancies = await selectTenancies(dependencies.db, tenant);
  const tenantNames = tenancies
    .filter((tenancy) => !tenancy.removedAt)
    .map((tenancy) => tenancy.fullName);
  return { ...context, dwelling, tenancies, tenantNames };
}
