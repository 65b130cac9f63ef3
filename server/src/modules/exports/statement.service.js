import { getTranslator } from '../../locales/index.js';
import { CSV_CONTENT_TYPE, PDF_CONTENT_TYPE } from '../files/contentTypes.js';
import { renderLandlordPdf } from '../landlords/landlordPdf.js';
import { loadExportContext } from './exportContext.js';
import { storeExport } from './exportFiles.js';
import { selectStatementEntries } from './exports.repository.js';
import { buildStatementRows } from './statementContent.js';
import { renderStatementCsv } from './statementCsv.js';

const WORKER_URL = new URL('./statementPdf.worker.js', import.meta.url);

function buildFileName({ year, today, locale, extension }) {
  const t = getTranslator(locale, 'exports');
  return t('statement.fileName', { period: year ?? today, extension });
}

function buildCsvFile({ entries, context, year, locale = context.landlord.locale }) {
  return {
    name: buildFileName({ year, today: context.today, locale, extension: 'csv' }),
    contentType: CSV_CONTENT_TYPE,
    content: renderStatementCsv(buildStatementRows(entries, { year, locale }), locale),
  };
}

async function buildPdfFile(dependencies, { entries, context, year }) {
  const { locale } = context.landlord;
  const rows = buildStatementRows(entries, { year, locale });
  return {
    name: buildFileName({ year, today: context.today, locale, extension: 'pdf' }),
    contentType: PDF_CONTENT_TYPE,
    content: await renderLandlordPdf(dependencies, WORKER_URL, { ...context, year, rows }),
  };
}

export async function createStatementExport(dependencies, { tenant, format, year, locale }) {
  const entries = await selectStatementEntries(dependencies.db, tenant);
  const context = await loadExportContext(dependencies, tenant);
  const file =
    format === 'csv'
      ? buildCsvFile({ entries, context, year, locale })
      : await buildPdfFile(dependencies, { entries, context, year });
  return storeExport(dependencies, { ...file, tenant });
}
