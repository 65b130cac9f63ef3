import { computeSha256, generateToken } from '../../crypto.js';
import { requireRecord, UnauthorizedError } from '../../errors.js';
import {
  findApiKeyOwner,
  insertLandlord,
  saveLandlordCredentials,
} from './landlords.repository.js';

function generateApiKey() {
  return `palier_${generateToken()}`;
}

export async function authenticateApiKey({ db }, { apiKey }) {
  const caller = await findApiKeyOwner(db, { apiKeyHash: computeSha256(apiKey) });
  if (!caller) throw new UnauthorizedError('API key is unknown');
  return caller;
}

export async function createLandlord({ db, clock }, { name, paymentProfileId }) {
  const apiKey = generateApiKey();
  const landlord = await insertLandlord(db, {
    name,
    paymentProfileId,
    apiKeyHash: computeSha256(apiKey),
    createdAt: clock.getCurrentTime(),
  });
  return { landlordId: landlord.id, apiKey };
}

export async function updateLandlordCredentials(
  { db },
  { landlordId, paymentProfileId, shouldRotateApiKey },
) {
  const apiKey = shouldRotateApiKey ? generateApiKey() : undefined;
  const apiKeyHash = apiKey && computeSha256(apiKey);
  const landlord = await saveLandlordCredentials(db, { landlordId, paymentProfileId, apiKeyHash });
  return { ...requireRecord(landlord, 'landlord'), apiKey };
}
