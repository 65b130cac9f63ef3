import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { ContactRow } from '../../residence/components/ContactRow';
import { useResidenceQuery } from '../../residence/hooks/residenceQueries';

/** Names 112 while the building's contacts are unknown, and when it has none. */
export function EmergencyContacts({ isAlert }) {
  const { t } = useTranslation('incidents', { keyPrefix: 'emergency' });
  const { data: residence } = useResidenceQuery();
  const noticeProps = { icon: 'alert-outline', tone: 'warning', isAlert };
  if (!residence) return <Notice message={t('unknownContact')} {...noticeProps} />;

  const contacts = residence.contacts.filter((contact) => contact.isEmergency && contact.phone);
  if (contacts.length === 0) return <Notice message={t('noContact')} {...noticeProps} />;

  return (
    <View style={styles.container}>
      <Notice message={t('call')} {...noticeProps} />
      <RowGroup>
        {contacts.map((contact, index) => (
          <ContactRow key={index} contact={contact} hasChip={false} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
});
