import { formatDate, formatMoney } from '../../locales/format.js';
import { getTranslator } from '../../locales/index.js';

function formatDueSoon(t, { details, locale }) {
  return {
    title: t('dueSoon.title', { date: formatDate(details.dueDate, locale) }),
    body: t('dueSoon.body', { amount: formatMoney(details.amountCents, locale) }),
  };
}

function formatReply(t, { targetType, details, landlordName }) {
  const body = targetType === 'incident' ? t(`incidentCategory.${details.category}`) : landlordName;
  return { title: t(`reply.${targetType}`), body };
}

function formatStatus(t, { targetType, details }) {
  const body =
    targetType === 'incident' ? t(`incidentCategory.${details.category}`) : details.title;
  return { title: t(`status.${targetType}.${details.status}`), body };
}

function formatDocument(t, { details }) {
  return { title: t(`document.${details.event}`), body: details.title };
}

function formatAnnouncement(_t, { details }) {
  return { title: details.title, body: details.residenceName };
}

const FORMATTERS_BY_KIND = {
  due_soon: formatDueSoon,
  reply: formatReply,
  status: formatStatus,
  document: formatDocument,
  announcement: formatAnnouncement,
};

/** Returns `{ title, body }`. A locked phone shows them, so they hold no message content. */
export function formatNotification({ kind, targetType, details }, { locale, landlord }) {
  const t = getTranslator(locale, 'notifications');
  return FORMATTERS_BY_KIND[kind](t, { targetType, details, locale, landlordName: landlord.name });
}
