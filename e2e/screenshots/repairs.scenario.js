import { LOGINS } from '../../server/dev/seed/logins';
import { updateResidence } from '../../test/server/residence';
import { getSeededUser, test } from './fixtures';

async function openIncidentList(app) {
  await app.signIn(LOGINS.camille.email);
  await app.pressTab(app.t('common.tabs.Incidents'));
}

test('an urgent report', async ({ app, captureScreen }) => {
  const { t } = app;
  const callButton = app.getControl('button', t('residence.contacts.phone.label'));
  await openIncidentList(app);
  await app.pressButton(/^Radiator stays cold/);
  await captureScreen('repair-urgent-thread', callButton);

  await app.goBack();
  await app.pressButton(t('incidents.newIncident'));
  await captureScreen('repair-form', app.getText(t('incidents.form.text')));

  await app.getControl('switch', t('incidents.form.urgent')).click();
  await captureScreen('repair-urgent-form', callButton);

  await updateResidence(await getSeededUser('tilleul', 'camille'), { contacts: [] });
  await app.getControl('textbox', t('incidents.form.availability')).focus();
  await captureScreen('repair-no-contact', app.getText(t('incidents.emergency.noContact')));
});

test('an appointment, then a rating', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { admin, lease } = await getSeededUser('tilleul', 'camille');
  await openIncidentList(app);
  await app.pressButton(/^Leak under the sink/);
  await captureScreen('repair-appointment', app.getControl('button', t('residence.calendar.add')));

  const { items } = await admin.get(`/admin/incidents?leaseId=${lease.id}&status=in_progress`);
  await admin.patch(`/admin/incidents/${items[0].id}`, { status: 'resolved' });
  await captureScreen('repair-unrated', app.getText(t('incidents.rating.question')));

  await app.getControl('radio', t('incidents.rating.scores.4')).click();
  const commentField = app.getControl('textbox', t('incidents.rating.comment'));
  await commentField.fill('Quick and tidy. '.repeat(70));
  await captureScreen('repair-rating-invalid', page.getByRole('alert'));

  await commentField.fill('Quick and tidy.');
  await captureScreen('repair-rating', commentField);

  await app.pressButton(t('incidents.rating.send'));
  await captureScreen('repair-rated', app.getText(t('incidents.rating.yours')));
});
