import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { EmptySection } from './EmptySection';
import { EventRow } from './EventRow';

const INITIAL_EVENT_COUNT = 5;
const EVENT_COUNT_INCREMENT = 20;

export function EventsSection({ events, targetId, targetRef }) {
  const { t } = useTranslation('residence');
  const [requestedCount, setRequestedCount] = useState(INITIAL_EVENT_COUNT);
  const targetIndex = events.findIndex((event) => event.id === targetId);
  const visibleCount = Math.max(requestedCount, targetIndex + 1);

  return (
    <Section title={t('events.title')}>
      {events.length === 0 ? (
        <EmptySection sectionName="events" icon="calendar-blank-outline" />
      ) : (
        <RowGroup>
          {events.slice(0, visibleCount).map((event) => (
            <View key={event.id} ref={event.id === targetId ? targetRef : null}>
              <EventRow event={event} />
            </View>
          ))}
        </RowGroup>
      )}
      {events.length > visibleCount && (
        <Button
          label={t('events.showLater')}
          variant="text"
          isSmall
          onPress={() => setRequestedCount(visibleCount + EVENT_COUNT_INCREMENT)}
        />
      )}
    </Section>
  );
}
