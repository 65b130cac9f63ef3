import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { LabeledRowGroup } from '../../../components/LabeledRowGroup';
import { ListRow } from '../../../components/ListRow';
import { useApplicationQuery } from '../hooks/applicationQueries';

const UNDECIDED_STATUSES = ['submitted', 'incomplete', 'under_review'];

/** Leads a tenant to their application for another home, until the landlord decides on it. */
export function OpenApplicationRow({ style }) {
  const { t } = useTranslation('application');
  const navigation = useNavigation();
  const { data: application } = useApplicationQuery();
  if (!UNDECIDED_STATUSES.includes(application?.status)) return null;

  return (
    <LabeledRowGroup label={t('title')} style={style}>
      <ListRow
        leading={<IconTile icon="clipboard-text-outline" />}
        title={application.listingTitle}
        subtitle={t(`step.${application.status}`)}
        hasChevron
        onPress={() => navigation.navigate('TenantApplication')}
      />
    </LabeledRowGroup>
  );
}
