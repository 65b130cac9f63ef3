import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LabeledRowGroup } from '../../../components/LabeledRowGroup';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { useAccount, useLease } from '../../../contexts/AccountContext';
import { listAccountChoices } from '../../../utils/accountChoices';
import { formatLeaseName } from '../../../utils/text';
import { PushPermissionRow } from '../../notifications/components/PushPermissionRow';
import { AccountScrollContent } from '../components/AccountScrollContent';
import { DataExportRow } from '../components/DataExportRow';
import { DeleteAccountRow } from '../components/DeleteAccountRow';
import { NotificationSection } from '../components/NotificationSection';
import { PendingDeletionNotice } from '../components/PendingDeletionNotice';
import { PreferenceRow } from '../components/PreferenceRow';
import { ProfileRow } from '../components/ProfileRow';
import { SignOutRow } from '../components/SignOutRow';

/** A stack screen for a tenant, and a tab for an applicant, who has no lease. */
export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const account = useAccount();
  const lease = useLease();
  const { deletionRequest, landlord } = account;

  return (
    <Screen title={t('common:tabs.Settings')} exit={lease ? 'back' : undefined}>
      <AccountScrollContent>
        {deletionRequest && <PendingDeletionNotice deletionRequest={deletionRequest} />}
        <RowGroup>
          <ProfileRow />
        </RowGroup>
        {listAccountChoices(account).length > 1 && (
          <RowGroup>
            <ListRow
              aria-label={t('common:switchHome')}
              leading={<Icon name="swap-horizontal" color="brandText" />}
              title={t('common:switchHome')}
              subtitle={lease ? formatLeaseName(lease) : landlord.name}
              hasChevron
              onPress={() => navigation.navigate('SwitchAccount')}
            />
          </RowGroup>
        )}
        <NotificationSection />
        <PushPermissionRow />
        <LabeledRowGroup label={t('app')}>
          <PreferenceRow name="language" options={['system', 'en', 'fr']} />
          <PreferenceRow name="appearance" options={['system', 'light', 'dark']} />
        </LabeledRowGroup>
        <RowGroup>
          <DataExportRow />
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
        <AppText variant="caption" color="tertiaryText" align="center">
          {t('version', { version: Constants.expoConfig?.version })}
        </AppText>
      </AccountScrollContent>
    </Screen>
  );
}
