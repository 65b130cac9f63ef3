import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { ContactRow } from './ContactRow';
import { EmptySection } from './EmptySection';

export function ContactsSection({ contacts }) {
  const { t } = useTranslation('residence');
  const navigation = useNavigation();

  return (
    <Section title={t('contacts.title')}>
      {contacts.length === 0 ? (
        <EmptySection
          sectionName="contacts"
          icon="phone-outline"
          onPress={() => navigation.popTo('Tabs', { screen: 'Messages' })}
        />
      ) : (
        <RowGroup>
          {contacts.map((contact, index) => (
            <ContactRow key={index} contact={contact} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
