import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { StateMessage } from '../../../components/StateMessage';
import { useServices } from '../../../contexts/ServicesContext';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { SCREEN_PADDING } from '../../../styles/metrics';
import { showToast } from '../../../utils/feedback';
import { CODE_LENGTH, CodeInput } from '../components/CodeInput';
import { ResendButton } from '../components/ResendButton';
import { useRequestCodeMutation } from '../hooks/useRequestCodeMutation';

// Keeps the error and the button above the keyboard.
const KEYBOARD_CLEARANCE = 150;
const RESEND_DELAY_SECONDS = 45;

export function CodeScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { sessionManager } = useServices();
  const { getErrorMessage } = useErrorMessages();
  const scrollViewRef = useRef(null);
  const [code, setCode] = useState('');
  const [countdown, setCountdown] = useState({ id: 0, delaySeconds: RESEND_DELAY_SECONDS });

  function restartCountdown(delaySeconds) {
    setCountdown(({ id }) => ({ id: id + 1, delaySeconds }));
  }

  const signInMutation = useMutation({
    mutationFn: (enteredCode) => sessionManager.signIn({ email, code: enteredCode }),
    onError(error) {
      if (error.invalidFields?.includes('code')) setCode('');
      if (error.code === 'too_many_attempts') restartCountdown(error.retryAfterSeconds);
    },
  });
  const resendMutation = useRequestCodeMutation({
    onSuccess() {
      setCode('');
      restartCountdown(RESEND_DELAY_SECONDS);
      signInMutation.reset();
      showToast('success', t('code.resent'));
    },
  });
  const error = resendMutation.error ?? signInMutation.error;

  function handleChange(enteredCode) {
    if (signInMutation.isPending) return;
    setCode(enteredCode);
    signInMutation.reset();
    resendMutation.reset();
    if (enteredCode.length === CODE_LENGTH) signInMutation.mutate(enteredCode);
  }

  // An error makes the field taller, and with large text it would end below the screen.
  function handleFieldLayout({ nativeEvent }) {
    if (error) scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - SCREEN_PADDING });
  }

  const instructions = (
    <>
      {t('code.sentTo')}{' '}
      <AppText weight="bold" color="secondaryText">
        {email}
      </AppText>
      .{'\n'}
      {t('code.validity')}
    </>
  );

  return (
    <Screen exit="back" background="plainBackground">
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <StateMessage icon="email-fast-outline" title={t('code.title')} message={instructions} />
        <View onLayout={handleFieldLayout}>
          <CodeInput value={code} error={error && getErrorMessage(error)} onChange={handleChange} />
        </View>
        <Button
          label={t('code.submit')}
          disabled={code.length < CODE_LENGTH}
          isBusy={signInMutation.isPending}
          onPress={() => signInMutation.mutate(code)}
        />
        <ResendButton
          key={countdown.id}
          delaySeconds={countdown.delaySeconds}
          isBusy={resendMutation.isPending}
          onPress={() => resendMutation.mutate(email)}
        />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 22, paddingHorizontal: 24, paddingVertical: 40 },
});
