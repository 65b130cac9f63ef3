import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { BUTTON_HEIGHT, CARD_PADDING } from '../styles/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * `detail` (a chip, an amount) sits on the right, and under the text in the compact layout.
 * `trailing` (a switch, a dot) always stays on the right. `children` follow the subtitle.
 */
export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  detail,
  trailing,
  hasChevron,
  children,
  ...pressableProps
}) {
  const isCompact = useIsCompactLayout();
  const Container = pressableProps.onPress ? Touchable : View;

  return (
    <Container
      accessible={Boolean(pressableProps.onPress) || !trailing}
      style={styles.row}
      {...pressableProps}
    >
      {leading}
      <View style={[styles.body, !isCompact && styles.sideBySide]}>
        <View style={isCompact ? styles.stackedText : styles.text}>
          <AppText weight="semiBold" color={titleColor} numberOfLines={3}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="tertiaryText">
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {detail && <View style={isCompact ? styles.stackedDetail : styles.detail}>{detail}</View>}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="tertiaryText" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: BUTTON_HEIGHT,
    padding: CARD_PADDING,
    paddingVertical: 12,
  },
  body: { flex: 1, gap: 4 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
  detail: { alignItems: 'flex-end' },
  stackedDetail: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
