import { Image } from 'expo-image';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../contexts/ThemeContext';
import { useImageUrl } from '../hooks/useImageUrl';
import { Icon } from './Icon';

/**
 * The image of an API File, cached by its key. `style` sizes it. Without `label` it is
 * decorative. `fallback` shows when it cannot load, which `onFailureChange(hasFailed)` reports.
 */
export function StoredImage({
  file,
  variant = 'thumbnail',
  label,
  fallback,
  onFailureChange,
  style,
  ...imageProps
}) {
  const { t } = useTranslation('files');
  const styles = useStyles(createStyles);
  const { url, hasFailed, reportFailure } = useImageUrl(file, variant);
  const cacheKey = `${file.fileKey}-${variant}`;

  const handleFailureChange = useEffectEvent((isFailed) => {
    onFailureChange?.(isFailed);
  });
  useEffect(() => handleFailureChange(hasFailed), [hasFailed]);
  const defaultFallback = (
    <View accessible role="img" aria-label={t('photoUnavailable')} aria-hidden={!label}>
      <Icon name="image-off-outline" color="tertiaryText" />
    </View>
  );

  return (
    <View style={[styles.frame, style]}>
      {url && (
        <Image
          testID="stored-image"
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          source={{ uri: url, cacheKey }}
          recyclingKey={cacheKey}
          cachePolicy="memory-disk"
          contentFit={variant === 'original' ? 'contain' : 'cover'}
          onError={reportFailure}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
      {hasFailed && (fallback ?? defaultFallback)}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.neutralFill,
    },
  });
