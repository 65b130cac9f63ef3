import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DateTile } from '../../../components/DateTile';
import { ListRow } from '../../../components/ListRow';
import { StatusChip } from '../../../components/StatusChip';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';
import { formatEventSchedule, isEventInProgress, isEventOver } from '../eventSchedule';
import { AddToCalendarButton } from './AddToCalendarButton';

const TONES_BY_TYPE = { appointment: 'info', works: 'warning', event: 'success' };

/** Shows the event's type and a calendar button, or only a chevron when `onPress` is given. */
export function EventRow({ event, onPress }) {
  const { t } = useTranslation('residence');
  const formatters = useFormatters();
  const hasCalendarButton = !onPress && !isEventOver(event);

  return (
    <ListRow
      leading={<DateTile date={event.startAt} />}
      title={event.title}
      subtitle={joinDetails(formatEventSchedule(event, formatters), event.place)}
      trailing={hasCalendarButton && <AddToCalendarButton event={event} style={styles.button} />}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    >
      {isEventInProgress(event) && (
        <AppText variant="caption" weight="bold" color="brandText">
          {t('events.inProgress')}
        </AppText>
      )}
      {!onPress && (
        <StatusChip
          label={t(`events.type.${event.type}`)}
          tone={TONES_BY_TYPE[event.type]}
          style={styles.chip}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', marginTop: 4 },
  button: { marginHorizontal: -8 },
});
