import { AsOfTag } from '../../../components/AsOfTag';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../../components/Skeleton';
import { useLease } from '../../../contexts/AccountContext';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { RADII } from '../../../styles/metrics';
import { AnnouncementsSection } from '../components/AnnouncementsSection';
import { ContactsSection } from '../components/ContactsSection';
import { EventsSection } from '../components/EventsSection';
import { InformationSection } from '../components/InformationSection';
import { useResidenceQuery } from '../hooks/residenceQueries';
import { useScrollTarget } from '../hooks/useScrollTarget';

function ResidenceSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={110} height={20} />
      <SkeletonRows rowCount={3} tileSize={48} />
      <SkeletonBlock width={150} height={20} />
      <SkeletonBlock height={100} radius={RADII.card} />
      <SkeletonBlock height={100} radius={RADII.card} />
    </Skeleton>
  );
}

/** The `targetId` parameter names the event or announcement that a notification opens. */
export function ResidenceScreen({ route }) {
  const lease = useLease();
  const residenceQuery = useResidenceQuery();
  const refreshControl = useRefreshControl(residenceQuery);
  const { targetRef, scrollViewProps } = useScrollTarget();
  const targetProps = { targetId: route.params?.targetId, targetRef };

  return (
    <Screen title={lease.residenceName} exit="back">
      <QueryContent query={residenceQuery} skeleton={<ResidenceSkeleton />}>
        {(residence) => (
          <ScrollContent refreshControl={refreshControl} {...scrollViewProps}>
            <AsOfTag query={residenceQuery} />
            <EventsSection events={residence.events} {...targetProps} />
            <AnnouncementsSection
              announcements={residence.announcements}
              nextCursor={residence.nextAnnouncementCursor}
              {...targetProps}
            />
            <ContactsSection contacts={residence.contacts} />
            <InformationSection residence={residence} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
