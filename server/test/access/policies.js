// A policy maps each caller to ALLOWED, or to the problem code that refuses them.

export const ALLOWED = 'allowed';

const NO_CALLER = {
  anonymous: 'unauthorized',
  foreignLandlord: 'unauthorized',
  foreignTenant: 'unauthorized',
  applicant: 'unauthorized',
  neighbor: 'unauthorized',
  coTenant: 'unauthorized',
  tenant: 'unauthorized',
  landlord: 'unauthorized',
};

function buildTenantPolicy(otherUserOutcome) {
  return {
    ...NO_CALLER,
    foreignTenant: otherUserOutcome,
    applicant: otherUserOutcome,
    neighbor: otherUserOutcome,
    coTenant: otherUserOutcome,
    tenant: ALLOWED,
  };
}

export const ANY_USER = buildTenantPolicy(ALLOWED);
export const TENANT_ONLY = buildTenantPolicy('not_found');
export const LEASE_TENANTS = { ...TENANT_ONLY, coTenant: ALLOWED };
export const LEASE_ROUTE = { ...LEASE_TENANTS, applicant: 'tenant_required' };
export const APPLICANT_ONLY = { ...TENANT_ONLY, tenant: 'not_found', applicant: ALLOWED };
export const TENANT_UPLOAD = buildTenantPolicy('file_not_found');

export const ANY_LANDLORD = { ...NO_CALLER, foreignLandlord: ALLOWED, landlord: ALLOWED };
export const LANDLORD_ONLY = { ...ANY_LANDLORD, foreignLandlord: 'not_found' };
export const LANDLORD_UPLOAD = { ...ANY_LANDLORD, foreignLandlord: 'file_not_found' };

export const PUBLIC = {
  ...ANY_USER,
  anonymous: ALLOWED,
  foreignLandlord: ALLOWED,
  landlord: ALLOWED,
};
