import { computeSha256 } from '../../src/crypto.js';
import { insertLandlord } from '../../src/modules/landlords/landlords.repository.js';
import { createApiClient } from '../apiClient.js';
import { API_KEYS } from './logins.js';
import { renderImage } from './renderImage.js';

async function seedLandlord(server, { apiKey, paymentProfileId, logoName, ...fields }) {
  // The operator command generates a random key, and the explorer needs a fixed one.
  await insertLandlord(server.db, {
    name: fields.name,
    paymentProfileId,
    apiKeyHash: computeSha256(apiKey),
    createdAt: new Date(),
  });

  const admin = createApiClient({ baseUrl: server.baseUrl, token: apiKey });
  const logo = await admin.upload('/admin/files', await renderImage(logoName, 'png'));
  await admin.patch('/admin/landlord', { ...fields, logoFileKey: logo.fileKey });
  return admin;
}

/** Returns an admin API client for each landlord. */
export async function seedLandlords(server) {
  const tilleul = await seedLandlord(server, {
    apiKey: API_KEYS.tilleul,
    paymentProfileId: 'pro_tilleul',
    logoName: 'tilleul-logo',
    name: 'Tilleul Gestion',
    address: '18 rue de la République\n69002 Lyon',
    primaryColor: '#0F6E56',
    accentColor: '#F2B544',
    onlinePaymentEnabled: true,
    bankAccount: { iban: 'FR76 3000 6000 0112 3456 7890 189', bic: 'AGRIFRPP' },
  });
  const quaiNord = await seedLandlord(server, {
    apiKey: API_KEYS.quaiNord,
    logoName: 'quai-nord-logo',
    name: 'Quai Nord Immobilier',
    address: '4 quai du Wault\n59800 Lille',
    primaryColor: '#4338CA',
    accentColor: '#FB923C',
    locale: 'fr',
    bankAccount: { iban: 'FR14 2004 1010 0505 0001 3M02 606', beneficiaryName: 'SCI Quai Nord' },
  });
  return { tilleul, quaiNord };
}
