/** Returns the `buildInput` that puts the id of the fixture's `recordName` in the path. */
export function nameRecord(recordName, body) {
  return (fixture) => ({ params: { id: fixture[recordName].id }, body });
}

export function nameTenant(body) {
  return ({ tenant }) => ({ params: { id: tenant.userId }, body });
}

export function queryLease({ lease }) {
  return { query: { leaseId: lease.id } };
}

export function queryResidence({ lease }) {
  return { query: { residenceId: lease.residenceId } };
}
