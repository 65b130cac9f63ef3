import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { Button } from './Button';
import { CenteredContent } from './CenteredContent';
import { HeaderBar } from './HeaderBar';
import { StateMessage } from './StateMessage';

/** The error boundary's fallback. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <HeaderBar />
      <CenteredContent>
        <StateMessage
          icon="alert-circle-outline"
          tone="danger"
          title={t('states.crashed.title')}
          message={t('states.crashed.message')}
        >
          <Button label={t('states.crashed.action')} onPress={() => resetErrorBoundary()} />
        </StateMessage>
      </CenteredContent>
    </View>
  );
}
