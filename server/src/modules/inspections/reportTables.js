import { formatDate } from '../../locales/format.js';

function formatMeterReading({ type, serialNumber, value, unit }, t) {
  const meterName = t(`meterTypes.${type}`);
  return {
    label: serialNumber ? `${meterName} · ${t('serialNumberPrefix')} ${serialNumber}` : meterName,
    value: t(`meterValues.${unit}`, { value }),
  };
}

function formatKey({ label, count }) {
  return { label, value: String(count) };
}

function formatMoveInRoom({ moveIn, moveOut, change }, t) {
  if (!moveIn) return { label: moveOut.room, value: t('comparison.notListed') };
  return {
    label: `${moveIn.room} · ${t(`comparison.changes.${change}`)}`,
    value: t(`conditions.${moveIn.condition}`),
  };
}

function listMoveInItems(pairs) {
  return pairs.map((pair) => pair.moveIn).filter(Boolean);
}

function buildMoveInTables({ moveInDate, rooms, meterReadings, keys, addenda }, { t, locale }) {
  const roomRows = rooms.map((pair) => formatMoveInRoom(pair, t));
  // Account deletion erases an addendum's author and photos, which a frozen file could not follow.
  if (addenda.length > 0) {
    roomRows.push({ label: t('comparison.addenda'), value: String(addenda.length) });
  }
  return [
    { heading: t('comparison.rooms', { date: formatDate(moveInDate, locale) }), rows: roomRows },
    {
      heading: t('comparison.meterReadings'),
      rows: listMoveInItems(meterReadings).map((reading) => formatMeterReading(reading, t)),
    },
    { heading: t('comparison.keys'), rows: listMoveInItems(keys).map(formatKey) },
  ];
}

/** Returns the `{ heading, rows: { label, value }[] }` tables that follow a report's rooms. */
export function buildReportTables({ kind, meterReadings, keys, comparison }, { t, locale }) {
  return [
    {
      heading: t('meterReadings'),
      rows: meterReadings.map((reading) => formatMeterReading(reading, t)),
    },
    { heading: t(`keys.${kind}`), rows: keys.map(formatKey) },
    ...(comparison ? buildMoveInTables(comparison, { t, locale }) : []),
  ];
}
