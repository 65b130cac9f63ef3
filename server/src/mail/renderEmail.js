import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { compact } from 'es-toolkit';
import escapeHtml from 'escape-html';

extend([a11yPlugin]);

const STYLES = {
  body: 'margin:0;padding:24px 12px;background:#F6F7F9;font-family:Figtree,Helvetica,Arial,sans-serif',
  card: 'max-width:480px;margin:0 auto;background:#FFFFFF;border:1px solid #E5E7EB;border-radius:14px;overflow:hidden',
  header: 'padding:18px 24px;font-size:18px;font-weight:700',
  logo: 'margin-right:12px;border-radius:10px;background:#FFFFFF;vertical-align:middle',
  heading: 'margin:0 0 12px;color:#111827;font-size:24px',
  paragraph: 'margin:0 0 14px;color:#4B5563;font-size:15px;line-height:22px',
  code: 'margin:20px 0;padding:16px;border-radius:12px;background:#F6F7F9;color:#111827;font-size:34px;font-weight:800;letter-spacing:8px;text-align:center',
  footer: 'margin:20px 0 0;color:#6B7280;font-size:13px;line-height:18px',
};

function renderHeader({ name, logoUrl, primaryColor }) {
  const textColor = colord('#FFFFFF').isReadable(primaryColor) ? '#FFFFFF' : '#000000';
  const logo = logoUrl
    ? `<img src="${escapeHtml(logoUrl)}" alt="" height="40" style="${STYLES.logo}">`
    : '';
  const style = `${STYLES.header};background:${primaryColor};color:${textColor}`;
  return `<div style="${style}">${logo}${escapeHtml(name)}</div>`;
}

function renderParagraph(text, style) {
  return `<p style="${style}">${escapeHtml(text)}</p>`;
}

/** Returns the `text` and `html` parts of a message in the landlord's branding. */
export function renderEmail({ branding, locale, heading, paragraphs, code, footer }) {
  const text = compact([heading, ...paragraphs, code, footer, branding.name]).join('\n\n');
  const html = `<!doctype html>
<html lang="${locale}">
  <head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
  <body style="${STYLES.body}">
    <div style="${STYLES.card}">
      ${renderHeader(branding)}
      <div style="padding:24px">
        <h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>
        ${paragraphs.map((paragraph) => renderParagraph(paragraph, STYLES.paragraph)).join('')}
        ${code ? renderParagraph(code, STYLES.code) : ''}
        ${renderParagraph(footer, STYLES.footer)}
      </div>
    </div>
  </body>
</html>`;
  return { text, html };
}
