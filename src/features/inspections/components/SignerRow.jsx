import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useAccount } from '../../../contexts/AccountContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { CARD_PADDING } from '../../../styles/metrics';

const SIGNED_TILE = { icon: 'check', tone: 'success' };
const AWAITED_TILE = { icon: 'clock-outline', tone: 'warning' };

/** `signer` is a signature, or an awaited signer, who has no `signedAt`. */
export function SignerRow({ signer: { userId, fullName, signedAt, remarks } }) {
  const { t } = useTranslation('inspections');
  const { formatLongDate } = useFormatters();
  const isCurrentUser = userId === useAccount().id;

  return (
    <>
      <ListRow
        leading={<IconTile {...(signedAt ? SIGNED_TILE : AWAITED_TILE)} />}
        title={isCurrentUser ? t('you', { name: fullName }) : fullName}
        subtitle={signedAt ? t('signedOn', { date: formatLongDate(signedAt) }) : t('awaited')}
      />
      {Boolean(remarks) && (
        <AppText color="secondaryText" selectable style={styles.remarks}>
          {t('quotedRemarks', { remarks })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  remarks: { padding: CARD_PADDING, paddingTop: 0 },
});
