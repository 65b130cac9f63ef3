import { range } from 'es-toolkit/math';

/** Draws loops on the signature pad with real touch events, which could scroll the page. */
export async function drawSignature({ app, page }) {
  const pad = app.getControl('img', app.t('documents.sign.pad'));
  await pad.scrollIntoViewIfNeeded();
  const box = await pad.boundingBox();
  const [firstPoint, ...nextPoints] = range(30).map((step) => ({
    x: box.x + 50 + step * 6 + 24 * Math.cos(step * 0.7),
    y: box.y + 75 - (50 - step) * Math.sin(step * 0.7),
  }));

  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [firstPoint]);
  for (const point of nextPoints) await sendTouch('touchMove', [point]);
  await sendTouch('touchEnd', []);
}
