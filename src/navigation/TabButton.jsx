import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useStyles } from '../contexts/ThemeContext';
import { RADII } from '../styles/metrics';
import { SHADOWS } from '../styles/palette';

const ICON_SIZE = 24;
const RAISED_SIZE = 64;

export function TabButton({ tab, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const label = t(`tabs.${tab.name}`);
  const icon = isSelected ? tab.icon : `${tab.icon}-outline`;
  const color = isSelected ? 'brandText' : 'tertiaryText';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={tab.unreadCount ? t('labelWithUnread', { label, count: tab.unreadCount }) : label}
      // As in the system tab bar, the label keeps its size and a long press enlarges it.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.iconArea}>
        {tab.isRaised ? (
          <View style={styles.raisedCircle}>
            <Icon name={icon} size={28} color="onBrand" />
          </View>
        ) : (
          <Icon name={icon} size={ICON_SIZE} color={color} />
        )}
        <CountBadge count={tab.unreadCount} fill="alert" color="white" style={styles.badge} />
      </View>
      <AppText
        variant="chip"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    button: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 9, paddingBottom: 8 },
    iconArea: { alignSelf: 'stretch', alignItems: 'center', height: ICON_SIZE },
    raisedCircle: {
      position: 'absolute',
      bottom: -3,
      alignItems: 'center',
      justifyContent: 'center',
      width: RAISED_SIZE,
      height: RAISED_SIZE,
      borderWidth: 4,
      borderColor: colors.surface,
      borderRadius: RADII.pill,
      backgroundColor: colors.brand,
      boxShadow: SHADOWS.raisedTab,
    },
    badge: { top: -5, left: '50%', marginLeft: 4 },
    label: { fontSize: 11.5 },
  });
