import { addDays } from 'date-fns/addDays';
import { range } from 'es-toolkit/math';
import { CALENDAR_RESULT_KEY } from '../../dev/browser/openCalendarForm';
import { LOGINS } from '../../server/dev/seed/logins';
import { inviteTenant } from '../../test/server/backOffice';
import { postAnnouncement, postEvent } from '../../test/server/residence';
import { getSeededUser, test } from './fixtures';

test('a residence', async ({ app, page, captureScreen, captureQueryStates }) => {
  const { t } = app;
  const tenant = await getSeededUser('tilleul', 'camille');
  await postEvent(tenant, { startAt: addDays(new Date(), -1), endAt: addDays(new Date(), 3) });
  await postAnnouncement(tenant, {
    title: 'Heating works this winter',
    body: 'The boiler will be replaced, and each flat will get new thermostatic valves. '.repeat(8),
  });
  await app.signIn(LOGINS.camille.email);
  await captureQueryStates('residence', {
    path: '/residence',
    openScreen: () => app.getText('Stairwell painting').click(),
  });
  await captureScreen('residence', app.getText(t('residence.events.title')));

  await app.getText('Door code').evaluate((element) => element.scrollIntoView(false));
  await captureScreen('residence-contacts', app.getText('Door code'));

  await page.context().setOffline(true);
  await app.getText(t('common.asOfTime')).scrollIntoViewIfNeeded();
  await captureScreen('residence-offline', app.getText(t('common.asOfTime')));
});

test('an empty residence', async ({ app, captureScreen }) => {
  const { t } = app;
  const { admin } = await getSeededUser('tilleul', 'camille');
  const { email } = await inviteTenant({ admin });
  await app.signIn(email);
  await app.getText(t('home.building.summary')).click();
  await captureScreen('residence-empty', app.getText(t('residence.events.empty.title')));
});

test('a notified announcement below many events', async ({ app, captureScreen }) => {
  const { t } = app;
  const tenant = await getSeededUser('tilleul', 'camille');
  for (const dayCount of range(20, 23)) {
    await postEvent(tenant, { startAt: addDays(new Date(), dayCount) });
  }
  await postAnnouncement(tenant, { title: 'New parcel lockers', body: 'They are in the hall.' });
  await app.signIn(tenant.email);
  await app.pressButton(t('common.notifications'));
  await app.pressButton(/^New parcel lockers/);
  await captureScreen('residence-notified', app.getText('They are in the hall.'));
});

test('adding an event to the calendar', async ({ app, page, captureScreen }) => {
  const { t } = app;
  async function addToCalendar(result) {
    await page.evaluate((entry) => localStorage.setItem(...entry), [CALENDAR_RESULT_KEY, result]);
    await app.pressButton(t('residence.calendar.add'));
  }
  await app.signIn(LOGINS.camille.email);
  await app.getText('Plumber’s visit').click();

  await addToCalendar('denied');
  await captureScreen('calendar-denied', app.getText(t('residence.calendar.denied.title')));
  await app.pressButton(t('common.cancel'));

  await addToCalendar('saved');
  await captureScreen('calendar-saved', app.getText(t('residence.calendar.saved')));
});
