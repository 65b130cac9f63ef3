import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';
import { formatMoney } from '../../src/locales/format.js';

const STYLESHEET = readFileSync(new URL('checkout.css', import.meta.url), 'utf8');
const REDIRECT_DELAY_SECONDS = 1;
const RESULT_TITLES = {
  succeeded: 'Payment accepted',
  failed: 'Card declined',
  processing: 'Payment is processing',
};

function renderPage({ title, head = '', content }) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <style>${STYLESHEET}</style>
    ${head}
  </head>
  <body>
    <p class="test-banner">Test mode · No money moves</p>
    <main>${content}</main>
  </body>
</html>`;
}

export function renderCheckoutPage(payment) {
  const content = `
    <p class="caption">Rent payment</p>
    <h1 class="amount">${formatMoney(payment.amount, 'en')}</h1>
    <form method="post">
      <label>Card number <input value="4242 4242 4242 4242" readonly></label>
      <div class="columns">
        <label>Expiry date <input value="12 / 34" readonly></label>
        <label>Security code <input value="123" readonly></label>
      </div>
      <label>Name on card <input value="Test Cardholder" readonly></label>
      <button class="primary" name="status" value="succeeded">Pay</button>
      <p class="divider">or try another result</p>
      <div class="columns">
        <button name="status" value="failed">Decline</button>
        <button name="status" value="processing">Leave pending</button>
      </div>
    </form>
    <p class="caption note">Settle a pending payment later at /dev/checkout on this server.</p>`;
  return renderPage({ title: 'Test checkout', content });
}

export function renderResultPage(payment) {
  const title = RESULT_TITLES[payment.status] ?? 'This checkout is closed';
  const returnUrl = escapeHtml(payment.return_url);
  const head = `<meta http-equiv="refresh" content="${REDIRECT_DELAY_SECONDS}; url=${returnUrl}">`;
  // The browser preview shows this page in an iframe, whose navigation it cannot observe.
  const content = `
    <h1>${title}</h1>
    <p class="caption"><a id="return-link" href="${returnUrl}">Returning to the app…</a></p>
    <script>
      parent.postMessage({ navigationUrl: document.getElementById('return-link').href }, '*');
    </script>`;
  return renderPage({ title, head, content });
}

function renderPendingLink(payment) {
  return `
    <a class="row" href="${escapeHtml(payment.payment_link.link)}">
      <strong>${formatMoney(payment.amount, 'en')}</strong>
      <span class="caption">${escapeHtml(payment.payment_id)}</span>
    </a>`;
}

export function renderPendingListPage(payments) {
  const title = 'Pending payments';
  const hint = payments.length > 0 ? 'Open one to pay or decline it.' : 'No payment is pending.';
  const links = payments.map(renderPendingLink).join('');
  return renderPage({ title, content: `<h1>${title}</h1><p class="caption">${hint}</p>${links}` });
}

export function renderMissingPage() {
  const title = 'Unknown checkout';
  const hint = 'The test provider forgets its payments when it restarts. Start again from the app.';
  return renderPage({ title, content: `<h1>${title}</h1><p class="caption">${hint}</p>` });
}
