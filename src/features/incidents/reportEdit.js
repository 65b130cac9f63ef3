import { intersection } from 'es-toolkit/array';
import { ENTRY_OPTIONS } from './incidentOptions';

/** A report that shares neither its text nor a photo with the previous one is another fault. */
export function isReportEdit(report, previousReport) {
  const sharedPhotoKeys = intersection(report.photoKeys, previousReport.photoKeys);
  return report.text === previousReport.text || sharedPhotoKeys.length > 0;
}

function describeFields({ text, category, room, isUrgent, isEntryAllowed, availability }, t) {
  const entryOption = ENTRY_OPTIONS.find((option) => option.value === isEntryAllowed);
  return [
    text,
    t('edit.category', { category: t(`categories.${category}`) }),
    t('edit.room', { room: t(`rooms.${room}`) }),
    t(isUrgent ? 'form.urgent' : 'edit.notUrgent'),
    t(`edit.entry.${entryOption.name}`),
    availability.trim() ? t('atHome', { availability }) : t('edit.noAvailability'),
  ];
}

/**
 * Returns the reply that tells what `report` changes in `storedReport`, or null for no change.
 * It also corrects each of `earlierEdits`, whose reply the landlord may have received.
 */
export function buildEditReply({ report, storedReport, earlierEdits, attachmentKeys }, t) {
  const earlierVersions = [storedReport, ...earlierEdits].map((body) => describeFields(body, t));
  const lines = describeFields(report, t).filter((line) =>
    earlierVersions.some((earlierLines) => !earlierLines.includes(line)),
  );
  if (lines.length === 0 && attachmentKeys.length === 0) return null;
  return { text: [t('edit.heading'), ...lines].join('\n'), attachmentKeys };
}
