import { LOGINS } from '../../server/dev/seed/logins';
import { inviteTenant } from '../../test/server/backOffice';
import { test } from './fixtures';

async function openExport(app, name) {
  await app.pressButton(app.t('payments.exports.title'));
  await app.pressButton(app.t(`payments.${name}.title`));
}

test('proof of rent and statement', async ({ app, captureScreen, captureQueryStates }) => {
  const { t } = app;
  await app.signIn(LOGINS.hugo.email);
  await app.pressTab(t('common.tabs.Payments'));
  await app.pressButton(t('payments.exports.title'));
  await captureScreen('export-sheet', app.getText(t('payments.rentProof.summary')));

  await captureQueryStates('rent-proof', {
    path: '/paid-months',
    openScreen: () => app.pressButton(t('payments.rentProof.title')),
  });
  await captureScreen('rent-proof', app.getText(t('payments.rentProof.months')));
  await app.pressTab(/^12 /);
  await captureScreen(
    'rent-proof-fewer-months',
    app.getText(t('payments.rentProof.fewerMonths_other')),
  );
  await app.pressButton(t('payments.exports.pdf.create'));
  await captureScreen('rent-proof-pdf', app.getText(t('files.pagePosition')));
  await app.goBack();
  await app.goBack();

  await openExport(app, 'statementExport');
  await captureScreen('export-statement', app.getText(t('payments.exports.format')));
  await app.getControl('radio', t('payments.exports.csv.name')).click();
  await app.pressButton(t('payments.exports.csv.create'));
  await captureScreen('export-statement-csv', app.getText(t('payments.exports.ready')));
});

test('nothing to export', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.signIn((await inviteTenant()).email);
  await app.pressTab(t('common.tabs.Payments'));

  await openExport(app, 'rentProof');
  await captureScreen('rent-proof-empty', app.getText(t('payments.rentProof.empty.title')));
  await app.goBack();

  await openExport(app, 'statementExport');
  await captureScreen(
    'export-statement-empty',
    app.getText(t('payments.statementExport.empty.title')),
  );
});
