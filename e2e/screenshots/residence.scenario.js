import { addDays } from 'date-fns/addDays';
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
