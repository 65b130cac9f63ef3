import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { BUTTON_HEIGHT, CARD_PADDING } from '../styles/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_TITLE_LINE_COUNT = 3;

/**
 * `detail` (a chip, an amount) sits on the right, and under the text in the compact layout.
 * `trailing` (a switch, a dot) always stays on the right. `children` follow the subtitle.
 * Large text takes the row's whole width, under `leading`.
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
  const hasLargeText = useHasLargeText();
  const isBodyBelow = hasLargeText && Boolean(leading);
  const Container = pressableProps.onPress ? Touchable : View;

  const body = (
    <View style={[styles.body, !isCompact && styles.sideBySide]}>
      <View style={isCompact ? styles.stackedText : styles.text}>
        <AppText
          weight="semiBold"
          color={titleColor}
          numberOfLines={hasLargeText ? undefined : MAX_TITLE_LINE_COUNT}
        >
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
  );

  return (
    <Container
      accessible={Boolean(pressableProps.onPress) || !trailing}
      style={styles.container}
      {...pressableProps}
    >
      <View style={styles.row}>
        {leading}
        {isBodyBelow ? <View style={styles.spacer} /> : body}
        {trailing}
        {hasChevron && <Icon name="chevron-right" color="tertiaryText" />}
      </View>
      {isBodyBelow && <View style={styles.row}>{body}</View>}
    </Container>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    gap: 6,
    minHeight: BUTTON_HEIGHT,
    padding: CARD_PADDING,
    paddingVertical: 12,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  spacer: { flex: 1 },
  body: { flex: 1, gap: 4 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
  detail: { alignItems: 'flex-end' },
  stackedDetail: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
