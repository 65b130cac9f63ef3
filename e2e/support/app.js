import { get } from 'es-toolkit/compat';
import { escapeRegExp } from 'es-toolkit/string';
import { en } from '../../src/locales/en';
import { fr } from '../../src/locales/fr';
import { readSignInCode } from '../../test/server/backOffice';

const TRANSLATIONS = { en, fr };

/** Drives the preview. `t('payments.pay.confirm')` matches that text with any interpolated values. */
export function createAppDriver(page, language = 'en') {
  function buildTextPattern(key) {
    const textParts = get(TRANSLATIONS[language], key).split(/\{\{\w+\}\}/);
    return new RegExp(`^${textParts.map(escapeRegExp).join('.+').replace(/\s/g, '\\s')}(,|$)`);
  }

  const getControl = (role, name) => page.getByRole(role, { name, exact: true });
  const pressButton = (name) => getControl('button', name).first().click();

  async function requestCode(email) {
    await getControl('textbox', buildTextPattern('auth.signIn.email')).fill(email);
    await pressButton(buildTextPattern('auth.signIn.submit'));
  }

  async function signIn(email) {
    await page.goto(process.env.TEST_API_URL);
    await requestCode(email);
    const codeField = getControl('textbox', buildTextPattern('auth.code.label'));
    await codeField.waitFor();
    await codeField.fill(await readSignInCode(email));
    await codeField.waitFor({ state: 'detached' });
  }

  return {
    t: buildTextPattern,
    getControl,
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    pressButton,
    pressTab: (name) => getControl('tab', name).click(),
    goBack: () => pressButton(buildTextPattern('common.back')),
    waitForToastToHide: () =>
      page.locator('[data-testid=toast][aria-hidden=true]').waitFor({ state: 'attached' }),
    requestCode,
    signIn,
  };
}
