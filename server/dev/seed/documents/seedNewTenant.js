import { addDays, format, parseISO } from 'date-fns';
import { formatIsoDate } from '../dates.js';
import { LOGINS } from '../logins.js';
import { submitDocument } from './documentActions.js';
import { publishMoveInInspection } from './moveInInspection.js';
import { renderTextPdf } from './renderTextPdf.js';
import { MOVE_OUT_READINGS } from './seedFormerTenant.js';

const DAYS_UNTIL_EXPIRY = 24;

function renderInsuranceCertificate({ unitLabel }, expiryDate) {
  return renderTextPdf({
    issuer: {
      name: 'Mutuelle des Deux Rives',
      address: '8 quai Perrache\n69002 Lyon',
      primaryColor: '#1D6FB8',
    },
    title: 'Home insurance certificate',
    sections: {
      Policyholder: [`${LOGINS.theo.fullName}, ${unitLabel}, 12 rue des Acacias, 69003 Lyon.`],
      Cover: ['Fire, water damage, explosion and civil liability as a tenant.'],
      Validity: [`Until ${format(expiryDate, 'd MMMM yyyy')} inclusive.`],
    },
  });
}

export async function seedNewTenant({ clock, admins, leases, users: { theo } }) {
  const admin = admins.tilleul;
  const lease = leases.theo;
  clock.setTime(parseISO(`${lease.startDate}T10:30`));
  await publishMoveInInspection({ admin, lease }, MOVE_OUT_READINGS);

  const { id: documentId } = await admin.post('/admin/documents', {
    ownerUserId: theo.userId,
    leaseId: lease.id,
    type: 'certificate',
    title: 'Home insurance',
    status: 'requested',
  });
  const expiryDate = addDays(new Date(), DAYS_UNTIL_EXPIRY);
  const upload = await renderInsuranceCertificate(lease, expiryDate);
  await submitDocument(theo, { documentId, upload });
  await admin.post(`/admin/documents/${documentId}/acceptance`, {
    expiryDate: formatIsoDate(expiryDate),
  });
}
