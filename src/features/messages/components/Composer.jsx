import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useStyles, useTheme } from '../../../contexts/ThemeContext';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { RADII, SCREEN_PADDING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { FIXED_LAYOUT_MAX_FONT_SCALE, TEXT_VARIANTS } from '../../../styles/typography';
import { MAX_CHARACTER_COUNT, useComposer } from '../hooks/useComposer';
import { AttachButton } from './AttachButton';
import { CharacterCounter } from './CharacterCounter';
import { ComposerAttachments } from './ComposerAttachments';

const MAX_INPUT_HEIGHT = 132;

export function Composer({ thread, notice, bottomInset, ...composerOptions }) {
  const { t } = useTranslation('messages');
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const acceptsPdf = thread.type === 'direct';
  const composer = useComposer({ thread, acceptsPdf, ...composerOptions });
  const { files, canSubmit, isSending } = composer;
  const inputLabel = t(`composer.label.${thread.type}`);

  return (
    <View style={[styles.composer, { paddingBottom: bottomInset }]}>
      {notice && (
        <AppText
          variant="caption"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
          style={styles.notice}
        >
          {notice}
        </AppText>
      )}
      <ComposerAttachments files={files} disabled={isSending} />
      <CharacterCounter count={composer.characterCount} maxCount={MAX_CHARACTER_COUNT} />
      <View style={styles.inputRow}>
        <AttachButton files={files} acceptsPdf={acceptsPdf} disabled={isSending} />
        <TextInput
          aria-label={inputLabel}
          placeholder={inputLabel}
          value={composer.text}
          onChangeText={composer.setText}
          readOnly={isSending}
          multiline
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.brandText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[styles.input, composer.text === '' && !isCompact && styles.emptyInput]}
        />
        <IconButton
          icon="send"
          label={t('composer.send')}
          color="onBrand"
          isBusy={isSending}
          disabled={!canSubmit}
          onPress={composer.submitDraft}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    composer: {
      gap: 10,
      paddingTop: 10,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    notice: { paddingHorizontal: SCREEN_PADDING },
    inputRow: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      paddingLeft: 6,
      paddingRight: 12,
      paddingBottom: 10,
    },
    input: {
      ...TEXT_VARIANTS.input,
      flex: 1,
      minHeight: TOUCH_TARGET_SIZE,
      maxHeight: MAX_INPUT_HEIGHT,
      marginLeft: 2,
      marginRight: 10,
      paddingHorizontal: 16,
      // A multiline input has a default paddingTop on iOS, which overrides paddingVertical.
      paddingTop: 12,
      paddingBottom: 12,
      borderRadius: TOUCH_TARGET_SIZE / 2,
      backgroundColor: colors.neutralFill,
      color: colors.primaryText,
    },
    // iOS measures a cleared input with its previous text. A compact layout can need two lines.
    emptyInput: { maxHeight: TOUCH_TARGET_SIZE },
    sendButton: {
      borderWidth: 1,
      borderColor: colors.brandBorder,
      borderRadius: RADII.pill,
      backgroundColor: colors.brand,
    },
  });
