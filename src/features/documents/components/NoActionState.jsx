import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CenteredContent } from '../../../components/CenteredContent';
import { StateMessage } from '../../../components/StateMessage';

/** Replaces a form whose document stopped needing the user, on another phone for instance. */
export function NoActionState({ title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <CenteredContent>
      <StateMessage icon="file-check-outline" title={title} message={message}>
        <Button label={t('done')} variant="tonal" onPress={() => navigation.goBack()} />
      </StateMessage>
    </CenteredContent>
  );
}
