import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AsOfTag } from '../../../components/AsOfTag';
import { CARD_GAP } from '../../../styles/metrics';

/** Follows the newest row, where a message that has not arrived would be. */
export function ThreadFooter({ query, hasMessages, children }) {
  const { t } = useTranslation('messages');

  return (
    <>
      {!hasMessages && (
        <AppText variant="caption" color="tertiaryText" align="center" style={styles.item}>
          {t('empty.noReplies')}
        </AppText>
      )}
      {children}
      <AsOfTag query={query} style={styles.item} />
    </>
  );
}

const styles = StyleSheet.create({
  item: { marginTop: CARD_GAP },
});
