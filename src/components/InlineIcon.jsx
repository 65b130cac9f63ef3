import { useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';

/** Stays centered on the first line of the text beside it, whose lineHeight is about `size`. */
export function InlineIcon({ size, ...iconProps }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={{ alignSelf: 'flex-start', justifyContent: 'center', minHeight: size * fontScale }}
    >
      <Icon size={size} {...iconProps} />
    </View>
  );
}
