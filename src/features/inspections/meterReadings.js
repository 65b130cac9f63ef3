const UNIT_SYMBOLS = { kWh: 'kWh', m3: 'm³' };

export const METER_ICONS = {
  electricity: 'flash-outline',
  gas: 'meter-gas-outline',
  cold_water: 'water-outline',
  hot_water: 'water-thermometer-outline',
  heating: 'radiator',
};

export function formatMeterValue({ value, unit }, language) {
  return `${value.toLocaleString(language)} ${UNIT_SYMBOLS[unit]}`;
}
