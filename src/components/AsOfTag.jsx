import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../hooks/useFormatters';
import { useIsOffline } from '../hooks/useIsOffline';
import { getVisibleData } from '../services/queryCache';
import { StatusChip } from './StatusChip';

/** Dates the cached data of `query` when it cannot be refreshed, and renders `fallback` otherwise. */
export function AsOfTag({ query, fallback = null, style }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormatters();
  const isOffline = useIsOffline();
  const isOutdated = getVisibleData(query) !== undefined && (isOffline || query.isError);
  if (!isOutdated) return fallback;

  const updatedAt = new Date(query.dataUpdatedAt).toISOString();
  const values = { date: formatShortDate(updatedAt), time: formatTime(updatedAt) };
  const label = t(isToday(query.dataUpdatedAt) ? 'asOfTime' : 'asOfDate', values);
  return <StatusChip icon="cloud-off-outline" label={label} style={[styles.tag, style]} />;
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'center' },
});
