import { range } from 'es-toolkit/math';
import { LOGINS } from '../../server/dev/seed/logins';
import { test } from './fixtures';

test('sign-in', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const codeField = app.getControl('textbox', t('auth.code.label'));
  await page.goto(process.env.TEST_API_URL);
  await captureScreen('sign-in', app.getText(t('auth.signIn.title')));

  await app.requestCode('stranger@example.com');
  await captureScreen('sign-in-not-invited', app.getText(t('errors.not_invited')));

  await app.requestCode(LOGINS.camille.email);
  await codeField.fill('481');
  await captureScreen('code', app.getText(t('auth.code.title')));

  for (const attemptIndex of range(5)) {
    await codeField.fill(`00000${attemptIndex}`);
    await app.getText(t('errors.code_incorrect')).waitFor();
  }
  await captureScreen('code-incorrect', app.getText(t('errors.code_incorrect')));

  await codeField.fill('123456');
  await captureScreen('code-wait', app.getText(t('errors.too_many_attempts')));

  await app.goBack();
  await page.context().setOffline(true);
  await app.requestCode(LOGINS.camille.email);
  await captureScreen('sign-in-offline', app.getText(t('errors.offline')));
});
