import { useTranslation } from 'react-i18next';
import { BrandBackdrop } from '../../../components/BrandBackdrop';
import { BrandScreen } from '../../../components/BrandScreen';
import { BrandScrollContent } from '../../../components/BrandScrollContent';
import { QueryContent } from '../../../components/QueryContent';
import { useAccountQuery, useLease } from '../../../contexts/AccountContext';
import { useHomeQuery } from '../../../hooks/useHomeQuery';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { formatLeaseName } from '../../../utils/text';
import { useNotificationsAction } from '../../notifications/hooks/useNotificationsAction';
import { BalanceCard } from '../components/BalanceCard';
import { BuildingSection } from '../components/BuildingSection';
import { HomeSkeleton } from '../components/HomeSkeleton';
import { IncidentsSection } from '../components/IncidentsSection';
import { TodoSection } from '../components/TodoSection';
import { usePreloadedRecords } from '../hooks/usePreloadedRecords';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const lease = useLease();
  const homeQuery = useHomeQuery();
  const refreshControl = useRefreshControl(homeQuery, useAccountQuery());
  usePreloadedRecords(homeQuery.data);

  const actions = [
    useNotificationsAction(),
    {
      icon: 'cog-outline',
      label: t('tabs.Settings'),
      onPress: () => navigation.navigate('Settings'),
    },
  ];

  return (
    <BrandScreen subtitle={formatLeaseName(lease)} actions={actions}>
      <QueryContent query={homeQuery} skeleton={<HomeSkeleton />}>
        {(home) => (
          <BrandScrollContent refreshControl={refreshControl}>
            <BrandBackdrop />
            <BalanceCard homeQuery={homeQuery} />
            <TodoSection home={home} />
            <IncidentsSection home={home} />
            <BuildingSection home={home} />
          </BrandScrollContent>
        )}
      </QueryContent>
    </BrandScreen>
  );
}
