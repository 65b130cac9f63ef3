import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useAccount } from '../../../contexts/AccountContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { joinDetails } from '../../../utils/text';
import { ATTACHMENTS_WIDTH, MessageAttachments } from './MessageAttachments';

export const BUBBLE_RADIUS = 16;
const SQUARE_CORNER_RADIUS = 4;

function getSenderKind(message, userId) {
  if (message.senderId === userId) return 'own';
  return message.senderRole === 'landlord' ? 'landlord' : 'coTenant';
}

/** `isContinuation` means that the previous bubble has the same sender. */
export function MessageBubble({ message, isRead, isContinuation }) {
  const { t } = useTranslation('messages');
  const styles = useStyles(createStyles);
  const { formatTime } = useFormatters();
  const hasLargeText = useHasLargeText();
  const senderKind = getSenderKind(message, useAccount().id);
  const isOwn = senderKind === 'own';
  const hasFailed = message.pendingStatus === 'failed';
  const ownTextColor = hasFailed ? 'dangerText' : 'onBrand';
  const hasAttachments = message.attachments.length > 0;

  const senderName = isOwn ? t('you') : (message.senderName ?? t('common:formerTenant'));
  const status = message.pendingStatus ?? (isRead ? 'read' : 'sent');
  const details = joinDetails(formatTime(message.createdAt), isOwn && t(`status.${status}`));

  return (
    <View
      style={[
        styles.bubble,
        styles[senderKind],
        hasLargeText && styles.wide,
        hasFailed && styles.failed,
        hasAttachments && styles.withAttachments,
      ]}
    >
      {senderKind === 'coTenant' && !isContinuation && (
        <AppText variant="caption" weight="bold" color="brandText" style={styles.senderName}>
          {senderName}
        </AppText>
      )}
      {hasAttachments && <MessageAttachments attachments={message.attachments} />}
      <View
        accessible
        role="group"
        aria-label={t('messageLabel', { senderName, text: message.text, details })}
        style={styles.body}
      >
        {message.text !== '' && (
          <AppText selectable color={isOwn ? ownTextColor : 'primaryText'}>
            {message.text}
          </AppText>
        )}
        <AppText
          variant="chip"
          weight="regular"
          color={isOwn ? ownTextColor : 'secondaryText'}
          align="right"
        >
          {details}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bubble: { maxWidth: '82%', borderRadius: BUBBLE_RADIUS },
    wide: { maxWidth: '94%' },
    own: {
      alignSelf: 'flex-end',
      borderBottomRightRadius: SQUARE_CORNER_RADIUS,
      backgroundColor: colors.brand,
    },
    landlord: {
      alignSelf: 'flex-start',
      borderBottomLeftRadius: SQUARE_CORNER_RADIUS,
      backgroundColor: colors.brandTint,
    },
    coTenant: {
      alignSelf: 'flex-start',
      borderBottomLeftRadius: SQUARE_CORNER_RADIUS,
      outlineWidth: 1,
      outlineStyle: 'solid',
      outlineColor: colors.border,
      backgroundColor: colors.surface,
    },
    failed: { backgroundColor: colors.dangerFill },
    withAttachments: { width: ATTACHMENTS_WIDTH },
    senderName: { marginBottom: -4, paddingTop: 9, paddingHorizontal: 14 },
    body: { gap: 2, paddingHorizontal: 14, paddingVertical: 8 },
  });
