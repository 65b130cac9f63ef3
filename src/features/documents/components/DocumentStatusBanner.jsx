import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useStyles } from '../../../contexts/ThemeContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { SCREEN_PADDING } from '../../../styles/metrics';
import { getStatusWithExpiry } from '../documentStatus';
import { DocumentStatusChip } from './DocumentStatusChip';

function describeStatus(document, { t, formatLongDate }) {
  const status = getStatusWithExpiry(document);
  if (status === 'signed' && document.awaitedSigners.length > 0) {
    const names = document.awaitedSigners.map((signer) => signer.fullName).join(', ');
    return t('banner.awaitingSigners', { names });
  }
  if (document.isApplicationDeclined && ['requested', 'submitted'].includes(document.status)) {
    return t('viewer.noLongerRequested');
  }
  return t(`banner.${status}`, {
    date: formatLongDate(document.signedAt ?? document.submittedAt ?? document.publishedAt),
    expiryDate: document.expiryDate && formatLongDate(document.expiryDate),
    note: document.requestedNote,
  });
}

export function DocumentStatusBanner({ document }) {
  const { t } = useTranslation('documents');
  const { formatLongDate } = useFormatters();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const status = getStatusWithExpiry(document);
  if (status === 'available') return null;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      tabIndex={0}
      style={styles.banner}
      contentContainerStyle={[styles.content, !isCompact && styles.sideBySide]}
    >
      <DocumentStatusChip status={status} />
      <AppText variant="caption" color="secondaryText" style={styles.message}>
        {describeStatus(document, { t, formatLongDate })}
      </AppText>
    </ScrollView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    banner: {
      flexGrow: 0,
      flexShrink: 0,
      // A long rejection note scrolls instead of pushing the pages off the screen.
      maxHeight: '30%',
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: {
      alignItems: 'flex-start',
      gap: 6,
      paddingHorizontal: SCREEN_PADDING,
      paddingVertical: 10,
    },
    sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    message: { flexShrink: 1 },
  });
