import { ScrollView } from 'react-native';
import { useContentPadding } from '../hooks/useContentPadding';
import { CARD_GAP } from '../styles/metrics';

/** A screen's scrolling column of cards. */
export function ScrollContent({ contentContainerStyle, ...props }) {
  const padding = useContentPadding();
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[padding, { gap: CARD_GAP }, contentContainerStyle]}
      {...props}
    />
  );
}
