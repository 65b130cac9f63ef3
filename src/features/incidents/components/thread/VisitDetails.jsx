import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { InlineIcon } from '../../../../components/InlineIcon';

function DetailLine({ icon, text }) {
  return (
    <View style={styles.line}>
      <InlineIcon name={icon} size={18} />
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function VisitDetails({ incident: { isEntryAllowed, availability } }) {
  const { t } = useTranslation('incidents');
  if (isEntryAllowed === null && availability === null) return null;

  const entryKey = isEntryAllowed ? 'entry.allowed.summary' : 'entry.refused.summary';
  return (
    <View style={styles.lines}>
      {isEntryAllowed !== null && <DetailLine icon="key-outline" text={t(entryKey)} />}
      {availability !== null && (
        <DetailLine icon="clock-outline" text={t('atHome', { availability })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  line: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});
