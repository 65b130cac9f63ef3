import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const ACTION_HIT_SLOP = 14;

/** A bold title with an optional link, above `children`. */
export function Section({ title, actionLabel, onAction, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {onAction && (
          <Touchable
            aria-label={`${actionLabel}, ${title}`}
            hitSlop={ACTION_HIT_SLOP}
            onPress={onAction}
          >
            <AppText variant="label" weight="bold" color="brandText">
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: 2,
    paddingTop: 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
