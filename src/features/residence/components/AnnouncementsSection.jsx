import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { NextPageFooter } from '../../../components/NextPageFooter';
import { QueryContent } from '../../../components/QueryContent';
import { Section } from '../../../components/Section';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { RADII } from '../../../styles/metrics';
import { useOlderAnnouncementsQuery } from '../hooks/residenceQueries';
import { AnnouncementCard } from './AnnouncementCard';
import { EmptySection } from './EmptySection';

// Keeps the contacts below within a short scroll.
const INITIAL_ANNOUNCEMENT_COUNT = 3;

function AnnouncementCards({ announcements, targetId, targetRef }) {
  return announcements.map((announcement) => (
    <AnnouncementCard
      key={announcement.id}
      ref={announcement.id === targetId ? targetRef : null}
      announcement={announcement}
    />
  ));
}

function OlderAnnouncements({ firstCursor }) {
  const query = useOlderAnnouncementsQuery(firstCursor);
  const skeleton = (
    <Skeleton isInline>
      <SkeletonBlock height={100} radius={RADII.card} />
    </Skeleton>
  );

  return (
    <QueryContent query={query} skeleton={skeleton} ErrorComponent={ErrorMessage}>
      {({ items }) => (
        <>
          <AnnouncementCards announcements={items} />
          <NextPageFooter query={query} />
        </>
      )}
    </QueryContent>
  );
}

export function AnnouncementsSection({ announcements, nextCursor, targetId, targetRef }) {
  const { t } = useTranslation('residence');
  const [isExpansionRequested, setIsExpansionRequested] = useState(false);
  const targetIndex = announcements.findIndex((announcement) => announcement.id === targetId);
  const isExpanded = isExpansionRequested || targetIndex >= INITIAL_ANNOUNCEMENT_COUNT;
  const visibleCount = isExpanded ? announcements.length : INITIAL_ANNOUNCEMENT_COUNT;

  return (
    <Section title={t('announcements.title')}>
      {announcements.length === 0 && (
        <EmptySection sectionName="announcements" icon="bullhorn-outline" />
      )}
      <AnnouncementCards
        announcements={announcements.slice(0, visibleCount)}
        targetId={targetId}
        targetRef={targetRef}
      />
      {announcements.length > visibleCount && (
        <Button
          label={t('announcements.showOlder')}
          variant="text"
          isSmall
          onPress={() => setIsExpansionRequested(true)}
        />
      )}
      {isExpanded && nextCursor && <OlderAnnouncements firstCursor={nextCursor} />}
    </Section>
  );
}
