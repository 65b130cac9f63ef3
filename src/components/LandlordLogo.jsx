import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../hooks/useIsOffline';
import { RADII } from '../styles/metrics';
import { FIXED_COLORS, PALETTES } from '../styles/palette';
import { getInitials } from '../utils/text';
import { AppText } from './AppText';

function LogoContent({ landlord }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  if (!landlord.logoUrl || hasFailed) {
    return (
      <AppText aria-hidden weight="extraBold" color="ink" allowFontScaling={false}>
        {getInitials(landlord.name)}
      </AppText>
    );
  }
  return (
    <Image
      accessibilityLabel={t('logoOf', { name: landlord.name })}
      source={landlord.logoUrl}
      contentFit="contain"
      onError={() => setHasFailed(true)}
      style={styles.image}
    />
  );
}

/** The logo on a white tile, or the landlord's initials when it is missing or cannot load. */
export function LandlordLogo({ landlord }) {
  const isOffline = useIsOffline();
  return (
    <View style={styles.tile}>
      {/* The key retries a failed image when the logo or the connection changes. */}
      <LogoContent key={`${landlord.logoUrl} ${isOffline}`} landlord={landlord} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderWidth: 1,
    borderColor: PALETTES.light.border,
    borderRadius: RADII.tile,
    backgroundColor: FIXED_COLORS.white,
  },
  image: { width: 30, height: 30 },
});
