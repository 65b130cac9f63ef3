import decodeQrCode from 'jsqr';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createCoTenant,
  createLandlord,
  createLease,
  createTenant,
  removeTenant,
  updateLease,
} from '../support/accounts.js';
import { getBody, listInvalidFields } from '../support/client.js';
import {
  createPayingTenant,
  recordPayment,
  sendPaymentWebhook,
  startOnlinePayment,
} from '../support/payments.js';
import { server } from '../support/testServer.js';

const IBAN = 'FR7630006000011234567890189';
const OTHER_IBAN = 'DE89370400440532013000';

function createTransferTenant(fields) {
  return createPayingTenant({ bankAccount: { iban: IBAN, ...fields } });
}

function setBankAccount({ landlord }, bankAccount) {
  return landlord.api.patch('/admin/landlord').send({ bankAccount });
}

async function getDetails(tenant) {
  const { details } = await getBody(tenant.api, '/bank-transfer');
  return details;
}

async function scanQrCode(tenant) {
  const { qrCodeSvg } = await getDetails(tenant);
  const pixels = await sharp(Buffer.from(qrCodeSvg)).resize(600).ensureAlpha().raw().toBuffer();
  return decodeQrCode(pixels, 600, 600).data;
}

describe("a landlord's bank account", () => {
  it('ignores spaces and letter case', async () => {
    const landlord = await createLandlord({
      bankAccount: { iban: ' fr76 3000\u00a06000 0112 3456 7890 189', bic: 'agri fr pp' },
    });

    expect(await getBody(landlord.api, '/admin/landlord')).toMatchObject({
      bankAccount: { iban: IBAN, bic: 'AGRIFRPP', beneficiaryName: null },
    });
  });

  it.each([
    ['bankAccount.iban', { iban: 'FR7630006000011234567890188' }],
    ['bankAccount.bic', { iban: IBAN, bic: 'AGRI' }],
  ])('refuses an invalid %s', async (field, bankAccount) => {
    const response = await setBankAccount({ landlord: await createLandlord() }, bankAccount);

    expect(listInvalidFields(response)).toEqual([field]);
  });

  it("drops the previous account's BIC", async () => {
    const tenant = await createTransferTenant({ bic: 'AGRIFRPP' });

    await setBankAccount(tenant, { iban: OTHER_IBAN });

    expect(await getDetails(tenant)).toMatchObject({ iban: OTHER_IBAN, bic: null });
  });
});

describe("a lease's payment reference", () => {
  it('differs between leases by default', async () => {
    const landlord = await createLandlord();

    const leases = [await createLease(landlord), await createLease(landlord)];

    expect(leases[0].paymentReference).not.toBe(leases[1].paymentReference);
  });

  it('survives other changes to the lease', async () => {
    const tenant = await createTransferTenant();

    await updateLease(tenant, { unitLabel: 'Apt 9' });

    expect(await getDetails(tenant)).toMatchObject({ reference: tenant.lease.paymentReference });
  });

  it.each(['Loyer\n3B', 'Été', 'A'.repeat(36)])('refuses %j', async (paymentReference) => {
    const { landlord, lease } = await createTenant();

    const response = await landlord.api
      .patch(`/admin/leases/${lease.id}`)
      .send({ paymentReference });

    expect(listInvalidFields(response)).toEqual(['paymentReference']);
  });
});

describe('transfer details', () => {
  it('are absent without a bank account', async () => {
    expect(await getDetails(await createTenant())).toBeNull();
  });

  it('are absent for a removed tenant', async () => {
    const tenant = await createTransferTenant();

    await removeTenant(tenant);

    expect(await getDetails(tenant)).toBeNull();
  });

  it('have no amount or code while an online payment is processing', async () => {
    const tenant = await createTransferTenant();

    await sendPaymentWebhook(await startOnlinePayment(tenant), 'payment_processing');

    expect(await getDetails(tenant)).toMatchObject({ amountCents: null, qrCodeSvg: null });
  });

  it('report an unsubmitted checkout to the co-tenant only', async () => {
    const tenant = await createTransferTenant();
    const coTenant = await createCoTenant(tenant);

    await startOnlinePayment(tenant);

    expect(await getDetails(tenant)).toMatchObject({ isPaymentInProgress: false });
    expect(await getDetails(coTenant)).toMatchObject({ isPaymentInProgress: true });
  });
});

describe("Home's acceptsBankTransfer", () => {
  async function getAcceptsBankTransfer(tenant) {
    const home = await getBody(tenant.api, '/home');
    return home.acceptsBankTransfer;
  }

  it('is true when the landlord has a bank account', async () => {
    expect(await getAcceptsBankTransfer(await createTransferTenant())).toBe(true);
  });

  it('is false without a bank account', async () => {
    expect(await getAcceptsBankTransfer(await createTenant())).toBe(false);
  });

  it('is false once the lease has ended', async () => {
    const tenant = await createTransferTenant();

    await updateLease(tenant, { status: 'ended' });

    expect(await getAcceptsBankTransfer(tenant)).toBe(false);
  });
});

describe('the IBAN change notice', () => {
  const CHANGE_TIME = expect.stringMatching(/^2027-01-08T/);

  it.each([
    ['is absent for the first IBAN', [], null],
    ['follows another IBAN', [OTHER_IBAN], CHANGE_TIME],
    ['follows a removal and another IBAN', [null, OTHER_IBAN], CHANGE_TIME],
    ['is absent after a removal and the same IBAN', [null, IBAN], null],
  ])('%s', async (_title, ibans, expectedTime) => {
    const tenant = await createTransferTenant();

    for (const iban of ibans) await setBankAccount(tenant, iban && { iban }).expect(200);

    const { recentIbanChangeAt } = await getDetails(tenant);
    expect(recentIbanChangeAt).toEqual(expectedTime);
  });

  it.each([
    ['remains', 59, CHANGE_TIME],
    ['ends', 60, null],
  ])('%s after %i days', async (_title, days, expectedTime) => {
    const tenant = await createTransferTenant();
    await setBankAccount(tenant, { iban: OTHER_IBAN });

    server.clock.advanceTime({ days });

    const { recentIbanChangeAt } = await getDetails(tenant);
    expect(recentIbanChangeAt).toEqual(expectedTime);
  });
});

describe('the EPC QR code', () => {
  it('holds the account, the balance and the reference', async () => {
    const tenant = await createTransferTenant({ bic: 'AGRIFRPP', beneficiaryName: 'SCI Lefèvre' });
    await updateLease(tenant, { paymentReference: 'ACACIAS-3B' });

    expect(await scanQrCode(tenant)).toBe(
      `BCD\n002\n1\nSCT\nAGRIFRPP\nSCI Lefèvre\n${IBAN}\nEUR750.00\n\n\nACACIAS-3B`,
    );
  });

  it('has no amount when the tenant is in credit', async () => {
    const tenant = await createTransferTenant();
    await recordPayment(tenant, { amountCents: 80000 });

    expect(await scanQrCode(tenant)).toContain(`${IBAN}\n\n\n\nPAL-`);
  });

  it('keeps a name on one line', async () => {
    const tenant = await createTransferTenant({ beneficiaryName: 'SCI\r\nQuai\u0085Nord' });

    expect(await scanQrCode(tenant)).toContain(`\nSCI Quai Nord\n${IBAN}`);
  });

  it.each([
    ['A', 70],
    ['ễ', 70],
    ['𠮷', 35],
  ])('cuts a long name made of %s to %i characters', async (character, expectedLength) => {
    const tenant = await createTransferTenant({ beneficiaryName: character.repeat(200) });

    expect(await scanQrCode(tenant)).toContain(`\n${character.repeat(expectedLength)}\n`);
  });
});
