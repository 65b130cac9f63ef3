import { chunk } from 'es-toolkit';
import { formatDate } from '../../locales/format.js';
import { getTranslator } from '../../locales/index.js';
import { compactWhitespace, drawField, listAddressLines, startSection } from '../../pdf/blocks.js';
import { drawLetterhead, drawPageFooters } from '../../pdf/letterhead.js';
import {
  CONTENT_WIDTH_POINTS,
  MARGIN_POINTS,
  PDF_COLORS,
  renderPdf,
  reserveHeight,
  setTextStyle,
} from '../../pdf/pdfDocument.js';
import { buildReportTables } from './reportTables.js';

const GAP_POINTS = 8;
const PHOTO_COLUMN_COUNT = 3;
const PHOTO_WIDTH_POINTS =
  (CONTENT_WIDTH_POINTS - (PHOTO_COLUMN_COUNT - 1) * GAP_POINTS) / PHOTO_COLUMN_COUNT;
const PHOTO_HEIGHT_POINTS = (PHOTO_WIDTH_POINTS * 3) / 4;
const VALUE_WIDTH_POINTS = 120;
const LABEL_WIDTH_POINTS = CONTENT_WIDTH_POINTS - VALUE_WIDTH_POINTS - GAP_POINTS;
const CHIP_WIDTH_POINTS = 76;
const CHIP_HEIGHT_POINTS = 18;
const MIN_TABLE_HEIGHT_POINTS = 64;

const CONDITION_COLORS = {
  new: { text: '#1E40AF', fill: '#DBEAFE' },
  good: { text: '#166534', fill: '#DCFCE7' },
  worn: { text: '#92400E', fill: '#FEF3C7' },
  damaged: { text: '#B91C1C', fill: '#FEE2E2' },
};

function drawConditionChip(pdf, { t, condition, topY }) {
  const colors = CONDITION_COLORS[condition];
  const chipX = MARGIN_POINTS + CONTENT_WIDTH_POINTS - CHIP_WIDTH_POINTS;
  pdf
    .roundedRect(chipX, topY, CHIP_WIDTH_POINTS, CHIP_HEIGHT_POINTS, CHIP_HEIGHT_POINTS / 2)
    .fill(colors.fill);
  setTextStyle(pdf, 'label')
    .fillColor(colors.text)
    .text(t(`conditions.${condition}`), chipX, topY + CHIP_HEIGHT_POINTS / 2, {
      width: CHIP_WIDTH_POINTS,
      align: 'center',
      baseline: 'middle',
    });
}

function drawPhotoRow(pdf, photos) {
  reserveHeight(pdf, PHOTO_HEIGHT_POINTS);
  const rowY = pdf.y;
  const fit = [PHOTO_WIDTH_POINTS, PHOTO_HEIGHT_POINTS];
  photos.forEach((photo, columnIndex) => {
    const photoX = MARGIN_POINTS + columnIndex * (PHOTO_WIDTH_POINTS + GAP_POINTS);
    pdf.rect(photoX, rowY, ...fit).fill(PDF_COLORS.fill);
    pdf.image(photo, photoX, rowY, { fit, align: 'center', valign: 'center' });
  });
  pdf.y = rowY + PHOTO_HEIGHT_POINTS + GAP_POINTS;
}

/** The height of a room's name, notes and first row of photos, which stay on one page. */
function measureRoomStart(pdf, { room, notes, photoKeys }) {
  const nameHeight = setTextStyle(pdf, 'heading').heightOfString(room, {
    width: LABEL_WIDTH_POINTS,
  });
  const notesHeight = setTextStyle(pdf, 'body').heightOfString(compactWhitespace(notes ?? ''), {
    width: CONTENT_WIDTH_POINTS,
  });
  const photoHeight = photoKeys.length > 0 ? PHOTO_HEIGHT_POINTS : 0;
  return nameHeight + notesHeight + photoHeight + 2 * GAP_POINTS;
}

function drawRoom(pdf, { t, room, photosByKey }) {
  startSection(pdf, measureRoomStart(pdf, room));
  const topY = pdf.y;
  drawConditionChip(pdf, { t, condition: room.condition, topY });
  setTextStyle(pdf, 'heading')
    .text(room.room, MARGIN_POINTS, topY, { width: LABEL_WIDTH_POINTS })
    .moveDown(0.3);
  if (room.notes) setTextStyle(pdf, 'body').text(compactWhitespace(room.notes)).moveDown(0.5);

  const photos = room.photoKeys.map((fileKey) => photosByKey[fileKey]);
  chunk(photos, PHOTO_COLUMN_COUNT).forEach((rowPhotos) => drawPhotoRow(pdf, rowPhotos));
}

function drawTable(pdf, { heading, rows }) {
  if (rows.length === 0) return;
  startSection(pdf, MIN_TABLE_HEIGHT_POINTS);
  setTextStyle(pdf, 'heading').text(heading).moveDown(0.3);

  const labelOptions = { width: LABEL_WIDTH_POINTS };
  const valueOptions = { width: CONTENT_WIDTH_POINTS, align: 'right' };
  for (const { label, value } of rows) {
    reserveHeight(pdf, setTextStyle(pdf, 'body').heightOfString(label, labelOptions));
    const rowY = pdf.y;
    setTextStyle(pdf, 'body').text(label, MARGIN_POINTS, rowY, labelOptions).moveDown(0.4);
    const nextRowY = pdf.y;
    setTextStyle(pdf, 'strong').text(value, MARGIN_POINTS, rowY, valueOptions);
    pdf.y = nextRowY;
  }
}

function drawSummary(pdf, { t, date, dwelling, tenantNames }) {
  const { residenceName, unitLabel } = dwelling;
  const dwellingLines = [`${residenceName} · ${unitLabel}`, ...listAddressLines(dwelling)];
  drawField(pdf, { label: t('date'), value: date });
  drawField(pdf, { label: t('dwelling'), value: dwellingLines.join('\n') });
  drawField(pdf, {
    label: t('tenants', { count: tenantNames.length }),
    value: tenantNames.join('\n'),
  });
}

/** Resolves to the report's `{ title, content, pageCount }`. */
export default async function renderInspectionReport({
  letterhead,
  inspection,
  dwelling,
  tenantNames,
  photosByKey,
  createdAt,
}) {
  const { name: author, locale } = letterhead.landlord;
  const t = getTranslator(locale, 'inspections');
  const title = t(`titles.${inspection.kind}`);
  const date = formatDate(inspection.date, locale);
  const tables = buildReportTables(inspection, { t, locale });

  let pageCount;
  const content = await renderPdf({ title, author, locale, createdAt }, (pdf) => {
    drawLetterhead(pdf, letterhead);
    setTextStyle(pdf, 'title').text(title).moveDown(0.4);
    drawSummary(pdf, { t, date, dwelling, tenantNames });
    inspection.rooms.forEach((room) => drawRoom(pdf, { t, room, photosByKey }));
    tables.forEach((table) => drawTable(pdf, table));
    drawPageFooters(pdf, `${title} · ${date} · ${dwelling.unitLabel}`);
    pageCount = pdf.bufferedPageRange().count;
  });
  return { title, content, pageCount };
}
