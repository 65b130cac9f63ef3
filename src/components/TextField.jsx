import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStyles, useTheme } from '../contexts/ThemeContext';
import { BUTTON_HEIGHT, RADII } from '../styles/metrics';
import { TEXT_VARIANTS } from '../styles/typography';
import { countCharacters } from '../utils/text';
import { FieldError } from './FieldError';
import { SectionLabel } from './SectionLabel';

/** `characterLimit` shows a counter and never cuts the text: the form reports the excess. */
export function TextField({ label, value, error, characterLimit, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(value);

  return (
    <View>
      <SectionLabel
        label={label}
        note={characterLimit && `${characterCount} / ${characterLimit}`}
        noteColor={characterCount > characterLimit ? 'dangerText' : undefined}
      />
      <TextInput
        aria-label={label}
        value={value}
        placeholderTextColor={colors.tertiaryText}
        cursorColor={colors.brandText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    input: {
      ...TEXT_VARIANTS.input,
      minHeight: BUTTON_HEIGHT,
      paddingHorizontal: 15,
      paddingVertical: 14,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: RADII.input,
      backgroundColor: colors.surface,
      color: colors.primaryText,
    },
    // A long text scrolls inside the field, which keeps its counter and its error in view.
    multiline: { minHeight: 112, maxHeight: 220, paddingTop: 14, textAlignVertical: 'top' },
    focused: {
      borderColor: colors.brandText,
      outlineColor: colors.brandText,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: { borderColor: colors.dangerText, outlineColor: colors.dangerText },
  });
