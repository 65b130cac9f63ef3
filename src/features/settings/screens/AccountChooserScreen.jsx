import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { useAccount, useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { listAccountChoices } from '../../../utils/accountChoices';
import { AccountChoiceRow } from '../components/AccountChoiceRow';
import { AccountScrollContent } from '../components/AccountScrollContent';

/** Serves 'ChooseAccount', right after sign-in, and 'SwitchAccount', over an open home. */
export function AccountChooserScreen({ navigation, route }) {
  const { t } = useTranslation('settings');
  const { sessionManager } = useServices();
  const { showErrorToast } = useErrorMessages();
  const account = useAccount();
  const currentSelection = { userId: account.id, leaseId: useLease()?.id ?? null };
  const isSwitching = route.name === 'SwitchAccount';
  const mutation = useMutation({
    mutationFn: sessionManager.selectAccount,
    onError: showErrorToast,
  });

  function renderChoice(choice) {
    const selection = { userId: choice.userId, leaseId: choice.lease?.id ?? null };
    const isCurrent = isSwitching && isEqual(selection, currentSelection);
    return (
      <AccountChoiceRow
        key={selection.leaseId ?? selection.userId}
        choice={choice}
        isCurrent={isCurrent}
        isBusy={mutation.isPending && isEqual(selection, mutation.variables)}
        disabled={mutation.isPending}
        onPress={() => (isCurrent ? navigation.goBack() : mutation.mutate(selection))}
      />
    );
  }

  return (
    <Screen
      title={t(isSwitching ? 'common:switchHome' : 'chooser.title')}
      exit={isSwitching ? 'back' : undefined}
    >
      <AccountScrollContent>
        <AppText color="secondaryText">
          {t('chooser.instructions', { email: account.email })}
        </AppText>
        <RowGroup>{listAccountChoices(account).map(renderChoice)}</RowGroup>
        {!isSwitching && (
          <Button
            label={t('common:signOut')}
            icon="logout"
            variant="text"
            onPress={sessionManager.signOut}
          />
        )}
      </AccountScrollContent>
    </Screen>
  );
}
