import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { StarRating } from './StarRating';

export function RatingCard({ title, score, caption, onChange, style }) {
  return (
    <Card style={[styles.card, style]}>
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      <StarRating value={score} onChange={onChange} />
      <AppText color="secondaryText" align="center">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
});
