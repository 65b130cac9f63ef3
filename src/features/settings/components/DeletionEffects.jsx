import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { LabeledRowGroup } from '../../../components/LabeledRowGroup';
import { ListRow } from '../../../components/ListRow';
import { useAccount } from '../../../contexts/AccountContext';

const EFFECT_ICONS = {
  profile: 'account-outline',
  messages: 'message-text-outline',
  uploads: 'card-account-details-outline',
  leaseDocuments: 'file-document-outline',
  ledger: 'wallet-outline',
  incidents: 'wrench-outline',
  sharedDocuments: 'account-multiple-outline',
  otherAccounts: 'home-city-outline',
};

function listEffects({ leases, otherAccounts }) {
  const deleted = ['profile', 'messages', 'uploads'];
  const kept = [];
  if (leases.length > 0) {
    deleted.push('leaseDocuments');
    kept.push('ledger', 'incidents', 'sharedDocuments');
  }
  if (otherAccounts.length > 0) kept.push('otherAccounts');
  return { deleted, kept };
}

function EffectGroup({ label, tone, effects }) {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion.effects' });

  return (
    <LabeledRowGroup label={label}>
      {effects.map((effect) => (
        <ListRow
          key={effect}
          leading={<IconTile icon={EFFECT_ICONS[effect]} tone={tone} />}
          title={t(`${effect}.title`)}
          subtitle={t(`${effect}.detail`)}
        />
      ))}
    </LabeledRowGroup>
  );
}

export function DeletionEffects() {
  const { t } = useTranslation('settings');
  const { deleted, kept } = listEffects(useAccount());
  return (
    <>
      <EffectGroup label={t('deletion.deleted')} tone="danger" effects={deleted} />
      <EffectGroup label={t('deletion.kept')} tone="neutral" effects={kept} />
    </>
  );
}
