import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { useLease } from '../../../contexts/AccountContext';
import { CARD_PADDING } from '../../../styles/metrics';
import { EmptySection } from './EmptySection';

function InformationRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption" color="tertiaryText">
        {label}
      </AppText>
      <AppText weight="medium" selectable>
        {value}
      </AppText>
    </View>
  );
}

function formatAddress({ address, city }) {
  if (!address) return city;
  return address.includes(city) ? address : `${address}\n${city}`;
}

export function InformationSection({ residence }) {
  const { t } = useTranslation('residence');
  // The server withholds practical information from a former tenant, so none is promised to them.
  const isEmpty = useLease().status === 'active' && residence.practicalInformation.length === 0;

  return (
    <Section title={t('information.title')}>
      <RowGroup>
        <InformationRow label={t('information.address')} value={formatAddress(residence)} />
        {residence.practicalInformation.map((information, index) => (
          <InformationRow key={index} {...information} />
        ))}
      </RowGroup>
      {isEmpty && <EmptySection sectionName="information" icon="information-outline" />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
});
