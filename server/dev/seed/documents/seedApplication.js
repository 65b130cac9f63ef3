import { getEarlierTime } from '../dates.js';
import { LOGINS } from '../logins.js';
import { renderImage } from '../renderImage.js';
import { submitDocument } from './documentActions.js';
import { renderTextPdf } from './renderTextPdf.js';

const PAYSLIP_LINES = [
  'Gross salary: 3,120.00 €. Contributions: 686.40 €. Income tax: 146.02 €.',
  'Net pay: 2,287.58 €, paid by bank transfer.',
];

const PAYSLIPS = {
  issuer: {
    name: 'Atelier Beffroi',
    address: '31 rue Nationale\n59800 Lille',
    primaryColor: '#B4553F',
  },
  title: 'Payslips',
  sections: {
    Employee: [`${LOGINS.nora.fullName}, graphic designer, permanent full-time contract.`],
    October: PAYSLIP_LINES,
    November: PAYSLIP_LINES,
    December: PAYSLIP_LINES,
  },
};

const ELECTRICITY_BILL = {
  issuer: {
    name: 'Énergie de la Deûle',
    address: '2 avenue du Port\n59000 Lille',
    primaryColor: '#1D6FB8',
  },
  title: 'Electricity bill',
  sections: {
    'Account holder': [`${LOGINS.nora.fullName}, 9 rue des Arts, 59100 Roubaix.`],
    'Your use': ['312 kWh over two months, on the standard 6 kVA tariff.'],
    'Amount paid': ['88.46 € including tax, by direct debit.'],
  },
};

export async function seedApplication({ clock, admins: { quaiNord }, users: { nora } }) {
  clock.setTime(getEarlierTime(new Date(), { days: 5 }));
  const application = await quaiNord.post('/admin/applications', {
    userId: nora.userId,
    listingTitle: 'Two rooms with balcony, Lille',
    status: 'submitted',
    requiredPieces: [
      { label: 'Last three payslips' },
      { label: 'Tax notice', requestedNote: 'Every page of your latest notice.' },
      { label: 'Identity card', type: 'identity' },
      { label: 'Proof of address', type: 'certificate' },
    ],
  });

  const [payslipsId, , identityCardId, proofOfAddressId] = application.requiredPieces.map(
    (piece) => piece.documentId,
  );
  await submitDocument(nora, { documentId: payslipsId, upload: await renderTextPdf(PAYSLIPS) });
  await submitDocument(nora, {
    documentId: identityCardId,
    upload: await renderImage('document-identity-nora'),
  });
  await submitDocument(nora, {
    documentId: proofOfAddressId,
    upload: await renderTextPdf(ELECTRICITY_BILL),
  });

  clock.setTime(getEarlierTime(new Date(), { days: 2 }));
  await quaiNord.post(`/admin/documents/${payslipsId}/rejection`, {
    note: 'November is unreadable',
  });
}
