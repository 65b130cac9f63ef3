import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../contexts/AccountContext';
import { useStyles } from '../contexts/ThemeContext';
import { TOUCH_TARGET_SIZE } from '../styles/metrics';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../styles/typography';
import { listAccountChoices } from '../utils/accountChoices';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LandlordLogo } from './LandlordLogo';
import { Touchable } from './Touchable';

const TEXT_PROPS = {
  color: 'onHeader',
  numberOfLines: 1,
  maxFontSizeMultiplier: FIXED_LAYOUT_MAX_FONT_SCALE,
};

/** A first screen, headed by the landlord's identity. With several homes, it opens the chooser. */
export function BrandScreen({ subtitle, actions = [], children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const account = useAccount();
  const canSwitch = listAccountChoices(account).length > 1;
  const Identity = canSwitch ? Touchable : View;
  const switchProps = {
    accessibilityHint: t('switchHome'),
    onPress: () => navigation.navigate('SwitchAccount'),
  };

  return (
    <View style={styles.screen}>
      <HeaderBar>
        <Identity style={styles.identity} {...(canSwitch && switchProps)}>
          <LandlordLogo landlord={account.landlord} />
          <View style={styles.names}>
            <AppText variant="section" weight="bold" {...TEXT_PROPS}>
              {account.landlord.name}
            </AppText>
            {subtitle && (
              <AppText variant="caption" {...TEXT_PROPS}>
                {subtitle}
              </AppText>
            )}
          </View>
          {canSwitch && <Icon name="chevron-down" color="onHeader" />}
        </Identity>
        {actions.map((action) => (
          <IconButton key={action.icon} {...action} />
        ))}
      </HeaderBar>
      {children}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    identity: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: TOUCH_TARGET_SIZE,
      paddingLeft: 10,
    },
    names: { flexShrink: 1, paddingLeft: 12, paddingRight: 4 },
  });
