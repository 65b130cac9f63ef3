import { max as getLatestDate } from 'date-fns/max';
import { sumBy } from 'es-toolkit';
import { ConflictError } from '../../errors.js';
import { getTranslator } from '../../locales/index.js';
import { PDF_CONTENT_TYPE } from '../files/contentTypes.js';
import { renderLandlordPdf } from '../landlords/landlordPdf.js';
import { buildPeriods } from '../receipts/receiptContent.js';
import { loadExportContext } from './exportContext.js';
import { storeExport } from './exportFiles.js';
import { RENT_PROOF_MONTH_COUNTS } from './exports.schemas.js';
import { selectPaidDebits, selectPaidMonths } from './paidMonths.repository.js';

const WORKER_URL = new URL('./rentProofPdf.worker.js', import.meta.url);

/** A co-tenant who joined later is not named on the months that others paid. */
function listTenantNamesAt(time, { tenancies, tenantNames }) {
  const names = tenancies
    .filter(({ addedAt, removedAt }) => addedAt <= time && (!removedAt || removedAt > time))
    .map((tenancy) => tenancy.fullName);
  // A back office can import a ledger before it invites the tenants.
  return names.length > 0 ? names : tenantNames;
}

function buildMonthlyReceipt(period, { debits, context }) {
  const monthDebits = debits.filter((debit) => debit.month === period.month);
  const settledAt = getLatestDate(monthDebits.map((debit) => debit.settledAt));
  return {
    period,
    amountCents: sumBy(monthDebits, (debit) => debit.paidCents),
    payments: monthDebits.flatMap((debit) => debit.payments),
    tenantNames: listTenantNamesAt(settledAt, context),
  };
}

export async function listPaidMonths({ db }, tenant) {
  const monthCount = Math.max(...RENT_PROOF_MONTH_COUNTS);
  return { months: await selectPaidMonths(db, { tenant, monthCount }) };
}

export async function createRentProof(dependencies, { tenant, monthCount }) {
  const debits = await selectPaidDebits(dependencies.db, { tenant, monthCount });
  if (debits.length === 0) {
    throw new ConflictError('no_paid_month', 'lease has no month whose rent is paid in full');
  }

  const periods = buildPeriods(debits).toReversed();
  const context = await loadExportContext(dependencies, tenant);
  const receipts = periods.map((period) => buildMonthlyReceipt(period, { debits, context }));
  const t = getTranslator(context.landlord.locale, 'exports');
  return storeExport(dependencies, {
    tenant,
    name: t('rentProof.fileName', { date: context.today }),
    contentType: PDF_CONTENT_TYPE,
    content: await renderLandlordPdf(dependencies, WORKER_URL, { ...context, receipts }),
  });
}
