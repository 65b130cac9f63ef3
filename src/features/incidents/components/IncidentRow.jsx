import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { StoredImage } from '../../../components/StoredImage';
import { useFormatters } from '../../../hooks/useFormatters';
import { RADII } from '../../../styles/metrics';
import { joinDetails } from '../../../utils/text';
import { useIncidentLabels } from '../hooks/useIncidentLabels';
import { CATEGORY_ICONS } from '../incidentOptions';
import { getIncidentTitle } from '../incidentTitle';
import { IncidentStatusChip } from './IncidentStatusChip';

function IncidentPicture({ incident, isSmall }) {
  // A report loses its photos when its author's account is deleted.
  const [photo] = incident.photos;
  if (!photo) return <IconTile icon={CATEGORY_ICONS[incident.category]} />;
  return <StoredImage file={photo} style={[styles.photo, isSmall && styles.smallPhoto]} />;
}

export function IncidentRow({ incident, isSmall }) {
  const { t } = useTranslation('incidents');
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatters();
  const { getRoomLabel } = useIncidentLabels();
  const { room, status, unreadCount } = incident;

  const title = getIncidentTitle(incident.text);
  const subtitle = joinDetails(
    incident.isUrgent && status !== 'resolved' && t('urgent'),
    room !== 'other' && getRoomLabel(room),
    formatRelativeDate(incident.createdAt),
  );
  const unreadLabel = unreadCount > 0 && t('newReplies', { count: unreadCount });

  return (
    <ListRow
      aria-label={joinDetails(title, subtitle, t(`statuses.${status}`), unreadLabel)}
      leading={<IncidentPicture incident={incident} isSmall={isSmall} />}
      title={title}
      subtitle={subtitle}
      detail={<IncidentStatusChip status={status} />}
      onPress={() => navigation.navigate('Incident', { incidentId: incident.id })}
    >
      {unreadLabel && (
        <AppText variant="caption" weight="bold" color="brandText">
          {unreadLabel}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56, borderRadius: RADII.tile },
  smallPhoto: { width: 44, height: 44 },
});
