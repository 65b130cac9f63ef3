import { readFile } from 'node:fs/promises';
import { inviteTenant } from '../test/server/backOffice';
import { postEvent } from '../test/server/residence';
import { expect, test } from './support/fixtures';

test('the preview downloads an event as an iCalendar file', async ({ app, page }) => {
  const tenant = await inviteTenant();
  await postEvent(tenant, { title: 'Water off', startAt: '2099-01-11T08:00:00Z' });
  await app.signIn(tenant.email);
  await app.getText('Water off').click();

  const downloadEvent = page.waitForEvent('download');
  await app.pressButton('Add to calendar, Water off');

  const download = await downloadEvent;
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20990111T080000Z');
});
