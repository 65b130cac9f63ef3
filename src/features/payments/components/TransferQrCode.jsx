import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { RADII } from '../../../styles/metrics';

const QR_CODE_SIZE = 200;

/** `svg` has its own white margin and black modules, which scanners need in dark mode too. */
export function TransferQrCode({ svg }) {
  const { t } = useTranslation('payments');

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('transfer.qrCode')} style={styles.code}>
        <SvgXml xml={svg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
      </View>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('transfer.qrCodeHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 10 },
  code: { overflow: 'hidden', borderRadius: RADII.tile },
});
