import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext';
import { RADII } from '../../styles/metrics';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { isFileRefused } from './uploadErrors';

/** Covers an AttachmentTile with its progress, its retry button or the mark of a refusal. */
export function UploadOverlay({ attachment: { id, name, progress, errorCode }, onRetry }) {
  const { t } = useTranslation('uploads');
  const styles = useStyles(createStyles);

  if (progress !== null) {
    const percentage = Math.round(progress * 100);
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('uploading', { name })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.overlay}
      >
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percentage}%` }]} />
        </View>
      </View>
    );
  }
  if (!errorCode) return null;

  const canRetry = onRetry && !isFileRefused(errorCode);
  const badge = (
    <View style={styles.badge}>
      <Icon name={canRetry ? 'refresh' : 'exclamation-thick'} size={20} color="white" />
    </View>
  );
  if (!canRetry) return <View style={styles.overlay}>{badge}</View>;

  return (
    <Touchable aria-label={t('retry', { name })} onPress={() => onRetry(id)} style={styles.overlay}>
      {badge}
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.scrim,
    },
    track: {
      width: '70%',
      padding: 1,
      borderWidth: 1,
      borderColor: colors.white,
      borderRadius: RADII.pill,
    },
    bar: { minWidth: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.white },
    badge: { padding: 6, borderRadius: RADII.pill, backgroundColor: colors.alert },
  });
