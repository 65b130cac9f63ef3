import { ScrollView } from 'react-native';
import { useContentStyle } from '../hooks/useContentStyle';
import { CARD_GAP } from '../styles/metrics';

/** A screen's scrolling column of cards. */
export function ScrollContent({ contentContainerStyle, ...props }) {
  const contentStyle = useContentStyle();
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[contentStyle, { gap: CARD_GAP }, contentContainerStyle]}
      {...props}
    />
  );
}
