import { hash } from 'node:crypto';
import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import { expect, it } from 'vitest';
import { createLandlord, createTenant } from '../support/accounts.js';
import { buildFormPdf, readFormCity, sendDocument, signDocument } from '../support/documents.js';
import { buildPdf, countPdfImages, downloadFile, readPdfPages } from '../support/files.js';

async function createSignedCopy(tenant, content) {
  const { signedFileKey } = await signDocument(tenant, await sendDocument(tenant, { content }));
  return downloadFile(tenant, signedFileKey);
}

it('has the original pages, then the certificate', async () => {
  const signedCopy = await createSignedCopy(await createTenant(), await buildPdf({ pageCount: 2 }));

  expect(await readPdfPages(signedCopy)).toEqual([
    'Page 1',
    'Page 2',
    expect.stringContaining('Signature certificate'),
  ]);
});

it("states the signer's name, e-mail and time, and the hash of the original", async () => {
  const tenant = await createTenant({ fullName: 'Łukasz Nguyễn', email: 'lukasz@example.com' });
  const original = await buildPdf();

  const [, certificate] = await readPdfPages(await createSignedCopy(tenant, original));

  expect(certificate.split('\n')).toEqual(
    expect.arrayContaining([
      'Łukasz Nguyễn',
      'lukasz@example.com',
      '8 January 2027, 10:00 (GMT+1)',
      hash('sha256', original),
    ]),
  );
});

it('shows the drawn signature on the certificate', async () => {
  const signedCopy = await createSignedCopy(await createTenant());

  expect(await countPdfImages(signedCopy, { pageNumber: 2 })).toBe(1);
});

it("writes the certificate in the landlord's locale", async () => {
  const tenant = await createTenant({ landlord: await createLandlord({ locale: 'fr' }) });

  const [, certificate] = await readPdfPages(await createSignedCopy(tenant));

  expect(certificate).toContain('Certificat de signature');
});

it('is readable when the original restricts editing', async () => {
  const signedCopy = await createSignedCopy(
    await createTenant(),
    await buildPdf({ text: 'Locked', passwords: { ownerPassword: 'owner' } }),
  );

  expect(await readPdfPages(signedCopy)).toEqual([
    'Locked 1',
    expect.stringContaining('Camille Martin'),
  ]);
});

it('keeps the rotation of the pages and adds an upright certificate', async () => {
  const original = await PDFDocument.create();
  original.addPage().setRotation(degrees(90));

  const signedCopy = await createSignedCopy(
    await createTenant(),
    Buffer.from(await original.save()),
  );

  const pages = (await PDFDocument.load(signedCopy)).getPages();
  expect(pages.map((page) => page.getRotation().angle)).toEqual([90, 0]);
});

it('keeps the values of form fields', async () => {
  const signedCopy = await createSignedCopy(await createTenant(), await buildFormPdf('Lyon'));

  expect(await readFormCity(signedCopy)).toBe('Lyon');
});
