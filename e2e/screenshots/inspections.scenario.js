import { LOGINS } from '../../server/dev/seed/logins';
import { getLandlordDate } from '../../test/server/backOffice';
import { downloadFile } from '../../test/server/documents';
import { pickFiles } from '../support/pickFiles';
import { getSeededUser, test } from './fixtures';

async function scrollToTop(locator) {
  await locator.evaluate((element) => element.scrollIntoView());
  return locator;
}

test('a move-out beside its move-in', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.signIn(LOGINS.lea.email);
  await app.pressTab(t('common.tabs.Documents'));
  await app.getText(t('inspections.kind.move_in')).waitFor();
  await app.getText(t('inspections.kind.move_out')).last().click();
  await captureScreen('move-out', app.getText(t('inspections.comparison.title')));
  await captureScreen('move-out-addenda', await scrollToTop(app.getText('Cellar')));
  await captureScreen('move-out-meters', await scrollToTop(app.getText(t('inspections.meters'))));
});

test('an addendum', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { admin, email, lease } = await getSeededUser('tilleul', 'theo');
  const { items } = await admin.get(`/admin/inspections?leaseId=${lease.id}`);
  const [inspection] = items;
  const [photo] = inspection.rooms[2].photos;
  const prompt = app.getText(t('inspections.addendum.add'));

  await app.signIn(email);
  await app.getText(t('inspections.kind.move_in')).click();
  await captureScreen('addendum-prompt', prompt);

  await prompt.click();
  await app.pressButton(t('inspections.addendum.send'));
  await captureScreen('addendum-invalid', page.getByRole('alert'));

  await app
    .getControl('textbox', t('inspections.addendum.text'))
    .fill('The wardrobe mirror in the bedroom is chipped at the bottom.');
  await pickFiles(page, () => app.pressButton(t('uploads.photosField.sources.gallery')), [
    { ...photo, content: await downloadFile(photo) },
  ]);
  await captureScreen('addendum', app.getControl('button', t('uploads.remove')));

  await app.pressButton(t('inspections.addendum.send'));
  await app.getText(t('inspections.addendum.send')).waitFor({ state: 'hidden' });
  const listLabel = app.getText(t('inspections.addendum.list'));
  await captureScreen('addendum-sent', await scrollToTop(listLabel));

  await app.waitForToastToHide();
  await prompt.click();
  await admin.patch(`/admin/inspections/${inspection.id}`, { date: getLandlordDate(-11) });
  await captureScreen('addendum-closed', app.getText(t('inspections.addendum.closed')));
});
