import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { useStyles } from '../../../contexts/ThemeContext';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { SignInHero } from '../components/SignInHero';
import { useRequestCodeMutation } from '../hooks/useRequestCodeMutation';

// Keeps the field's error and the button above the keyboard.
const KEYBOARD_CLEARANCE = 140;

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { getErrorMessage } = useErrorMessages();
  const [email, setEmail] = useState('');
  const requestMutation = useRequestCodeMutation({
    onSuccess: (_result, sentEmail) => navigation.navigate('Code', { email: sentEmail }),
  });

  function describeError(error) {
    return error.invalidFields?.includes('email')
      ? t('signIn.invalidEmail')
      : getErrorMessage(error);
  }

  function handleChange(text) {
    setEmail(text);
    if (requestMutation.isError) requestMutation.reset();
  }

  function handleSubmit() {
    if (!requestMutation.isPending) requestMutation.mutate(email.trim());
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <SignInHero />
        <View style={styles.form}>
          <AppText role="heading" variant="title">
            {t('signIn.title')}
          </AppText>
          <AppText color="secondaryText" style={styles.instructions}>
            {t('signIn.instructions')}
          </AppText>
          <TextField
            label={t('signIn.email')}
            placeholder={t('signIn.emailPlaceholder')}
            value={email}
            error={requestMutation.error && describeError(requestMutation.error)}
            onChangeText={handleChange}
            onSubmitEditing={handleSubmit}
            inputMode="email"
            enterKeyHint="send"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Button
            label={t('signIn.submit')}
            isBusy={requestMutation.isPending}
            onPress={handleSubmit}
            style={styles.button}
          />
        </View>
        <AppText variant="caption" color="tertiaryText" align="center" style={styles.footnote}>
          {t('signIn.footnote')}
        </AppText>
      </KeyboardAwareScrollView>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.header },
    scrollView: { backgroundColor: colors.plainBackground },
    content: { flexGrow: 1 },
    form: { flexGrow: 1, gap: 6, padding: 24 },
    instructions: { marginBottom: 6 },
    button: { marginTop: 10 },
    footnote: { paddingHorizontal: 24, paddingBottom: 16 },
  });
