import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../../../components/RowGroup';
import { CARD_GAP } from '../../../../styles/metrics';
import { EventRow } from '../../../residence/components/EventRow';
import { RatingCard } from '../RatingCard';

/** The incident's appointments, then its rating once it is resolved. */
export function RepairFollowUp({ incident }) {
  const { t } = useTranslation('incidents', { keyPrefix: 'rating' });
  const navigation = useNavigation();
  const { id: incidentId, appointments, status, canReply } = incident;
  const [rating] = incident.ratings;

  return (
    <>
      {appointments.length > 0 && (
        <RowGroup style={styles.item}>
          {appointments.map((appointment) => (
            <EventRow key={appointment.id} event={appointment} />
          ))}
        </RowGroup>
      )}
      {status === 'resolved' && canReply && (
        <RatingCard
          title={t(rating ? 'yours' : 'question')}
          score={rating?.score}
          caption={rating?.comment ?? t(rating ? 'changeHint' : 'hint')}
          onChange={(score) =>
            navigation.navigate('RateRepair', { incidentId, score, comment: rating?.comment ?? '' })
          }
          style={styles.item}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { marginTop: CARD_GAP },
});
