import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../contexts/ServicesContext';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const { sessionManager } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        aria-label={t('common:signOut')}
        leading={<Icon name="logout" color="primaryText" />}
        title={t('common:signOut')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        icon="logout"
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        isVisible={isConfirming}
        onConfirm={sessionManager.signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
