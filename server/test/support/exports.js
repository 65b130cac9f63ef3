import { createRecord } from './client.js';
import { downloadPdfPages } from './files.js';

/** Posts `body` to `path`, and returns each page of the resulting PDF as one line of text. */
export async function readExportedPages(tenant, path, body) {
  const { fileKey } = await createRecord(tenant.api, path, body);
  const pages = await downloadPdfPages(tenant, fileKey);
  return pages.map((page) => page.replace(/\s+/g, ' '));
}
