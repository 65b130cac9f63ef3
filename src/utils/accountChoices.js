/** Lists each lease, or application, that the signed-in address can open with any landlord. */
export function listAccountChoices(account) {
  const currentAccount = { userId: account.id, landlord: account.landlord, leases: account.leases };

  return [currentAccount, ...account.otherAccounts].flatMap(({ userId, landlord, leases }) => {
    if (leases.length === 0) return [{ userId, landlord, lease: null }];
    return leases.map((lease) => ({ userId, landlord, lease }));
  });
}
