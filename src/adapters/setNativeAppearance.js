import { Appearance } from 'react-native';

/**
 * Applies the app's appearance to pickers, share sheets and other views that the system draws.
 * @param {'system' | 'light' | 'dark'} appearance
 */
export function setNativeAppearance(appearance) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
