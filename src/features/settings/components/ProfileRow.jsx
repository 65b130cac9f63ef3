import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { useAccount } from '../../../contexts/AccountContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { RADII } from '../../../styles/metrics';
import { getInitials } from '../../../utils/text';

export function ProfileRow() {
  const { t } = useTranslation('settings');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { fullName, email } = useAccount();

  return (
    <ListRow
      aria-label={t('profile.rowLabel', { fullName, email })}
      leading={
        <View style={styles.avatar}>
          <AppText variant="section" color="brandText" allowFontScaling={false}>
            {getInitials(fullName)}
          </AppText>
        </View>
      }
      title={fullName}
      subtitle={email}
      hasChevron
      onPress={() => navigation.navigate('Profile')}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    avatar: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 52,
      height: 52,
      borderRadius: RADII.pill,
      backgroundColor: colors.brandTint,
    },
  });
