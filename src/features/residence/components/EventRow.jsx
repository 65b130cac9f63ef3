import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { DateTile } from '../../../components/DateTile';
import { ListRow } from '../../../components/ListRow';
import { StatusChip } from '../../../components/StatusChip';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';
import { formatEventSchedule, isEventInProgress } from '../eventSchedule';

const TONES_BY_TYPE = { appointment: 'info', works: 'warning', event: 'success' };

/** Ends with the event's type, or with a chevron when `onPress` is given. */
export function EventRow({ event, onPress }) {
  const { t } = useTranslation('residence');
  const formatters = useFormatters();
  const typeChip = (
    <StatusChip label={t(`events.type.${event.type}`)} tone={TONES_BY_TYPE[event.type]} />
  );

  return (
    <ListRow
      leading={<DateTile date={event.startAt} />}
      title={event.title}
      subtitle={joinDetails(formatEventSchedule(event, formatters), event.place)}
      detail={onPress ? null : typeChip}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    >
      {isEventInProgress(event) && (
        <AppText variant="caption" weight="bold" color="brandText">
          {t('events.inProgress')}
        </AppText>
      )}
    </ListRow>
  );
}
