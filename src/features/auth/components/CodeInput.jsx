import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { useStyles } from '../../../contexts/ThemeContext';
import { RADII } from '../../../styles/metrics';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../../styles/typography';

export const CODE_LENGTH = 6;

/** One invisible input lies over the six boxes, so that paste and autofill fill them all. */
export function CodeInput({ value, error, onChange }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View>
        <View aria-hidden style={styles.boxes}>
          {range(CODE_LENGTH).map((index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === value.length && styles.activeBox,
                error && styles.invalidBox,
              ]}
            >
              <AppText variant="title" maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('code.label')}
          value={value}
          // `maxLength` would cut a pasted code that contains spaces.
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    boxes: { flexDirection: 'row', gap: 8 },
    box: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      height: 58,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: RADII.input,
    },
    activeBox: { borderWidth: 2, borderColor: colors.brandText },
    invalidBox: { borderColor: colors.dangerText },
    input: {
      // iOS gives neither touches nor VoiceOver focus to a view whose opacity is below 0.01.
      opacity: 0.02,
      color: 'transparent',
      // At a normal size, a tap on the first box would put the caret between the hidden digits.
      fontSize: 1,
    },
  });
