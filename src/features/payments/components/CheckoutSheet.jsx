import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { ErrorState } from '../../../components/ErrorState';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { SlideIn } from '../../../components/SlideIn';
import { useServices } from '../../../contexts/ServicesContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { RADII } from '../../../styles/metrics';
import { PaymentSkeleton } from './PaymentSkeleton';

const TOP_GAP = 24;

function CheckoutPage({ title, checkout, onReturn }) {
  const { CheckoutWebView } = useServices();
  const styles = useStyles(createStyles);
  const [pageStatus, setPageStatus] = useState('loading');
  if (pageStatus === 'failed') return <ErrorState onRetry={() => setPageStatus('loading')} />;

  return (
    <View style={styles.page}>
      <CheckoutWebView
        title={title}
        url={checkout.checkoutUrl}
        returnUrl={checkout.returnUrl}
        onLoad={() => setPageStatus('loaded')}
        onError={() => setPageStatus('failed')}
        onReturn={onReturn}
      />
      {pageStatus === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.page]}>
          <PaymentSkeleton />
        </View>
      )}
    </View>
  );
}

/** The provider's checkout. Unlike BottomSheet, no stray tap or swipe can close it. */
export function CheckoutSheet({ checkout, onClose }) {
  const { t } = useTranslation('payments');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const title = t('pay.sheetTitle');

  return (
    <Modal
      aria-label={title}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <SlideIn
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { marginTop: insets.top + TOP_GAP, paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Icon name="lock-outline" size={20} color="successText" />
            <AppText role="heading" variant="section" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('pay.closeSheet')}
              onPress={onClose}
            />
          </View>
          <CheckoutPage title={title} checkout={checkout} onReturn={onClose} />
        </SlideIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    sheet: {
      flex: 1,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.surface,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      padding: 8,
      paddingLeft: 20,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    title: { flex: 1 },
    page: { flex: 1, backgroundColor: colors.surface },
  });
