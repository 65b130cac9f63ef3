import { StyleSheet } from 'react-native';
import { useStyles } from '../contexts/ThemeContext';
import { RADII, TOUCH_TARGET_SIZE } from '../styles/metrics';
import { SHADOWS } from '../styles/palette';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../styles/typography';
import { AppText } from './AppText';
import { TabList } from './TabList';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

/** @param {{ options: { value: string, label: string }[] }} props */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles(createStyles);

  return (
    <TabList style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? 'primaryText' : 'secondaryText'}
              maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const createStyles = ({ colors, isDark }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: TRACK_PADDING,
      borderRadius: RADII.input,
      backgroundColor: colors.track,
    },
    segment: {
      flex: 1,
      justifyContent: 'center',
      minHeight: TOUCH_TARGET_SIZE - 2 * TRACK_PADDING,
      borderRadius: RADII.input - 2,
    },
    selected: {
      backgroundColor: isDark ? colors.controlBorder : colors.surface,
      boxShadow: SHADOWS.segment,
    },
  });
