import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LandlordLogo } from '../../../components/LandlordLogo';
import { ListRow } from '../../../components/ListRow';
import { StatusChip } from '../../../components/StatusChip';
import { useTheme } from '../../../contexts/ThemeContext';
import { joinDetails } from '../../../utils/text';

function ChoiceIndicator({ isCurrent, isBusy }) {
  const { colors } = useTheme();
  if (isBusy) return <ActivityIndicator aria-hidden color={colors.brandText} />;
  if (isCurrent) return <Icon name="check-circle" color="brandText" />;
  return <Icon name="chevron-right" color="tertiaryText" />;
}

export function AccountChoiceRow({ choice, isCurrent, isBusy, ...pressableProps }) {
  const { t } = useTranslation('settings', { keyPrefix: 'chooser' });
  const { landlord, lease } = choice;
  const title = lease ? lease.residenceName : t('application');
  const location = lease && joinDetails(lease.unitLabel, lease.city);
  const endedLabel = lease?.status === 'ended' && t('ended');
  const labelParts = [title, location, landlord.name, endedLabel, isCurrent && t('current')];

  return (
    <ListRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-busy={isBusy}
      leading={<LandlordLogo landlord={landlord} />}
      title={title}
      subtitle={location}
      trailing={<ChoiceIndicator isCurrent={isCurrent} isBusy={isBusy} />}
      {...pressableProps}
    >
      <AppText variant="caption" color="tertiaryText">
        {landlord.name}
      </AppText>
      {endedLabel && <StatusChip label={endedLabel} style={styles.chip} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', marginTop: 6 },
});
