import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useStyles } from '../../../contexts/ThemeContext';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../../styles/typography';
import { Skyline } from './Skyline';

// On a shorter screen, the skyline would push the form out of view.
const MIN_SCREEN_HEIGHT_FOR_SKYLINE = 720;
const TEXT_PROPS = {
  variant: 'display',
  color: 'onHeader',
  maxFontSizeMultiplier: FIXED_LAYOUT_MAX_FONT_SCALE,
};

export function SignInHero() {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();

  return (
    <View style={styles.hero}>
      <View style={styles.text}>
        <View style={styles.wordmark}>
          <Image
            source={require('../../../../assets/images/splash-icon.png')}
            accessibilityLabel=""
            style={styles.mark}
          />
          <AppText {...TEXT_PROPS} weight="extraBold">
            Palier
          </AppText>
        </View>
        <AppText {...TEXT_PROPS}>{t('tagline')}</AppText>
      </View>
      {height >= MIN_SCREEN_HEIGHT_FOR_SKYLINE && <Skyline />}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    hero: { backgroundColor: colors.header },
    text: { gap: 26, paddingHorizontal: 24, paddingTop: 36, paddingBottom: 30 },
    wordmark: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    mark: { width: 56, height: 56 },
  });
