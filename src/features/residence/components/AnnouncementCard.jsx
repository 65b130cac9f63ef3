import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';

const MAX_UNCOLLAPSED_CHARACTER_COUNT = 400;
const COLLAPSED_LINE_COUNT = 5;

export function AnnouncementCard({ announcement, ref }) {
  const { t } = useTranslation('residence');
  const { formatRelativeDate } = useFormatters();
  const isCompact = useIsCompactLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && announcement.body.length > MAX_UNCOLLAPSED_CHARACTER_COUNT;

  return (
    <Card ref={ref} style={styles.card}>
      <View style={!isCompact && styles.heading}>
        <AppText role="heading" variant="button" style={styles.title}>
          {announcement.title}
        </AppText>
        <AppText variant="caption" color="tertiaryText">
          {formatRelativeDate(announcement.publishedAt)}
        </AppText>
      </View>
      <AppText
        color="secondaryText"
        // Android draws no ellipsis in selectable text.
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        style={styles.body}
      >
        {announcement.body}
      </AppText>
      {isCollapsed && (
        <Button
          label={t('announcements.readMore')}
          variant="text"
          isSmall
          onPress={() => setIsExpanded(true)}
          style={styles.readMore}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  heading: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  title: { flexShrink: 1 },
  body: { lineHeight: 22 },
  readMore: { alignSelf: 'flex-start', marginLeft: -15, marginVertical: -8 },
});
