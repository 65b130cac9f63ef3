import { API_KEYS } from '../../server/dev/seed/logins';
import { createClient, getLandlordDate, postCharge } from '../../test/server/backOffice';

const BALANCE_CENTS = 1_234_567;

async function patchEveryRecord(admin, path, changes) {
  const { items } = await admin.get(path);
  return Promise.all(items.map((item) => admin.patch(`${path}/${item.id}`, changes)));
}

/** Gives the seeded records a pale yellow brand, very long names and a five-digit balance. */
export async function applyExtremeData() {
  for (const admin of Object.values(API_KEYS).map(createClient)) {
    await admin.patch('/admin/landlord', {
      name: 'Société Civile Immobilière des Héritiers Montgolfier-Beaumarchais',
      primaryColor: '#FDF2A6',
      accentColor: '#F97316',
      logoFileKey: null,
    });
    await patchEveryRecord(admin, '/admin/residences', {
      name: 'Résidence Les Jardins Suspendus de la Croix-Rousse',
    });
    await patchEveryRecord(admin, '/admin/users', {
      fullName: 'Marie-Charlotte Anastasia de La Rochefoucauld-Liancourt',
    });
    const leases = await patchEveryRecord(admin, '/admin/leases', {
      unitLabel: 'Bâtiment C, escalier 4, 12e étage, porte gauche',
    });

    for (const lease of leases) {
      const { balanceCents } = await admin.get(`/admin/leases/${lease.id}/balance`);
      await postCharge(
        { admin, lease },
        {
          label: 'Régularisation annuelle des charges de chauffage collectif',
          category: 'other',
          date: getLandlordDate(-3),
          amountCents: BALANCE_CENTS - balanceCents,
        },
      );
    }
  }
}
