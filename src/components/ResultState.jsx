import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { CenteredContent } from './CenteredContent';
import { StateMessage } from './StateMessage';

/** A StateMessage that replaces a screen's content. Its last button leaves the screen. */
export function ResultState({ exitLabel, children, ...messageProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <CenteredContent>
      <StateMessage {...messageProps}>
        {children}
        <Button
          label={exitLabel ?? t('done')}
          variant="tonal"
          onPress={() => navigation.goBack()}
        />
      </StateMessage>
    </CenteredContent>
  );
}
