import { screen, waitFor } from '@testing-library/react-native';
import { network } from '../../../../test/app/network';
import { loadDisplayedPdf } from '../../../../test/app/pdfViewer';
import { openApp, pressButton, pressControl, pressTab } from '../../../../test/app/renderApp';
import {
  createLandlord,
  createTenant,
  postCharge,
  recordPayment,
} from '../../../../test/server/backOffice';

async function createPaidTenant() {
  const tenant = await createTenant({ admin: await createLandlord({ locale: 'fr' }) });
  await postCharge(tenant, { date: '2025-12-10', amountCents: 75000 });
  await recordPayment(tenant, { date: '2026-01-04', amountCents: 75000 });
  return tenant;
}

async function openExport(tenant, name) {
  const phone = await openApp(tenant);
  await pressTab('Payments');
  await pressButton('Download a document');
  await pressButton(name);
  return phone;
}

async function createCsv() {
  const phone = await openExport(await createPaidTenant(), /^Account statement/);
  await pressControl('radio', '2026');
  await pressControl('radio', /^CSV/);
  await pressButton('Create CSV');
  await screen.findByRole('button', { name: 'Share' });
  return phone;
}

/** Resolves to the text of the shared file. */
async function shareCsv() {
  const { fileTransfer } = await createCsv();
  await pressButton('Share');
  await waitFor(() => expect(fileTransfer.shareFile).toHaveBeenCalled());
  const [uri] = fileTransfer.shareFile.mock.lastCall;
  return String(fileTransfer.files.get(uri));
}

describe('proof of rent', () => {
  it('opens as a PDF', async () => {
    const phone = await openExport(await createPaidTenant(), /^Proof of rent/);

    await pressButton('Create PDF');

    expect(String(await loadDisplayedPdf(phone))).toMatch(/^%PDF-/);
  });

  it('says when fewer months are paid than requested', async () => {
    await openExport(await createPaidTenant(), /^Proof of rent/);

    expect(await screen.findByText(/^Only 1 month is paid in full/)).toBeOnTheScreen();
  });

  it('says when no month is paid', async () => {
    await openExport(await createTenant({ balanceCents: 75000 }), /^Proof of rent/);

    expect(await screen.findByText('No month paid in full yet')).toBeOnTheScreen();
  });
});

describe('statement export', () => {
  it('opens as a PDF', async () => {
    const phone = await openExport(await createPaidTenant(), /^Account statement/);

    await pressButton('Create PDF');

    expect(String(await loadDisplayedPdf(phone))).toMatch(/^%PDF-/);
  });

  it('shares a CSV of the chosen year only', async () => {
    const csvText = await shareCsv();

    expect(csvText).toContain('2026-01-04');
    expect(csvText).not.toContain('2025-12-10');
  });

  it("writes the CSV in the app's language, not the landlord's", async () => {
    expect(await shareCsv()).toContain('Balance');
  });

  it('discards a CSV when another year is chosen', async () => {
    await createCsv();

    await pressControl('radio', '2025');

    expect(screen.queryByRole('button', { name: 'Share' })).not.toBeOnTheScreen();
  });

  it('is refused offline', async () => {
    await openExport(await createPaidTenant(), /^Account statement/);
    await screen.findByText('Format');
    network.setConnected(false);

    await pressButton('Create PDF');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});
