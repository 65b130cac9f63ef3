import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { EmptySection } from './EmptySection';
import { EventRow } from './EventRow';

const INITIAL_EVENT_COUNT = 5;
const EVENT_COUNT_INCREMENT = 20;

export function EventsSection({ events }) {
  const { t } = useTranslation('residence');
  const [visibleCount, setVisibleCount] = useState(INITIAL_EVENT_COUNT);

  return (
    <Section title={t('events.title')}>
      {events.length === 0 ? (
        <EmptySection sectionName="events" icon="calendar-blank-outline" />
      ) : (
        <RowGroup>
          {events.slice(0, visibleCount).map((event) => (
            <EventRow key={event.id} event={event} />
          ))}
        </RowGroup>
      )}
      {events.length > visibleCount && (
        <Button
          label={t('events.showLater')}
          variant="text"
          isSmall
          onPress={() => setVisibleCount(visibleCount + EVENT_COUNT_INCREMENT)}
        />
      )}
    </Section>
  );
}
