import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../../../styles/metrics';
import { EmergencyContacts } from '../EmergencyContacts';
import { ReportCard } from './ReportCard';

export function ReportHeader({ incident }) {
  return (
    <View style={styles.header}>
      <ReportCard incident={incident} />
      {incident.isUrgent && incident.status !== 'resolved' && <EmergencyContacts />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
});
